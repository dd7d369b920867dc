import { randomUUID } from 'node:crypto';
import { LIVE_CLOSE_CODES } from '@gabarit/core/schemas/live';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { buildRouteContent } from '@gabarit/core/testing/routeBuilders';
import { describe, expect, test } from 'vitest';
import { createStoreReceiptVerifier } from '../../src/adapters/receiptVerifier';
import { insertSession } from '../../src/repositories/sessionRepository';
import { subscribeAround } from '../support/liveSocket';
import { createIsolatedPosition, fetchReport, postReport, postVote } from '../support/reportRequests';
import { createEmail, requestCode, verifyCode } from '../support/signInSteps';
import { createGooglePlay } from '../support/storeReceipts';
import { startTestApi } from '../support/testApi';

const googlePlay = createGooglePlay();
const api = await startTestApi({ receiptVerifier: createStoreReceiptVerifier(googlePlay.settings) });

async function createClientWithoutDisclaimer() {
  const email = createEmail();
  return api.createClient((await verifyCode(api, email, await requestCode(api, email))).body.token);
}

/** Logs a passage through a new community structure, and returns that structure's ID. */
async function logPassage(account) {
  const measurements = [{ dimension: 'height', valueM: 4.8, method: 'laser' }];
  const { structureId } = await postReport(account, { measurements });
  const passedAt = new Date().toISOString();
  const passage = { id: randomUUID(), structureId, passedAt, convoy: TEST_CONVOY, direction: 'forward' };
  await account.client.post('/passages').send({ passages: [passage] });
  return structureId;
}

async function createUserWithData() {
  const account = await api.createUser();
  const routeId = randomUUID();
  await account.client.put(`/routes/${routeId}`).send(buildRouteContent());
  await account.client.post('/share').send({ routeId });
  await account.client.post('/entitlements/verify').send(googlePlay.signReceipt());
  await postVote(account, await postReport(await api.createUser()), 'still');
  await logPassage(account);
  await requestCode(api, account.user.email);
  return account;
}

/** Searches every table, so that one added later is covered too. */
async function listTablesNamingUser({ id, email }) {
  const { rows } = await api.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'",
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const sql = `SELECT FROM ${tablename} AS record WHERE record::text LIKE ANY ($1)`;
    if ((await api.database.query(sql, [[`%${id}%`, `%${email}%`]])).rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('the disclaimer', () => {
  test('is required before any feature', async () => {
    const client = await createClientWithoutDisclaimer();

    expect((await client.get('/routes')).body.error.code).toBe('DISCLAIMER_REQUIRED');
  });

  test('opens the features once accepted', async () => {
    const client = await createClientWithoutDisclaimer();

    await client.patch('/me').send({ disclaimerAccepted: true });

    expect((await client.get('/routes')).status).toBe(200);
  });
});

describe('the profile', () => {
  test.each(['deleted', ' Deleted ', 'dele\u200Bted', 'ｄｅｌｅｔｅｄ', 'ab', 'x'.repeat(25)])(
    'refuses the alias "%s"',
    async (alias) => {
      const { client } = await api.createUser();

      expect((await client.patch('/me').send({ alias })).body.error.code).toBe('INVALID_INPUT');
    },
  );

  test('stores an alias without its extra spaces', async () => {
    const { client } = await api.createUser();

    expect((await client.patch('/me').send({ alias: '  Zoë \n l’Escorte ' })).body.alias).toBe('Zoë l’Escorte');
  });

  test('ignores a role sent by its owner', async () => {
    const { client } = await api.createUser();

    expect((await client.patch('/me').send({ role: 'moderator' })).body.role).toBe('user');
  });
});

test('signing out ends that session only', async () => {
  const { user, client } = await api.createUser();
  const otherClient = api.createClient(await insertSession(api.database, user.id));

  await client.post('/auth/logout');

  expect((await client.get('/me')).status).toBe(401);
  expect((await otherClient.get('/me')).status).toBe(200);
});

describe('deleting an account', () => {
  test('leaves its ID and its address in no table', async () => {
    const { user, client } = await createUserWithData();
    expect(await listTablesNamingUser(user)).toEqual(
      expect.arrayContaining([
        'routes',
        'share_codes',
        'entitlements',
        'reports',
        'report_votes',
        'passage_logs',
        'sessions',
        'sign_in_codes',
      ]),
    );

    await client.delete('/me');

    expect(await listTablesNamingUser(user)).toEqual([]);
  });

  test('keeps its reports under the alias "deleted"', async () => {
    const author = await api.createUser();
    const report = await postReport(author);

    await author.client.delete('/me');

    expect(await fetchReport(await api.createUser(), report)).toMatchObject({ authorId: null, authorAlias: 'deleted' });
  });

  test('keeps its votes counted', async () => {
    const [author, voter, laterVoter] = await Promise.all([api.createUser(), api.createUser(), api.createUser()]);
    const report = await postReport(author);
    await postVote(voter, report, 'still');

    await voter.client.delete('/me');
    await postVote(laterVoter, report, 'still');

    expect((await fetchReport(author, report)).confirmations).toBe(2);
  });

  test('keeps its passages', async () => {
    const account = await api.createUser();
    const structureId = await logPassage(account);

    await account.client.delete('/me');

    const { rows } = await api.database.query('SELECT convoy FROM passage_logs WHERE structure_id = $1', [structureId]);
    expect(rows).toEqual([{ convoy: TEST_CONVOY }]);
  });

  test("closes another phone's socket", async () => {
    const { user, client } = await api.createUser();
    const token = await insertSession(api.database, user.id);
    const { closeCode } = await subscribeAround(api.url, { token }, [createIsolatedPosition()]);

    await client.delete('/me');

    expect(await closeCode).toBe(LIVE_CLOSE_CODES.SESSION_ENDED);
  });
});
