import { expect, test } from 'vitest';
import { appendNameSuffix, buildEndpointsName } from '../../src/routes/routeName';

test('an imported name gets the suffix', () => {
  expect(appendNameSuffix('Crane', 'imported', 'en')).toBe('Crane (imported)');
});

test('a name of 60 characters is shortened to fit the suffix', () => {
  expect(appendNameSuffix('x'.repeat(60), 'imported', 'en')).toBe(`${'x'.repeat(49)} (imported)`);
});

test.each(['Crane (imported)', 'Crane (importé)', 'Crane (copy) (imported)'])('suffixes do not stack on %s', (name) => {
  expect(appendNameSuffix(name, 'imported', 'en')).toBe('Crane (imported)');
});

test("the user's own parentheses are kept", () => {
  expect(appendNameSuffix('Crane (night)', 'copy', 'de')).toBe('Crane (night) (Kopie)');
});

test('shortening does not split a surrogate pair', () => {
  expect(appendNameSuffix(`${'x'.repeat(48)}🚚`, 'imported', 'en')).toBe(`${'x'.repeat(48)} (imported)`);
});

test.each([
  ['D 164', 'D 65', 'D 164 → D 65'],
  ['D 389', 'D 389', 'D 389'],
  ['D 164', null, null],
  ['a'.repeat(40), 'b'.repeat(40), `${'a'.repeat(28)} → ${'b'.repeat(29)}`],
])('a route from %s to %s is named %s', (startRoad, endRoad, expectedName) => {
  const points = ['start', 'end'].map((kind) => ({ kind, label: null }));
  const snappedPoints = [startRoad, endRoad].map((roadName) => ({ roadName }));

  expect(buildEndpointsName({ points, snappedPoints })).toBe(expectedName);
});
