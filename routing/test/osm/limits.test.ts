import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { describe, expect, test } from 'vitest';
import { buildGraphFromAsciiMap } from '../support/asciiMap';
import { createDetourMap, DETOUR_PATH, DIRECT_PATH, planRouteOnMap } from '../support/testRouter';

const RAILWAY_BRIDGE = { ways: { XY: { railway: 'rail', bridge: 'yes' } } };

async function listDirectStructures(definition, convoy = TEST_CONVOY) {
  return (await planRouteOnMap(definition, 'AD', { convoy, avoidConflicts: false })).structures;
}

describe.each([
  { maxheight: '4.3' },
  { maxheight: '3m80' },
  { maxheight: '3.5;4.6' },
  { maxheight: 'below_default' },
  { maxheight: '4.3', 'maxheight:physical': '4.55' },
  { 'maxheight:lanes': '4.2|4.3' },
  { 'maxwidth:physical': '3' },
  { maxlength: '18' },
  { maxweightrating: '19' },
  { 'maxweightrating:hgv': '7.5' },
  { 'maxweight:hgv': '12' },
  { maxweight: '7500 kg' },
  { maxweight: '19', 'maxweight:conditional': 'none @ destination' },
  { maxaxleload: '9' },
  { maxheight: '4.6 au centre, 3m80 sur les côtés' },
  { maxheight: '3.8-4.6' },
  { maxheight: '4.6', 'maxheight:side': '2.64' },
  { maxweight: '19t sauf desserte' },
  { maxweight: '12 000' },
  { 'maxweight:delivery': '3.5' },
  { maxgcweightrating: '19' },
  { 'maxlength:trailer': '10' },
])('a way with %j', (tags) => {
  test('is avoided', async () => {
    expect((await planRouteOnMap(createDetourMap(tags), 'AD')).path).toBe(DETOUR_PATH);
  });

  test('is red when driven', async () => {
    expect(await listDirectStructures(createDetourMap(tags))).toMatchObject([{ severity: 'red' }]);
  });
});

test.each([
  { maxheight: 'none' },
  { 'maxweight:bus': '12' },
  { 'maxweight:signed': 'no' },
  { 'maxweight:lanes': '3.5|none' },
  { 'was:maxheight': '3' },
])('a way with %j has no structure', async (tags) => {
  expect(await listDirectStructures(createDetourMap(tags))).toEqual([]);
});

test('the lowest applicable weight wins', async () => {
  const definition = createDetourMap({ maxweight: '26', maxweightrating: '19', 'maxweightrating:hgv': '7.5' });

  expect(await listDirectStructures(definition)).toMatchObject([{ maxWeightT: 7.5 }]);
});

test.each([
  [
    { bridge: 'yes', maxweight: '19', 'maxweight:hgv': '7.5' },
    { type: 'bridge', maxWeightT: 19 },
  ],
  [
    { maxwidth: '2.5', 'maxwidth:conditional': 'none @ destination', 'maxwidth:physical': '3' },
    { subtype: 'narrowing', maxWidthM: 3 },
  ],
])('the traffic order in %j does not hide the physical limit %j', async (tags, expectedStructure) => {
  const structures = await listDirectStructures(createDetourMap(tags));

  expect(structures).toMatchObject([{ subtype: 'trafficOrder' }, expectedStructure]);
});

test.each(['default', 'none', '50'])('maxheight=%s under a bridge is one unknown clearance', async (maxheight) => {
  const structures = await listDirectStructures(createDetourMap({ maxheight }, RAILWAY_BRIDGE));

  expect(structures).toMatchObject([{ type: 'underpass', severity: 'unknown' }]);
});

test.each(['default', 'abc', '0'])('maxheight=%s is an unknown clearance', async (maxheight) => {
  expect(await listDirectStructures(createDetourMap({ maxheight }))).toMatchObject([{ severity: 'unknown' }]);
});

test.each([
  ['abc', 1],
  ['0', 1],
  ['50', 1],
  ['default', 0],
])('maxheight=%s counts as %i unreadable values in the summary', async (maxheight, expectedCount) => {
  const { summary } = await buildGraphFromAsciiMap(createDetourMap({ maxheight }));

  expect(summary.unreadableLimitCount).toBe(expectedCount);
});

test.each([
  [{ maxheight: 'below_default' }, { heightM: 4.3 }, 'red'],
  [{ maxheight: 'below_default' }, { heightM: 4.29 }, 'amber'],
  [{ maxheight: '4.4' }, { heightM: 4.3 }, 'amber'],
  [{ maxweight: '20' }, { weightT: 60 }, 'red'],
  [{ maxweight: '60' }, { weightT: 60 }, 'amber'],
  [{ maxweight: '120' }, { weightT: 60 }, 'none'],
  [{ maxweight: '20' }, { weightT: 250 }, 'red'],
  [{ maxweight: '60' }, { weightT: 250 }, 'red'],
  [{ maxweight: '120' }, { weightT: 250 }, 'red'],
])('%j for a convoy with %j is %s', async (tags, dimensions, severity) => {
  const structures = await listDirectStructures(createDetourMap(tags), { ...TEST_CONVOY, ...dimensions });

  expect(structures).toMatchObject([{ severity }]);
});

describe.each([{ 'maxheight:forward': '4.2', 'maxheight:backward': '4.8' }, { 'hgv:maxheight:forward': '2.6' }])(
  'a way with %j',
  (tags) => {
    test('is avoided forward', async () => {
      expect((await planRouteOnMap(createDetourMap(tags), 'AD')).path).toBe(DETOUR_PATH);
    });

    test('is driven backward', async () => {
      expect((await planRouteOnMap(createDetourMap(tags), 'DA')).path).toBe('DCMBA');
    });
  },
);

test.each([
  ['4.2|4.8', [1]],
  ['2|2|default', [1, 2]],
])('maxheight:lanes=%s is amber and names lanes %j', async (lanes, failingLanes) => {
  const structures = await listDirectStructures(createDetourMap({ 'maxheight:lanes': lanes }));

  expect(structures).toMatchObject([{ severity: 'amber', margins: [{ failingLanes }] }]);
});

describe('a height restrictor in the middle of a way', () => {
  const createMap = (maxheight) => createDetourMap({}, { nodes: { M: { barrier: 'height_restrictor', maxheight } } });

  test.each([
    ['1.9', DETOUR_PATH],
    ['5.0', DIRECT_PATH],
  ])('of %s m gives the path %s', async (maxheight, expectedPath) => {
    expect((await planRouteOnMap(createMap(maxheight), 'AD')).path).toBe(expectedPath);
  });

  test.each([
    ['1.9', 'red'],
    ['5.0', 'none'],
    [undefined, 'unknown'],
  ])('with maxheight=%s is %s', async (maxheight, severity) => {
    expect(await listDirectStructures(createMap(maxheight))).toMatchObject([{ subtype: 'heightBarrier', severity }]);
  });
});

test.each(['destination', 'delivery'])(
  'a weight limit lifted for %s is a traffic order that shows it',
  async (exemption) => {
    const definition = createDetourMap({
      bridge: 'yes',
      maxweight: '19',
      'maxweight:conditional': `none @ ${exemption}`,
    });

    expect(await listDirectStructures(definition)).toMatchObject([{ subtype: 'trafficOrder', exemption }]);
  },
);

test('a higher limit for local traffic is no exemption', async () => {
  const definition = createDetourMap({ maxweight: '3.5', 'maxweight:conditional': '7.5 @ destination' });

  const { structures } = await planRouteOnMap(definition, 'AM');

  expect(structures[0].exemption).toBeUndefined();
});

describe.each([
  ['access:conditional', 'no @ (Nov-May)'],
  ['maxweight:conditional', '6 @ (22:00-06:00)'],
  ['hgv:conditional', 'no @ (weight>7.5)'],
])('a way with %s=%s', (key, value) => {
  test('is penalized', async () => {
    expect((await planRouteOnMap(createDetourMap({ [key]: value }), 'AD')).path).toBe(DETOUR_PATH);
  });

  test('gives a warning with the condition when driven', async () => {
    const route = await planRouteOnMap(createDetourMap({ [key]: value }), 'AM');

    expect(route.warnings).toMatchObject([{ code: 'CONDITIONAL_RESTRICTION', condition: `${key}=${value}` }]);
  });
});

test.each([42, 4_200])(
  'a low bridge is avoided whatever the length of the route, on a grid of %i m',
  async (gridSizeM) => {
    const route = await planRouteOnMap(createDetourMap({ maxheight: '4.3' }, { gridSizeM }), 'AD');

    expect(route).toMatchObject({ path: DETOUR_PATH, avoidedStructures: [{ maxHeightM: 4.3 }] });
  },
);
