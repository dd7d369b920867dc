import { expect, test } from 'vitest';
import { getNetworkMask } from '../../src/graph/networkMask';
import { buildCheckedMap } from '../support/checkedMap';

const CROSSROADS = {
  map: `
         E
    A    B    C    D
         F`,
  ways: { AB: {}, BCD: {}, EB: {}, BF: {} },
};

test('an edge carries the mask of every network that covers it', async () => {
  const teSections = [{ nodes: 'AB' }, { nodes: 'AB', category: '1TE' }];
  const { overlay } = await buildCheckedMap({ ...CROSSROADS, teSections });

  expect([...overlay.edgeNetworkMasks]).toEqual([getNetworkMask(['1TE', 'TE72']), 0, 0, 0]);
});

test('consecutive sections merge into one, whichever way each is drawn', async () => {
  const teSections = [{ nodes: 'AB' }, { nodes: 'CB' }, { nodes: 'CD' }];
  const { checkRoute } = await buildCheckedMap({ ...CROSSROADS, teSections });

  expect(checkRoute('ABCD').listTeSections()).toMatchObject([
    { id: 'T0', relation: 'followed', exitDistanceAlongM: 1_500 },
  ]);
});

test('sections with different prescriptions stay apart, in route order', async () => {
  const teSections = [{ nodes: 'ABC' }, { nodes: 'CD', prescriptionIds: ['P1'] }];
  const { checkRoute } = await buildCheckedMap({ ...CROSSROADS, teSections });

  expect(checkRoute('DCBA').listTeSections()).toMatchObject([{ prescriptionIds: ['P1'] }, { prescriptionIds: [] }]);
});

test('a section on the crossing road is listed as crossed', async () => {
  const { checkRoute } = await buildCheckedMap({ ...CROSSROADS, teSections: [{ nodes: 'EF' }] });

  expect(checkRoute('ABCD').listTeSections()).toMatchObject([{ relation: 'crossed' }]);
});

test('a section that ends just past a junction is not followed on the road beyond it', async () => {
  const { checkRoute } = await buildCheckedMap({ ...CROSSROADS, teSections: [{ nodes: 'AB' }] });

  expect(checkRoute('EBCD').listTeSections()).toMatchObject([{ relation: 'crossed' }]);
});

test.each([
  [19, 1],
  [23, 0],
])('a section on a parallel road %s m away gives %s entries', async (gridSizeM, expectedCount) => {
  const map = `
    A          B
    C          D`;
  const ways = { AB: {}, CD: {} };
  const { checkRoute } = await buildCheckedMap({ map, gridSizeM, ways, teSections: [{ nodes: 'CD' }] });

  expect(checkRoute('AB').listTeSections()).toHaveLength(expectedCount);
});

test('a geometry follows a section whose road the graph lacks', async () => {
  const { checkRoute } = await buildCheckedMap({ ...CROSSROADS, ways: { EBF: {} }, teSections: [{ nodes: 'CD' }] });

  expect(checkRoute('CD').listTeSections()).toMatchObject([{ relation: 'followed' }]);
});
