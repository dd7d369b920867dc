import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const MEASUREMENT_DIMENSIONS = ['height', 'width'] as const;
export type MeasurementDimension = (typeof MEASUREMENT_DIMENSIONS)[number];

export const MEASUREMENT_METHODS = ['sign', 'laser', 'rangefinder'] as const;
export type MeasurementMethod = (typeof MEASUREMENT_METHODS)[number];

export const MEASUREMENT_RANGE_M = { min: 0.5, max: 10 };

export const newMeasurementSchema = z.object({
  dimension: z.enum(MEASUREMENT_DIMENSIONS),
  valueM: z.number().min(MEASUREMENT_RANGE_M.min).max(MEASUREMENT_RANGE_M.max),
  method: z.enum(MEASUREMENT_METHODS),
});
export type NewMeasurement = z.infer<typeof newMeasurementSchema>;

export const measurementSchema = newMeasurementSchema.extend({
  id: idSchema,
  reportId: idSchema,
  measuredAt: timestampSchema,
});
export type Measurement = z.infer<typeof measurementSchema>;
