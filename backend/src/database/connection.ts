import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';

function describeConnectionError(error: unknown, databaseUrl: string): string {
  const { host, username } = new URL(databaseUrl);
  if (!(error instanceof pg.DatabaseError)) {
    return `PostgreSQL is unreachable at ${host}. Start the server, or set DATABASE_URL to its address.`;
  }
  const remedy =
    error.code === MISSING_DATABASE_CODE
      ? 'Create it, or name another in DATABASE_URL.'
      : 'Check the role and password in DATABASE_URL.';
  return `PostgreSQL at ${host} refused role "${username}": ${error.message}. ${remedy}`;
}

/** Runs `operation` on a dedicated connection. A failure to connect becomes a message that names the fix. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(describeConnectionError(error, databaseUrl), { cause: error });
  }
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** The address of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}
