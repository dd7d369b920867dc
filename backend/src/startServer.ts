import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies';
import { archiveRoutesJob } from './jobs/archiveRoutesJob';
import { expireReportsJob } from './jobs/expireReportsJob';
import { purgeCredentialsJob } from './jobs/purgeCredentialsJob';
import { scheduleJobs } from './jobs/scheduler';
import { attachLiveServer } from './realtime/liveServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const JOBS = [archiveRoutesJob, expireReportsJob, purgeCredentialsJob];

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then releases the dependencies. */
  stopServer(): Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  port: number,
): Promise<RunningServer> {
  const httpServer = createServer(app);
  const liveServer = await attachLiveServer(httpServer, dependencies);
  await once(httpServer.listen(port), 'listening');
  const cancelJobs = scheduleJobs(dependencies, JOBS);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stopServer() {
      cancelJobs();
      await liveServer.close();
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(httpServer.close(), 'close');
      clearTimeout(timeout);
      await dependencies.routingEngine.close();
      await dependencies.database.end();
    },
  };
}

export function stopServerOnSignal(server: RunningServer): void {
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(() => server.stopServer());
}
