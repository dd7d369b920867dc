// The pure transitions of a trip. `ActiveTrip` adds their effects.
import { indexLine, type IndexedLine } from '@gabarit/core/geometry/indexedLine';
import { announceChanges } from '@gabarit/core/guidance/checkChanges';
import { returnToPlannedRoute, type Detour } from '@gabarit/core/guidance/detour';
import type { GuidanceEvent } from '@gabarit/core/guidance/guidanceEvent';
import { prepareGuidanceRoute, type GuidanceRoute, type PlannedRoute } from '@gabarit/core/guidance/guidanceRoute';
import { INITIAL_GUIDANCE_STATE, type GuidanceState } from '@gabarit/core/guidance/guidanceState';
import { applyLiveReports } from '@gabarit/core/guidance/liveReports';
import type { AlertDistances } from '@gabarit/core/guidance/structureCues';
import { updateGuidanceState } from '@gabarit/core/guidance/updateGuidanceState';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import type { Passage } from '@gabarit/core/schemas/passage';
import type { Report } from '@gabarit/core/schemas/report';
import { randomUUID } from 'expo-crypto';
import { listDistinctReports, type StoredTrip } from './tripStorage';

export interface TripSnapshot extends StoredTrip {
  plannedRoute: PlannedRoute;
  /** The route being followed, with the live reports: the detour's if there is one, else the planned one. */
  route: GuidanceRoute;
}

export interface TripUpdate {
  snapshot: TripSnapshot;
  events: GuidanceEvent[];
}

function prepareRoute(
  { trip, detour, reports }: StoredTrip,
  line: IndexedLine,
  distances: AlertDistances,
): GuidanceRoute {
  return prepareGuidanceRoute(applyLiveReports(detour?.plan ?? trip.plan, line, reports), distances, line);
}

export function createSnapshot(storedTrip: StoredTrip, alertDistances: AlertDistances): TripSnapshot {
  const { trip, detour } = storedTrip;
  const plannedRoute = { plan: trip.plan, line: indexLine(trip.plan.geometry.coordinates) };
  const line = detour ? indexLine(detour.plan.geometry.coordinates) : plannedRoute.line;
  return { ...storedTrip, plannedRoute, route: prepareRoute(storedTrip, line, alertDistances) };
}

function switchGeometry(snapshot: TripSnapshot, detour: Detour | null, state: GuidanceState): TripSnapshot {
  const detourReports = detour?.plan.reports.filter(({ distanceAlongM }) => distanceAlongM <= detour.lengthM) ?? [];
  const reports = listDistinctReports([...detourReports, ...snapshot.reports]);
  const switchedSnapshot = { ...snapshot, geometryId: randomUUID(), detour, state, reports };
  const line = detour ? indexLine(detour.plan.geometry.coordinates) : snapshot.plannedRoute.line;
  return { ...switchedSnapshot, route: prepareRoute(switchedSnapshot, line, snapshot.route.alertDistances) };
}

export function applyDetour(snapshot: TripSnapshot, detour: Detour): TripSnapshot {
  const { lastFix, motion } = snapshot.state;
  return switchGeometry(snapshot, detour, { ...INITIAL_GUIDANCE_STATE, lastFix, motion });
}

export function applyAlertDistances(snapshot: TripSnapshot, alertDistances: AlertDistances): TripSnapshot {
  return { ...snapshot, route: prepareGuidanceRoute(snapshot.route.plan, alertDistances, snapshot.route.line) };
}

export function applyReports(snapshot: TripSnapshot, nearbyReports: Report[]): TripUpdate {
  const { line, alertDistances, plan: previousPlan } = snapshot.route;
  const route = prepareRoute({ ...snapshot, reports: nearbyReports }, line, alertDistances);
  return {
    snapshot: { ...snapshot, route, reports: listDistinctReports(route.plan.reports) },
    events: announceChanges(route, previousPlan, snapshot.state.distanceAlongM),
  };
}

/** A prescription's limit is checked like a structure, but has no history of its own. */
function appendPassages({ trip, passages }: TripSnapshot, events: GuidanceEvent[]): Passage[] {
  const newPassages = events
    .filter((event) => event.type === 'structurePassed')
    .filter(({ structure }) => trip.role !== 'survey' && structure.subtype !== 'prescription')
    .map(({ structure, timestampMs }) => ({
      id: randomUUID(),
      structureId: structure.id,
      passedAt: new Date(timestampMs).toISOString(),
      convoy: trip.plan.convoy,
      direction: structure.direction,
    }));
  return newPassages.length === 0 ? passages : [...passages, ...newPassages];
}

export function applyFixes(previous: TripSnapshot, fixes: LocationFix[]): TripUpdate {
  const { state, events } = updateGuidanceState(previous.route, previous.state, fixes);
  const snapshot = { ...previous, state, passages: appendPassages(previous, events) };
  const { detour } = snapshot;
  if (!detour) return { snapshot, events };

  const plannedUpdate = returnToPlannedRoute(snapshot.plannedRoute, detour, state);
  if (plannedUpdate)
    return { snapshot: switchGeometry(snapshot, null, plannedUpdate.state), events: plannedUpdate.events };
  const hasEndedDetour =
    previous.state.furthestDistanceAlongM <= detour.lengthM && state.furthestDistanceAlongM > detour.lengthM;
  return { snapshot, events: hasEndedDetour ? [{ type: 'backOnRoute', skippedDistanceM: 0 }, ...events] : events };
}
