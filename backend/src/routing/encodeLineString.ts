// JSON.stringify searches for the shortest digits of each number, which takes as long as finding the route. A route's
// coordinates are multiples of 1e-7 degrees, so their digits are simply those of an integer.
import type { Position } from '@gabarit/core/schemas/geometry';
import { COORDINATE_UNITS_PER_DEGREE } from '@gabarit/routing/graph/edgeGeometry';

const PREFIX = '{"type":"LineString","coordinates":[';
const SUFFIX = ']}';
const MAX_POSITION_LENGTH = '[-180.0000000,-90.0000000],'.length;
const FRACTION_DIGIT_COUNT = Math.log10(COORDINATE_UNITS_PER_DEGREE);
const [ZERO, MINUS, POINT, COMMA, OPENING_BRACKET, CLOSING_BRACKET] = Buffer.from('0-.,[]');

/** A GeoJSON LineString as UTF-8, with seven decimals. */
export function encodeLineString(coordinates: Position[]): Uint8Array {
  const bytes = Buffer.alloc(PREFIX.length + coordinates.length * MAX_POSITION_LENGTH + SUFFIX.length);
  let offset = bytes.write(PREFIX);
  for (let index = 0; index < coordinates.length; index++) {
    if (index > 0) bytes[offset++] = COMMA;
    bytes[offset++] = OPENING_BRACKET;
    offset = writeDegrees(bytes, offset, coordinates[index][0]);
    bytes[offset++] = COMMA;
    offset = writeDegrees(bytes, offset, coordinates[index][1]);
    bytes[offset++] = CLOSING_BRACKET;
  }
  return bytes.subarray(0, offset + bytes.write(SUFFIX, offset));
}

/** Returns the offset after the number. */
function writeDegrees(bytes: Uint8Array, startOffset: number, degrees: number): number {
  const units = Math.round(Math.abs(degrees) * COORDINATE_UNITS_PER_DEGREE);
  const wholeDegrees = Math.floor(units / COORDINATE_UNITS_PER_DEGREE);
  const wholeDigitCount = 1 + Number(wholeDegrees >= 10) + Number(wholeDegrees >= 100);
  let offset = startOffset;
  if (degrees < 0) bytes[offset++] = MINUS;
  offset = writeDigits(bytes, offset, wholeDegrees, wholeDigitCount);
  bytes[offset++] = POINT;
  return writeDigits(bytes, offset, units, FRACTION_DIGIT_COUNT);
}

/** Writes the last `digitCount` digits of a 32-bit integer, and returns the offset after them. */
function writeDigits(bytes: Uint8Array, offset: number, value: number, digitCount: number): number {
  let remainder = value | 0;
  for (let index = offset + digitCount - 1; index >= offset; index--) {
    bytes[index] = ZERO + (remainder % 10);
    remainder = (remainder / 10) | 0;
  }
  return offset + digitCount;
}
