// zod describes every fault of every item, and a body can hold hundreds of thousands. The first invalid item is enough.
import { positionSchema } from '@gabarit/core/schemas/geometry';
import { z } from 'zod';

/** A function for `z.preprocess` that cuts a list after its first invalid item, but never below `minLength`. */
export function createListTruncator(itemSchema: z.ZodType, minLength = 0): (items: unknown) => unknown {
  const compiledSchema = z.compile(itemSchema);
  return (items) => {
    if (!Array.isArray(items)) return items;
    const invalidIndex = items.findIndex((item) => !z.validate(compiledSchema, item));
    return invalidIndex === -1 ? items : items.slice(0, Math.max(invalidIndex + 1, minLength));
  };
}

const truncatePositions = createListTruncator(positionSchema, 2);

/** For `z.preprocess` on a LineString. */
export function truncateInvalidGeometry(geometry: unknown): unknown {
  if (typeof geometry !== 'object' || geometry === null || !('coordinates' in geometry)) return geometry;
  return { ...geometry, coordinates: truncatePositions(geometry.coordinates) };
}
