import { measureLine, sliceLine } from '../geometry/measuredLine';
import { toLineString } from '../geometry/position';
import type { RouteStructure } from '../schemas/routeCheck';
import type { Maneuver, RoutePlan } from '../schemas/routePlan';
import { getRemainingDurationS } from './guidanceProgress';
import type { PlannedRoute } from './guidanceRoute';
import { getDurationAlongS } from './maneuverCues';
import type { RejoinCandidate } from './rejoin';

/** Distances along a route are rounded to the meter. */
const JOINT_TOLERANCE_M = 2;

interface Joint {
  /** The joint's distance along the planned route. */
  plannedM: number;
  /** Converts a distance along the planned route into one along the spliced route. */
  shiftM: number;
  /** From this distance along the spliced route, it runs on the planned line. */
  detourLengthM: number;
}

function shiftRemainingEntries<Entry extends { distanceAlongM: number; exitDistanceAlongM?: number }>(
  entries: Entry[],
  { plannedM, shiftM }: Joint,
): Entry[] {
  return entries
    .filter((entry) => (entry.exitDistanceAlongM ?? entry.distanceAlongM) >= plannedM - JOINT_TOLERANCE_M)
    .map((entry) => ({
      ...entry,
      distanceAlongM: Math.max(plannedM, entry.distanceAlongM) + shiftM,
      ...(entry.exitDistanceAlongM !== undefined && { exitDistanceAlongM: entry.exitDistanceAlongM + shiftM }),
    }));
}

/** A structure that spans the joint is in both lists, and becomes one pass. */
function spliceStructures(
  rejoinStructures: RouteStructure[],
  plannedStructures: RouteStructure[],
  joint: Joint,
): RouteStructure[] {
  const { plannedM, shiftM, detourLengthM } = joint;
  const structures = rejoinStructures.map((structure) => ({ ...structure }));
  const openPasses = structures.filter((pass) => pass.exitDistanceAlongM >= plannedM + shiftM - JOINT_TOLERANCE_M);
  for (const structure of shiftRemainingEntries(plannedStructures, joint)) {
    const junctionM = structure.lastJunctionDistanceAlongM;
    const overheadDistancesAlongM = structure.overheadDistancesAlongM
      .filter((overheadM) => overheadM > plannedM)
      .map((overheadM) => overheadM + shiftM);
    const openPass = openPasses.find(({ id }) => id === structure.id);
    if (openPass && structure.distanceAlongM <= plannedM + shiftM + JOINT_TOLERANCE_M) {
      openPass.exitDistanceAlongM = structure.exitDistanceAlongM;
      openPass.overheadDistancesAlongM = [...openPass.overheadDistancesAlongM, ...overheadDistancesAlongM];
    } else {
      const lastJunctionDistanceAlongM =
        junctionM !== null && junctionM + shiftM >= detourLengthM ? junctionM + shiftM : null;
      structures.push({ ...structure, overheadDistancesAlongM, lastJunctionDistanceAlongM });
    }
  }
  return structures;
}

function spliceManeuvers(rejoinPlan: RoutePlan, plan: RoutePlan, joint: Joint, durationS: number): Maneuver[] {
  const retimedManeuvers = plan.maneuvers
    .filter(({ type }) => type !== 'depart')
    .map((maneuver) => ({
      ...maneuver,
      durationAlongS: getDurationAlongS(plan, maneuver) + durationS - plan.durationS,
    }));
  return [
    ...rejoinPlan.maneuvers.filter(({ type }) => type !== 'arrive'),
    ...shiftRemainingEntries(retimedManeuvers, joint),
  ];
}

/** A new plan: the rejoin route, then the planned route from where they meet, with its vias and its check. */
export function splicePlan(
  { plan, line }: PlannedRoute,
  { plan: rejoinPlan, targetDistanceAlongM }: RejoinCandidate,
  detourLengthM: number,
): RoutePlan {
  const rejoinCoordinates = rejoinPlan.geometry.coordinates;
  const joint = {
    plannedM: targetDistanceAlongM,
    shiftM: measureLine(rejoinCoordinates).lengthM - targetDistanceAlongM,
    detourLengthM,
  };
  const durationS = rejoinPlan.durationS + getRemainingDurationS(plan, targetDistanceAlongM);
  const prescriptions = [...rejoinPlan.prescriptions, ...plan.prescriptions];
  return {
    ...plan,
    geometry: toLineString([...rejoinCoordinates, ...sliceLine(line, targetDistanceAlongM, line.lengthM).slice(1)]),
    distanceM: line.lengthM + joint.shiftM,
    durationS,
    snappedPoints: [rejoinPlan.snappedPoints[0], ...shiftRemainingEntries(plan.snappedPoints.slice(1), joint)],
    maneuvers: spliceManeuvers(rejoinPlan, plan, joint, durationS),
    structures: spliceStructures(rejoinPlan.structures, plan.structures, joint),
    adjacentStructures: [...rejoinPlan.adjacentStructures, ...shiftRemainingEntries(plan.adjacentStructures, joint)],
    teSections: [...rejoinPlan.teSections, ...shiftRemainingEntries(plan.teSections, joint)],
    prescriptions: [...new Map(prescriptions.map((prescription) => [prescription.id, prescription])).values()],
    reports: [...rejoinPlan.reports, ...shiftRemainingEntries(plan.reports, joint)],
    warnings: [...rejoinPlan.warnings, ...shiftRemainingEntries(plan.warnings, joint)],
    tollPlazas: undefined,
  };
}
