import type { conflicts as englishMessages } from '../en/conflicts';

export const conflicts: typeof englishMessages = {
  failingLanes_one: 'Carril {{lanes}} demasiado bajo',
  failingLanes_other: 'Carriles {{lanes}} demasiado bajos',
  upperBound: 'Gálibo exacto desconocido',
  unknownClearance: 'Gálibo sin verificar',
  measurements: {
    sign: 'Comunidad: leído en una señal',
    laser: 'Comunidad: medido con láser',
    rangefinder: 'Comunidad: medido con telémetro',
  },
  exemptions: {
    destination: 'Excepto tráfico local',
    delivery: 'Excepto reparto',
  },
  warnings: {
    FORCED_U_TURN: 'Cambio de sentido necesario',
    AVOIDED_LOCATION_USED: 'Lugar evitado sin alternativa',
    SEARCH_LIMIT_REACHED: 'Búsqueda incompleta: puede haber una ruta mejor',
    ACCESS_BAN: 'Prohibido a vehículos pesados',
    DESTINATION_ONLY: 'Solo tráfico local',
    BARRIER: 'Puerta o barrera',
    TOLL_PLAZA: 'Peaje: solicite el carril ancho',
    CONDITIONAL_RESTRICTION: 'Restricción condicional',
    UNMATCHED_GEOMETRY: 'Fuera de las vías conocidas',
  },
  prescriptions: {
    general: 'Prescripción general',
    particular: 'Prescripción particular',
    validFrom: 'Desde el {{date}}',
    validUntil: 'Hasta el {{date}}',
    expand: 'Leer todo',
    collapse: 'Mostrar menos',
  },
  margins: {
    red: 'Conflicto, margen {{margin}}',
    amber: 'Margen justo {{margin}}',
    none: 'Margen {{margin}}',
  },
};
