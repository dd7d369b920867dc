import { EMPTY_CONVOY_INPUT } from '@gabarit/core/convoy/parseConvoyInput';
import { MAX_CONVOY_INPUT_LENGTH, type Convoy, type ConvoyInput } from '@gabarit/core/schemas/convoy';
import type { Formatter } from '../../services/i18n/formatter';

/** The form's text for a convoy. It keeps every decimal that fits a field, so that reopening never rounds a height down. */
export function formatConvoyInput(convoy: Convoy | null, formatter: Formatter): ConvoyInput {
  if (!convoy) return EMPTY_CONVOY_INPUT;
  const formatValue = (value: number, minFractionDigits = 0): string =>
    formatter.formatNumber(value, minFractionDigits, MAX_CONVOY_INPUT_LENGTH).slice(0, MAX_CONVOY_INPUT_LENGTH);
  return {
    lengthM: formatValue(convoy.lengthM),
    widthM: formatValue(convoy.widthM, 2),
    heightM: formatValue(convoy.heightM, 2),
    weightT: formatValue(convoy.weightT),
    axles: formatValue(convoy.axles),
  };
}
