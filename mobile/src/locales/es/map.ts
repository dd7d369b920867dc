import type { map as englishMessages } from '../en/map';

export const map: typeof englishMessages = {
  search: 'Estructuras por altura, ancho, peso',
  network: 'Red {{category}}',
  showReports: 'Mostrar avisos',
  reportsShown: 'Avisos visibles',
  reportsHidden: 'Avisos ocultos',
  locate: 'Centrar en mi posición',
  userPosition: 'Su posición',
  locationDenied: 'Permita el acceso a la ubicación para ver su posición.',
  locationUnavailable: 'No se encuentra la posición. Compruebe que la ubicación está activada.',
  openSettings: 'Ajustes',
  report: 'Avisar',
  newRoute: 'Nueva ruta',
  layersLoading: 'Cargando el mapa',
  layersFailed: 'Faltan datos. Reintentar',
  layersNotSaved: 'Zona no guardada por completo: pueden faltar estructuras',
  clusters: {
    structures: '{{total}} estructuras, acercar',
    reports: '{{total}} avisos, acercar',
  },
  roadNetworks: 'En esta carretera',
  admittedConvoys: {
    '1TE': 'Convoyes de categoría 1',
    '2TE48': 'Categorías 1 y 2, hasta 48 t',
    TE72: 'Todas las categorías, hasta 72 t',
    TE94: 'Todas las categorías, hasta 94 t',
    TE120: 'Todas las categorías, hasta 120 t',
  },
  prescriptions: 'Prescripciones',
  noPrescription: 'No consta ninguna. Su autorización puede añadir otras.',
  prescriptionsFailed: 'No se han podido cargar las prescripciones. Compruebe su conexión.',
};
