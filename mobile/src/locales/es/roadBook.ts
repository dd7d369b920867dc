import type { roadBook as englishMessages } from '../en/roadBook';

export const roadBook: typeof englishMessages = {
  title: 'Hoja de ruta',
  departure: 'Salida: {{date}}',
  noConvoy: 'No se ha indicado ningún convoy: no se ha comparado ningún límite.',
  noneKnown: 'No consta nada en los datos de esta ruta.',
  sections: {
    points: 'Puntos de la ruta',
    conflicts: 'Conflictos y márgenes justos',
    warnings: 'Advertencias y avisos',
    unknownClearances: 'Gálibos por medir',
    levelCrossings: 'Pasos a nivel',
    otherStructures: 'Otras estructuras',
    teSections: 'Tramos TE',
    turns: 'Indicaciones',
  },
  columns: {
    prescriptions: 'Prescripciones',
    km: 'km',
    point: 'Punto',
    structure: 'Estructura',
    limits: 'Límites',
    coordinates: 'Latitud, longitud',
    measuredHeight: 'Altura medida',
    description: 'Descripción',
    road: 'Carretera',
    network: 'Red',
    instruction: 'Indicación',
    nextDistance: 'Luego siga',
  },
  endPosition: 'hasta el {{position}}',
  lastJunction: 'Último desvío: {{position}}',
};
