import { distance } from '@turf/turf';
import { expect, test } from 'vitest';
import { getDistanceM, offsetPosition } from '../../src/geometry/distance';

const DUNKIRK = [2.377, 51.034];

test.each([1, 350, 360, 500_000])("the distance to a position %i m east and north equals Turf's", (offsetM) => {
  const end = offsetPosition(DUNKIRK, offsetM, offsetM);

  expect(getDistanceM(DUNKIRK, end)).toBeCloseTo(distance(DUNKIRK, end, { units: 'meters' }), 6);
});
