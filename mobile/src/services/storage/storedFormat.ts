import type { z } from 'zod';

/** A change that `schema` cannot read from older values needs a new `version` and a migration. */
export interface StoredFormat<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

export function encodeStoredValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, value });
}

/** Throws on an unreadable value. Replacing it with a default would destroy the user's data at the next write. */
export function decodeStoredValue<Value>(format: StoredFormat<Value>, text: string): Value {
  const { version, value } = JSON.parse(text) as { version: unknown; value: unknown };
  if (version !== format.version) {
    throw new Error(`Stored ${format.name} has version ${version}; expected ${format.version}`);
  }
  return format.schema.parse(value);
}
