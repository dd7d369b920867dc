import type { Maneuver, RoutePlan } from '../schemas/routePlan';
import type { Cue, ManeuverPrompt } from './guidanceEvent';
import type { Stretch } from './stretch';
import { advanceBeforeTunnel } from './tunnels';

/** A convoy slows down and takes its lane well before a car would, and its escort must first close the junction. */
const PREPARE_LEAD = { durationS: 50, minM: 400, maxM: 1_000 };
const EXECUTE_LEAD = { durationS: 8, minM: 60, maxM: 200 };
const OFF_RAMP_LEAD_M = 2_000;

/** Two prompts closer than this would overlap. */
const MIN_PROMPT_SPACING_M = 100;
const MAX_CHAINED_GAP_M = 250;
const MIN_CONTINUE_LENGTH_M = 5_000;
const CONTINUE_WINDOW_M = 500;
const VIA_WINDOW_M = 100;

type PromptWindow = Stretch & Pick<ManeuverPrompt, 'stage'>;

export function getManeuverEndM(maneuver: Maneuver): number {
  return maneuver.exitDistanceAlongM ?? maneuver.distanceAlongM;
}

/** The planned travel time from the start to a maneuver. */
export function getDurationAlongS(plan: RoutePlan, maneuver: Maneuver): number {
  return maneuver.durationAlongS ?? (plan.durationS * maneuver.distanceAlongM) / Math.max(1, plan.distanceM);
}

function getLeadM({ durationS, minM, maxM }: typeof PREPARE_LEAD, speedMps: number): number {
  return Math.max(minM, Math.min(maxM, speedMps * durationS));
}

function listPromptWindows(
  plan: RoutePlan,
  previous: Maneuver,
  maneuver: Maneuver,
  tunnels: Stretch[],
): PromptWindow[] {
  const { type, distanceAlongM } = maneuver;
  if (type === 'via') {
    return [{ stage: 'execute', startM: distanceAlongM - EXECUTE_LEAD.minM, endM: distanceAlongM + VIA_WINDOW_M }];
  }
  const legStartM = getManeuverEndM(previous);
  const legDurationS = getDurationAlongS(plan, maneuver) - getDurationAlongS(plan, previous);
  const speedMps = (distanceAlongM - previous.distanceAlongM) / Math.max(1, legDurationS);
  const executeM = distanceAlongM - getLeadM(EXECUTE_LEAD, speedMps) - (plan.convoy?.lengthM ?? 0);
  const prepareM = distanceAlongM - (type === 'offRamp' ? OFF_RAMP_LEAD_M : getLeadM(PREPARE_LEAD, speedMps));
  // A prompt given before the previous turn would be taken for that turn. A via is no turn.
  const earliestM = previous.type === 'via' ? legStartM - EXECUTE_LEAD.minM : legStartM;

  const windows: PromptWindow[] = [
    {
      stage: 'prepare',
      startM: Math.max(earliestM, advanceBeforeTunnel(tunnels, prepareM)),
      endM: executeM - MIN_PROMPT_SPACING_M,
    },
  ];
  if (type !== 'arrive')
    windows.push({ stage: 'execute', startM: Math.max(earliestM, executeM), endM: distanceAlongM });
  if (distanceAlongM - legStartM >= MIN_CONTINUE_LENGTH_M) {
    windows.push({ stage: 'continue', startM: legStartM + MIN_PROMPT_SPACING_M, endM: legStartM + CONTINUE_WINDOW_M });
  }
  return windows.filter(({ startM, endM }) => startM <= endM);
}

function findChainedManeuver(maneuver: Maneuver, next: Maneuver | undefined): Maneuver | null {
  if (!next || next.type === 'via' || maneuver.type === 'via') return null;
  return next.distanceAlongM - getManeuverEndM(maneuver) <= MAX_CHAINED_GAP_M ? next : null;
}

export function listManeuverCues(plan: RoutePlan, tunnels: Stretch[]): Cue[] {
  return plan.maneuvers.flatMap((maneuver, index) => {
    if (maneuver.type === 'depart') return [];
    const previous = plan.maneuvers[index - 1] ?? { type: 'depart', distanceAlongM: 0, roadName: null };
    return listPromptWindows(plan, previous, maneuver, tunnels).map(({ stage, startM, endM }): Cue => ({
      key: `${stage}:${index}`,
      triggerDistanceAlongM: startM,
      announcement: {
        type: 'maneuverPrompt',
        stage,
        maneuver,
        chainedManeuver: findChainedManeuver(maneuver, plan.maneuvers.at(index + 1)),
        distanceAlongM: maneuver.distanceAlongM,
        expiryDistanceAlongM: endM,
      },
    }));
  });
}
