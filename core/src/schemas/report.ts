import { z } from 'zod';
import { pointSchema } from './geometry';
import { MEASUREMENT_DIMENSIONS, measurementSchema, newMeasurementSchema } from './measurement';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const REPORT_TYPES = ['roadworks', 'obstacle', 'pavement', 'structure_damage'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const MAX_REPORT_TEXT_LENGTH = 500;
export const MAX_REPORT_PHOTO_COUNT = 5;

export const newReportSchema = z.object({
  id: idSchema,
  type: z.enum(REPORT_TYPES),
  location: pointSchema,
  text: createTextSchema(0, MAX_REPORT_TEXT_LENGTH).nullish(),
  structureId: idSchema.nullish(),
  measurements: z.array(newMeasurementSchema).max(MEASUREMENT_DIMENSIONS.length).default([]),
  createdAt: timestampSchema.optional(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportPhotoSchema = z.object({ id: idSchema, width: z.int(), height: z.int() });
export type ReportPhoto = z.infer<typeof reportPhotoSchema>;

export const reportSchema = z.object({
  id: idSchema,
  /** Null once the author's account is deleted. */
  authorId: idSchema.nullable(),
  authorAlias: z.string(),
  type: z.enum(REPORT_TYPES),
  structureId: idSchema.nullable(),
  location: pointSchema,
  text: z.string().nullable(),
  status: z.enum(['active', 'expired', 'hidden']),
  confirmations: z.int(),
  disputes: z.int(),
  photos: z.array(reportPhotoSchema),
  measurements: z.array(measurementSchema),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
