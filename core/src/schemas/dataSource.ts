import { z } from 'zod';
import { dateSchema } from './primitives';

export const DATA_PROVIDERS = ['osm', 'ignTe', 'ignBdTopo'] as const;
export type DataProvider = (typeof DATA_PROVIDERS)[number];

export const dataSourceSchema = z.object({
  provider: z.enum(DATA_PROVIDERS),
  /** The edition of the data. Null when the source states none. */
  sourceUpdatedAt: dateSchema.nullable(),
});

export const datasetSchema = dataSourceSchema.extend({
  importedAt: dateSchema,
  /** The operator's label for the imported data, shown beside the credit. */
  label: z.string().nullable(),
});
export type Dataset = z.infer<typeof datasetSchema>;
