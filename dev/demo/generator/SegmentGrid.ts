import { getBoundingBox, getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { interpolatePosition, projectOntoSegment } from '@gabarit/core/geometry/segment';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import type { Way } from './way';

const CELL_SIZE_DEG = 0.002;
const ROW_COUNT = 180 / CELL_SIZE_DEG;

/** Segments that only touch at an end, within this fraction of their length, do not cross. */
const END_TOLERANCE = 1e-7;

interface Segment {
  way: Way;
  start: Position;
  end: Position;
}

export interface SegmentPoint {
  segment: Segment;
  position: Position;
}

/** A spatial index of way segments that, unlike Flatbush, accepts insertions between queries. */
export class SegmentGrid {
  private readonly cells = new Map<number, Segment[]>();

  constructor(ways: Way[]) {
    for (const way of ways) this.addWay(way);
  }

  addWay(way: Way): void {
    for (let index = 1; index < way.positions.length; index++) {
      this.addSegment({ way, start: way.positions[index - 1], end: way.positions[index] });
    }
  }

  /** Makes `position` a vertex of the segment's way. */
  insertVertex({ segment, position }: SegmentPoint): void {
    const { way, start, end } = segment;
    way.positions.splice(way.positions.indexOf(start) + 1, 0, position);
    segment.end = position;
    this.addSegment({ way, start: position, end });
  }

  findNearest(position: Position, radiusM: number): SegmentPoint | null {
    let nearest: SegmentPoint | null = null;
    let nearestDistanceM = radiusM;
    for (const cell of this.listCells(getBoundingBoxAround(position, radiusM))) {
      for (const segment of cell) {
        const { ratio, offsetM } = projectOntoSegment(position, segment.start, segment.end);
        if (offsetM >= nearestDistanceM) continue;
        nearest = { segment, position: interpolatePosition(segment.start, segment.end, ratio) };
        nearestDistanceM = offsetM;
      }
    }
    return nearest;
  }

  /** The crossing nearest to `start` on the straight line from `start` to `end`. */
  findCrossing(start: Position, end: Position): SegmentPoint | null {
    let crossing: SegmentPoint | null = null;
    let crossingRatio = 1;
    for (const cell of this.listCells(getBoundingBox([start, end]))) {
      for (const segment of cell) {
        const ratio = getCrossingRatio(start, end, segment);
        if (ratio === null || ratio >= crossingRatio) continue;
        crossing = { segment, position: interpolatePosition(start, end, ratio) };
        crossingRatio = ratio;
      }
    }
    return crossing;
  }

  private addSegment(segment: Segment): void {
    for (const cell of this.listCells(getBoundingBox([segment.start, segment.end]))) cell.push(segment);
  }

  private listCells([west, south, east, north]: BoundingBox): Segment[][] {
    const cells: Segment[][] = [];
    for (let column = Math.floor(west / CELL_SIZE_DEG); column <= east / CELL_SIZE_DEG; column++) {
      for (let row = Math.floor(south / CELL_SIZE_DEG); row <= north / CELL_SIZE_DEG; row++) {
        cells.push(this.getCell(column * ROW_COUNT + row));
      }
    }
    return cells;
  }

  private getCell(key: number): Segment[] {
    let cell = this.cells.get(key);
    if (!cell) {
      cell = [];
      this.cells.set(key, cell);
    }
    return cell;
  }
}

/** Where `segment` crosses the line from `start` (0) to `end` (1), or null. */
function getCrossingRatio(start: Position, end: Position, segment: Segment): number | null {
  const lineX = end[0] - start[0];
  const lineY = end[1] - start[1];
  const segmentX = segment.end[0] - segment.start[0];
  const segmentY = segment.end[1] - segment.start[1];
  const offsetX = segment.start[0] - start[0];
  const offsetY = segment.start[1] - start[1];
  const determinant = lineX * segmentY - lineY * segmentX;
  const lineRatio = (offsetX * segmentY - offsetY * segmentX) / determinant;
  const segmentRatio = (offsetX * lineY - offsetY * lineX) / determinant;
  return isInteriorRatio(lineRatio) && isInteriorRatio(segmentRatio) ? lineRatio : null;
}

function isInteriorRatio(ratio: number): boolean {
  return ratio > END_TOLERANCE && ratio < 1 - END_TOLERANCE;
}
