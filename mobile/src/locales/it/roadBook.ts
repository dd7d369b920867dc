import type { roadBook as englishMessages } from '../en/roadBook';

export const roadBook: typeof englishMessages = {
  title: 'Foglio di viaggio',
  departure: 'Partenza: {{date}}',
  noConvoy: 'Nessun convoglio inserito: nessun limite è stato confrontato.',
  noneKnown: 'Nulla nei dati per questo percorso.',
  sections: {
    points: 'Punti del percorso',
    conflicts: 'Conflitti e margini ridotti',
    warnings: 'Avvertenze e segnalazioni',
    unknownClearances: 'Altezze libere da misurare',
    levelCrossings: 'Passaggi a livello',
    otherStructures: 'Altre opere',
    teSections: 'Tratti TE',
    turns: 'Indicazioni',
  },
  columns: {
    prescriptions: 'Prescrizioni',
    km: 'km',
    point: 'Punto',
    structure: 'Opera',
    limits: 'Limiti',
    coordinates: 'Latitudine, longitudine',
    measuredHeight: 'Altezza misurata',
    description: 'Descrizione',
    road: 'Strada',
    network: 'Rete',
    instruction: 'Indicazione',
    nextDistance: 'Poi prosegui',
  },
  endPosition: 'fino al {{position}}',
  lastJunction: 'Ultima deviazione: {{position}}',
};
