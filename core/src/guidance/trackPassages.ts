import type { LocationFix } from '../schemas/locationFix';
import type { GuidanceUpdate, StructurePassed } from './guidanceEvent';
import type { GuidanceRoute } from './guidanceRoute';
import { isPositionConfirmed, type GuidanceState } from './guidanceState';
import { isWeakFix } from './matchFix';
import type { Stretch } from './stretch';

/** A convoy that stops in front of a bridge must not be logged through it by GPS noise. */
const PASSED_MARGIN_M = 60;

/** Over a longer distance without a fix, outside tunnels, the vehicle may have taken another road. */
const MAX_UNOBSERVED_DISTANCE_M = 1_500;

function getOpenAirLengthM(tunnels: Stretch[], startM: number, endM: number): number {
  const getOverlapM = (tunnel: Stretch): number =>
    Math.max(0, Math.min(endM, tunnel.endM) - Math.max(startM, tunnel.startM));
  return tunnels.reduce((lengthM, tunnel) => lengthM - getOverlapM(tunnel), endM - startM);
}

/** Extends the driven stretch, and reports each structure that now lies wholly inside it. */
export function trackPassages(route: GuidanceRoute, state: GuidanceState, fix: LocationFix): GuidanceUpdate {
  const { startM, endM: previousEndM } = state.drivenStretch;
  const endM = state.distanceAlongM - (state.status === 'arrived' ? 0 : PASSED_MARGIN_M);
  const isReliable = state.matchedAtMs === fix.timestampMs && !isWeakFix(fix) && isPositionConfirmed(state);
  if (!isReliable || endM <= previousEndM) return { state, events: [] };
  if (getOpenAirLengthM(route.tunnels, previousEndM, endM) > MAX_UNOBSERVED_DISTANCE_M) {
    return { state: { ...state, drivenStretch: { startM: endM, endM } }, events: [] };
  }
  const events = route.structureExits
    .findItems(previousEndM, endM)
    .filter(({ distanceAlongM, exitDistanceAlongM }) => distanceAlongM > startM && exitDistanceAlongM > previousEndM)
    .map((structure): StructurePassed => ({ type: 'structurePassed', structure, timestampMs: fix.timestampMs }));
  return { state: { ...state, drivenStretch: { startM, endM } }, events };
}
