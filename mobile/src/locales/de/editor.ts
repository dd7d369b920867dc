import type { editor as englishMessages } from '../en/editor';

export const editor: typeof englishMessages = {
  advisory: 'Unverbindliche Route. Genehmigung und Schilder gehen vor.',
  pointKinds: {
    start: 'Start',
    via: 'Zwischenziel {{number}}',
    end: 'Ziel',
  },
};
