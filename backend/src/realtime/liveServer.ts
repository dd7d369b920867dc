// The WebSocket at /live. Invariant: an open socket has missed no event. Whenever this instance may have missed a
// notification, it closes every socket, and each client authenticates, subscribes and refetches again.
import { once } from 'node:events';
import type { Server } from 'node:http';
import { HEARTBEAT_INTERVAL_MS, LIVE_PATH } from '@gabarit/core/schemas/live';
import { WebSocketServer } from 'ws';
import { serializeError } from '../config/logger';
import type { Dependencies } from '../dependencies';
import { RequestLimiter } from '../http/RequestLimiter';
import { LiveClient } from './LiveClient';
import { NotificationListener, type Channel } from './NotificationListener';
import { ReportPublisher } from './ReportPublisher';

const MAX_MESSAGE_BYTES = 4_096;
const CLOSE_TIMEOUT_MS = 1_000;

export interface LiveServer {
  close(): Promise<void>;
}

export async function attachLiveServer(httpServer: Server, dependencies: Dependencies): Promise<LiveServer> {
  const { database, logger } = dependencies;
  const requestLimiter = new RequestLimiter(dependencies);
  const clients = new Set<LiveClient>();
  const publisher = new ReportPublisher(database, clients);
  const closeAllSockets = (): void => clients.forEach((client) => client.closeSocket('SERVICE_RESTART'));

  function onInterruption(error: unknown): void {
    logger.warn('Live events were interrupted', { error: serializeError(error) });
    closeAllSockets();
  }

  function onNotification(channel: Channel, payload: string): void {
    if (channel === 'session_deleted') {
      for (const client of clients) if (client.tokenHash === payload) client.closeSocket('SESSION_ENDED');
    } else {
      publisher.publishChange(payload, channel === 'report_inserted').catch(onInterruption);
    }
  }

  const listener = new NotificationListener(database, { onNotification, onInterruption });
  await listener.startListening();

  const socketServer = new WebSocketServer({ noServer: true, path: LIVE_PATH, maxPayload: MAX_MESSAGE_BYTES });
  httpServer.on('upgrade', (request, connection, head) => {
    socketServer.handleUpgrade(request, connection, head, (socket) => {
      const client = new LiveClient(socket, (token) => requestLimiter.authenticateRequest(request, token), logger);
      if (!listener.isListening) return client.closeSocket('SERVICE_RESTART');
      clients.add(client);
      socket.on('close', () => clients.delete(client));
    });
  });
  const heartbeatTimer = setInterval(() => clients.forEach((client) => client.sendHeartbeat()), HEARTBEAT_INTERVAL_MS);

  return {
    async close() {
      clearInterval(heartbeatTimer);
      await listener.stopListening();
      closeAllSockets();
      const timeout = setTimeout(() => socketServer.clients.forEach((socket) => socket.terminate()), CLOSE_TIMEOUT_MS);
      socketServer.close();
      await once(socketServer, 'close');
      clearTimeout(timeout);
    },
  };
}
