import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { applyBlockList } from '@gabarit/core/reports/blockedAuthor';
import { recountVotes } from '@gabarit/core/reports/expiry';
import type { Report, ReportDetail } from '@gabarit/core/schemas/report';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../../hooks/useServices';
import { getErrorCode } from '../../../services/api/RequestError';
import { findOperation, toQueuedReport, type DisplayedReport } from '../../../services/reports/reportOperations';
import { getReportQueryKey } from '../../../services/reports/reportQueries';
import { useAreaWatch } from '../useAreaReports';

const WATCH_RADIUS_M = 50;

/** The viewer's own fields are absent until the API has answered. */
export type DetailedReport = DisplayedReport & Partial<ReportDetail>;

interface ReportDetailState {
  report: DetailedReport | undefined;
  error: unknown;
  refetchReport(): void;
}

function mergeCopies(fetchedReport?: ReportDetail, liveReport?: Report): DetailedReport | undefined {
  if (!fetchedReport) return liveReport;
  return liveReport && liveReport.revision > fetchedReport.revision
    ? { ...fetchedReport, ...liveReport }
    : fetchedReport;
}

/** One report from the API, the live feed or the queue, with the user's queued vote applied. */
export function useReportDetail(reportId: string): ReportDetailState {
  const { reports, pendingOps, responseCache, queryClient, session } = useAccount();
  const liveReport = useStore(reports.store, ({ reportsById }) => reportsById.get(reportId));
  const { userIds: blockedUserIds } = useStore(reports.blockList);
  const operations = useStore(pendingOps.store, (state) => state.operations);
  const reportOperation = findOperation(operations, 'report', reportId);
  const voteOperation = findOperation(operations, 'reportVote', reportId);
  const { data, error, refetch } = useQuery({
    queryKey: getReportQueryKey(reportId),
    queryFn: ({ signal }) => responseCache.fetchResponse<ReportDetail>(`/reports/${reportId}`, undefined, signal),
    enabled: !reportOperation,
    staleTime: 0,
  });

  // A removal event does not say whether the report expired or was hidden.
  useEffect(
    () =>
      reports.store.subscribe(({ reportsById }, previousState) => {
        if (previousState.reportsById.has(reportId) && !reportsById.has(reportId)) {
          void queryClient.invalidateQueries({ queryKey: getReportQueryKey(reportId) });
        }
      }),
    [reports, queryClient, reportId],
  );

  function buildReport(): DetailedReport | undefined {
    if (reportOperation) return toQueuedReport(reportOperation, session.getState().user);
    if (getErrorCode(error) === 'NOT_FOUND') return undefined;
    const report = mergeCopies(data, liveReport);
    if (!report || voteOperation?.status !== 'queued') return report;
    // The live copy can already count the vote. Only the fetched one pairs its counts with `viewerVote`.
    const { vote } = voteOperation.payload;
    return { ...report, ...recountVotes(data ?? report, data?.viewerVote ?? null, vote), viewerVote: vote };
  }

  const report = buildReport();
  useAreaWatch(report ? getBoundingBoxAround(report.location.coordinates, WATCH_RADIUS_M) : null);
  return { report: report && applyBlockList(report, blockedUserIds), error, refetchReport: () => void refetch() };
}
