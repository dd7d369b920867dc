import type { conflicts as englishMessages } from '../en/conflicts';

export const conflicts: typeof englishMessages = {
  failingLanes_one: 'Spur {{lanes}} ist zu niedrig',
  failingLanes_other: 'Spuren {{lanes}} sind zu niedrig',
  upperBound: 'Genaue Durchfahrtshöhe unbekannt',
  unknownClearance: 'Durchfahrtshöhe nicht geprüft',
  measurements: {
    sign: 'Community: vom Schild abgelesen',
    laser: 'Community: mit Laser gemessen',
    rangefinder: 'Community: mit Entfernungsmesser gemessen',
  },
  exemptions: {
    destination: 'Anlieger frei',
    delivery: 'Lieferverkehr frei',
  },
  warnings: {
    FORCED_U_TURN: 'Wenden erforderlich',
    AVOIDED_LOCATION_USED: 'Keine Umfahrung einer gemiedenen Stelle',
    SEARCH_LIMIT_REACHED: 'Suche verkürzt: Es kann eine bessere Route geben',
    ACCESS_BAN: 'Für Lkw gesperrt',
    DESTINATION_ONLY: 'Nur für Anlieger',
    BARRIER: 'Tor oder Schranke',
    TOLL_PLAZA: 'Mautstelle: breite Spur anfordern',
    CONDITIONAL_RESTRICTION: 'Bedingte Beschränkung',
    UNMATCHED_GEOMETRY: 'Abseits bekannter Straßen',
  },
  prescriptions: {
    general: 'Allgemeine Auflage',
    particular: 'Besondere Auflage',
    validFrom: 'Ab {{date}}',
    validUntil: 'Bis {{date}}',
    expand: 'Alles lesen',
    collapse: 'Weniger anzeigen',
  },
  margins: {
    red: 'Konflikt, Spielraum {{margin}}',
    amber: 'Knapper Spielraum {{margin}}',
    none: 'Spielraum {{margin}}',
  },
};
