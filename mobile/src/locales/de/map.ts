import type { map as englishMessages } from '../en/map';

export const map: typeof englishMessages = {
  search: 'Bauwerke nach Höhe, Breite, Last',
  network: 'Netz {{category}}',
  showReports: 'Meldungen anzeigen',
  reportsShown: 'Meldungen eingeblendet',
  reportsHidden: 'Meldungen ausgeblendet',
  locate: 'Auf meinen Standort zentrieren',
  userPosition: 'Ihr Standort',
  locationDenied: 'Erlauben Sie den Standortzugriff, um Ihre Position zu sehen.',
  locationUnavailable: 'Standort nicht gefunden. Prüfen Sie, ob die Ortung eingeschaltet ist.',
  openSettings: 'Einstellungen',
  report: 'Melden',
  newRoute: 'Neue Route',
  layersLoading: 'Karte wird geladen',
  layersFailed: 'Daten fehlen. Neu laden',
  layersNotSaved: 'Gebiet nicht ganz gespeichert: Bauwerke können fehlen',
  clusters: {
    structures: '{{total}} Bauwerke, vergrößern',
    reports: '{{total}} Meldungen, vergrößern',
  },
  roadNetworks: 'Auf dieser Straße',
  admittedConvoys: {
    '1TE': 'Transporte der Kategorie 1',
    '2TE48': 'Kategorien 1 und 2, bis 48 t',
    TE72: 'Alle Kategorien, bis 72 t',
    TE94: 'Alle Kategorien, bis 94 t',
    TE120: 'Alle Kategorien, bis 120 t',
  },
  prescriptions: 'Auflagen',
  noPrescription: 'Keine verzeichnet. Ihre Genehmigung kann welche enthalten.',
  prescriptionsFailed: 'Die Auflagen konnten nicht geladen werden. Prüfen Sie Ihre Verbindung.',
};
