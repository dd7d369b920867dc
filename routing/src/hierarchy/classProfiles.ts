import { isDeepStrictEqual } from 'node:util';
import { MOTORWAY_CLEARANCE_M, SIGNING_HEIGHT_M } from '@gabarit/core/conflicts/severity';
import type { ConvoyCategory } from '@gabarit/core/regulation/networks';
import { CONVOY_RANGES } from '@gabarit/core/schemas/convoy';
import { TE_CATEGORIES, type TeCategory } from '@gabarit/core/schemas/teSection';
import { getNetworkMask } from '../graph/networkMask';
import { BASE_PROFILE, type CostProfile } from '../search/costProfile';

/** Above each of these heights, unknown clearances are penalized on more roads. */
const ABOVE_SIGNING_M = SIGNING_HEIGHT_M + 0.001;
const ABOVE_MOTORWAY_M = MOTORWAY_CLEARANCE_M + 0.001;

const NETWORKS_ABOVE_48_T: TeCategory[] = ['TE72', 'TE94', 'TE120'];

/** A class is given by its smallest convoy, and by every network that may admit one of its convoys. */
interface ConvoyClass {
  heightM: number;
  weightT: number;
  category: ConvoyCategory;
  networks: readonly TeCategory[];
}

/**
 * A convoy uses the last class that it belongs to. The weights lie just above the usual limits: 19 and 26 t on signs,
 * and 48 t on TE structures. A search settles many times more labels when its hierarchy ignores a frequent limit.
 */
const CONVOY_CLASSES: ConvoyClass[] = [
  { heightM: 3, weightT: 20, category: 1, networks: TE_CATEGORIES },
  { heightM: 4, weightT: 27, category: 1, networks: TE_CATEGORIES },
  { heightM: 4, weightT: 49, category: 2, networks: NETWORKS_ABOVE_48_T },
  { heightM: ABOVE_SIGNING_M, weightT: 27, category: 1, networks: TE_CATEGORIES },
  { heightM: ABOVE_SIGNING_M, weightT: 49, category: 2, networks: NETWORKS_ABOVE_48_T },
  { heightM: ABOVE_MOTORWAY_M, weightT: 20, category: 1, networks: TE_CATEGORIES },
  { heightM: ABOVE_MOTORWAY_M, weightT: 49, category: 2, networks: NETWORKS_ABOVE_48_T },
  { heightM: ABOVE_MOTORWAY_M, weightT: 49, category: 3, networks: NETWORKS_ABOVE_48_T },
  { heightM: ABOVE_MOTORWAY_M, weightT: 49, category: 3, networks: [] },
  { heightM: 5, weightT: 49, category: 3, networks: NETWORKS_ABOVE_48_T },
];

/** The distinct profiles to build a hierarchy for: 12 at most, the base profile first. */
export function listClassProfiles(availableNetworkMask: number): CostProfile[] {
  const { lengthM, widthM, axles } = CONVOY_RANGES;
  const smallestConvoy = { lengthM: lengthM.min, widthM: widthM.min, axles: axles.max };
  const profiles = [
    BASE_PROFILE,
    { ...BASE_PROFILE, networkMask: availableNetworkMask },
    ...CONVOY_CLASSES.map(({ heightM, weightT, category, networks }) => ({
      category,
      networkMask: getNetworkMask(networks) & availableNetworkMask,
      convoy: { ...smallestConvoy, heightM, weightT },
    })),
  ];
  return profiles.filter(
    (profile, index) => profiles.findIndex((other) => isDeepStrictEqual(profile, other)) === index,
  );
}
