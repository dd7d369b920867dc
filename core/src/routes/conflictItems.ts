import { assessStructure } from '../conflicts/severity';
import type { LatLng } from '../schemas/geometry';
import type { RouteContent } from '../schemas/route';
import type { AssessedStructure, RouteCheck, RouteReport, RouteStructure, RouteWarning } from '../schemas/routeCheck';
import { compareRouteOrder } from './routeOrder';

/** Structures that start collapsed under one row. */
export type StructureGroup = 'unknown' | 'levelCrossings' | 'others' | 'avoided' | 'adjacent';

export type ConflictItem = { key: string } & (
  | { type: 'routeStructure'; structure: RouteStructure }
  | { type: 'offRouteStructure'; structure: AssessedStructure }
  | { type: 'group'; group: StructureGroup; count: number; isExpanded: boolean }
  | { type: 'warning'; warning: RouteWarning }
  | { type: 'report'; report: RouteReport }
  | { type: 'avoidLocation'; location: LatLng; number: number }
);

function classifyStructure({ severity, subtype }: RouteStructure): StructureGroup | 'red' | 'amber' {
  if (severity !== 'none') return severity;
  return subtype === 'levelCrossing' ? 'levelCrossings' : 'others';
}

function listRouteStructures(check: RouteCheck, group: StructureGroup | 'red' | 'amber'): ConflictItem[] {
  return check.structures
    .filter((structure) => classifyStructure(structure) === group)
    .map((structure) => ({ key: `${structure.id}:${structure.distanceAlongM}`, type: 'routeStructure', structure }));
}

function listOffRouteStructures(structures: AssessedStructure[], group: StructureGroup): ConflictItem[] {
  return structures.map((structure, index) => ({ key: `${group}:${index}`, type: 'offRouteStructure', structure }));
}

/** The rows of the Conflicts tab: the worst first, and each kind in route order. */
export function listConflictItems(
  route: Pick<RouteContent, 'searchWarnings' | 'avoidLocations' | 'avoidedStructures'>,
  check: RouteCheck,
  expandedGroups: StructureGroup[],
): ConflictItem[] {
  function listGroup(group: StructureGroup, items = listRouteStructures(check, group)): ConflictItem[] {
    if (items.length === 0) return [];
    const isExpanded = expandedGroups.includes(group);
    return [{ key: group, type: 'group', group, count: items.length, isExpanded }, ...(isExpanded ? items : [])];
  }

  const warnings = [...route.searchWarnings, ...check.warnings].sort(compareRouteOrder);
  const avoidedStructures = route.avoidedStructures.map((structure) => ({
    ...structure,
    ...assessStructure(structure, check.convoy),
  }));
  return [
    ...listRouteStructures(check, 'red'),
    ...listRouteStructures(check, 'amber'),
    ...listGroup('unknown'),
    ...warnings.map((warning, index): ConflictItem => ({ key: `warning:${index}`, type: 'warning', warning })),
    ...listGroup('levelCrossings'),
    ...check.reports.map((report): ConflictItem => ({
      key: `${report.id}:${report.distanceAlongM}`,
      type: 'report',
      report,
    })),
    ...listGroup('others'),
    ...route.avoidLocations.map((location, index): ConflictItem => ({
      key: `avoidLocation:${index}`,
      type: 'avoidLocation',
      location,
      number: index + 1,
    })),
    ...listGroup('avoided', listOffRouteStructures(avoidedStructures, 'avoided')),
    ...listGroup('adjacent', listOffRouteStructures(check.adjacentStructures, 'adjacent')),
  ];
}
