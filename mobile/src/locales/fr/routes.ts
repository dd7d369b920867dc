import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Itinéraire du {{date}}, {{time}}',
  storageFailed: 'L’itinéraire n’a pas pu être enregistré sur ce téléphone. Libérez de l’espace et réessayez.',
  queue: {
    saveRoute: 'Modifications de l’itinéraire',
    deleteRoute: 'Suppression de l’itinéraire',
  },
};
