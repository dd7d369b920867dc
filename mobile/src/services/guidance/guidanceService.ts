import type { AccountContext } from '../accountContext';
import type { ReportService } from '../reports/reportService';

export interface GuidanceService {
  hasActiveTrip(): boolean;
}

export async function createGuidanceService(
  _context: AccountContext,
  _reports: ReportService,
): Promise<GuidanceService> {
  return { hasActiveTrip: () => false };
}
