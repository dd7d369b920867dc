import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import { getTurnAngleDeg } from '@gabarit/core/geometry/distance';
import { findNearbyEdges, getDistanceAlongArcM, type EdgeProjection } from '../graph/edgeGeometry';
import type { GraphStructure, StructureSpan } from '../graph/placedStructure';
import { getArcLengthM, isForwardArc, listTraversableArcs, type RoadNetwork } from '../graph/roadGraph';
import { listOverlappingStructures, lowersLimits, type MergedStructure } from './mergedStructure';
import { getRoadLengthM, MAX_SPREAD_M } from './mergeRoadLimits';

/** An edge within 25 m of a point, with the structures on it that the point may describe. */
export interface NearbyRoad extends EdgeProjection {
  spans: StructureSpan[];
  candidates: MergedStructure[];
}

function isSameKind(point: GraphStructure, other: GraphStructure): boolean {
  if (point.type === 'underpass' && (other.type === 'tunnel' || other.subtype === 'heightLimit')) return true;
  return point.type === other.type && point.subtype === other.subtype;
}

/** A point does not lower the limit of a whole zone, most of whose roads it is not on. */
function canJoin(point: GraphStructure, target: MergedStructure): boolean {
  if (!isSameKind(point, target.structure)) return false;
  if (target.structure.type === 'tunnel' || !lowersLimits(point, target.structure)) return true;
  return getRoadLengthM(target.spans) <= MAX_SPREAD_M;
}

/** The part of each of the edge's arcs that lies inside the buffer. Directions follow the nearest road's bearing. */
function listBufferSpans(graph: RoadNetwork, projection: EdgeProjection, forwardBearingDeg: number): StructureSpan[] {
  const halfChordM = Math.sqrt(STRUCTURE_BUFFER_M ** 2 - projection.offsetM ** 2);
  const isAligned = Math.abs(getTurnAngleDeg(forwardBearingDeg, projection.bearingDeg)) <= 90;
  return listTraversableArcs(graph, projection.edge).map((arc) => {
    const middleM = getDistanceAlongArcM(graph, arc, projection.distanceAlongM);
    return {
      arc,
      startM: Math.max(0, middleM - halfChordM),
      endM: Math.min(getArcLengthM(graph, arc), middleM + halfChordM),
      direction: isAligned === isForwardArc(arc) ? 'forward' : 'reverse',
    };
  });
}

/** Nearest first. */
export function listNearbyRoads(
  graph: RoadNetwork,
  structuresByArc: Map<number, MergedStructure[]>,
  point: GraphStructure,
): NearbyRoad[] {
  const projections = findNearbyEdges(graph, point.location.coordinates, STRUCTURE_BUFFER_M);
  return projections.map((projection) => {
    const spans = listBufferSpans(graph, projection, projections[0].bearingDeg);
    const candidates = listOverlappingStructures(structuresByArc, spans, 0).filter((target) => canJoin(point, target));
    return { ...projection, spans, candidates };
  });
}
