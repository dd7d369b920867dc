import type { conflicts as englishMessages } from '../en/conflicts';

export const conflicts: typeof englishMessages = {
  failingLanes_one: 'Corsia {{lanes}} troppo bassa',
  failingLanes_other: 'Corsie {{lanes}} troppo basse',
  upperBound: 'Altezza libera esatta sconosciuta',
  unknownClearance: 'Altezza libera non verificata',
  measurements: {
    sign: 'Comunità: letto su un cartello',
    laser: 'Comunità: misurato con laser',
    rangefinder: 'Comunità: misurato con telemetro',
  },
  exemptions: {
    destination: 'Eccetto traffico locale',
    delivery: 'Eccetto consegne',
  },
  warnings: {
    FORCED_U_TURN: 'Inversione necessaria',
    AVOIDED_LOCATION_USED: 'Luogo da evitare senza alternativa',
    SEARCH_LIMIT_REACHED: 'Ricerca incompleta: può esistere un percorso migliore',
    ACCESS_BAN: 'Vietato ai mezzi pesanti',
    DESTINATION_ONLY: 'Solo traffico locale',
    BARRIER: 'Cancello o sbarra',
    TOLL_PLAZA: 'Casello: chiedi la corsia larga',
    CONDITIONAL_RESTRICTION: 'Limitazione condizionata',
    UNMATCHED_GEOMETRY: 'Fuori dalle strade note',
  },
  prescriptions: {
    general: 'Prescrizione generale',
    particular: 'Prescrizione particolare',
    validFrom: 'Dal {{date}}',
    validUntil: 'Fino al {{date}}',
    expand: 'Leggi tutto',
    collapse: 'Riduci',
  },
  margins: {
    red: 'Conflitto, margine {{margin}}',
    amber: 'Margine ridotto {{margin}}',
    none: 'Margine {{margin}}',
  },
};
