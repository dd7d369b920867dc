import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Route van {{date}}, {{time}}',
  storageFailed: 'De route kon niet op deze telefoon worden opgeslagen. Maak ruimte vrij en probeer het opnieuw.',
  queue: {
    saveRoute: 'Wijzigingen in de route',
    deleteRoute: 'Verwijdering van de route',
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
};
