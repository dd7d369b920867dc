import type { Position } from '../schemas/geometry';
import { getBearingDeg, getDistanceM } from './distance';
import { interpolatePosition, projectOntoSegment } from './segment';

/** A line of two or more vertices, with the distance from its start to each. */
export interface MeasuredLine {
  coordinates: readonly Position[];
  distancesAlongM: Float64Array;
  lengthM: number;
}

export interface LineProjection {
  segmentIndex: number;
  distanceAlongM: number;
  offsetM: number;
}

export function measureLine(coordinates: readonly Position[]): MeasuredLine {
  const distancesAlongM = new Float64Array(coordinates.length);
  for (let index = 1; index < coordinates.length; index++) {
    distancesAlongM[index] = distancesAlongM[index - 1] + getDistanceM(coordinates[index - 1], coordinates[index]);
  }
  return { coordinates, distancesAlongM, lengthM: distancesAlongM[coordinates.length - 1] };
}

/** The segment that contains `distanceAlongM`; the first or the last for a distance outside the line. */
export function findSegmentIndex(line: MeasuredLine, distanceAlongM: number): number {
  let lowIndex = 0;
  let highIndex = line.coordinates.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (line.distancesAlongM[middleIndex] <= distanceAlongM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

export function getPositionAlong(line: MeasuredLine, distanceAlongM: number): Position {
  const index = findSegmentIndex(line, distanceAlongM);
  const segmentLengthM = line.distancesAlongM[index + 1] - line.distancesAlongM[index];
  const ratio = segmentLengthM === 0 ? 0 : (distanceAlongM - line.distancesAlongM[index]) / segmentLengthM;
  return interpolatePosition(line.coordinates[index], line.coordinates[index + 1], Math.max(0, Math.min(1, ratio)));
}

export function getBearingAlongDeg(line: MeasuredLine, distanceAlongM: number): number {
  const index = findSegmentIndex(line, distanceAlongM);
  return getBearingDeg(line.coordinates[index], line.coordinates[index + 1]);
}

export function sliceLine(line: MeasuredLine, startDistanceM: number, endDistanceM: number): Position[] {
  const innerVertices = line.coordinates.slice(
    findSegmentIndex(line, startDistanceM) + 1,
    findSegmentIndex(line, endDistanceM) + 1,
  );
  return [getPositionAlong(line, startDistanceM), ...innerVertices, getPositionAlong(line, endDistanceM)];
}

export function projectOntoLineSegment(line: MeasuredLine, segmentIndex: number, position: Position): LineProjection {
  const { coordinates, distancesAlongM } = line;
  const { ratio, offsetM } = projectOntoSegment(position, coordinates[segmentIndex], coordinates[segmentIndex + 1]);
  const segmentLengthM = distancesAlongM[segmentIndex + 1] - distancesAlongM[segmentIndex];
  return { segmentIndex, offsetM, distanceAlongM: distancesAlongM[segmentIndex] + ratio * segmentLengthM };
}
