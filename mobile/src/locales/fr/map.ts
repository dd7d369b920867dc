import type { map as englishMessages } from '../en/map';

export const map: typeof englishMessages = {
  search: 'Ouvrages par hauteur, largeur, poids',
  network: 'Réseau {{category}}',
  showReports: 'Afficher les signalements',
  reportsShown: 'Signalements affichés',
  reportsHidden: 'Signalements masqués',
  locate: 'Centrer sur ma position',
  userPosition: 'Votre position',
  locationDenied: 'Autorisez la localisation pour voir votre position.',
  locationUnavailable: 'Position introuvable. Vérifiez que la localisation est activée.',
  openSettings: 'Réglages',
  report: 'Signaler',
  newRoute: 'Nouvel itinéraire',
  layersLoading: 'Chargement de la carte',
  layersFailed: 'Données manquantes. Réessayer',
  layersNotSaved: 'Zone non enregistrée en entier : des ouvrages peuvent manquer',
  clusters: {
    structures: '{{total}} ouvrages, zoomer',
    reports: '{{total}} signalements, zoomer',
  },
  roadNetworks: 'Sur cette route',
  admittedConvoys: {
    '1TE': 'Convois de 1re catégorie',
    '2TE48': '1re et 2e catégories, jusqu’à 48 t',
    TE72: 'Toutes catégories, jusqu’à 72 t',
    TE94: 'Toutes catégories, jusqu’à 94 t',
    TE120: 'Toutes catégories, jusqu’à 120 t',
  },
  prescriptions: 'Prescriptions',
  noPrescription: 'Aucune n’est répertoriée. Votre autorisation peut en ajouter.',
  prescriptionsFailed: 'Les prescriptions n’ont pas pu être chargées. Vérifiez votre connexion.',
};
