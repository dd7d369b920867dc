import pg from 'pg';
import { serializeError, type Logger } from '../config/logger';
import { isTransientDatabaseError } from './transientErrors';

export type Database = pg.Pool;

/** The pool, or the client of a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 5_000;

/** The timeouts of a pool that serves requests, in milliseconds. An import's statements take minutes and have none. */
export const REQUEST_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: 10_000,
  // Frees the connection when the server cannot answer at all, as after a failover.
  query_timeout: 12_000,
  // Frees the locks of an instance whose host has stopped in the middle of a transaction.
  idle_in_transaction_session_timeout: 30_000,
};

/** Rows carry ISO 8601 strings, as the API's schemas do, instead of Date objects. */
function createTypeParsers(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  return types;
}

export function createDatabase(databaseUrl: string, logger: Logger, timeouts: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    ...timeouts,
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // The high planner costs of PostGIS functions make PostgreSQL JIT-compile even small queries, which takes seconds.
    options: '-c jit=off',
  });
  const logConnectionError = (error: Error): void => {
    logger.warn('Database connection failed', { error: serializeError(error) });
  };
  // An unhandled error event would end the process. The pool reports only those of idle clients.
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

/** Resolves to false when the transaction may still be open. */
async function rollBackTransaction(client: pg.PoolClient, cause: unknown): Promise<boolean> {
  if (isTransientDatabaseError(cause)) return false;
  try {
    await client.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  let isReusable = true;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    isReusable = await rollBackTransaction(client, error);
    throw error;
  } finally {
    // Inside an open transaction, the connection's next user would acknowledge writes that never commit.
    client.release(!isReusable);
  }
}
