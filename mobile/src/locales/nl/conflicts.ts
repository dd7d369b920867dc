import type { conflicts as englishMessages } from '../en/conflicts';

export const conflicts: typeof englishMessages = {
  failingLanes_one: 'Rijstrook {{lanes}} is te laag',
  failingLanes_other: 'Rijstroken {{lanes}} zijn te laag',
  upperBound: 'Exacte doorrijhoogte onbekend',
  unknownClearance: 'Doorrijhoogte niet geverifieerd',
  measurements: {
    sign: 'Community: afgelezen van een bord',
    laser: 'Community: gemeten met laser',
    rangefinder: 'Community: gemeten met afstandsmeter',
  },
  exemptions: {
    destination: 'Uitgezonderd bestemmingsverkeer',
    delivery: 'Uitgezonderd leveringen',
  },
  warnings: {
    FORCED_U_TURN: 'Keren noodzakelijk',
    AVOIDED_LOCATION_USED: 'Geen omweg rond een vermeden plek',
    SEARCH_LIMIT_REACHED: 'Zoeken afgebroken: er kan een betere route zijn',
    ACCESS_BAN: 'Gesloten voor vrachtverkeer',
    DESTINATION_ONLY: 'Alleen bestemmingsverkeer',
    BARRIER: 'Hek of slagboom',
    TOLL_PLAZA: 'Tolplein: vraag om de brede doorgang',
    CONDITIONAL_RESTRICTION: 'Voorwaardelijke beperking',
    UNMATCHED_GEOMETRY: 'Buiten de bekende wegen',
  },
  prescriptions: {
    general: 'Algemeen voorschrift',
    particular: 'Bijzonder voorschrift',
    validFrom: 'Vanaf {{date}}',
    validUntil: 'Tot {{date}}',
    expand: 'Alles lezen',
    collapse: 'Minder tonen',
  },
  margins: {
    red: 'Conflict, marge {{margin}}',
    amber: 'Krappe marge {{margin}}',
    none: 'Marge {{margin}}',
  },
};
