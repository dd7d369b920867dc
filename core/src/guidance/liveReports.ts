import { assessStructure, STRUCTURE_BUFFER_M } from '../conflicts/severity';
import { findPasses, type IndexedLine } from '../geometry/indexedLine';
import { compareRouteOrder } from '../routes/routeOrder';
import type { Report } from '../schemas/report';
import { routeStructureSchema, type RouteReport, type RouteStructure } from '../schemas/routeCheck';
import type { RoutePlan } from '../schemas/routePlan';

/** The reports of one structure are made within this distance of each other. */
const MAX_REPORT_SPREAD_M = 250;

/** A report counts on each pass within 25 m. One made farther away counts where the route meets its structure. */
function projectReport(plan: RoutePlan, line: IndexedLine, report: Report): RouteReport[] {
  const nearbyPasses = findPasses(line, report.location.coordinates, STRUCTURE_BUFFER_M);
  const passes = nearbyPasses.length > 0 ? nearbyPasses : plan.structures.filter(({ id }) => id === report.structureId);
  return passes.map(({ distanceAlongM }) => ({ ...report, distanceAlongM: Math.round(distanceAlongM) }));
}

function getMeasuredStructureId(report: Report): string {
  return report.structureId ?? report.id;
}

function createCommunityStructure(report: RouteReport): RouteStructure {
  return routeStructureSchema.parse({
    id: getMeasuredStructureId(report),
    type: 'other',
    location: report.location,
    source: 'community',
    updatedAt: report.createdAt,
    severity: 'none',
    distanceAlongM: report.distanceAlongM,
    exitDistanceAlongM: report.distanceAlongM,
    lastJunctionDistanceAlongM: null,
  });
}

function isSamePass(left: RouteStructure, right: RouteStructure): boolean {
  return left.id === right.id && Math.abs(left.distanceAlongM - right.distanceAlongM) <= MAX_REPORT_SPREAD_M;
}

/**
 * Replaces a plan's reports with those of `reports` that lie on it. A measurement that the plan's check has not seen
 * is added to its structure, where it can only worsen the severity.
 */
export function applyLiveReports(plan: RoutePlan, line: IndexedLine, reports: Report[]): RoutePlan {
  const routeReports = reports.flatMap((report) => projectReport(plan, line, report)).sort(compareRouteOrder);
  const measuredReports = routeReports.filter(
    (report) => report.measurements.length > 0 && !plan.reports.some(({ id }) => id === report.id),
  );
  const knownIds = new Set([...plan.structures, ...plan.adjacentStructures].map(({ id }) => id));
  const newStructures = measuredReports
    .filter((report) => !knownIds.has(getMeasuredStructureId(report)))
    .map(createCommunityStructure)
    .filter((structure, _index, candidates) => structure === candidates.find((other) => isSamePass(other, structure)));

  const structures = [...plan.structures, ...newStructures].sort(compareRouteOrder).map((structure) => {
    const ownReports = measuredReports.filter((report) => getMeasuredStructureId(report) === structure.id);
    if (ownReports.length === 0) return structure;
    const measurements = [...ownReports.flatMap((report) => report.measurements), ...structure.measurements];
    return { ...structure, measurements, ...assessStructure({ ...structure, measurements }, plan.convoy) };
  });
  return { ...plan, structures, reports: routeReports };
}
