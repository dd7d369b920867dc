import { expect, test } from 'vitest';
import {
  advanceTime,
  createEmail,
  getWrongCode,
  postCodeRequest,
  requestCode,
  verifyCode,
} from '../support/signInSteps';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();
const apiWithoutMail = await startTestApi({
  storage: api.storage,
  codeDelivery: { deliverCode: ({ email }) => Promise.reject(new Error(`550 ${email} refused`)) },
});

async function sendWrongCodes(email, code, attemptCount) {
  await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(api, email, getWrongCode(code))));
}

test('the first verified code creates an account that has not accepted the disclaimer', async () => {
  const email = createEmail();
  const code = await requestCode(api, email);

  const { body } = await api.anonymousClient.post('/auth/verify').send({ email, code, language: 'nl' });

  expect(body.user).toMatchObject({ email, language: 'nl', role: 'user', disclaimerAcceptedAt: null });
});

test('a later code opens the same account', async () => {
  const { user } = await api.createUser();

  const { body } = await verifyCode(api, user.email, await requestCode(api, user.email));

  expect((await api.createClient(body.token).get('/me')).body).toEqual(user);
});

test('an address and a code are accepted as people type them', async () => {
  const code = await requestCode(api, ' New@Example.com ');

  const response = await verifyCode(api, 'new@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(response.status).toBe(200);
});

test('a code opens one session, even when it is sent twice at once', async () => {
  const email = createEmail();
  const code = await requestCode(api, email);

  const responses = await Promise.all([verifyCode(api, email, code), verifyCode(api, email, code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test.each([
  [540, 200],
  [600, 401],
])('a code that is %i s old gets the status %i', async (ageS, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(api, email);
  await advanceTime(api, ageS);

  expect((await verifyCode(api, email, code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts the right code gets the status %i', async (attemptCount, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(api, email);
  await sendWrongCodes(email, code, attemptCount);

  expect((await verifyCode(api, email, code)).status).toBe(expectedStatus);
});

test('a code request answers the same with and without an account', async () => {
  const { user } = await api.createUser();

  const knownResponse = await postCodeRequest(api, user.email);
  const unknownResponse = await postCodeRequest(api, createEmail());

  expect([unknownResponse.status, unknownResponse.body]).toEqual([knownResponse.status, knownResponse.body]);
});

test('the resend delay holds across instances', async () => {
  const email = createEmail();
  await requestCode(api, email);

  const { body } = await postCodeRequest(apiWithoutMail, email);

  expect(body.error.code).toBe('RATE_LIMITED');
  expect(body.error.retryAfterS).toBeLessThanOrEqual(30);
});

test('a used code does not delay the next request', async () => {
  const email = createEmail();
  await verifyCode(api, email, await requestCode(api, email));

  expect((await postCodeRequest(api, email)).status).toBe(200);
});

test('requests during the resend delay do not use up the hourly limit', async () => {
  const email = createEmail();
  await Promise.all(Array.from({ length: 12 }, () => postCodeRequest(api, email)));
  await advanceTime(api, 30);

  expect((await postCodeRequest(api, email)).status).toBe(200);
});

test('an address gets at most 10 unused codes an hour', async () => {
  const email = createEmail();
  for (let count = 0; count < 10; count++) {
    await requestCode(api, email);
    await advanceTime(api, 30);
  }

  expect((await postCodeRequest(api, email)).status).toBe(429);
});

test('a failed delivery answers 503', async () => {
  expect((await postCodeRequest(apiWithoutMail, createEmail())).status).toBe(503);
});

test('a failed delivery can be retried at once', async () => {
  const email = createEmail();
  await postCodeRequest(apiWithoutMail, email);

  expect((await postCodeRequest(api, email)).status).toBe(200);
});

test('a failed delivery leaves the previous code valid', async () => {
  const email = createEmail();
  const code = await requestCode(api, email);
  await advanceTime(api, 30);
  await postCodeRequest(apiWithoutMail, email).expect(503);

  expect((await verifyCode(api, email, code)).status).toBe(200);
});

test('a failed delivery is logged without the address', async () => {
  const email = createEmail();

  await postCodeRequest(apiWithoutMail, email);

  expect(apiWithoutMail.logLines.join()).toContain('Sending a sign-in code failed');
  expect(apiWithoutMail.logLines.join()).not.toContain(email);
});

test('a code is stored as a bcrypt hash', async () => {
  const email = createEmail();
  await requestCode(api, email);

  const { rows } = await api.database.query('SELECT code_hash FROM sign_in_codes WHERE email = $1', [email]);

  expect(rows[0].code_hash).toMatch(/^\$2b\$/);
});

test('a token is stored as its SHA-256 hash', async () => {
  const { token, user } = await api.createUser();

  const { rows } = await api.database.query('SELECT user_id FROM sessions WHERE token_hash = sha256($1)', [token]);

  expect(rows).toEqual([{ user_id: user.id }]);
});
