import type { RoutePoint } from '../schemas/route';

export interface NumberedPoint extends RoutePoint {
  /** Counts the vias from 1. Null for the start and the end. */
  viaNumber: number | null;
}

/** `points` is in route order, and may lack its start. */
export function numberPoints(points: RoutePoint[]): NumberedPoint[] {
  const firstViaIndex = points.findIndex(({ kind }) => kind === 'via');
  return points.map((point, index) => ({
    ...point,
    viaNumber: point.kind === 'via' ? index - firstViaIndex + 1 : null,
  }));
}
