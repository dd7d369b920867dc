import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import { findPasses, type IndexedLine } from '@gabarit/core/geometry/indexedLine';
import { toLineString } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import { pointToLineDistance } from '@turf/turf';

/** The planar projection that finds the passes can differ from the distance on the sphere by less than this. */
const PROJECTION_TOLERANCE_M = 1;

/**
 * The 25 m rule: the distance along `line` of each of its passes within 25 m of `position`. The line's index finds the
 * nearest segment of each pass, and Turf decides the borderline ones on that segment alone.
 */
export function findBufferPassesM(line: IndexedLine, position: Position): number[] {
  return findPasses(line, position, STRUCTURE_BUFFER_M + PROJECTION_TOLERANCE_M)
    .filter(({ segmentIndex, offsetM }) => {
      if (offsetM <= STRUCTURE_BUFFER_M - PROJECTION_TOLERANCE_M) return true;
      const segment = toLineString(line.coordinates.slice(segmentIndex, segmentIndex + 2));
      return pointToLineDistance(position, segment, { units: 'meters' }) <= STRUCTURE_BUFFER_M;
    })
    .map(({ distanceAlongM }) => distanceAlongM);
}
