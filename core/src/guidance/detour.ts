import { z } from 'zod';
import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '../geometry/distance';
import { getPositionAlong } from '../geometry/measuredLine';
import { toPosition } from '../geometry/position';
import type { Position } from '../schemas/geometry';
import { routePlanSchema } from '../schemas/routePlan';
import type { GuidanceUpdate } from './guidanceEvent';
import type { PlannedRoute } from './guidanceRoute';
import type { GuidanceState } from './guidanceState';
import { matchFix } from './matchFix';
import { findReturnDistanceAlongM, measureDetourLengthM, type RejoinCandidate } from './rejoin';
import { splicePlan } from './splicePlan';
import { joinRoute } from './trackPosition';

export const detourSchema = z.object({
  /** The rejoin route, then the rest of the planned route. */
  plan: routePlanSchema,
  /** The first `lengthM` meters of `plan` are outside the planned route. */
  lengthM: z.number(),
  /** Where the planned route was left. Null if the vehicle had not reached it yet. */
  leftAtM: z.number().nullable(),
});
export type Detour = z.infer<typeof detourSchema>;

/** The straight line to the planned route, for a vehicle that has no rejoin route. */
export interface RoutePointer {
  position: Position;
  distanceM: number;
  /** Relative to the vehicle's heading; positive is to the right. Null without a heading. */
  angleDeg: number | null;
}

export function createDetour(plannedRoute: PlannedRoute, candidate: RejoinCandidate, leftAtM: number | null): Detour {
  const lengthM = measureDetourLengthM(plannedRoute.line, candidate.plan);
  return { plan: splicePlan(plannedRoute, candidate, lengthM), lengthM, leftAtM };
}

/** The last known distance along the planned route. `state` refers to the detour's plan, if there is one. */
export function getPlannedProgressM(
  plannedRoute: PlannedRoute,
  detour: Detour | null,
  state: GuidanceState,
): number | null {
  if (!detour) return state.matchedAtMs === null ? null : state.distanceAlongM;
  if (state.distanceAlongM <= detour.lengthM) return detour.leftAtM;
  return Math.max(0, plannedRoute.line.lengthM - (detour.plan.distanceM - state.distanceAlongM));
}

/** Detects a vehicle that has left its rejoin route and found the planned one by itself. */
export function returnToPlannedRoute(
  plannedRoute: PlannedRoute,
  detour: Detour,
  state: GuidanceState,
): GuidanceUpdate | null {
  if (state.status !== 'offRoute' || !state.lastFix) return null;
  const leftAtM = getPlannedProgressM(plannedRoute, detour, state);
  const plannedState = {
    ...state,
    distanceAlongM: leftAtM ?? 0,
    furthestDistanceAlongM: leftAtM ?? 0,
    announcedCueKeys: [],
    silencedTargetKeys: [],
  };
  const match = matchFix(plannedRoute.line, plannedState, state.lastFix);
  if (typeof match === 'string') return null;
  const skippedDistanceM = Math.max(0, match.distanceAlongM - (leftAtM ?? Infinity));
  return {
    state: joinRoute(plannedState, match.distanceAlongM, state.lastFix.timestampMs),
    events: [{ type: 'backOnRoute', skippedDistanceM }],
  };
}

export function findRoutePointer(
  plannedRoute: PlannedRoute,
  detour: Detour | null,
  state: GuidanceState,
): RoutePointer | null {
  if (state.status !== 'offRoute' || !state.lastFix) return null;
  const vehiclePosition = toPosition(state.lastFix);
  const leftAtM = getPlannedProgressM(plannedRoute, detour, state);
  const position = getPositionAlong(
    plannedRoute.line,
    findReturnDistanceAlongM(plannedRoute, leftAtM, vehiclePosition),
  );
  const { headingDeg } = state.motion;
  return {
    position,
    distanceM: getDistanceM(vehiclePosition, position),
    angleDeg: headingDeg === null ? null : getTurnAngleDeg(headingDeg, getBearingDeg(vehiclePosition, position)),
  };
}
