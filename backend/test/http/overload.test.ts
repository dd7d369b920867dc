import { expect, test } from 'vitest';
import { MAX_WAITING_QUERY_COUNT } from '../../src/middlewares/overloadMiddleware';
import { startTestApi } from '../support/testApi';

const { database, createUser } = await startTestApi();
const { client } = await createUser();

async function runWithFullQueue(operation) {
  const connections = await Promise.all(Array.from({ length: database.options.max }, () => database.connect()));
  const queries = Array.from({ length: MAX_WAITING_QUERY_COUNT }, () => database.query('SELECT 1'));
  const result = await operation();
  for (const connection of connections) connection.release();
  await Promise.all(queries);
  return result;
}

test("a request is refused without waiting while the database's queue is full", async () => {
  const response = await runWithFullQueue(() => client.get('/me'));

  expect(response).toMatchObject({ status: 503, body: { error: { message: expect.stringContaining('waiting') } } });
});

test('requests succeed again once the queue has drained', async () => {
  await runWithFullQueue(() => client.get('/me'));

  expect((await client.get('/me')).status).toBe(200);
});
