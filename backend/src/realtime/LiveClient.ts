import { containsPosition } from '@gabarit/core/geometry/boundingBox';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import {
  clientMessageSchema,
  LIVE_CLOSE_CODES,
  parseLiveMessage,
  type LiveCloseReason,
  type ServerMessage,
} from '@gabarit/core/schemas/live';
import type { User } from '@gabarit/core/schemas/user';
import type { WebSocket } from 'ws';
import { serializeError, type Logger } from '../config/logger';
import { ApiError } from '../http/ApiError';
import { hashToken } from '../repositories/sessionRepository';

const MAX_BUFFERED_BYTES = 262_144;
const MAX_MESSAGES_PER_HEARTBEAT = 100;

export function encodeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

const HEARTBEAT_MESSAGE = encodeMessage({ type: 'heartbeat' });

/** The server's end of one socket. */
export class LiveClient {
  /** Null until the client has authenticated. */
  userId: string | null = null;
  /** In hexadecimal, as the `session_deleted` channel sends it. */
  tokenHash: string | null = null;
  private boxes: BoundingBox[] = [];
  private heartbeatCount = 0;
  private hasAnsweredPing = true;
  private messageCount = 0;
  private messageHandling = Promise.resolve();

  constructor(
    private readonly socket: WebSocket,
    private readonly findUser: (token: string) => Promise<User | null>,
    private readonly logger: Logger,
  ) {
    socket.on('message', (data) => this.queueMessage(String(data)));
    socket.on('pong', () => (this.hasAnsweredPing = true));
    // ws closes the socket after a protocol error, which would otherwise end the process.
    socket.on('error', (error) => logger.http('Socket failed', { error: serializeError(error) }));
  }

  isWatching(position: Position): boolean {
    return this.boxes.some((box) => containsPosition(box, position));
  }

  /** Drops a client that reads too slowly. It refetches when it reconnects. */
  sendMessage(message: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(message, { binary: false });
  }

  /** React Native does not report pings, so the phone watches for a message of its own. */
  sendHeartbeat(): void {
    if (this.heartbeatCount++ > 0 && this.userId === null) return this.closeSocket('AUTHENTICATION_TIMEOUT');
    if (!this.hasAnsweredPing) return this.socket.terminate();
    this.hasAnsweredPing = false;
    this.messageCount = 0;
    this.socket.ping();
    this.sendMessage(HEARTBEAT_MESSAGE);
  }

  closeSocket(reason: LiveCloseReason): void {
    this.boxes = [];
    this.socket.close(LIVE_CLOSE_CODES[reason], reason);
  }

  /** Messages are handled in order, so a client can subscribe without waiting for its authentication. */
  private queueMessage(text: string): void {
    if (++this.messageCount > MAX_MESSAGES_PER_HEARTBEAT) return this.closeSocket('RATE_LIMITED');
    this.messageHandling = this.messageHandling
      .then(() => this.handleMessage(text))
      .catch((error) => {
        if (error instanceof ApiError && error.code === 'RATE_LIMITED') return this.closeSocket('RATE_LIMITED');
        this.logger.error('Socket message failed', { error: serializeError(error) });
        this.closeSocket('SERVICE_RESTART');
      });
  }

  private async handleMessage(text: string): Promise<void> {
    const message = parseLiveMessage(clientMessageSchema, text);
    if (message?.type === 'authenticate' && this.tokenHash === null) return this.authenticateToken(message.token);
    if (message?.type !== 'subscribe') return this.closeSocket('INVALID_MESSAGE');
    if (this.userId === null) return this.closeSocket('UNAUTHENTICATED');
    this.boxes = message.boxes;
    this.sendMessage(encodeMessage({ type: 'subscribed', requestId: message.requestId }));
  }

  private async authenticateToken(token: string): Promise<void> {
    // Set before the lookup, so that a sign-out during it closes this socket too.
    this.tokenHash = hashToken(token).toString('hex');
    const user = await this.findUser(token);
    if (!user) return this.closeSocket('UNAUTHENTICATED');
    if (!user.disclaimerAcceptedAt) return this.closeSocket('DISCLAIMER_REQUIRED');
    this.userId = user.id;
  }
}
