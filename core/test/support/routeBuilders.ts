import { randomUUID } from 'node:crypto';
import { splitRoutePlan } from '../../src/routes/routeGeometry';
import { routeContentSchema } from '../../src/schemas/route';
import { buildRoutePlan } from './builders';

/** The content of a saved route whose points and geometry come from a `POST /route` response. */
export function buildRouteContent(overrides = {}, plan = buildRoutePlan()) {
  const kindsByOrder = { 0: 'start', [plan.snappedPoints.length - 1]: 'end' };
  const points = plan.snappedPoints.map(({ lat, lng }, order) => ({
    id: randomUUID(),
    order,
    kind: kindsByOrder[order] ?? 'via',
    lat,
    lng,
  }));
  return routeContentSchema.parse({
    ...splitRoutePlan(plan).result,
    name: 'Transformer to Redon',
    status: 'saved',
    points,
    convoy: plan.convoy,
    ...overrides,
  });
}

/** A negative `dayCount` gives a time in the past. */
export function getTimestampInDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}
