import type { roadBook as englishMessages } from '../en/roadBook';

export const roadBook: typeof englishMessages = {
  title: 'Routeboek',
  departure: 'Vertrek: {{date}}',
  noConvoy: 'Geen transport ingevoerd: er is geen limiet vergeleken.',
  noneKnown: 'Niets in de gegevens voor deze route.',
  sections: {
    points: 'Routepunten',
    conflicts: 'Conflicten en krappe marges',
    warnings: 'Aandachtspunten en meldingen',
    unknownClearances: 'Te meten doorrijhoogtes',
    levelCrossings: 'Overwegen',
    otherStructures: 'Overige kunstwerken',
    teSections: 'TE-wegvakken',
    turns: 'Routebeschrijving',
  },
  columns: {
    prescriptions: 'Voorschriften',
    km: 'km',
    point: 'Punt',
    structure: 'Kunstwerk',
    limits: 'Limieten',
    coordinates: 'Breedte-, lengtegraad',
    measuredHeight: 'Gemeten hoogte',
    description: 'Omschrijving',
    road: 'Weg',
    network: 'Netwerk',
    instruction: 'Instructie',
    nextDistance: 'Daarna',
  },
  endPosition: 'tot {{position}}',
  lastJunction: 'Laatste afslag: {{position}}',
};
