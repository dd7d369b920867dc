import type { StructureType } from '../schemas/structure';
import {
  createMinimumSchema,
  DEFAULT_SEARCH_RADIUS_M,
  MINIMUM_FIELDS,
  type MinimumField,
} from '../schemas/structureSearch';

/** The search form. The minimums are text as typed. */
export interface SearchFilters extends Record<MinimumField, string> {
  type: StructureType | undefined;
  radiusM: number;
}

export const DEFAULT_SEARCH_FILTERS: SearchFilters = {
  minHeightM: '',
  minWidthM: '',
  minWeightT: '',
  type: undefined,
  radiusM: DEFAULT_SEARCH_RADIUS_M,
};

interface ParsedMinimums {
  minimums: Partial<Record<MinimumField, number>>;
  invalidFields: MinimumField[];
}

/** Applies the API's own rule to each minimum. A blank one is not filtered. */
export function parseMinimums(filters: SearchFilters): ParsedMinimums {
  const parsedMinimums: ParsedMinimums = { minimums: {}, invalidFields: [] };
  for (const field of MINIMUM_FIELDS) {
    if (filters[field].trim() === '') continue;
    const result = createMinimumSchema(field).safeParse(filters[field]);
    if (result.success) parsedMinimums.minimums[field] = result.data;
    else parsedMinimums.invalidFields.push(field);
  }
  return parsedMinimums;
}
