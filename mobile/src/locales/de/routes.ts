import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Route vom {{date}}, {{time}}',
  storageFailed:
    'Die Route konnte auf diesem Telefon nicht gespeichert werden. Geben Sie Speicher frei und versuchen Sie es erneut.',
  queue: {
    saveRoute: 'Änderungen der Route',
    deleteRoute: 'Löschung der Route',
  },
};
