import { resolve } from 'node:path';
import { z } from 'zod';

/** The settings of every command that uses the database and the graph snapshot. */
export const storageSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected postgres://USER:PASSWORD@HOST:PORT/DATABASE' }),
  DATA_DIRECTORY: z
    .string({ error: 'Expected the path of a writable directory' })
    .min(1)
    .transform((path) => resolve(path)),
});

export const serverSettingsSchema = storageSettingsSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], { error: 'Expected an IP address' }).optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1_200),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** Validates environment variables. An empty variable counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const issueLines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Missing or invalid settings:', ...issueLines].join('\n'));
}
