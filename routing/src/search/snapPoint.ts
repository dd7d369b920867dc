import { getTurnAngleDeg } from '@gabarit/core/geometry/distance';
import { toPosition } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import { findNearbyEdges, getDistanceAlongArcM, type EdgeProjection } from '../graph/edgeGeometry';
import {
  ArcFlag,
  getForwardArc,
  getRoadClass,
  hasArcFlag,
  isForwardArc,
  isMinorRoad,
  listTraversableArcs,
  type RoadGraph,
} from '../graph/roadGraph';
import { listArcStates } from '../graph/turnTable';
import type { Terminal } from './leg';
import { PHYSICAL_LIMIT_PENALTY_S } from './penalties';

export const MAX_SNAP_DISTANCE_M = 1_000;
const SEARCH_RADII_M = [60, 250, MAX_SNAP_DISTANCE_M];

/** A road this much farther than the nearest is a candidate too, at a cost that only a large detour outweighs. */
const OTHER_ROAD_TOLERANCE_M = 20;
const OTHER_ROAD_COST_S_PER_M2 = 10;
/** The other carriageway is the same road to whoever placed the point, so it costs little. */
const CARRIAGEWAY_TOLERANCE_M = 40;
const CARRIAGEWAY_COST_S_PER_M = 2;
const MIN_OPPOSITE_ANGLE_DEG = 150;
const MAX_CANDIDATE_EDGE_COUNT = 4;

/**
 * A via that lies on no road was placed on a zoomed-out map, where minor roads are not drawn. For each meter from the
 * nearest road, the nearest through road gains tolerance, and the extra distance to it weighs less.
 */
const THROUGH_ROAD_TOLERANCE_PER_M = 2;
const MAX_THROUGH_ROAD_TOLERANCE_M = 150;
const VIA_IMPRECISION_PER_M = 0.25;

/** A trip rarely starts or ends in a tunnel, so one counts as this much farther away. */
const TUNNEL_OFFSET_M = 40;
const HEADING_TOLERANCE_DEG = 75;
const NODE_TOLERANCE_M = 0.5;

/** A point on a disconnected fragment may move this far to the main network, but only if nothing else has a route. */
const RECONNECTION_DISTANCE_M = 100;
const RECONNECTION_COST_S = 10 * PHYSICAL_LIMIT_PENALTY_S;

type RequestPoint = RoutePlanRequest['points'][number];

interface CandidateEdge extends EdgeProjection {
  costS: number;
}

/** The terminals at which a route can visit each point: none if no road is within `MAX_SNAP_DISTANCE_M`. */
export function snapPoints(graph: RoadGraph, points: RequestPoint[]): Terminal[][] {
  return points.map((point, index) => snapPoint(graph, point, index > 0 && index < points.length - 1));
}

function snapPoint(graph: RoadGraph, point: RequestPoint, isVia: boolean): Terminal[] {
  const position = toPosition(point);
  const nearbyEdges = findNearestEdges(graph, position);
  if (nearbyEdges.length === 0) return [];
  const prefersSurface = !isVia && point.headingDeg === undefined;
  const terminals = listTerminals(graph, prefersSurface ? demoteTunnels(graph, nearbyEdges) : nearbyEdges, point);
  if (isVia) terminals.push(...listThroughRoadTerminals(graph, point, nearbyEdges[0]));
  if (terminals.some(({ arc }) => !hasArcFlag(graph, arc, ArcFlag.ISOLATED))) return terminals;

  const connectedEdges = findNearbyEdges(graph, position, nearbyEdges[0].offsetM + RECONNECTION_DISTANCE_M).filter(
    ({ edge }) => !hasArcFlag(graph, getForwardArc(edge), ArcFlag.ISOLATED),
  );
  return [...terminals, ...addCost(listTerminals(graph, connectedEdges, point), RECONNECTION_COST_S)];
}

function listThroughRoadTerminals(graph: RoadGraph, via: RequestPoint, nearest: EdgeProjection): Terminal[] {
  const isThroughRoad = ({ edge }: EdgeProjection): boolean =>
    !isMinorRoad(graph, edge) && !hasArcFlag(graph, getForwardArc(edge), ArcFlag.LINK);
  if (isThroughRoad(nearest)) return [];
  const toleranceM = OTHER_ROAD_TOLERANCE_M + THROUGH_ROAD_TOLERANCE_PER_M * nearest.offsetM;
  const radiusM = nearest.offsetM + Math.min(toleranceM, MAX_THROUGH_ROAD_TOLERANCE_M);
  const throughEdges = findNearbyEdges(graph, toPosition(via), Math.min(radiusM, MAX_SNAP_DISTANCE_M)).filter(
    isThroughRoad,
  );
  if (throughEdges.length === 0) return [];
  const weightedOffsetM = (throughEdges[0].offsetM - nearest.offsetM) / (1 + VIA_IMPRECISION_PER_M * nearest.offsetM);
  return addCost(listTerminals(graph, throughEdges, via), OTHER_ROAD_COST_S_PER_M2 * weightedOffsetM ** 2);
}

function addCost(terminals: Terminal[], costS: number): Terminal[] {
  return terminals.map((terminal) => ({ ...terminal, costS: terminal.costS + costS }));
}

function findNearestEdges(graph: RoadGraph, position: Position): EdgeProjection[] {
  let projections: EdgeProjection[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    projections = findNearbyEdges(graph, position, radiusM);
    if (projections.length > 0 && projections[0].offsetM + TUNNEL_OFFSET_M <= radiusM) break;
  }
  return projections;
}

function demoteTunnels(graph: RoadGraph, projections: EdgeProjection[]): EdgeProjection[] {
  return projections
    .map((projection) =>
      hasArcFlag(graph, getForwardArc(projection.edge), ArcFlag.TUNNEL)
        ? { ...projection, offsetM: projection.offsetM + TUNNEL_OFFSET_M }
        : projection,
    )
    .sort((left, right) => left.offsetM - right.offsetM);
}

/** `projections` is sorted by offset. */
function listTerminals(graph: RoadGraph, projections: EdgeProjection[], { headingDeg }: RequestPoint): Terminal[] {
  const candidates = selectEdges(graph, projections).flatMap((projection) =>
    listTraversableArcs(graph, projection.edge).map((arc) => ({ arc, projection })),
  );
  const alignedCandidates = candidates.filter(
    ({ arc, projection }) =>
      headingDeg === undefined ||
      Math.abs(getTurnAngleDeg(headingDeg, getArcBearingDeg(arc, projection))) <= HEADING_TOLERANCE_DEG,
  );
  return (alignedCandidates.length > 0 ? alignedCandidates : candidates).flatMap(({ arc, projection }) => {
    const distanceAlongM = getDistanceAlongArcM(graph, arc, projection.distanceAlongM);
    return listArcStates(graph, arc).map((state) => ({ state, arc, distanceAlongM, costS: projection.costS }));
  });
}

function selectEdges(graph: RoadGraph, projections: EdgeProjection[]): CandidateEdge[] {
  return projections
    .flatMap((projection) => rateEdge(graph, projection, projections[0]) ?? [])
    .sort((left, right) => left.costS - right.costS)
    .slice(0, MAX_CANDIDATE_EDGE_COUNT);
}

/** Undefined for an edge that is no candidate. */
function rateEdge(graph: RoadGraph, projection: EdgeProjection, nearest: EdgeProjection): CandidateEdge | undefined {
  const extraOffsetM = projection.offsetM - nearest.offsetM;
  const nodeDistanceM = [0, graph.edgeLengthsM[projection.edge]].find(
    (distanceM) => Math.abs(distanceM - projection.distanceAlongM) <= NODE_TOLERANCE_M,
  );
  // An edge whose nearest point is one of its ends only leads away from a nearer edge, so it gets no tolerance.
  if (nodeDistanceM !== undefined) {
    return extraOffsetM <= NODE_TOLERANCE_M ? { ...projection, distanceAlongM: nodeDistanceM, costS: 0 } : undefined;
  }
  if (extraOffsetM <= CARRIAGEWAY_TOLERANCE_M && areOppositeCarriageways(graph, projection, nearest)) {
    return { ...projection, costS: CARRIAGEWAY_COST_S_PER_M * extraOffsetM };
  }
  if (extraOffsetM > OTHER_ROAD_TOLERANCE_M) return undefined;
  return { ...projection, costS: OTHER_ROAD_COST_S_PER_M2 * extraOffsetM ** 2 };
}

function areOppositeCarriageways(graph: RoadGraph, left: EdgeProjection, right: EdgeProjection): boolean {
  const [leftArcs, rightArcs] = [left, right].map(({ edge }) => listTraversableArcs(graph, edge));
  if (leftArcs.length > 1 || rightArcs.length > 1) return false;
  const angleDeg = getTurnAngleDeg(getArcBearingDeg(leftArcs[0], left), getArcBearingDeg(rightArcs[0], right));
  return (
    Math.abs(angleDeg) >= MIN_OPPOSITE_ANGLE_DEG && getRoadClass(graph, left.edge) === getRoadClass(graph, right.edge)
  );
}

function getArcBearingDeg(arc: number, { bearingDeg }: EdgeProjection): number {
  return isForwardArc(arc) ? bearingDeg : (bearingDeg + 180) % 360;
}
