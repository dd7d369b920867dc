import { expect, test } from 'vitest';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();

test('an invalid field is named in a 400', async () => {
  const response = await api.anonymousClient.post('/auth/code').send({ email: 'driver' });
  expect(response).toMatchObject({
    status: 400,
    body: { error: { code: 'INVALID_INPUT', issues: [{ parameter: 'email' }] } },
  });
});

test('malformed JSON is a 400', async () => {
  const response = await api.anonymousClient.post('/auth/code').type('json').send('{"email":');
  expect(response).toMatchObject({ status: 400, body: { error: { code: 'INVALID_INPUT' } } });
});

test('an oversize body is a 413', async () => {
  const response = await api.anonymousClient.post('/auth/code').send({ email: 'a'.repeat(40_000) });
  expect(response).toMatchObject({ status: 413, body: { error: { code: 'PAYLOAD_TOO_LARGE' } } });
});

test('an unknown path is a 404', async () => {
  const response = await api.anonymousClient.get('/unknown');
  expect(response).toMatchObject({ status: 404, body: { error: { code: 'NOT_FOUND' } } });
});
