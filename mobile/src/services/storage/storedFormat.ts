import type { z } from 'zod';

/** A change that `schema` cannot read from older values needs a new `version`: see docs/stored-data.md. */
export interface StoredFormat<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

export class NewerVersionError extends Error {}

export function encodeStoredValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, value });
}

/** Throws on an unreadable value. For the user's data, call `readStoredValue`, which keeps a damaged text. */
export function decodeStoredValue<Value>(format: StoredFormat<Value>, text: string): Value {
  const { version, value } = JSON.parse(text) as { version: unknown; value: unknown };
  if (version !== format.version) {
    const message = `Stored ${format.name} has version ${version}; expected ${format.version}`;
    throw Number(version) > format.version ? new NewerVersionError(message) : new Error(message);
  }
  return format.schema.parse(value);
}
