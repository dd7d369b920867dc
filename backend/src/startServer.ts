import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type { Dependencies } from './dependencies';
import { createHttpServer } from './http/createHttpServer';
import { archiveRoutesJob } from './jobs/archiveRoutesJob';
import { expireReportsJob } from './jobs/expireReportsJob';
import { purgeCredentialsJob } from './jobs/purgeCredentialsJob';
import { scheduleJobs } from './jobs/scheduler';
import { attachLiveServer } from './realtime/liveServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;
const JOBS = [archiveRoutesJob, expireReportsJob, purgeCredentialsJob];

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then releases the dependencies. */
  stopServer(): Promise<void>;
}

/** `close()` alone ends only the connections that are idle at that moment, and a busy one keeps taking requests. */
async function drainConnections(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Without `listenAddress`, the server listens on every interface. */
export async function startServer(
  app: Express,
  dependencies: Dependencies,
  port: number,
  listenAddress?: string,
): Promise<RunningServer> {
  const httpServer = createHttpServer(app);
  const liveServer = await attachLiveServer(httpServer, dependencies);
  await once(httpServer.listen(port, listenAddress), 'listening');
  const cancelJobs = scheduleJobs(dependencies, JOBS);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stopServer() {
      cancelJobs();
      await Promise.all([drainConnections(httpServer), liveServer.close()]);
      await dependencies.routingEngine.close();
      await dependencies.database.end();
    },
  };
}

export function stopServerOnSignal(server: RunningServer): void {
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(() => server.stopServer());
}
