import { compareSeverities } from '../conflicts/severity';
import type { RouteReport, RouteStructure } from '../schemas/routeCheck';
import type { Maneuver, RoutePlan } from '../schemas/routePlan';
import type { Prescription } from '../schemas/teSection';
import { isConflict, type AlertTarget } from './alertTargets';
import { listRepeatingTargets } from './announceCues';
import type { GuidanceRoute } from './guidanceRoute';
import type { GuidanceState } from './guidanceState';
import { getDurationAlongS, getManeuverEndM } from './maneuverCues';
import { PRESCRIPTION_LEAD_M } from './noticeCues';

/** What the Navigation screen shows. */
export interface GuidanceProgress {
  remainingDistanceM: number;
  remainingDurationS: number;
  /** The next maneuver and, unless that is the arrival, the one after. */
  nextManeuvers: Maneuver[];
  /** The worst conflict within the far alert distance or being driven through; otherwise the next structure. */
  featuredTarget: AlertTarget | null;
  isFeaturedTargetRepeating: boolean;
  /** The worst other structure within the far alert distance, which a long conflict would otherwise hide. */
  secondaryTarget: AlertTarget | null;
  /** The structures that the route has not exited yet. */
  structuresAhead: RouteStructure[];
  reportsAhead: RouteReport[];
  currentPrescriptions: Prescription[];
}

/** Interpolates between maneuvers, so that a slow town ahead counts for more than its length. */
export function getRemainingDurationS(plan: RoutePlan, distanceAlongM: number): number {
  const nextIndex = plan.maneuvers.findIndex((maneuver) => maneuver.distanceAlongM > distanceAlongM);
  if (nextIndex < 1) return plan.durationS * Math.max(0, 1 - distanceAlongM / Math.max(1, plan.distanceM));
  const [previous, next] = plan.maneuvers.slice(nextIndex - 1, nextIndex + 1);
  const ratio = (distanceAlongM - previous.distanceAlongM) / (next.distanceAlongM - previous.distanceAlongM);
  const elapsedTimeS = (1 - ratio) * getDurationAlongS(plan, previous) + ratio * getDurationAlongS(plan, next);
  return Math.max(0, plan.durationS - elapsedTimeS);
}

function listNextManeuvers({ plan, line }: GuidanceRoute, progressM: number): Maneuver[] {
  const turns = plan.maneuvers.filter(
    (maneuver) => maneuver.type !== 'depart' && maneuver.type !== 'arrive' && getManeuverEndM(maneuver) >= progressM,
  );
  const arrival: Maneuver = { type: 'arrive', distanceAlongM: line.lengthM, roadName: null };
  return [...turns, arrival].slice(0, 2);
}

function findFeaturedTarget({ targets, alertDistances }: GuidanceRoute, progressM: number): AlertTarget | null {
  const isEntered = (target: AlertTarget): boolean => target.distanceAlongM < progressM;
  const conflictTargets = targets
    .filter(
      ({ structure, distanceAlongM, exitDistanceAlongM }) =>
        exitDistanceAlongM >= progressM &&
        distanceAlongM - progressM <= alertDistances.farAlertDistanceM &&
        isConflict(structure),
    )
    .sort(
      (left, right) =>
        compareSeverities(left.structure.severity, right.structure.severity) ||
        Number(isEntered(left)) - Number(isEntered(right)),
    );
  return conflictTargets.at(0) ?? targets.find((target) => !isEntered(target)) ?? null;
}

function findSecondaryTarget(
  { targets, alertDistances }: GuidanceRoute,
  progressM: number,
  featuredTarget: AlertTarget | null,
): AlertTarget | null {
  if (!featuredTarget || !isConflict(featuredTarget.structure)) return null;
  const otherTargets = targets
    .filter(
      ({ structure, distanceAlongM }) =>
        structure !== featuredTarget.structure &&
        distanceAlongM >= progressM &&
        distanceAlongM - progressM <= alertDistances.farAlertDistanceM,
    )
    .sort((left, right) => compareSeverities(left.structure.severity, right.structure.severity));
  return otherTargets.at(0) ?? null;
}

function listCurrentPrescriptions({ teSections, prescriptions }: RoutePlan, progressM: number): Prescription[] {
  const prescriptionIds = teSections
    .filter(
      ({ relation, distanceAlongM, exitDistanceAlongM }) =>
        relation === 'followed' && distanceAlongM - PRESCRIPTION_LEAD_M <= progressM && progressM <= exitDistanceAlongM,
    )
    .flatMap((section) => section.prescriptionIds);
  return prescriptions.filter(({ id }) => prescriptionIds.includes(id));
}

export function getGuidanceProgress(route: GuidanceRoute, state: GuidanceState): GuidanceProgress {
  const { plan, line } = route;
  const progressM = state.distanceAlongM;
  const repeatingTarget = listRepeatingTargets(route, state).at(0);
  const featuredTarget = repeatingTarget ?? findFeaturedTarget(route, progressM);
  return {
    remainingDistanceM: Math.max(0, line.lengthM - progressM),
    remainingDurationS: getRemainingDurationS(plan, progressM),
    nextManeuvers: listNextManeuvers(route, progressM),
    featuredTarget,
    isFeaturedTargetRepeating: repeatingTarget !== undefined,
    secondaryTarget: findSecondaryTarget(route, progressM, featuredTarget),
    structuresAhead: plan.structures.filter(({ exitDistanceAlongM }) => exitDistanceAlongM >= progressM),
    reportsAhead: plan.reports.filter(({ distanceAlongM }) => distanceAlongM >= progressM),
    currentPrescriptions: state.status === 'offRoute' ? [] : listCurrentPrescriptions(plan, progressM),
  };
}
