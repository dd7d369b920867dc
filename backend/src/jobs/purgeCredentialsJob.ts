import type { Job } from './scheduler';

export const purgeCredentialsJob: Job = {
  name: 'purgeCredentials',
  intervalMs: 3_600_000,
  async executeJob(transaction) {
    await transaction.query(`
      DELETE FROM sessions WHERE expires_at < now();
      DELETE FROM sign_in_codes WHERE expires_at < now();
      DELETE FROM throttles WHERE expires_at < now()`);
  },
};
