import { positionSchema } from '@gabarit/core/schemas/geometry';
import { TE_CATEGORIES } from '@gabarit/core/schemas/teSection';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

const mapPreferencesSchema = z.object({
  /** The home map's last region. Other maps and the structure search start from it. */
  camera: z.object({ center: positionSchema, zoom: z.number() }),
  teCategories: z.array(z.enum(TE_CATEGORIES)),
  showsReports: z.boolean(),
});
export type MapPreferences = z.infer<typeof mapPreferencesSchema>;

const FRANCE_CAMERA: MapPreferences['camera'] = { center: [2.5, 46.6], zoom: 5.2 };

export function createMapPreferencesStore(storage: KeyValueStorage): PersistedStore<MapPreferences> {
  return createPersistedStore(
    storage,
    { name: 'mapPreferences', version: 1, schema: mapPreferencesSchema },
    { camera: FRANCE_CAMERA, teCategories: [...TE_CATEGORIES], showsReports: true },
  );
}
