import { createDetour, getPlannedProgressM, type Detour } from '@gabarit/core/guidance/detour';
import {
  buildRejoinPoints,
  listRejoinTargetsM,
  selectRejoinCandidate,
  startsAtVehicle,
} from '@gabarit/core/guidance/rejoin';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import { routePlanSchema, type RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import type { ApiClient } from '../api/apiClient';
import type { TripSnapshot } from './tripSnapshot';

/** A later answer starts too far behind the vehicle. */
const REQUEST_TIMEOUT_MS = 10_000;

/** A checked way back onto the planned route from `fix`, or null if the API gives none. */
export async function fetchDetour(api: ApiClient, snapshot: TripSnapshot, fix: LocationFix): Promise<Detour | null> {
  const { trip, plannedRoute, detour, state } = snapshot;
  const leftAtM = getPlannedProgressM(plannedRoute, detour, state);
  const results = await Promise.allSettled(
    listRejoinTargetsM(plannedRoute, leftAtM, fix).map(async (targetDistanceAlongM) => {
      const request: RoutePlanRequest = {
        points: buildRejoinPoints(plannedRoute.line, fix, state.motion.headingDeg, targetDistanceAlongM),
        convoy: trip.plan.convoy,
        // A permit to pass a signed limit holds on the planned route only.
        avoidConflicts: true,
        avoidLocations: trip.avoidLocations,
      };
      const response = await api.post('/route', request, { timeout: REQUEST_TIMEOUT_MS });
      return { targetDistanceAlongM, plan: routePlanSchema.parse(response) };
    }),
  );
  const candidates = results
    .filter((result) => result.status === 'fulfilled')
    .map(({ value }) => value)
    .filter(({ plan }) => startsAtVehicle(plan, fix));
  const candidate = selectRejoinCandidate(plannedRoute.line, candidates);
  return candidate && createDetour(plannedRoute, candidate, leftAtM);
}
