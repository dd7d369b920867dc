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
  layersFailed: 'Données non chargées. Touchez pour réessayer.',
  layersNotSaved: 'Aucune donnée enregistrée pour cette zone',
};
