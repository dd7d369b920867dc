import { toLineString } from '@gabarit/core/geometry/position';
import type { LineString, Point, Position } from '@gabarit/core/schemas/geometry';
import { simplify, truncate } from '@turf/turf';

export type BaseMapClass = 'motorway' | 'primary' | 'secondary' | 'minor' | 'river' | 'railway' | 'town';

export interface BaseMapFeature {
  type: 'Feature';
  properties: { roadClass: BaseMapClass; name: string | null };
  geometry: LineString | Point;
}

/** MapLibre's tile size: the width of the world at zoom 0. */
const TILE_SIZE_PX = 512;
const TOLERANCE_PX = 0.2;

/** A line with only the vertices that are visible at `zoom`. */
export function buildLineFeature(
  properties: BaseMapFeature['properties'],
  positions: Position[],
  zoom: number,
): BaseMapFeature {
  const toleranceDeg = (TOLERANCE_PX * 360) / (TILE_SIZE_PX * 2 ** zoom);
  const simplifiedLine = simplify(toLineString(positions), { tolerance: toleranceDeg });
  return { type: 'Feature', properties, geometry: truncate(simplifiedLine, { mutate: true }) };
}
