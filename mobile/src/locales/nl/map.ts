import type { map as englishMessages } from '../en/map';

export const map: typeof englishMessages = {
  search: 'Kunstwerken op hoogte, breedte, gewicht',
  network: 'Netwerk {{category}}',
  showReports: 'Meldingen tonen',
  reportsShown: 'Meldingen zichtbaar',
  reportsHidden: 'Meldingen verborgen',
  locate: 'Centreren op mijn positie',
  userPosition: 'Uw positie',
  locationDenied: 'Sta locatietoegang toe om uw positie te zien.',
  locationUnavailable: 'Positie niet gevonden. Controleer of locatie aanstaat.',
  openSettings: 'Instellingen',
  report: 'Melden',
  newRoute: 'Nieuwe route',
  layersLoading: 'Kaart wordt geladen',
  layersFailed: 'Gegevens ontbreken. Opnieuw',
  layersNotSaved: 'Gebied niet volledig opgeslagen: er kunnen kunstwerken ontbreken',
  clusters: {
    structures: '{{total}} kunstwerken, inzoomen',
    reports: '{{total}} meldingen, inzoomen',
  },
  roadNetworks: 'Op deze weg',
  admittedConvoys: {
    '1TE': 'Transporten van categorie 1',
    '2TE48': 'Categorie 1 en 2, tot 48 t',
    TE72: 'Alle categorieën, tot 72 t',
    TE94: 'Alle categorieën, tot 94 t',
    TE120: 'Alle categorieën, tot 120 t',
  },
  prescriptions: 'Voorschriften',
  noPrescription: 'Geen vermeld. Uw ontheffing kan er wel bevatten.',
  prescriptionsFailed: 'De voorschriften konden niet worden geladen. Controleer uw verbinding.',
};
