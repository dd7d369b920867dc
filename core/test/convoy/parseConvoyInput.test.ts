import { expect, test } from 'vitest';
import { parseConvoyInput } from '../../src/convoy/parseConvoyInput';

const VALID_INPUT = { lengthM: '22', widthM: '3.5', heightM: '4.5', weightT: '60', axles: '6' };

test.each(['4,50', '4.50', ' 4,5 ', '4, 50'])('the height "%s" is 4.50 m', (heightM) => {
  expect(parseConvoyInput({ ...VALID_INPUT, heightM }).convoy.heightM).toBe(4.5);
});

test.each(['7,01', '0.9', '4 50', '4,5,0', '4e0', 'abc'])('the height "%s" is invalid', (heightM) => {
  expect(parseConvoyInput({ ...VALID_INPUT, heightM })).toMatchObject({ convoy: null, invalidFields: ['heightM'] });
});

test('a fractional axle count is invalid', () => {
  expect(parseConvoyInput({ ...VALID_INPUT, axles: '5,5' }).invalidFields).toEqual(['axles']);
});

test('an empty field is missing, not invalid', () => {
  expect(parseConvoyInput({ ...VALID_INPUT, weightT: ' ' })).toEqual({
    convoy: null,
    missingFields: ['weightT'],
    invalidFields: [],
  });
});
