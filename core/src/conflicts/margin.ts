import type { Convoy } from '../schemas/convoy';
import type { Dimension, Margin } from '../schemas/routeCheck';
import type { Limits } from '../schemas/structure';

export const LIMIT_FIELDS: Record<Dimension, keyof Limits> = {
  height: 'maxHeightM',
  width: 'maxWidthM',
  length: 'maxLengthM',
  weight: 'maxWeightT',
  axleLoad: 'maxAxleLoadT',
};

/** Comparisons use whole centimeters and kilograms: in floating point, 4.4 - 4.3 exceeds 0.1. */
const CENTIMETERS = { scale: 100, amberMargin: 10 };
const KILOGRAMS = { scale: 1_000, amberMargin: 2_000 };

/** Absorbs the representation error of a product such as 4.35 * 100 = 434.99999999999994. */
const ROUNDING_TOLERANCE = 1e-6;

export function isMassDimension(dimension: Dimension): boolean {
  return dimension === 'weight' || dimension === 'axleLoad';
}

export function getConvoyValue(convoy: Convoy, dimension: Dimension): number {
  switch (dimension) {
    case 'height':
      return convoy.heightM;
    case 'width':
      return convoy.widthM;
    case 'length':
      return convoy.lengthM;
    case 'weight':
      return convoy.weightT;
    case 'axleLoad':
      return convoy.weightT / convoy.axles;
  }
}

/** Compares one limit, rounded down, with the convoy's dimension, rounded up. */
export function computeMargin(dimension: Dimension, limit: number, convoy: Convoy): Margin {
  const { scale, amberMargin } = isMassDimension(dimension) ? KILOGRAMS : CENTIMETERS;
  const scaledLimit = Math.floor(limit * scale + ROUNDING_TOLERANCE);
  const scaledConvoyValue = Math.ceil(getConvoyValue(convoy, dimension) * scale - ROUNDING_TOLERANCE);
  const scaledMargin = scaledLimit - scaledConvoyValue;
  return {
    dimension,
    limit: scaledLimit / scale,
    convoyValue: scaledConvoyValue / scale,
    margin: scaledMargin / scale,
    severity: classifyMargin(scaledMargin, amberMargin),
  };
}

function classifyMargin(margin: number, amberMargin: number): Margin['severity'] {
  if (margin < 0) return 'red';
  return margin <= amberMargin ? 'amber' : 'none';
}
