// The guidance engine: a pure state transition. It reads no clock; time comes from the fixes.
import type { LocationFix } from '../schemas/locationFix';
import { announceCues } from './announceCues';
import type { GuidanceEvent, GuidanceUpdate } from './guidanceEvent';
import type { GuidanceRoute } from './guidanceRoute';
import { isPositionConfirmed, type GuidanceState } from './guidanceState';
import { isWeakFix } from './matchFix';
import { estimateMotion } from './motion';
import { trackPassages } from './trackPassages';
import { trackPosition } from './trackPosition';

/** A cell-tower position says nothing about progress along a road. */
const MAX_USABLE_ACCURACY_M = 250;
const WEAK_SIGNAL_NOTICE_MS = 30_000;

/** A fix older than the last one is a late delivery, unless it is so much older that the clock was set back. */
const MAX_DELIVERY_DELAY_MS = 30_000;

function recordFix(state: GuidanceState, fix: LocationFix): GuidanceUpdate {
  const weakSignalSinceMs = isWeakFix(fix) ? (state.weakSignalSinceMs ?? fix.timestampMs) : null;
  const noticeAtMs = (weakSignalSinceMs ?? Infinity) + WEAK_SIGNAL_NOTICE_MS;
  const isNoticeDue = fix.timestampMs >= noticeAtMs && (state.lastFix?.timestampMs ?? 0) < noticeAtMs;
  return {
    state: { ...state, lastFix: fix, weakSignalSinceMs, motion: estimateMotion(state.motion, state.lastFix, fix) },
    events: isNoticeDue ? [{ type: 'weakSignal' }] : [],
  };
}

function resetClock(state: GuidanceState, timestampMs: number): GuidanceState {
  return {
    ...state,
    lastFix: null,
    matchedAtMs: state.matchedAtMs === null ? null : timestampMs,
    pendingTransition: null,
    weakSignalSinceMs: null,
    lastRedAlertAtMs: null,
  };
}

function applyFix(route: GuidanceRoute, state: GuidanceState, fix: LocationFix): GuidanceUpdate {
  const delayMs = (state.lastFix?.timestampMs ?? -Infinity) - fix.timestampMs;
  if (delayMs > MAX_DELIVERY_DELAY_MS) return applyFix(route, resetClock(state, fix.timestampMs), fix);
  if (delayMs >= 0 || state.status === 'arrived') return { state, events: [] };

  const signal = recordFix(state, fix);
  if ((fix.accuracyM ?? 0) > MAX_USABLE_ACCURACY_M) return signal;
  const position = trackPosition(route, signal.state, fix);
  const passages = trackPassages(route, position.state, fix);
  return { state: passages.state, events: [...signal.events, ...passages.events, ...position.events] };
}

/**
 * Applies a batch of fixes. Every fix moves the position, but only the last one announces, so that a late batch gives
 * one alert with the true distance.
 */
export function updateGuidanceState(
  route: GuidanceRoute,
  previousState: GuidanceState,
  fixes: readonly LocationFix[],
): GuidanceUpdate {
  let state = previousState;
  const events: GuidanceEvent[] = [];
  for (const fix of [...fixes].sort((left, right) => left.timestampMs - right.timestampMs)) {
    const update = applyFix(route, state, fix);
    state = update.state;
    events.push(...update.events);
  }
  if (state.status !== 'onRoute' || !state.lastFix || !isPositionConfirmed(state)) return { state, events };
  const announcements = announceCues(route, state, state.lastFix.timestampMs);
  return { state: announcements.state, events: [...events, ...announcements.events] };
}
