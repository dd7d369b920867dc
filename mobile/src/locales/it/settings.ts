import type { settings as englishMessages } from '../en/settings';

export const settings: typeof englishMessages = {
  groups: {
    driving: 'Su strada',
    community: 'Invii e community',
    about: 'Informazioni',
  },
  voice: {
    on: 'Voce attiva',
    off: 'Voce disattivata',
  },
  convoyCount_one: '{{count}} convoglio',
  convoyCount_other: '{{count}} convogli',
  noConvoy: 'Le tue dimensioni abituali',
  display: 'Lingua e aspetto',
  language: {
    title: 'Lingua',
    name: 'Italiano',
    scope: 'Schermate, voce e foglio di viaggio',
    prescriptions: 'Le prescrizioni restano nel testo ufficiale francese.',
  },
  theme: {
    title: 'Tema',
    hint: 'Con Sistema, quello del telefono',
    system: 'Sistema',
    light: 'Chiaro',
    dark: 'Scuro',
  },
  units: {
    title: 'Unità metriche',
    text: 'Sempre metri, chilometri e tonnellate, come nei segnali e nelle autorizzazioni francesi.',
  },
  blockedUsersSummary: 'Consulta e sblocca',
  moderationSummary: 'Nascondi le segnalazioni scorrette',
  sources: {
    title: 'Fonti dei dati',
    summary: 'Origine e date',
    edition: 'Dati del {{date}}',
    imported: 'Importati il {{date}}',
    notImported: 'Non disponibile: i percorsi sono verificati senza questa fonte',
    datesUnavailable: 'Impossibile caricare le date. Controlla la connessione.',
    osm: {
      title: 'Rete stradale',
      credit: '© contributori di OpenStreetMap, ODbL 1.0',
      content: 'Strade, limiti segnalati, gallerie, sottopassi e passaggi a livello.',
    },
    ignTe: {
      title: 'Reti TE',
      credit: 'IGN, Géoplateforme',
      content: 'Le cinque reti ufficiali per i trasporti eccezionali, con opere e prescrizioni.',
    },
    ignBdTopo: {
      title: 'Limiti di sagoma',
      credit: 'IGN, BD TOPO®, Licence Ouverte 2.0',
      content: 'Limiti di dimensioni e peso rilevati dall’istituto geografico nazionale francese.',
    },
    community: {
      title: 'Utenti di Gabarit',
      content: 'Segnalazioni, misure e passaggi. Non sostituiscono mai un limite pubblico.',
    },
  },
};
