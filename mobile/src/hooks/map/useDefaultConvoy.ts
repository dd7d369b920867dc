import type { Convoy } from '@gabarit/core/schemas/convoy';
import { useStore } from 'zustand';
import { useAccount } from '../useServices';

/** The convoy to compare with outside a route: the last one entered, or else the first saved profile. */
export function useDefaultConvoy(): Convoy | null {
  return useStore(
    useAccount().convoyProfiles,
    ({ lastConvoy, profiles }) => lastConvoy ?? profiles.at(0)?.convoy ?? null,
  );
}
