import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { runWithConnection } from './connection';

// Resolved through the package, so that the path also holds in the production bundle.
const PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve('@gabarit/backend/package.json'));

/** Applies pending migrations in one transaction. Concurrent callers wait for each other. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_available_extensions WHERE name = 'postgis'");
    if (rowCount === 0) {
      throw new Error('The PostgreSQL server at DATABASE_URL has no PostGIS. Install its PostGIS 3 package.');
    }
    await runner({
      dbClient: client,
      dir: join(PACKAGE_DIRECTORY, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  });
}
