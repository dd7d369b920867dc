import { toZoomLevel } from '@gabarit/core/map/mapArea';
import { mergeOverlappingPins } from '@gabarit/core/map/structureLayer';
import type { StructureLayer } from '@gabarit/core/schemas/mapLayers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { buildHomeMarkers } from '../../components/map/homeMarkers';
import { useAreaReports } from '../../components/reports/useAreaReports';
import { useAppNavigation } from '../../navigators/screenParams';
import type { MapCamera, MapMarker, MapViewport } from '../../platform/mapView';
import { useFormatter } from '../useFormatter';
import { useAccount } from '../useServices';
import { STRUCTURE_LAYER_SOURCE } from './layerSources';
import { useMapLayer } from './useMapLayer';

const EMPTY_LAYER: StructureLayer = { structures: [], clusters: [] };

export function useHomeMarkers(viewport: MapViewport | null, moveCamera: (camera: MapCamera) => void): MapMarker[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const showsReports = useStore(useAccount().mapPreferences, (preferences) => preferences.showsReports);
  const layer = useMapLayer(STRUCTURE_LAYER_SOURCE, viewport).data?.layer ?? EMPTY_LAYER;
  const reports = useAreaReports(showsReports && viewport ? viewport.boundingBox : null);
  const zoom = viewport?.zoom ?? 0;

  return useMemo(
    () =>
      // Until the layer of a lower zoom arrives, the previous layer's pins would overlap.
      buildHomeMarkers(mergeOverlappingPins(layer, toZoomLevel(zoom)), reports, {
        zoom,
        t,
        formatter,
        moveCamera,
        openStructure: (structure) => navigation.navigate('StructureDetail', { structure }),
        openReport: (reportId) => navigation.navigate('ReportDetail', { reportId }),
      }),
    [layer, reports, zoom, t, formatter, moveCamera, navigation],
  );
}
