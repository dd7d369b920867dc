import { expect, test } from 'vitest';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();

async function requestCode(email) {
  await api.anonymousClient.post('/auth/code').send({ email });
  return api.deliveredCodes.at(-1).code;
}

function verifyCode(email, code) {
  return api.anonymousClient.post('/auth/verify').send({ email, code });
}

test('a verified code opens a session', async () => {
  const { body } = await verifyCode('new@example.com', await requestCode(' New@Example.com '));

  const response = await api.createClient(body.token).get('/me');

  expect(response.body.email).toBe('new@example.com');
});

test('a code works once', async () => {
  const code = await requestCode('once@example.com');
  await verifyCode('once@example.com', code);

  const response = await verifyCode('once@example.com', code);

  expect(response.body.error.code).toBe('INVALID_CREDENTIALS');
});
