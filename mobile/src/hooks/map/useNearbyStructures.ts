import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { getDistanceM } from '@gabarit/core/geometry/distance';
import { MAX_CLUSTER_ZOOM } from '@gabarit/core/map/pinGroups';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { NearbyStructure } from '@gabarit/core/schemas/structureSearch';
import { STRUCTURE_LAYER_SOURCE } from './layerSources';
import { useMapLayer } from './useMapLayer';

/** The structures within `radiusM` (at most 1,000), nearest first. Offline, those that a map has shown before. */
export function useNearbyStructures(center: Position | null, radiusM: number): NearbyStructure[] {
  const viewport = center && { center, zoom: MAX_CLUSTER_ZOOM + 1, boundingBox: getBoundingBoxAround(center, radiusM) };
  const { data } = useMapLayer(STRUCTURE_LAYER_SOURCE, viewport);
  if (!center || !data) return [];
  return data.layer.structures
    .map((structure) => ({ ...structure, distanceM: getDistanceM(center, structure.location.coordinates) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((left, right) => left.distanceM - right.distanceM);
}
