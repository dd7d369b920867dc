export interface DemoPrescription {
  /** General or particular. */
  type: 'PG' | 'PP';
  authority: string;
  text: string;
  maxHeightM?: number;
}

const DEPARTMENT = 'Conseil départemental';
const ROAD_AGENCY = 'DIR du Bocage';
const MOTORWAY_OPERATOR = 'Autoroutes du Bocage';
const RAILWAY_OPERATOR = 'Réseau ferré du Bocage';
const TOWN_COUNCIL = 'Ville de Valmorin';

export const PRESCRIPTIONS = {
  departmentNotice: {
    type: 'PG',
    authority: DEPARTMENT,
    text: 'Le transporteur reconnaît son itinéraire avant le départ et prévient l’agence technique départementale au moins 48 heures avant chaque passage.',
  },
  nationalRoadNotice: {
    type: 'PG',
    authority: ROAD_AGENCY,
    text: 'Prévenir le centre d’exploitation 3 jours ouvrés avant le passage. La dépose et la repose de la signalisation sont à la charge du transporteur.',
  },
  motorwayNotice: {
    type: 'PG',
    authority: MOTORWAY_OPERATOR,
    text: 'Accord de passage à demander 4 jours ouvrés à l’avance. Circulation sur la voie de droite, avec un véhicule de protection arrière au-delà de 3 m de large.',
  },
  tollPlaza: {
    type: 'PP',
    authority: MOTORWAY_OPERATOR,
    text: 'Au péage de Chantelaie, emprunter la voie la plus à droite et attendre l’ouverture par un agent.',
  },
  ringRoadHours: {
    type: 'PP',
    authority: ROAD_AGENCY,
    text: 'Rocade de Valmorin : circulation interdite de 7 h 30 à 9 h et de 16 h 30 à 19 h.',
  },
  marketDay: {
    type: 'PP',
    authority: DEPARTMENT,
    text: 'Traversée de Courcelay interdite le jeudi de 6 h à 14 h, jour de marché.',
  },
  townEscort: {
    type: 'PP',
    authority: TOWN_COUNCIL,
    text: 'Traversée de Valmorin entre 9 h 30 et 11 h 30 ou après 20 h, après avis à la police municipale.',
  },
  trolleybusWires: {
    type: 'PP',
    authority: TOWN_COUNCIL,
    text: 'Avenue de l’Europe : hauteur limitée à 4,40 m sous les lignes aériennes du trolleybus.',
    maxHeightM: 4.4,
  },
  bridgeCrossing: {
    type: 'PP',
    authority: DEPARTMENT,
    text: 'Franchir l’ouvrage seul, au pas et dans l’axe de la chaussée, sans freiner ni s’arrêter.',
  },
  levelCrossing: {
    type: 'PP',
    authority: RAILWAY_OPERATOR,
    text: 'Profil en dos d’âne : vérifier la garde au sol. Si le convoi ne peut pas dégager les voies en 7 secondes, demander une protection 21 jours à l’avance.',
  },
} satisfies Record<string, DemoPrescription>;

export type PrescriptionId = keyof typeof PRESCRIPTIONS;
