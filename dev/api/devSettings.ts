import { fileURLToPath } from 'node:url';
import { parseSettings, serverSettingsSchema } from '@gabarit/backend/config/settings';
import type { z } from 'zod';

export type DevSettings = z.infer<typeof serverSettingsSchema>;

export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  return parseSettings(serverSettingsSchema, {
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/gabarit_dev',
    DATA_DIRECTORY: environment.DATA_DIRECTORY || fileURLToPath(new URL('../../.data', import.meta.url)),
  });
}
