import type { MessagePort } from 'node:worker_threads';
import { assessStructure } from '@gabarit/core/conflicts/severity';
import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { RoutePlan, RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import type { CheckData } from '@gabarit/routing/check/checkData';
import { checkGeometry, isGeometryCovered } from '@gabarit/routing/check/checkGeometry';
import type { RoutingSnapshot } from '@gabarit/routing/hierarchy/hierarchy';
import { Router } from '@gabarit/routing/Router';
import type { RoutingFailure } from '@gabarit/routing/routingFailure';
import { workerData } from 'piscina';
import { completeRouteCheck } from '../services/routeCheckService';
import { encodeLineString } from './encodeLineString';
import { unpackCoordinates } from './packedCoordinates';
import { createPortRecordReader } from './recordChannel';

const snapshot: RoutingSnapshot<CheckData> = workerData;
const router = new Router(snapshot);

interface Task<Input> {
  input: Input;
  recordPort: MessagePort;
}

interface CheckInput {
  packedCoordinates: Float64Array;
  convoy: Convoy | null;
}

/** Returns a `RoutePlan` as UTF-8 JSON. */
export async function planRoute({ input, recordPort }: Task<RoutePlanRequest>): Promise<Uint8Array | RoutingFailure> {
  const result = router.planRoute(input);
  if ('code' in result) return result;
  const { coordinates, costS, ...route } = result;
  const graphCheck = checkGeometry(snapshot, coordinates, input.convoy);
  const pendingCheck = completeRouteCheck(graphCheck, input.convoy, createPortRecordReader(recordPort));
  // Runs while the check waits for the database.
  const geometryJson = encodeLineString(coordinates);
  const check = await pendingCheck;
  const avoidedStructures = route.avoidedStructures.map((structure) => ({
    ...structure,
    ...assessStructure(structure, input.convoy),
    source: 'public' as const,
    measurements: [],
    updatedAt: snapshot.extension.builtAt,
  }));
  const warnings = [...route.warnings, ...check.warnings].sort(compareRouteOrder);
  return serializePlan({ ...route, avoidedStructures, ...check, warnings }, geometryJson);
}

function serializePlan(plan: Omit<RoutePlan, 'geometry'>, geometryJson: Uint8Array): Uint8Array {
  const openObject = Buffer.from(JSON.stringify(plan)).subarray(0, -1);
  return Buffer.concat([openObject, Buffer.from(',"geometry":'), geometryJson, Buffer.from('}')]);
}

/** Returns a `RouteCheck` as UTF-8 JSON, or null for a geometry outside the area of the imported roads. */
export async function checkRoute({ input, recordPort }: Task<CheckInput>): Promise<Uint8Array | null> {
  const coordinates = unpackCoordinates(input.packedCoordinates);
  if (!isGeometryCovered(snapshot, coordinates)) return null;
  const graphCheck = checkGeometry(snapshot, coordinates, input.convoy);
  const check = await completeRouteCheck(graphCheck, input.convoy, createPortRecordReader(recordPort));
  return Buffer.from(JSON.stringify(check));
}

/** Does nothing: its completion shows that a worker has loaded. */
export function confirmStart(): void {}
