import { expect, test } from 'vitest';
import { countConflicts } from '../../src/conflicts/conflictCounts';
import { getOffNetworkDistanceM, reassessCheck } from '../../src/conflicts/reassessCheck';
import { buildRoutePlan, buildRouteStructure, TEST_CONVOY } from '../support/builders';

function buildSection(category, distanceAlongM, exitDistanceAlongM) {
  return { category, distanceAlongM, exitDistanceAlongM, relation: 'followed' };
}

test('a lower convoy turns a red conflict amber', () => {
  const check = buildRoutePlan({ structures: [buildRouteStructure({ maxHeightM: 4.3 })] });

  const { structures } = reassessCheck(check, { ...TEST_CONVOY, heightM: 4.25 }, 5_000);

  expect(countConflicts(structures)).toEqual({ red: 0, amber: 1, unknown: 0 });
});

test('overlapping sections cover their common length once', () => {
  const sections = [buildSection('TE72', 0, 3_000), buildSection('TE120', 2_000, 4_000)];
  expect(getOffNetworkDistanceM(sections, TEST_CONVOY, 5_000)).toBe(1_000);
});

test('a network that does not admit the convoy counts as off-network', () => {
  expect(getOffNetworkDistanceM([buildSection('1TE', 0, 5_000)], TEST_CONVOY, 5_000)).toBe(5_000);
});

test.each([
  [3.5, 1],
  [2.5, 0],
])('a toll plaza gives a convoy %s m wide %s warnings', (widthM, expectedCount) => {
  const check = buildRoutePlan({ tollPlazas: [{ code: 'TOLL_PLAZA', distanceAlongM: 900 }] });

  expect(reassessCheck(check, { ...TEST_CONVOY, widthM }, 5_000).warnings).toHaveLength(expectedCount);
});
