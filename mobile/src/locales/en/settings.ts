export const settings = {
  groups: {
    driving: 'On the road',
    community: 'Sync and community',
    about: 'About',
  },
  voice: {
    on: 'Voice on',
    off: 'Voice off',
  },
  convoyCount_one: '{{count}} convoy',
  convoyCount_other: '{{count}} convoys',
  noConvoy: 'Your usual dimensions',
  display: 'Language and display',
  language: {
    title: 'Language',
    name: 'English',
    scope: 'Screens, voice and road book',
    prescriptions: 'Prescriptions stay in their official French.',
  },
  theme: {
    title: 'Theme',
    hint: 'Auto follows your phone',
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
  },
  units: {
    title: 'Metric units',
    text: 'Always metres, kilometres and tonnes, as on French signs and permits.',
  },
  blockedUsersSummary: 'Review and unblock',
  moderationSummary: 'Hide abusive reports',
  sources: {
    title: 'Data sources',
    summary: 'Credits and dates',
    edition: 'Data as of {{date}}',
    imported: 'Imported on {{date}}',
    notImported: 'Not available: routes are checked without it',
    datesUnavailable: 'The dates could not be loaded. Check your connection.',
    osm: {
      title: 'Road network',
      credit: '© OpenStreetMap contributors, ODbL 1.0',
      content: 'Roads, signed limits, tunnels, underpasses and level crossings.',
    },
    ignTe: {
      title: 'TE networks',
      credit: 'IGN, Géoplateforme',
      content: 'The five official oversize-transport networks, with their structures and prescriptions.',
    },
    ignBdTopo: {
      title: 'Road limits',
      credit: 'IGN, BD TOPO®, Licence Ouverte 2.0',
      content: 'Size and weight limits recorded by the French national geographic institute.',
    },
    community: {
      title: 'Gabarit’s users',
      content: 'Reports, measurements and passages. They never replace a public limit.',
    },
  },
};
