import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureLine } from '../../src/geometry/measuredLine';
import { toLatLng, toLineString } from '../../src/geometry/position';
import {
  addPoint,
  canAddPoint,
  deletePoint,
  reorderVia,
  reversePoints,
  setEndpoint,
  updatePoint,
} from '../../src/routes/editPoints';
import { numberPoints } from '../../src/routes/numberPoints';
import { buildPosition } from '../support/builders';

const buildLocation = (eastM, northM = 0) => toLatLng(buildPosition(eastM, northM));

/** One point per letter of `ids`, 1 km apart from west to east. */
function buildPoints(ids) {
  const kinds = { [ids.length - 1]: 'end', 0: 'start' };
  return [...ids].map((id, order) => ({
    id,
    order,
    kind: kinds[order] ?? 'via',
    label: null,
    ...buildLocation(order * 1_000),
  }));
}

const buildShape = (points, overrides = {}) => ({
  points,
  geometry: null,
  isGeometryStale: false,
  snappedPoints: [],
  ...overrides,
});
const joinIds = (points) => points.map(({ id }) => id).join('');
const listKinds = (points) => points.map(({ id, kind }) => `${id}:${kind}`);

describe('addPoint', () => {
  test('adds the start, then the end, then a via', () => {
    const points = [...'ABC'].reduce(
      (current, id, index) => addPoint(buildShape(current), id, buildLocation(index)),
      [],
    );

    expect(listKinds(points)).toEqual(['A:start', 'C:via', 'B:end']);
  });

  test('inserts a via between vias 2 and 3 when that leg is the nearest', () => {
    expect(joinIds(addPoint(buildShape(buildPoints('S123E')), 'x', buildLocation(2_500, 80)))).toBe('S12x3E');
  });

  describe('beside a first leg that bends north of the second', () => {
    const points = buildPoints('S1E');
    const coordinates = [
      [0, 0],
      [0, 900],
      [1_800, 900],
      [1_000, 0],
      [2_000, 0],
    ].map(([eastM, northM]) => buildPosition(eastM, northM));
    const { distancesAlongM } = measureLine(coordinates);
    const drawnRoute = {
      geometry: toLineString(coordinates),
      snappedPoints: [0, 3, 4].map((index) => ({ distanceAlongM: distancesAlongM[index] })),
    };

    test('measures to the drawn line', () => {
      expect(joinIds(addPoint(buildShape(points, drawnRoute), 'x', buildLocation(1_700, 950)))).toBe('Sx1E');
    });

    test('measures to straight legs while the drawn line is out of date', () => {
      const shape = buildShape(points, { ...drawnRoute, isGeometryStale: true });

      expect(joinIds(addPoint(shape, 'x', buildLocation(1_700, 950)))).toBe('S1xE');
    });
  });

  test('takes the shorter detour when two legs are nearest at the via that they share', () => {
    const points = updatePoint(buildPoints('S1E'), 'E', buildLocation(1_000, -5_000));

    expect(joinIds(addPoint(buildShape(points), 'x', buildLocation(1_500, 20)))).toBe('S1xE');
  });

  test('replaces a deleted start', () => {
    const points = addPoint(buildShape(deletePoint(buildPoints('S1E'), 'S')), 'x', buildLocation(9_000));

    expect(listKinds(points)).toEqual(['x:start', '1:via', 'E:end']);
  });
});

describe('canAddPoint', () => {
  const fullRoute = buildPoints(`S${'v'.repeat(25)}E`);

  test('admits a 25th via', () => {
    expect(canAddPoint(buildPoints(`S${'v'.repeat(24)}E`))).toBe(true);
  });

  test('refuses a 26th via', () => {
    expect(canAddPoint(fullRoute)).toBe(false);
  });

  test('admits the missing end of a route with 25 vias', () => {
    expect(canAddPoint(deletePoint(fullRoute, 'E'))).toBe(true);
  });
});

test('a start moved past the end stays the start', () => {
  expect(listKinds(updatePoint(buildPoints('SE'), 'S', buildLocation(9_000)))).toEqual(['S:start', 'E:end']);
});

test.each([
  ['3', 0, 'S312E'],
  ['1', 2, 'S231E'],
  ['2', -1, 'S213E'],
  ['S', 2, 'S123E'],
])('reordering point %s to via index %i gives %s', (pointId, viaIndex, expectedIds) => {
  expect(joinIds(reorderVia(buildPoints('S123E'), pointId, viaIndex))).toBe(expectedIds);
});

test.each([
  ['2', 'start', ['2:start', 'S:via', '1:via', 'E:end']],
  ['1', 'end', ['S:start', '2:via', 'E:via', '1:end']],
  ['E', 'start', ['E:start', '1:via', '2:via', 'S:end']],
])('setting point %s as the %s keeps every point', (pointId, kind, expectedKinds) => {
  expect(listKinds(setEndpoint(buildPoints('S12E'), pointId, kind))).toEqual(expectedKinds);
});

test('swapping exchanges the start and the end and reverses the vias', () => {
  expect(listKinds(reversePoints(buildPoints('S12E')))).toEqual(['E:start', '2:via', '1:via', 'S:end']);
});

test('vias are numbered from 1 in a route without a start', () => {
  expect(numberPoints(deletePoint(buildPoints('S12E'), 'S')).map(({ viaNumber }) => viaNumber)).toEqual([1, 2, null]);
});

test('after any edits, the start is first, the end is last and the orders run from 0', () => {
  const edits = [
    (points, _pointId, value, step) => addPoint(buildShape(points), `new${step}`, buildLocation(value * 300, value)),
    (points, pointId) => deletePoint(points, pointId),
    (points, pointId, value) => reorderVia(points, pointId, value % 4),
    (points, pointId) => setEndpoint(points, pointId, 'start'),
    (points, pointId) => setEndpoint(points, pointId, 'end'),
    reversePoints,
  ];
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat(30))), (steps) => {
      const points = steps.reduce(
        (current, [applyEdit, value], step) => applyEdit(current, current[value % current.length]?.id, value, step),
        buildPoints('S12E'),
      );

      expect(points.map(({ kind }) => kind).join('')).toMatch(/^(start)?(via)*(end)?$/);
      expect(points.map(({ order }) => order)).toEqual([...points.keys()]);
    }),
  );
});
