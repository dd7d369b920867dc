import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Route van {{date}}, {{time}}',
  storageFailed: 'De route kon niet op deze telefoon worden opgeslagen. Maak ruimte vrij en probeer het opnieuw.',
  bothVersionsKept: 'Ook op een ander apparaat gewijzigd. Beide versies blijven bewaard.',
  queue: {
    saveRoute: 'Wijzigingen in de route',
    deleteRoute: 'Verwijdering van de route',
    title: 'Niet-verzonden items',
    explanation: 'Deze items blijven op deze telefoon. Items in de wachtrij worden verzonden zodra er verbinding is.',
    keptOnPhone: 'Bewaard op deze telefoon',
    statuses: {
      queued: 'In wachtrij',
      failed: 'Verzenden mislukt',
    },
    counts: {
      queued_one: '{{count}} item in de wachtrij',
      queued_other: '{{count}} items in de wachtrij',
      failed_one: '{{count}} item niet verzonden',
      failed_other: '{{count}} items niet verzonden',
    },
    retryAll: 'Alles opnieuw proberen',
    keepAsCopy: 'Bewaren als kopie',
    discard: 'Weggooien',
    discardTitle: 'Dit item weggooien?',
    discardMessage: '‘{{title}}’: wat niet is verzonden, gaat verloren.',
    emptyTitle: 'Alles is verzonden',
    emptyMessage: 'Routes, meldingen, stemmen en passages wachten hier als er geen verbinding is.',
  },
  unavailable: {
    title: 'Route niet beschikbaar',
    missing: 'Deze route is verwijderd. Kies een andere uit uw routes.',
    unreadable:
      'Deze route kon niet van de telefoon worden gelezen. Er is niets verwijderd. Werk Gabarit bij en probeer het opnieuw.',
  },
  schedule: {
    title: 'Vertrek plannen',
    date: 'Datum',
    time: 'Tijd',
    confirm: 'Vertrek instellen',
    clear: 'Datum wissen',
    pastDate: 'Dit tijdstip is voorbij. Kies een vertrek in de toekomst.',
    departsInBan: 'Weekend- of feestdagenrijverbod tot {{end}}. Controleer of uw ontheffing een uitzondering bevat.',
    arrivesInBan:
      'Vóór uw aankomst begint een weekend- of feestdagenrijverbod, op {{start}}. Controleer of uw ontheffing een uitzondering bevat.',
    scheduled: 'Vertrek gepland op {{date}}',
    cleared: 'Vertrekdatum gewist',
  },
  list: {
    title: 'Mijn routes',
    newRoute: 'Nieuwe route',
    createRoute: 'Route maken',
    importCode: 'Code importeren',
    pullFailed: 'Routes van uw andere apparaten konden niet worden geladen.',
    syncConflict:
      'Een route is ook op een ander apparaat gewijzigd. Beide versies blijven bewaard: die van deze telefoon heet ‘{{name}}’.',
  },
  tabs: {
    draft: 'Concepten',
    saved: 'Opgeslagen',
    scheduled: 'Gepland',
  },
  empty: {
    all: {
      title: 'Nog geen routes – maak er een',
      message: 'Plaats een start- en eindpunt, dan toetst Gabarit de kunstwerken aan uw transport.',
    },
    draft: {
      title: 'Geen concepten',
      message: 'Een route waaraan u begint, blijft hier automatisch staan tot u hem opslaat.',
    },
    saved: {
      title: 'Geen opgeslagen routes',
      message: 'Open een concept en sla het op, of importeer een code.',
    },
    scheduled: {
      title: 'Geen vertrek gepland',
      message: 'Open een route en geef hem een vertrekdatum.',
    },
  },
  card: {
    today: 'Vandaag, {{time}}',
    tomorrow: 'Morgen, {{time}}',
    editedAt: 'Gewijzigd om {{time}}',
    editedOn: 'Gewijzigd op {{date}}',
    noConvoy: 'Nog geen transport',
    outOfDate: 'Verouderd',
    menu: 'Acties voor {{name}}',
  },
  actions: {
    navigate: 'Navigeren',
    share: 'Delen',
    export: 'Exporteren',
    duplicate: 'Dupliceren',
    delete: 'Verwijderen',
    duplicated: 'Kopie toegevoegd aan Concepten',
    needsConvoy: 'Open de route en vul het transport in om te navigeren.',
    needsGeometry: 'Open de route online, met een start- en eindpunt, om hem te berekenen.',
  },
  deletion: {
    title: 'Deze route verwijderen?',
    message: '‘{{name}}’ wordt van al uw apparaten verwijderd en de deelcodes werken niet meer.',
    done: 'Route verwijderd',
  },
  archive: {
    title: 'Gearchiveerde routes',
    emptyTitle: 'Geen gearchiveerde routes',
    explanation:
      'Een route komt hier 7 dagen na het vertrek. Dupliceer hem of geef hem een nieuwe datum om hem opnieuw te gebruiken.',
  },
  share: {
    title: 'Route delen',
    qrCode: 'QR-code van de route',
    validUntil: 'Geldig tot {{date}}',
    copy: 'Code kopiëren',
    copied: 'Code gekopieerd',
    explanation:
      'Wie deze code heeft, krijgt een kopie met dezelfde punten, afmetingen en wegen. Als u de route wijzigt, moet die opnieuw worden geïmporteerd.',
    notReady: 'Nog niet klaar om te delen',
    offlineTitle: 'Voor delen is verbinding nodig',
    offlineMessage: 'De code verschijnt hier zodra u weer online bent.',
  },
  import: {
    title: 'Route importeren',
    codeLabel: 'Deelcode',
    codeHint: '8 letters en cijfers, zonder I, O, 0 of 1',
    find: 'Route zoeken',
    sharedBy: 'Gedeeld door {{alias}}',
    pointCount_one: '{{count}} punt',
    pointCount_other: '{{count}} punten',
    axles: 'Transport met {{axles}} assen',
    add: 'Toevoegen aan mijn routes',
    added: 'Route toegevoegd',
  },
  scan: {
    title: 'Of scan de QR-code',
    subtitle: 'De andere telefoon toont hem onder ‘Delen’.',
    start: 'QR-code scannen',
    foreignCode: 'Deze QR-code is geen Gabarit-route.',
    denied: 'Gabarit heeft geen toegang tot de camera. Typ de code of geef toegang in de instellingen.',
    cameraFailed: 'De camera kon niet starten. Typ de code.',
  },
};
