import { LANGUAGES } from '@gabarit/core/schemas/user';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { expect, test } from '@jest/globals';
import { RESOURCES } from '../../src/locales/resources';
import { getFormatter } from '../../src/services/i18n/formatter';
import { launchServices } from '../support/testServices';

/** Replaces each message of a catalog with the sorted names of its placeholders. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') return [...new Set(messages.match(/(?<={{)\w+/g))].sort();
  return Object.fromEntries(Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]));
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s catalog has the keys and placeholders of the English one',
  (language) => {
    expect(extractPlaceholders(RESOURCES[language])).toEqual(extractPlaceholders(RESOURCES.en));
  },
);

test('French has a no-break space before double punctuation and inside quotation marks', () => {
  const catalogLines = JSON.stringify(RESOURCES.fr, null, 1).split('\n');

  expect(catalogLines.filter((line) => / [?!:;»]|« /.test(line))).toEqual([]);
});

test('French uses the singular for zero', async () => {
  const { services } = await launchServices();

  await services.settings.saveState({ language: 'fr' });

  expect(services.i18n.t('common.severityCounts.red', { count: 0 })).toBe('0 conflit');
});

test.each([
  ['en', '22 × 3.50 × 4.50\u00A0m · 60\u00A0t'],
  ['fr', '22 × 3,50 × 4,50\u00A0m · 60\u00A0t'],
])('a convoy is written with the decimal separator of %s', (language, expectedText) => {
  expect(getFormatter(language).formatConvoy(TEST_CONVOY)).toBe(expectedText);
});

test.each([
  [548, '550\u00A0m'],
  [997, '1.0\u00A0km'],
  [126_300, '126\u00A0km'],
])('%s m is written as %s', (distanceM, expectedText) => {
  expect(getFormatter('en').formatDistance(distanceM)).toBe(expectedText);
});
