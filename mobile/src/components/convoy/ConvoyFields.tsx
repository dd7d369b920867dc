import { parseConvoyInput } from '@gabarit/core/convoy/parseConvoyInput';
import {
  CONVOY_FIELDS,
  CONVOY_RANGES,
  MAX_CONVOY_INPUT_LENGTH,
  type ConvoyField,
  type ConvoyInput,
} from '@gabarit/core/schemas/convoy';
import { parseDecimal } from '@gabarit/core/text/parseDecimal';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';

const UNITS: Partial<Record<ConvoyField, string>> = { lengthM: 'm', widthM: 'm', heightM: 'm', weightT: 't' };

interface ConvoyFieldsProps {
  input: ConvoyInput;
  /** Marks the empty fields too, after an attempt to submit them. */
  showsMissingFields?: boolean;
  onChange(input: ConvoyInput): void;
  onFieldFocus?(): void;
}

export function ConvoyFields({ input, showsMissingFields, onChange, onFieldFocus }: ConvoyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const [focusedField, setFocusedField] = useState<ConvoyField | null>(null);
  const { invalidFields, missingFields } = parseConvoyInput(input);

  function hasError(field: ConvoyField): boolean {
    if (showsMissingFields) return [...missingFields, ...invalidFields].includes(field);
    // "1" is below the minimum length, but it is also the first digit of "18".
    const isUnfinished = field === focusedField && (parseDecimal(input[field]) ?? Infinity) < CONVOY_RANGES[field].min;
    return invalidFields.includes(field) && !isUnfinished;
  }

  return (
    <Row gap="sm" isWrapping style={styles.grid}>
      {CONVOY_FIELDS.map((field, index) => {
        const min = formatter.formatNumber(CONVOY_RANGES[field].min, 0, 1);
        const max = formatter.formatNumber(CONVOY_RANGES[field].max, 0, 1);
        const isLast = index === CONVOY_FIELDS.length - 1;
        const isInteger = field === 'axles';
        return (
          <TextField
            key={field}
            ref={(textInput) => void (inputRefs.current[index] = textInput)}
            label={t(`convoy.fields.${field}`)}
            unit={UNITS[field]}
            value={input[field]}
            error={
              hasError(field)
                ? t(isInteger ? 'convoy.integerRange' : 'convoy.range', { min, max, unit: UNITS[field] })
                : null
            }
            keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
            maxLength={MAX_CONVOY_INPUT_LENGTH}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            containerStyle={styles.field}
            onChangeText={(text) => onChange({ ...input, [field]: text })}
            onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
            onFocus={() => {
              setFocusedField(field);
              onFieldFocus?.();
            }}
            onBlur={() => setFocusedField(null)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  // Two rows, which fit above the keyboard: the three sizes, then the weight and the axles.
  field: { flexBasis: '30%', flexGrow: 1 },
});
