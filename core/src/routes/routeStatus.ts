import type { RouteContent, RouteStatus } from '../schemas/route';

export const ARCHIVE_DELAY_DAYS = 7;
const ARCHIVE_DELAY_MS = ARCHIVE_DELAY_DAYS * 86_400_000;

export type RouteSchedule = Pick<RouteContent, 'status' | 'departureAt'>;

export function isFutureDeparture(departureAt: string, nowMs: number): boolean {
  return Date.parse(departureAt) > nowMs;
}

/** The status at `nowMs`. The phone and the server both derive it, so a route is archived offline too. */
export function getRouteStatus({ status, departureAt }: RouteSchedule, nowMs: number): RouteStatus {
  if (departureAt === null) return status === 'draft' ? 'draft' : 'saved';
  if (Date.parse(departureAt) + ARCHIVE_DELAY_MS <= nowMs) return 'archived';
  return status !== 'draft' && isFutureDeparture(departureAt, nowMs) ? 'scheduled' : status;
}

/** Setting a date also saves a draft. Clearing it returns the route to `saved`. */
export function createSchedule(departureAt: string | null): RouteSchedule {
  return { status: departureAt === null ? 'saved' : 'scheduled', departureAt };
}
