import { listDecisiveMargins, type AlertTarget } from '@gabarit/core/guidance/alertTargets';
import type { GuidanceProgress } from '@gabarit/core/guidance/guidanceProgress';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { ActiveTripState } from '../../services/guidance/ActiveTrip';
import { joinDetails } from '../conflicts/conflictWording';
import { REPORT_ICONS } from '../reports/reportDisplay';
import { SEVERITY_STYLES } from '../structures/severityStyle';
import { getStructureTypeLabel } from '../structures/structureDisplay';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

const FIX_TIMEOUT_MS = 10_000;

/** The engine runs only on fixes, so it cannot notice their absence. */
function useIsFixStale(timestampMs: number | undefined): boolean {
  const [staleTimestampMs, setStaleTimestampMs] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setStaleTimestampMs(timestampMs), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [timestampMs]);
  return timestampMs !== undefined && timestampMs === staleTimestampMs;
}

function StructureBadge({ target, progressM }: { target: AlertTarget; progressM: number }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { structure, distanceAlongM } = target;
  const worstMargin = listDecisiveMargins(structure).at(0);
  const label = joinDetails([
    worstMargin
      ? `${t(`common.dimensions.${worstMargin.dimension}`)} ${formatter.formatDimension(worstMargin.dimension, worstMargin.limit)}`
      : getStructureTypeLabel(structure, t),
    t('guidance.ahead.distance', { distance: formatter.formatDistance(distanceAlongM - progressM) }),
  ]);
  return <StatusPill {...SEVERITY_STYLES[structure.severity]} label={label} />;
}

interface TripBadgesProps {
  tripState: ActiveTripState;
  progress: GuidanceProgress;
}

export function TripBadges({
  tripState: { snapshot, locationAccess },
  progress: { reportsAhead, secondaryTarget },
}: TripBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, distanceAlongM, lastFix, weakSignalSinceMs } = snapshot.state;
  const isSignalWeak = useIsFixStale(lastFix?.timestampMs) || weakSignalSinceMs !== null;
  const remainingDetourM = (snapshot.detour?.lengthM ?? 0) - distanceAlongM;
  const nextReport = reportsAhead.at(0);
  const reportDistanceM = (nextReport?.distanceAlongM ?? Infinity) - distanceAlongM;
  if (status === 'arrived' || locationAccess === 'none') return null;

  return (
    <Row gap="xs" isWrapping style={styles.badges}>
      {status === 'onRoute' && secondaryTarget && (
        <StructureBadge target={secondaryTarget} progressM={distanceAlongM} />
      )}
      {isSignalWeak && <StatusPill tone="warning" icon="locate" label={t('guidance.status.weakSignal')} />}
      {locationAccess === 'foregroundOnly' && (
        <StatusPill tone="warning" icon="lock-closed" label={t('guidance.location.keepOpen')} />
      )}
      {status !== 'offRoute' && remainingDetourM > 0 && (
        <StatusPill
          tone="accent"
          icon="git-merge"
          label={t('guidance.status.outsidePlan', { distance: formatter.formatDistance(remainingDetourM) })}
        />
      )}
      {status === 'onRoute' && nextReport && reportDistanceM <= snapshot.route.alertDistances.farAlertDistanceM && (
        <StatusPill
          tone="warning"
          icon={REPORT_ICONS[nextReport.type]}
          label={joinDetails([t(`common.reportTypes.${nextReport.type}`), formatter.formatDistance(reportDistanceM)])}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { pointerEvents: 'none' },
});
