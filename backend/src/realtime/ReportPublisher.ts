import { removeAuthorContent } from '@gabarit/core/reports/blockedAuthor';
import type { ReportEvent } from '@gabarit/core/schemas/live';
import type { Report } from '@gabarit/core/schemas/report';
import type { Database } from '../database/database';
import { listReportChanges, type ReportChange } from '../repositories/reportRepository';
import { encodeMessage, type LiveClient } from './LiveClient';

function toEvent(report: Report, isNew: boolean): ReportEvent {
  if (report.status !== 'active') return { type: 'report.removed', reportId: report.id, revision: report.revision };
  return { type: isNew ? 'report.created' : 'report.updated', report };
}

/** Reads changed reports one batch at a time, so that a report's events leave in the order of its revisions. */
export class ReportPublisher {
  /** Whether each changed report is new, by ID. */
  private pendingChanges = new Map<string, boolean>();
  private isPublishing = false;

  constructor(
    private readonly database: Database,
    private readonly clients: ReadonlySet<LiveClient>,
  ) {}

  /** Rejects when a batch could not be read, whose events are then lost. */
  async publishChange(reportId: string, isNew: boolean): Promise<void> {
    if (!this.pendingChanges.has(reportId)) this.pendingChanges.set(reportId, isNew);
    if (this.isPublishing) return;
    this.isPublishing = true;
    try {
      while (this.pendingChanges.size > 0) await this.publishBatch();
    } finally {
      this.isPublishing = false;
    }
  }

  private async publishBatch(): Promise<void> {
    const batch = this.pendingChanges;
    this.pendingChanges = new Map();
    if (this.clients.size === 0) return;
    for (const change of await listReportChanges(this.database, [...batch.keys()])) {
      this.broadcastChange(change, batch.get(change.report.id) === true);
    }
  }

  private broadcastChange({ report, blockingUserIds }: ReportChange, isNew: boolean): void {
    const message = encodeMessage(toEvent(report, isNew));
    const redactedMessage = encodeMessage(toEvent(removeAuthorContent(report), isNew));
    const blockingUsers = new Set<string | null>(blockingUserIds);
    for (const client of this.clients) {
      if (!client.isWatching(report.location.coordinates)) continue;
      client.sendMessage(blockingUsers.has(client.userId) ? redactedMessage : message);
    }
  }
}
