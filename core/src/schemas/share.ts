import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';
import { routeContentSchema, routeSchema } from './route';
import { languageSchema } from './user';

/** Leaves room for the spaces and dashes of a pasted code. */
export const MAX_CODE_INPUT_LENGTH = 32;

export const shareRequestSchema = z.object({ routeId: idSchema });

export const shareCodeSchema = z.object({
  code: z.string(),
  expiresAt: timestampSchema,
  /** The route's current revision on the server. */
  revision: routeSchema.shape.revision,
});
export type ShareCode = z.infer<typeof shareCodeSchema>;

export const importPreviewRequestSchema = z.object({ code: z.string().max(MAX_CODE_INPUT_LENGTH) });

export const importPreviewSchema = routeContentSchema
  .pick({ name: true, points: true, convoy: true, geometry: true, distanceM: true, durationS: true })
  .extend({ ownerAlias: z.string() });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importRequestSchema = importPreviewRequestSchema.extend({
  /** The ID of the copy. Repeating a request with the same ID creates no second copy. */
  id: idSchema.optional(),
  /** The language of the name's "(imported)" suffix. */
  language: languageSchema.default('en'),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;
