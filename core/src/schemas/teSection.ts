import { z } from 'zod';
import { lineStringSchema } from './geometry';
import { dateSchema } from './primitives';

export const TE_CATEGORIES = ['1TE', '2TE48', 'TE72', 'TE94', 'TE120'] as const;
export type TeCategory = (typeof TE_CATEGORIES)[number];

export const teSectionSchema = z.object({
  id: z.string(),
  category: z.enum(TE_CATEGORIES),
  geometry: lineStringSchema,
  prescription: z.string().nullable().default(null),
  sourceUpdatedAt: dateSchema.nullable(),
});
export type TeSection = z.infer<typeof teSectionSchema>;

export const prescriptionSchema = z.object({
  id: z.string(),
  kind: z.enum(['general', 'particular']),
  authority: z.string().nullable(),
  /** Official French wording, never translated. */
  text: z.string(),
  maxHeightM: z.number().positive().nullable(),
  maxWidthM: z.number().positive().nullable(),
  validFrom: dateSchema.nullable(),
  validUntil: dateSchema.nullable(),
});
export type Prescription = z.infer<typeof prescriptionSchema>;
