import { describe, expect, test } from 'vitest';
import { buildCheckedMap } from '../support/checkedMap';

const DECK = { bridge: 'yes', layer: '1' };

const CROSSING_MAP = `
        E
    A B   C D
        F`;

const PARALLEL_MAP = `
    A                    B
    C                    D`;

describe('placement', () => {
  test('a limit that only BD TOPO has is red in both directions', async () => {
    const roadLimits = [{ nodes: '12', maxHeightM: 4.2 }];
    const { checkRoute } = await buildCheckedMap({ map: 'A 12  B', ways: { AB: {} }, roadLimits });

    expect(checkRoute('ABA').structures).toMatchObject([{ severity: 'red' }, { severity: 'red' }]);
  });

  test('consecutive sections with one limit are one structure', async () => {
    const roadLimits = ['12', '32', '34'].map((nodes) => ({ nodes, maxWeightT: 19 }));
    const { structures } = await buildCheckedMap({ map: 'A 1234 B', ways: { AB: {} }, roadLimits });

    expect(structures).toMatchObject([{ subtype: 'trafficOrder', maxWeightT: 19 }]);
  });

  test('a weight limit with a raised section is a bridge', async () => {
    const roadLimits = [{ nodes: '12', maxWeightT: 19, level: 1 }];
    const { structures } = await buildCheckedMap({ map: 'A 12 B', ways: { AB: {} }, roadLimits });

    expect(structures).toMatchObject([{ type: 'bridge' }]);
  });

  test.each([
    ['is in the graph', { EF: {} }],
    ['is missing from the graph', {}],
  ])('the limit of the road below is adjacent when that road %s', async (_, lowerWays) => {
    const ways = { AB: {}, BC: DECK, CD: {}, ...lowerWays };
    const roadLimits = [{ nodes: 'EF', maxHeightM: 3.8 }];
    const { checkRoute } = await buildCheckedMap({ map: CROSSING_MAP, ways, roadLimits });

    expect(checkRoute('ABCD')).toMatchObject({ structures: [], adjacentStructures: [{ maxHeightM: 3.8 }] });
  });

  test('a lane 15 m alongside that the graph lacks does not limit the main road', async () => {
    const roadLimits = [{ nodes: 'CD', maxWeightT: 3.5 }];
    const { checkRoute } = await buildCheckedMap({ map: PARALLEL_MAP, gridSizeM: 15, ways: { AB: {} }, roadLimits });

    expect(checkRoute('AB').structures).toEqual([]);
  });

  test('a geometry on a lane that the graph lacks meets its limit, despite the main road alongside', async () => {
    const roadLimits = [{ nodes: 'CD', maxWeightT: 3.5 }];
    const { checkRoute } = await buildCheckedMap({ map: PARALLEL_MAP, gridSizeM: 15, ways: { AB: {} }, roadLimits });

    expect(checkRoute('CD').structures).toMatchObject([{ severity: 'red' }]);
  });

  test('a section 20 m off still limits the road with its number', async () => {
    const ways = { AB: { ref: 'D 67' } };
    const roadLimits = [{ nodes: 'CD', maxHeightM: 4, roadNumber: 'D67/D164' }];
    const { checkRoute } = await buildCheckedMap({ map: PARALLEL_MAP, gridSizeM: 20, ways, roadLimits });

    expect(checkRoute('AB').structures).toMatchObject([{ severity: 'red' }]);
  });

  test('a two-way section limits both carriageways that OSM draws for it', async () => {
    const ways = { BA: { oneway: 'yes' }, CD: { oneway: 'yes' } };
    const roadLimits = [{ nodes: 'CD', maxHeightM: 4 }];
    const { checkRoute } = await buildCheckedMap({ map: PARALLEL_MAP, gridSizeM: 10, ways, roadLimits });

    expect(['BA', 'CD'].flatMap((nodes) => checkRoute(nodes).structures)).toHaveLength(2);
  });

  test("a tunnel's limit does not govern the street above it", async () => {
    const ways = { AB: {}, CD: { tunnel: 'yes', layer: '-1' } };
    const roadLimits = [{ nodes: 'CD', maxHeightM: 3.2, level: -1 }];
    const { checkRoute } = await buildCheckedMap({ map: PARALLEL_MAP, gridSizeM: 3, ways, roadLimits });

    expect(checkRoute('AB').structures).toEqual([]);
  });

  test('a long tunnel drawn under the wrong street still finds its tunnel', async () => {
    const ways = { AB: {}, CD: { tunnel: 'yes', layer: '-1' } };
    const roadLimits = [{ nodes: 'AB', maxHeightM: 3.2, level: -1 }];
    const { checkRoute } = await buildCheckedMap({ map: PARALLEL_MAP, gridSizeM: 30, ways, roadLimits });

    expect([checkRoute('AB').structures, checkRoute('CD').structures]).toMatchObject([[], [{ maxHeightM: 3.2 }]]);
  });

  test('a street 6 m from a motorway does not limit it', async () => {
    const ways = { AB: { highway: 'motorway' } };
    const roadLimits = [{ nodes: 'CD', maxHeightM: 3.2, isLocalRoad: true }];
    const { checkRoute } = await buildCheckedMap({ map: PARALLEL_MAP, gridSizeM: 6, ways, roadLimits });

    expect(checkRoute('AB').structures).toEqual([]);
  });

  test('a side road that joins 10 m farther in BD TOPO does not limit the main road', async () => {
    const map = `
                F
      A         B C                   D
                   1
                      .
                         .
                            .
                               E`;
    const ways = { ABCD: {}, BF: {}, C1E: {} };
    const roadLimits = [{ nodes: 'B1E', maxHeightM: 3.8 }];
    const { checkRoute } = await buildCheckedMap({ map, gridSizeM: 5, ways, roadLimits });

    expect(checkRoute('ABCD').structures).toEqual([]);
  });

  test("a limit takes OSM's name for its road", async () => {
    const roadLimits = [{ nodes: 'AB', maxHeightM: 4.2, roadName: 'R DES DOUVES' }];
    const { structures } = await buildCheckedMap({ map: 'A B', ways: { AB: { name: 'Rue des Douves' } }, roadLimits });

    expect(structures).toMatchObject([{ roadName: 'Rue des Douves' }]);
  });

  test('a section that ends just past a junction does not limit the road beyond it', async () => {
    const map = `
        D
      A B C`;
    const roadLimits = [{ nodes: 'AB', maxHeightM: 3 }];
    const { checkRoute } = await buildCheckedMap({ map, ways: { ABC: {}, DB: {} }, roadLimits });

    expect(checkRoute('DBC').structures).toEqual([]);
  });
});

describe('merging with OSM', () => {
  const LOW_BRIDGE = { map: 'A  1BC2  D', gridSizeM: 30, ways: { AB: {}, BC: { maxheight: '4' }, CD: {} } };

  test('two figures for one bridge give one structure, judged on the lower', async () => {
    const { checkRoute } = await buildCheckedMap({ ...LOW_BRIDGE, roadLimits: [{ nodes: '12', maxHeightM: 4.3 }] });

    expect(checkRoute('ABCD').structures).toMatchObject([
      {
        maxHeightM: 4,
        sources: [
          { provider: 'osm', maxHeightM: 4 },
          { provider: 'ignBdTopo', maxHeightM: 4.3 },
        ],
      },
    ]);
  });

  test('the merged structure keeps the ID that OSM alone gave it', async () => {
    const { base, structures } = await buildCheckedMap({
      ...LOW_BRIDGE,
      roadLimits: [{ nodes: '12', maxHeightM: 3.9 }],
    });

    expect(structures.map(({ id }) => id)).toEqual([base.osmStructures[0].structure.id]);
  });

  test('a height limit gives its figure to the unknown underpass inside it', async () => {
    const ways = { BC: { railway: 'rail', ...DECK }, EF: {} };
    const roadLimits = [{ nodes: 'EF', maxHeightM: 4.2 }];
    const { checkRoute } = await buildCheckedMap({ map: CROSSING_MAP, ways, roadLimits });

    expect(checkRoute('EF').structures).toMatchObject([
      { type: 'underpass', severity: 'red', overheadDistancesAlongM: [100] },
    ]);
  });

  test('a height limit leaves a height barrier inside it unknown', async () => {
    const nodes = { B: { barrier: 'height_restrictor' } };
    const roadLimits = [{ nodes: 'AC', maxHeightM: 4.8 }];
    const { checkRoute } = await buildCheckedMap({ map: 'A B C', ways: { ABC: {} }, nodes, roadLimits });

    expect(checkRoute('ABC').structures).toMatchObject([{ severity: 'none' }, { severity: 'unknown' }]);
  });

  test('a weight limit stays apart from a height limit on the same road', async () => {
    const { structures } = await buildCheckedMap({ ...LOW_BRIDGE, roadLimits: [{ nodes: '12', maxWeightT: 19 }] });

    expect(structures).toMatchObject([{ maxWeightT: null }, { maxHeightM: null }]);
  });

  test('a height limit does not become part of a traffic order', async () => {
    const roadLimits = [{ nodes: 'AB', maxHeightM: 3.8, maxWeightT: 3.5 }];
    const { structures } = await buildCheckedMap({ map: 'AB', ways: { AB: { maxweight: '3.5' } }, roadLimits });

    expect(structures).toMatchObject([{ subtype: 'trafficOrder', maxHeightM: null }, { subtype: 'heightLimit' }]);
  });

  test('a low tunnel does not lower the limit of the road that leads to it', async () => {
    const ways = { AB: {}, BC: { tunnel: 'yes', maxheight: '3.2' } };
    const roadLimits = [{ nodes: 'AB', maxHeightM: 4.8 }];
    const { checkRoute } = await buildCheckedMap({ map: 'A1B C', ways, roadLimits });

    expect(checkRoute('A1').structures).toMatchObject([{ maxHeightM: 4.8 }]);
  });

  test('a low bridge does not lower the limit of kilometers of road around it', async () => {
    const ways = { AB: {}, BC: { maxheight: '4' }, CD: {} };
    const roadLimits = [{ nodes: 'AD', maxHeightM: 4.8 }];
    const { checkRoute } = await buildCheckedMap({ map: 'A    1    BC       D', ways, roadLimits });

    expect(checkRoute('A1').structures).toMatchObject([{ maxHeightM: 4.8 }]);
  });

  test("a limit for one direction does not spread to the other through BD TOPO's", async () => {
    const ways = { AB: {}, BC: { 'maxheight:forward': '4.2', 'maxheight:backward': '4.9' }, CD: {} };
    const roadLimits = [{ nodes: '12', maxHeightM: 4.8 }];
    const { checkRoute } = await buildCheckedMap({ ...LOW_BRIDGE, ways, roadLimits });

    expect(checkRoute('DCBA').structures).toMatchObject([{ maxHeightM: 4.8 }]);
  });
});

test('a weak bridge stays a structure of its own inside a stricter traffic order', async () => {
  const ways = { ABCD: { 'maxweight:hgv': '7.5' } };
  const { structures } = await buildCheckedMap({
    map: 'A----BC----D',
    ways,
    roadLimits: [{ nodes: 'BC', level: 1, maxWeightT: 19 }],
  });

  expect(structures).toMatchObject([{ subtype: 'trafficOrder' }, { type: 'bridge', maxWeightT: 19 }]);
});
