import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Percorso del {{date}}, {{time}}',
  storageFailed: 'Impossibile salvare il percorso su questo telefono. Libera spazio e riprova.',
  queue: {
    saveRoute: 'Modifiche al percorso',
    deleteRoute: 'Eliminazione del percorso',
  },
  unavailable: {
    title: 'Percorso non disponibile',
    missing: 'Questo percorso è stato eliminato. Scegline un altro tra i tuoi percorsi.',
    unreadable:
      'Impossibile leggere questo percorso dal telefono. Nulla è stato eliminato. Aggiorna Gabarit e riprova.',
  },
  schedule: {
    title: 'Programma la partenza',
    date: 'Data',
    time: 'Ora',
    confirm: 'Imposta la partenza',
    clear: 'Rimuovi la data',
    pastDate: 'Questo orario è già passato. Scegli una partenza futura.',
    departsInBan:
      'Divieto di circolazione nel fine settimana o festivo fino a {{end}}. Verifica che la tua autorizzazione preveda una deroga.',
    arrivesInBan:
      'Un divieto di circolazione nel fine settimana o festivo inizia prima del tuo arrivo, {{start}}. Verifica che la tua autorizzazione preveda una deroga.',
    scheduled: 'Partenza programmata per {{date}}',
    cleared: 'Data di partenza rimossa',
  },
};
