import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Route van {{date}}, {{time}}',
  storageFailed: 'De route kon niet op deze telefoon worden opgeslagen. Maak ruimte vrij en probeer het opnieuw.',
  queue: {
    saveRoute: 'Wijzigingen in de route',
    deleteRoute: 'Verwijdering van de route',
  },
};
