import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Ruta del {{date}}, {{time}}',
  storageFailed: 'No se ha podido guardar la ruta en este teléfono. Libere espacio y vuelva a intentarlo.',
  queue: {
    saveRoute: 'Cambios en la ruta',
    deleteRoute: 'Eliminación de la ruta',
  },
  unavailable: {
    title: 'Ruta no disponible',
    missing: 'Esta ruta se ha eliminado. Elija otra en sus rutas.',
    unreadable:
      'No se ha podido leer esta ruta en el teléfono. No se ha eliminado nada. Actualice Gabarit y vuelva a intentarlo.',
  },
  schedule: {
    title: 'Programar la salida',
    date: 'Fecha',
    time: 'Hora',
    confirm: 'Fijar la salida',
    clear: 'Quitar la fecha',
    pastDate: 'Esa hora ya ha pasado. Elija una salida futura.',
    departsInBan:
      'Prohibición de circular por fin de semana o festivo hasta el {{end}}. Compruebe que su autorización le exime.',
    arrivesInBan:
      'Una prohibición de circular por fin de semana o festivo empieza antes de su llegada, el {{start}}. Compruebe que su autorización le exime.',
    scheduled: 'Salida programada para el {{date}}',
    cleared: 'Fecha de salida eliminada',
  },
};
