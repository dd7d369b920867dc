import type { MeasurementDimension, NewMeasurement } from '@gabarit/core/schemas/measurement';
import { REPORT_TYPES, type ReportType } from '@gabarit/core/schemas/report';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../services/i18n/formatter';
import type { Choice } from '../ui/ChoiceGrid';
import type { IconName } from '../ui/Icon';

export const REPORT_ICONS: Record<ReportType, IconName> = {
  roadworks: 'construct',
  obstacle: 'warning',
  pavement: 'uneven-road',
  structure_damage: 'damaged-bridge',
};

export const MEASUREMENT_ICONS: Record<MeasurementDimension, IconName> = {
  height: 'swap-vertical',
  width: 'swap-horizontal',
};

export function listReportTypeChoices(t: TFunction): Choice<ReportType>[] {
  return REPORT_TYPES.map((type) => ({
    value: type,
    label: t(`common.reportTypes.${type}`),
    icon: REPORT_ICONS[type],
    tone: 'warning',
  }));
}

/** "Height 4.20 m" */
export function formatMeasurement({ dimension, valueM }: NewMeasurement, t: TFunction, formatter: Formatter): string {
  return `${t(`common.dimensions.${dimension}`)} ${formatter.formatDimension(dimension, valueM)}`;
}
