import type { RoutingSnapshot } from '@gabarit/routing/hierarchy/hierarchy';
import { Piscina } from 'piscina';
import { serializeError, type Logger } from '../config/logger';
import { ApiError, createUnavailableError } from '../http/ApiError';
import type { CorridorRecordReader } from '../repositories/routeCheckRepository';
import { runWithRecordPort } from './recordChannel';
import type { ContentEncoding } from './responseBody';
import type * as tasks from './workerTasks';

/** Large enough for a route's short-lived objects to die before a garbage collection copies them. */
const YOUNG_GENERATION_SIZE_MB = 96;

type Tasks = Omit<typeof tasks, 'confirmStart'>;

export interface TaskContext {
  encoding: ContentEncoding;
  readRecords: CorridorRecordReader;
}

export interface WorkerPool {
  runTask<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0]['input'],
    context: TaskContext,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Finishes the accepted tasks first. */
  close(): Promise<void>;
}

export interface WorkerPoolOptions {
  logger: Logger;
  workerUrl: URL;
  workerCount: number;
  maxQueueLength: number;
  /** Includes the time in the queue. A worker that exceeds it is replaced. */
  taskTimeoutMs: number;
}

/** As opposed to an error that the task threw. Piscina gives a thread's exit no error code. */
function isWorkerCrash(error: unknown): boolean {
  const { code, message } = error as NodeJS.ErrnoException;
  return code === 'ERR_WORKER_OUT_OF_MEMORY' || message.startsWith('worker exited');
}

/** The workers share the snapshot's memory. One that crashes fails only its own task, and is replaced. */
export async function startWorkerPool(
  snapshot: RoutingSnapshot,
  { logger, workerUrl, workerCount, maxQueueLength, taskTimeoutMs }: WorkerPoolOptions,
): Promise<WorkerPool> {
  const pool = new Piscina({
    filename: workerUrl.href,
    name: 'confirmStart',
    workerData: snapshot,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  pool.on('error', (error) => logger.error('A routing worker failed', { error: serializeError(error) }));
  try {
    await pool.run(undefined);
  } catch (error) {
    await pool.destroy();
    throw error;
  }

  return {
    async runTask(name, input, { encoding, readRecords }) {
      if (pool.queueSize >= maxQueueLength) {
        throw new ApiError(
          'SERVICE_UNAVAILABLE',
          `The routing queue is full (${maxQueueLength} requests). Retry later.`,
        );
      }
      const signal = AbortSignal.timeout(taskTimeoutMs);
      try {
        return await runWithRecordPort(readRecords, (recordPort) =>
          pool.run({ input, encoding, recordPort }, { name, signal, transferList: [recordPort] }),
        );
      } catch (error) {
        if (signal.aborted) throw new ApiError('SERVICE_UNAVAILABLE', `Routing took more than ${taskTimeoutMs} ms`);
        throw isWorkerCrash(error) ? createUnavailableError('A routing worker crashed', error) : error;
      }
    },
    close: () => pool.close(),
  };
}
