import type { Report } from '@gabarit/core/schemas/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppNavigation } from '../../navigators/screenParams';
import { ListRow } from '../ui/ListRow';
import { formatMeasurement, REPORT_ICONS } from './reportDisplay';

interface ReportRowProps {
  report: Report;
  /** Replaces the author's alias, such as with a distance along a route. */
  detail?: string;
  /** Replaces opening the report's detail. */
  onPress?(): void;
}

export function ReportRow({ report, detail = report.authorAlias, onPress }: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const measurementLines = report.measurements.map(
    (measurement) => `${formatMeasurement(measurement, t, formatter)} · ${t(`reports.methods.${measurement.method}`)}`,
  );

  return (
    <ListRow
      icon={REPORT_ICONS[report.type]}
      tone="warning"
      title={t(`common.reportTypes.${report.type}`)}
      subtitle={[`${detail} · ${formatter.formatAge(report.createdAt)}`, ...measurementLines].join('\n')}
      onPress={onPress ?? (() => navigation.navigate('ReportDetail', { reportId: report.id }))}
    />
  );
}
