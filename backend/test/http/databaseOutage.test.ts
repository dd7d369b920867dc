import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { runWithConnection } from '../../src/database/connection';
import { runTransaction } from '../../src/database/database';
import { waitForBlockedQuery } from '../support/blockedQuery';
import { startDatabaseProxy } from '../support/databaseProxy';
import { createTestStorage, startTestApi } from '../support/testApi';

const storage = await createTestStorage();
const proxy = await startDatabaseProxy(storage.databaseUrl);
const api = await startTestApi({
  storage: { ...storage, databaseUrl: proxy.databaseUrl },
  databaseTimeouts: { query_timeout: 2_000 },
});
const { client } = await api.createUser();

const getStatus = async () => (await client.get('/me')).status;
const waitForRecovery = () => expect.poll(getStatus, { timeout: 25_000 }).toBe(200);

beforeEach(async () => {
  await proxy.restartProxy();
  await waitForRecovery();
});

test('a request is a 503 while the database is unreachable', async () => {
  proxy.stopProxy();

  expect(await client.get('/me')).toMatchObject({ status: 503, body: { error: { code: 'SERVICE_UNAVAILABLE' } } });
});

test('requests succeed again once the database is back', async () => {
  proxy.stopProxy();
  await client.get('/me').expect(503);

  await proxy.restartProxy();

  await waitForRecovery();
});

test('a request is a 503 when the database stops answering', async () => {
  proxy.dropTraffic();

  expect(await getStatus()).toBe(503);
});

test('the connection of a transaction that timed out is not reused', async () => {
  const getProcessId = async (database) => (await database.query('SELECT pg_backend_pid() AS id')).rows[0].id;
  let processId;

  await runTransaction(api.database, async (transaction) => {
    processId = await getProcessId(transaction);
    await transaction.query({ text: 'SELECT pg_sleep(1)', query_timeout: 1 });
  }).catch(() => {});

  expect(await getProcessId(api.database)).not.toBe(processId);
});

test("a write that loses a race with its account's deletion is a 503", async () => {
  const account = await api.createUser();

  const { status } = await runWithConnection(storage.databaseUrl, async (connection) => {
    await connection.query('BEGIN');
    await connection.query('DELETE FROM users WHERE id = $1', [account.user.id]);
    const commit = waitForBlockedQuery(api.database).then(() => connection.query('COMMIT'));
    const [response] = await Promise.all([account.client.delete(`/routes/${randomUUID()}`), commit]);
    return response;
  });

  expect(status).toBe(503);
});
