import type { AccountContext } from '../accountContext';

export type ReportService = object;

export async function createReportService(_context: AccountContext): Promise<ReportService> {
  return {};
}
