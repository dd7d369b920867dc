import { expect, test } from 'vitest';
import { buildSample, sendSample, startSampleApi } from '../support/endpointSamples';

const api = await startSampleApi();

/** The owner has created the route or report that a request names. Neither the owner nor the other user moderates. */
// prettier-ignore
const EXPECTED_STATUSES = {
  //                                     Anonymous  No disclaimer  Other user  Moderator  Owner
  'GET /health':                          [200,       200,           200,        200,      200],
  'GET /openapi.json':                    [200,       200,           200,        200,      200],
  'POST /auth/code':                      [200,       200,           200,        200,      200],
  'POST /auth/verify':                    [200,       200,           200,        200,      200],
  'POST /auth/login':                     [200,       200,           200,        200,      200],
  'POST /auth/reset-password':            [200,       200,           200,        200,      200],
  'POST /auth/logout':                    [401,       204,           204,        204,      204],
  'GET /me':                              [401,       200,           200,        200,      200],
  'PATCH /me':                            [401,       200,           200,        200,      200],
  'DELETE /me':                           [401,       204,           204,        204,      204],
  'PUT /me/password':                     [401,       403,           200,        200,      200],
  'GET /entitlements':                    [401,       200,           200,        200,      200],
  'POST /entitlements/verify':            [401,       403,           200,        200,      200],
  'GET /datasets':                        [401,       200,           200,        200,      200],
  'POST /route':                          [401,       403,           200,        200,      200],
  'POST /route/check':                    [401,       403,           200,        200,      200],
  'GET /te-sections':                     [401,       403,           200,        200,      200],
  'GET /structures':                      [401,       403,           200,        200,      200],
  'GET /structures/search':               [401,       403,           200,        200,      200],
  'GET /structures/:id':                  [401,       403,           200,        200,      200],
  'POST /passages':                       [401,       403,           200,        200,      200],
  'GET /routes':                          [401,       403,           200,        200,      200],
  'GET /routes/:id':                      [401,       403,           404,        404,      200],
  'PUT /routes/:id':                      [401,       403,           409,        409,      200],
  'DELETE /routes/:id':                   [401,       403,           404,        404,      204],
  'POST /share':                          [401,       403,           404,        404,      200],
  'POST /import/preview':                 [401,       403,           200,        200,      200],
  'POST /import':                         [401,       403,           200,        200,      200],
  'GET /reports':                         [401,       403,           200,        200,      200],
  'POST /reports':                        [401,       403,           201,        201,      201],
  'GET /reports/:id':                     [401,       403,           200,        200,      200],
  'DELETE /reports/:id':                  [401,       403,           403,        403,      204],
  'POST /reports/:id/vote':               [401,       403,           200,        200,      200],
  'POST /reports/:id/flag':               [401,       403,           204,        204,      204],
  'POST /reports/:id/photos':             [401,       403,           403,        403,      201],
  'GET /reports/:id/photos/:photoId':     [401,       403,           200,        200,      200],
  'GET /blocks':                          [401,       403,           200,        200,      200],
  'PUT /blocks/:id':                      [401,       403,           204,        204,      204],
  'DELETE /blocks/:id':                   [401,       403,           204,        204,      204],
  'GET /moderation/reports':              [401,       403,           403,        200,      403],
  'POST /moderation/reports/:id/hide':    [401,       403,           403,        204,      403],
  'POST /moderation/reports/:id/restore': [401,       403,           403,        204,      403],
};

async function createUserWithoutDisclaimer() {
  const account = await api.createUser();
  await api.database.query('UPDATE users SET disclaimer_accepted_at = NULL WHERE id = $1', [account.user.id]);
  return account;
}

/** In the order of the table's columns. */
async function createClients({ owner }) {
  const accounts = [
    await createUserWithoutDisclaimer(),
    await api.createUser(),
    await api.createUser({ role: 'moderator' }),
    owner,
  ];
  return [api.anonymousClient, ...accounts.map(({ client }) => client)];
}

test('every endpoint has a row of expected statuses', () => {
  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(api.endpoints.map(({ name }) => name).sort());
});

test.each(api.endpoints)('$name gives each kind of caller its expected status', async (endpoint) => {
  const fixture = await api.createFixture('user');

  const statuses = [];
  for (const client of await createClients(fixture)) {
    statuses.push((await sendSample(client, endpoint, await buildSample(endpoint, fixture))).status);
  }

  expect(statuses).toEqual(EXPECTED_STATUSES[endpoint.name]);
});

test("no HTTP cache may keep an account's response", async () => {
  const { client } = await api.createUser();

  expect((await client.get('/me')).headers['cache-control']).toBe('no-store');
});
