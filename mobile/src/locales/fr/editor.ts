import type { editor as englishMessages } from '../en/editor';

export const editor: typeof englishMessages = {
  advisory: 'Itinéraire indicatif. Autorisation et panneaux priment.',
  pointKinds: {
    start: 'Départ',
    via: 'Étape {{number}}',
    end: 'Arrivée',
  },
};
