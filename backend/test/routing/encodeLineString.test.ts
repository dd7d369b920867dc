import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeLineString } from '../../src/routing/encodeLineString';

const createDegreesArbitrary = (maxDegrees) =>
  fc.integer({ min: -maxDegrees * 1e7, max: maxDegrees * 1e7 }).map((units) => units / 1e7);

test('any line with seven decimals parses back to the same numbers', () => {
  const positionArbitrary = fc.tuple(createDegreesArbitrary(180), createDegreesArbitrary(90));
  const property = fc.property(fc.array(positionArbitrary, { minLength: 2 }), (coordinates) => {
    const json = new TextDecoder().decode(encodeLineString(coordinates));

    expect(JSON.parse(json)).toEqual({ type: 'LineString', coordinates });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
