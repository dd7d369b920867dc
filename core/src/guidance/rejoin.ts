// Leaving the permitted itinerary is an offence, so a recompute never looks for a better way to the destination.
// It looks for the shortest way back onto the planned geometry, no later than the next via.
import { getDistanceM, getTurnAngleDeg } from '../geometry/distance';
import { findProjections, type IndexedLine } from '../geometry/indexedLine';
import { getBearingAlongDeg, getPositionAlong, measureLine } from '../geometry/measuredLine';
import { toLatLng, toPosition } from '../geometry/position';
import type { LatLng, Position } from '../schemas/geometry';
import type { RoutePlan, RoutePlanRequest } from '../schemas/routePlan';
import type { PlannedRoute } from './guidanceRoute';
import type { GuidanceState } from './guidanceState';
import { OFF_ROUTE_DISTANCE_M } from './matchFix';

/** The nearest target suits a wrong turn in a town; the farthest, a wrong exit from a motorway. */
const REJOIN_LEADS_M = [400, 3_000, 20_000];
const NEARBY_ROUTE_RADIUS_M = 2_000;

/** Just past the start, where the route has a direction. */
const START_TARGET_M = 10;

const MIN_MOVING_SPEED_MPS = 0.6;
const REROUTE_INTERVAL_MS = 15_000;

const MAX_JOINT_GAP_M = 15;
const MAX_JOINT_ANGLE_DEG = 100;
const MAX_SHARED_ROAD_OFFSET_M = 3;

export interface RejoinCandidate {
  plan: RoutePlan;
  /** Where `plan` should end, along the planned route. */
  targetDistanceAlongM: number;
}

/** A vehicle parked off the route needs no new one. */
export function shouldRequestReroute(
  { status, motion, lastFix }: GuidanceState,
  lastRequestAtMs: number | null,
): boolean {
  if (status !== 'offRoute' || !lastFix || motion.speedMps < MIN_MOVING_SPEED_MPS) return false;
  return lastRequestAtMs === null || Math.abs(lastFix.timestampMs - lastRequestAtMs) >= REROUTE_INTERVAL_MS;
}

function getNextPointDistanceAlongM({ plan, line }: PlannedRoute, progressM: number): number {
  const nextPoint = plan.snappedPoints.find(({ distanceAlongM }) => distanceAlongM > progressM);
  return Math.min(line.lengthM, nextPoint?.distanceAlongM ?? Infinity);
}

/**
 * The nearby point of the route that is closest to `position` and skips no via; otherwise the point where the
 * route was left. `leftAtM` is null for a vehicle that has not been on the route yet.
 */
export function findReturnDistanceAlongM(route: PlannedRoute, leftAtM: number | null, position: Position): number {
  const startM = leftAtM ?? 0;
  const endM = leftAtM === null ? Infinity : getNextPointDistanceAlongM(route, leftAtM);
  const isNearStart = leftAtM === null && getDistanceM(position, route.line.coordinates[0]) <= NEARBY_ROUTE_RADIUS_M;
  if (isNearStart) return 0;
  const projections = findProjections(route.line, position, NEARBY_ROUTE_RADIUS_M)
    .filter(({ distanceAlongM }) => distanceAlongM >= startM && distanceAlongM <= endM)
    .sort((left, right) => left.offsetM - right.offsetM);
  return projections.at(0)?.distanceAlongM ?? startM;
}

/** The distances along the planned route to which a rejoin route is requested. */
export function listRejoinTargetsM(route: PlannedRoute, leftAtM: number | null, location: LatLng): number[] {
  const returnM = findReturnDistanceAlongM(route, leftAtM, toPosition(location));
  if (leftAtM === null && returnM === 0) return [Math.min(START_TARGET_M, route.line.lengthM)];
  const limitM = getNextPointDistanceAlongM(route, leftAtM ?? returnM);
  return [...new Set(REJOIN_LEADS_M.map((leadM) => Math.min(returnM + leadM, limitM)))];
}

export function buildRejoinPoints(
  line: IndexedLine,
  { lat, lng }: LatLng,
  headingDeg: number | null,
  targetDistanceAlongM: number,
): RoutePlanRequest['points'] {
  return [
    { lat, lng, headingDeg: headingDeg ?? undefined },
    {
      ...toLatLng(getPositionAlong(line, targetDistanceAlongM)),
      headingDeg: getBearingAlongDeg(line, targetDistanceAlongM - 1),
    },
  ];
}

/** In a yard or a lay-by that the map lacks, the router starts from the nearest road, which the vehicle is not on. */
export function startsAtVehicle({ geometry }: RoutePlan, location: LatLng): boolean {
  return getDistanceM(geometry.coordinates[0], toPosition(location)) <= OFF_ROUTE_DISTANCE_M;
}

function joinsPlannedLine(plannedLine: IndexedLine, { plan, targetDistanceAlongM }: RejoinCandidate): boolean {
  const line = measureLine(plan.geometry.coordinates);
  const gapM = getDistanceM(getPositionAlong(line, line.lengthM), getPositionAlong(plannedLine, targetDistanceAlongM));
  const angleDeg = getTurnAngleDeg(
    getBearingAlongDeg(line, line.lengthM - 1),
    getBearingAlongDeg(plannedLine, targetDistanceAlongM - 1),
  );
  const endsAtDestination = plannedLine.lengthM - targetDistanceAlongM <= MAX_JOINT_GAP_M;
  return gapM <= MAX_JOINT_GAP_M && (endsAtDestination || Math.abs(angleDeg) <= MAX_JOINT_ANGLE_DEG);
}

/** The length of a rejoin route before it runs on the planned line for good. */
export function measureDetourLengthM(plannedLine: IndexedLine, { geometry }: RoutePlan): number {
  const { coordinates, distancesAlongM } = measureLine(geometry.coordinates);
  const isPlanned = (start: Position, end: Position): boolean => {
    const [starts, ends] = [start, end].map((vertex) => findProjections(plannedLine, vertex, MAX_SHARED_ROAD_OFFSET_M));
    return starts.length > 0 && ends.some(({ distanceAlongM }) => distanceAlongM >= starts[0].distanceAlongM);
  };
  let index = coordinates.length - 1;
  while (index > 0 && isPlanned(coordinates[index - 1], coordinates[index])) index--;
  return distancesAlongM[index];
}

/** Of the candidates that end on the planned line and in its direction: the fewest added red conflicts, then the shortest. */
export function selectRejoinCandidate(plannedLine: IndexedLine, candidates: RejoinCandidate[]): RejoinCandidate | null {
  const countAddedConflicts = ({ plan }: RejoinCandidate): number => {
    const detourLengthM = measureDetourLengthM(plannedLine, plan);
    return plan.structures.filter(
      ({ severity, distanceAlongM }) => severity === 'red' && distanceAlongM < detourLengthM,
    ).length;
  };
  const validCandidates = candidates
    .filter((candidate) => joinsPlannedLine(plannedLine, candidate))
    .sort(
      (left, right) =>
        countAddedConflicts(left) - countAddedConflicts(right) || left.plan.distanceM - right.plan.distanceM,
    );
  return validCandidates.at(0) ?? null;
}
