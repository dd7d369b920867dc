import { compareSeverities } from '../conflicts/severity';
import type { RouteCheck, RouteReport, RouteStructure } from '../schemas/routeCheck';
import type { Prescription } from '../schemas/teSection';
import { indexByPass, isConflict } from './alertTargets';
import { createTargetAlert } from './announceCues';
import type { Announcement } from './guidanceEvent';
import type { GuidanceRoute } from './guidanceRoute';

/** The differences between two checks of one geometry. */
export interface CheckChanges {
  /** Conflicts that are new, more severe or tighter. */
  worsenedConflicts: RouteStructure[];
  resolvedConflicts: RouteStructure[];
  newReports: RouteReport[];
  newPrescriptions: Prescription[];
}

function hasWorsened(structure: RouteStructure, previous: RouteStructure | undefined): boolean {
  if (!previous) return true;
  const severityOrder = compareSeverities(structure.severity, previous.severity);
  if (severityOrder !== 0) return severityOrder < 0;
  return (structure.margins.at(0)?.margin ?? 0) < (previous.margins.at(0)?.margin ?? 0);
}

function listAddedEntries<Entry extends { id: string }>(previousEntries: Entry[], entries: Entry[]): Entry[] {
  const previousIds = new Set(previousEntries.map(({ id }) => id));
  return entries.filter(({ id }) => !previousIds.has(id));
}

export function compareChecks(previous: RouteCheck, current: RouteCheck): CheckChanges {
  const previousPasses = indexByPass(previous.structures);
  return {
    worsenedConflicts: [...indexByPass(current.structures)]
      .filter(([passKey, structure]) => isConflict(structure) && hasWorsened(structure, previousPasses.get(passKey)))
      .map(([, structure]) => structure),
    resolvedConflicts: listAddedEntries(current.structures.filter(isConflict), previous.structures.filter(isConflict)),
    newReports: listAddedEntries(previous.reports, current.reports),
    newPrescriptions: listAddedEntries(previous.prescriptions, current.prescriptions),
  };
}

/**
 * Announces what appeared on the route ahead while driving, however far, so that the driver can still choose where
 * to stop. Within the far alert distance, the route's own cues announce it.
 */
export function announceChanges(route: GuidanceRoute, previousCheck: RouteCheck, progressM: number): Announcement[] {
  const { worsenedConflicts, newReports } = compareChecks(previousCheck, route.plan);
  const conflictAlerts = route.targets
    .filter(({ structure, isInsideLimit }) => !isInsideLimit && worsenedConflicts.includes(structure))
    .map((target) => createTargetAlert('update', target));
  const reportAlerts = newReports.map((report): Announcement => {
    const { distanceAlongM } = report;
    return { type: 'reportAlert', report, isNew: true, distanceAlongM, expiryDistanceAlongM: distanceAlongM };
  });
  return [...conflictAlerts, ...reportAlerts].filter(
    ({ distanceAlongM }) => distanceAlongM - progressM > route.alertDistances.farAlertDistanceM,
  );
}
