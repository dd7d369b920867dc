import { z } from 'zod';
import { latLngSchema } from './geometry';

export const locationFixSchema = latLngSchema.extend({
  timestampMs: z.number(),
  accuracyM: z.number().nullable(),
  speedMps: z.number().nullable(),
  headingDeg: z.number().nullable(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;
