import type { Queryable } from '../database/database';

const BATCH_SIZE = 5_000;

/** Runs `sql` once for each batch of `records`, which it receives as a JSON array in `$1`. */
export async function insertInBatches(database: Queryable, sql: string, records: readonly object[]): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    await database.query(sql, [JSON.stringify(records.slice(startIndex, startIndex + BATCH_SIZE))]);
  }
}
