import { getMetersPerPixel } from '@gabarit/core/map/mercator';
import { findNearestLines } from '@gabarit/core/map/teLayer';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { TeCategory } from '@gabarit/core/schemas/teSection';
import { useState } from 'react';
import type { MapViewport } from '../../platform/mapView';
import { useAccount } from '../useServices';
import { TE_LAYER_SOURCE } from './layerSources';
import { useMapLayer } from './useMapLayer';

const TAP_RADIUS_PX = 14;

/** Zoomed out further, a finger covers too many roads to select one. */
const MIN_SELECTION_ZOOM = 11;

export interface NetworkSelection {
  position: Position;
  radiusM: number;
  categories: TeCategory[];
}

/** The drawn TE networks under the last tap. */
export function useNetworkSelection(viewport: MapViewport | null): {
  selection: NetworkSelection | null;
  selectAt(position: Position): void;
  clearSelection(): void;
} {
  const { mapPreferences } = useAccount();
  const { data } = useMapLayer(TE_LAYER_SOURCE, viewport);
  const [selection, setSelection] = useState<NetworkSelection | null>(null);

  function selectAt(position: Position): void {
    if (!viewport || !data || viewport.zoom < MIN_SELECTION_ZOOM) return;
    const radiusM = TAP_RADIUS_PX * getMetersPerPixel(position[1], viewport.zoom);
    const categories = findNearestLines(data.layer.teSections, position, radiusM)
      .map(({ category }) => category)
      .filter((category) => mapPreferences.getState().teCategories.includes(category));
    if (categories.length > 0) setSelection({ position, radiusM, categories });
  }

  return { selection, selectAt, clearSelection: () => setSelection(null) };
}
