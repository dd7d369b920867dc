import { toPoint } from '@gabarit/core/geometry/position';
import {
  buildMeasurement,
  buildPosition,
  buildReport,
  buildRouteStructure,
  TEST_CONVOY,
} from '@gabarit/core/testing/builders';
import { describe, expect, jest, test } from '@jest/globals';
import { createTestPlatform } from '../support/testPlatform';
import { flushPromises, LOW_BRIDGE, startTestTrip } from '../support/trips';

const FAR_ALERT = 'Danger. In one kilometre, underpass, height 4 metres 30. Your convoy: 4 metres 50.';
const NEAR_ALERT = 'Danger. In 300 metres, underpass, height 4 metres 30. Your convoy: 4 metres 50.';

describe('resilience', () => {
  test('a killed app resumes its trip and repeats no alert', async () => {
    const trip = await startTestTrip();
    await trip.followRoute({ toM: 1_040 });

    await trip.restartApp();
    await trip.followRoute({ fromM: 1_060 });

    expect(trip.listTexts(/underpass/)).toEqual([FAR_ALERT, NEAR_ALERT]);
  });

  test('out and back under one bridge, an app restarted on the way back alerts on each pass', async () => {
    const trip = await startTestTrip({
      coordinates: [buildPosition(0), buildPosition(3_500), buildPosition(0)],
      structures: [LOW_BRIDGE, { ...LOW_BRIDGE, distanceAlongM: 5_000, exitDistanceAlongM: 5_000 }],
    });
    await trip.followRoute({ toM: 3_800 });

    await trip.restartApp();
    await trip.followRoute({ fromM: 3_820 });

    expect(trip.listTexts(/underpass/)).toEqual([FAR_ALERT, NEAR_ALERT, FAR_ALERT, NEAR_ALERT]);
  });

  test('an expired session does not stop guidance', async () => {
    const trip = await startTestTrip();

    await trip.services.session.expireToken(trip.session.token);
    await trip.followRoute();

    expect(trip.listTexts(/underpass/)).toEqual([FAR_ALERT, NEAR_ALERT]);
  });

  test('a full disk does not stop guidance', async () => {
    const trip = await startTestTrip();
    const warning = jest.spyOn(console, 'warn').mockImplementation(() => {});

    trip.platform.documentFiles.writeText = () => Promise.reject(new Error('ENOSPC'));
    await trip.followRoute();

    warning.mockRestore();
    expect(trip.listTexts(/underpass/)).toEqual([FAR_ALERT, NEAR_ALERT]);
  });

  test('a muted red alert still vibrates', async () => {
    const trip = await startTestTrip();

    await trip.services.settings.saveState({ isVoiceEnabled: false });
    await trip.followRoute({ toM: 1_100 });

    expect(trip.listTexts(/Danger/)).toEqual([]);
    expect(trip.platform.deviceControls.vibrateAlert).toHaveBeenCalledTimes(1);
  });
});

describe('the locked screen', () => {
  test('a persistent notification shows the latest alert', async () => {
    const trip = await startTestTrip();

    trip.platform.deviceStatus.setState({ isForeground: false });
    await trip.followRoute({ toM: 1_100 });

    expect(trip.platform.notifications.listNotifications()).toContainEqual(
      expect.objectContaining({ kind: 'status', body: FAR_ALERT }),
    );
  });

  test('a long tunnel delays the interruption notification', async () => {
    const trip = await startTestTrip({
      structures: [buildRouteStructure({ type: 'tunnel', exitDistanceAlongM: 3_800 })],
    });

    await trip.followRoute({ toM: 2_000 });

    expect(trip.platform.notifications.listNotifications()[0].delayS).toBeGreaterThan(200);
  });

  test('without background permission, guidance warns and stops', async () => {
    const platform = createTestPlatform();
    platform.tripLocation.permission = 'denied';
    const trip = await startTestTrip({}, platform);
    platform.location.emitFix(trip.buildFix(buildPosition(1_010)));
    await flushPromises();

    platform.deviceStatus.setState({ isForeground: false });
    trip.skipTime(60);
    platform.location.emitFix(trip.buildFix(buildPosition(1_710)));
    await flushPromises();

    expect(trip.listTexts().slice(1)).toEqual([FAR_ALERT, 'Guidance is paused until you open Gabarit again.']);
  });

  test('a lower measurement reported ahead is spoken as a conflict', async () => {
    const bridge = buildRouteStructure({ maxHeightM: 5, distanceAlongM: 4_100 });
    const trip = await startTestTrip({ structures: [bridge] });
    trip.platform.fakeApi.setHandler('GET /reports', () => ({ reports: [], isTruncated: false }));
    trip.platform.deviceStatus.setState({ isForeground: false });
    await trip.followRoute({ toM: 100 });
    const socket = trip.platform.sockets.openedSockets.at(-1);
    socket.acceptConnection();
    await flushPromises();

    const report = buildReport({
      location: toPoint(buildPosition(4_100)),
      structureId: bridge.id,
      measurements: [buildMeasurement()],
    });
    socket.emitMessage({ type: 'report.created', report });
    await trip.followRoute({ fromM: 120, toM: 140 });

    expect(trip.listTexts(/new/i)).toEqual([
      'Danger. New measurement. In 4 kilometres, underpass, height 4 metres 20 according to the community. Your convoy: 4 metres 50.',
      'In 4 kilometres, new report: obstacle.',
    ]);
  });
});

describe('ending a trip', () => {
  const listLoggedPassages = ({ platform }) =>
    platform.fakeApi.listRequests('POST /passages').flatMap(({ body }) => body.passages);

  async function driveUnderBridge(tripFields) {
    const trip = await startTestTrip({
      structures: [LOW_BRIDGE, buildRouteStructure({ distanceAlongM: 4_000 })],
      ...tripFields,
    });
    trip.platform.fakeApi.setHandler('POST /passages', () => ({ unknownStructureIds: [] }));
    await trip.followRoute({ toM: 2_500 });
    return trip;
  }

  async function endTrip({ account }, shouldLogPassages) {
    await account.guidance.endTrip({ shouldLogPassages });
    await flushPromises();
  }

  test('only the structures passed are logged, with their direction and the convoy', async () => {
    const trip = await driveUnderBridge();

    await endTrip(trip, true);

    expect(listLoggedPassages(trip)).toMatchObject([
      { structureId: LOW_BRIDGE.id, direction: 'forward', convoy: TEST_CONVOY },
    ]);
  });

  test('passages logged offline survive a restart and are sent on reconnection', async () => {
    const trip = await driveUnderBridge();
    trip.platform.deviceStatus.setState({ isOnline: false });
    await trip.restartApp();
    await endTrip(trip, true);

    trip.platform.deviceStatus.setState({ isOnline: true });
    await flushPromises();

    expect(listLoggedPassages(trip)).toHaveLength(1);
  });

  test.each([
    ['a declined log', {}, false],
    ['a survey', { role: 'survey' }, true],
    ["a prescription's limit", { structures: [{ ...LOW_BRIDGE, type: 'other', subtype: 'prescription' }] }, true],
  ])('%s logs nothing', async (_description, tripFields, shouldLogPassages) => {
    const trip = await driveUnderBridge(tripFields);

    await endTrip(trip, shouldLogPassages);

    expect(listLoggedPassages(trip)).toEqual([]);
  });

  test.each([
    ['End', (trip) => endTrip(trip, false)],
    ['arriving', (trip) => trip.followRoute({ fromM: 2_520 })],
    ['signing out', (trip) => trip.services.endSession().then(flushPromises)],
  ])('%s stops the location updates and clears the notifications', async (_description, finishTrip) => {
    const trip = await driveUnderBridge();

    await finishTrip(trip);

    expect(trip.platform.tripLocation.isStarted).toBe(false);
    expect(trip.platform.notifications.listNotifications()).toEqual([]);
  });

  test('an ended trip does not resume', async () => {
    const trip = await driveUnderBridge();
    await endTrip(trip, false);

    await trip.restartApp();

    expect(trip.account.guidance.hasActiveTrip()).toBe(false);
  });
});

test('of two simultaneous starts, the second is refused', async () => {
  const { account, trip } = await startTestTrip();
  await account.guidance.endTrip({ shouldLogPassages: false });

  const results = await Promise.allSettled([account.guidance.startTrip(trip), account.guidance.startTrip(trip)]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('signing out during a trip stops its location updates and notifications', async () => {
  const { platform, services } = await startTestTrip();

  await services.endSession();
  await flushPromises();

  expect([platform.tripLocation.isStarted, platform.notifications.listNotifications()]).toEqual([false, []]);
});
