import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { containsPosition } from '@gabarit/core/geometry/boundingBox';
import { viewportQuerySchema, type BoundingBox } from '@gabarit/core/schemas/geometry';
import { clientMessageSchema, LIVE_CLOSE_CODES, LIVE_PATH, type ServerMessage } from '@gabarit/core/schemas/live';
import type { Report } from '@gabarit/core/schemas/report';
import express from 'express';
import { WebSocketServer, type WebSocket } from 'ws';

interface FakeLiveServer {
  apiUrl: string;
  getSubscriberCount(): number;
  /** Stores a report and sends `report.created`, or `report.updated` for a known ID. */
  publishReport(report: Report): void;
  removeReport(report: Report): void;
  /** Cuts every socket, as a tunnel does. */
  dropSockets(): void;
  stopServer(): Promise<void>;
}

function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** Serves `/live` and `GET /reports` from memory on a free local port, without a database. */
export async function startFakeLiveServer(acceptedToken: string): Promise<FakeLiveServer> {
  const reports = new Map<string, Report>();
  const subscriptions = new WeakMap<WebSocket, BoundingBox[]>();
  const app = express().get('/reports', (request, response) => {
    const box = viewportQuerySchema.parse(request.query.bbox);
    const boxReports = [...reports.values()].filter(({ location }) => containsPosition(box, location.coordinates));
    response.json({ reports: boxReports, isTruncated: false });
  });
  const httpServer = app.listen(0, '127.0.0.1');
  const socketServer = new WebSocketServer({ server: httpServer, path: LIVE_PATH });
  const dropSockets = (): void => socketServer.clients.forEach((socket) => socket.terminate());

  function handleMessage(socket: WebSocket, text: string): void {
    const message = clientMessageSchema.parse(JSON.parse(text));
    if (message.type === 'subscribe') {
      subscriptions.set(socket, message.boxes);
      sendMessage(socket, { type: 'subscribed', requestId: message.requestId });
    } else if (message.token !== acceptedToken) {
      socket.close(LIVE_CLOSE_CODES.UNAUTHENTICATED);
    }
  }

  function broadcastEvent({ location }: Report, event: ServerMessage): void {
    for (const socket of socketServer.clients) {
      if (subscriptions.get(socket)?.some((box) => containsPosition(box, location.coordinates)))
        sendMessage(socket, event);
    }
  }

  socketServer.on('connection', (socket) => socket.on('message', (data) => handleMessage(socket, String(data))));
  await once(httpServer, 'listening');

  return {
    apiUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    getSubscriberCount: () => [...socketServer.clients].filter((socket) => subscriptions.has(socket)).length,
    publishReport(report) {
      broadcastEvent(report, { type: reports.has(report.id) ? 'report.updated' : 'report.created', report });
      reports.set(report.id, report);
    },
    removeReport(report) {
      broadcastEvent(report, { type: 'report.removed', reportId: report.id, revision: report.revision + 1 });
      reports.delete(report.id);
    },
    dropSockets,
    async stopServer() {
      dropSockets();
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
