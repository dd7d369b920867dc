import { z } from 'zod';
import { parseDecimal } from '../text/parseDecimal';

export const MAX_LINE_VERTEX_COUNT = 100_000;

export const longitudeSchema = z.number().min(-180).max(180);
export const latitudeSchema = z.number().min(-90).max(90);

export const latLngSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type LatLng = z.infer<typeof latLngSchema>;

/** GeoJSON order: longitude, latitude. */
export const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type Position = z.infer<typeof positionSchema>;

export const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });
export type Point = z.infer<typeof pointSchema>;

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(positionSchema).min(2).max(MAX_LINE_VERTEX_COUNT),
});
export type LineString = z.infer<typeof lineStringSchema>;

/** West, south, east, north. */
export const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west < east && south < north, 'Expected west < east and south < north');
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

/** Admits metropolitan France on a portrait screen, with a margin. */
export const MAX_VIEWPORT_SPAN_DEG = 45;

export const viewportSchema = boundingBoxSchema.refine(
  ([west, south, east, north]) => Math.max(east - west, north - south) <= MAX_VIEWPORT_SPAN_DEG,
  `Expected a span of at most ${MAX_VIEWPORT_SPAN_DEG} degrees`,
);

/** The `bbox=west,south,east,north` query parameter. */
export const viewportQuerySchema = z
  .string()
  .transform((text): unknown => text.split(',').map(parseDecimal))
  .pipe(viewportSchema);
