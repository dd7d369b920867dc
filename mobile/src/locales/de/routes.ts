import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Route vom {{date}}, {{time}}',
  storageFailed:
    'Die Route konnte auf diesem Telefon nicht gespeichert werden. Geben Sie Speicher frei und versuchen Sie es erneut.',
  bothVersionsKept: 'Auch auf einem anderen Gerät geändert. Beide Versionen bleiben erhalten.',
  queue: {
    saveRoute: 'Änderungen der Route',
    deleteRoute: 'Löschung der Route',
    title: 'Ausstehende Einträge',
    explanation:
      'Diese Einträge bleiben auf diesem Telefon. Ausstehende werden gesendet, sobald eine Verbindung besteht.',
    keptOnPhone: 'Auf diesem Telefon gesichert',
    statuses: {
      queued: 'Ausstehend',
      failed: 'Nicht gesendet',
    },
    counts: {
      queued_one: '{{count}} Eintrag ausstehend',
      queued_other: '{{count}} Einträge ausstehend',
      failed_one: '{{count}} Eintrag nicht gesendet',
      failed_other: '{{count}} Einträge nicht gesendet',
    },
    retryAll: 'Alle erneut senden',
    keepAsCopy: 'Als Kopie behalten',
    discard: 'Verwerfen',
    discardTitle: 'Eintrag verwerfen?',
    discardMessage: '„{{title}}“: Was nicht gesendet wurde, geht verloren.',
    emptyTitle: 'Alles gesendet',
    emptyMessage: 'Routen, Meldungen, Stimmen und Durchfahrten warten hier, wenn keine Verbindung besteht.',
  },
  unavailable: {
    title: 'Route nicht verfügbar',
    missing: 'Diese Route wurde gelöscht. Wählen Sie eine andere aus Ihren Routen.',
    unreadable:
      'Diese Route konnte nicht vom Telefon gelesen werden. Nichts wurde gelöscht. Aktualisieren Sie Gabarit und versuchen Sie es erneut.',
  },
  schedule: {
    title: 'Abfahrt planen',
    date: 'Datum',
    time: 'Uhrzeit',
    confirm: 'Abfahrt festlegen',
    clear: 'Datum entfernen',
    pastDate: 'Dieser Zeitpunkt ist vorbei. Wählen Sie eine Abfahrt in der Zukunft.',
    departsInBan:
      'Wochenend- oder Feiertagsfahrverbot bis {{end}}. Prüfen Sie, ob Ihre Genehmigung eine Ausnahme enthält.',
    arrivesInBan:
      'Vor Ihrer Ankunft beginnt ein Wochenend- oder Feiertagsfahrverbot: {{start}}. Prüfen Sie, ob Ihre Genehmigung eine Ausnahme enthält.',
    scheduled: 'Abfahrt geplant für {{date}}',
    cleared: 'Abfahrtsdatum entfernt',
  },
  list: {
    title: 'Meine Routen',
    newRoute: 'Neue Route',
    createRoute: 'Route erstellen',
    importCode: 'Code importieren',
    pullFailed: 'Routen von Ihren anderen Geräten konnten nicht geladen werden.',
    syncConflict:
      'Eine Route wurde auch auf einem anderen Gerät geändert. Beide Versionen bleiben erhalten: Die dieses Telefons heißt „{{name}}“.',
  },
  tabs: {
    draft: 'Entwürfe',
    saved: 'Gespeichert',
    scheduled: 'Geplant',
  },
  empty: {
    all: {
      title: 'Noch keine Routen – erstellen Sie eine',
      message: 'Setzen Sie Start und Ziel. Gabarit prüft die Bauwerke.',
    },
    draft: {
      title: 'Keine Entwürfe',
      message: 'Eine begonnene Route bleibt automatisch hier, bis Sie sie speichern.',
    },
    saved: {
      title: 'Keine gespeicherten Routen',
      message: 'Öffnen und speichern Sie einen Entwurf, oder importieren Sie einen Code.',
    },
    scheduled: {
      title: 'Keine Abfahrt geplant',
      message: 'Öffnen Sie eine Route und legen Sie ein Abfahrtsdatum fest.',
    },
  },
  card: {
    today: 'Heute, {{time}}',
    tomorrow: 'Morgen, {{time}}',
    editedAt: 'Geändert um {{time}}',
    editedOn: 'Geändert am {{date}}',
    noConvoy: 'Noch kein Transport',
    outOfDate: 'Veraltet',
    menu: 'Aktionen für {{name}}',
  },
  actions: {
    navigate: 'Starten',
    share: 'Teilen',
    export: 'Exportieren',
    duplicate: 'Duplizieren',
    delete: 'Löschen',
    duplicated: 'Kopie zu den Entwürfen hinzugefügt',
    needsConvoy: 'Öffnen Sie die Route und geben Sie den Transport ein, um zu navigieren.',
    needsGeometry: 'Öffnen Sie die Route online, mit Start und Ziel, um sie zu berechnen.',
  },
  deletion: {
    title: 'Diese Route löschen?',
    message: '„{{name}}“ wird von allen Ihren Geräten gelöscht, und die Freigabecodes werden ungültig.',
    done: 'Route gelöscht',
  },
  archive: {
    title: 'Archivierte Routen',
    emptyTitle: 'Keine archivierten Routen',
    explanation:
      'Eine Route kommt 7 Tage nach der Abfahrt hierher. Duplizieren Sie sie oder geben Sie ihr ein neues Datum, um sie wieder zu nutzen.',
  },
  share: {
    title: 'Route teilen',
    qrCode: 'QR-Code der Route',
    validUntil: 'Gültig bis {{date}}',
    copy: 'Code kopieren',
    copied: 'Code kopiert',
    explanation:
      'Wer diesen Code hat, erhält eine Kopie mit denselben Punkten, Maßen und Straßen. Wenn Sie die Route ändern, muss sie neu importiert werden.',
    notReady: 'Noch nicht bereit zum Teilen',
    offlineTitle: 'Teilen erfordert eine Verbindung',
    offlineMessage: 'Der Code erscheint hier, sobald Sie wieder online sind.',
  },
  import: {
    title: 'Route importieren',
    codeLabel: 'Freigabecode',
    codeHint: '8 Zeichen, ohne I, O, 0 und 1',
    find: 'Route suchen',
    sharedBy: 'Geteilt von {{alias}}',
    pointCount_one: '{{count}} Punkt',
    pointCount_other: '{{count}} Punkte',
    axles: 'Transport mit {{axles}} Achsen',
    add: 'Route hinzufügen',
    added: 'Route hinzugefügt',
  },
  scan: {
    title: 'Oder QR-Code scannen',
    subtitle: 'Das andere Telefon zeigt ihn unter „Teilen“.',
    start: 'QR-Code scannen',
    foreignCode: 'Dieser QR-Code ist keine Gabarit-Route.',
    denied:
      'Gabarit darf die Kamera nicht nutzen. Geben Sie den Code ein oder erlauben Sie den Zugriff in den Einstellungen.',
    cameraFailed: 'Die Kamera konnte nicht starten. Geben Sie den Code ein.',
  },
};
