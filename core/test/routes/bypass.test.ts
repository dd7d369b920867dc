import { expect, test } from 'vitest';
import { getDistanceM } from '../../src/geometry/distance';
import { toLatLng, toPosition } from '../../src/geometry/position';
import { assessBypass, listBypassLocations } from '../../src/routes/bypass';
import {
  buildMeasurement,
  buildPosition,
  buildReport,
  buildRoutePlan,
  buildRouteStructure,
  TEST_CONVOY,
} from '../support/builders';

const lowBridge = buildRouteStructure({ maxHeightM: 4.3 });

/** The avoided locations, in meters from the start of a route that was computed without a convoy. */
function listAvoidedDistancesM(hazard, routeOverrides = {}) {
  const route = {
    convoy: TEST_CONVOY,
    routedConvoy: null,
    avoidConflicts: true,
    avoidLocations: [],
    ...routeOverrides,
  };
  return listBypassLocations(route, buildRoutePlan().geometry, hazard).map((location) =>
    Math.round(getDistanceM(buildPosition(0), toPosition(location))),
  );
}

test('a red public limit needs no avoided location when the router has not seen the convoy', () => {
  expect(listAvoidedDistancesM(lowBridge)).toEqual([]);
});

test('a red public limit is avoided by its location on a permit itinerary', () => {
  expect(listAvoidedDistancesM(lowBridge, { avoidConflicts: false })).toEqual([2_000]);
});

test.each([
  ['a red community measurement', buildRouteStructure({ maxHeightM: 5, measurements: [buildMeasurement()] })],
  ['an amber conflict', buildRouteStructure({ maxHeightM: 4.55 })],
  ['an unknown clearance', buildRouteStructure()],
  ['a report', { ...buildReport(), distanceAlongM: 2_000 }],
])('%s is avoided by its location', (_description, hazard) => {
  expect(listAvoidedDistancesM(hazard)).toEqual([2_000]);
});

test('a long structure is avoided at its middle', () => {
  expect(listAvoidedDistancesM(buildRouteStructure({ exitDistanceAlongM: 3_000 }))).toEqual([2_500]);
});

test('a location that is already avoided is not added again', () => {
  const avoidLocations = [toLatLng(buildPosition(2_003))];

  expect(listAvoidedDistancesM(buildRouteStructure(), { avoidLocations })).toEqual([2_003]);
});

test.each([
  [4.3, 'foundWithConflict'],
  [5, 'found'],
])('a way round that passes under %s m is %s', (maxHeightM, expectedResult) => {
  const hazard = buildRouteStructure();
  const previousCheck = buildRoutePlan({ structures: [hazard] });
  const check = buildRoutePlan({ structures: [buildRouteStructure({ maxHeightM })] });

  expect(assessBypass(hazard, previousCheck, check)).toBe(expectedResult);
});
