import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Percorso del {{date}}, {{time}}',
  storageFailed: 'Impossibile salvare il percorso su questo telefono. Libera spazio e riprova.',
  queue: {
    saveRoute: 'Modifiche al percorso',
    deleteRoute: 'Eliminazione del percorso',
  },
};
