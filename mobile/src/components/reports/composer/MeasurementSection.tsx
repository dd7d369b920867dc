import type {
  MeasurementErrors,
  MeasurementInput,
  MeasurementInputs,
} from '@gabarit/core/reports/parseMeasurementInputs';
import {
  MEASUREMENT_DIMENSIONS,
  MEASUREMENT_METHODS,
  MEASUREMENT_RANGE_M,
  type MeasurementDimension,
} from '@gabarit/core/schemas/measurement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { getDimensionUnit } from '../../../services/i18n/formatter';
import { ChipGroup } from '../../ui/ChipGroup';
import { SectionCard } from '../../ui/SectionCard';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { MEASUREMENT_ICONS } from '../reportDisplay';

interface MeasurementFieldProps {
  dimension: MeasurementDimension;
  input: MeasurementInput;
  error: MeasurementErrors[MeasurementDimension];
  onChange(input: MeasurementInput): void;
}

function MeasurementField({ dimension, input, error, onChange }: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const label = t(`reports.measurements.fields.${dimension}`);
  const hasValue = input.valueText.trim() !== '';
  const range = {
    min: formatter.formatDimension(dimension, MEASUREMENT_RANGE_M.min),
    max: formatter.formatDimension(dimension, MEASUREMENT_RANGE_M.max),
  };

  return (
    <Column gap="sm">
      <TextField
        label={label}
        icon={MEASUREMENT_ICONS[dimension]}
        unit={getDimensionUnit(dimension)}
        inputMode="decimal"
        value={input.valueText}
        hint={hasValue ? t('reports.measurements.method') : undefined}
        error={error && t(`reports.measurements.${error}`, range)}
        onChangeText={(valueText) => onChange({ ...input, valueText })}
      />
      {hasValue && (
        <ChipGroup
          label={`${label}. ${t('reports.measurements.method')}`}
          choices={MEASUREMENT_METHODS.map((value) => ({ value, label: t(`reports.methods.${value}`) }))}
          selectedValue={input.method}
          onSelect={(method) => onChange({ ...input, method })}
        />
      )}
    </Column>
  );
}

interface MeasurementSectionProps {
  inputs: MeasurementInputs;
  errors: MeasurementErrors;
  onChange(inputs: MeasurementInputs): void;
}

export function MeasurementSection({ inputs, errors, onChange }: MeasurementSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard
      icon="resize"
      tone="accent"
      title={t('reports.measurements.title')}
      subtitle={t('reports.composer.optional')}
    >
      {MEASUREMENT_DIMENSIONS.map((dimension) => (
        <MeasurementField
          key={dimension}
          dimension={dimension}
          input={inputs[dimension]}
          error={errors[dimension]}
          onChange={(input) => onChange({ ...inputs, [dimension]: input })}
        />
      ))}
    </SectionCard>
  );
}
