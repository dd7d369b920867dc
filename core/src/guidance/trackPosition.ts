import type { LocationFix } from '../schemas/locationFix';
import type { GuidanceUpdate } from './guidanceEvent';
import type { GuidanceRoute } from './guidanceRoute';
import { isPositionConfirmed, type GuidanceState } from './guidanceState';
import { isWeakFix, matchFix, MAX_REVERSE_DISTANCE_M, MAX_SPEED_MPS } from './matchFix';

/** The fix counts keep two stray fixes, one at each end of a tunnel, from changing the status. */
const OFF_ROUTE_CONFIRMATION = { durationMs: 10_000, fixCount: 3 };
const REJOIN_CONFIRMATION = { durationMs: 2_000, fixCount: 2 };

/** Within this distance of an end of the route, the vehicle is at that end. */
const END_TOLERANCE_M = 30;
const JITTER_M = 15;

/** Counts a fix that contradicts the status, and applies the transition once enough of them agree. */
function confirmTransition(
  state: GuidanceState,
  fix: LocationFix,
  confirmation: typeof OFF_ROUTE_CONFIRMATION,
  transition: GuidanceUpdate,
): GuidanceUpdate {
  const startedAtMs = state.pendingTransition?.startedAtMs ?? fix.timestampMs;
  const fixCount = (state.pendingTransition?.fixCount ?? 0) + 1;
  const isConfirmed = fix.timestampMs - startedAtMs >= confirmation.durationMs && fixCount >= confirmation.fixCount;
  return isConfirmed ? transition : { state: { ...state, pendingTransition: { startedAtMs, fixCount } }, events: [] };
}

/** Starts following the route at `distanceAlongM`. Joining it behind the furthest point starts a new pass. */
export function joinRoute(state: GuidanceState, distanceAlongM: number, timestampMs: number): GuidanceState {
  const isNewPass = distanceAlongM < state.furthestDistanceAlongM - MAX_REVERSE_DISTANCE_M;
  return {
    ...state,
    ...(isNewPass && { announcedCueKeys: [], silencedTargetKeys: [] }),
    status: 'onRoute',
    distanceAlongM,
    matchedAtMs: timestampMs,
    furthestDistanceAlongM: distanceAlongM,
    drivenStretch: { startM: distanceAlongM, endM: distanceAlongM },
    pendingTransition: null,
  };
}

/** A leap that no vehicle could make may be a reflected signal. It counts once the next fix agrees. */
function isUnconfirmedLeap(state: GuidanceState, fix: LocationFix, distanceAlongM: number): boolean {
  const elapsedTimeS = (fix.timestampMs - (state.matchedAtMs ?? -Infinity)) / 1_000;
  const maxAdvanceM = JITTER_M + elapsedTimeS * Math.max(MAX_SPEED_MPS, fix.speedMps ?? 0);
  return distanceAlongM - state.distanceAlongM > maxAdvanceM && isPositionConfirmed(state);
}

function followRoute(
  route: GuidanceRoute,
  state: GuidanceState,
  fix: LocationFix,
  distanceAlongM: number,
): GuidanceUpdate {
  const isLeap = isUnconfirmedLeap(state, fix, distanceAlongM);
  const hasArrived = !isLeap && !isWeakFix(fix) && route.line.lengthM - distanceAlongM <= END_TOLERANCE_M;
  return {
    state: {
      ...state,
      status: hasArrived ? 'arrived' : 'onRoute',
      distanceAlongM,
      matchedAtMs: fix.timestampMs,
      furthestDistanceAlongM: Math.max(state.furthestDistanceAlongM, isLeap ? 0 : distanceAlongM),
      pendingTransition: null,
    },
    events: hasArrived ? [{ type: 'arrival' }] : [],
  };
}

/** The first match can be a stray fix on a later stretch. Until the position advances, an earlier match replaces it. */
function correctFirstMatch(route: GuidanceRoute, state: GuidanceState, fix: LocationFix): GuidanceState | null {
  if (state.furthestDistanceAlongM !== state.drivenStretch.startM) return null;
  const match = matchFix(route.line, { ...state, matchedAtMs: null }, fix);
  if (typeof match === 'string' || match.distanceAlongM >= state.distanceAlongM) return null;
  return joinRoute(state, match.distanceAlongM, fix.timestampMs);
}

/** Advances the position along the route, and detects leaving it, rejoining it and arriving. */
export function trackPosition(route: GuidanceRoute, state: GuidanceState, fix: LocationFix): GuidanceUpdate {
  const match = matchFix(route.line, state, fix);
  if (match === 'ambiguous' || (match === 'unmatched' && state.status === 'offRoute')) {
    return { state: { ...state, pendingTransition: null }, events: [] };
  }
  if (match === 'unmatched') {
    const correctedState = correctFirstMatch(route, state, fix);
    if (correctedState) return { state: correctedState, events: [] };
    return confirmTransition(state, fix, OFF_ROUTE_CONFIRMATION, {
      state: { ...state, status: 'offRoute', pendingTransition: null },
      events: [{ type: 'offRoute' }],
    });
  }
  if (state.status === 'onRoute') return followRoute(route, state, fix, match.distanceAlongM);

  const joinedState = joinRoute(
    state,
    match.distanceAlongM <= END_TOLERANCE_M ? 0 : match.distanceAlongM,
    fix.timestampMs,
  );
  if (state.status === 'locating') return { state: joinedState, events: [] };
  const skippedDistanceM = state.matchedAtMs === null ? 0 : Math.max(0, match.distanceAlongM - state.distanceAlongM);
  return confirmTransition(state, fix, REJOIN_CONFIRMATION, {
    state: joinedState,
    events: [{ type: 'backOnRoute', skippedDistanceM: Math.round(skippedDistanceM) }],
  });
}
