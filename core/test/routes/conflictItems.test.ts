import { expect, test } from 'vitest';
import { listConflictItems } from '../../src/routes/conflictItems';
import { splitRoutePlan } from '../../src/routes/routeGeometry';
import { buildRoutePlan, buildRouteStructure, TEST_CONVOY } from '../support/builders';

function listItems(planOverrides, expandedGroups = []) {
  const { result, check } = splitRoutePlan(buildRoutePlan(planOverrides));
  return listConflictItems({ ...result, avoidLocations: [] }, check, expandedGroups);
}

const unknownClearances = [1_000, 2_000].map((distanceAlongM) => buildRouteStructure({ distanceAlongM }));

test('a red conflict is listed before an earlier amber one', () => {
  const structures = [
    buildRouteStructure({ distanceAlongM: 1_000, maxHeightM: 4.55 }),
    buildRouteStructure({ distanceAlongM: 3_000, maxHeightM: 4.3 }),
  ];

  expect(listItems({ structures }).map(({ structure }) => structure.severity)).toEqual(['red', 'amber']);
});

test('unknown clearances are collapsed into one row', () => {
  expect(listItems({ structures: unknownClearances })).toMatchObject([{ group: 'unknown', count: 2 }]);
});

test('an expanded group lists its structures beneath its row', () => {
  const items = listItems({ structures: unknownClearances }, ['unknown']);

  expect(items.map(({ type }) => type)).toEqual(['group', 'routeStructure', 'routeStructure']);
});

test('the warnings of the search and of the check are each listed once, in route order', () => {
  const warnings = [
    { code: 'FORCED_U_TURN', distanceAlongM: 3_000 },
    { code: 'BARRIER', distanceAlongM: 1_000 },
  ];

  expect(listItems({ warnings }).map(({ warning }) => warning.code)).toEqual(['BARRIER', 'FORCED_U_TURN']);
});

test('an avoided structure shows its margin for the current convoy', () => {
  const avoidedStructures = [buildRouteStructure({ maxHeightM: 4.3 })];

  const [, item] = listItems({ avoidedStructures, convoy: { ...TEST_CONVOY, heightM: 4 } }, ['avoided']);

  expect(item.structure.margins).toMatchObject([{ margin: 0.3, severity: 'none' }]);
});
