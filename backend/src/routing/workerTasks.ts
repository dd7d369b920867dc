import { setImmediate } from 'node:timers/promises';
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
import { createBodyStream, finishBody, type ContentEncoding } from './responseBody';

const snapshot: RoutingSnapshot<CheckData> = workerData;
const router = new Router(snapshot);

interface Task<Input> {
  input: Input;
  encoding: ContentEncoding;
  recordPort: MessagePort;
}

interface CheckInput {
  packedCoordinates: Float64Array;
  convoy: Convoy | null;
}

/** Returns a `RoutePlan` as encoded JSON. */
export async function planRoute({
  input,
  encoding,
  recordPort,
}: Task<RoutePlanRequest>): Promise<Uint8Array | RoutingFailure> {
  const result = router.planRoute(input);
  if ('code' in result) return result;
  const { coordinates, costS, findAvoidedStructures, ...route } = result;
  const bodyStream = createBodyStream(encoding);
  bodyStream.write(Buffer.concat([Buffer.from('{"geometry":'), encodeLineString(coordinates), Buffer.from(',')]));

  const graphCheck = checkGeometry(snapshot, coordinates, input.convoy);
  // The query leaves first, and PostgreSQL runs it while this thread searches the direct route.
  const [check, avoidedRecords] = await Promise.all([
    completeRouteCheck(graphCheck, input.convoy, createPortRecordReader(recordPort)),
    setImmediate().then(findAvoidedStructures),
  ]);
  const avoidedStructures = avoidedRecords.map((structure) => ({
    ...structure,
    ...assessStructure(structure, input.convoy),
    source: 'public' as const,
    measurements: [],
    updatedAt: snapshot.extension.builtAt,
  }));
  const warnings = [...route.warnings, ...check.warnings].sort(compareRouteOrder);
  const plan: Omit<RoutePlan, 'geometry'> = { ...route, avoidedStructures, ...check, warnings };
  // The stream already has the object's opening brace.
  return finishBody(bodyStream, JSON.stringify(plan).slice(1));
}

/** Returns a `RouteCheck` as encoded JSON, or null for a geometry outside the area of the imported roads. */
export async function checkRoute({ input, encoding, recordPort }: Task<CheckInput>): Promise<Uint8Array | null> {
  const coordinates = unpackCoordinates(input.packedCoordinates);
  if (!isGeometryCovered(snapshot, coordinates)) return null;
  const graphCheck = checkGeometry(snapshot, coordinates, input.convoy);
  const check = await completeRouteCheck(graphCheck, input.convoy, createPortRecordReader(recordPort));
  return finishBody(createBodyStream(encoding), JSON.stringify(check));
}

/** Does nothing: its completion shows that a worker has loaded. */
export function confirmStart(): void {}
