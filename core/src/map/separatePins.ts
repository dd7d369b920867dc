import type { Position } from '../schemas/geometry';
import { projectPosition, unprojectPixel } from './mercator';

const PIN_HEIGHT_PX = 33;
const OFFSET_STEP_PX = 6;

export interface SizedPin {
  position: Position;
  widthPx: number;
}

/**
 * Moves each pin north or south by the least distance at which it covers no earlier pin. Zooming in cannot separate a
 * bridge from the underpass beneath it, or from a report made on it.
 */
export function separatePins<Item extends SizedPin>(pins: readonly Item[], zoom: number): Item[] {
  const placedPins: { x: number; y: number; widthPx: number }[] = [];
  return pins.map((pin) => {
    const [x, y] = projectPosition(pin.position, zoom);
    const columnPins = placedPins.filter((other) => Math.abs(other.x - x) < (other.widthPx + pin.widthPx) / 2);
    let offsetPx = 0;
    while (columnPins.some((other) => Math.abs(other.y - y - offsetPx) < PIN_HEIGHT_PX)) {
      offsetPx = offsetPx > 0 ? -offsetPx : OFFSET_STEP_PX - offsetPx;
    }
    placedPins.push({ x, y: y + offsetPx, widthPx: pin.widthPx });
    return offsetPx === 0 ? pin : { ...pin, position: unprojectPixel([x, y + offsetPx], zoom) };
  });
}
