import type { store as englishMessages } from '../en/store';

export const store: typeof englishMessages = {
  title: 'Winkel',
  productName: 'Gabarit Pro',
  banner: {
    offer: 'Winkel: routeboek en GPX-export',
    active: 'Actief op uw account',
  },
  periods: {
    gabarit_pro_month: '1 maand',
    gabarit_pro_year: '1 jaar',
  },
  buy: 'Koop {{period}} voor {{price}}',
  restore: 'Aankopen herstellen',
  active: 'Gabarit Pro is actief',
  activeUntil: 'Tot {{date}}. Exporteer een route via het menu ervan.',
  free: {
    title: 'Er is niets te koop',
    text: 'Alle functies zijn beschikbaar, ook het routeboek en de GPX-export.',
  },
  safetyIsFree: 'Veiligheid blijft gratis: routes, conflicten, gesproken waarschuwingen, delen en meldingen.',
  terms: 'U betaalt via uw appstore. Daar ziet u vooraf de voorwaarden voor verlenging en kunt u opzeggen.',
  purchaseFailed: 'De aankoop is mislukt. Controleer uw betaalmethode en probeer het opnieuw.',
  unreachable: 'De appstore reageert niet. Controleer uw verbinding.',
  nothingToRestore: 'Geen actieve aankoop gevonden.',
  awaitingVerification: 'Uw aankoop is op deze telefoon bewaard. Pro start zodra de server die bevestigt.',
  queuedPurchase: 'Aankoop van Gabarit Pro',
  formats: {
    pdf: {
      title: 'Routeboek in pdf',
      summary: 'Om te printen voor cabine en begeleiding',
      content: 'Transport, schets, conflicten, te meten hoogtes, overwegen, voorschriften en afslagen.',
      share: 'Pdf delen',
    },
    gpx: {
      title: 'GPX-track',
      summary: 'Voor andere navigatie of software',
      content:
        'De exacte lijn, met de knelpunten. Volg die als track: een route die elders wordt herberekend, is niet gecontroleerd.',
      share: 'GPX delen',
    },
  },
  export: {
    title: 'Route exporteren',
    locked: 'Exporteren hoort bij Gabarit Pro.',
    seeOffers: 'Aanbod bekijken',
    notReady: 'Nog niet klaar voor export',
    storedCheck: 'De route kon niet opnieuw worden gecontroleerd. De bestanden gebruiken de controle van {{date}}.',
    missingCheck: 'De route moet vóór de export worden gecontroleerd. Kijk uw verbinding na.',
    failed: 'Het bestand kon niet worden gemaakt. Maak ruimte vrij en probeer het opnieuw.',
  },
};
