import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './geometry';
import { createQueryNumberSchema } from './primitives';
import { STRUCTURE_TYPES, structureSchema } from './structure';

export const MAX_SEARCH_RADIUS_M = 100_000;
export const DEFAULT_SEARCH_RADIUS_M = 25_000;
const MAX_SEARCH_RESULT_COUNT = 100;

export const MINIMUM_FIELDS = ['minHeightM', 'minWidthM', 'minWeightT'] as const;
export type MinimumField = (typeof MINIMUM_FIELDS)[number];

/** The dimension that each minimum filters, and the highest value that it accepts. */
export const MINIMUM_FILTERS = {
  minHeightM: { dimension: 'height', max: 10 },
  minWidthM: { dimension: 'width', max: 20 },
  minWeightT: { dimension: 'weight', max: 500 },
} as const;

export function createMinimumSchema(field: MinimumField): z.ZodType<number, string> {
  return createQueryNumberSchema(z.number().min(0).max(MINIMUM_FILTERS[field].max));
}

export const structureSearchQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
  radiusM: createQueryNumberSchema(z.number().positive().max(MAX_SEARCH_RADIUS_M)).default(DEFAULT_SEARCH_RADIUS_M),
  minHeightM: createMinimumSchema('minHeightM').optional(),
  minWidthM: createMinimumSchema('minWidthM').optional(),
  minWeightT: createMinimumSchema('minWeightT').optional(),
  type: z.string().trim().toLowerCase().pipe(z.enum(STRUCTURE_TYPES)).optional(),
  /** The most structures in each list of the response. */
  limit: createQueryNumberSchema(z.number().int().min(1).max(MAX_SEARCH_RESULT_COUNT)).default(50),
});
export type StructureSearchQuery = z.infer<typeof structureSearchQuerySchema>;

const nearbyStructureSchema = structureSchema.extend({ distanceM: z.number() });
export type NearbyStructure = z.infer<typeof nearbyStructureSchema>;

/** Both lists are sorted by distance. */
export const structureSearchResultSchema = z.object({
  /** Every filtered limit is known and at least the minimum. */
  structures: z.array(nearbyStructureSchema),
  /** No limit is known to be below a minimum, but a filtered limit is unknown. */
  unknownStructures: z.array(nearbyStructureSchema),
  hasMoreStructures: z.boolean(),
  hasMoreUnknownStructures: z.boolean(),
});
export type StructureSearchResult = z.infer<typeof structureSearchResultSchema>;
