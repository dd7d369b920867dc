import { getBoundingBox, padBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { getMetersPerLongitudeDegree, RADIANS_PER_DEGREE } from '@gabarit/core/geometry/distance';
import type { MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import { COORDINATE_UNITS_PER_DEGREE, getVertexPosition } from '../graph/edgeGeometry';
import { buildSpatialIndex, searchSpatialIndex } from '../graph/spatialIndex';
import type { Interval } from '../matching/interval';
import { segmentTouchesBox, toAxisFrame, toPlanarSegment, type PlanarSegment } from '../matching/planarSegment';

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
    const box = padBoundingBox(getBoundingBox(line.coordinates, firstVertex, lastVertex + 1), paddingM);
    chunks.push({ firstVertex, lastVertex, startM, endM, box });
    firstVertex = lastVertex;
  }
  return chunks;
}

export function searchShapes(table: ShapeTable, chunk: LineChunk): number[] {
  return searchSpatialIndex(table.shapeIndex, chunk.box);
}

function clampToLength(distanceM: number, lengthM: number): number {
  return Math.max(0, Math.min(lengthM, distanceM));
}

/** Two segments are nearest at an end of one of them, or where they cross. */
function findApproach(
  lineSegment: PlanarSegment,
  lineStartM: number,
  shapeSegment: PlanarSegment,
  radiusM: number,
): Approach | null {
  const { x, y, directionX, directionY, lengthM } = toAxisFrame(shapeSegment, lineSegment);
  const nearestToStartM = -x * directionX - y * directionY;
  const nearestToEndM = nearestToStartM + lineSegment.lengthM * directionX;
  const crossingM = directionY === 0 ? 0 : -y / directionY;

  let startM = Infinity;
  let endM = -Infinity;
  let offsetM = Infinity;
  for (const distanceM of [0, lengthM, nearestToStartM, nearestToEndM, crossingM]) {
    const pointX = x + directionX * clampToLength(distanceM, lengthM);
    const pointY = y + directionY * clampToLength(distanceM, lengthM);
    const alongM = clampToLength(pointX, lineSegment.lengthM);
    const pointOffsetM = Math.sqrt((pointX - alongM) * (pointX - alongM) + pointY * pointY);
    if (pointOffsetM > radiusM) continue;
    startM = Math.min(startM, lineStartM + alongM);
    endM = Math.max(endM, lineStartM + alongM);
    offsetM = Math.min(offsetM, pointOffsetM);
  }
  if (offsetM > radiusM) return null;
  return { startM, endM, offsetM, angleDeg: Math.atan(Math.abs(directionY / directionX)) / RADIANS_PER_DEGREE };
}

/** Adds the approaches to the shape's segment that ends at `vertex`. */
function addSegmentApproaches(
  vertexCoordinates: Int32Array,
  vertex: number,
  { coordinates, distancesAlongM }: MeasuredLine,
  chunk: LineChunk,
  radiusM: number,
  approaches: Approach[],
): void {
  const start = getVertexPosition(vertexCoordinates, vertex - 1);
  const end = getVertexPosition(vertexCoordinates, vertex);
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(end[1]);
  const shapeSegment = toPlanarSegment(start, end, metersPerLongitudeDegree);
  const box = padBoundingBox(getBoundingBox([start, end]), radiusM);
  for (let index = chunk.firstVertex; index < chunk.lastVertex; index++) {
    if (!segmentTouchesBox(coordinates[index], coordinates[index + 1], box)) continue;
    const lineSegment = toPlanarSegment(coordinates[index], coordinates[index + 1], metersPerLongitudeDegree);
    const approach = findApproach(lineSegment, distancesAlongM[index], shapeSegment, radiusM);
    if (approach) approaches.push(approach);
  }
}

/** The first `maxCount` places where `chunk` of `line` comes within `radiusM` of a shape. */
export function findApproaches(
  { firstVertices, vertexCoordinates }: ShapeTable,
  shape: number,
  line: MeasuredLine,
  chunk: LineChunk,
  radiusM: number,
  maxCount = Infinity,
): Approach[] {
  const approaches: Approach[] = [];
  for (let vertex = firstVertices[shape] + 1; vertex < firstVertices[shape + 1]; vertex++) {
    const start = getVertexPosition(vertexCoordinates, vertex - 1);
    if (!segmentTouchesBox(start, getVertexPosition(vertexCoordinates, vertex), chunk.box)) continue;
    addSegmentApproaches(vertexCoordinates, vertex, line, chunk, radiusM, approaches);
    if (approaches.length >= maxCount) return approaches.slice(0, maxCount);
  }
  return approaches;
}
