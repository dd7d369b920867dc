import { countConflicts } from '@gabarit/core/conflicts/conflictCounts';
import { getNextPointKind } from '@gabarit/core/routes/editPoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { ConflictCountPills } from '../structures/ConflictCountPills';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { usePlanningState, useRouteState } from './editorContext';

/** The counts of an out-of-date geometry would describe another route, so they are withheld. */
function CheckStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { geometry, isGeometryStale } = useRouteState((state) => state.route);
  const check = useRouteState((state) => state.check);
  const isPending = usePlanningState((state) => state.isPending);

  if (isPending && (isGeometryStale || !check)) {
    return <ActivityIndicator color={tones.brand.text} aria-label={t('editor.blockers.computing')} />;
  }
  if (isGeometryStale) return <StatusPill tone="neutral" icon="time-outline" label={t('editor.outOfDate')} />;
  return geometry && <ConflictCountPills counts={check?.convoy ? countConflicts(check.structures) : null} />;
}

export function RouteSummary(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { points, distanceM, durationS, isGeometryStale } = useRouteState((state) => state.route);

  return (
    <Row gap="xs" isWrapping style={styles.summary}>
      {distanceM === null ? (
        <AppText variant="title">{t(`editor.headings.${getNextPointKind(points)}`)}</AppText>
      ) : (
        <AppText variant="headline" isMuted={isGeometryStale} maxFontSizeMultiplier={1.15}>
          {formatter.formatDistance(distanceM)}{' '}
          <AppText variant="detail" isMuted maxFontSizeMultiplier={1.15}>
            {durationS !== null && formatter.formatDuration(durationS)}
          </AppText>
        </AppText>
      )}
      <CheckStatus />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', minHeight: 32 },
});
