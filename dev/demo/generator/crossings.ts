import type { Position } from '@gabarit/core/schemas/geometry';
import { SegmentGrid } from './SegmentGrid';
import type { Way } from './way';

const ON_WAY_TOLERANCE_M = 0.001;

export interface Crossing {
  road: Way;
  position: Position;
}

/** Where `roads` cross the line `positions`. A road must share no control point with that line. */
export function findCrossings(roads: Way[], positions: Position[]): Crossing[] {
  const grid = new SegmentGrid([{ tags: {}, positions }]);
  return roads.flatMap((road) =>
    road.positions.slice(1).flatMap((end, index) => {
      const crossing = grid.findCrossing(road.positions[index], end);
      return crossing ? [{ road, position: crossing.position }] : [];
    }),
  );
}

/** Makes `position`, which lies on `way`, one of its vertices. */
export function insertVertex(way: Way, position: Position): void {
  const grid = new SegmentGrid([way]);
  const nearest = grid.findNearest(position, ON_WAY_TOLERANCE_M);
  if (!nearest) throw new Error(`position ${position} is not on way ${way.tags.name}`);
  grid.insertVertex({ segment: nearest.segment, position });
}
