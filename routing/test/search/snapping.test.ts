import { describe, expect, test } from 'vitest';
import { planRouteOnMap } from '../support/testRouter';

const ONE_WAY = { oneway: 'yes' };

test('points snap onto the middle of an edge', async () => {
  const map = `
      S    T
    A---------B`;

  const route = await planRouteOnMap({ map, ways: { AB: { ref: 'D 1' } } }, 'ST');

  expect(route.snappedPoints).toMatchObject([
    { lat: route.coordinates[0][1], roadName: 'D 1', distanceAlongM: 0 },
    { lng: route.coordinates[1][0], roadName: 'D 1', distanceAlongM: 500 },
  ]);
});

test('two equal points give a route of length zero with two vertices', async () => {
  expect(await planRouteOnMap({ map: 'A-S-B', ways: { AB: {} } }, 'SS')).toMatchObject({ path: 'SS', distanceM: 0 });
});

test('a repeated via adds no vertex', async () => {
  expect((await planRouteOnMap({ map: 'A-V-B', ways: { AVB: {} } }, 'AVVB')).path).toBe('AVB');
});

test('a via 1 m nearer the wrong carriageway makes no loop', async () => {
  const gap = ' '.repeat(200);
  const map = `D${gap} ${gap}C${'\n'.repeat(7)} ${gap}V${'\n'.repeat(8)}A${gap} ${gap}B`;

  const route = await planRouteOnMap({ map, ways: { AB: ONE_WAY, CD: ONE_WAY, BC: {}, DA: {} }, gridSizeM: 1 }, 'AVB');

  expect(route.distanceM).toBeCloseTo(402, 0);
});

test('a via on a frontage road 15 m from the main road stays on the frontage road', async () => {
  const gap = ' '.repeat(30);
  const map = `A   B   ${gap} ${gap}   C   D\n       E${gap}V${gap}F`;

  const route = await planRouteOnMap(
    { map, ways: { ABCD: {}, BEVFC: { highway: 'residential' } }, gridSizeM: 15 },
    'AVD',
  );

  expect(route.path).toBe('ABEVFCD');
});

test('an end 5 m from a tunnel and 20 m from a street is on the street', async () => {
  const map = `
    A-----------T---------B
    |           X
    |
    |
    |
    C-----------S---------D`;
  const ways = { ATB: { tunnel: 'yes', maxheight: '6' }, ACSD: { highway: 'residential' } };

  expect((await planRouteOnMap({ map, ways, gridSizeM: 5 }, 'AX')).path).toBe('ACS');
});

test('a point on a disconnected fragment moves to the network beside it', async () => {
  const map = `
    A--B--C--T--D
            EXF`;

  const route = await planRouteOnMap({ map, ways: { AB: {}, BC: {}, CTD: {}, EF: {} }, gridSizeM: 50 }, 'AX');

  expect(route.path).toBe('ABCT');
});

describe('on a ring road', () => {
  const map = `
    A--S-U--T--B
    |          |
    C----------D`;
  const ring = { map, ways: { ASUTB: {}, BDCA: {} } };
  const ringWithUnderpass = { ...ring, nodes: { U: { maxheight: '3' } }, gridSizeM: 50 };

  test('a start 100 m before a low underpass leaves the other way', async () => {
    expect((await planRouteOnMap(ringWithUnderpass, 'ST')).path).toBe('SACDBT');
  });

  test('an end just before a low underpass is no conflict', async () => {
    expect(await planRouteOnMap(ringWithUnderpass, 'AS')).toMatchObject({ path: 'AS', structures: [] });
  });

  test('an end behind the start on a one-way edge is reached by going round', async () => {
    expect((await planRouteOnMap({ map, ways: { ASUTB: ONE_WAY, BDCA: {} } }, 'TS')).path).toBe('TBDCAS');
  });

  test('the direction carries through a via', async () => {
    expect(await planRouteOnMap(ring, 'STA')).toMatchObject({ path: 'SUTBDCA', warnings: [] });
  });

  test.each([
    [90, 'SUTBDCA'],
    [270, 'SA'],
  ])('a start with a heading of %i degrees gives the path %s', async (headingDeg, expectedPath) => {
    expect((await planRouteOnMap(ring, 'SA', { headingDeg })).path).toBe(expectedPath);
  });
});

describe.each([
  ['a low bridge', { BSUC: { maxheight: '3' }, XY: { railway: 'rail', bridge: 'yes' } }],
  ['a low tunnel', { BSU: { maxheight: '3' }, UC: { maxheight: '3', tunnel: 'yes' } }],
  ['a weak bridge', { BSU: { maxweight: '12' }, UC: { maxweight: '12', bridge: 'yes' } }],
])('between %s and the start of its limit', (_name, limitedWays) => {
  const map = `
             X
    A--B--S-U-C--T
    |        Y   |
    E------------F`;
  const definition = { map, ways: { AB: {}, CT: {}, AEFT: {}, ...limitedWays } };

  test('a start leaves the other way', async () => {
    expect((await planRouteOnMap(definition, 'ST')).path).toBe('SBAEFT');
  });

  test('an end is reached from the other side', async () => {
    expect((await planRouteOnMap(definition, 'TS')).path).toBe('TFEABS');
  });
});

describe('beside a main road with a cul-de-sac', () => {
  const map = `
    A----------B-T--------C


               W V
               D`;
  const definition = { map, ways: { ABTC: {}, BWD: { highway: 'residential' } }, gridSizeM: 25 };

  test('a via 50 m from the cul-de-sac and 75 m from the main road stays on the main road', async () => {
    expect(await planRouteOnMap(definition, 'AVC')).toMatchObject({ path: 'ABTC', warnings: [] });
  });

  test('a via on the cul-de-sac is visited', async () => {
    expect((await planRouteOnMap(definition, 'AWC')).path).toBe('ABWBTC');
  });
});

describe('on a dead end', () => {
  const deadEnd = { map: 'A--V--B', ways: { AVB: {} } };

  test('a via forces a U-turn, with a warning', async () => {
    const route = await planRouteOnMap(deadEnd, 'AVA');

    expect(route).toMatchObject({ path: 'AVA', warnings: [{ code: 'FORCED_U_TURN', distanceAlongM: 300 }] });
  });

  test.each(['AVB', 'BVA'])('a via at the last node of way %s forces a U-turn, with a warning', async (way) => {
    const route = await planRouteOnMap({ ...deadEnd, ways: { [way]: {} } }, 'ABA');

    expect(route).toMatchObject({ path: 'AVBVA', warnings: [{ code: 'FORCED_U_TURN', distanceAlongM: 600 }] });
  });

  test('a heading towards the end forces a U-turn, with a warning', async () => {
    const route = await planRouteOnMap(deadEnd, 'VA', { headingDeg: 90 });

    expect(route).toMatchObject({ path: 'VA', warnings: [{ code: 'FORCED_U_TURN', distanceAlongM: 0 }] });
  });
});

describe('a 10 m gap in a median', () => {
  const map = `
                                 H

    D---------E---------F
    A---------B---------C

                                 G`;
  const ways = { ABC: ONE_WAY, FED: ONE_WAY, BE: {} };

  test('is not used while a loop exists', async () => {
    const route = await planRouteOnMap({ map, ways: { ...ways, CGHF: ONE_WAY }, gridSizeM: 10 }, 'AD');

    expect(route).toMatchObject({ path: 'ABCGHFED', warnings: [] });
  });

  test('is used with a warning when nothing else leads back', async () => {
    const route = await planRouteOnMap({ map, ways, gridSizeM: 10 }, 'AD');

    expect(route).toMatchObject({ path: 'ABED', warnings: [{ code: 'FORCED_U_TURN' }] });
  });

  test('is announced as one U-turn', async () => {
    const { maneuvers } = await planRouteOnMap({ map, ways, gridSizeM: 10 }, 'AD');

    expect(maneuvers.slice(1, -1)).toMatchObject([{ type: 'uTurn', distanceAlongM: 100 }]);
  });
});
