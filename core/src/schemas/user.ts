import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const LANGUAGES = ['fr', 'en', 'es', 'it', 'de', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];
export const languageSchema = z.enum(LANGUAGES);

/** Shown as the author of a deleted account's reports. */
export const DELETED_ALIAS = 'deleted';
export const ALIAS_LENGTH_RANGE = { min: 3, max: 24 };

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Control, zero-width and text-direction characters, with which one alias can pass for another. */
const INVISIBLE_CHARACTER_PATTERN = /[\0-\x1F\x7F-\x9F\xAD\u200B-\u200F\u202A-\u202E\u2060-\u206F]/;

export function isReservedAlias(alias: string): boolean {
  return alias.trim().normalize('NFKC').toLowerCase() === DELETED_ALIAS;
}

export const aliasSchema = createTextSchema(ALIAS_LENGTH_RANGE.min, ALIAS_LENGTH_RANGE.max)
  .overwrite((alias) => alias.replace(/\s+/g, ' '))
  .refine((alias) => !INVISIBLE_CHARACTER_PATTERN.test(alias), 'Expected visible characters only')
  .refine((alias) => !isReservedAlias(alias), `The alias "${DELETED_ALIAS}" is reserved`);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  alias: z.string(),
  language: languageSchema,
  role: z.enum(['user', 'moderator']),
  hasPassword: z.boolean(),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z.object({
  alias: aliasSchema.optional(),
  language: languageSchema.optional(),
  disclaimerAccepted: z.literal(true).optional(),
});
export type UserUpdate = z.infer<typeof userUpdateSchema>;
