import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {
  defaultName: 'Itinéraire du {{date}}, {{time}}',
  storageFailed: 'L’itinéraire n’a pas pu être enregistré sur ce téléphone. Libérez de l’espace et réessayez.',
  queue: {
    saveRoute: 'Modifications de l’itinéraire',
    deleteRoute: 'Suppression de l’itinéraire',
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
    pastDate: 'Ce moment est passé. Choisissez un départ à venir.',
    departsInBan:
      'Interdiction de circuler (week-end ou jour férié) jusqu’au {{end}}. Vérifiez que votre autorisation y déroge.',
    arrivesInBan:
      'Une interdiction de circuler (week-end ou jour férié) débute avant votre arrivée, le {{start}}. Vérifiez que votre autorisation y déroge.',
    scheduled: 'Départ planifié le {{date}}',
    cleared: 'Date de départ retirée',
  },
};
