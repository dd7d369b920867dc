import { expect, test } from 'vitest';
import { formatCoordinates, parseCoordinates } from '../../src/routes/coordinates';

test.each([
  '47.7425, -0.935',
  '47.7425,-0.935',
  ' (47.7425\u00A0 −0.935)\n',
  '47,7425; -0,935',
  '47,7425, -0,935',
  '47,7425,-0,935',
  '47,7425\t-0,935',
  '47.7425°, -0.935°',
  'Lat: 47.7425, Long: -0.935',
  'latitude 47,7425 longitude -0,935',
  '47.7425° N, 0.935° W',
  '47.7425n 0.935w',
  '0.935 W 47.7425 N',
  `47°44'33.0"N 0°56'06.0"W`,
  '47° 44′ 33″ N, 0° 56′ 06″ O',
  `47º44’33'' N / 0º56’6'' O`,
  `47°44'33" -0°56'06"`,
  '47 44 33 N 0 56 6 W',
  'N 47° 44.550 W 000° 56.100',
  `N47°44,55' O0°56,1'`,
  'geo:47.7425,-0.935?z=15',
  'https://maps.example.com/?q=47.7425%2C-0.935',
  'https://maps.example.com/@47.7425,-0.935,15z',
  'https://maps.example.com/place/Depot/@47.7,-0.9,15z/data=!3d47.7425!4d-0.935',
])('reads %j', (text) => {
  expect(formatCoordinates(parseCoordinates(text, 'fr'))).toBe('47.74250, -0.93500');
});

test('reads two positive numbers that have decimal commas and a comma between them', () => {
  expect(parseCoordinates('47,65,2,08', 'fr')).toEqual({ lat: 47.65, lng: 2.08 });
});

test.each([
  ['fr', -2.5],
  ['de', 2.5],
])('in %s, the letter O gives a longitude of %d', (language, expectedLng) => {
  expect(parseCoordinates('47,5 N 2,5 O', language)).toEqual({ lat: 47.5, lng: expectedLng });
});

test.each([
  '',
  'Redon',
  '47.7425',
  '47,74',
  '91, 2',
  '47, 181',
  '47.1 2.2 3.3',
  '47 N 2 S',
  `47°61'N 2°10'E`,
  `47.5°30'N 2°E`,
  '352000 6745000',
  '47,65,2',
])('refuses %j', (text) => {
  expect(parseCoordinates(text, 'fr')).toBeNull();
});
