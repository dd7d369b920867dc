import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Percorso del {{date}}, {{time}}',
  storageFailed: 'Impossibile salvare il percorso su questo telefono. Libera spazio e riprova.',
  bothVersionsKept: 'Modificato anche su un altro dispositivo. Restano entrambe le versioni.',
  queue: {
    saveRoute: 'Modifiche al percorso',
    deleteRoute: 'Eliminazione del percorso',
    title: 'Invii in sospeso',
    explanation: 'Questi elementi restano su questo telefono. Quelli in coda partono appena c’è connessione.',
    keptOnPhone: 'Conservato su questo telefono',
    statuses: {
      queued: 'In coda',
      failed: 'Invio non riuscito',
    },
    counts: {
      queued_one: '{{count}} invio in sospeso',
      queued_other: '{{count}} invii in sospeso',
      failed_one: '{{count}} invio non riuscito',
      failed_other: '{{count}} invii non riusciti',
    },
    retryAll: 'Riprova tutti',
    keepAsCopy: 'Conserva una copia',
    discard: 'Scarta',
    discardTitle: 'Scartare questo invio?',
    discardMessage: '«{{title}}»: ciò che non è stato inviato andrà perso.',
    emptyTitle: 'Tutto inviato',
    emptyMessage: 'Percorsi, segnalazioni, voti e passaggi attendono qui quando manca la connessione.',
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
  list: {
    title: 'I miei percorsi',
    newRoute: 'Nuovo percorso',
    createRoute: 'Crea un percorso',
    importCode: 'Importa codice',
    pullFailed: 'Impossibile caricare i percorsi degli altri tuoi dispositivi.',
    syncConflict:
      'Un percorso è stato modificato anche su un altro dispositivo. Restano entrambe le versioni: quella di questo telefono è «{{name}}».',
  },
  tabs: {
    draft: 'Bozze',
    saved: 'Salvati',
    scheduled: 'Programmati',
  },
  empty: {
    all: {
      title: 'Ancora nessun percorso: creane uno',
      message: 'Posiziona partenza e arrivo: Gabarit confronta le opere con il tuo convoglio.',
    },
    draft: {
      title: 'Nessuna bozza',
      message: 'Un percorso iniziato resta qui automaticamente finché non lo salvi.',
    },
    saved: {
      title: 'Nessun percorso salvato',
      message: 'Apri una bozza e salvala, oppure importa un codice.',
    },
    scheduled: {
      title: 'Nessuna partenza programmata',
      message: 'Apri un percorso e assegnagli una data di partenza.',
    },
  },
  card: {
    today: 'Oggi, {{time}}',
    tomorrow: 'Domani, {{time}}',
    editedAt: 'Modificato alle {{time}}',
    editedOn: 'Modificato il {{date}}',
    noConvoy: 'Convoglio non indicato',
    outOfDate: 'Da ricalcolare',
    menu: 'Azioni per {{name}}',
  },
  actions: {
    navigate: 'Naviga',
    share: 'Condividi',
    export: 'Esporta',
    duplicate: 'Duplica',
    delete: 'Elimina',
    duplicated: 'Copia aggiunta alle bozze',
    needsConvoy: 'Per navigare, apri il percorso e indica il convoglio.',
    needsGeometry: 'Apri il percorso quando sei online, con partenza e arrivo, per calcolarlo.',
  },
  deletion: {
    title: 'Eliminare questo percorso?',
    message: '«{{name}}» sarà eliminato da tutti i tuoi dispositivi e i suoi codici non funzioneranno più.',
    done: 'Percorso eliminato',
  },
  archive: {
    title: 'Percorsi archiviati',
    emptyTitle: 'Nessun percorso archiviato',
    explanation:
      'Un percorso arriva qui 7 giorni dopo la partenza. Per riutilizzarlo, duplicalo o assegnagli una nuova data.',
  },
  share: {
    title: 'Condividi percorso',
    qrCode: 'Codice QR del percorso',
    validUntil: 'Valido fino al {{date}}',
    copy: 'Copia codice',
    copied: 'Codice copiato',
    explanation:
      'Chi ha questo codice riceve una copia con gli stessi punti, convoglio e tracciato. Se modifichi il percorso, dovrà importarlo di nuovo.',
    notReady: 'Non ancora condivisibile',
    offlineTitle: 'Per condividere serve una connessione',
    offlineMessage: 'Il codice apparirà qui appena torni online.',
  },
  import: {
    title: 'Importa un percorso',
    codeLabel: 'Codice di condivisione',
    codeHint: '8 lettere e cifre, senza I, O, 0 né 1',
    find: 'Cerca il percorso',
    sharedBy: 'Condiviso da {{alias}}',
    pointCount_one: '{{count}} punto',
    pointCount_other: '{{count}} punti',
    axles: 'Convoglio a {{axles}} assi',
    add: 'Aggiungi ai miei percorsi',
    added: 'Percorso aggiunto',
  },
  scan: {
    title: 'Oppure scansiona il codice QR',
    subtitle: 'Si trova nella schermata Condividi dell’altro telefono.',
    start: 'Scansiona codice QR',
    foreignCode: 'Questo codice QR non è un percorso Gabarit.',
    denied: 'Gabarit non ha accesso alla fotocamera. Digita il codice o consenti l’accesso nelle impostazioni.',
    cameraFailed: 'Impossibile avviare la fotocamera. Digita il codice.',
  },
};
