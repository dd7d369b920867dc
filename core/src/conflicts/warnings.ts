import { compareRouteOrder } from '../routes/routeOrder';
import type { Convoy } from '../schemas/convoy';
import type { RouteCheck, RouteWarning } from '../schemas/routeCheck';

const TOLL_LANE_WIDTH_M = 3;

/** The warnings that concern `convoy`, in route order: a toll plaza matters only to a convoy wider than its lanes. */
export function selectWarnings(
  { warnings, tollPlazas }: Pick<RouteCheck, 'warnings' | 'tollPlazas'>,
  convoy: Convoy | null,
): RouteWarning[] {
  if (!tollPlazas) return warnings;
  const otherWarnings = warnings.filter(({ code }) => code !== 'TOLL_PLAZA');
  if (!convoy || convoy.widthM <= TOLL_LANE_WIDTH_M) return otherWarnings;
  return [...otherWarnings, ...tollPlazas].sort(compareRouteOrder);
}
