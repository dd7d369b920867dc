// Judges a replay against the vehicle's true position. It shares no code with the engine's choice of cues.
import { MOTORWAY_CLEARANCE_M } from '@gabarit/core/conflicts/severity';
import type { RouteStructure } from '@gabarit/core/schemas/routeCheck';
import type { RoutePlan } from '@gabarit/core/schemas/routePlan';
import { replayTrace, type ReplayEvent } from './replayTrace';
import type { SimulatedFix } from './simulateDrive';

/** The least true distance at which an alert is in time: its threshold, less the longest gap at the highest speed. */
const MIN_LEADS_M = { far: 700, near: 30, series: 700 };

/** The first fix can be an outlier, so an alert that is due at the start may come this far into the drive. */
const FIRST_MATCH_DISTANCE_M = 10;

export interface DriveFinding {
  kind: 'missedAlert' | 'duplicateAlert' | 'falseOffRoute';
  description: string;
}

function listExpectedStages(
  plan: RoutePlan,
  structure: RouteStructure,
  alerts: ReplayEvent[],
): (keyof typeof MIN_LEADS_M)[] {
  const mayBeInSeries =
    structure.severity === 'unknown' && structure.isOnMotorway && (plan.convoy?.heightM ?? 0) <= MOTORWAY_CLEARANCE_M;
  if (mayBeInSeries && alerts.some(({ stage }) => stage === 'series')) return ['series'];
  return structure.distanceAlongM < MIN_LEADS_M.far ? ['near'] : ['far', 'near'];
}

export function auditDrive(plan: RoutePlan, fixes: SimulatedFix[]): DriveFinding[] {
  const events = replayTrace(plan, fixes);
  const trueDistancesM = new Map(
    fixes.map((fix) => [(fix.timestampMs - fixes[0].timestampMs) / 1_000, fix.trueDistanceAlongM]),
  );
  const getTrueDistanceM = ({ elapsedTimeS }: ReplayEvent): number => Math.round(trueDistancesM.get(elapsedTimeS) ?? 0);
  const findings: DriveFinding[] = events
    .filter(({ type }) => type === 'offRoute')
    .map((event) => ({ kind: 'falseOffRoute', description: `at ${getTrueDistanceM(event)} m` }));

  for (const structure of plan.structures) {
    const { id, distanceAlongM } = structure;
    const alerts = events.filter(
      (event) => event.type === 'structureAlert' && event.structureId === id && event.distanceAlongM === distanceAlongM,
    );
    const listLeadsM = (stage: string): number[] =>
      alerts.filter((alert) => alert.stage === stage).map((alert) => distanceAlongM - getTrueDistanceM(alert));
    for (const stage of listExpectedStages(plan, structure, alerts)) {
      const leadsM = listLeadsM(stage);
      const description = `${stage} alert of ${id} at ${distanceAlongM} m, given at [${leadsM}] m`;
      if (leadsM.length > 1) findings.push({ kind: 'duplicateAlert', description });
      // A limit that resumes is announced with its first stretch, whose near alert can be early enough for a far one.
      const candidateLeadsM = stage === 'far' ? [...leadsM, ...listLeadsM('near')] : leadsM;
      const isInTime = candidateLeadsM.some(
        (leadM) => leadM >= Math.min(MIN_LEADS_M[stage], distanceAlongM - FIRST_MATCH_DISTANCE_M),
      );
      if (!isInTime) findings.push({ kind: 'missedAlert', description });
    }
  }
  return findings;
}
