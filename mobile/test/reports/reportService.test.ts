import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { measureLine } from '@gabarit/core/geometry/measuredLine';
import { toPoint } from '@gabarit/core/geometry/position';
import { buildPosition, buildReport, buildStructure } from '@gabarit/core/testing/builders';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createApiError } from '../support/fakes/fakeApi';
import { launchServices, launchSignedInServices } from '../support/testServices';

const VIEWED_BOX = getBoundingBoxAround(buildPosition(0), 1_000);

let platform;
let services;
let account;
let session;
beforeEach(async () => {
  jest.useFakeTimers();
  ({ platform, services, account, session } = await launchSignedInServices());
  serveReports([]);
});
afterEach(() => void jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSocket = () => platform.sockets.openedSockets.at(-1);
const getState = () => account.reports.store.getState();
const listReports = () => [...getState().reportsById.values()];

function serveReports(reports, isTruncated = false) {
  platform.fakeApi.setHandler('GET /reports', () => ({ reports, isTruncated }));
}

async function setOnline(isOnline) {
  platform.deviceStatus.setState({ isOnline });
  await flushPromises();
}

async function acceptSocket() {
  getSocket().acceptConnection();
  await flushPromises();
}

async function watchViewedBox(reports = []) {
  serveReports(reports);
  const watch = account.reports.watchArea();
  watch.updateArea(VIEWED_BOX);
  await acceptSocket();
  return watch;
}

async function restartApp() {
  services.closeAccount();
  ({ services, account } = await launchServices(platform));
}

describe('the live connection', () => {
  test('sends the token in its first message, not in the URL', async () => {
    await watchViewedBox();

    expect(getSocket().url).toBe('ws://api.test/live');
    expect(getSocket().sentMessages[0]).toEqual({ type: 'authenticate', token: session.token });
  });

  test('doubles its backoff up to 20 s', async () => {
    await watchViewedBox();
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);
    const delaysS = [];

    for (let attempt = 0; attempt < 7; attempt++) {
      const [closedSocket, closeTimeMs] = [getSocket(), Date.now()];
      closedSocket.emitClose();
      while (getSocket() === closedSocket) jest.advanceTimersByTime(1_000);
      delaysS.push((Date.now() - closeTimeMs) / 1_000);
    }

    random.mockRestore();
    expect(delaysS).toEqual([1, 2, 4, 8, 16, 20, 20]);
  });

  test('closes a socket that stays silent', async () => {
    await watchViewedBox();
    const socket = getSocket();

    jest.advanceTimersByTime(25_000);

    expect(socket.isClosed).toBe(true);
  });

  test('closes when nothing is watched', async () => {
    (await watchViewedBox()).stopWatching();

    expect(getSocket().isClosed).toBe(true);
  });

  test('stays closed after sign-out', async () => {
    await watchViewedBox();

    await services.endSession();
    jest.advanceTimersByTime(60_000);

    expect(platform.sockets.openedSockets).toMatchObject([{ isClosed: true }]);
  });

  test('keeps its subscription through a small pan', async () => {
    const watch = await watchViewedBox();

    watch.updateArea(getBoundingBoxAround(buildPosition(200), 1_000));

    expect(getSocket().sentMessages.filter(({ type }) => type === 'subscribe')).toHaveLength(1);
  });
});

describe('the markers', () => {
  /** Reconnects, and delivers `event` while the API computes a response with `reports`. */
  async function raceEventWithResponse(event, reports) {
    platform.fakeApi.setHandler('GET /reports', () => {
      getSocket().emitMessage(event);
      return { reports, isTruncated: false };
    });
    await setOnline(false);
    await setOnline(true);
    await acceptSocket();
  }

  test('freeze at the time of the last heartbeat when the socket drops', async () => {
    await watchViewedBox([buildReport()]);
    jest.advanceTimersByTime(15_000);
    getSocket().emitMessage({ type: 'heartbeat' });
    const heartbeatTimeMs = Date.now();
    jest.advanceTimersByTime(5_000);

    getSocket().emitClose();

    expect(getState()).toMatchObject({ isFrozen: true, lastUpdatedAtMs: heartbeatTimeMs });
    expect(listReports()).toHaveLength(1);
  });

  test('keep a new report that a slower response lacks', async () => {
    await watchViewedBox();
    const report = buildReport();

    await raceEventWithResponse({ type: 'report.created', report }, []);

    expect(listReports()).toEqual([report]);
  });

  test('do not regain a removed report from a slower response', async () => {
    const report = buildReport({ revision: 1 });
    await watchViewedBox([report]);

    await raceEventWithResponse({ type: 'report.removed', reportId: report.id, revision: 2 }, [report]);

    expect(listReports()).toEqual([]);
  });

  test('lose no report to a truncated response', async () => {
    const watch = await watchViewedBox([buildReport()]);
    serveReports([buildReport()], true);

    watch.updateArea([-5, 42, 8, 51]);
    getSocket().confirmSubscription();
    await flushPromises();

    expect(listReports()).toHaveLength(2);
  });

  test('are fetched again at the heartbeat after a failed request', async () => {
    platform.fakeApi.setHandler('GET /reports', () => Promise.reject(createApiError('INTERNAL_ERROR')));
    account.reports.watchArea().updateArea(VIEWED_BOX);
    await acceptSocket();
    const wasFrozen = getState().isFrozen;

    serveReports([buildReport()]);
    getSocket().emitMessage({ type: 'heartbeat' });
    await flushPromises();

    expect([wasFrozen, getState().isFrozen, listReports().length]).toEqual([true, false, 1]);
  });

  test('survive a restart without a network', async () => {
    await watchViewedBox([buildReport()]);
    getSocket().emitMessage({ type: 'report.created', report: buildReport() });
    await setOnline(false);

    await restartApp();

    expect(listReports()).toHaveLength(2);
  });
});

test("a new report on a structure makes the structure's queries stale", async () => {
  await watchViewedBox();
  const { id: structureId } = buildStructure();
  account.queryClient.setQueryData(['structures', structureId], {});

  getSocket().emitMessage({ type: 'report.created', report: buildReport({ structureId }) });

  expect(account.queryClient.getQueryState(['structures', structureId]).isInvalidated).toBe(true);
});

describe('the route ahead', () => {
  const line = measureLine([buildPosition(0), buildPosition(200_000)]);
  const buildReportAt = (distanceM) => buildReport({ location: toPoint(buildPosition(distanceM)) });

  async function watchRoute(plannedReports = []) {
    const listener = jest.fn();
    const watch = account.reports.watchRouteAhead(plannedReports, listener);
    watch.updateProgress(line, 0);
    await acceptSocket();
    return { watch, listener };
  }

  test('receives a new report while the screen is locked', async () => {
    const { listener } = await watchRoute();
    const report = buildReportAt(5_000);
    platform.deviceStatus.setState({ isForeground: false });

    getSocket().emitMessage({ type: 'report.created', report });

    expect(listener.mock.calls).toEqual([[[report]]]);
  });

  test('drops a planned report that has gone, and keeps one beyond the watched distance', async () => {
    const distantReport = buildReportAt(150_000);

    const { listener } = await watchRoute([buildReportAt(5_000), distantReport]);

    expect(listener).toHaveBeenLastCalledWith([distantReport]);
  });

  test('is fetched again as the vehicle advances', async () => {
    const { watch, listener } = await watchRoute();
    const report = buildReportAt(60_000);
    serveReports([report]);

    watch.updateProgress(line, 45_000);
    getSocket().confirmSubscription();
    await flushPromises();

    expect(listener).toHaveBeenLastCalledWith([report]);
  });

  test('recovers from a silent socket on location fixes alone, with every timer paused', async () => {
    const { watch, listener } = await watchRoute();
    const missedReport = buildReportAt(5_000);
    serveReports([missedReport]);

    for (let second = 1; second <= 27; second++) {
      jest.setSystemTime(Date.now() + 1_000);
      watch.updateProgress(line, 15 * second);
    }
    await acceptSocket();

    expect(platform.sockets.openedSockets).toHaveLength(2);
    expect(listener).toHaveBeenLastCalledWith([missedReport]);
  });
});

test('a block made on another phone is known after a restart without a network', async () => {
  const { authorId } = buildReport();
  platform.fakeApi.setHandler('GET /blocks', () => ({ users: [{ id: authorId }] }));
  await restartApp();
  await flushPromises();
  await setOnline(false);

  await restartApp();

  expect(account.reports.blockList.getState().userIds).toEqual([authorId]);
});
