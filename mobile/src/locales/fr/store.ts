import type { store as englishMessages } from '../en/store';

export const store: typeof englishMessages = {
  title: 'Boutique',
  productName: 'Gabarit Pro',
  banner: {
    offer: 'Boutique\u00A0: feuille de route et GPX',
    active: 'Actif sur votre compte',
  },
  periods: {
    gabarit_pro_month: '1 mois',
    gabarit_pro_year: '1 an',
  },
  buy: 'Acheter {{period}} pour {{price}}',
  restore: 'Restaurer les achats',
  active: 'Gabarit Pro est actif',
  activeUntil: 'Jusqu’au {{date}}. Exportez un itinéraire depuis son menu.',
  free: {
    title: 'Aucune offre en vente',
    text: 'Toutes les fonctions sont accessibles, feuille de route et export GPX compris.',
  },
  safetyIsFree: 'La sécurité reste gratuite\u00A0: itinéraires, conflits, alertes vocales, partage et signalements.',
  terms:
    'Le paiement passe par votre boutique d’applications. Elle indique les conditions de renouvellement avant l’achat et permet de résilier.',
  purchaseFailed: 'L’achat n’a pas abouti. Vérifiez votre moyen de paiement et réessayez.',
  unreachable: 'La boutique d’applications ne répond pas. Vérifiez votre connexion.',
  nothingToRestore: 'Aucun achat actif n’a été trouvé.',
  awaitingVerification: 'Votre achat est enregistré sur ce téléphone. Pro démarre dès que le serveur le confirme.',
  queuedPurchase: 'Achat de Gabarit Pro',
  formats: {
    pdf: {
      title: 'Feuille de route PDF',
      summary: 'À imprimer pour la cabine et l’escorte',
      content:
        'Convoi, croquis, conflits, hauteurs à mesurer, passages à niveau, prescriptions et changements de direction.',
      share: 'Partager le PDF',
    },
    gpx: {
      title: 'Trace GPX',
      summary: 'Pour un autre GPS ou logiciel',
      content:
        'Le tracé exact, avec ses points sensibles. Suivez-le comme une trace\u00A0: recalculé par un autre GPS, il n’est plus vérifié.',
      share: 'Partager le GPX',
    },
  },
  export: {
    title: 'Exporter l’itinéraire',
    locked: 'Les exports font partie de Gabarit Pro.',
    seeOffers: 'Voir les offres',
    notReady: 'Rien à exporter pour l’instant',
    storedCheck: 'L’itinéraire n’a pas pu être revérifié. Les fichiers reprennent la vérification du {{date}}.',
    missingCheck: 'L’itinéraire doit être vérifié avant l’export. Vérifiez votre connexion.',
    failed: 'Le fichier n’a pas pu être créé. Libérez de l’espace et réessayez.',
  },
};
