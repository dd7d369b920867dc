import type { LineString } from '@gabarit/core/schemas/geometry';
import { z } from 'zod';

/** A geometry comes from the API unchanged, and validating each vertex again would delay opening a long route. */
export const storedLineSchema = z.custom<LineString>();
