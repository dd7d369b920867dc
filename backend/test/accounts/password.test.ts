import bcrypt from 'bcrypt';
import { expect, test } from 'vitest';
import { insertSession } from '../../src/repositories/sessionRepository';
import { updatePasswordHash } from '../../src/repositories/userRepository';
import { createEmail, getWrongCode, requestCode } from '../support/signInSteps';
import { startTestApi } from '../support/testApi';

const PASSWORD = 'convoi exceptionnel';
const NEW_PASSWORD = 'transport spécial';
const LOW_COST_PASSWORD_HASH = await bcrypt.hash(PASSWORD, 4);

const api = await startTestApi();

async function createUserWithPassword() {
  const account = await api.createUser();
  await updatePasswordHash(api.database, account.user.id, LOW_COST_PASSWORD_HASH);
  return account;
}

function logIn(email, password) {
  return api.anonymousClient.post('/auth/login').send({ email, password });
}

function exhaustPasswordAttempts(email) {
  return Promise.all(Array.from({ length: 10 }, () => logIn(email, 'wrong password')));
}

function resetPassword(email, code) {
  return api.anonymousClient.post('/auth/reset-password').send({ email, code, newPassword: NEW_PASSWORD });
}

test('a first password is set without a current one, and opens a session', async () => {
  const { user, client } = await api.createUser();
  await client.put('/me/password').send({ newPassword: PASSWORD });

  const { body } = await logIn(user.email.toUpperCase(), PASSWORD);

  expect((await api.createClient(body.token).get('/me')).body).toEqual({ ...user, hasPassword: true });
});

test('a wrong password, an account without one and an unknown address get the same answer', async () => {
  const emails = [(await createUserWithPassword()).user.email, (await api.createUser()).user.email, createEmail()];

  const responses = await Promise.all(emails.map((email) => logIn(email, 'wrong password')));

  const expectedBody = { error: { code: 'INVALID_CREDENTIALS', message: 'Wrong code or password' } };
  expect(responses.map(({ body }) => body)).toEqual([expectedBody, expectedBody, expectedBody]);
});

test('ten wrong passwords suspend sign-in by password', async () => {
  const { user } = await createUserWithPassword();
  await exhaustPasswordAttempts(user.email);

  expect((await logIn(user.email, PASSWORD)).status).toBe(429);
});

test('successful sign-ins count against no limit', async () => {
  const { user } = await createUserWithPassword();
  for (let count = 0; count < 10; count++) await logIn(user.email, PASSWORD);

  expect((await logIn(user.email, PASSWORD)).status).toBe(200);
});

test.each([
  ['7 characters', 'x'.repeat(7), 400],
  ['72 bytes', 'é'.repeat(36), 200],
  ['73 bytes', `${'é'.repeat(36)}x`, 400],
])('a new password of %s is checked against the length limits', async (_title, newPassword, expectedStatus) => {
  const { client } = await api.createUser();

  expect((await client.put('/me/password').send({ newPassword })).status).toBe(expectedStatus);
});

test('an accent matches whether the keyboard composes it or not', async () => {
  const { user, client } = await api.createUser();
  await client.put('/me/password').send({ newPassword: NEW_PASSWORD.normalize('NFD') });

  expect((await logIn(user.email, NEW_PASSWORD.normalize('NFC'))).status).toBe(200);
});

test.each([
  [undefined, 'INVALID_INPUT'],
  ['wrong password', 'INVALID_CREDENTIALS'],
])('a change with the current password %s is refused', async (currentPassword, expectedCode) => {
  const { client } = await createUserWithPassword();

  const { body } = await client.put('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });

  expect(body.error.code).toBe(expectedCode);
});

test('a change ends the other sessions only', async () => {
  const { user, client } = await createUserWithPassword();
  const otherClient = api.createClient(await insertSession(api.database, user.id));

  await client.put('/me/password').send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

  expect((await client.get('/me')).status).toBe(200);
  expect((await otherClient.get('/me')).status).toBe(401);
});

test('a reset by code replaces the password and lifts its suspension', async () => {
  const { user } = await createUserWithPassword();
  await exhaustPasswordAttempts(user.email);

  await resetPassword(user.email, await requestCode(api, user.email));

  expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
});

test('a reset replaces every session with a new one', async () => {
  const { user, client } = await createUserWithPassword();

  const { body } = await resetPassword(user.email, await requestCode(api, user.email));

  expect((await client.get('/me')).status).toBe(401);
  expect((await api.createClient(body.token).get('/me')).status).toBe(200);
});

test('a reset with a wrong code keeps the password', async () => {
  const { user } = await createUserWithPassword();

  await resetPassword(user.email, getWrongCode(await requestCode(api, user.email))).expect(401);

  expect((await logIn(user.email, PASSWORD)).status).toBe(200);
});
