import type { Report } from '../schemas/report';

/** What a viewer who has blocked the author sees. The hazard and its measurements still concern them. */
export function removeAuthorContent(report: Report): Report {
  return { ...report, text: null, photos: [], isAuthorBlocked: true };
}
