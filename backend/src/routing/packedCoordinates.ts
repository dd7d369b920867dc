import type { Position } from '@gabarit/core/schemas/geometry';

/** A flat array crosses a thread boundary as one copy, where an array of positions is cloned one by one. */
export function packCoordinates(coordinates: Position[]): Float64Array {
  const values = new Float64Array(2 * coordinates.length);
  coordinates.forEach((position, index) => {
    values[2 * index] = position[0];
    values[2 * index + 1] = position[1];
  });
  return values;
}

export function unpackCoordinates(values: Float64Array): Position[] {
  const coordinates: Position[] = [];
  for (let index = 0; index < values.length; index += 2) coordinates.push([values[index], values[index + 1]]);
  return coordinates;
}
