import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { getBearingDeg } from '@gabarit/core/geometry/distance';
import { measureLine, projectOntoLineSegment } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import { getArcLengthM, getEdge, isForwardArc, type RoadNetwork } from './roadGraph';
import { searchSpatialIndex } from './spatialIndex';

export const COORDINATE_UNITS_PER_DEGREE = 1e7;

type EdgeShapes = Pick<RoadNetwork, 'firstVertices' | 'vertexCoordinates'>;

export interface EdgeProjection {
  edge: number;
  /** From the start of the edge's forward arc. */
  distanceAlongM: number;
  /** From the projected position to the edge. */
  offsetM: number;
  /** Of the forward arc, at the projection. */
  bearingDeg: number;
}

export function getVertexPosition(coordinates: Int32Array, vertex: number): Position {
  return [
    coordinates[2 * vertex] / COORDINATE_UNITS_PER_DEGREE,
    coordinates[2 * vertex + 1] / COORDINATE_UNITS_PER_DEGREE,
  ];
}

export function getEdgeCoordinates({ firstVertices, vertexCoordinates }: EdgeShapes, edge: number): Position[] {
  const coordinates: Position[] = [];
  for (let vertex = firstVertices[edge]; vertex < firstVertices[edge + 1]; vertex++) {
    coordinates.push(getVertexPosition(vertexCoordinates, vertex));
  }
  return coordinates;
}

export function getArcCoordinates(graph: EdgeShapes, arc: number): Position[] {
  const coordinates = getEdgeCoordinates(graph, getEdge(arc));
  return isForwardArc(arc) ? coordinates : coordinates.reverse();
}

/** Converts a distance along the edge's forward arc into the distance along `arc`. */
export function getDistanceAlongArcM(graph: RoadNetwork, arc: number, distanceAlongEdgeM: number): number {
  const lengthM = getArcLengthM(graph, arc);
  const clampedDistanceM = Math.min(distanceAlongEdgeM, lengthM);
  return isForwardArc(arc) ? clampedDistanceM : lengthM - clampedDistanceM;
}

function projectOntoEdge(graph: RoadNetwork, edge: number, position: Position): EdgeProjection {
  const line = measureLine(getEdgeCoordinates(graph, edge));
  let nearest = projectOntoLineSegment(line, 0, position);
  for (let segmentIndex = 1; segmentIndex < line.coordinates.length - 1; segmentIndex++) {
    const projection = projectOntoLineSegment(line, segmentIndex, position);
    if (projection.offsetM < nearest.offsetM) nearest = projection;
  }
  const bearingDeg = getBearingDeg(line.coordinates[nearest.segmentIndex], line.coordinates[nearest.segmentIndex + 1]);
  return { edge, distanceAlongM: nearest.distanceAlongM, offsetM: nearest.offsetM, bearingDeg };
}

/** The nearest point of every edge within `radiusM` of `position`, nearest first. */
export function findNearbyEdges(graph: RoadNetwork, position: Position, radiusM: number): EdgeProjection[] {
  return searchSpatialIndex(graph.edgeIndex, getBoundingBoxAround(position, radiusM))
    .map((edge) => projectOntoEdge(graph, edge, position))
    .filter((projection) => projection.offsetM <= radiusM)
    .sort((left, right) => left.offsetM - right.offsetM);
}

/** Rounds a computed position to the precision of the stored vertices. */
export function roundPosition([lng, lat]: Position): Position {
  return [
    Math.round(lng * COORDINATE_UNITS_PER_DEGREE) / COORDINATE_UNITS_PER_DEGREE,
    Math.round(lat * COORDINATE_UNITS_PER_DEGREE) / COORDINATE_UNITS_PER_DEGREE,
  ];
}
