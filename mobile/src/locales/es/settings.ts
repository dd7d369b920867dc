import type { settings as englishMessages } from '../en/settings';

export const settings: typeof englishMessages = {
  groups: {
    driving: 'En carretera',
    community: 'Envíos y comunidad',
    about: 'Acerca de',
  },
  voice: {
    on: 'Voz activada',
    off: 'Voz desactivada',
  },
  convoyCount_one: '{{count}} convoy',
  convoyCount_other: '{{count}} convoyes',
  noConvoy: 'Sus dimensiones habituales',
  display: 'Idioma y pantalla',
  language: {
    title: 'Idioma',
    name: 'Español',
    scope: 'Pantallas, voz y hoja de ruta',
    prescriptions: 'Las prescripciones se mantienen en su texto oficial en francés.',
  },
  theme: {
    title: 'Tema',
    hint: 'En Auto, el del teléfono',
    system: 'Auto',
    light: 'Claro',
    dark: 'Oscuro',
  },
  units: {
    title: 'Unidades métricas',
    text: 'Siempre metros, kilómetros y toneladas, como en las señales y autorizaciones francesas.',
  },
  blockedUsersSummary: 'Consultar y desbloquear',
  moderationSummary: 'Ocultar avisos abusivos',
  sources: {
    title: 'Fuentes de datos',
    summary: 'Origen y fechas',
    edition: 'Datos del {{date}}',
    imported: 'Importados el {{date}}',
    notImported: 'No disponible: las rutas se comprueban sin esta fuente',
    datesUnavailable: 'No se han podido cargar las fechas. Compruebe su conexión.',
    osm: {
      title: 'Red de carreteras',
      credit: '© colaboradores de OpenStreetMap, ODbL 1.0',
      content: 'Carreteras, límites señalizados, túneles, pasos inferiores y pasos a nivel.',
    },
    ignTe: {
      title: 'Redes TE',
      credit: 'IGN, Géoplateforme',
      content: 'Las cinco redes oficiales de transporte especial, con sus estructuras y prescripciones.',
    },
    ignBdTopo: {
      title: 'Límites de gálibo',
      credit: 'IGN, BD TOPO®, Licence Ouverte 2.0',
      content: 'Límites de dimensiones y peso registrados por el instituto geográfico nacional francés.',
    },
    community: {
      title: 'Usuarios de Gabarit',
      content: 'Avisos, mediciones y pasos. Nunca sustituyen a un límite público.',
    },
  },
};
