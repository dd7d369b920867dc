// A worker completes and serializes a check itself, because cloning its thousands of objects to the main thread costs
// more than computing them. The main thread owns the database connections, and reads the corridor's records for it.
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import type { CorridorQuery, CorridorRecordReader, CorridorRecords } from '../repositories/routeCheckRepository';

interface QueryMessage {
  queryId: number;
  query: CorridorQuery;
}

interface ResultMessage {
  queryId: number;
  records: CorridorRecords;
}

/** On the main thread: answers the queries of the task that receives the port. A failed query rejects with its error. */
export function runWithRecordPort<Result>(
  readRecords: CorridorRecordReader,
  runTask: (recordPort: MessagePort) => Promise<Result>,
): Promise<Result> {
  const { port1: mainPort, port2: workerPort } = new MessageChannel();
  return new Promise<Result>((resolve, reject) => {
    mainPort.on('message', ({ queryId, query }: QueryMessage) => {
      readRecords(query).then((records) => mainPort.postMessage({ queryId, records } satisfies ResultMessage), reject);
    });
    runTask(workerPort).then(resolve, reject);
  }).finally(() => mainPort.close());
}

/** In a worker: reads through the main thread. Queries can overlap. */
export function createPortRecordReader(recordPort: MessagePort): CorridorRecordReader {
  let queryCount = 0;
  return (query) =>
    new Promise((resolve, reject) => {
      const queryId = queryCount++;
      recordPort.on('message', (result: ResultMessage) => {
        if (result.queryId === queryId) resolve(result.records);
      });
      recordPort.once('close', () => reject(new Error('recordPort closed before the query was answered')));
      recordPort.postMessage({ queryId, query } satisfies QueryMessage);
    });
}
