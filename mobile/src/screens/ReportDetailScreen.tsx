import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapSheetLayout } from '../components/map/MapSheetLayout';
import { QueueNotice } from '../components/reports/detail/QueueNotice';
import { ReportActions } from '../components/reports/detail/ReportActions';
import { ReportFacts } from '../components/reports/detail/ReportFacts';
import { ReportSummary } from '../components/reports/detail/ReportSummary';
import { useReportDetail } from '../components/reports/detail/useReportDetail';
import { VoteButtons } from '../components/reports/detail/VoteButtons';
import { VoteCounts } from '../components/reports/detail/VoteCounts';
import { ReportPhotos } from '../components/reports/ReportPhotos';
import { buildReportMarker } from '../components/reports/ReportPin';
import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorState } from '../components/ui/ErrorState';
import { LoadingState } from '../components/ui/LoadingState';
import { Notice } from '../components/ui/Notice';
import type { ScreenProps } from '../navigators/screenParams';
import { getErrorCode } from '../services/api/RequestError';

function MissingReport({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  if (!error) return <LoadingState />;
  if (getErrorCode(error) !== 'NOT_FOUND') return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="eye-off"
      tone="neutral"
      title={t('reports.detail.removedTitle')}
      message={t('reports.detail.removedMessage')}
    />
  );
}

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const { report, error, refetchReport } = useReportDetail(route.params.reportId);

  if (!report) {
    return (
      <MapSheetLayout position={null} markers={[]}>
        <MissingReport error={error} onRetry={refetchReport} />
      </MapSheetLayout>
    );
  }

  const isPublished = !report.queueStatus;
  return (
    <MapSheetLayout
      position={report.location.coordinates}
      markers={[buildReportMarker(report, t)]}
      footer={isPublished && report.status === 'active' && <VoteButtons report={report} />}
    >
      <ReportSummary report={report} />
      <QueueNotice reportId={report.id} />
      {report.isAuthorBlocked && <Notice tone="neutral" icon="ban" message={t('reports.block.notice')} />}
      <ReportPhotos report={report} />
      {report.text ? (
        <Card>
          <AppText>{report.text}</AppText>
        </Card>
      ) : null}
      <ReportFacts report={report} />
      {isPublished && <VoteCounts report={report} />}
      {!report.isWithdrawn && <ReportActions report={report} />}
    </MapSheetLayout>
  );
}
