import type { map as englishMessages } from '../en/map';

export const map: typeof englishMessages = {
  search: 'Opere per altezza, larghezza, peso',
  network: 'Rete {{category}}',
  showReports: 'Mostra segnalazioni',
  reportsShown: 'Segnalazioni visibili',
  reportsHidden: 'Segnalazioni nascoste',
  locate: 'Centra sulla mia posizione',
  userPosition: 'La tua posizione',
  locationDenied: 'Consenti l’accesso alla posizione per vedere dove sei.',
  locationUnavailable: 'Posizione non trovata. Controlla che la localizzazione sia attiva.',
  openSettings: 'Impostazioni',
  report: 'Segnala',
  newRoute: 'Nuovo percorso',
  layersLoading: 'Caricamento della mappa',
  layersFailed: 'Dati non caricati. Tocca per riprovare.',
  layersNotSaved: 'Nessun dato salvato per questa zona',
};
