import type { store as englishMessages } from '../en/store';

export const store: typeof englishMessages = {
  title: 'Shop',
  productName: 'Gabarit Pro',
  banner: {
    offer: 'Shop: Roadbook und GPX-Export',
    active: 'Für Ihr Konto aktiv',
  },
  periods: {
    gabarit_pro_month: '1 Monat',
    gabarit_pro_year: '1 Jahr',
  },
  buy: '{{period}} für {{price}} kaufen',
  restore: 'Käufe wiederherstellen',
  active: 'Gabarit Pro ist aktiv',
  activeUntil: 'Bis {{date}}. Exportieren Sie eine Route über ihr Menü.',
  free: {
    title: 'Derzeit keine Angebote',
    text: 'Alle Funktionen sind freigeschaltet, auch Roadbook und GPX-Export.',
  },
  safetyIsFree: 'Sicherheit bleibt kostenlos: Routen, Konflikte, Warnansagen, Teilen und Meldungen.',
  terms:
    'Die Zahlung läuft über Ihren App-Store. Dort sehen Sie vor dem Kauf, ob sich das Angebot verlängert, und können kündigen.',
  purchaseFailed: 'Der Kauf ist fehlgeschlagen. Prüfen Sie Ihre Zahlungsart und versuchen Sie es erneut.',
  unreachable: 'Der App-Store antwortet nicht. Prüfen Sie Ihre Verbindung.',
  nothingToRestore: 'Kein aktiver Kauf gefunden.',
  awaitingVerification: 'Ihr Kauf ist auf diesem Telefon gespeichert. Pro startet, sobald der Server ihn bestätigt.',
  queuedPurchase: 'Kauf von Gabarit Pro',
  formats: {
    pdf: {
      title: 'PDF-Roadbook',
      summary: 'Zum Drucken für Fahrer und Begleitung',
      content: 'Transport, Skizze, Konflikte, zu messende Höhen, Bahnübergänge, Auflagen und Fahranweisungen.',
      share: 'PDF teilen',
    },
    gpx: {
      title: 'GPX-Track',
      summary: 'Für andere Navis und Programme',
      content:
        'Der genaue Verlauf mit Gefahrenstellen. Folgen Sie ihm als Track: Berechnet ein anderes Navi neu, ist die Route ungeprüft.',
      share: 'GPX teilen',
    },
  },
  export: {
    title: 'Route exportieren',
    locked: 'Exporte gehören zu Gabarit Pro.',
    seeOffers: 'Angebote ansehen',
    notReady: 'Noch kein Export möglich',
    storedCheck: 'Die Route konnte nicht erneut geprüft werden. Die Dateien nutzen die Prüfung vom {{date}}.',
    missingCheck: 'Vor dem Export muss die Route geprüft werden. Kontrollieren Sie Ihre Verbindung.',
    failed: 'Die Datei konnte nicht erstellt werden. Geben Sie Speicher frei und versuchen Sie es erneut.',
  },
};
