import type { AlertTarget } from './alertTargets';
import { isRedAlert, type Announcement, type GuidanceUpdate, type StructureAlert } from './guidanceEvent';
import type { GuidanceRoute } from './guidanceRoute';
import type { GuidanceState } from './guidanceState';

const RED_REPEAT_INTERVAL_MS = 10_000;

/** The red conflicts close ahead that the driver has not silenced, nearest first. */
export function listRepeatingTargets(route: GuidanceRoute, state: GuidanceState): AlertTarget[] {
  return route.repeatedTargets
    .findItems(state.distanceAlongM)
    .filter(({ key }) => !state.silencedTargetKeys.includes(key));
}

/** Stops the repetition of one red alert, for this pass. */
export function silenceTarget(state: GuidanceState, targetKey: string): GuidanceState {
  return { ...state, silencedTargetKeys: [...state.silencedTargetKeys, targetKey] };
}

export function createTargetAlert(stage: 'repeat' | 'update', target: AlertTarget): StructureAlert {
  const { distanceAlongM } = target;
  return { type: 'structureAlert', stage, targets: [target], distanceAlongM, expiryDistanceAlongM: distanceAlongM };
}

function omitPassedTargets(announcement: Announcement, progressM: number): Announcement {
  if (announcement.type !== 'structureAlert') return announcement;
  const targets = announcement.targets.filter(({ exitDistanceAlongM }) => exitDistanceAlongM >= progressM);
  return { ...announcement, targets, distanceAlongM: targets[0].distanceAlongM };
}

/** The announcements due at the current position, red conflicts first. */
export function announceCues(route: GuidanceRoute, state: GuidanceState, timestampMs: number): GuidanceUpdate {
  const activeCues = route.cues.findItems(state.furthestDistanceAlongM);
  const events = activeCues
    .filter(({ key }) => !state.announcedCueKeys.includes(key))
    .map(({ announcement }) => omitPassedTargets(announcement, state.furthestDistanceAlongM));

  const repeatingTarget = listRepeatingTargets(route, state).at(0);
  let { lastRedAlertAtMs } = state;
  if (repeatingTarget) {
    const isAlerted = events.some(
      (event) => event.type === 'structureAlert' && event.targets.includes(repeatingTarget),
    );
    const isRepeatDue = timestampMs - (lastRedAlertAtMs ?? -Infinity) >= RED_REPEAT_INTERVAL_MS;
    if (isRepeatDue && !isAlerted) events.unshift(createTargetAlert('repeat', repeatingTarget));
    if (isRepeatDue || isAlerted) lastRedAlertAtMs = timestampMs;
  }
  return {
    state: { ...state, lastRedAlertAtMs, announcedCueKeys: activeCues.map(({ key }) => key) },
    events: [...events.filter(isRedAlert), ...events.filter((event) => !isRedAlert(event))],
  };
}
