import { vi } from 'vitest';

/** Resolves once a query on this database is waiting for a lock. */
export function waitForBlockedQuery(database) {
  const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return vi.waitUntil(async () => (await database.query(sql)).rowCount > 0, { timeout: 20_000, interval: 10 });
}
