import type { editor as englishMessages } from '../en/editor';

export const editor: typeof englishMessages = {
  advisory: 'Ruta orientativa. Prevalecen autorización y señales.',
  pointKinds: {
    start: 'Salida',
    via: 'Punto de paso {{number}}',
    end: 'Llegada',
  },
};
