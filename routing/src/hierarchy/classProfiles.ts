import { isDeepStrictEqual } from 'node:util';
import { MOTORWAY_CLEARANCE_M, SIGNING_HEIGHT_M } from '@gabarit/core/conflicts/severity';
import type { ConvoyCategory } from '@gabarit/core/regulation/networks';
import { CONVOY_RANGES } from '@gabarit/core/schemas/convoy';
import { TE_CATEGORIES, type TeCategory } from '@gabarit/core/schemas/teSection';
import { getNetworkMask } from '../graph/networkMask';
import { BASE_PROFILE, type CostProfile } from '../search/costProfile';

/** The lowest convoy of each band. Above the first, unknown clearances are penalized on more and more roads. */
const BAND_HEIGHTS_M = [3, SIGNING_HEIGHT_M + 0.001, MOTORWAY_CLEARANCE_M + 0.001];

/** Above the common traffic orders of 3.5 to 19 t. */
const CLASS_WEIGHT_T = 20;

const CONVOY_CLASSES: { category: ConvoyCategory; networks: readonly TeCategory[]; heightsM: number[] }[] = [
  { category: 1, networks: TE_CATEGORIES, heightsM: BAND_HEIGHTS_M },
  { category: 2, networks: ['2TE48', 'TE72', 'TE94', 'TE120'], heightsM: BAND_HEIGHTS_M },
  { category: 3, networks: ['TE72', 'TE94', 'TE120'], heightsM: BAND_HEIGHTS_M },
  { category: 3, networks: [], heightsM: BAND_HEIGHTS_M.slice(0, 1) },
];

/** The distinct profiles to build a hierarchy for: 12 at most, the base profile first. */
export function listClassProfiles(availableNetworkMask: number): CostProfile[] {
  const { lengthM, widthM, axles } = CONVOY_RANGES;
  const smallestConvoy = { lengthM: lengthM.min, widthM: widthM.min, weightT: CLASS_WEIGHT_T, axles: axles.max };
  const profiles = [
    BASE_PROFILE,
    { ...BASE_PROFILE, networkMask: availableNetworkMask },
    ...CONVOY_CLASSES.flatMap(({ category, networks, heightsM }) =>
      heightsM.map((heightM) => ({
        category,
        networkMask: getNetworkMask(networks) & availableNetworkMask,
        convoy: { ...smallestConvoy, heightM },
      })),
    ),
  ];
  return profiles.filter(
    (profile, index) => profiles.findIndex((other) => isDeepStrictEqual(profile, other)) === index,
  );
}
