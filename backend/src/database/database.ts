import pg from 'pg';
import { serializeError, type Logger } from '../config/logger';

export type Database = pg.Pool;

/** The pool, or the client of a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 5_000;

/** Rows carry ISO 8601 strings, as the API's schemas do, instead of Date objects. */
function createTypeParsers(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  return types;
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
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

export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
