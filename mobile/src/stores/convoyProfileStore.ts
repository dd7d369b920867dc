import { convoySchema } from '@gabarit/core/schemas/convoy';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

export const MAX_PROFILE_NAME_LENGTH = 40;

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

/** Adds `profile`, or replaces the one with its ID. The profiles stay sorted by name. */
export function saveConvoyProfile(store: PersistedStore<ConvoyProfiles>, profile: ConvoyProfile): Promise<void> {
  const profiles = [...store.getState().profiles.filter(({ id }) => id !== profile.id), profile];
  return store.saveState({ profiles: profiles.sort((left, right) => left.name.localeCompare(right.name)) });
}

export function deleteConvoyProfile(store: PersistedStore<ConvoyProfiles>, profileId: string): Promise<void> {
  return store.saveState({ profiles: store.getState().profiles.filter(({ id }) => id !== profileId) });
}
