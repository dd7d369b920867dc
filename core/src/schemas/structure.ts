import { z } from 'zod';
import { dataSourceSchema } from './dataSource';
import { pointSchema } from './geometry';
import { measurementSchema } from './measurement';
import { idSchema, timestampSchema } from './primitives';

/** A `bridge` carries the road. The road passes beneath an `underpass`. */
export const STRUCTURE_TYPES = ['bridge', 'tunnel', 'underpass', 'other'] as const;
export type StructureType = (typeof STRUCTURE_TYPES)[number];

/** Refines the type `other`. */
export const STRUCTURE_SUBTYPES = [
  'levelCrossing',
  'trafficOrder',
  'heightLimit',
  'heightBarrier',
  'gantry',
  'overheadLine',
  'narrowing',
  'roadLayout',
  'prescription',
] as const;
export type StructureSubtype = (typeof STRUCTURE_SUBTYPES)[number];

/** Far above any real list of one structure. It bounds the work of validating a saved route. */
export const MAX_STRUCTURE_LIST_LENGTH = 100;

const limitSchema = z.number().positive().nullable().default(null);

export const limitsSchema = z.object({
  maxHeightM: limitSchema,
  maxWidthM: limitSchema,
  maxLengthM: limitSchema,
  maxWeightT: limitSchema,
  maxAxleLoadT: limitSchema,
});
export type Limits = z.infer<typeof limitsSchema>;

/** One provider's own figures for a structure. */
export const structureSourceSchema = dataSourceSchema.extend(limitsSchema.shape);
export type StructureSource = z.infer<typeof structureSourceSchema>;

/** The limits are the lowest of `sources`. A measurement never changes them. */
export const structureSchema = limitsSchema.extend({
  id: idSchema,
  type: z.enum(STRUCTURE_TYPES),
  subtype: z.enum(STRUCTURE_SUBTYPES).nullable().default(null),
  name: z.string().nullable().default(null),
  roadName: z.string().nullable().default(null),
  location: pointSchema,
  /** The clearance is under the signing threshold of 4.30 m, by an unknown amount. */
  isBelowSigningHeight: z.boolean().optional(),
  /** The clearance of each lane, from the left; null for an unsigned lane. */
  laneHeightsM: z.array(z.number().positive().nullable()).max(MAX_STRUCTURE_LIST_LENGTH).optional(),
  /** The traffic that a traffic order exempts. */
  exemption: z.enum(['destination', 'delivery']).optional(),
  /** The IDs of the TE prescriptions attached to the structure. */
  prescriptionIds: z.array(z.string()).max(MAX_STRUCTURE_LIST_LENGTH).optional(),
  source: z.enum(['public', 'community']),
  sources: z.array(structureSourceSchema).max(MAX_STRUCTURE_LIST_LENGTH).default([]),
  /** The latest community measurement of each dimension. */
  measurements: z.array(measurementSchema).max(MAX_STRUCTURE_LIST_LENGTH).default([]),
  updatedAt: timestampSchema,
});
export type Structure = z.infer<typeof structureSchema>;
