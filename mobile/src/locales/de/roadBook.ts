import type { roadBook as englishMessages } from '../en/roadBook';

export const roadBook: typeof englishMessages = {
  title: 'Roadbook',
  departure: 'Abfahrt: {{date}}',
  noConvoy: 'Kein Transport angegeben: Es wurde kein Grenzwert verglichen.',
  noneKnown: 'Keine Einträge in den Daten für diese Route.',
  sections: {
    points: 'Routenpunkte',
    conflicts: 'Konflikte und knappe Stellen',
    warnings: 'Hinweise und Meldungen',
    unknownClearances: 'Zu messende Durchfahrtshöhen',
    levelCrossings: 'Bahnübergänge',
    otherStructures: 'Weitere Bauwerke',
    teSections: 'TE-Abschnitte',
    turns: 'Fahranweisungen',
  },
  columns: {
    prescriptions: 'Auflagen',
    km: 'km',
    point: 'Punkt',
    structure: 'Bauwerk',
    limits: 'Grenzwerte',
    coordinates: 'Breiten-, Längengrad',
    measuredHeight: 'Gemessene Höhe',
    description: 'Beschreibung',
    road: 'Straße',
    network: 'Netz',
    instruction: 'Anweisung',
    nextDistance: 'Danach',
  },
  endPosition: 'bis {{position}}',
  lastJunction: 'Letzte Abzweigung: {{position}}',
};
