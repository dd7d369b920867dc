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
  layersFailed: 'Dati mancanti. Riprova',
  layersNotSaved: 'Zona non salvata per intero: possono mancare opere',
  clusters: {
    structures: '{{total}} opere, ingrandisci',
    reports: '{{total}} segnalazioni, ingrandisci',
  },
  roadNetworks: 'Su questa strada',
  admittedConvoys: {
    '1TE': 'Convogli di categoria 1',
    '2TE48': 'Categorie 1 e 2, fino a 48 t',
    TE72: 'Tutte le categorie, fino a 72 t',
    TE94: 'Tutte le categorie, fino a 94 t',
    TE120: 'Tutte le categorie, fino a 120 t',
  },
  prescriptions: 'Prescrizioni',
  noPrescription: 'Nessuna registrata. La tua autorizzazione può aggiungerne.',
  prescriptionsFailed: 'Impossibile caricare le prescrizioni. Controlla la connessione.',
};
