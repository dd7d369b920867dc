import { languageSchema, type Language } from '@gabarit/core/schemas/user';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  language: languageSchema,
  theme: z.enum(THEME_PREFERENCES),
  isVoiceEnabled: z.boolean(),
  farAlertDistanceM: z.number().positive(),
  nearAlertDistanceM: z.number().positive(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Omit<Settings, 'language'> = {
  theme: 'system',
  isVoiceEnabled: true,
  farAlertDistanceM: 1_000,
  nearAlertDistanceM: 300,
};

export function createSettingsStore(storage: KeyValueStorage, language: Language): PersistedStore<Settings> {
  return createPersistedStore(
    storage,
    { name: 'settings', version: 1, schema: settingsSchema },
    { ...DEFAULT_SETTINGS, language },
  );
}
