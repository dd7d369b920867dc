import type { Job } from './scheduler';

/** The update's triggers publish `report.removed` and deactivate community structures that lose their measurement. */
export const expireReportsJob: Job = {
  name: 'expireReports',
  intervalMs: 5_000,
  async executeJob(transaction) {
    await transaction.query("UPDATE reports SET status = 'expired' WHERE status = 'active' AND expires_at <= now()");
  },
};
