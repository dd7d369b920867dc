import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { describe, expect, test } from 'vitest';
import { createDetourMap, DETOUR_PATH, DIRECT_PATH, planRouteOnMap } from '../support/testRouter';

const CONVOYS_BY_CATEGORY = {
  1: { lengthM: 18, widthM: 2.8, heightM: 4, weightT: 44, axles: 5 },
  2: TEST_CONVOY,
  3: { ...TEST_CONVOY, lengthM: 30 },
};

async function findPath(definition, dimensions = {}) {
  return (await planRouteOnMap(definition, 'AD', { convoy: { ...TEST_CONVOY, ...dimensions } })).path;
}

test.each([
  [1, { highway: 'motorway' }, 80],
  [1, { highway: 'primary' }, 60],
  [1, { maxspeed: '50' }, 50],
  [2, { maxspeed: 'FR:urban' }, 40],
  [3, { highway: 'motorway' }, 60],
  [3, { highway: 'secondary' }, 50],
  [3, { maxspeed: '50' }, 30],
])('a category %i convoy drives a road with %j at %i km/h', async (category, tags, speedKmh) => {
  const definition = { map: 'AB', ways: { AB: tags }, gridSizeM: 10_000 };

  const route = await planRouteOnMap(definition, 'AB', { convoy: CONVOYS_BY_CATEGORY[category] });

  expect(route.durationS).toBe((10 * 3_600) / speedKmh);
});

test.each([
  { maxheight: '4.55' },
  { highway: 'residential' },
  { highway: 'secondary', narrow: 'yes' },
  { junction: 'roundabout' },
])('a short detour is preferred to a way with %j', async (tags) => {
  expect(await findPath(createDetourMap(tags, { gridSizeM: 500 }))).toBe(DETOUR_PATH);
});

test('an amber limit is preferred to a long detour', async () => {
  expect(await findPath(createDetourMap({ maxheight: '4.55' }, { gridSizeM: 5_000 }))).toBe(DIRECT_PATH);
});

test('a short detour is preferred to a level crossing', async () => {
  expect(await findPath(createDetourMap({}, { nodes: { M: { railway: 'level_crossing' } } }))).toBe(DETOUR_PATH);
});

describe('an unknown clearance beside a detour of a few seconds', () => {
  const createMap = (highway, overrides) => {
    const road = { highway, oneway: 'no' };
    const ways = { AB: road, BMC: { ...road, maxheight: 'default' }, CD: road, BEFC: road };
    const map = `
      A--B----M----C--D
            E---F`;
    return { map, ways, ...overrides };
  };

  test.each([
    ['primary', 4.3, DIRECT_PATH],
    ['primary', 4.31, DETOUR_PATH],
    ['motorway', 4.5, DIRECT_PATH],
    ['motorway', 4.51, DETOUR_PATH],
  ])('on a %s road gives a convoy of %s m the path %s', async (highway, heightM, expectedPath) => {
    expect(await findPath(createMap(highway), { heightM })).toBe(expectedPath);
  });

  test("is free on the convoy's TE network", async () => {
    expect(await findPath(createMap('primary', { networks: { BMC: ['TE72'], BEFC: ['TE72'] } }))).toBe(DIRECT_PATH);
  });
});

test('an unknown clearance is preferred to a detour of two minutes', async () => {
  expect(await findPath(createDetourMap({ maxheight: 'default' }, { gridSizeM: 500 }))).toBe(DIRECT_PATH);
});

test.each([
  ['TE72', 'AED'],
  ['TE120', 'AED'],
  ['2TE48', 'AD'],
])('with a slightly longer road on %s, a 60 t convoy takes the path %s', async (network, expectedPath) => {
  const map = `
    A-----D
       E`;

  expect(await findPath({ map, ways: { AD: {}, AED: {} }, networks: { AED: [network] } })).toBe(expectedPath);
});

test.each([
  [16, 'ABD'],
  [45, 'ABCED'],
])('given a right angle or a longer bend, a convoy %i m long takes the path %s', async (lengthM, expectedPath) => {
  const map = `
    A--B-C
       | |
       D-E`;

  expect(await findPath({ map, ways: { AB: {}, BD: {}, BCED: {} } }, { lengthM })).toBe(expectedPath);
});
