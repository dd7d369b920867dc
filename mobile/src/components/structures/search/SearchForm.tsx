import { getConvoyValue } from '@gabarit/core/conflicts/margin';
import { parseMinimums, type SearchFilters } from '@gabarit/core/map/searchFilters';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import { STRUCTURE_TYPES } from '@gabarit/core/schemas/structure';
import {
  DEFAULT_SEARCH_RADIUS_M,
  MAX_SEARCH_RADIUS_M,
  MINIMUM_FIELDS,
  MINIMUM_FILTERS,
} from '@gabarit/core/schemas/structureSearch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useDefaultConvoy } from '../../../hooks/map/useDefaultConvoy';
import { useFormatter } from '../../../hooks/useFormatter';
import { getDimensionUnit } from '../../../services/i18n/formatter';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { SectionHeading } from '../../ui/SectionHeading';
import { SegmentedTabs } from '../../ui/SegmentedTabs';
import { Column, Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

const RADIUS_TABS = [5_000, 10_000, DEFAULT_SEARCH_RADIUS_M, 50_000, MAX_SEARCH_RADIUS_M].map((radiusM) => ({
  value: String(radiusM),
  label: `${radiusM / 1_000} km`,
}));

/** Holds "4.50 m" at the default font size. */
const MIN_FIELD_WIDTH = 88;

interface SearchFormProps {
  filters: SearchFilters;
  onChange(changes: Partial<SearchFilters>): void;
}

function MinimumsCard({ filters, onChange }: SearchFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const defaultConvoy = useDefaultConvoy();
  const fieldStyle = { flexGrow: 1, width: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  const { invalidFields } = parseMinimums(filters);

  function fillFromConvoy(convoy: Convoy): void {
    for (const field of MINIMUM_FIELDS) {
      const { dimension } = MINIMUM_FILTERS[field];
      onChange({ [field]: formatter.formatDimensionValue(dimension, getConvoyValue(convoy, dimension)) });
    }
  }

  return (
    <Card>
      <Row isWrapping gap="sm" style={styles.cardHeader}>
        <SectionHeading title={t('structures.search.minimums')} />
        {defaultConvoy && (
          <Button
            variant="tinted"
            size="regular"
            icon="truck"
            label={t('structures.search.useConvoy')}
            onPress={() => fillFromConvoy(defaultConvoy)}
          />
        )}
      </Row>
      <Row gap="sm" isWrapping style={styles.fields}>
        {MINIMUM_FIELDS.map((field) => {
          const { dimension, max } = MINIMUM_FILTERS[field];
          return (
            <TextField
              key={field}
              label={t(`common.dimensions.${dimension}`)}
              unit={getDimensionUnit(dimension)}
              placeholder="≥"
              keyboardType="decimal-pad"
              returnKeyType="done"
              maxLength={8}
              value={filters[field]}
              error={invalidFields.includes(field) ? t('structures.search.invalidMinimum', { max }) : null}
              containerStyle={fieldStyle}
              onChangeText={(text) => onChange({ [field]: text })}
            />
          );
        })}
      </Row>
    </Card>
  );
}

export function SearchForm({ filters, onChange }: SearchFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <MinimumsCard filters={filters} onChange={onChange} />
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.typeScroller}
        contentContainerStyle={styles.types}
      >
        <Chip
          label={t('structures.search.allTypes')}
          isSelected={!filters.type}
          onPress={() => onChange({ type: undefined })}
        />
        {STRUCTURE_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(type === 'other' ? 'structures.search.otherTypes' : `common.structureTypes.${type}`)}
            isSelected={filters.type === type}
            onPress={() => onChange({ type })}
          />
        ))}
      </ScrollView>
      <SegmentedTabs
        tabs={RADIUS_TABS}
        selectedValue={String(filters.radiusM)}
        onSelect={(value) => onChange({ radiusM: Number(value) })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  cardHeader: { justifyContent: 'space-between' },
  fields: { alignItems: 'flex-start' },
  typeScroller: { marginHorizontal: -SPACING.lg },
  types: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
