// The payloads of the queued report operations, and their overlay on what the API has returned.
import { computeExpiry } from '@gabarit/core/reports/expiry';
import type { NewReport, Report, ReportType, Vote } from '@gabarit/core/schemas/report';
import type { User } from '@gabarit/core/schemas/user';
import type { PendingOp } from '../pendingOps/pendingOpStore';

export interface ReportPayloads {
  report: { report: NewReport & { createdAt: string }; photoIds: string[] };
  reportVote: { reportId: string; reportType: ReportType; vote: Vote };
  reportWithdrawal: { reportId: string; reportType: ReportType };
}
export type ReportOperationKind = keyof ReportPayloads;
type ReportOperation<Kind extends ReportOperationKind> = PendingOp & { payload: ReportPayloads[Kind] };

/** `queueStatus` is present until the API has the report and all its photos. */
export type DisplayedReport = Report & { queueStatus?: PendingOp['status'] };

/** A report has at most one operation of each kind, so a changed vote replaces the queued one. */
export function getOperationId(kind: ReportOperationKind, reportId: string): string {
  return `${kind}:${reportId}`;
}

export function findOperation<Kind extends ReportOperationKind>(
  operations: PendingOp[],
  kind: Kind,
  reportId: string,
): ReportOperation<Kind> | undefined {
  return listOperations(operations, kind).find(({ id }) => id === getOperationId(kind, reportId));
}

export function listOperations<Kind extends ReportOperationKind>(
  operations: PendingOp[],
  kind: Kind,
): ReportOperation<Kind>[] {
  return operations.filter((operation): operation is ReportOperation<Kind> => operation.kind === kind);
}

/** Its photos are files on the phone, so `photos` is empty. */
export function toQueuedReport(
  { payload: { report }, status }: ReportOperation<'report'>,
  author: User | null,
): DisplayedReport {
  return {
    ...report,
    authorId: author?.id ?? null,
    authorAlias: author?.alias ?? '',
    structureId: report.structureId ?? null,
    text: report.text ?? null,
    status: 'active',
    confirmations: 0,
    disputes: 0,
    photos: [],
    measurements: report.measurements.map((measurement) => ({
      ...measurement,
      id: `${report.id}:${measurement.dimension}`,
      reportId: report.id,
      measuredAt: report.createdAt,
    })),
    expiresAt: computeExpiry(report.type, report.createdAt),
    revision: 0,
    isAuthorBlocked: false,
    queueStatus: status,
  };
}

/** Adds the author's queued reports, and removes those whose withdrawal is queued. */
export function overlayOperations(reports: Report[], operations: PendingOp[], author: User | null): DisplayedReport[] {
  const queuedReports = listOperations(operations, 'report').map((operation) => toQueuedReport(operation, author));
  const replacedIds = new Set([
    ...queuedReports.map(({ id }) => id),
    ...listOperations(operations, 'reportWithdrawal')
      .filter(({ status }) => status === 'queued')
      .map(({ payload }) => payload.reportId),
  ]);
  return [...reports.filter(({ id }) => !replacedIds.has(id)), ...queuedReports];
}
