import { fileURLToPath } from 'node:url';
import { httpSettingsSchema, parseSettings, storageSettingsSchema } from '@gabarit/backend/config/settings';
import type { z } from 'zod';

const devSettingsSchema = storageSettingsSchema.extend(httpSettingsSchema.shape);
export type DevSettings = z.infer<typeof devSettingsSchema>;

export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  return parseSettings(devSettingsSchema, {
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/gabarit_dev',
    DATA_DIRECTORY: environment.DATA_DIRECTORY || fileURLToPath(new URL('../../.data', import.meta.url)),
  });
}
