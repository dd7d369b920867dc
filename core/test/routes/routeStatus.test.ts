import { expect, test } from 'vitest';
import { groupRoutes } from '../../src/routes/groupRoutes';
import { getRouteStatus } from '../../src/routes/routeStatus';

const NOW_MS = Date.parse('2027-01-20T08:00:00Z');

test.each([
  ['draft', null, 'draft'],
  ['draft', '2027-01-21T08:00:00Z', 'draft'],
  ['saved', '2027-01-21T08:00:00Z', 'scheduled'],
  ['saved', '2027-01-19T08:00:00Z', 'saved'],
  ['scheduled', null, 'saved'],
  ['scheduled', '2027-01-13T08:00:01Z', 'scheduled'],
  ['scheduled', '2027-01-13T08:00:00Z', 'archived'],
  ['archived', '2027-01-21T08:00:00Z', 'scheduled'],
  ['archived', null, 'saved'],
])('a %s route with departure %s is %s on 20 January at 08:00', (status, departureAt, expectedStatus) => {
  expect(getRouteStatus({ status, departureAt }, NOW_MS)).toBe(expectedStatus);
});

test('scheduled routes are listed by next departure', () => {
  const later = { status: 'scheduled', departureAt: '2027-01-25T08:00:00Z', updatedAt: '2027-01-19T08:00:00Z' };
  const sooner = { status: 'scheduled', departureAt: '2027-01-21T08:00:00Z', updatedAt: '2027-01-10T08:00:00Z' };

  expect(groupRoutes([later, sooner], NOW_MS).scheduled).toEqual([sooner, later]);
});

test('drafts are listed by last edit', () => {
  const older = { status: 'draft', departureAt: null, updatedAt: '2027-01-10T08:00:00Z' };
  const newer = { status: 'draft', departureAt: null, updatedAt: '2027-01-19T08:00:00Z' };

  expect(groupRoutes([older, newer], NOW_MS).draft).toEqual([newer, older]);
});
