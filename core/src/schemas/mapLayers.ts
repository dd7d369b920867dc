import { z } from 'zod';
import { getFittingZoom } from '../map/mercator';
import { pointSchema, viewportQuerySchema } from './geometry';
import { createQueryNumberSchema } from './primitives';
import { structureSchema } from './structure';
import { TE_CATEGORIES, teSectionSchema } from './teSection';

export const MAX_ZOOM = 22;

/** Bounds the work of one request. It is about twice the long side of a large tablet. */
const MAX_VIEWPORT_SIZE_PX = 3_072;

export const layerQuerySchema = z
  .object({
    bbox: viewportQuerySchema,
    zoom: createQueryNumberSchema(z.number().min(0).max(MAX_ZOOM)).transform(Math.floor).optional(),
  })
  .refine(({ bbox, zoom }) => zoom === undefined || zoom <= getFittingZoom(bbox, MAX_VIEWPORT_SIZE_PX), {
    path: ['bbox'],
    error: `Expected a span of at most ${MAX_VIEWPORT_SIZE_PX} px at the given zoom`,
    when: ({ issues }) => issues.length === 0,
  });
export type LayerQuery = z.infer<typeof layerQuerySchema>;

/** `category=TE72,TE94`, or the parameter repeated. */
const categoryQuerySchema = z
  .union([z.string(), z.array(z.string())])
  .transform((value) => String(value).split(','))
  .pipe(z.array(z.string().trim().toUpperCase().pipe(z.enum(TE_CATEGORIES))));

export const teLayerQuerySchema = layerQuerySchema.safeExtend({ category: categoryQuerySchema.optional() });
export type TeLayerQuery = z.infer<typeof teLayerQuerySchema>;

const teLineSchema = teSectionSchema.extend({
  /** Present on a line that repeats the part of `category` which these heavier networks also use. */
  sharedWith: z.array(z.enum(TE_CATEGORIES)).optional(),
});
export type TeLine = z.infer<typeof teLineSchema>;

export const teLayerSchema = z.object({ teSections: z.array(teLineSchema) });
export type TeLayer = z.infer<typeof teLayerSchema>;

const structureClusterSchema = z.object({
  location: pointSchema,
  count: z.int(),
  /** The lowest zoom at which the cluster splits. */
  expansionZoom: z.int(),
});
export type StructureCluster = z.infer<typeof structureClusterSchema>;

export const structureLayerSchema = z.object({
  structures: z.array(structureSchema),
  clusters: z.array(structureClusterSchema),
});
export type StructureLayer = z.infer<typeof structureLayerSchema>;
