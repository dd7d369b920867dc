export const store = {
  title: 'Store',
  productName: 'Gabarit Pro',
  banner: {
    offer: 'Store: road book and GPX export',
    active: 'Active on your account',
  },
  periods: {
    gabarit_pro_month: '1 month',
    gabarit_pro_year: '1 year',
  },
  buy: 'Buy {{period}} for {{price}}',
  restore: 'Restore purchases',
  active: 'Gabarit Pro is active',
  activeUntil: 'Until {{date}}. Export a route from its menu in My routes.',
  free: {
    title: 'Nothing is on sale',
    text: 'Every feature is unlocked, including the road book and GPX export.',
  },
  safetyIsFree: 'Safety stays free: routing, conflicts, voice alerts, sharing and reports.',
  terms: 'Your app store takes the payment. It shows any renewal terms before you pay, and you can cancel there.',
  purchaseFailed: 'The purchase did not go through. Check your payment method and try again.',
  unreachable: 'The app store did not answer. Check your connection.',
  nothingToRestore: 'No active purchase was found.',
  awaitingVerification: 'Your purchase is saved on this phone. Pro starts as soon as the server confirms it.',
  queuedPurchase: 'Gabarit Pro purchase',
  formats: {
    pdf: {
      title: 'PDF road book',
      summary: 'To print for the cab and the escort',
      content: 'Convoy, sketch, conflicts, clearances to measure, level crossings, prescriptions and turns.',
      share: 'Share the PDF',
    },
    gpx: {
      title: 'GPX track',
      summary: 'For another GPS or planning tool',
      content:
        'The exact line, with its hazards as waypoints. Follow it as a track: a route that another GPS recomputes is no longer checked.',
      share: 'Share the GPX',
    },
  },
  export: {
    title: 'Export route',
    locked: 'Exports are part of Gabarit Pro.',
    seeOffers: 'See the offers',
    notReady: 'Not ready to export',
    storedCheck: 'The route could not be checked again. The files use the check of {{date}}.',
    missingCheck: 'The route must be checked before it is exported. Check your connection.',
    failed: 'The file could not be created. Free some storage and try again.',
  },
};
