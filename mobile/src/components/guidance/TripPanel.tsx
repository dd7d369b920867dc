import { countConflicts } from '@gabarit/core/conflicts/conflictCounts';
import type { GuidanceProgress } from '@gabarit/core/guidance/guidanceProgress';
import type { GuidanceState } from '@gabarit/core/guidance/guidanceState';
import type { RouteStructure } from '@gabarit/core/schemas/routeCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { joinDetails } from '../conflicts/conflictWording';
import { ConflictCountPills } from '../structures/ConflictCountPills';
import { SEVERITY_STYLES } from '../structures/severityStyle';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';
import { DrivingText } from './DrivingText';

function ConflictsAhead({
  structures,
  isOffRoute,
}: {
  structures: RouteStructure[];
  isOffRoute: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const counts = countConflicts(structures);
  const severities = (['red', 'amber', 'unknown'] as const).filter((severity) => counts[severity] > 0);
  return (
    <Row gap="xs" isWrapping style={styles.fill}>
      {severities.length === 0 && <ConflictCountPills counts={isOffRoute ? null : counts} />}
      {severities.map((severity, index) => (
        <StatusPill
          key={severity}
          {...SEVERITY_STYLES[severity]}
          // One line has room for two labels, or for one label and two counts.
          label={
            index === 0 || severities.length < 3
              ? t(`guidance.ahead.${severity}`, { count: counts[severity] })
              : String(counts[severity])
          }
          accessibilityLabel={t(`common.severityCounts.${severity}`, { count: counts[severity] })}
        />
      ))}
    </Row>
  );
}

interface TripPanelProps {
  progress: GuidanceProgress;
  state: GuidanceState;
  onShowRouteAhead(): void;
  onEnd(): void;
}

export function TripPanel({ progress, state, onShowRouteAhead, onEnd }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, shadows } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [openedAtMs] = useState(Date.now);
  const { remainingDistanceM, remainingDurationS, structuresAhead } = progress;
  const hasArrived = state.status === 'arrived';
  const arrivalTime = formatter.formatTime(
    Math.max(openedAtMs, state.lastFix?.timestampMs ?? 0) + remainingDurationS * 1_000,
  );

  return (
    <View style={[styles.panel, { paddingBottom, backgroundColor: colors.surface, boxShadow: shadows.floating }]}>
      <Row>
        {!hasArrived && (
          <View style={styles.fill}>
            <DrivingText variant="figure" aria-label={t('guidance.arrivalTime', { time: arrivalTime })}>
              {arrivalTime}
            </DrivingText>
            <DrivingText isMuted>
              {joinDetails([
                formatter.formatDistance(remainingDistanceM),
                formatter.formatDuration(remainingDurationS),
              ])}
            </DrivingText>
          </View>
        )}
        <Button
          variant={hasArrived ? 'gradient' : 'tinted'}
          tone="neutral"
          label={t('guidance.end.button')}
          style={hasArrived ? styles.arrivedButton : styles.endButton}
          onPress={onEnd}
        />
      </Row>
      {!hasArrived && (
        <Touchable accessibilityHint={t('guidance.ahead.title')} onPress={onShowRouteAhead}>
          <Row style={styles.conflicts}>
            <ConflictsAhead structures={structuresAhead} isOffRoute={state.status === 'offRoute'} />
            <Icon name="chevron-up" color={colors.mutedText} />
          </Row>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  fill: { flex: 1 },
  arrivedButton: { flex: 1, marginBottom: SPACING.lg },
  endButton: { minWidth: 112 },
  conflicts: { minHeight: TOUCH_SIZES.large },
});
