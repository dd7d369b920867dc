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
  layersFailed: 'Datos no cargados. Toque para reintentar.',
  layersNotSaved: 'Sin datos guardados para esta zona',
};
