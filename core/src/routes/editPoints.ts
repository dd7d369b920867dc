// Invariant: a list of points holds at most one start, first, and at most one end, last, and `order` runs from 0.
import type { LatLng } from '../schemas/geometry';
import type { RoutePoint } from '../schemas/route';
import { MAX_VIA_COUNT } from '../schemas/routePlan';
import { findNearestLegIndex, type RouteShape } from './nearestLeg';

export type EndpointKind = 'start' | 'end';

const OPPOSITE_KINDS = { start: 'end', via: 'via', end: 'start' } as const;

/** Restores the invariant, keeping the vias in their sequence. */
function normalizePoints(points: RoutePoint[]): RoutePoint[] {
  return (['start', 'via', 'end'] as const)
    .flatMap((kind) => points.filter((point) => point.kind === kind))
    .map((point, order) => ({ ...point, order }));
}

/** The kind that the next added point gets. */
export function getNextPointKind(points: RoutePoint[]): RoutePoint['kind'] {
  if (points.at(0)?.kind !== 'start') return 'start';
  return points.at(-1)?.kind === 'end' ? 'via' : 'end';
}

export function hasStartAndEnd(points: RoutePoint[]): boolean {
  return getNextPointKind(points) === 'via';
}

export function canAddPoint(points: RoutePoint[]): boolean {
  return !hasStartAndEnd(points) || points.length - 2 < MAX_VIA_COUNT;
}

/** Adds the missing start, else the missing end, else a via in the nearest leg. */
export function addPoint(route: RouteShape, id: string, location: LatLng): RoutePoint[] {
  const { points } = route;
  const kind = getNextPointKind(points);
  const order = kind === 'via' ? findNearestLegIndex(route, location) + 1 : 0;
  const point: RoutePoint = { id, kind, order, label: null, lat: location.lat, lng: location.lng };
  return normalizePoints([...points.slice(0, order), point, ...points.slice(order)]);
}

export function updatePoint(
  points: RoutePoint[],
  pointId: string,
  changes: LatLng | Pick<RoutePoint, 'label'>,
): RoutePoint[] {
  return points.map((point) => (point.id === pointId ? { ...point, ...changes } : point));
}

/** A deleted start or end leaves its role open for the next added point. */
export function deletePoint(points: RoutePoint[], pointId: string): RoutePoint[] {
  return normalizePoints(points.filter(({ id }) => id !== pointId));
}

/** Moves a via to `viaIndex`, counted among the vias from 0. */
export function reorderVia(points: RoutePoint[], pointId: string, viaIndex: number): RoutePoint[] {
  const movedVias = points.filter(({ id, kind }) => kind === 'via' && id === pointId);
  const vias = points.filter(({ id, kind }) => kind === 'via' && id !== pointId);
  vias.splice(Math.max(0, viaIndex), 0, ...movedVias);
  return normalizePoints([...points.filter(({ kind }) => kind !== 'via'), ...vias]);
}

/** Makes a point the start or the end. The point that had this kind takes the other's former kind, so none is lost. */
export function setEndpoint(points: RoutePoint[], pointId: string, kind: EndpointKind): RoutePoint[] {
  const formerKind = points.find(({ id }) => id === pointId)?.kind ?? kind;
  return normalizePoints(
    points.map((point) => {
      if (point.id === pointId) return { ...point, kind };
      return point.kind === kind ? { ...point, kind: formerKind } : point;
    }),
  );
}

/** Exchanges the start and the end, and reverses the vias. */
export function reversePoints(points: RoutePoint[]): RoutePoint[] {
  return normalizePoints(points.map((point) => ({ ...point, kind: OPPOSITE_KINDS[point.kind] })).reverse());
}
