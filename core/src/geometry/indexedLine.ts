import Flatbush from 'flatbush';
import type { Position } from '../schemas/geometry';
import { getBoundingBox, getBoundingBoxAround } from './boundingBox';
import { getDistanceM } from './distance';
import { measureLine, projectOntoLineSegment, type LineProjection, type MeasuredLine } from './measuredLine';

/** Indexing chunks instead of segments keeps the build short on Hermes, which has no JIT compiler. */
const SEGMENTS_PER_CHUNK = 16;

export interface IndexedLine extends MeasuredLine {
  chunkIndex: Flatbush;
}

export function indexLine(coordinates: readonly Position[]): IndexedLine {
  const segmentCount = coordinates.length - 1;
  const chunkIndex = new Flatbush(Math.ceil(segmentCount / SEGMENTS_PER_CHUNK));
  for (let startIndex = 0; startIndex < segmentCount; startIndex += SEGMENTS_PER_CHUNK) {
    const endIndex = Math.min(startIndex + SEGMENTS_PER_CHUNK, segmentCount) + 1;
    chunkIndex.add(...getBoundingBox(coordinates, startIndex, endIndex));
  }
  chunkIndex.finish();
  return { ...measureLine(coordinates), chunkIndex };
}

/** Projects `position` onto every segment within `radiusM`, in line order. */
export function findProjections(line: IndexedLine, position: Position, radiusM: number): LineProjection[] {
  const chunkNumbers = line.chunkIndex.search(...getBoundingBoxAround(position, radiusM));
  const projections: LineProjection[] = [];
  for (const chunkNumber of chunkNumbers.sort((left, right) => left - right)) {
    const endIndex = Math.min((chunkNumber + 1) * SEGMENTS_PER_CHUNK, line.coordinates.length - 1);
    for (let segmentIndex = chunkNumber * SEGMENTS_PER_CHUNK; segmentIndex < endIndex; segmentIndex++) {
      const projection = projectOntoLineSegment(line, segmentIndex, position);
      if (projection.offsetM <= radiusM) projections.push(projection);
    }
  }
  return projections;
}

/** The closest approach of each pass of the line through the circle of `radiusM` around `position`. */
export function findPasses(line: IndexedLine, position: Position, radiusM: number): LineProjection[] {
  const passes: LineProjection[] = [];
  for (const projection of findProjections(line, position, radiusM)) {
    const lastPass = passes.at(-1);
    const startsOutsideCircle = getDistanceM(line.coordinates[projection.segmentIndex], position) > radiusM;
    if (!lastPass || startsOutsideCircle) passes.push(projection);
    else if (projection.offsetM < lastPass.offsetM) passes[passes.length - 1] = projection;
  }
  return passes;
}
