import type { RouteCheck, RouteTeSection } from '../schemas/routeCheck';
import type { Prescription } from '../schemas/teSection';
import { compareRouteOrder } from './routeOrder';

export type NetworkEntry = { distanceAlongM: number } & (
  { type: 'section'; section: RouteTeSection } | { type: 'prescription'; prescription: Prescription }
);

/** The TE sections in route order, with each prescription once, where a section or a structure first imposes it. */
export function listNetworkEntries({ teSections, structures, prescriptions }: RouteCheck): NetworkEntry[] {
  const firstDistancesM = new Map<string, number>();
  for (const { prescriptionIds = [], distanceAlongM } of [...teSections, ...structures]) {
    for (const id of prescriptionIds)
      firstDistancesM.set(id, Math.min(distanceAlongM, firstDistancesM.get(id) ?? Infinity));
  }
  return [
    ...teSections.map((section): NetworkEntry => ({
      type: 'section',
      section,
      distanceAlongM: section.distanceAlongM,
    })),
    ...prescriptions.map((prescription): NetworkEntry => ({
      type: 'prescription',
      prescription,
      distanceAlongM: firstDistancesM.get(prescription.id) ?? 0,
    })),
  ].sort(compareRouteOrder);
}
