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
  layersFailed: 'Kaartgegevens niet geladen. Tik om opnieuw te proberen.',
  layersNotSaved: 'Geen opgeslagen gegevens voor dit gebied',
};
