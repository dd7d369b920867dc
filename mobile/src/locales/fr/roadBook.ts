import type { roadBook as englishMessages } from '../en/roadBook';

export const roadBook: typeof englishMessages = {
  title: 'Feuille de route',
  departure: 'Départ\u00A0: {{date}}',
  noConvoy: 'Aucun convoi n’a été saisi\u00A0: aucune limite n’a été comparée.',
  noneKnown: 'Rien dans les données pour cet itinéraire.',
  sections: {
    points: 'Points de l’itinéraire',
    conflicts: 'Conflits et marges faibles',
    warnings: 'Points d’attention et signalements',
    unknownClearances: 'Hauteurs libres à mesurer',
    levelCrossings: 'Passages à niveau',
    otherStructures: 'Autres ouvrages',
    teSections: 'Tronçons TE',
    turns: 'Itinéraire détaillé',
  },
  columns: {
    prescriptions: 'Prescriptions',
    km: 'km',
    point: 'Point',
    structure: 'Ouvrage',
    limits: 'Limites',
    coordinates: 'Latitude, longitude',
    measuredHeight: 'Hauteur mesurée',
    description: 'Description',
    road: 'Route',
    network: 'Réseau',
    instruction: 'Instruction',
    nextDistance: 'Puis suivre',
  },
  endPosition: 'jusqu’au {{position}}',
  lastJunction: 'Dernier carrefour\u00A0: {{position}}',
};
