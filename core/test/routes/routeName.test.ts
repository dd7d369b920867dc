import { expect, test } from 'vitest';
import { appendNameSuffix } from '../../src/routes/routeName';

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
