import { CONVOY_FIELDS, convoySchema, type Convoy, type ConvoyField, type ConvoyInput } from '../schemas/convoy';
import { parseDecimal } from '../text/parseDecimal';

export const EMPTY_CONVOY_INPUT: ConvoyInput = { lengthM: '', widthM: '', heightM: '', weightT: '', axles: '' };

export interface ParsedConvoyInput {
  /** Null until every field is valid. */
  convoy: Convoy | null;
  missingFields: ConvoyField[];
  invalidFields: ConvoyField[];
}

export function parseConvoyInput(input: ConvoyInput): ParsedConvoyInput {
  const values = Object.fromEntries(CONVOY_FIELDS.map((field) => [field, parseDecimal(input[field])]));
  const rejectedFields = CONVOY_FIELDS.filter((field) => !convoySchema.shape[field].safeParse(values[field]).success);
  return {
    convoy: convoySchema.safeParse(values).data ?? null,
    missingFields: rejectedFields.filter((field) => input[field].trim() === ''),
    invalidFields: rejectedFields.filter((field) => input[field].trim() !== ''),
  };
}
