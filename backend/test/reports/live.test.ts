import { once } from 'node:events';
import { createServer } from 'node:http';
import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { HEARTBEAT_INTERVAL_MS, LIVE_CLOSE_CODES } from '@gabarit/core/schemas/live';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { expireReportsJob } from '../../src/jobs/expireReportsJob';
import { attachLiveServer } from '../../src/realtime/liveServer';
import { insertSession } from '../../src/repositories/sessionRepository';
import { openLiveSocket, subscribeAround } from '../support/liveSocket';
import { createIsolatedPosition, postPhoto, postReport, postVote } from '../support/reportRequests';
import { startTestApi } from '../support/testApi';

// Requests go to one instance, and sockets to the other.
const api = await startTestApi();
const { url: socketApiUrl } = await startTestApi({ storage: api.storage });

let author;
let viewer;
let position;
beforeEach(async () => {
  [author, viewer] = await Promise.all([api.createUser(), api.createUser()]);
  position = createIsolatedPosition();
});

const subscribeViewer = () => subscribeAround(socketApiUrl, viewer, [position]);

async function subscribeToNewReport() {
  const live = await subscribeViewer();
  const report = await postReport(author, { position });
  await live.readEvent();
  return { live, report };
}

describe('events', () => {
  test('a new report reaches a subscriber of another instance', async () => {
    const live = await subscribeViewer();

    const { id } = await postReport(author, { position, text: 'é'.repeat(500) });

    expect(await live.readEvent()).toMatchObject({ type: 'report.created', report: { id, text: 'é'.repeat(500) } });
  });

  test('a report outside the box is not sent', async () => {
    const live = await subscribeViewer();

    await postReport(author);
    const insideReport = await postReport(author, { position });

    expect((await live.readEvent()).report.id).toBe(insideReport.id);
  });

  test('a repeated report in two overlapping boxes is sent once', async () => {
    const live = await subscribeAround(socketApiUrl, viewer, [position, position]);

    const { id } = await postReport(author, { position });
    await postReport(author, { id, position });
    const nextReport = await postReport(author, { position });

    expect([(await live.readEvent()).report.id, (await live.readEvent()).report.id]).toEqual([id, nextReport.id]);
  });

  test('a new subscription replaces the previous boxes', async () => {
    const live = await subscribeViewer();
    const newPosition = createIsolatedPosition();
    live.sendMessage({ type: 'subscribe', boxes: [getBoundingBoxAround(newPosition, 100)] });
    await live.readEvent();

    await postReport(author, { position });
    const { id } = await postReport(author, { position: newPosition });

    expect((await live.readEvent()).report.id).toBe(id);
  });

  test('a vote sends report.updated', async () => {
    const { live, report } = await subscribeToNewReport();

    await postVote(author, report, 'still');

    expect(await live.readEvent()).toMatchObject({ type: 'report.updated', report: { confirmations: 1, revision: 2 } });
  });

  test('a photo sends report.updated', async () => {
    const { live, report } = await subscribeToNewReport();

    const { body: photo } = await postPhoto(author, report);

    expect(await live.readEvent()).toMatchObject({ type: 'report.updated', report: { photos: [photo] } });
  });

  test('a withdrawal sends report.removed, without the content', async () => {
    const { live, report } = await subscribeToNewReport();

    await author.client.delete(`/reports/${report.id}`);

    expect(await live.readEvent()).toEqual({ type: 'report.removed', reportId: report.id, revision: 2 });
  });

  test('expiry by time sends report.removed', async () => {
    const { live, report } = await subscribeToNewReport();
    // Time passes without an update, so this one must publish nothing.
    await api.database.query(`
      ALTER TABLE reports DISABLE TRIGGER report_updated;
      UPDATE reports SET expires_at = now() WHERE id = '${report.id}';
      ALTER TABLE reports ENABLE TRIGGER report_updated`);

    await expireReportsJob.executeJob(api.database);

    expect(await live.readEvent()).toMatchObject({ type: 'report.removed', reportId: report.id });
  });

  test("a blocked author's report arrives without its text, for that subscriber only", async () => {
    await viewer.client.put(`/blocks/${author.user.id}`);
    const sockets = [await subscribeViewer(), await subscribeAround(socketApiUrl, author, [position])];

    await postReport(author, { position, text: 'Insult' });

    const events = await Promise.all(sockets.map((live) => live.readEvent()));
    expect(events.map(({ report }) => report.text)).toEqual([null, 'Insult']);
  });
});

describe('access', () => {
  test.each([
    ['an unknown token', { type: 'authenticate', token: 'unknown' }, LIVE_CLOSE_CODES.UNAUTHENTICATED],
    ['a subscription without a token', { type: 'subscribe', boxes: [] }, LIVE_CLOSE_CODES.UNAUTHENTICATED],
    ['an inverted box', { type: 'subscribe', boxes: [[3, 48, 2, 47]] }, LIVE_CLOSE_CODES.INVALID_MESSAGE],
    ['an oversize message', { type: 'authenticate', token: 'x'.repeat(5_000) }, 1009],
  ])('%s closes the socket', async (_description, message, closeCode) => {
    const live = await openLiveSocket(socketApiUrl);

    live.sendMessage(message);

    expect(await live.closeCode).toBe(closeCode);
  });

  test('an account that has not accepted the disclaimer is refused', async () => {
    await api.database.query('UPDATE users SET disclaimer_accepted_at = NULL WHERE id = $1', [viewer.user.id]);
    const live = await openLiveSocket(socketApiUrl);

    live.sendMessage({ type: 'authenticate', token: viewer.token });

    expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.DISCLAIMER_REQUIRED);
  });

  test('too many messages close the socket', async () => {
    const live = await subscribeViewer();

    for (let count = 0; count < 250; count++) live.sendMessage({ type: 'subscribe', boxes: [] });

    expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.RATE_LIMITED);
  });

  test("signing out closes that session's socket and no other", async () => {
    const live = await subscribeViewer();
    const token = await insertSession(api.database, viewer.user.id);
    const otherLive = await subscribeAround(socketApiUrl, { token }, [position]);

    await viewer.client.post('/auth/logout');
    await postReport(author, { position });

    expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.SESSION_ENDED);
    expect((await otherLive.readEvent()).type).toBe('report.created');
  });

  test('deleting the account closes its socket', async () => {
    const live = await subscribeViewer();

    await viewer.client.delete('/me').expect(204);

    expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.SESSION_ENDED);
  });
});

describe('unresponsive clients', () => {
  /** A live server whose heartbeat the test triggers. */
  async function startLiveServer() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const httpServer = createServer();
    const liveServer = await attachLiveServer(httpServer, api.dependencies);
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(async () => {
      await liveServer.close();
      httpServer.close();
      vi.useRealTimers();
    });
    return { httpServer, url: `http://127.0.0.1:${httpServer.address().port}` };
  }

  test('a client that answers pings keeps receiving heartbeats', async () => {
    const live = await subscribeAround((await startLiveServer()).url, viewer, [position]);
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await live.readMessage();
    // The reply shows that the server has read the pong that precedes this message.
    live.sendMessage({ type: 'subscribe', boxes: [] });
    await live.readMessage();

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await live.readMessage()).toEqual({ type: 'heartbeat' });
  });

  test('a client that answers no ping is dropped', async () => {
    const live = await subscribeAround((await startLiveServer()).url, viewer, [position], { autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await live.closeCode).toBe(1006);
  });

  test('a client that never authenticates is dropped', async () => {
    const live = await openLiveSocket((await startLiveServer()).url);

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.AUTHENTICATION_TIMEOUT);
  });

  test('a client whose events pile up unsent is dropped', async () => {
    const { httpServer, url } = await startLiveServer();
    const [[connection], live] = await Promise.all([
      once(httpServer, 'connection'),
      subscribeAround(url, viewer, [position]),
    ]);
    connection.cork();

    await api.database.query(
      `INSERT INTO reports (id, type, location, text, created_at, expires_at)
       SELECT gen_random_uuid(), 'pavement', ST_SetSRID(ST_Point($1, $2), 4326), repeat('x', 500), now(), '2999-01-01'
       FROM generate_series(1, 400)`,
      position,
    );

    expect(await live.closeCode).toBe(1006);
  });
});

describe('a lost database connection', () => {
  function terminateListeners() {
    return api.database.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'gabarit-live'`);
  }

  const subscribeOnceListening = () => vi.waitFor(subscribeViewer, { timeout: 20_000, interval: 100 });

  test('closes the sockets, so that their clients refetch', async () => {
    const live = await subscribeOnceListening();

    await terminateListeners();

    expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.SERVICE_RESTART);
  });

  test('is replaced without a restart', async () => {
    const { closeCode } = await subscribeOnceListening();
    await terminateListeners();
    await closeCode;

    const live = await subscribeOnceListening();
    await postReport(author, { position });

    expect((await live.readEvent()).type).toBe('report.created');
  });
});
