import { z } from 'zod';
import { createTextSchema } from './primitives';

export const CONVOY_FIELDS = ['lengthM', 'widthM', 'heightM', 'weightT', 'axles'] as const;
export type ConvoyField = (typeof CONVOY_FIELDS)[number];

export const CONVOY_RANGES: Record<ConvoyField, { min: number; max: number }> = {
  lengthM: { min: 2, max: 60 },
  widthM: { min: 1.5, max: 10 },
  heightM: { min: 1, max: 7 },
  weightT: { min: 1, max: 250 },
  axles: { min: 2, max: 30 },
};

function createFieldSchema(field: ConvoyField): z.ZodNumber {
  return z.number().min(CONVOY_RANGES[field].min).max(CONVOY_RANGES[field].max);
}

export const convoySchema = z.object({
  lengthM: createFieldSchema('lengthM'),
  widthM: createFieldSchema('widthM'),
  heightM: createFieldSchema('heightM'),
  weightT: createFieldSchema('weightT'),
  axles: createFieldSchema('axles').int(),
});
export type Convoy = z.infer<typeof convoySchema>;

export const MAX_CONVOY_INPUT_LENGTH = 12;

/** The convoy form's text, as typed. */
export const convoyInputSchema = z.record(z.enum(CONVOY_FIELDS), createTextSchema(0, MAX_CONVOY_INPUT_LENGTH));
export type ConvoyInput = z.infer<typeof convoyInputSchema>;
