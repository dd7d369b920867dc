import { getBoundingBox, padBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { getBearingDeg, getTurnAngleDeg } from '@gabarit/core/geometry/distance';
import { projectOntoLineSegment, type MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import { interpolatePosition, projectOntoSegment } from '@gabarit/core/geometry/segment';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import { COORDINATE_UNITS_PER_DEGREE, getEdgeCoordinates } from '../graph/edgeGeometry';
import { buildSpatialIndex, searchSpatialIndex } from '../graph/spatialIndex';
import type { Interval } from '../matching/interval';
import { segmentTouchesBox } from '../matching/sampleLine';

/** Lines with a spatial index, stored like the graph's edges. */
export interface ShapeTable {
  firstVertices: Uint32Array;
  vertexCoordinates: Int32Array;
  shapeIndex: Uint8Array;
}

/** Consecutive segments of a line, with a box that holds everything within a given distance of them. */
export interface LineChunk extends Interval {
  firstVertex: number;
  lastVertex: number;
  box: BoundingBox;
}

/** The stretch of one segment of a line that lies near one segment of a shape. */
export interface Approach extends Interval {
  offsetM: number;
  /** From 0 for parallel segments to 90. */
  angleDeg: number;
}

export function buildShapeTable(shapes: Position[][]): ShapeTable {
  const firstVertices = new Uint32Array(shapes.length + 1);
  shapes.forEach((shape, index) => (firstVertices[index + 1] = firstVertices[index] + shape.length));
  const vertexCoordinates = new Int32Array(2 * firstVertices[shapes.length]);
  let coordinateIndex = 0;
  for (const shape of shapes) {
    for (const position of shape) {
      vertexCoordinates[coordinateIndex++] = Math.round(position[0] * COORDINATE_UNITS_PER_DEGREE);
      vertexCoordinates[coordinateIndex++] = Math.round(position[1] * COORDINATE_UNITS_PER_DEGREE);
    }
  }
  const shapeIndex = buildSpatialIndex(shapes.length, (index) => getBoundingBox(shapes[index]));
  return { firstVertices, vertexCoordinates, shapeIndex };
}

/** Cuts `line` at the first vertex after every `chunkLengthM`. */
export function listChunks(line: MeasuredLine, chunkLengthM: number, paddingM: number): LineChunk[] {
  const chunks: LineChunk[] = [];
  let firstVertex = 0;
  for (let lastVertex = 1; lastVertex < line.coordinates.length; lastVertex++) {
    const startM = line.distancesAlongM[firstVertex];
    const endM = line.distancesAlongM[lastVertex];
    if (endM - startM < chunkLengthM && lastVertex < line.coordinates.length - 1) continue;
    const box = padBoundingBox(getBoundingBox(line.coordinates.slice(firstVertex, lastVertex + 1)), paddingM);
    chunks.push({ firstVertex, lastVertex, startM, endM, box });
    firstVertex = lastVertex;
  }
  return chunks;
}

export function searchShapes(table: ShapeTable, chunk: LineChunk): number[] {
  return searchSpatialIndex(table.shapeIndex, chunk.box);
}

function getSide(position: Position, start: Position, end: Position): number {
  return (end[0] - start[0]) * (position[1] - start[1]) - (end[1] - start[1]) * (position[0] - start[0]);
}

/** Two segments are nearest at an end of one of them, or where they cross. */
function listNearestPointCandidates(start: Position, end: Position, lineEnds: Position[]): Position[] {
  const ratios = [0, 1, ...lineEnds.map((position) => projectOntoSegment(position, start, end).ratio)];
  const startSide = getSide(start, lineEnds[0], lineEnds[1]);
  const endSide = getSide(end, lineEnds[0], lineEnds[1]);
  if (startSide * endSide < 0) ratios.push(startSide / (startSide - endSide));
  return ratios.map((ratio) => interpolatePosition(start, end, ratio));
}

function findApproach(
  line: MeasuredLine,
  segmentIndex: number,
  [start, end]: Position[],
  radiusM: number,
): Approach | null {
  const lineEnds = line.coordinates.slice(segmentIndex, segmentIndex + 2);
  const approach: Approach = { startM: Infinity, endM: -Infinity, offsetM: Infinity, angleDeg: 0 };
  for (const position of listNearestPointCandidates(start, end, lineEnds)) {
    const { offsetM, distanceAlongM } = projectOntoLineSegment(line, segmentIndex, position);
    if (offsetM > radiusM) continue;
    approach.startM = Math.min(approach.startM, distanceAlongM);
    approach.endM = Math.max(approach.endM, distanceAlongM);
    approach.offsetM = Math.min(approach.offsetM, offsetM);
  }
  if (approach.offsetM > radiusM) return null;
  const turnAngleDeg = Math.abs(getTurnAngleDeg(getBearingDeg(start, end), getBearingDeg(lineEnds[0], lineEnds[1])));
  approach.angleDeg = Math.min(turnAngleDeg, 180 - turnAngleDeg);
  return approach;
}

/** Where `chunk` of `line` comes within `radiusM` of a shape. */
export function findApproaches(
  table: ShapeTable,
  shape: number,
  line: MeasuredLine,
  chunk: LineChunk,
  radiusM: number,
): Approach[] {
  const coordinates = getEdgeCoordinates(table, shape);
  const approaches: Approach[] = [];
  for (let vertex = 1; vertex < coordinates.length; vertex++) {
    if (!segmentTouchesBox(coordinates[vertex - 1], coordinates[vertex], chunk.box)) continue;
    const shapeSegment = coordinates.slice(vertex - 1, vertex + 1);
    const box = padBoundingBox(getBoundingBox(shapeSegment), radiusM);
    for (let index = chunk.firstVertex; index < chunk.lastVertex; index++) {
      if (!segmentTouchesBox(line.coordinates[index], line.coordinates[index + 1], box)) continue;
      const approach = findApproach(line, index, shapeSegment, radiusM);
      if (approach) approaches.push(approach);
    }
  }
  return approaches;
}
