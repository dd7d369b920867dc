// A TE structure is a point. Alone, it governs every road within 25 m. Where OSM or BD TOPO has the same structure, it
// joins that one and so learns its road; only the roads that cross that road are then released.
import { getTurnAngleDeg } from '@gabarit/core/geometry/distance';
import { getDistanceAlongArcM, type EdgeProjection } from '../graph/edgeGeometry';
import type { GraphStructure, StructureSpan } from '../graph/placedStructure';
import {
  ArcFlag,
  getArcTail,
  getForwardArc,
  getNodeDegree,
  getRoadName,
  hasArcFlag,
  type RoadNetwork,
} from '../graph/roadGraph';
import { getOverlapM } from './interval';
import { addSourceFigures, hasLimit, indexStructuresByArc, uniteSpans, type MergedStructure } from './mergedStructure';
import { listNearbyRoads, type NearbyRoad } from './nearbyRoads';
import { shareRoadNumber } from './roadNumber';

const MAX_PARALLEL_ANGLE_DEG = 30;

/** A point between two carriageways lies about this far from each. */
const POINT_ACCURACY_M = 10;

/**
 * The nearest road with a candidate and the point's road number, or else with a candidate of the point's exact type.
 * A mere height limit counts only where no other road crosses: it could be that of the deck above.
 */
function findOwnRoad(graph: RoadNetwork, point: GraphStructure, roads: NearbyRoad[]): NearbyRoad | undefined {
  const candidateRoads = roads.filter(({ candidates }) => candidates.length > 0);
  return (
    candidateRoads.find(({ edge }) => shareRoadNumber(point.roadName, getRoadName(graph, edge))) ??
    candidateRoads.find((road) => hasCandidateOfType(road, point)) ??
    (roads.every((road) => isParallel(road, roads[0])) ? candidateRoads[0] : undefined)
  );
}

function hasCandidateOfType({ candidates }: NearbyRoad, { type }: GraphStructure): boolean {
  return candidates.some(({ structure }) => structure.type === type);
}

function isParallel(left: EdgeProjection, right: EdgeProjection): boolean {
  const angleDeg = Math.abs(getTurnAngleDeg(left.bearingDeg, right.bearingDeg));
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_PARALLEL_ANGLE_DEG;
}

/** The figures also reach the other carriageway, but never make another road's unknown clearance known. */
function listTargets(graph: RoadNetwork, ownRoad: NearbyRoad, roads: NearbyRoad[]): MergedStructure[] {
  const targets = roads
    .filter((road) => isParallel(road, ownRoad))
    .flatMap(({ edge, candidates }) => {
      const isSameRoad = shareRoadNumber(getRoadName(graph, edge), getRoadName(graph, ownRoad.edge));
      return candidates.filter(({ structure }) => isSameRoad || hasLimit(structure));
    });
  return [...new Set([...ownRoad.candidates, ...targets])];
}

function listEndNodes(graph: RoadNetwork, edge: number): number[] {
  return [getArcTail(graph, getForwardArc(edge)), graph.arcHeads[getForwardArc(edge)]];
}

/** Whether one edge leads into the other with no junction between them. */
function isContinuation(graph: RoadNetwork, edge: number, otherEdge: number): boolean {
  const otherNodes = listEndNodes(graph, otherEdge);
  return listEndNodes(graph, edge).some((node) => otherNodes.includes(node) && getNodeDegree(graph, node) === 2);
}

/** Whether the point fits `road` better than `ownRoad`, whose structure may be another one, such as a side street's porch. */
function isBetterMatch(graph: RoadNetwork, point: GraphStructure, road: NearbyRoad, ownRoad: NearbyRoad): boolean {
  const hasPointNumber = ({ edge }: NearbyRoad): boolean => shareRoadNumber(point.roadName, getRoadName(graph, edge));
  const isDeck = hasArcFlag(graph, getForwardArc(road.edge), ArcFlag.BRIDGE);
  if (!isDeck && hasPointNumber(road) && !hasPointNumber(ownRoad)) return true;
  const isSameLevel = graph.edgeLayers[road.edge] === graph.edgeLayers[ownRoad.edge];
  return road.offsetM < ownRoad.offsetM - (isSameLevel ? 0 : POINT_ACCURACY_M);
}

/** Whether the point may still govern a road that has none of its targets. */
function isDoubtfulRoad(graph: RoadNetwork, point: GraphStructure, road: NearbyRoad, ownRoad: NearbyRoad): boolean {
  if (hasCandidateOfType(road, point)) return true;
  if (isContinuation(graph, road.edge, ownRoad.edge)) return false;
  if (isBetterMatch(graph, point, road, ownRoad)) return true;
  if (point.type === 'bridge' && hasArcFlag(graph, getForwardArc(road.edge), ArcFlag.BRIDGE)) return true;
  const passesPoint = road.distanceAlongM > 0.1 && road.distanceAlongM < graph.edgeLengthsM[road.edge] - 0.1;
  return passesPoint && isParallel(road, ownRoad);
}

function findOverlappingSpan({ spans }: MergedStructure, bufferSpan: StructureSpan): StructureSpan | undefined {
  return spans.find((span) => span.arc === bufferSpan.arc && getOverlapM(span, bufferSpan) >= 0);
}

/** A height limit may start long before its bridge, which guidance must also announce. */
function markOverhead(graph: RoadNetwork, heightLimit: MergedStructure, road: NearbyRoad): void {
  for (const bufferSpan of road.spans) {
    const span = findOverlappingSpan(heightLimit, bufferSpan);
    if (!span) continue;
    const pointM = getDistanceAlongArcM(graph, span.arc, road.distanceAlongM);
    const overheadDistancesM = [Math.max(span.startM, Math.min(span.endM, pointM))];
    heightLimit.spans = uniteSpans([...heightLimit.spans, { ...span, overheadDistancesM }]);
  }
}

/** Returns what remains of `point` once it has joined the structures that it describes. */
function mergePoint(graph: RoadNetwork, point: MergedStructure, roads: NearbyRoad[]): MergedStructure[] {
  const ownRoad = findOwnRoad(graph, point.structure, roads);
  if (!ownRoad) return [{ ...point, spans: roads.flatMap(({ spans }) => spans) }];

  const targets = listTargets(graph, ownRoad, roads);
  for (const target of targets) {
    addSourceFigures(target, point.structure);
    const targetRoad = roads.find(({ candidates }) => candidates.includes(target));
    if (targetRoad && target.structure.subtype === 'heightLimit') markOverhead(graph, target, targetRoad);
  }
  const remainingSpans = roads.flatMap((road) => {
    const spans = road.spans.filter((span) => !targets.some((target) => findOverlappingSpan(target, span)));
    const hasTargetInOtherDirection = spans.length < road.spans.length;
    return hasTargetInOtherDirection || isDoubtfulRoad(graph, point.structure, road, ownRoad) ? spans : [];
  });
  if (remainingSpans.length > 0) return [{ ...point, isPoint: false, spans: remainingSpans }];
  targets[0].absorbedIds.push(point.structure.id, ...point.absorbedIds);
  return [];
}

export function mergeTeStructures(
  graph: RoadNetwork,
  structures: MergedStructure[],
  points: MergedStructure[],
): MergedStructure[] {
  const structuresByArc = indexStructuresByArc(structures);
  const remainingPoints = points.flatMap((point) =>
    mergePoint(graph, point, listNearbyRoads(graph, structuresByArc, point.structure)),
  );
  return [...structures, ...remainingPoints];
}
