// The phone's end of /live. The state is one deadline: that of the server's silence while a socket exists, and that of
// the next attempt otherwise. A timer enforces it, and so does `checkConnection`, because Android pauses timers in the
// background, where only location fixes run the app.
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_CLOSE_CODES,
  LIVE_PATH,
  parseLiveMessage,
  serverMessageSchema,
  type ClientMessage,
  type ReportEvent,
} from '@gabarit/core/schemas/live';
import type { Socket } from '../../platform/sockets';
import type { AccountContext } from '../accountContext';

const RESPONSE_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS;
const BASE_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 20_000;

interface LiveListener {
  /** Called when the server confirms the current boxes, then at each heartbeat. */
  onSubscriptionConfirmed(): void;
  onEvent(event: ReportEvent): void;
  /** Events are missed from now on. */
  onDisconnected(): void;
}

export class LiveConnection {
  private socket: Socket | null = null;
  private isOpen = false;
  private boxes: BoundingBox[] = [];
  private requestId = 0;
  private confirmedRequestId = 0;
  private failureCount = 0;
  private deadlineMs = 0;
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: Pick<AccountContext, 'platform' | 'connection' | 'session'>,
    private readonly listener: LiveListener,
  ) {
    context.connection.subscribe(() => this.checkConnection());
  }

  get isConnected(): boolean {
    return this.isOpen;
  }

  /** The socket exists only while there is a box. */
  setBoxes(boxes: BoundingBox[]): void {
    this.boxes = boxes;
    this.checkConnection();
    if (this.isOpen) this.sendSubscription();
  }

  checkConnection(): void {
    if (!this.context.connection.getState().canSend || this.boxes.length === 0) {
      this.failureCount = 0;
      this.closeSocket();
    } else if (Date.now() >= this.deadlineMs) {
      this.handleDeadline();
    }
  }

  private setDeadline(delayMs: number): void {
    clearTimeout(this.deadlineTimer);
    this.deadlineMs = Date.now() + delayMs;
    this.deadlineTimer = setTimeout(() => this.handleDeadline(), delayMs);
  }

  private handleDeadline(): void {
    const { token } = this.context.connection.getState();
    if (this.socket) this.scheduleReconnection();
    else if (token) this.openSocket(token);
  }

  private openSocket(token: string): void {
    const { platform, session } = this.context;
    this.setDeadline(RESPONSE_TIMEOUT_MS);
    this.socket = platform.sockets.openSocket(platform.apiUrl.replace(/^http/, 'ws').replace(/\/?$/, LIVE_PATH), {
      onOpen: () => {
        this.isOpen = true;
        this.sendMessage({ type: 'authenticate', token });
        this.sendSubscription();
      },
      onMessage: (text) => this.handleMessage(text),
      onClose: (code) => {
        this.scheduleReconnection();
        if (code === LIVE_CLOSE_CODES.UNAUTHENTICATED) void session.expireToken(token);
      },
    });
  }

  private closeSocket(): void {
    clearTimeout(this.deadlineTimer);
    this.deadlineMs = 0;
    this.socket?.close();
    this.socket = null;
    this.isOpen = false;
    this.listener.onDisconnected();
  }

  /** The jitter spreads the reconnections that follow a server restart. */
  private scheduleReconnection(): void {
    this.closeSocket();
    const backoffMs = Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** this.failureCount++);
    this.setDeadline(backoffMs * (0.5 + Math.random() / 2));
  }

  private handleMessage(text: string): void {
    this.setDeadline(SILENCE_TIMEOUT_MS);
    const message = parseLiveMessage(serverMessageSchema, text);
    // A newer API can send a message that this release does not know.
    if (!message) return;
    if (message.type !== 'subscribed' && message.type !== 'heartbeat') return this.listener.onEvent(message);
    if (message.type === 'subscribed') this.confirmedRequestId = message.requestId;
    if (this.confirmedRequestId === this.requestId) {
      this.failureCount = 0;
      this.listener.onSubscriptionConfirmed();
    }
  }

  private sendSubscription(): void {
    this.sendMessage({ type: 'subscribe', requestId: ++this.requestId, boxes: this.boxes });
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.sendText(JSON.stringify(message));
  }
}
