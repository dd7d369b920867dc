import pLimit from 'p-limit';
import { ApiError } from '../http/ApiError';

type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

function createTaskQueue(name: string, concurrency: number, maxQueueLength: number): TaskQueue {
  const runLimited = pLimit(concurrency);
  return async (task) => {
    if (runLimited.pendingCount >= maxQueueLength) {
      throw new ApiError('SERVICE_UNAVAILABLE', `The ${name} queue is full (${maxQueueLength} requests). Retry later.`);
    }
    return runLimited(task);
  };
}

// bcrypt and sharp run on libuv's four threads. One stays free, because every compressed response needs it too.
export const queueHashTask = createTaskQueue('hashing', 2, 200);
export const queuePhotoTask = createTaskQueue('photo', 1, 50);
