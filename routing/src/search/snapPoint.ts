import { getTurnAngleDeg } from '@gabarit/core/geometry/distance';
import { toPosition } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import { findNearbyEdges, getDistanceAlongArcM, type EdgeProjection } from '../graph/edgeGeometry';
import {
  ArcFlag,
  getForwardArc,
  hasArcFlag,
  isForwardArc,
  listTraversableArcs,
  type RoadGraph,
} from '../graph/roadGraph';
import { listArcStates } from '../graph/turnTable';
import type { Terminal } from './leg';
import { PHYSICAL_LIMIT_PENALTY_S } from './penalties';

export const MAX_SNAP_DISTANCE_M = 1_000;
const SEARCH_RADII_M = [60, 250, MAX_SNAP_DISTANCE_M];

/** Roads this much farther than the nearest are candidates too, such as the other carriageway. */
const CANDIDATE_TOLERANCE_M = 20;
const MAX_CANDIDATE_EDGE_COUNT = 4;
const OFFSET_COST_S_PER_M = 2;

/** A trip rarely starts or ends in a tunnel, so one counts as this much farther away. */
const TUNNEL_OFFSET_M = 40;
const HEADING_TOLERANCE_DEG = 75;
const NODE_TOLERANCE_M = 0.5;

/** A point on a disconnected fragment may move this far to the main network, but only if nothing else has a route. */
const RECONNECTION_DISTANCE_M = 100;
const RECONNECTION_COST_S = 10 * PHYSICAL_LIMIT_PENALTY_S;

type RequestPoint = RoutePlanRequest['points'][number];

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
  if (terminals.some(({ arc }) => !hasArcFlag(graph, arc, ArcFlag.ISOLATED))) return terminals;

  const connectedEdges = findNearbyEdges(graph, position, nearbyEdges[0].offsetM + RECONNECTION_DISTANCE_M).filter(
    ({ edge }) => !hasArcFlag(graph, getForwardArc(edge), ArcFlag.ISOLATED),
  );
  const reconnections = listTerminals(graph, connectedEdges, point);
  return [
    ...terminals,
    ...reconnections.map((terminal) => ({ ...terminal, costS: terminal.costS + RECONNECTION_COST_S })),
  ];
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
  const alignedCandidates = candidates.filter(({ arc, projection }) => {
    const bearingDeg = projection.bearingDeg + (isForwardArc(arc) ? 0 : 180);
    return headingDeg === undefined || Math.abs(getTurnAngleDeg(headingDeg, bearingDeg)) <= HEADING_TOLERANCE_DEG;
  });
  return (alignedCandidates.length > 0 ? alignedCandidates : candidates).flatMap(({ arc, projection }) => {
    const distanceAlongM = getDistanceAlongArcM(graph, arc, projection.distanceAlongM);
    const costS = (projection.offsetM - projections[0].offsetM) * OFFSET_COST_S_PER_M;
    return listArcStates(graph, arc).map((state) => ({ state, arc, distanceAlongM, costS }));
  });
}

/** An edge whose nearest point is one of its ends only leads away from a nearer edge, so it gets no tolerance. */
function selectEdges(graph: RoadGraph, projections: EdgeProjection[]): EdgeProjection[] {
  return projections
    .flatMap((projection) => {
      const nodeDistanceM = [0, graph.edgeLengthsM[projection.edge]].find(
        (distanceM) => Math.abs(distanceM - projection.distanceAlongM) <= NODE_TOLERANCE_M,
      );
      const toleranceM = nodeDistanceM === undefined ? CANDIDATE_TOLERANCE_M : NODE_TOLERANCE_M;
      if (projection.offsetM > projections[0].offsetM + toleranceM) return [];
      return { ...projection, distanceAlongM: nodeDistanceM ?? projection.distanceAlongM };
    })
    .slice(0, MAX_CANDIDATE_EDGE_COUNT);
}
