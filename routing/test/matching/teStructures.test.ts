import { toLatLng, toLineString } from '@gabarit/core/geometry/position';
import { buildPosition, TEST_CONVOY } from '@gabarit/core/testing/builders';
import { pointToLineDistance } from '@turf/turf';
import { describe, expect, test } from 'vitest';
import { Router } from '../../src/Router';
import { buildSnapshot } from '../../src/snapshot/buildSnapshot';
import { buildCheckedMap } from '../support/checkedMap';

const DECK = { bridge: 'yes', layer: '1' };

const CROSSING = {
  map: `
        E
    A B 1 C D
        F`,
  ways: { AB: {}, BC: DECK, CD: {}, EF: {} },
};

describe('a structure known only as a point', () => {
  test('is a conflict exactly when Turf puts it within 25 m of the route', async () => {
    const map = `
      A B
          C`;
    const teStructures = Array.from({ length: 900 }, (_, index) => ({
      name: String(index),
      position: buildPosition(-30 + (index % 30) * 15.7, 30 - Math.floor(index / 30) * 5.3),
    }));
    const { checkRoute, positions } = await buildCheckedMap({ map, ways: { ABC: {} }, teStructures });
    const line = toLineString([positions.A, positions.B, positions.C]);
    const expected = teStructures.filter(
      ({ position }) => pointToLineDistance(position, line, { units: 'meters' }) <= 25,
    );

    const { structures } = checkRoute('ABC');

    expect(structures.map(({ name }) => name).sort()).toEqual(expected.map(({ name }) => name).sort());
  });

  test('governs the road beneath a deck too', async () => {
    const teStructures = [{ node: '1', type: 'bridge', maxWeightT: 48 }];
    const { checkRoute } = await buildCheckedMap({ ...CROSSING, teStructures });

    expect(checkRoute('EF').structures).toContainEqual(expect.objectContaining({ maxWeightT: 48, severity: 'red' }));
  });

  test('is placed where the route comes closest', async () => {
    const teStructures = [{ position: buildPosition(300, 10), maxHeightM: 4 }];
    const { checkRoute } = await buildCheckedMap({ map: 'A    B', ways: { AB: {} }, teStructures });

    expect(checkRoute('BA').structures).toMatchObject([{ distanceAlongM: 200, direction: 'reverse' }]);
  });

  test('is avoided by the search, as the check would flag it', async () => {
    const map = `
      A B    C D
        E    F`;
    const teStructures = [{ position: buildPosition(450, 24), maxHeightM: 4 }];
    const { base, overlay, positions } = await buildCheckedMap({ map, ways: { ABCD: {}, BEFC: {} }, teStructures });
    const points = [toLatLng(positions.A), toLatLng(positions.D)];
    const router = new Router(buildSnapshot(base.graph, overlay));

    const route = router.planRoute({ points, convoy: TEST_CONVOY, avoidConflicts: true, avoidLocations: [] });

    expect(route.coordinates).toContainEqual(positions.E);
  });

  test('is listed once when several networks repeat it', async () => {
    const teStructures = [
      { node: '1', maxHeightM: 4.8, prescriptionIds: ['P1'] },
      { node: '1', maxHeightM: 4.7, prescriptionIds: ['P2'] },
    ];
    const { structures } = await buildCheckedMap({ map: 'A 1 B', ways: { AB: {} }, teStructures });

    expect(structures).toMatchObject([{ maxHeightM: 4.7, prescriptionIds: ['P1', 'P2'] }]);
  });
});

describe('a point that OSM also knows', () => {
  const teStructures = [{ node: '1', maxHeightM: 4.4, name: 'PS 12' }];

  test('gives its clearance and its name to the underpass', async () => {
    const { checkRoute } = await buildCheckedMap({ ...CROSSING, teStructures });

    expect(checkRoute('EF').structures).toMatchObject([{ name: 'PS 12', maxHeightM: 4.4, severity: 'red' }]);
  });

  test('raises no alarm on the deck above', async () => {
    const { checkRoute } = await buildCheckedMap({ ...CROSSING, teStructures });

    expect(checkRoute('ABCD')).toMatchObject({ structures: [], adjacentStructures: [{ maxHeightM: 4.4 }] });
  });

  test('merges with the level crossing at its position', async () => {
    const { structures } = await buildCheckedMap({
      map: 'A B C',
      ways: { ABC: {} },
      nodes: { B: { railway: 'level_crossing' } },
      teStructures: [{ node: 'B', type: 'other', subtype: 'levelCrossing' }],
    });

    expect(structures).toMatchObject([{ sources: [{ provider: 'osm' }, { provider: 'ignTe' }] }]);
  });

  test('still governs a parallel road that has no structure of its own', async () => {
    const map = `
      A     B1C     D
      E             F`;
    const ways = { AB: {}, BC: { maxheight: '4.4' }, CD: {}, EF: {} };
    const { checkRoute } = await buildCheckedMap({ map, gridSizeM: 15, ways, teStructures });

    expect(checkRoute('EF').structures).toMatchObject([{ severity: 'red' }]);
  });

  test("leaves another road's clearance under the same bridge unknown", async () => {
    const map = `
             G
      A      1      B
      E             F
             H`;
    const ways = { AB: { ref: 'D 1' }, EF: { ref: 'D 2' }, GH: { railway: 'rail', ...DECK } };
    const { checkRoute } = await buildCheckedMap({
      map,
      gridSizeM: 15,
      ways,
      teStructures: [{ node: '1', maxHeightM: 6 }],
    });

    expect(checkRoute('EF').structures).toContainEqual(expect.objectContaining({ severity: 'unknown' }));
  });

  test('still governs the direction that the OSM limit leaves out', async () => {
    const ways = { AB: {}, BC: { 'maxheight:forward': '4.4' }, CD: {} };
    const { checkRoute } = await buildCheckedMap({ map: 'A B1C D', ways, teStructures });

    expect(checkRoute('DCBA').structures).toMatchObject([{ severity: 'red' }]);
  });

  test("still governs its own bridge beside a side road's limited bridge", async () => {
    const map = `
      A   B1C   D
           E
           F`;
    const ways = { AB: {}, BC: DECK, CD: {}, EF: { ...DECK, maxweight: '3.5' } };
    const bridge = { node: '1', type: 'bridge', maxWeightT: 48 };
    const { checkRoute } = await buildCheckedMap({ map, gridSizeM: 20, ways, teStructures: [bridge] });

    expect(checkRoute('ABCD').structures).toMatchObject([{ maxWeightT: 48, severity: 'red' }]);
  });

  test.each([
    ['building_passage', null],
    ['yes', 'D1'],
  ])('still governs its road beside a side street with tunnel=%s, with the road name %s', async (tunnel, roadName) => {
    const map = `
      A     B     C
            D
            E`;
    const ways = { ABC: { ref: 'D 1' }, BD: {}, DE: { tunnel } };
    const underpass = { node: 'B', maxHeightM: 4.4, roadName };
    const { checkRoute } = await buildCheckedMap({ map, gridSizeM: 6, ways, teStructures: [underpass] });

    expect(checkRoute('ABC').structures).toMatchObject([{ severity: 'red' }]);
  });

  test('marks where the bridge is inside a long height limit', async () => {
    const ways = { AB: { maxheight: '4.3' } };
    const bridge = { position: buildPosition(900), maxHeightM: 4.4 };
    const { checkRoute } = await buildCheckedMap({ map: 'A           B', ways, teStructures: [bridge] });

    expect(checkRoute('AB').structures).toMatchObject([{ distanceAlongM: 0, overheadDistancesAlongM: [900] }]);
  });

  test('of another kind does not make an underpass known', async () => {
    const gantry = { node: '1', type: 'other', subtype: 'gantry', maxHeightM: 6 };
    const { checkRoute } = await buildCheckedMap({ ...CROSSING, teStructures: [gantry] });

    expect(checkRoute('EF').structures).toContainEqual(expect.objectContaining({ severity: 'unknown' }));
  });
});
