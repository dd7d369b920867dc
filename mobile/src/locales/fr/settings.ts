import type { settings as englishMessages } from '../en/settings';

export const settings: typeof englishMessages = {
  groups: {
    driving: 'Sur la route',
    community: 'Envois et communauté',
    about: 'À propos',
  },
  voice: {
    on: 'Voix activée',
    off: 'Voix coupée',
  },
  convoyCount_one: '{{count}} convoi',
  convoyCount_other: '{{count}} convois',
  noConvoy: 'Vos dimensions habituelles',
  display: 'Langue et affichage',
  language: {
    title: 'Langue',
    name: 'Français',
    scope: 'Écrans, voix et feuille de route',
    prescriptions: 'Les prescriptions restent dans leur texte officiel, en français.',
  },
  theme: {
    title: 'Thème',
    hint: 'En mode Auto, celui du téléphone',
    system: 'Auto',
    light: 'Clair',
    dark: 'Sombre',
  },
  units: {
    title: 'Unités métriques',
    text: 'Toujours en mètres, kilomètres et tonnes, comme les panneaux et les autorisations.',
  },
  blockedUsersSummary: 'Consulter et débloquer',
  moderationSummary: 'Masquer les signalements abusifs',
  sources: {
    title: 'Sources des données',
    summary: 'Origine et dates de mise à jour',
    edition: 'Données du {{date}}',
    imported: 'Importées le {{date}}',
    notImported: 'Indisponible\u00A0: les itinéraires sont vérifiés sans cette source',
    datesUnavailable: 'Les dates n’ont pas pu être chargées. Vérifiez votre connexion.',
    osm: {
      title: 'Réseau routier',
      credit: '© les contributeurs d’OpenStreetMap, ODbL 1.0',
      content: 'Routes, limitations signalisées, tunnels, passages sous les ponts et passages à niveau.',
    },
    ignTe: {
      title: 'Réseaux TE',
      credit: 'IGN, Géoplateforme',
      content: 'Les cinq réseaux officiels de transport exceptionnel, avec leurs ouvrages et leurs prescriptions.',
    },
    ignBdTopo: {
      title: 'Limitations de gabarit',
      credit: 'IGN, BD TOPO®, Licence Ouverte 2.0',
      content: 'Limitations de dimensions et de poids relevées par l’institut géographique national.',
    },
    community: {
      title: 'Utilisateurs de Gabarit',
      content: 'Signalements, mesures et passages. Ils ne remplacent jamais une limite publique.',
    },
  },
};
