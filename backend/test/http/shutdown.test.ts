import { once } from 'node:events';
import { request } from 'node:http';
import { LIVE_CLOSE_CODES } from '@gabarit/core/schemas/live';
import { expect, test, vi } from 'vitest';
import { subscribeAround } from '../support/liveSocket';
import { createTestStorage, startTestApi } from '../support/testApi';

const storage = await createTestStorage();
const apis = await Promise.all([1, 2, 3].map(() => startTestApi({ storage })));

/** Resolves once the server waits for the body, to a function that sends it and resolves to the status. */
async function startRequest(api) {
  const { token } = await api.createUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const pendingRequest = request(`${api.url}/me`, { method: 'PATCH', headers });
  await once(pendingRequest, 'continue');
  return async () => (await once(pendingRequest.end('{"language":"de"}'), 'response'))[0].resume().statusCode;
}

test('a request in flight is completed', async () => {
  const api = apis.pop();
  const finishRequest = await startRequest(api);

  void api.stopServer();

  expect(await finishRequest()).toBe(200);
});

test('a kept-alive connection does not make the shutdown wait for its timeout', async () => {
  const api = apis.pop();
  const finishRequest = await startRequest(api);
  vi.useFakeTimers({ toFake: ['setTimeout'] });

  const shutdown = api.stopServer();
  vi.useRealTimers();
  await finishRequest();

  await expect(shutdown).resolves.toBeUndefined();
});

test('an open socket is told to reconnect', async () => {
  const api = apis.pop();
  const live = await subscribeAround(api.url, await api.createUser(), []);

  await api.stopServer();

  expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.SERVICE_RESTART);
});
