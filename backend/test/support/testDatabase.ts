import { randomBytes } from 'node:crypto';
import { replaceDatabaseName, runWithConnection } from '../../src/database/connection';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/gabarit_dev';

function runMaintenanceQuery(sql) {
  return runWithConnection(replaceDatabaseName(SERVER_URL, 'postgres'), (client) => client.query(sql));
}

/** Creates a uniquely named database beside the one that DATABASE_URL names, which tests never touch. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `gabarit_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return {
    name,
    url: replaceDatabaseName(SERVER_URL, name),
    dropDatabase: async () => void (await runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
