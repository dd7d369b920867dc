import { z } from 'zod';
import { parseDecimal } from '../text/parseDecimal';

export const idSchema = z.guid().toLowerCase();

/** An ISO 8601 instant. The year range keeps it inside what PostgreSQL and Date both accept. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .regex(/^(19|2\d)\d\d-/, 'Expected a year from 1900 to 2999');

export const dateSchema = z.iso.date();

/** Trimmed user text. PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'Expected text without NUL or unpaired surrogates');
}

/** Reads a query-string number with either decimal separator, then applies `numberSchema`. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDecimal(text) ?? Number.NaN)
    .pipe(numberSchema);
}
