import { measureLine, sliceLine } from '@gabarit/core/geometry/measuredLine';
import { listNetworkEntries } from '@gabarit/core/routes/networkEntries';
import type { RouteCheck, RouteTeSection } from '@gabarit/core/schemas/routeCheck';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../conflicts/conflictWording';
import { PrescriptionCard } from '../conflicts/PrescriptionCard';
import { NetworkPill } from '../convoy/NetworkPills';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { useRouteState, type MapFocusProps } from './editorContext';
import { MissingCheck } from './MissingCheck';
import { PlanningNotice } from './PlanningNotice';
import { tabStyles } from './sheetLayout';

/** Consecutive sections can leave gaps of a few meters at junctions. */
const COVERAGE_TOLERANCE_M = 20;

function CoverageNotice({ offNetworkDistanceM }: Pick<RouteCheck, 'offNetworkDistanceM'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (offNetworkDistanceM === null) return <Notice tone="neutral" message={t('conflicts.network.needsConvoy')} />;
  if (offNetworkDistanceM <= COVERAGE_TOLERANCE_M) return <Notice message={t('conflicts.network.fullyCovered')} />;
  return (
    <Notice message={t('conflicts.network.offNetwork', { distance: formatter.formatDistance(offNetworkDistanceM) })} />
  );
}

function TeSectionCard({ section, onPress }: { section: RouteTeSection; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { category, roadName, relation, distanceAlongM, exitDistanceAlongM } = section;
  const distance = formatter.formatDistance(exitDistanceAlongM - distanceAlongM);
  return (
    <Card style={tabStyles.card}>
      <ListRow
        icon={relation === 'followed' ? 'arrow-up' : 'add'}
        tone={relation === 'followed' ? 'brand' : 'neutral'}
        title={roadName ?? t('conflicts.network.unnamedRoad')}
        subtitle={joinDetails([
          formatter.formatDistanceAlong(distanceAlongM),
          t(`conflicts.network.${relation}`, { distance }),
        ])}
        trailing={<NetworkPill category={category} />}
        onPress={onPress}
      />
    </Card>
  );
}

export function NetworkTab({ onFocusMap }: MapFocusProps): ReactElement {
  const { t } = useTranslation();
  const check = useRouteState((state) => state.check);
  const geometry = useRouteState(({ route }) => route.geometry);
  const entries = useMemo(() => (check ? listNetworkEntries(check) : []), [check]);
  if (!check || !geometry) return <MissingCheck />;

  const focusSection = ({ distanceAlongM, exitDistanceAlongM }: RouteTeSection): void =>
    onFocusMap(sliceLine(measureLine(geometry.coordinates), distanceAlongM, exitDistanceAlongM));

  return (
    <FlashList
      data={entries}
      getItemType={(entry) => entry.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tabStyles.content}
      ListHeaderComponent={
        <Column gap="sm" style={tabStyles.listItem}>
          <PlanningNotice />
          <CoverageNotice offNetworkDistanceM={check.offNetworkDistanceM} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="git-network"
          title={t('conflicts.network.emptyTitle')}
          message={t('conflicts.network.emptyMessage')}
        />
      }
      renderItem={({ item: entry }) => (
        <View style={tabStyles.listItem}>
          {entry.type === 'section' ? (
            <TeSectionCard section={entry.section} onPress={() => focusSection(entry.section)} />
          ) : (
            <PrescriptionCard key={entry.prescription.id} prescription={entry.prescription} convoy={check.convoy} />
          )}
        </View>
      )}
    />
  );
}
