import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Route vom {{date}}, {{time}}',
  storageFailed:
    'Die Route konnte auf diesem Telefon nicht gespeichert werden. Geben Sie Speicher frei und versuchen Sie es erneut.',
  queue: {
    saveRoute: 'Änderungen der Route',
    deleteRoute: 'Löschung der Route',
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
};
