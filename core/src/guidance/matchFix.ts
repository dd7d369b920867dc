// Matches a fix onto the route. Where the route passes the same spot several times, the candidate with the lowest
// sum of three costs wins: its offset, its heading error and its distance from the expected progress.
import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '../geometry/distance';
import { findProjections, type IndexedLine } from '../geometry/indexedLine';
import { getPositionAlong, type LineProjection } from '../geometry/measuredLine';
import { toPosition } from '../geometry/position';
import type { LocationFix } from '../schemas/locationFix';
import type { GuidanceState } from './guidanceState';

export const OFF_ROUTE_DISTANCE_M = 50;

/** Smaller than `OFF_ROUTE_DISTANCE_M`, so that a vehicle parked near that threshold does not alternate. */
const REJOIN_DISTANCE_M = 30;
const MAX_REJOIN_HEADING_ERROR_DEG = 50;

export const MAX_SPEED_MPS = 40;
const PROGRESS_TOLERANCE_M = 250;

/** Backing up is a maneuver. Farther and faster than this, the vehicle is driving the route the wrong way. */
export const MAX_REVERSE_DISTANCE_M = 100;
const MAX_REVERSE_SPEED_MPS = 4;
const MIN_REVERSE_HEADING_ERROR_DEG = 120;

/** A trip that begins this near the start begins on the first stretch, even if the route also ends there. */
const START_AREA = { radiusM: 200, lengthM: 1_000 };

const COST_PER_HEADING_DEGREE = 0.3;
const COST_PER_PROGRESS_DOUBLING = 4;

/** `ambiguous`: on the route, but only a heading can tell on which pass. */
export type FixMatch = LineProjection | 'ambiguous' | 'unmatched';

export function isWeakFix({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM > OFF_ROUTE_DISTANCE_M;
}

/** Ignores an unconfirmed leap, from which the next fix could match a later pass of a tight loop. */
function getConfirmedProgressM({ distanceAlongM, furthestDistanceAlongM }: GuidanceState): number {
  return Math.min(distanceAlongM, furthestDistanceAlongM);
}

function getHeadingErrorDeg(line: IndexedLine, { motion }: GuidanceState, { segmentIndex }: LineProjection): number {
  if (motion.headingDeg === null) return 0;
  const bearingDeg = getBearingDeg(line.coordinates[segmentIndex], line.coordinates[segmentIndex + 1]);
  return Math.abs(getTurnAngleDeg(motion.headingDeg, bearingDeg));
}

function listRejoinCandidates(line: IndexedLine, state: GuidanceState, fix: LocationFix): LineProjection[] {
  if (isWeakFix(fix)) return [];
  return findProjections(line, toPosition(fix), REJOIN_DISTANCE_M).filter(
    (candidate) => getHeadingErrorDeg(line, state, candidate) <= MAX_REJOIN_HEADING_ERROR_DEG,
  );
}

function listReachableCandidates(line: IndexedLine, state: GuidanceState, fix: LocationFix): LineProjection[] {
  const radiusM = OFF_ROUTE_DISTANCE_M + (isWeakFix(fix) ? (fix.accuracyM ?? 0) : 0);
  const elapsedTimeS = (fix.timestampMs - (state.matchedAtMs ?? -Infinity)) / 1_000;
  const reachM = PROGRESS_TOLERANCE_M + elapsedTimeS * MAX_SPEED_MPS;
  const minDistanceAlongM = getConfirmedProgressM(state) - reachM;
  // From the furthest point, because a stray fix can move the position back to an earlier pass.
  const maxDistanceAlongM = state.furthestDistanceAlongM + reachM;
  return findProjections(line, toPosition(fix), radiusM).filter((candidate) => {
    const isWrongWay =
      state.motion.speedMps > MAX_REVERSE_SPEED_MPS &&
      candidate.distanceAlongM < state.furthestDistanceAlongM - MAX_REVERSE_DISTANCE_M &&
      getHeadingErrorDeg(line, state, candidate) >= MIN_REVERSE_HEADING_ERROR_DEG;
    return (
      !isWrongWay && candidate.distanceAlongM >= minDistanceAlongM && candidate.distanceAlongM <= maxDistanceAlongM
    );
  });
}

function listCandidates(line: IndexedLine, state: GuidanceState, fix: LocationFix): LineProjection[] {
  const candidates =
    state.status === 'offRoute' ? listRejoinCandidates(line, state, fix) : listReachableCandidates(line, state, fix);
  const isAtStart =
    state.furthestDistanceAlongM <= START_AREA.radiusM &&
    getDistanceM(line.coordinates[0], toPosition(fix)) <= START_AREA.radiusM;
  return isAtStart ? candidates.filter(({ distanceAlongM }) => distanceAlongM <= START_AREA.lengthM) : candidates;
}

/** `state.motion` already includes `fix`. */
export function matchFix(line: IndexedLine, state: GuidanceState, fix: LocationFix): FixMatch {
  const candidates = listCandidates(line, state, fix);
  if (candidates.length === 0) return 'unmatched';

  const progressM = getConfirmedProgressM(state);
  const expectedM = progressM + getDistanceM(getPositionAlong(line, progressM), toPosition(fix));
  const costs = candidates.map(
    (candidate) =>
      candidate.offsetM +
      COST_PER_HEADING_DEGREE * getHeadingErrorDeg(line, state, candidate) +
      COST_PER_PROGRESS_DOUBLING * Math.log2(1 + Math.abs(candidate.distanceAlongM - expectedM) / REJOIN_DISTANCE_M),
  );
  const best = candidates[costs.indexOf(Math.min(...costs))];

  const isFarFromBest = ({ distanceAlongM }: { distanceAlongM: number }): boolean =>
    Math.abs(distanceAlongM - best.distanceAlongM) > PROGRESS_TOLERANCE_M;
  const isAmbiguous = state.motion.headingDeg === null && isFarFromBest(state) && candidates.some(isFarFromBest);
  return isAmbiguous ? 'ambiguous' : best;
}
