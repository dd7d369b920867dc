import { offsetPosition } from '@gabarit/core/geometry/distance';
import type { Position } from '@gabarit/core/schemas/geometry';

/** An offset from the center of the region. */
export type LocalPoint = [eastM: number, northM: number];

const REGION_CENTER: Position = [-0.95, 47.75];

export function locatePoint([eastM, northM]: LocalPoint): Position {
  return offsetPosition(REGION_CENTER, eastM, northM);
}
