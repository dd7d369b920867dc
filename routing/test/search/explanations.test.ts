import { describe, expect, test } from 'vitest';
import { createDetourMap, DETOUR_PATH, DIRECT_PATH, planRouteOnMap } from '../support/testRouter';

const LOW_BRIDGE = { maxheight: '4.3' };

test('a detour lists the red conflicts of the direct route', async () => {
  const route = await planRouteOnMap(createDetourMap(LOW_BRIDGE), 'AD');

  expect(route).toMatchObject({ structures: [], avoidedStructures: [{ maxHeightM: 4.3 }] });
});

test('the only access gives a route with its bridge red, and not listed as avoided', async () => {
  const route = await planRouteOnMap({ map: 'A--B--C--D', ways: { AB: {}, BC: LOW_BRIDGE, CD: {} } }, 'AD');

  expect(route).toMatchObject({ path: 'ABCD', structures: [{ severity: 'red' }], avoidedStructures: [] });
});

test('the largest convoy is routed around a 120 t bridge', async () => {
  const convoy = { lengthM: 60, widthM: 10, heightM: 7, weightT: 250, axles: 30 };

  const route = await planRouteOnMap(createDetourMap({ bridge: 'yes', maxweight: '120' }), 'AD', { convoy });

  expect(route.path).toBe(DETOUR_PATH);
});

test.each([{ avoidConflicts: false }, { convoy: null }])('a request with %j ignores limits', async (options) => {
  const route = await planRouteOnMap(createDetourMap(LOW_BRIDGE), 'AD', options);

  expect(route).toMatchObject({ path: DIRECT_PATH, avoidedStructures: [] });
});

describe('when no route complies', () => {
  const map = `
    A--B--M--C--D
       |     |
       E-G-H-F`;
  const findPath = async (ways) => (await planRouteOnMap({ map, ways: { AB: {}, CD: {}, ...ways } }, 'AD')).path;

  test('two traffic orders are broken before one physical limit', async () => {
    expect(await findPath({ BMC: LOW_BRIDGE, BEG: { maxweight: '19' }, GHFC: { maxweight: '12' } })).toBe('ABEGHFCD');
  });

  test('one long limit over many ways is broken before two short ones', async () => {
    const order = { maxweight: '19' };
    const longLimit = { BE: order, EG: order, GH: order, HF: order, FC: order };

    expect(await findPath({ BM: { maxweight: '12' }, MC: { maxweight: '7.5' }, ...longLimit })).toBe('ABEGHFCD');
  });
});

describe('an avoided location', () => {
  test('diverts the route', async () => {
    const route = await planRouteOnMap(createDetourMap({}), 'AD', { avoid: 'M' });

    expect(route).toMatchObject({ path: DETOUR_PATH, warnings: [] });
  });

  test.each([
    [24, DETOUR_PATH],
    [26, DIRECT_PATH],
  ])('%i m from the road gives the path %s', async (gridSizeM, expectedPath) => {
    expect((await planRouteOnMap(createDetourMap({}, { gridSizeM }), 'AD', { avoid: 'X' })).path).toBe(expectedPath);
  });

  test('on the only road gives one warning', async () => {
    const route = await planRouteOnMap({ map: 'A--B--C', ways: { AB: {}, BC: {} } }, 'AC', { avoid: 'B' });

    expect(route.warnings).toMatchObject([{ code: 'AVOIDED_LOCATION_USED', distanceAlongM: 275 }]);
  });

  test('behind the start on the same edge gives no warning', async () => {
    expect((await planRouteOnMap({ map: 'A-X-S-B', ways: { AB: {} } }, 'SB', { avoid: 'X' })).warnings).toEqual([]);
  });
});

test('a search that reaches its limit returns the direct route, flagged and with a warning', async () => {
  const routerOptions = { heuristicWeight: 1, rounds: [{ perimeterArcCount: 0, maxStalledCount: 0 }] };
  const definition = {
    ...createDetourMap({}, { gridSizeM: 5_000 }),
    ways: { AB: {}, BM: { maxwidth: '3' }, MC: {}, CD: {}, BE: {}, EFC: {} },
  };

  const route = await planRouteOnMap(definition, 'AD', { routerOptions });

  expect(route).toMatchObject({
    path: DIRECT_PATH,
    structures: [{ severity: 'red' }],
    warnings: [{ code: 'SEARCH_LIMIT_REACHED' }],
  });
});

test.each([
  ['AXD', 'POINT_OFF_ROAD', 1],
  ['ADE', 'NO_ROUTE', 2],
  ['AED', 'NO_ROUTE', 1],
  ['EAD', 'NO_ROUTE', 0],
])('the points %s fail with %s at index %i', async (pointNames, code, pointIndex) => {
  const definition = { map: 'A-B-C-D  E-F  X', ways: { AB: {}, BC: {}, CD: {}, EF: {} }, gridSizeM: 1_000 };

  expect(await planRouteOnMap(definition, pointNames)).toMatchObject({ code, pointIndex });
});
