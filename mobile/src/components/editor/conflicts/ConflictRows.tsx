import type { ConflictItem, StructureGroup } from '@gabarit/core/routes/conflictItems';
import { formatCoordinates } from '@gabarit/core/routes/coordinates';
import type { RouteHazard } from '@gabarit/core/routes/bypass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { useAppNavigation } from '../../../navigators/screenParams';
import { ConflictRow } from '../../conflicts/ConflictRow';
import { ReportRow } from '../../reports/ReportRow';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { useRouteEditor, useRouteState } from '../editorContext';
import { useOpenStructure } from '../useOpenStructure';
import { BypassButton } from './BypassButton';

const GROUP_ICONS: Record<StructureGroup, IconName> = {
  unknown: 'help',
  levelCrossings: 'train',
  others: 'git-commit',
  avoided: 'git-branch',
  adjacent: 'shuffle',
};

interface RowProps<Type extends ConflictItem['type']> {
  item: Extract<ConflictItem, { type: Type }>;
  onPress(): void;
}

/** `hazard` is absent for a structure that the route does not pass. */
function HazardActions({ hazard, onOpenDetails }: { hazard?: RouteHazard; onOpenDetails(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping>
      {hazard && <BypassButton hazard={hazard} style={styles.action} />}
      <Button
        variant="tinted"
        tone="neutral"
        size="regular"
        label={t('conflicts.details')}
        style={styles.action}
        onPress={onOpenDetails}
      />
    </Row>
  );
}

/** A red conflict always offers a bypass. Another structure offers its actions once it is selected. */
export function StructureRow({
  item,
  isSelected,
  onPress,
}: RowProps<'routeStructure' | 'offRouteStructure'> & { isSelected: boolean }): ReactElement {
  const openStructure = useOpenStructure();
  const hazard = item.type === 'routeStructure' ? item.structure : undefined;
  return (
    <>
      <ConflictRow structure={item.structure} onPress={onPress} />
      {(isSelected || hazard?.severity === 'red') && (
        <HazardActions hazard={hazard} onOpenDetails={() => openStructure(item.structure)} />
      )}
    </>
  );
}

export function RouteReportRow({ item: { report }, onPress }: RowProps<'report'>): ReactElement {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    <>
      <ReportRow report={report} detail={formatter.formatDistanceAlong(report.distanceAlongM)} onPress={onPress} />
      <HazardActions
        hazard={report}
        onOpenDetails={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      />
    </>
  );
}

export function GroupRow({ item: { group, count, isExpanded }, onPress }: RowProps<'group'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress}>
      <ListRow
        icon={GROUP_ICONS[group]}
        tone={isExpanded ? 'brand' : 'neutral'}
        title={t(group === 'unknown' ? 'common.severityCounts.unknown' : `conflicts.groups.${group}`, { count })}
        subtitle={t(`conflicts.groupHints.${group}`)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color={colors.mutedText} />}
      />
    </Touchable>
  );
}

export function AvoidLocationRow({ item: { location, number }, onPress }: RowProps<'avoidLocation'>): ReactElement {
  const { t } = useTranslation();
  const editor = useRouteEditor();
  const avoidLocations = useRouteState(({ route }) => route.avoidLocations);
  return (
    <Row gap="xs">
      <View style={styles.summary}>
        <ListRow
          icon="ban"
          tone="neutral"
          title={t('conflicts.avoidLocation', { number })}
          subtitle={formatCoordinates(location)}
          trailing={false}
          onPress={onPress}
        />
      </View>
      <IconButton
        variant="plain"
        tone="neutral"
        icon="trash-outline"
        label={t('conflicts.removeAvoidLocation', { number })}
        onPress={() =>
          void editor.recomputeRoute({ avoidLocations: avoidLocations.filter((other) => other !== location) })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  summary: { flex: 1 },
});
