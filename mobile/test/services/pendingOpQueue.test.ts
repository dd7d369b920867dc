import { beforeEach, expect, jest, test } from '@jest/globals';
import { createApiError } from '../support/fakes/fakeApi';
import { buildSession, launchServices, launchSignedInServices } from '../support/testServices';

beforeEach(() => void jest.useFakeTimers());

async function createQueueFixture(getResponseBody = () => ({})) {
  const { platform, services, account, session } = await launchSignedInServices();
  const queue = account.pendingOps;
  queue.registerHandler('note', { sendPayload: (text) => account.api.post('/notes', { text }) });
  platform.fakeApi.setHandler('POST /notes', getResponseBody);
  return {
    platform,
    services,
    session,
    queue,
    async enqueueNote(text, id = text) {
      await queue.enqueueOperation({ id, kind: 'note', payload: text });
      await jest.advanceTimersByTimeAsync(0);
    },
    async setOnline(isOnline) {
      platform.deviceStatus.setState({ isOnline });
      await jest.advanceTimersByTimeAsync(0);
    },
    listSentTexts: () => platform.fakeApi.listRequests('POST /notes').map((request) => request.body.text),
    listOperations: () => queue.store.getState().operations,
  };
}

function rejectWith(code) {
  return () => Promise.reject(createApiError(code));
}

test('operations queued offline are sent in order on reconnect', async () => {
  const { enqueueNote, setOnline, listSentTexts } = await createQueueFixture();
  await setOnline(false);
  await enqueueNote('first');
  await enqueueNote('second');

  await setOnline(true);

  expect(listSentTexts()).toEqual(['first', 'second']);
});

test('pending operations with one id coalesce into the latest', async () => {
  const { enqueueNote, setOnline, listSentTexts } = await createQueueFixture();
  await setOnline(false);
  await enqueueNote('old', 'shared-id');
  await enqueueNote('new', 'shared-id');

  await setOnline(true);

  expect(listSentTexts()).toEqual(['new']);
});

test('an operation replaced during its request is sent again', async () => {
  const { enqueueNote, listSentTexts } = await createQueueFixture(
    () => new Promise((resolve) => setTimeout(resolve, 100)),
  );
  await enqueueNote('old', 'shared-id');
  await enqueueNote('new', 'shared-id');

  await jest.advanceTimersByTimeAsync(200);

  expect(listSentTexts()).toEqual(['old', 'new']);
});

test('a server error is retried with exponential backoff', async () => {
  const { enqueueNote, listSentTexts } = await createQueueFixture(rejectWith('INTERNAL_ERROR'));
  await enqueueNote('note');

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 7_999);

  expect(listSentTexts()).toHaveLength(3);
});

test('an operation is marked failed after five attempts', async () => {
  const { enqueueNote, listOperations } = await createQueueFixture(rejectWith('INTERNAL_ERROR'));
  await enqueueNote('note');

  await jest.advanceTimersByTimeAsync(120_000);

  expect(listOperations()).toMatchObject([{ status: 'failed', attempts: 5 }]);
});

test('time spent offline costs no attempt', async () => {
  const { enqueueNote, setOnline, listOperations } = await createQueueFixture();
  await setOnline(false);
  await enqueueNote('note');

  await jest.advanceTimersByTimeAsync(120_000);

  expect(listOperations()).toMatchObject([{ status: 'queued', attempts: 0 }]);
});

test('a refused operation is kept as failed after one attempt', async () => {
  const { enqueueNote, listOperations } = await createQueueFixture(rejectWith('INVALID_INPUT'));

  await enqueueNote('note');

  expect(listOperations()).toMatchObject([{ status: 'failed', attempts: 1, errorCode: 'INVALID_INPUT' }]);
});

test('a retry sends a failed operation again', async () => {
  const { platform, queue, enqueueNote, listOperations } = await createQueueFixture(rejectWith('RATE_LIMITED'));
  await enqueueNote('note');
  platform.fakeApi.setHandler('POST /notes', () => ({}));

  await queue.retryOperation('note');
  await jest.advanceTimersByTimeAsync(0);

  expect(listOperations()).toEqual([]);
});

test('after a 401 the operation waits without using an attempt', async () => {
  const { enqueueNote, listOperations } = await createQueueFixture(rejectWith('UNAUTHENTICATED'));

  await enqueueNote('note');

  expect(listOperations()).toMatchObject([{ status: 'queued', attempts: 0 }]);
});

test('signing in again resumes the queue', async () => {
  const { platform, services, session, enqueueNote, listOperations } = await createQueueFixture(
    rejectWith('UNAUTHENTICATED'),
  );
  await enqueueNote('note');
  platform.fakeApi.setHandler('POST /notes', () => ({}));

  await services.startSession({ ...session, token: 'renewed' });
  await jest.advanceTimersByTimeAsync(0);

  expect(listOperations()).toEqual([]);
});

test("one account's queue is not sent after another signs in", async () => {
  const { services, enqueueNote, setOnline, listSentTexts } = await createQueueFixture();
  await setOnline(false);
  await enqueueNote('note');
  await services.startSession(buildSession());

  await setOnline(true);

  expect(listSentTexts()).toEqual([]);
});

test('a queued operation survives a restart', async () => {
  const { platform, services, enqueueNote, setOnline } = await createQueueFixture();
  await setOnline(false);
  await enqueueNote('note');
  services.closeAccount();

  const { account } = await launchServices(platform);

  expect(account.pendingOps.store.getState().operations).toMatchObject([{ payload: 'note' }]);
});

test("an old token's 401 that arrives after a new sign-in does not fail the operation", async () => {
  const { platform, services, session, enqueueNote, listOperations } = await createQueueFixture();
  platform.fakeApi.setHandler('POST /notes', async ({ headers }) => {
    if (headers.Authorization !== `Bearer ${session.token}`) return {};
    await services.startSession(buildSession({ id: session.user.id }));
    throw createApiError('UNAUTHENTICATED');
  });

  await enqueueNote('first');

  expect(listOperations()).toEqual([]);
});

test('discarding an operation in backoff sends the next one at once', async () => {
  const { queue, enqueueNote, listSentTexts } = await createQueueFixture(rejectWith('INTERNAL_ERROR'));
  await enqueueNote('first');
  await enqueueNote('second');

  await queue.discardOperation('first');
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentTexts()).toEqual(['first', 'second']);
});

test('on a full disk, a refused operation does not hold back the next one', async () => {
  const { platform, enqueueNote, setOnline, listSentTexts } = await createQueueFixture(({ body }) =>
    body.text === 'refused' ? Promise.reject(createApiError('INVALID_INPUT')) : {},
  );
  await setOnline(false);
  await enqueueNote('refused');
  await enqueueNote('accepted');
  platform.keyValueStorage.setItem = () => Promise.reject(new Error('Database or disk is full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await setOnline(true);

  expect(listSentTexts()).toEqual(['refused', 'accepted']);
});
