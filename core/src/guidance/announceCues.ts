import type { AlertTarget } from './alertTargets';
import { isRedAlert, type Announcement, type Cue, type GuidanceUpdate, type StructureAlert } from './guidanceEvent';
import type { GuidanceRoute } from './guidanceRoute';
import type { GuidanceState } from './guidanceState';

const RED_REPEAT_INTERVAL_MS = 10_000;

/** Weak fixes can place the vehicle this far ahead of where it is. */
const MAX_OVERSHOOT_M = 300;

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

/** The announcements due at the current position, red conflicts first. A cue that weak fixes overshot is still due. */
export function announceCues(route: GuidanceRoute, state: GuidanceState, timestampMs: number): GuidanceUpdate {
  const furthestM = state.furthestDistanceAlongM;
  const progressM = Math.max(state.distanceAlongM, furthestM - MAX_OVERSHOOT_M);
  const isAnnounced = ({ key }: Cue): boolean => state.announcedCueKeys.includes(key);
  const announcedCues = route.cues.findItems(furthestM - MAX_OVERSHOOT_M, furthestM).filter(isAnnounced);
  const dueCues = route.cues.findItems(progressM, furthestM).filter((cue) => !isAnnounced(cue));
  const events = dueCues.map(({ announcement }) => omitPassedTargets(announcement, progressM));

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
    state: { ...state, lastRedAlertAtMs, announcedCueKeys: [...announcedCues, ...dueCues].map(({ key }) => key) },
    events: [...events.filter(isRedAlert), ...events.filter((event) => !isRedAlert(event))],
  };
}
