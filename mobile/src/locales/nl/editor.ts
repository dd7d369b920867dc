import type { editor as englishMessages } from '../en/editor';

export const editor: typeof englishMessages = {
  advisory: 'Adviesroute. Uw ontheffing en de borden gaan voor.',
  pointKinds: {
    start: 'Vertrek',
    via: 'Tussenpunt {{number}}',
    end: 'Aankomst',
  },
};
