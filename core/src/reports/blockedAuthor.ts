import type { Report } from '../schemas/report';

/** What a viewer who has blocked the author sees. The hazard and its measurements still concern them. */
export function removeAuthorContent(report: Report): Report {
  return { ...report, text: null, photos: [], isAuthorBlocked: true };
}

/** For a copy of a report that was stored before its author was blocked. */
export function applyBlockList<StoredReport extends Report>(
  report: StoredReport,
  blockedUserIds: string[],
): StoredReport {
  const isBlocked = report.authorId !== null && blockedUserIds.includes(report.authorId);
  return isBlocked ? { ...report, ...removeAuthorContent(report) } : report;
}
