import { convoySchema } from '@gabarit/core/schemas/convoy';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

const convoyProfileSchema = z.object({ id: z.string(), name: z.string(), convoy: convoySchema });
export type ConvoyProfile = z.infer<typeof convoyProfileSchema>;

const convoyProfilesSchema = z.object({
  profiles: z.array(convoyProfileSchema),
  /** The convoy last entered in the editor, which Structure detail draws when it is opened outside a route. */
  lastConvoy: convoySchema.nullable(),
});
export type ConvoyProfiles = z.infer<typeof convoyProfilesSchema>;

export function createConvoyProfileStore(storage: KeyValueStorage): PersistedStore<ConvoyProfiles> {
  return createPersistedStore(
    storage,
    { name: 'convoyProfiles', version: 1, schema: convoyProfilesSchema },
    { profiles: [], lastConvoy: null },
  );
}
