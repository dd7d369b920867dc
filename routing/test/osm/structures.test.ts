import { expect, test } from 'vitest';
import { buildGraphFromAsciiMap } from '../support/asciiMap';

const CROSSING_MAP = `
        WX
    A-B-----C-D
        YZ`;

async function listStructures(ways, overrides = {}) {
  const { base } = await buildGraphFromAsciiMap({ map: CROSSING_MAP, ways, ...overrides });
  return base.osmStructures.map(({ structure, spans }) => ({ ...structure, spans }));
}

test.each([{ highway: 'motorway' }, { railway: 'rail' }, { waterway: 'canal' }, { highway: 'footway' }])(
  'a road beneath a bridge with %j has an underpass',
  async (tags) => {
    const structures = await listStructures({ ABCD: { ref: 'D 1' }, WY: { ...tags, bridge: 'yes' } });

    expect(structures).toMatchObject([{ type: 'underpass', maxHeightM: null, roadName: 'D 1' }]);
  },
);

test.each([
  { 'disused:railway': 'rail', bridge: 'yes' },
  { 'abandoned:railway': 'rail', bridge: 'viaduct' },
  { man_made: 'goods_conveyor', bridge: 'yes' },
  { man_made: 'pipeline', location: 'overhead' },
  { building: 'bridge' },
])('a road beneath a way with %j has an underpass', async (tags) => {
  expect(await listStructures({ ABCD: {}, WY: tags })).toMatchObject([{ type: 'underpass' }]);
});

test.each([
  { railway: 'razed', bridge: 'yes' },
  { man_made: 'pipeline', location: 'underground' },
  { man_made: 'bridge', bridge: 'yes' },
])('a road that crosses a way with %j has no underpass', async (tags) => {
  expect(await listStructures({ ABCD: {}, WY: tags })).toEqual([]);
});

test('a tunnel does not absorb the unsigned bridge on the way after it', async () => {
  const ways = { AB: { tunnel: 'yes' }, BC: { maxheight: 'default' }, WY: { railway: 'rail', bridge: 'yes' } };

  expect(await listStructures(ways)).toMatchObject([{ type: 'tunnel' }, { type: 'underpass' }]);
});

test('a bridge that only shares an end node with the road makes no underpass', async () => {
  expect(await listStructures({ ABCD: {}, BW: { bridge: 'yes' } })).toEqual([]);
});

test('a viaduct above a bridge has no underpass', async () => {
  const ways = { ABCD: { bridge: 'viaduct', layer: '2' }, WY: { railway: 'rail', bridge: 'yes', layer: '1' } };

  expect(await listStructures(ways)).toEqual([]);
});

test.each([
  [20, 1],
  [100, 2],
])('two decks %i m apart make %i underpasses', async (gridSizeM, expectedCount) => {
  const deck = { highway: 'motorway', bridge: 'yes' };

  expect(await listStructures({ ABCD: {}, WY: deck, ZX: deck }, { gridSizeM })).toHaveLength(expectedCount);
});

test('an underpass inside a signed height limit is part of that structure', async () => {
  const structures = await listStructures({ AB: {}, BC: { maxheight: '4.1' }, WY: { railway: 'rail', bridge: 'yes' } });

  expect(structures).toMatchObject([{ type: 'underpass', maxHeightM: 4.1 }]);
  expect(structures[0].spans[0].overheadDistancesM).toEqual([expect.closeTo(200, 0)]);
});

test('an underpass that is signed in one direction stays unknown in the other', async () => {
  const structures = await listStructures({
    BC: { 'maxheight:forward': '4.1' },
    WY: { railway: 'rail', bridge: 'yes' },
  });

  expect(structures).toMatchObject([
    { maxHeightM: 4.1, spans: [{ arc: 0 }] },
    { maxHeightM: null, spans: [{ arc: 1 }] },
  ]);
});

test.each([
  [
    { tunnel: 'yes', 'tunnel:name': 'Tunnel du Roc' },
    { type: 'tunnel', name: 'Tunnel du Roc', maxHeightM: null },
  ],
  [{ tunnel: 'building_passage' }, { type: 'underpass' }],
  [{ maxheight: '4' }, { type: 'other', subtype: 'heightLimit' }],
  [{ maxwidth: '3' }, { type: 'other', subtype: 'narrowing' }],
  [{ maxweight: '19' }, { type: 'other', subtype: 'trafficOrder' }],
  [
    { 'maxweight:hgv': '19', bridge: 'yes' },
    { type: 'other', subtype: 'trafficOrder' },
  ],
  [
    { maxweight: '19', maxwidth: '3', bridge: 'yes' },
    { type: 'bridge', maxWeightT: 19, maxWidthM: 3 },
  ],
])('a way with %j is the structure %j', async (tags, expectedStructure) => {
  expect(await listStructures({ BC: tags })).toMatchObject([expectedStructure]);
});

test('connected ways with one limit are one structure, whatever their orientation', async () => {
  const tags = { maxheight: '4' };

  expect(await listStructures({ AB: tags, CB: tags, CD: tags })).toHaveLength(1);
});

test('ways with the same limit that do not touch are separate structures', async () => {
  const tags = { maxheight: '4' };

  expect(await listStructures({ AB: tags, BC: {}, CD: tags })).toHaveLength(2);
});

test.each([
  [{ maxweight: '7.5' }, 'D 1', 60, 1],
  [{ maxweight: '7.5' }, 'D 1', 120, 2],
  [{ maxweight: '7.5' }, 'D 2', 60, 2],
  [{ maxweight: '7.5', bridge: 'yes' }, 'D 1', 60, 2],
  [{ maxheight: '4' }, 'D 1', 60, 2],
])('%j on the D 1, and again on the %s after %i m, makes %i structures', async (tags, ref, gapM, expectedCount) => {
  const ways = { AB: { ...tags, ref: 'D 1' }, BC: {}, CD: { ...tags, ref } };

  expect(await listStructures(ways, { map: 'ABCD', gridSizeM: gapM })).toHaveLength(expectedCount);
});

test('a low bridge does not cut a long weight limit in two', async () => {
  const order = { maxweight: '7.5' };

  const structures = await listStructures({ AB: order, BC: { ...order, maxheight: '4' }, CD: order });

  expect(structures).toMatchObject([{ maxWeightT: 7.5 }, { maxHeightM: 4 }]);
});

test('a sign node that repeats the limit of its way adds no structure', async () => {
  const tags = { maxheight: '4' };

  expect(await listStructures({ AB: {}, BC: tags }, { nodes: { B: tags } })).toHaveLength(1);
});

test('the two tracks of a level crossing are one named structure', async () => {
  const nodes = { B: { railway: 'level_crossing' }, C: { railway: 'level_crossing', name: 'PN 44' } };

  const structures = await listStructures({ ABCD: {} }, { nodes, gridSizeM: 1 });

  expect(structures).toMatchObject([{ type: 'other', subtype: 'levelCrossing', name: 'PN 44' }]);
});

test('a structure keeps its ID when its limit is corrected and a side road is mapped', async () => {
  const [original] = await listStructures({ ABC: { maxheight: '4' } });

  const [corrected] = await listStructures({ ABC: { maxheight: '4.1' }, BW: {} });

  expect(corrected.id).toBe(original.id);
});

test('a structure keeps its ID when its way is split', async () => {
  const [original] = await listStructures({ ABC: { maxheight: '4' } });

  const [split] = await listStructures({ BC: { maxheight: '4' }, AB: { maxheight: '4' } });

  expect(split.id).toBe(original.id);
});
