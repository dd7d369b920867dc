import type { editor as englishMessages } from '../en/editor';

export const editor: typeof englishMessages = {
  advisory: 'Percorso indicativo. Prevalgono autorizzazione e segnali.',
  pointKinds: {
    start: 'Partenza',
    via: 'Tappa {{number}}',
    end: 'Arrivo',
  },
};
