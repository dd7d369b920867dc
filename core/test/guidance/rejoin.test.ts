import { describe, expect, test } from 'vitest';
import { toLatLng } from '../../src/geometry/position';
import { createDetour, findRoutePointer } from '../../src/guidance/detour';
import { prepareGuidanceRoute } from '../../src/guidance/guidanceRoute';
import { listRejoinTargetsM, selectRejoinCandidate, shouldRequestReroute } from '../../src/guidance/rejoin';
import { buildPosition, buildRoutePlan, buildRouteStructure } from '../support/builders';
import { TestDrive } from '../support/drives';

const VIA_DISTANCES_M = [500, 1_000, 4_000];

function prepareRoute(planFields = {}) {
  const snappedPoints = [0, ...VIA_DISTANCES_M, 5_000].map((distanceAlongM) => ({
    ...toLatLng(buildPosition(distanceAlongM)),
    distanceAlongM,
  }));
  const vias = VIA_DISTANCES_M.map((distanceAlongM, index) => ({ type: 'via', distanceAlongM, viaNumber: index + 1 }));
  const maneuvers = [{ type: 'depart', distanceAlongM: 0 }, ...vias, { type: 'arrive', distanceAlongM: 5_000 }];
  return prepareGuidanceRoute(buildRoutePlan({ snappedPoints, maneuvers, ...planFields }));
}

/** By default: 200 m south onto the planned line at 2,000 m, then 400 m along it. */
function buildCandidate({
  corners = [
    [2_000, 200],
    [2_000, 0],
    [2_400, 0],
  ],
  ...planFields
} = {}) {
  const coordinates = corners.map((corner) => buildPosition(...corner));
  return { plan: buildRoutePlan({ coordinates, ...planFields }), targetDistanceAlongM: corners.at(-1)[0] };
}

function leaveRoute() {
  const drive = new TestDrive(buildRoutePlan()).followRoute({ toM: 500 });
  return drive.followPath([buildPosition(500, 200), buildPosition(700, 200)]);
}

describe('requesting a rejoin route', () => {
  test.each([
    [null, true],
    [14_000, false],
    [15_000, true],
  ])('off route, with the last request %s ms ago, the decision is %s', (elapsedTimeMs, expectedDecision) => {
    const { state, timestampMs } = leaveRoute();

    expect(shouldRequestReroute(state, elapsedTimeMs && timestampMs - elapsedTimeMs)).toBe(expectedDecision);
  });

  test('no target lies beyond the next via', () => {
    const targetsM = listRejoinTargetsM(prepareRoute(), 1_500, toLatLng(buildPosition(2_000, 200)));

    expect(targetsM.map(Math.round)).toEqual([2_400, 4_000]);
  });

  test('a vehicle that has not reached the route is led to its start', () => {
    expect(listRejoinTargetsM(prepareRoute(), null, toLatLng(buildPosition(600, 900)))).toEqual([10]);
  });

  test('the pointer gives the distance and side of the planned route', () => {
    const { route, state } = leaveRoute();

    expect(findRoutePointer(route, null, state)).toMatchObject({
      distanceM: expect.closeTo(200, 0),
      angleDeg: expect.closeTo(90, 0),
    });
  });
});

describe('selecting a rejoin route', () => {
  const { line } = prepareRoute();
  const longCandidate = buildCandidate({
    corners: [
      [2_000, 200],
      [3_900, 200],
      [3_900, 0],
      [4_000, 0],
    ],
  });

  test('the shortest wins', () => {
    expect(selectRejoinCandidate(line, [longCandidate, buildCandidate()]).targetDistanceAlongM).toBe(2_400);
  });

  test('a longer one wins over one that adds a red conflict', () => {
    const structures = [buildRouteStructure({ maxHeightM: 4, distanceAlongM: 100 })];

    expect(selectRejoinCandidate(line, [buildCandidate({ structures }), longCandidate])).toBe(longCandidate);
  });

  test.each([
    [
      'against the direction of the route',
      [
        [2_600, 200],
        [2_600, 0],
        [2_400, 0],
      ],
    ],
    [
      'on another road',
      [
        [2_000, 40],
        [2_400, 40],
      ],
    ],
  ])('one that ends %s is refused', (_description, corners) => {
    expect(selectRejoinCandidate(line, [buildCandidate({ corners })])).toBeNull();
  });
});

describe('a detour between the second and third of three vias', () => {
  test('it keeps the third via and the end', () => {
    const { plan } = createDetour(prepareRoute(), buildCandidate(), 1_500);

    expect(plan.maneuvers).toMatchObject([
      { type: 'depart' },
      { type: 'via', viaNumber: 3, distanceAlongM: expect.closeTo(2_200, 0) },
      { type: 'arrive', distanceAlongM: expect.closeTo(3_200, 0) },
    ]);
  });

  test('only the part off the planned line counts as outside the plan', () => {
    expect(createDetour(prepareRoute(), buildCandidate(), 1_500).lengthM).toBeCloseTo(200, 0);
  });

  test('a conflict just after the detour is alerted while still on it', () => {
    const route = prepareRoute({ structures: [buildRouteStructure({ maxHeightM: 4, distanceAlongM: 2_900 })] });

    const drive = new TestDrive(createDetour(route, buildCandidate(), 1_500).plan).followRoute({ toM: 150 });

    expect(drive.listAlerts()).toEqual(['far 1000']);
  });

  test('a limit that spans the joint stays one structure', () => {
    const limit = buildRouteStructure({ maxHeightM: 4, distanceAlongM: 2_200, exitDistanceAlongM: 3_000 });
    const candidate = buildCandidate({ structures: [{ ...limit, distanceAlongM: 400, exitDistanceAlongM: 600 }] });

    const { plan } = createDetour(prepareRoute({ structures: [limit] }), candidate, 1_500);

    expect(plan.structures).toMatchObject([{ distanceAlongM: 400, exitDistanceAlongM: expect.closeTo(1_200, 0) }]);
  });

  test('a last junction before the joint is kept', () => {
    const conflict = buildRouteStructure({ maxHeightM: 4, distanceAlongM: 4_500, lastJunctionDistanceAlongM: 2_300 });

    const { plan } = createDetour(prepareRoute({ structures: [conflict] }), buildCandidate(), 1_500);

    expect(plan.structures[0].lastJunctionDistanceAlongM).toBeCloseTo(500, 0);
  });
});
