import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RADII } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useAccount } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { StatusPill } from '../ui/StatusPill';

/** Shown only while the report markers are frozen. */
export function ReportFreshnessPill(): ReactElement | null {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const formatter = useFormatter();
  const { isFrozen, lastUpdatedAtMs } = useStore(useAccount().reports.store);
  if (!isFrozen) return null;

  const formatUpdateTime = (timeMs: number): string =>
    isToday(timeMs) ? formatter.formatTime(timeMs) : formatter.formatDate(timeMs);
  const label =
    lastUpdatedAtMs === null
      ? t('reports.notUpdated')
      : t('reports.lastUpdated', { time: formatUpdateTime(lastUpdatedAtMs) });
  return (
    <View style={{ flexShrink: 1, borderRadius: RADII.input, boxShadow: shadows.floating }}>
      <StatusPill tone="neutral" icon="time-outline" label={label} />
    </View>
  );
}
