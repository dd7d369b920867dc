// A TE structure is a point. Alone, it governs every road within 25 m. Where OSM or BD TOPO has the same structure, it
// joins that one and so learns its road; only the roads that cross that road are then released.
import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import { getTurnAngleDeg } from '@gabarit/core/geometry/distance';
import { findNearbyEdges, getDistanceAlongArcM, type EdgeProjection } from '../graph/edgeGeometry';
import type { GraphStructure, StructureSpan } from '../graph/placedStructure';
import {
  getArcLengthM,
  getArcTail,
  getForwardArc,
  getNodeDegree,
  getRoadName,
  isForwardArc,
  listTraversableArcs,
  type RoadNetwork,
} from '../graph/roadGraph';
import type { IgnTeStructure } from './ignData';
import {
  addSourceFigures,
  createIgnStructure,
  createMergedStructure,
  hasLimit,
  indexStructuresByArc,
  listOverlappingStructures,
  lowersLimits,
  type MergedStructure,
} from './mergedStructure';
import { getRoadLengthM, MAX_SPREAD_M } from './mergeRoadLimits';
import { shareRoadNumber } from './roadNumber';

const MAX_PARALLEL_ANGLE_DEG = 30;

/** An edge within 25 m of a point, with the structures on it that the point may describe. */
interface NearbyRoad extends EdgeProjection {
  spans: StructureSpan[];
  candidates: MergedStructure[];
}

/** The TE layer repeats a structure for each network: rows of one kind at one position become one structure. */
export function listTePoints(teStructures: IgnTeStructure[]): MergedStructure[] {
  const pointsByKey = new Map<string, MergedStructure>();
  for (const record of teStructures) {
    const { type, subtype, name, roadName, prescriptionIds, position } = record;
    const structure = createIgnStructure('ignTe', record, { type, subtype, name, roadName, prescriptionIds }, position);
    const key = [type, subtype, position[0].toFixed(5), position[1].toFixed(5)].join();
    const point = pointsByKey.get(key);
    if (point) {
      addSourceFigures(point, structure);
      point.absorbedIds.push(structure.id);
    } else {
      pointsByKey.set(key, { ...createMergedStructure(structure, []), isPoint: true });
    }
  }
  return [...pointsByKey.values()];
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

function listNearbyRoads(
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

/** Whether the point may still govern a road that has none of its targets. */
function isDoubtfulRoad(graph: RoadNetwork, point: GraphStructure, road: NearbyRoad, ownRoad: NearbyRoad): boolean {
  const passesPoint = road.distanceAlongM > 0.1 && road.distanceAlongM < graph.edgeLengthsM[road.edge] - 0.1;
  const isBesideOwnRoad = isParallel(road, ownRoad) && !isContinuation(graph, road.edge, ownRoad.edge);
  return hasCandidateOfType(road, point) || (passesPoint && isBesideOwnRoad);
}

/** Returns what remains of `point` once it has joined the structures that it describes. */
function mergePoint(graph: RoadNetwork, point: MergedStructure, roads: NearbyRoad[]): MergedStructure[] {
  const ownRoad = findOwnRoad(graph, point.structure, roads);
  if (!ownRoad) return [{ ...point, spans: roads.flatMap(({ spans }) => spans) }];

  const targets = listTargets(graph, ownRoad, roads);
  for (const target of targets) addSourceFigures(target, point.structure);
  const doubtfulSpans = roads
    .filter((road) => !road.candidates.some((candidate) => targets.includes(candidate)))
    .filter((road) => isDoubtfulRoad(graph, point.structure, road, ownRoad))
    .flatMap(({ spans }) => spans);
  if (doubtfulSpans.length > 0) return [{ ...point, isPoint: false, spans: doubtfulSpans }];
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
