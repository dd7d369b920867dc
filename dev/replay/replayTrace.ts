import type { GuidanceEvent } from '@gabarit/core/guidance/guidanceEvent';
import { prepareGuidanceRoute } from '@gabarit/core/guidance/guidanceRoute';
import { INITIAL_GUIDANCE_STATE } from '@gabarit/core/guidance/guidanceState';
import { updateGuidanceState } from '@gabarit/core/guidance/updateGuidanceState';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import type { RoutePlan } from '@gabarit/core/schemas/routePlan';

interface EventSummary {
  type: GuidanceEvent['type'];
  stage?: string;
  structureId?: string;
  /** The distance still to drive to the announced thing. */
  distanceM?: number;
  distanceAlongM?: number;
  [detail: string]: unknown;
}

export interface ReplayEvent extends EventSummary {
  /** Counted from the first fix. */
  elapsedTimeS: number;
}

/** A sentence about several structures gives one summary for each. */
function summarizeEvent(event: GuidanceEvent, progressM: number): EventSummary[] {
  const { type } = event;
  const getEventDistances = ({ distanceAlongM }: { distanceAlongM: number }): Partial<EventSummary> => ({
    distanceM: Math.max(0, Math.round(distanceAlongM - progressM)),
    distanceAlongM,
  });
  switch (type) {
    case 'structureAlert':
      return event.targets.map((target) => {
        const { id: structureId, severity } = target.structure;
        return { type, structureId, ...getEventDistances(target), stage: event.stage, severity };
      });
    case 'lastJunctionWarning':
      return [{ type, structureId: event.structure.id, ...getEventDistances(event) }];
    case 'maneuverPrompt': {
      const { type: maneuverType, direction, roadName } = event.maneuver;
      return [{ type, ...getEventDistances(event), stage: event.stage, maneuverType, direction, roadName }];
    }
    case 'reportAlert':
      return [{ type, reportId: event.report.id, ...getEventDistances(event) }];
    case 'roadWarning':
      return [{ type, code: event.code, ...getEventDistances(event) }];
    case 'prescriptionNotice':
      return [{ type, ...getEventDistances(event) }];
    case 'structurePassed':
      return [{ type, structureId: event.structure.id }];
    default:
      return [event];
  }
}

/** Runs guidance over `fixes`, one at a time, with the default alert distances. */
export function replayTrace(plan: RoutePlan, fixes: LocationFix[]): ReplayEvent[] {
  const route = prepareGuidanceRoute(plan);
  let state = INITIAL_GUIDANCE_STATE;
  return fixes.flatMap((fix) => {
    const update = updateGuidanceState(route, state, [fix]);
    state = update.state;
    const elapsedTimeS = (fix.timestampMs - fixes[0].timestampMs) / 1_000;
    return update.events
      .flatMap((event) => summarizeEvent(event, state.distanceAlongM))
      .map((summary) => ({ elapsedTimeS, ...summary }));
  });
}
