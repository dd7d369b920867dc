import { getConvoyValue } from '@gabarit/core/conflicts/margin';
import { getConvoyCategory, getEligibleNetworks, type ConvoyCategory } from '@gabarit/core/regulation/networks';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import { DIMENSIONS } from '@gabarit/core/schemas/routeCheck';
import type { RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import { getNetworkMask } from '../graph/networkMask';

/** Everything that the cost of an arc depends on. */
export interface CostProfile {
  category: ConvoyCategory;
  /** The TE networks to prefer; 0 for no preference. */
  networkMask: number;
  /** Null ignores limits and unknown clearances. */
  convoy: Convoy | null;
}

export const BASE_PROFILE: CostProfile = { category: 1, networkMask: 0, convoy: null };

export function getRequestProfile(
  { convoy, avoidConflicts }: RoutePlanRequest,
  availableNetworkMask: number,
): CostProfile {
  if (!convoy) return BASE_PROFILE;
  return {
    category: getConvoyCategory(convoy),
    networkMask: getNetworkMask(getEligibleNetworks(convoy)) & availableNetworkMask,
    convoy: avoidConflicts ? convoy : null,
  };
}

/** Whether no arc costs more under `bound` than under `profile`. */
export function isLowerBound(bound: CostProfile, profile: CostProfile): boolean {
  return (
    bound.category <= profile.category && boundsNetworks(bound, profile) && boundsConvoy(bound.convoy, profile.convoy)
  );
}

function boundsNetworks(bound: CostProfile, { networkMask }: CostProfile): boolean {
  // Without a preference, a convoy pays for the unknown clearances that a preferred network is exempt from.
  if (bound.networkMask === 0) return networkMask === 0 || bound.convoy === null;
  return networkMask !== 0 && (networkMask & ~bound.networkMask) === 0;
}

function boundsConvoy(bound: Convoy | null, convoy: Convoy | null): boolean {
  if (!bound || !convoy) return !bound;
  return DIMENSIONS.every((dimension) => getConvoyValue(bound, dimension) <= getConvoyValue(convoy, dimension));
}
