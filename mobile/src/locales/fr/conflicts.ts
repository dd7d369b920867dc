import type { conflicts as englishMessages } from '../en/conflicts';

export const conflicts: typeof englishMessages = {
  failingLanes_one: 'Voie {{lanes}} trop basse',
  failingLanes_other: 'Voies {{lanes}} trop basses',
  upperBound: 'Hauteur libre exacte inconnue',
  unknownClearance: 'Hauteur libre non vérifiée',
  measurements: {
    sign: 'Communauté : lu sur un panneau',
    laser: 'Communauté : mesuré au laser',
    rangefinder: 'Communauté : mesuré au télémètre',
  },
  exemptions: {
    destination: 'Sauf desserte locale',
    delivery: 'Sauf livraisons',
  },
  warnings: {
    FORCED_U_TURN: 'Demi-tour nécessaire',
    AVOIDED_LOCATION_USED: 'Lieu à éviter sans contournement',
    SEARCH_LIMIT_REACHED: 'Recherche écourtée : un meilleur itinéraire peut exister',
    ACCESS_BAN: 'Interdit aux poids lourds',
    DESTINATION_ONLY: 'Desserte locale uniquement',
    BARRIER: 'Portail ou barrière',
    TOLL_PLAZA: 'Péage : demandez la voie large',
    CONDITIONAL_RESTRICTION: 'Restriction sous conditions',
    UNMATCHED_GEOMETRY: 'Hors des routes connues',
  },
  prescriptions: {
    general: 'Prescription générale',
    particular: 'Prescription particulière',
    validFrom: 'À partir du {{date}}',
    validUntil: 'Jusqu’au {{date}}',
    expand: 'Tout lire',
    collapse: 'Réduire',
  },
  margins: {
    red: 'Conflit, marge {{margin}}',
    amber: 'Marge faible {{margin}}',
    none: 'Marge {{margin}}',
  },
};
