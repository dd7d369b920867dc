import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Itinéraire du {{date}}, {{time}}',
  storageFailed: 'L’itinéraire n’a pas pu être enregistré sur ce téléphone. Libérez de l’espace et réessayez.',
  bothVersionsKept: 'Modifié aussi sur un autre appareil. Les deux versions sont conservées.',
  queue: {
    saveRoute: 'Modifications de l’itinéraire',
    deleteRoute: 'Suppression de l’itinéraire',
    title: 'Envois en attente',
    explanation:
      'Ces éléments sont conservés sur ce téléphone. Ceux en attente partent dès qu’une connexion est disponible.',
    keptOnPhone: 'Conservé sur ce téléphone',
    statuses: {
      queued: 'En attente',
      failed: 'Non envoyé',
    },
    counts: {
      queued_one: '{{count}} envoi en attente',
      queued_other: '{{count}} envois en attente',
      failed_one: '{{count}} envoi a échoué',
      failed_other: '{{count}} envois ont échoué',
    },
    retryAll: 'Tout renvoyer',
    keepAsCopy: 'Garder une copie',
    discard: 'Abandonner',
    discardTitle: 'Abandonner cet envoi ?',
    discardMessage: '« {{title}} » : ce qui n’a pas été envoyé sera perdu.',
    emptyTitle: 'Tout est envoyé',
    emptyMessage: 'Itinéraires, signalements, votes et passages attendent ici en l’absence de connexion.',
  },
  unavailable: {
    title: 'Itinéraire indisponible',
    missing: 'Cet itinéraire a été supprimé. Choisissez-en un autre dans vos itinéraires.',
    unreadable:
      'Cet itinéraire n’a pas pu être lu sur le téléphone. Rien n’a été supprimé. Mettez Gabarit à jour et réessayez.',
  },
  schedule: {
    title: 'Planifier le départ',
    date: 'Date',
    time: 'Heure',
    confirm: 'Valider le départ',
    clear: 'Retirer la date',
    pastDate: 'Cette date est passée. Choisissez un départ à venir.',
    departsInBan:
      'Interdiction de circuler (week-end ou jour férié) jusqu’au {{end}}. Vérifiez que vous disposez d’une dérogation.',
    arrivesInBan:
      'Une interdiction de circuler (week-end ou jour férié) débute avant votre arrivée, le {{start}}. Vérifiez que vous disposez d’une dérogation.',
    scheduled: 'Départ planifié le {{date}}',
    cleared: 'Date de départ retirée',
  },
  list: {
    title: 'Mes itinéraires',
    newRoute: 'Nouvel itinéraire',
    createRoute: 'Créer un itinéraire',
    importCode: 'Importer un code',
    pullFailed: 'Les itinéraires de vos autres appareils n’ont pas pu être chargés.',
    syncConflict:
      'Un itinéraire a aussi été modifié sur un autre appareil. Les deux versions sont conservées : celle de ce téléphone est « {{name}} ».',
  },
  tabs: {
    draft: 'Brouillons',
    saved: 'Enregistrés',
    scheduled: 'Planifiés',
  },
  empty: {
    all: {
      title: 'Aucun itinéraire — créez-en un',
      message: 'Placez un départ et une arrivée : Gabarit compare les ouvrages à votre convoi.',
    },
    draft: {
      title: 'Aucun brouillon',
      message: 'Un itinéraire commencé est conservé ici automatiquement jusqu’à son enregistrement.',
    },
    saved: {
      title: 'Aucun itinéraire enregistré',
      message: 'Ouvrez un brouillon et enregistrez-le, ou importez un code.',
    },
    scheduled: {
      title: 'Aucun départ planifié',
      message: 'Ouvrez un itinéraire et donnez-lui une date de départ.',
    },
  },
  card: {
    today: 'Aujourd’hui, {{time}}',
    tomorrow: 'Demain, {{time}}',
    editedAt: 'Modifié à {{time}}',
    editedOn: 'Modifié le {{date}}',
    noConvoy: 'Convoi non renseigné',
    outOfDate: 'À recalculer',
    menu: 'Actions pour {{name}}',
  },
  actions: {
    navigate: 'Naviguer',
    share: 'Partager',
    export: 'Exporter',
    duplicate: 'Dupliquer',
    delete: 'Supprimer',
    duplicated: 'Copie ajoutée aux brouillons',
    needsConvoy: 'Pour naviguer, ouvrez l’itinéraire et renseignez le convoi.',
    needsGeometry: 'Ouvrez l’itinéraire en ligne, avec un départ et une arrivée, pour le calculer.',
  },
  deletion: {
    title: 'Supprimer cet itinéraire ?',
    message: '« {{name}} » sera supprimé de tous vos appareils et ses codes de partage ne fonctionneront plus.',
    done: 'Itinéraire supprimé',
  },
  archive: {
    title: 'Itinéraires archivés',
    emptyTitle: 'Aucun itinéraire archivé',
    explanation:
      'Un itinéraire est archivé 7 jours après son départ. Pour le réutiliser, dupliquez-le ou donnez-lui une nouvelle date.',
  },
  share: {
    title: 'Partager l’itinéraire',
    qrCode: 'QR code de l’itinéraire',
    validUntil: 'Valable jusqu’au {{date}}',
    copy: 'Copier le code',
    copied: 'Code copié',
    explanation:
      'Ce code donne une copie avec les mêmes points, le même convoi et le même tracé. Si vous modifiez l’itinéraire, il faudra l’importer à nouveau.',
    notReady: 'Itinéraire à calculer',
    offlineTitle: 'Le partage nécessite une connexion',
    offlineMessage: 'Le code s’affichera ici dès le retour du réseau.',
  },
  import: {
    title: 'Importer un itinéraire',
    codeLabel: 'Code de partage',
    codeHint: '8 lettres et chiffres, sans I, O, 0 ni 1',
    find: 'Rechercher l’itinéraire',
    sharedBy: 'Partagé par {{alias}}',
    pointCount_one: '{{count}} point',
    pointCount_other: '{{count}} points',
    axles: 'Convoi à {{axles}} essieux',
    add: 'Ajouter à mes itinéraires',
    added: 'Itinéraire ajouté',
  },
  scan: {
    title: 'Ou scannez le QR code',
    subtitle: 'Il s’affiche sur l’écran de partage de l’autre téléphone.',
    start: 'Scanner le QR code',
    foreignCode: 'Ce QR code n’est pas un itinéraire Gabarit.',
    denied: 'Gabarit n’a pas accès à l’appareil photo. Saisissez le code ou autorisez l’accès dans les réglages.',
    cameraFailed: 'L’appareil photo n’a pas pu démarrer. Saisissez le code.',
  },
};
