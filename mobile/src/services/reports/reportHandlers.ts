import type { Report, ReportDetail, ReportType } from '@gabarit/core/schemas/report';
import type { AccountContext } from '../accountContext';
import { getErrorCode } from '../api/RequestError';
import type { QueuedPhotos } from './queuedPhotos';
import type { ReportPayloads } from './reportOperations';
import { getReportQueryKey, invalidateReportQueries } from './reportQueries';
import type { ReportStore } from './reportStore';

/** A report that has ended while its operation waited leaves nothing to do. */
function hasReportEnded(error: unknown): boolean {
  return ['REPORT_INACTIVE', 'NOT_FOUND'].includes(getErrorCode(error));
}

export function registerReportHandlers(context: AccountContext, store: ReportStore, queuedPhotos: QueuedPhotos): void {
  const { api, i18n, pendingOps, queryClient } = context;
  const getTypeLabel = (type: ReportType): string => i18n.t(`common.reportTypes.${type}`);

  function removeEndedReport(reportId: string): void {
    const report = store.getState().reportsById.get(reportId);
    if (report) store.removeReports([report]);
    void invalidateReportQueries(queryClient);
  }

  pendingOps.registerHandler<ReportPayloads['report']>('report', {
    async sendPayload({ report, photoIds }) {
      // A repeated request returns the stored report, whose photos show where the last attempt stopped.
      const storedReport = await api.post<Report>('/reports', report);
      store.putReports([storedReport]);
      for (const photoId of photoIds) {
        if (!storedReport.photos.some(({ id }) => id === photoId)) await queuedPhotos.uploadPhoto(report.id, photoId);
      }
      await queuedPhotos.deletePhotos(report.id);
      void invalidateReportQueries(queryClient);
    },
    describePayload: ({ report }) => ({ title: i18n.t('reports.queue.report'), subtitle: getTypeLabel(report.type) }),
    discardPayload: ({ report }) => queuedPhotos.deletePhotos(report.id),
  });

  pendingOps.registerHandler<ReportPayloads['reportVote']>('reportVote', {
    async sendPayload({ reportId, vote }) {
      try {
        const report = await api.post<ReportDetail>(`/reports/${reportId}/vote`, { vote });
        queryClient.setQueryData(getReportQueryKey(reportId), report);
        store.putReports([report]);
      } catch (error) {
        if (!hasReportEnded(error)) throw error;
        removeEndedReport(reportId);
      }
    },
    describePayload: ({ reportType, vote }) => ({
      title: i18n.t('reports.queue.vote', { vote: i18n.t(`reports.votes.${vote}`) }),
      subtitle: getTypeLabel(reportType),
    }),
  });

  pendingOps.registerHandler<ReportPayloads['reportWithdrawal']>('reportWithdrawal', {
    async sendPayload({ reportId }) {
      await api.delete(`/reports/${reportId}`).catch((error: unknown) => {
        if (!hasReportEnded(error)) throw error;
      });
      removeEndedReport(reportId);
    },
    describePayload: ({ reportType }) => ({
      title: i18n.t('reports.queue.withdrawal'),
      subtitle: getTypeLabel(reportType),
    }),
  });
}
