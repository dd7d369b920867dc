import { availableParallelism } from 'node:os';
import type { RouteCheckRequest } from '@gabarit/core/schemas/routeCheck';
import type { RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import { readActiveVersion, readSnapshot } from '@gabarit/routing/snapshot/snapshotStore';
import { serializeError, type Logger } from '../config/logger';
import { ApiError } from '../http/ApiError';
import { packCoordinates } from './packedCoordinates';
import { startWorkerPool, type TaskContext, type WorkerPool } from './workerPool';

const WORKER_URL = new URL('./worker.js', import.meta.url);
const POLL_INTERVAL_MS = 1_000;
const TASK_TIMEOUT_MS = 20_000;
const QUEUE_LENGTH_PER_WORKER = 64;
/** One core is left to the main thread, which can feed only about this many workers. */
const MAX_DEFAULT_WORKER_COUNT = 4;

export interface RoutingEngine {
  /** Whether a graph snapshot is loaded. */
  isReady(): boolean;
  /** Returns a `RoutePlan` as JSON, in `context.encoding`. */
  planRoute(request: RoutePlanRequest, context: TaskContext): Promise<Uint8Array>;
  /** Returns a `RouteCheck` as JSON, in `context.encoding`. */
  checkRoute(request: RouteCheckRequest, context: TaskContext): Promise<Uint8Array>;
  /** Switches to the active snapshot now, instead of at the next poll. */
  reloadSnapshot(): Promise<void>;
  close(): Promise<void>;
}

export interface RoutingEngineOptions {
  dataDirectory: string;
  logger: Logger;
  workerCount?: number;
}

function createUncoveredGeometryError(): ApiError {
  const message = 'Expected [longitude, latitude] positions inside the area of the imported roads';
  return new ApiError('INVALID_INPUT', `geometry: ${message}`, { issues: [{ parameter: 'geometry', message }] });
}

export async function createRoutingEngine({
  dataDirectory,
  logger,
  workerCount = Math.min(Math.max(availableParallelism() - 1, 1), MAX_DEFAULT_WORKER_COUNT),
}: RoutingEngineOptions): Promise<RoutingEngine> {
  const poolOptions = {
    logger,
    workerUrl: WORKER_URL,
    workerCount,
    maxQueueLength: workerCount * QUEUE_LENGTH_PER_WORKER,
    taskTimeoutMs: TASK_TIMEOUT_MS,
  };
  let pool: WorkerPool | undefined;
  let attemptedVersion: string | null = null;
  let pendingReload = Promise.resolve();

  /** A snapshot that fails to load is reported once, and the previous one keeps serving. */
  async function switchToActiveSnapshot(): Promise<void> {
    const version = await readActiveVersion(dataDirectory);
    if (version === null || version === attemptedVersion) return;
    attemptedVersion = version;
    const previousPool = pool;
    pool = await startWorkerPool(await readSnapshot(dataDirectory, version), poolOptions);
    logger.info('Road graph loaded', { version, workerCount });
    await previousPool?.close();
  }

  function reloadSnapshot(): Promise<void> {
    pendingReload = pendingReload.then(switchToActiveSnapshot).catch((error: unknown) => {
      logger.error('The active road graph could not be loaded', { error: serializeError(error) });
    });
    return pendingReload;
  }

  function getPool(): WorkerPool {
    if (!pool) throw new ApiError('SERVICE_UNAVAILABLE', 'No road graph is loaded. Run "npm run import:roads".');
    return pool;
  }

  await reloadSnapshot();
  const pollTimer = setInterval(reloadSnapshot, POLL_INTERVAL_MS).unref();

  return {
    isReady: () => pool !== undefined,
    async planRoute(request, context) {
      const result = await getPool().runTask('planRoute', request, context);
      if ('code' in result) throw new ApiError(result.code, result.message, { pointIndex: result.pointIndex });
      return result;
    },
    async checkRoute({ geometry, convoy }, context) {
      const input = { packedCoordinates: packCoordinates(geometry.coordinates), convoy };
      const checkJson = await getPool().runTask('checkRoute', input, context);
      if (!checkJson) throw createUncoveredGeometryError();
      return checkJson;
    },
    reloadSnapshot,
    async close() {
      clearInterval(pollTimer);
      await pendingReload;
      await pool?.close();
    },
  };
}
