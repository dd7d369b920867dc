import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Ruta del {{date}}, {{time}}',
  storageFailed: 'No se ha podido guardar la ruta en este teléfono. Libere espacio y vuelva a intentarlo.',
  bothVersionsKept: 'También se modificó en otro dispositivo. Se conservan ambas versiones.',
  queue: {
    saveRoute: 'Cambios en la ruta',
    deleteRoute: 'Eliminación de la ruta',
    title: 'Envíos pendientes',
    explanation:
      'Estos elementos se conservan en este teléfono. Los que están en cola se envían en cuanto hay conexión.',
    keptOnPhone: 'Se conserva en este teléfono',
    statuses: {
      queued: 'En cola',
      failed: 'Envío fallido',
    },
    counts: {
      queued_one: '{{count}} envío pendiente',
      queued_other: '{{count}} envíos pendientes',
      failed_one: '{{count}} envío ha fallado',
      failed_other: '{{count}} envíos han fallado',
    },
    retryAll: 'Reintentar todo',
    keepAsCopy: 'Conservar una copia',
    discard: 'Descartar',
    discardTitle: '¿Descartar este envío?',
    discardMessage: '«{{title}}»: lo que no se haya enviado se perderá.',
    emptyTitle: 'Todo está enviado',
    emptyMessage: 'Las rutas, los avisos, los votos y los pasos esperan aquí cuando no hay conexión.',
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
  list: {
    title: 'Mis rutas',
    newRoute: 'Nueva ruta',
    createRoute: 'Crear una ruta',
    importCode: 'Importar código',
    pullFailed: 'No se han podido cargar las rutas de sus otros dispositivos.',
    syncConflict:
      'Una ruta también se modificó en otro dispositivo. Se conservan ambas versiones: la de este teléfono es «{{name}}».',
  },
  tabs: {
    draft: 'Borradores',
    saved: 'Guardadas',
    scheduled: 'Programadas',
  },
  empty: {
    all: {
      title: 'Aún no hay rutas: cree una',
      message: 'Coloque una salida y una llegada, y Gabarit comparará las estructuras con su convoy.',
    },
    draft: {
      title: 'No hay borradores',
      message: 'Las rutas que empiece se conservan aquí automáticamente hasta que las guarde.',
    },
    saved: {
      title: 'No hay rutas guardadas',
      message: 'Abra un borrador y guárdelo, o importe un código.',
    },
    scheduled: {
      title: 'No hay salidas programadas',
      message: 'Abra una ruta y asígnele una fecha de salida.',
    },
  },
  card: {
    today: 'Hoy, {{time}}',
    tomorrow: 'Mañana, {{time}}',
    editedAt: 'Editada a las {{time}}',
    editedOn: 'Editada el {{date}}',
    noConvoy: 'Aún sin convoy',
    outOfDate: 'Por recalcular',
    menu: 'Acciones para {{name}}',
  },
  actions: {
    navigate: 'Navegar',
    share: 'Compartir',
    export: 'Exportar',
    duplicate: 'Duplicar',
    delete: 'Eliminar',
    duplicated: 'Copia añadida a Borradores',
    needsConvoy: 'Para navegar, abra la ruta e indique el convoy.',
    needsGeometry: 'Abra la ruta con conexión, con una salida y una llegada, para calcularla.',
  },
  deletion: {
    title: '¿Eliminar esta ruta?',
    message: '«{{name}}» se eliminará de todos sus dispositivos y sus códigos dejarán de funcionar.',
    done: 'Ruta eliminada',
  },
  archive: {
    title: 'Rutas archivadas',
    emptyTitle: 'No hay rutas archivadas',
    explanation: 'Una ruta pasa aquí 7 días después de su salida. Para reutilizarla, duplíquela o asígnele otra fecha.',
  },
  share: {
    title: 'Compartir ruta',
    qrCode: 'Código QR de la ruta',
    validUntil: 'Válido hasta el {{date}}',
    copy: 'Copiar código',
    copied: 'Código copiado',
    explanation:
      'Quien tenga este código obtiene una copia con los mismos puntos, convoy y trazado. Si cambia la ruta, deberá importarla de nuevo.',
    notReady: 'Aún no se puede compartir',
    offlineTitle: 'Para compartir hace falta conexión',
    offlineMessage: 'El código aparecerá aquí en cuanto vuelva a tener conexión.',
  },
  import: {
    title: 'Importar una ruta',
    codeLabel: 'Código de la ruta',
    codeHint: '8 letras y cifras, sin I, O, 0 ni 1',
    find: 'Buscar la ruta',
    sharedBy: 'Compartida por {{alias}}',
    pointCount_one: '{{count}} punto',
    pointCount_other: '{{count}} puntos',
    axles: 'Convoy de {{axles}} ejes',
    add: 'Añadir a mis rutas',
    added: 'Ruta añadida',
  },
  scan: {
    title: 'O escanee el código QR',
    subtitle: 'Está en la pantalla Compartir del otro teléfono.',
    start: 'Escanear código QR',
    foreignCode: 'Este código QR no es una ruta de Gabarit.',
    denied: 'Gabarit no tiene acceso a la cámara. Escriba el código o permita el acceso en los ajustes.',
    cameraFailed: 'No se ha podido iniciar la cámara. Escriba el código.',
  },
};
