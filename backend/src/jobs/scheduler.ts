import { serializeError } from '../config/logger';
import { runTransaction, type Database, type Queryable } from '../database/database';
import type { Dependencies } from '../dependencies';

export interface Job {
  name: string;
  intervalMs: number;
  executeJob(transaction: Queryable): Promise<void>;
}

/** Runs a job in a transaction, unless another instance holds its advisory lock. */
export async function runJob(database: Database, job: Job): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const { rows } = await transaction.query<{ hasLock: boolean }>(
      'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS "hasLock"',
      [job.name],
    );
    if (rows[0].hasLock) await job.executeJob(transaction);
  });
}

/** Returns a function that cancels the schedule. */
export function scheduleJobs({ database, logger }: Dependencies, jobs: Job[]): () => void {
  const timers = jobs.map((job) =>
    setInterval(() => {
      runJob(database, job).catch((error) =>
        logger.error('Job failed', { job: job.name, error: serializeError(error) }),
      );
    }, job.intervalMs),
  );
  return () => timers.forEach(clearInterval);
}
