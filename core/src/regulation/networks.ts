import type { Convoy } from '../schemas/convoy';
import { TE_CATEGORIES, type TeCategory } from '../schemas/teSection';

export type ConvoyCategory = 1 | 2 | 3;

export const MAX_NETWORK_AXLE_LOAD_T = 12;

/** Arrêté of 4 May 2006, article 9 bis. */
const NETWORK_LIMITS: Record<TeCategory, { maxCategory: ConvoyCategory; maxWeightT: number }> = {
  '1TE': { maxCategory: 1, maxWeightT: 48 },
  '2TE48': { maxCategory: 2, maxWeightT: 48 },
  TE72: { maxCategory: 3, maxWeightT: 72 },
  TE94: { maxCategory: 3, maxWeightT: 94 },
  TE120: { maxCategory: 3, maxWeightT: 120 },
};

/** The worst of length, width and weight decides. Height plays no part. */
export function getConvoyCategory({ lengthM, widthM, weightT }: Convoy): ConvoyCategory {
  if (lengthM <= 20 && widthM <= 3 && weightT <= 48) return 1;
  if (lengthM <= 25 && widthM <= 4 && weightT <= 72) return 2;
  return 3;
}

export function getEligibleNetworks(convoy: Convoy): TeCategory[] {
  if (convoy.weightT > convoy.axles * MAX_NETWORK_AXLE_LOAD_T) return [];
  const category = getConvoyCategory(convoy);
  return TE_CATEGORIES.filter((network) => {
    const { maxCategory, maxWeightT } = NETWORK_LIMITS[network];
    return category <= maxCategory && convoy.weightT <= maxWeightT;
  });
}
