import { describe, expect, test } from 'vitest';
import { assessStructure } from '../../src/conflicts/severity';
import { buildMeasurement, buildStructure, TEST_CONVOY } from '../support/builders';

function getAssessment(structureFields, convoyFields = {}) {
  return assessStructure(buildStructure(structureFields), { ...TEST_CONVOY, ...convoyFields });
}

describe('public limits', () => {
  test.each([
    [4.3, 'red'],
    [4.499, 'red'],
    [4.5, 'amber'],
    [4.6, 'amber'],
    [4.61, 'none'],
  ])('a %s m clearance is %s for a 4.50 m convoy', (maxHeightM, expectedSeverity) => {
    expect(getAssessment({ maxHeightM }).severity).toBe(expectedSeverity);
  });

  test.each([
    [20, 'red'],
    [60, 'amber'],
    [62, 'amber'],
    [120, 'none'],
  ])('a %s t bridge is %s for a 60 t convoy', (maxWeightT, expectedSeverity) => {
    expect(getAssessment({ type: 'bridge', maxWeightT }).severity).toBe(expectedSeverity);
  });

  test('a margin of exactly 0.10 m is amber despite floating-point error', () => {
    expect(getAssessment({ maxHeightM: 4.4 }, { heightM: 4.3 }).margins).toMatchObject([
      { margin: 0.1, severity: 'amber' },
    ]);
  });

  test('a convoy dimension is rounded up to the centimeter', () => {
    expect(getAssessment({ maxHeightM: 4.3 }, { heightM: 4.301 }).severity).toBe('red');
  });

  test('an axle limit below the mean axle load is red', () => {
    expect(getAssessment({ type: 'bridge', maxAxleLoadT: 9 }).severity).toBe('red');
  });

  test('the worst margin comes first', () => {
    const { margins } = getAssessment({ maxHeightM: 5, maxWidthM: 3.55, maxLengthM: 18 });
    expect(margins.map((margin) => margin.dimension)).toEqual(['length', 'width', 'height']);
  });
});

describe('missing limits', () => {
  test('an underpass without a height is unknown', () => {
    expect(getAssessment({}).severity).toBe('unknown');
  });

  test('a bridge without a limit is no conflict', () => {
    expect(getAssessment({ type: 'bridge' }).severity).toBe('none');
  });

  test.each([
    [4.3, 'red'],
    [3, 'amber'],
  ])('for a %s m convoy, a clearance known only to be below 4.30 m is %s', (heightM, expectedSeverity) => {
    expect(getAssessment({ isBelowSigningHeight: true }, { heightM }).severity).toBe(expectedSeverity);
  });
});

describe('lane heights', () => {
  test.each([
    [[4.2, 4.8], [1]],
    [
      [2, 2, null],
      [1, 2],
    ],
  ])('lanes of %j are amber and name lanes %j', (laneHeightsM, failingLanes) => {
    expect(getAssessment({ laneHeightsM })).toMatchObject({ severity: 'amber', margins: [{ failingLanes }] });
  });

  test('a structure whose lanes all fail is red', () => {
    expect(getAssessment({ laneHeightsM: [4.2, 4.4] }).severity).toBe('red');
  });
});

describe('community measurements', () => {
  test('a lower measurement worsens the severity and carries its method', () => {
    const assessment = getAssessment({ maxHeightM: 5, measurements: [buildMeasurement({ valueM: 4.4 })] });
    expect(assessment.margins[0]).toMatchObject({ severity: 'red', measurementMethod: 'laser' });
  });

  test.each([
    [4.3, 'red'],
    [null, 'unknown'],
  ])('a higher measurement leaves a public limit of %s %s', (maxHeightM, expectedSeverity) => {
    expect(getAssessment({ maxHeightM, measurements: [buildMeasurement({ valueM: 6 })] }).severity).toBe(
      expectedSeverity,
    );
  });
});
