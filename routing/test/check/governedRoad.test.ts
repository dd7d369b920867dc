import { describe, expect, test } from 'vitest';
import { buildCheckedMap } from '../support/checkedMap';

const DECK = { bridge: 'yes', layer: '1' };

const CROSSING_MAP = `
        E
    A B   C D
        F`;

const PARALLEL_MAP = {
  gridSizeM: 15,
  map: `
    A                    B
    C                    D`,
};

describe.each([
  { origin: 'from the graph', shiftM: 0 },
  { origin: 'from another map', shiftM: -3 },
])('a geometry $origin', ({ shiftM }) => {
  test('on a deck lists the 3.8 m limit of the road below as adjacent', async () => {
    const ways = { AB: {}, BC: DECK, CD: {}, EF: { maxheight: '3.8' } };
    const { checkRoute } = await buildCheckedMap({ map: CROSSING_MAP, ways });

    expect(checkRoute('ABCD', { shiftM })).toMatchObject({
      structures: [],
      adjacentStructures: [{ maxHeightM: 3.8, severity: 'none' }],
    });
  });

  test('lists a 3.5 t lane 15 m alongside as adjacent', async () => {
    const { checkRoute } = await buildCheckedMap({ ...PARALLEL_MAP, ways: { AB: {}, CD: { maxweight: '3.5' } } });

    expect(checkRoute('AB', { shiftM })).toMatchObject({ structures: [], adjacentStructures: [{ maxWeightT: 3.5 }] });
  });

  test('beneath a 19 t deck meets only its unknown clearance', async () => {
    const ways = { AB: {}, BC: { ...DECK, maxweight: '19' }, CD: {}, EF: {} };
    const { checkRoute } = await buildCheckedMap({ map: CROSSING_MAP, ways });

    expect(checkRoute('EF', { shiftM })).toMatchObject({
      structures: [{ type: 'underpass', severity: 'unknown' }],
      adjacentStructures: [{ maxWeightT: 19 }],
    });
  });

  test('through ten ways limited to 4.0 m meets one structure, at the start of the first', async () => {
    const limitedWays = ['BC', 'CD', 'DE', 'EF', 'FG', 'GH', 'HI', 'IJ', 'JK', 'KL'];
    const ways = { AB: {}, ...Object.fromEntries(limitedWays.map((way) => [way, { maxheight: '4' }])), LM: {} };
    const { checkRoute } = await buildCheckedMap({ map: 'A B C D E F G H I J K L M', ways });

    expect(checkRoute('ABCDEFGHIJKLM', { shiftM }).structures).toMatchObject([
      { severity: 'red', distanceAlongM: 200 - shiftM, exitDistanceAlongM: 2_200 - shiftM },
    ]);
  });

  test('meets no underpass where a bridge only shares an end node with the road', async () => {
    const map = `
        D
      A B C`;
    const { checkRoute } = await buildCheckedMap({ map, ways: { ABC: {}, BD: DECK } });

    expect(checkRoute('ABC', { shiftM }).structures).toEqual([]);
  });

  test('in the unrestricted direction lists a one-direction limit as adjacent', async () => {
    const ways = { AB: {}, BC: { 'maxheight:forward': '4.2' }, CD: {} };
    const { checkRoute } = await buildCheckedMap({ map: 'A B C D', ways });

    expect(checkRoute('DCBA', { shiftM })).toMatchObject({ structures: [], adjacentStructures: [{ maxHeightM: 4.2 }] });
  });

  test('past the mouth of a limited side road lists it as adjacent', async () => {
    const map = `
        D
      A B C`;
    const { checkRoute } = await buildCheckedMap({ map, ways: { ABC: {}, BD: { maxweight: '3.5' } } });

    expect(checkRoute('ABC', { shiftM })).toMatchObject({ structures: [], adjacentStructures: [{ maxWeightT: 3.5 }] });
  });

  test('past a limited ramp that leaves at a narrow angle has no conflict', async () => {
    const map = `
                       D
      A    B           C`;
    const { checkRoute } = await buildCheckedMap({ map, ways: { ABC: {}, BD: { maxheight: '2.6' } } });

    expect(checkRoute('ABC', { shiftM }).structures).toEqual([]);
  });

  test('meets a limit on a way only 4 m long', async () => {
    const map = `A${' '.repeat(26)}BC${' '.repeat(30)}D`;
    const { checkRoute } = await buildCheckedMap({
      map,
      gridSizeM: 4,
      ways: { AB: {}, BC: { maxheight: '4' }, CD: {} },
    });

    expect(checkRoute('ABCD', { shiftM }).structures).toMatchObject([{ severity: 'red' }]);
  });

  test('meets a height barrier at a corner', async () => {
    const map = `
      A B
        C`;
    const nodes = { B: { barrier: 'height_restrictor', maxheight: '1.9' } };
    const { checkRoute } = await buildCheckedMap({ map, ways: { ABC: {} }, nodes });

    expect(checkRoute('ABC', { shiftM }).structures).toMatchObject([{ severity: 'red' }]);
  });

  test('out and back under one bridge has one entry for each direction', async () => {
    const ways = { AB: {}, BC: { maxheight: '4.3' }, CD: {} };
    const { checkRoute } = await buildCheckedMap({ map: 'A B C D', ways });

    expect(checkRoute('ABCDCBA', { shiftM }).structures).toMatchObject([
      { direction: 'forward' },
      { direction: 'reverse' },
    ]);
  });
});

describe('doubt', () => {
  test('a geometry halfway between two roads keeps the limit of either', async () => {
    const { checkRoute } = await buildCheckedMap({ ...PARALLEL_MAP, ways: { AB: {}, CD: { maxweight: '3.5' } } });

    expect(checkRoute('AB', { shiftM: -6.5 }).structures).toMatchObject([{ severity: 'red' }]);
  });

  test('a geometry on no road is in conflict with every limit within 25 m', async () => {
    const { checkRoute } = await buildCheckedMap({ map: CROSSING_MAP, ways: { EF: { maxheight: '3.8' } } });

    expect(checkRoute('AD').structures).toMatchObject([{ severity: 'red', distanceAlongM: 400 }]);
  });

  test('a geometry on no road ignores a limit 30 m away', async () => {
    const { checkRoute } = await buildCheckedMap({ ...PARALLEL_MAP, ways: { CD: { maxweight: '3.5' } } });

    expect(checkRoute('AB', { shiftM: 15 }).structures).toEqual([]);
  });

  test('a geometry against a one-way road still meets its limit', async () => {
    const { checkRoute } = await buildCheckedMap({ map: 'A B', ways: { AB: { oneway: 'yes', maxheight: '4' } } });

    expect(checkRoute('BA').structures).toMatchObject([{ severity: 'red' }]);
  });

  test('of two OSM ways with the same nodes, the limited one counts', async () => {
    const ways = { AB: {}, BC: {}, CB: { maxheight: '4' }, CD: {} };
    const { checkRoute } = await buildCheckedMap({ map: 'A B C D', ways });

    expect(checkRoute('ABCD').structures).toMatchObject([{ severity: 'red' }]);
  });
});
