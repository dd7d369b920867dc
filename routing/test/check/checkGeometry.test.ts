import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { describe, expect, test } from 'vitest';
import { buildCheckedMap } from '../support/checkedMap';

const SIDE_ROADS_MAP = `
      F G
    A B C D E`;

describe('a structure on the route', () => {
  test('starts at distance 0 when the route starts inside it', async () => {
    const { checkRoute } = await buildCheckedMap({ map: 'A 1 B C', ways: { AB: { maxheight: '4' }, BC: {} } });

    expect(checkRoute('1BC').structures).toMatchObject([{ distanceAlongM: 0, exitDistanceAlongM: 200 }]);
  });

  test('is no conflict when the route ends where it starts', async () => {
    const { checkRoute } = await buildCheckedMap({ map: 'A B C', ways: { AB: {}, BC: { maxheight: '4' } } });

    expect(checkRoute('AB').structures).toEqual([]);
  });

  test('names the last junction before it that is not a residential street', async () => {
    const ways = { ABCD: {}, DE: { maxheight: '4' }, BF: {}, CG: { highway: 'residential' } };
    const { checkRoute } = await buildCheckedMap({ map: SIDE_ROADS_MAP, ways });

    expect(checkRoute('ABCDE').structures).toMatchObject([{ lastJunctionDistanceAlongM: 200 }]);
  });

  test('has no last junction when the only side road is one-way towards the route', async () => {
    const ways = { ABCD: {}, DE: { maxheight: '4' }, FB: { oneway: 'yes' } };
    const { checkRoute } = await buildCheckedMap({ map: SIDE_ROADS_MAP, ways });

    expect(checkRoute('ABCDE').structures).toMatchObject([{ lastJunctionDistanceAlongM: null }]);
  });

  test('says whether it is on a motorway', async () => {
    const ways = { AB: { highway: 'motorway', maxheight: '4.8' }, BC: { maxheight: '4.7' } };
    const { checkRoute } = await buildCheckedMap({ map: 'A B C', ways });

    expect(checkRoute('ABC').structures).toMatchObject([{ isOnMotorway: true }, { isOnMotorway: false }]);
  });

  test('gives the distance of the bridge inside a long height limit', async () => {
    const map = `
                 D
      A B            C
                 E`;
    const ways = { AB: {}, BC: { maxheight: '4' }, DE: { railway: 'rail', bridge: 'yes', layer: '1' } };
    const { checkRoute } = await buildCheckedMap({ map, ways });

    expect(checkRoute('ABC').structures).toMatchObject([{ distanceAlongM: 200, overheadDistancesAlongM: [1_100] }]);
  });

  test('has no margin without a convoy', async () => {
    const { checkRoute } = await buildCheckedMap({ map: 'A B', ways: { AB: { maxheight: '4' } } });

    expect(checkRoute('AB', { convoy: null }).structures).toMatchObject([{ severity: 'none', margins: [] }]);
  });
});

describe('warnings', () => {
  test('a ban that spans several ways is reported once, where it starts', async () => {
    const ways = { AB: {}, BC: { hgv: 'no', ref: 'D 7' }, CD: { hgv: 'no' } };
    const { checkRoute } = await buildCheckedMap({ map: 'A B    C    D', ways });

    expect(checkRoute('ABCD').warnings).toEqual([{ code: 'ACCESS_BAN', distanceAlongM: 200, roadName: 'D 7' }]);
  });

  test('an unevaluated condition is reported with its text', async () => {
    const { checkRoute } = await buildCheckedMap({
      map: 'A B',
      ways: { AB: { 'access:conditional': 'no @ (Nov-May)' } },
    });

    expect(checkRoute('AB').warnings).toMatchObject([{ condition: expect.stringContaining('Nov-May') }]);
  });

  test.each([
    [3.01, ['TOLL_PLAZA']],
    [3, []],
  ])('a toll plaza gives a convoy %s m wide the warnings %j', async (widthM, expectedCodes) => {
    const nodes = { B: { barrier: 'toll_booth' } };
    const { checkRoute } = await buildCheckedMap({ map: 'A B C', ways: { ABC: {} }, nodes });

    const { warnings } = checkRoute('ABC', { convoy: { ...TEST_CONVOY, widthM } });

    expect(warnings.map(({ code }) => code)).toEqual(expectedCodes);
  });

  test('a stretch that follows no road is reported', async () => {
    const { checkRoute } = await buildCheckedMap({ map: 'A  B    C  D', ways: { AB: {}, CD: {} } });

    expect(checkRoute('ABCD').warnings).toMatchObject([{ code: 'UNMATCHED_GEOMETRY' }]);
  });
});
