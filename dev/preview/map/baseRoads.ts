import { containsPosition } from '@gabarit/core/geometry/boundingBox';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { MapViewport } from '@gabarit/mobile/src/platform/mapView';
import type { ApiClient } from '@gabarit/mobile/src/services/api/apiClient';
import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

const MAX_MARGIN_DEG = 1;

/** Draws the dev API's roads as the base map. Each request covers a margin, so that a small move needs none. */
export function addBaseRoadLoader(map: MapLibreMap, api: ApiClient, getViewport: () => MapViewport): void {
  let requestedArea: { boundingBox: BoundingBox; zoom: number } | null = null;

  async function loadRoads(): Promise<void> {
    const viewport = getViewport();
    const [west, south, east, north] = viewport.boundingBox;
    const zoom = Math.round(viewport.zoom);
    if (
      requestedArea?.zoom === zoom &&
      containsPosition(requestedArea.boundingBox, [west, south]) &&
      containsPosition(requestedArea.boundingBox, [east, north])
    )
      return;

    const marginDeg = Math.min(MAX_MARGIN_DEG, (east - west) / 2);
    const boundingBox: BoundingBox = [west - marginDeg, south - marginDeg, east + marginDeg, north + marginDeg];
    const area = (requestedArea = { boundingBox, zoom });
    try {
      const roads = await api.get<FeatureCollection>('/dev/roads', { params: { bbox: boundingBox.join(','), zoom } });
      if (area === requestedArea) map.getSource<GeoJSONSource>('roads')?.setData(roads);
    } catch {
      // Offline, the base map keeps what it has, as Google's does.
      requestedArea = null;
    }
  }

  map.on('moveend', loadRoads);
  void loadRoads();
}
