import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { containsPosition } from '../../src/geometry/boundingBox';
import { measureLine } from '../../src/geometry/measuredLine';
import { applyBlockList } from '../../src/reports/blockedAuthor';
import { applyVote, computeExpiry } from '../../src/reports/expiry';
import { selectMeasuredStructure } from '../../src/reports/measuredStructure';
import { EMPTY_MEASUREMENT_INPUTS, parseMeasurementInputs } from '../../src/reports/parseMeasurementInputs';
import { addAreaMargin, getRouteAheadBox } from '../../src/reports/watchedArea';
import { viewportSchema } from '../../src/schemas/geometry';
import { buildMeasurement, buildPosition, buildReport, buildStructure } from '../support/builders';

test.each([
  ['obstacle', '2027-03-29T10:00:00.000Z'],
  ['pavement', '2027-03-29T10:00:00.000Z'],
  ['structure_damage', '2027-03-29T10:00:00.000Z'],
  ['roadworks', '2027-04-09T10:00:00.000Z'],
])('a report of type %s made on 26 March expires at %s', (type, expected) => {
  expect(computeExpiry(type, '2027-03-26T11:00:00+01:00')).toBe(expected);
});

describe('applyVote', () => {
  const buildOutcome = (confirmations, disputes) => ({
    confirmations,
    disputes,
    status: 'active',
    expiresAt: '2027-01-10T00:00:00.000Z',
  });

  test.each([
    [0, 1, 'active'],
    [0, 2, 'expired'],
    [2, 3, 'active'],
    [2, 4, 'expired'],
  ])('a "gone" after %i "still" and %i "gone" leaves the report %s', (confirmations, disputes, expected) => {
    expect(applyVote(buildOutcome(confirmations, disputes), null, 'gone', 0).status).toBe(expected);
  });

  test('a first "still" adds 24 hours', () => {
    expect(applyVote(buildOutcome(0, 0), null, 'still', 0).expiresAt).toBe('2027-01-11T00:00:00.000Z');
  });

  test('a changed vote leaves one count and joins the other', () => {
    const outcome = applyVote(buildOutcome(1, 2), { vote: 'still', hasExtended: true }, 'gone', 0);

    expect(outcome).toMatchObject({ confirmations: 0, disputes: 3, status: 'expired' });
  });
});

describe('parseMeasurementInputs', () => {
  const parseHeight = (valueText, method = 'laser') =>
    parseMeasurementInputs({ ...EMPTY_MEASUREMENT_INPUTS, height: { valueText, method } });

  test.each([
    ['4,25', 4.25],
    [' 4.25 ', 4.25],
    ['0,5', 0.5],
    ['10', 10],
  ])('reads "%s" as %d m', (text, valueM) => {
    expect(parseHeight(text).measurements).toEqual([{ dimension: 'height', valueM, method: 'laser' }]);
  });

  test.each(['0.49', '10.01', '425', '4,2,5', 'high'])('refuses "%s"', (text) => {
    expect(parseHeight(text)).toEqual({ measurements: [], errors: { height: 'invalidValue' } });
  });

  test('requires the method of a value', () => {
    expect(parseHeight('4', null).errors).toEqual({ height: 'missingMethod' });
  });

  test('ignores a method without a value', () => {
    expect(parseHeight(' ')).toEqual({ measurements: [], errors: {} });
  });
});

describe('selectMeasuredStructure', () => {
  const underpass = buildStructure();
  const bridge = buildStructure({ type: 'bridge' });

  test('gives a height to the underpass, not to the bridge above it', () => {
    expect(selectMeasuredStructure([bridge, underpass], [buildMeasurement()])).toBe(underpass);
  });

  test('does not choose between two structures that a width can describe', () => {
    expect(selectMeasuredStructure([bridge, underpass], [buildMeasurement({ dimension: 'width' })])).toBeNull();
  });

  test('never chooses a traffic order', () => {
    const trafficOrder = buildStructure({ type: 'other', subtype: 'trafficOrder' });

    expect(selectMeasuredStructure([trafficOrder], [buildMeasurement({ dimension: 'width' })])).toBeNull();
  });
});

describe('watched areas', () => {
  test.each([0, 9_999, 10_000, 75_000])('the route box at %i m covers the next 20 km', (distanceM) => {
    const box = getRouteAheadBox(measureLine([buildPosition(0), buildPosition(100_000)]), distanceM);

    const isCovered = (aheadM) => containsPosition(box, buildPosition(distanceM + aheadM));
    expect([0, 20_000, 31_000].map(isCovered)).toEqual([true, true, false]);
  });

  test('any viewport becomes a box that the API accepts', () => {
    const lng = fc.integer({ min: -400, max: 400 });
    const lat = fc.integer({ min: -90, max: 90 });

    fc.assert(fc.property(fc.tuple(lng, lat, lng, lat), (box) => viewportSchema.safeParse(addAreaMargin(box)).success));
  });
});

test("a block list removes only the blocked author's text", () => {
  const reports = [buildReport({ text: 'Blocked' }), buildReport({ text: 'Kept' })];

  const texts = reports.map((report) => applyBlockList(report, [reports[0].authorId]).text);

  expect(texts).toEqual([null, 'Kept']);
});
