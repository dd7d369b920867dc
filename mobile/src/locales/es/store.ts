import type { store as englishMessages } from '../en/store';

export const store: typeof englishMessages = {
  title: 'Tienda',
  productName: 'Gabarit Pro',
  banner: {
    offer: 'Tienda: hoja de ruta y GPX',
    active: 'Activo en su cuenta',
  },
  periods: {
    gabarit_pro_month: '1 mes',
    gabarit_pro_year: '1 año',
  },
  buy: 'Comprar {{period}} por {{price}}',
  restore: 'Restaurar compras',
  active: 'Gabarit Pro está activo',
  activeUntil: 'Hasta el {{date}}. Exporte una ruta desde su menú.',
  free: {
    title: 'No hay nada a la venta',
    text: 'Todas las funciones están disponibles, incluidas la hoja de ruta y la exportación GPX.',
  },
  safetyIsFree: 'La seguridad sigue siendo gratis: rutas, conflictos, alertas de voz, uso compartido y avisos.',
  terms:
    'El pago se realiza en su tienda de aplicaciones, que muestra las condiciones de renovación antes de pagar y permite cancelar.',
  purchaseFailed: 'La compra no se ha completado. Compruebe su método de pago e inténtelo de nuevo.',
  unreachable: 'La tienda de aplicaciones no responde. Compruebe su conexión.',
  nothingToRestore: 'No se ha encontrado ninguna compra activa.',
  awaitingVerification: 'Su compra está guardada en este teléfono. Pro se activará en cuanto el servidor la confirme.',
  queuedPurchase: 'Compra de Gabarit Pro',
  formats: {
    pdf: {
      title: 'Hoja de ruta en PDF',
      summary: 'Para imprimir y llevar en cabina',
      content: 'Convoy, croquis, conflictos, gálibos por medir, pasos a nivel, prescripciones y giros.',
      share: 'Compartir el PDF',
    },
    gpx: {
      title: 'Track GPX',
      summary: 'Para otro GPS o programa',
      content:
        'El trazado exacto, con sus puntos críticos. Sígalo como track: si otro GPS lo recalcula, deja de estar comprobado.',
      share: 'Compartir el GPX',
    },
  },
  export: {
    title: 'Exportar la ruta',
    locked: 'Las exportaciones forman parte de Gabarit Pro.',
    seeOffers: 'Ver las ofertas',
    notReady: 'Aún no se puede exportar',
    storedCheck: 'No se ha podido volver a comprobar la ruta. Los archivos usan la comprobación del {{date}}.',
    missingCheck: 'Hay que comprobar la ruta antes de exportarla. Revise su conexión.',
    failed: 'No se ha podido crear el archivo. Libere espacio e inténtelo de nuevo.',
  },
};
