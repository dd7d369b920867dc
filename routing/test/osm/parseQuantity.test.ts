import { expect, test } from 'vitest';
import { parseLengthM, parseWeightT } from '../../src/osm/tags/parseQuantity';

test.each([
  ['4.35', 4.35],
  ['3,2', 3.2],
  ['4,30 m', 4.3],
  ['3m80', 3.8],
  ['3 M 05', 3.05],
  ['4 mètres', 4],
  ['380 cm', 3.8],
  ['380', 3.8],
  [`11'6"`, 3.5],
  ['11’6”', 3.5],
  ['14 ft', 4.26],
])('reads the length %s as %s m', (text, expectedM) => {
  expect(parseLengthM(text)).toBe(expectedM);
});

test.each([
  ['19', 19],
  ['12.0 T', 12],
  ['3t5', 3.5],
  ['7500 kg', 7.5],
  ['7 500 kg', 7.5],
  ['3500', 3.5],
  ['7.5 st', 6.8],
  ['10000 lbs', 4.53],
])('reads the weight %s as %s t', (text, expectedT) => {
  expect(parseWeightT(text)).toBe(expectedT);
});

test.each(['', 'abc', '0', '-3', '4.3.1', '4 t'])('finds no length in "%s"', (text) => {
  expect(parseLengthM(text)).toBeNull();
});
