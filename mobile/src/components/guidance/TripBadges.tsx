import type { RouteReport } from '@gabarit/core/schemas/routeCheck';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { ActiveTripState } from '../../services/guidance/ActiveTrip';
import { joinDetails } from '../conflicts/conflictWording';
import { REPORT_ICONS } from '../reports/reportDisplay';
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

interface TripBadgesProps {
  tripState: ActiveTripState;
  nextReport: RouteReport | undefined;
}

export function TripBadges({
  tripState: { snapshot, locationAccess },
  nextReport,
}: TripBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, distanceAlongM, lastFix, weakSignalSinceMs } = snapshot.state;
  const isSignalWeak = useIsFixStale(lastFix?.timestampMs) || weakSignalSinceMs !== null;
  const remainingDetourM = (snapshot.detour?.lengthM ?? 0) - distanceAlongM;
  const reportDistanceM = (nextReport?.distanceAlongM ?? Infinity) - distanceAlongM;
  if (status === 'arrived' || locationAccess === 'none') return null;

  return (
    <Row gap="xs" isWrapping style={styles.badges}>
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
