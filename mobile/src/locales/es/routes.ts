import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Ruta del {{date}}, {{time}}',
  storageFailed: 'No se ha podido guardar la ruta en este teléfono. Libere espacio y vuelva a intentarlo.',
  queue: {
    saveRoute: 'Cambios en la ruta',
    deleteRoute: 'Eliminación de la ruta',
  },
};
