import { assessStructure } from '@gabarit/core/conflicts/severity';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { RoutePlan, RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import type { CheckData } from '@gabarit/routing/check/checkData';
import { checkGeometry, type GraphCheck } from '@gabarit/routing/check/checkGeometry';
import type { RoutingSnapshot } from '@gabarit/routing/hierarchy/hierarchy';
import { Router } from '@gabarit/routing/Router';
import type { RoutingFailure } from '@gabarit/routing/routingFailure';
import { workerData } from 'piscina';
import { encodeLineString } from './encodeLineString';
import { packCoordinates, unpackCoordinates } from './packedCoordinates';

const snapshot: RoutingSnapshot<CheckData> = workerData;
const router = new Router(snapshot);

export interface PlannedRoute extends Pick<
  RoutePlan,
  'distanceM' | 'durationS' | 'snappedPoints' | 'maneuvers' | 'avoidedStructures' | 'warnings'
> {
  packedCoordinates: Float64Array;
  /** The geometry is most of a response, so it is serialized here, off the main thread. */
  geometryJson: Uint8Array;
  graphCheck: GraphCheck;
}

export interface CheckTask {
  packedCoordinates: Float64Array;
  convoy: Convoy | null;
}

export function planRoute(request: RoutePlanRequest): PlannedRoute | RoutingFailure {
  const result = router.planRoute(request);
  if ('code' in result) return result;
  const { coordinates, avoidedStructures, costS, ...route } = result;
  return {
    ...route,
    avoidedStructures: avoidedStructures.map((structure) => ({
      ...structure,
      ...assessStructure(structure, request.convoy),
      source: 'public',
      measurements: [],
      updatedAt: snapshot.extension.builtAt,
    })),
    packedCoordinates: packCoordinates(coordinates),
    geometryJson: encodeLineString(coordinates),
    graphCheck: checkGeometry(snapshot, coordinates, request.convoy),
  };
}

export function checkRoute({ packedCoordinates, convoy }: CheckTask): GraphCheck {
  return checkGeometry(snapshot, unpackCoordinates(packedCoordinates), convoy);
}

/** Does nothing: its completion shows that a worker has loaded. */
export function confirmStart(): void {}
