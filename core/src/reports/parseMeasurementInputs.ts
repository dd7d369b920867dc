import {
  MEASUREMENT_DIMENSIONS,
  newMeasurementSchema,
  type MeasurementDimension,
  type MeasurementMethod,
  type NewMeasurement,
} from '../schemas/measurement';
import { parseDecimal } from '../text/parseDecimal';

export interface MeasurementInput {
  valueText: string;
  /** There is no default: a sign shows 0.20 to 0.30 m less than a laser. */
  method: MeasurementMethod | null;
}
export type MeasurementInputs = Record<MeasurementDimension, MeasurementInput>;
export type MeasurementErrors = Partial<Record<MeasurementDimension, 'invalidValue' | 'missingMethod'>>;

export const EMPTY_MEASUREMENT_INPUTS: MeasurementInputs = {
  height: { valueText: '', method: null },
  width: { valueText: '', method: null },
};

/** A dimension with an empty value is not measured. */
export function parseMeasurementInputs(inputs: MeasurementInputs): {
  measurements: NewMeasurement[];
  errors: MeasurementErrors;
} {
  const measurements: NewMeasurement[] = [];
  const errors: MeasurementErrors = {};
  for (const dimension of MEASUREMENT_DIMENSIONS) {
    const { valueText, method } = inputs[dimension];
    if (valueText.trim() === '') continue;
    const valueM = newMeasurementSchema.shape.valueM.safeParse(parseDecimal(valueText)).data;
    if (valueM === undefined) errors[dimension] = 'invalidValue';
    else if (method === null) errors[dimension] = 'missingMethod';
    else measurements.push({ dimension, valueM, method });
  }
  return { measurements, errors };
}
