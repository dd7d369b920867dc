import type { NewReport, Report, Vote } from '@gabarit/core/schemas/report';
import { randomUUID } from 'expo-crypto';
import type { AccountContext } from '../accountContext';
import { logFailure } from '../logFailure';
import { loadBlockList, type BlockList } from './blockList';
import { createQueuedPhotos, type QueuedPhotos } from './queuedPhotos';
import { attachReportCache } from './reportCache';
import { ReportFeed, type AreaWatch } from './ReportFeed';
import { registerReportHandlers } from './reportHandlers';
import { getOperationId, listOperations, type ReportOperationKind, type ReportPayloads } from './reportOperations';
import { invalidateReportQueries } from './reportQueries';
import { createReportStore, type ReportStore } from './reportStore';
import { watchRouteAhead, type RouteWatch } from './routeWatch';

/** Submitting, voting and withdrawing resolve once the operation is stored on the phone. */
export interface ReportService {
  store: ReportStore;
  blockList: Omit<BlockList, 'setBlocked'>;
  watchArea(): AreaWatch;
  watchRouteAhead(plannedReports: Report[], listener: (reports: Report[]) => void): RouteWatch;
  /** `photoUris` are temporary files that `Photos.resizeImage` has written. Resolves to the report's ID. */
  submitReport(content: Omit<NewReport, 'id'>, photoUris?: string[]): Promise<string>;
  submitVote(report: Pick<Report, 'id' | 'type'>, vote: Vote): Promise<void>;
  withdrawReport(report: Pick<Report, 'id' | 'type'>): Promise<void>;
  getQueuedPhotoUri: QueuedPhotos['getPhotoUri'];
  blockUser(userId: string): Promise<void>;
  unblockUser(userId: string): Promise<void>;
}

export async function createReportService(context: AccountContext): Promise<ReportService> {
  const { pendingOps, queryClient } = context;
  const store = createReportStore();
  const feed = new ReportFeed(context, store);
  const queuedPhotos = createQueuedPhotos(context);
  registerReportHandlers(context, store, queuedPhotos);
  const [blockList] = await Promise.all([loadBlockList(context), attachReportCache(context, store)]);
  // A crash between storing photos and queueing their report leaves files that no operation refers to.
  const hasQueuedReport = listOperations(pendingOps.store.getState().operations, 'report').length > 0;
  if (!hasQueuedReport && !pendingOps.store.hasDamagedOperation) {
    await logFailure('Deleting unreferenced photos', queuedPhotos.deleteAllPhotos());
  }

  function enqueueOperation<Kind extends ReportOperationKind>(
    kind: Kind,
    reportId: string,
    payload: ReportPayloads[Kind],
  ): Promise<void> {
    return pendingOps.enqueueOperation({ id: getOperationId(kind, reportId), kind, payload });
  }

  return {
    store,
    blockList,
    watchArea: () => feed.watchArea(),
    watchRouteAhead: (plannedReports, listener) => watchRouteAhead(feed, store, plannedReports, listener),
    async submitReport(content, photoUris = []) {
      const report = { ...content, id: randomUUID(), createdAt: content.createdAt ?? new Date().toISOString() };
      const photoIds = await queuedPhotos.storePhotos(report.id, photoUris);
      await enqueueOperation('report', report.id, { report, photoIds });
      return report.id;
    },
    submitVote: ({ id, type }, vote) => enqueueOperation('reportVote', id, { reportId: id, reportType: type, vote }),
    async withdrawReport({ id, type }) {
      // A report that is still queued can already be on the server, with its response lost or its photos unsent.
      await enqueueOperation('reportWithdrawal', id, { reportId: id, reportType: type });
      await pendingOps.discardOperation(getOperationId('report', id));
    },
    getQueuedPhotoUri: queuedPhotos.getPhotoUri,
    async blockUser(userId) {
      await blockList.setBlocked(userId, true);
      await invalidateReportQueries(queryClient);
    },
    async unblockUser(userId) {
      await blockList.setBlocked(userId, false);
      await invalidateReportQueries(queryClient);
    },
  };
}
