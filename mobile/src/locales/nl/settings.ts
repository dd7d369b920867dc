import type { settings as englishMessages } from '../en/settings';

export const settings: typeof englishMessages = {
  groups: {
    driving: 'Onderweg',
    community: 'Verzenden en community',
    about: 'Over Gabarit',
  },
  voice: {
    on: 'Spraak aan',
    off: 'Spraak uit',
  },
  convoyCount_one: '{{count}} transport',
  convoyCount_other: '{{count}} transporten',
  noConvoy: 'Uw gebruikelijke afmetingen',
  display: 'Taal en weergave',
  language: {
    title: 'Taal',
    name: 'Nederlands',
    scope: 'Schermen, spraak en routeboek',
    prescriptions: 'Voorschriften blijven in de officiële Franse tekst.',
  },
  theme: {
    title: 'Thema',
    hint: 'Auto volgt uw telefoon',
    system: 'Auto',
    light: 'Licht',
    dark: 'Donker',
  },
  units: {
    title: 'Metrische eenheden',
    text: 'Altijd meters, kilometers en tonnen, zoals op Franse borden en ontheffingen.',
  },
  blockedUsersSummary: 'Bekijken en deblokkeren',
  moderationSummary: 'Ongepaste meldingen verbergen',
  sources: {
    title: 'Gegevensbronnen',
    summary: 'Herkomst en datums',
    edition: 'Gegevens van {{date}}',
    imported: 'Geïmporteerd op {{date}}',
    notImported: 'Niet beschikbaar: routes worden zonder deze bron gecontroleerd',
    datesUnavailable: 'De datums konden niet worden geladen. Controleer uw verbinding.',
    osm: {
      title: 'Wegennet',
      credit: '© OpenStreetMap-bijdragers, ODbL 1.0',
      content: 'Wegen, beperkingen op borden, tunnels, onderdoorgangen en overwegen.',
    },
    ignTe: {
      title: 'TE-netwerken',
      credit: 'IGN, Géoplateforme',
      content: 'De vijf officiële netwerken voor exceptioneel transport, met kunstwerken en voorschriften.',
    },
    ignBdTopo: {
      title: 'Wegbeperkingen',
      credit: 'IGN, BD TOPO®, Licence Ouverte 2.0',
      content: 'Maat- en gewichtsbeperkingen, vastgelegd door het Franse nationale geografische instituut.',
    },
    community: {
      title: 'Gebruikers van Gabarit',
      content: 'Meldingen, metingen en passages. Ze vervangen nooit een openbare limiet.',
    },
  },
};
