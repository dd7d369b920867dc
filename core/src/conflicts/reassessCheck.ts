import { getEligibleNetworks } from '../regulation/networks';
import type { Convoy } from '../schemas/convoy';
import type { RouteCheck, RouteTeSection } from '../schemas/routeCheck';
import { assessStructure } from './severity';
import { selectWarnings } from './warnings';

/** The length of a route that follows no TE network admitting `convoy`. `teSections` is in route order. */
export function getOffNetworkDistanceM(teSections: RouteTeSection[], convoy: Convoy, routeDistanceM: number): number {
  const eligibleNetworks = getEligibleNetworks(convoy);
  let coveredDistanceM = 0;
  let coveredUntilM = 0;
  for (const section of teSections) {
    if (section.relation !== 'followed' || !eligibleNetworks.includes(section.category)) continue;
    coveredDistanceM += Math.max(0, section.exitDistanceAlongM - Math.max(section.distanceAlongM, coveredUntilM));
    coveredUntilM = Math.max(coveredUntilM, section.exitDistanceAlongM);
  }
  return Math.max(0, Math.round(routeDistanceM - coveredDistanceM));
}

/** Recomputes a check's severities, warnings and off-network distance for another convoy, without the road graph. */
export function reassessCheck(check: RouteCheck, convoy: Convoy | null, routeDistanceM: number): RouteCheck {
  return {
    ...check,
    convoy,
    structures: check.structures.map((structure) => ({ ...structure, ...assessStructure(structure, convoy) })),
    warnings: selectWarnings(check, convoy),
    offNetworkDistanceM: convoy && getOffNetworkDistanceM(check.teSections, convoy, routeDistanceM),
  };
}
