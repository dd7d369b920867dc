import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { MapMarker } from '../../platform/mapView';
import type { DisplayedReport } from '../../services/reports/reportOperations';
import { RoundPin } from '../map/RoundPin';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { REPORT_ICONS } from './reportDisplay';

const Z_INDEX = 5;
const BADGE_HEIGHT = 20;

interface QueuedPinProps {
  icon: IconName;
  label: string;
  hasFailed: boolean;
}

function QueuedPin({ icon, label, hasFailed }: QueuedPinProps): ReactElement {
  const { solid, onSolid } = useTheme().tones[hasFailed ? 'error' : 'neutral'];
  return (
    <View style={styles.queuedPin}>
      <RoundPin tone="warning" icon={icon} />
      <View style={[styles.badge, { backgroundColor: solid }]}>
        <AppText variant="caption" color={onSolid} numberOfLines={1} allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function buildReportMarker({ id, type, location, queueStatus }: DisplayedReport, t: TFunction): MapMarker {
  const icon = REPORT_ICONS[type];
  const queueLabel = queueStatus && t(`reports.statuses.${queueStatus}`);
  const accessibilityLabel = [t(`common.reportTypes.${type}`), queueLabel].filter(Boolean).join(', ');
  return {
    id: `report:${id}`,
    position: location.coordinates,
    content: queueLabel ? (
      <QueuedPin icon={icon} label={queueLabel} hasFailed={queueStatus === 'failed'} />
    ) : (
      <RoundPin tone="warning" icon={icon} />
    ),
    contentKey: accessibilityLabel,
    accessibilityLabel,
    zIndex: Z_INDEX,
  };
}

const styles = StyleSheet.create({
  // The padding mirrors the badge, which keeps the pin centered on its position.
  queuedPin: { alignItems: 'center', paddingTop: BADGE_HEIGHT - SPACING.xs },
  badge: {
    height: BADGE_HEIGHT,
    justifyContent: 'center',
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
