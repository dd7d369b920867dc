import type { TeCategory } from '@gabarit/core/schemas/teSection';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { buildTeLines } from '../../components/map/teLines';
import type { MapLine, MapViewport } from '../../platform/mapView';
import { useAccount } from '../useServices';
import { useTheme } from '../useTheme';
import { TE_LAYER_SOURCE } from './layerSources';
import { useMapLayer } from './useMapLayer';

/** The TE networks in `viewport`. Without `categories`, those selected on the Map. */
export function useTeLines(viewport: MapViewport | null, categories?: readonly TeCategory[]): MapLine[] {
  const theme = useTheme();
  const selectedCategories = useStore(useAccount().mapPreferences, (preferences) => preferences.teCategories);
  const visibleCategories = categories ?? selectedCategories;
  // All five networks are loaded, so that a filter applies at once and offline.
  const { data } = useMapLayer(TE_LAYER_SOURCE, viewport);
  return useMemo(
    () => (data ? buildTeLines(data.layer, data.zoom, visibleCategories, theme) : []),
    [data, visibleCategories, theme],
  );
}
