import { randomUUID } from 'node:crypto';
import { LIVE_CLOSE_CODES } from '@gabarit/core/schemas/live';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openLiveSocket } from '../support/liveSocket';
import { startTestApi } from '../support/testApi';

const LIMIT = 2;
const api = await startTestApi({ rateLimitPerMinute: LIMIT, trustedProxyCount: 1 });

let addressCount = 0;
let address;
beforeEach(() => void (address = `192.0.2.${++addressCount}`));

function sendRequest(token, path = '/me', forwardedFor = address) {
  return api.createClient(token).get(path).set('X-Forwarded-For', forwardedFor);
}

async function exhaustLimit(sendOneRequest) {
  for (let count = 0; count < LIMIT; count++) await sendOneRequest();
}

async function authenticateSocket(token) {
  const live = await openLiveSocket(api.url, { headers: { 'X-Forwarded-For': address } });
  live.sendMessage({ type: 'authenticate', token });
  return live.closeCode;
}

test("a request past an account's limit is a 429 that says when to retry", async () => {
  const { token } = await api.createUser();
  await exhaustLimit(() => sendRequest(token).expect(200));

  expect(await sendRequest(token)).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { error: { code: 'RATE_LIMITED' } },
  });
});

test('accounts behind one address have separate limits', async () => {
  const { token } = await api.createUser();
  await exhaustLimit(() => sendRequest(token));

  expect((await sendRequest((await api.createUser()).token)).status).toBe(200);
});

test('forbidden requests count against the limit', async () => {
  const { token } = await api.createUser();
  await exhaustLimit(() => sendRequest(token, '/moderation/reports').expect(403));

  expect((await sendRequest(token, '/moderation/reports')).status).toBe(429);
});

test("an unknown token past its address's limit is refused without a lookup", async () => {
  await exhaustLimit(() => sendRequest(randomUUID()).expect(401));
  const query = vi.spyOn(api.database, 'query');
  onTestFinished(() => query.mockRestore());

  await sendRequest(randomUUID()).expect(429);

  expect(query).not.toHaveBeenCalled();
});

test('unknown tokens do not lock out an active session at the same address', async () => {
  const { token } = await api.createUser();
  await sendRequest(token);
  await exhaustLimit(() => sendRequest(randomUUID()));

  expect((await sendRequest(token)).status).toBe(200);
});

test("an address that the client adds before the proxy's entry is ignored", async () => {
  await exhaustLimit(() => sendRequest(randomUUID()));

  expect((await sendRequest(randomUUID(), '/me', `198.51.100.1, ${address}`)).status).toBe(429);
});

test('unknown tokens are limited on /live too', async () => {
  await exhaustLimit(() => authenticateSocket(randomUUID()));

  expect(await authenticateSocket(randomUUID())).toBe(LIVE_CLOSE_CODES.RATE_LIMITED);
});
