import type { settings as englishMessages } from '../en/settings';

export const settings: typeof englishMessages = {
  groups: {
    driving: 'Unterwegs',
    community: 'Senden und Community',
    about: 'Über Gabarit',
  },
  voice: {
    on: 'Ansagen an',
    off: 'Ansagen aus',
  },
  convoyCount_one: '{{count}} Transport',
  convoyCount_other: '{{count}} Transporte',
  noConvoy: 'Ihre üblichen Maße',
  display: 'Sprache und Anzeige',
  language: {
    title: 'Sprache',
    name: 'Deutsch',
    scope: 'Anzeige, Ansagen und Roadbook',
    prescriptions: 'Auflagen bleiben im amtlichen französischen Wortlaut.',
  },
  theme: {
    title: 'Design',
    hint: '„System“ folgt Ihrem Telefon',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  units: {
    title: 'Metrische Einheiten',
    text: 'Immer Meter, Kilometer und Tonnen, wie auf französischen Schildern und Genehmigungen.',
  },
  blockedUsersSummary: 'Ansehen und entsperren',
  moderationSummary: 'Unzulässige Meldungen ausblenden',
  sources: {
    title: 'Datenquellen',
    summary: 'Herkunft und Stand',
    edition: 'Stand: {{date}}',
    imported: 'Importiert am {{date}}',
    notImported: 'Nicht verfügbar: Routen werden ohne diese Quelle geprüft',
    datesUnavailable: 'Der Datenstand konnte nicht geladen werden. Prüfen Sie Ihre Verbindung.',
    osm: {
      title: 'Straßennetz',
      credit: '© OpenStreetMap-Mitwirkende, ODbL 1.0',
      content: 'Straßen, beschilderte Grenzwerte, Tunnel, Unterführungen und Bahnübergänge.',
    },
    ignTe: {
      title: 'TE-Netze',
      credit: 'IGN, Géoplateforme',
      content: 'Die fünf amtlichen Netze für Schwertransporte mit ihren Bauwerken und Auflagen.',
    },
    ignBdTopo: {
      title: 'Beschränkungen',
      credit: 'IGN, BD TOPO®, Licence Ouverte 2.0',
      content: 'Maß- und Gewichtsgrenzen, erfasst vom nationalen geografischen Institut Frankreichs.',
    },
    community: {
      title: 'Gabarit-Nutzer',
      content: 'Meldungen, Messungen und Durchfahrten. Sie ersetzen nie einen öffentlichen Grenzwert.',
    },
  },
};
