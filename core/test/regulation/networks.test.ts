import { expect, test } from 'vitest';
import { getConvoyCategory, getEligibleNetworks } from '../../src/regulation/networks';

const LARGEST_CATEGORY_1_CONVOY = { lengthM: 20, widthM: 3, heightM: 7, weightT: 48, axles: 12 };

test.each([
  [{}, 1],
  [{ lengthM: 20.1 }, 2],
  [{ widthM: 4, weightT: 72 }, 2],
  [{ widthM: 4.01 }, 3],
  [{ weightT: 73 }, 3],
])('a convoy with %j is in category %s', (fields, expectedCategory) => {
  expect(getConvoyCategory({ ...LARGEST_CATEGORY_1_CONVOY, ...fields })).toBe(expectedCategory);
});

test.each([
  [{}, ['1TE', '2TE48', 'TE72', 'TE94', 'TE120']],
  [{ widthM: 3.5 }, ['2TE48', 'TE72', 'TE94', 'TE120']],
  [{ weightT: 90 }, ['TE94', 'TE120']],
  [{ weightT: 121 }, []],
  [{ axles: 3 }, []],
])('a convoy with %j is admitted on %j', (fields, expectedNetworks) => {
  expect(getEligibleNetworks({ ...LARGEST_CATEGORY_1_CONVOY, ...fields })).toEqual(expectedNetworks);
});
