import { buildPosition, buildRoutePlan, TEST_CONVOY } from '@gabarit/core/testing/builders';
import { expect, test } from '@jest/globals';
import { startTestTrip } from '../support/trips';

const OFF_ROUTE_TEXT = 'You are off the route. This road has not been checked.';
const PARALLEL_ROAD = [buildPosition(100, 200), buildPosition(300, 200)];
const REJOIN_ROAD = [buildPosition(300, 200), buildPosition(500, 200), buildPosition(500), buildPosition(700)];

async function startTripWithRejoinRoute() {
  const trip = await startTestTrip();
  trip.platform.fakeApi.setHandler('POST /route', () => buildRoutePlan({ coordinates: REJOIN_ROAD }));
  await trip.followRoute({ toM: 100 });
  return trip;
}

test('the rejoin route is requested from the current heading, avoiding conflicts', async () => {
  const trip = await startTripWithRejoinRoute();

  await trip.followPath(PARALLEL_ROAD);

  expect(trip.platform.fakeApi.listRequests('POST /route')[0].body).toMatchObject({
    points: [{ headingDeg: 90 }, {}],
    convoy: TEST_CONVOY,
    avoidConflicts: true,
  });
});

test('the driver hears that the rejoin route is outside the plan, and when it ends', async () => {
  const trip = await startTripWithRejoinRoute();

  await trip.followPath(PARALLEL_ROAD);
  await trip.followPath(REJOIN_ROAD);

  expect(trip.listTexts(/route/)).toEqual([
    OFF_ROUTE_TEXT,
    'Way back to the route found. It is outside your plan for 400 metres.',
    'You are on the planned route.',
  ]);
});

test('a driver who finds the planned route by another way is guided on it again, offline too', async () => {
  const trip = await startTripWithRejoinRoute();
  await trip.followPath(PARALLEL_ROAD);
  trip.platform.deviceStatus.setState({ isOnline: false });

  await trip.followRoute({ fromM: 100, toM: 400 });

  expect(trip.account.guidance.store.getState().activeTrip.getSnapshot()).toMatchObject({
    detour: null,
    state: { status: 'onRoute' },
  });
});

test('offline, the driver hears that the road is unchecked and where the planned route is', async () => {
  const trip = await startTripWithRejoinRoute();

  trip.platform.deviceStatus.setState({ isOnline: false });
  await trip.followPath([buildPosition(100, 200), buildPosition(3_000, 200)]);

  expect(trip.listTexts().at(-1)).toBe(
    `${OFF_ROUTE_TEXT} No way back can be computed offline. The planned route is 200 metres to your right.`,
  );
});

test('failing requests are retried, and announced once', async () => {
  const trip = await startTestTrip();
  await trip.followRoute({ toM: 100 });

  await trip.followPath([buildPosition(100, 200), buildPosition(1_100, 200)]);

  expect(trip.platform.fakeApi.listRequests('POST /route').length).toBeGreaterThan(3);
  expect(trip.listTexts(/No way back/)).toHaveLength(1);
});

test('a rejoin route that starts on a road 100 m from the vehicle is not followed', async () => {
  const trip = await startTripWithRejoinRoute();

  await trip.followPath([buildPosition(100, 300), buildPosition(300, 300)]);

  expect(trip.listTexts().at(-1)).toMatch(/^No way back could be computed/);
});

test('a halt in a lay-by 70 m off the line requests no route', async () => {
  const trip = await startTripWithRejoinRoute();

  await trip.deliverEach(trip.buildStationaryFixes(buildPosition(100, 70), 120));

  expect(trip.platform.fakeApi.listRequests('POST /route')).toEqual([]);
});
