import type { Job } from './scheduler';

export const archiveRoutesJob: Job = {
  name: 'archiveRoutes',
  intervalMs: 600_000,
  async executeJob(transaction) {
    await transaction.query(
      "UPDATE routes SET status = 'archived' WHERE status = 'scheduled' AND departure_at < now() - interval '7 days'",
    );
  },
};
