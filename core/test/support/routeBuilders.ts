import { randomUUID } from 'node:crypto';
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
    ...plan,
    name: 'Transformer to Redon',
    status: 'saved',
    points,
    routedConvoy: plan.convoy,
    distanceM: Math.round(plan.distanceM),
    durationS: Math.round(plan.durationS),
    ...overrides,
  });
}

/** A negative `dayCount` gives a time in the past. */
export function getTimestampInDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}
