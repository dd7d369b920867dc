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
  layersFailed: 'Kartendaten nicht geladen. Zum Wiederholen tippen.',
  layersNotSaved: 'Keine gespeicherten Daten für dieses Gebiet',
};
