import { length, lineString, pointToLineDistance } from '@turf/turf';
import { expect, test } from 'vitest';
import { findPasses, indexLine } from '../../src/geometry/indexedLine';
import { getPositionAlong, measureLine, sliceLine } from '../../src/geometry/measuredLine';
import { buildPosition } from '../support/builders';

const CORNER_COORDINATES = [buildPosition(0), buildPosition(1_000), buildPosition(1_000, 1_000)];

test("a line's length equals Turf's", () => {
  const expectedLengthM = length(lineString(CORNER_COORDINATES), { units: 'meters' });
  expect(measureLine(CORNER_COORDINATES).lengthM).toBeCloseTo(expectedLengthM, 6);
});

test("a pass's offset equals Turf's distance to the line", () => {
  const position = buildPosition(980, 400);
  const expectedOffsetM = pointToLineDistance(position, lineString(CORNER_COORDINATES), { units: 'meters' });
  expect(findPasses(indexLine(CORNER_COORDINATES), position, 25)[0].offsetM).toBeCloseTo(expectedOffsetM, 1);
});

test('a distance past the end gives the last vertex', () => {
  expect(getPositionAlong(measureLine(CORNER_COORDINATES), 9_000)).toEqual(CORNER_COORDINATES[2]);
});

test('a slice around a corner has the requested length', () => {
  expect(measureLine(sliceLine(measureLine(CORNER_COORDINATES), 500, 1_200)).lengthM).toBeCloseTo(700, 1);
});

test('many short segments near a position are one pass', () => {
  const line = indexLine(Array.from({ length: 200 }, (_, index) => buildPosition(index * 2)));
  expect(findPasses(line, buildPosition(101, 5), 25).map((pass) => Math.round(pass.distanceAlongM))).toEqual([101]);
});

test('an out-and-back line passes a position twice', () => {
  const line = indexLine([buildPosition(0), buildPosition(1_000), buildPosition(0)]);
  expect(findPasses(line, buildPosition(400, 5), 25).map((pass) => Math.round(pass.distanceAlongM))).toEqual([
    400, 1_600,
  ]);
});

test('a position beyond the radius has no pass', () => {
  expect(findPasses(indexLine(CORNER_COORDINATES), buildPosition(400, 26), 25)).toEqual([]);
});
