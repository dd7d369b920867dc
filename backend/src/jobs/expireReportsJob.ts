import type { Job } from './scheduler';

export const expireReportsJob: Job = {
  name: 'expireReports',
  intervalMs: 5_000,
  async executeJob(transaction) {
    await transaction.query("UPDATE reports SET status = 'expired' WHERE status = 'active' AND expires_at <= now()");
  },
};
