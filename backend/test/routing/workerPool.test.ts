import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../src/config/logger';
import { startWorkerPool } from '../../src/routing/workerPool';

async function startFaultyPool(taskTimeoutMs) {
  const workerUrl = new URL('../support/faultyWorker.mjs', import.meta.url);
  const options = { logger: createLogger('error'), workerUrl, workerCount: 1, maxQueueLength: 8, taskTimeoutMs };
  const pool = await startWorkerPool({}, options);
  onTestFinished(() => pool.close());
  return pool;
}

test('a crashed worker fails its own task, and its replacement runs the queued one', async () => {
  const pool = await startFaultyPool(25_000);

  const results = await Promise.allSettled([
    pool.runTask('exitThread', null, {}),
    pool.runTask('confirmStart', null, {}),
  ]);

  expect(results).toMatchObject([{ reason: { status: 503 } }, { value: 'started' }]);
});

test('a task that never ends gets a 503', async () => {
  const pool = await startFaultyPool(50);

  await expect(pool.runTask('blockThread', null, {})).rejects.toMatchObject({ status: 503 });
});
