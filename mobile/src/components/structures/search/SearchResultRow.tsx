import type { NearbyStructure, StructureSearchResult } from '@gabarit/core/schemas/structureSearch';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppNavigation } from '../../../navigators/screenParams';
import { joinDetails } from '../../conflicts/conflictWording';
import { formatMeasurement } from '../../reports/reportDisplay';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { StatusPill } from '../../ui/StatusPill';
import { StructureSign } from '../LimitSign';
import { getStructureTitle, listLimitTexts, listStructureQualifiers } from '../structureDisplay';

const SIGN_SIZE = 52;

type SearchRow = { key: string } & (
  | { kind: 'heading'; title: string; note?: string }
  | { kind: 'structure'; structure: NearbyStructure }
  | { kind: 'empty' }
);

function toStructureRow(structure: NearbyStructure): SearchRow {
  return { key: structure.id, kind: 'structure', structure };
}

function describeCount(count: number, hasMore: boolean, t: TFunction): string {
  return hasMore ? t('structures.search.nearestCount', { total: count }) : t('structures.search.matchCount', { count });
}

/** The matches, or the empty state, and then the structures whose limit is unknown. */
export function buildSearchRows(result: StructureSearchResult, t: TFunction): SearchRow[] {
  const { structures, unknownStructures, hasMoreStructures, hasMoreUnknownStructures } = result;
  const title = describeCount(structures.length, hasMoreStructures, t);
  const matchRows: SearchRow[] =
    structures.length > 0
      ? [{ key: 'matches', kind: 'heading', title }, ...structures.map(toStructureRow)]
      : [{ key: 'empty', kind: 'empty' }];
  if (unknownStructures.length === 0) return matchRows;

  const unknownHeading: SearchRow = {
    key: 'unknown',
    kind: 'heading',
    title: joinDetails([
      t('structures.search.unknownTitle'),
      describeCount(unknownStructures.length, hasMoreUnknownStructures, t),
    ]),
    note: t('structures.search.unknownMessage'),
  };
  return [...matchRows, unknownHeading, ...unknownStructures.map(toStructureRow)];
}

function StructureCard({ structure }: { structure: NearbyStructure }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const subtitleLines = [
    joinDetails(listStructureQualifiers(structure, t)),
    joinDetails(listLimitTexts(structure, t, formatter)),
  ];
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('StructureDetail', { structure })}>
      <ListRow
        leading={<StructureSign structure={structure} size={SIGN_SIZE} />}
        title={getStructureTitle(structure, t)}
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        trailing={
          <AppText variant="label" isMuted>
            {formatter.formatDistance(structure.distanceM)}
          </AppText>
        }
      />
      {structure.measurements.map((measurement) => {
        const label = joinDetails([
          formatMeasurement(measurement, t, formatter),
          t(`reports.methods.${measurement.method}`),
        ]);
        return (
          <View key={measurement.id} style={styles.measurement}>
            <StatusPill
              tone="accent"
              icon="people"
              label={label}
              accessibilityLabel={t('structures.measuredValue', { value: label })}
            />
          </View>
        );
      })}
    </Card>
  );
}

export function SearchResultRow({ row }: { row: SearchRow }): ReactElement {
  const { t } = useTranslation();
  switch (row.kind) {
    case 'structure':
      return <StructureCard structure={row.structure} />;
    case 'empty':
      return (
        <EmptyState
          icon="search"
          title={t('structures.search.emptyTitle')}
          message={t('structures.search.emptyMessage')}
        />
      );
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionHeading title={row.title} note={row.note} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  measurement: { alignItems: 'flex-start', paddingLeft: SIGN_SIZE + SPACING.md },
  card: { gap: SPACING.xs, marginBottom: SPACING.sm, paddingVertical: SPACING.md },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
