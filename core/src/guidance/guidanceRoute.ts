import { indexLine, type IndexedLine } from '../geometry/indexedLine';
import type { RouteStructure } from '../schemas/routeCheck';
import type { RoutePlan } from '../schemas/routePlan';
import { listAlertTargets, listDistinctRedTargets, type AlertTarget } from './alertTargets';
import type { Cue } from './guidanceEvent';
import { listManeuverCues } from './maneuverCues';
import { listPrescriptionCues, listReportCues, listWarningCues } from './noticeCues';
import { StretchIndex, type Stretch } from './stretch';
import { DEFAULT_ALERT_DISTANCES, listLastJunctionCues, listStructureCues, type AlertDistances } from './structureCues';
import { listTunnelStretches } from './tunnels';

export interface PlannedRoute {
  plan: RoutePlan;
  line: IndexedLine;
}

/** A plan with everything that guidance derives from it once, before the first fix. */
export interface GuidanceRoute extends PlannedRoute {
  alertDistances: AlertDistances;
  targets: AlertTarget[];
  tunnels: Stretch[];
  cues: StretchIndex<Cue>;
  /** Each red target, over the stretch in which its alert repeats. */
  repeatedTargets: StretchIndex<AlertTarget>;
  structureExits: StretchIndex<RouteStructure>;
}

/** Pass the `line` of an earlier route with the same geometry to avoid indexing it again. */
export function prepareGuidanceRoute(
  plan: RoutePlan,
  alertDistances: AlertDistances = DEFAULT_ALERT_DISTANCES,
  line: IndexedLine = indexLine(plan.geometry.coordinates),
): GuidanceRoute {
  const targets = listAlertTargets(plan.structures);
  const tunnels = listTunnelStretches(plan.structures);
  const cues = [
    ...listStructureCues(targets, plan.convoy, alertDistances, tunnels),
    ...listLastJunctionCues(targets, tunnels),
    ...listManeuverCues(plan, tunnels),
    ...listReportCues(plan.reports, alertDistances.farAlertDistanceM, tunnels),
    ...listWarningCues(plan.warnings, alertDistances.farAlertDistanceM, tunnels),
    ...listPrescriptionCues(plan.teSections),
  ];
  return {
    plan,
    line,
    alertDistances,
    targets,
    tunnels,
    cues: new StretchIndex(cues, (cue) => ({
      startM: cue.triggerDistanceAlongM,
      endM: cue.announcement.expiryDistanceAlongM,
    })),
    repeatedTargets: new StretchIndex(listDistinctRedTargets(targets), ({ distanceAlongM }) => ({
      startM: distanceAlongM - alertDistances.nearAlertDistanceM,
      endM: distanceAlongM,
    })),
    structureExits: new StretchIndex(plan.structures, ({ exitDistanceAlongM }) => ({
      startM: exitDistanceAlongM,
      endM: exitDistanceAlongM,
    })),
  };
}
