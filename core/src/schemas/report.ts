import { z } from 'zod';
import { pointSchema } from './geometry';
import { MEASUREMENT_DIMENSIONS, measurementSchema, newMeasurementSchema } from './measurement';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const REPORT_TYPES = ['roadworks', 'obstacle', 'pavement', 'structure_damage'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const MAX_REPORT_TEXT_LENGTH = 500;
export const MAX_REPORT_PHOTO_COUNT = 5;
export const MAX_PHOTO_SIDE_PX = 1_600;
export const PHOTO_JPEG_QUALITY = 80;

export const newReportSchema = z.object({
  id: idSchema,
  type: z.enum(REPORT_TYPES),
  location: pointSchema,
  text: createTextSchema(0, MAX_REPORT_TEXT_LENGTH).nullish(),
  /** Null states that the report concerns no known structure. When absent, the API looks for the measured one. */
  structureId: idSchema.nullish(),
  measurements: z
    .array(newMeasurementSchema)
    .max(MEASUREMENT_DIMENSIONS.length)
    .refine(
      (measurements) => new Set(measurements.map(({ dimension }) => dimension)).size === measurements.length,
      'Expected at most one measurement of each dimension',
    )
    .default([]),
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
  /** Rises with every change. Of two copies of a report, the one with the higher revision is current. */
  revision: z.int().default(0),
  /** The viewer has blocked the author, so `text` and `photos` are empty. */
  isAuthorBlocked: z.boolean().default(false),
});
export type Report = z.infer<typeof reportSchema>;

export const reportListSchema = z.object({
  /** Newest first. */
  reports: z.array(reportSchema),
  /** The box holds more reports than one response carries. */
  isTruncated: z.boolean(),
});
export type ReportList = z.infer<typeof reportListSchema>;

export const voteSchema = z.enum(['still', 'gone']);
export type Vote = z.infer<typeof voteSchema>;

export const reportDetailSchema = reportSchema.extend({
  viewerVote: voteSchema.nullable(),
  isFlaggedByViewer: z.boolean(),
  isWithdrawn: z.boolean(),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;
