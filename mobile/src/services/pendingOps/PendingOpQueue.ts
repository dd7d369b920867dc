// The queue of writes that wait for the API. Invariants: an operation is stored before it is sent, operations are
// sent one at a time in order, and one leaves the queue only when the API accepts it or the user discards it.
import { ERROR_STATUSES } from '@gabarit/core/schemas/error';
import type { ConnectionStore } from '../api/connectionStore';
import { getErrorCode, isClientError, RequestError, toErrorCode } from '../api/RequestError';
import { createSerialExecutor } from '../storage/serialExecutor';
import type { PendingOp, PendingOpStore } from './pendingOpStore';

const MAX_ATTEMPT_COUNT = 5;
const BASE_BACKOFF_MS = 2_000;
const QUEUED_STATE = { status: 'queued', attempts: 0, errorCode: null } as const;

export interface PendingOpHandler<Payload> {
  /** Must be idempotent: a lost response causes a second call. */
  sendPayload(payload: Payload): Promise<void>;
  /** The translated text of the operation's row on the queue screen. */
  describePayload(payload: Payload): { title: string; subtitle?: string };
  /** Releases what a discarded operation holds, such as photo files. */
  discardPayload?(payload: Payload): Promise<void>;
}

function createOperationError({ id, errorCode }: PendingOp): RequestError {
  const code = toErrorCode(errorCode ?? 'NETWORK_ERROR');
  const status = code === 'NETWORK_ERROR' ? null : ERROR_STATUSES[code];
  return new RequestError(status, { error: { code, message: `Operation "${id}" was not sent` } });
}

export class PendingOpQueue {
  private readonly handlers = new Map<string, PendingOpHandler<unknown>>();
  private readonly runSerially = createSerialExecutor();
  private readonly sendSerially = createSerialExecutor();
  private backoffTimer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;
  private lastSendPass = Promise.resolve();

  constructor(
    readonly store: PendingOpStore,
    private readonly connection: ConnectionStore,
  ) {}

  registerHandler<Payload>(kind: string, handler: PendingOpHandler<Payload>): void {
    this.handlers.set(kind, handler);
  }

  /** Called once, after every handler is registered. */
  startSending(): void {
    this.isStarted = true;
    this.connection.subscribe(({ canSend }) => {
      if (canSend) this.sendQueuedOperations();
      else this.cancelBackoff();
    });
    this.sendQueuedOperations();
  }

  /** Resolves once the operation is stored. It replaces a pending operation with the same `id`, at that position. */
  async enqueueOperation({ id, kind, payload }: Pick<PendingOp, 'id' | 'kind' | 'payload'>): Promise<void> {
    await this.runSerially(() => {
      const lastSequenceNumber = this.store.getState().operations.at(-1)?.sequenceNumber ?? 0;
      const sequenceNumber = this.findOperation(id)?.sequenceNumber ?? lastSequenceNumber + 1;
      return this.store.putOperation({
        id,
        kind,
        payload,
        sequenceNumber,
        createdAt: new Date().toISOString(),
        ...QUEUED_STATE,
      });
    });
    this.sendQueuedOperations();
  }

  async retryOperation(id: string): Promise<void> {
    await this.runSerially(async () => {
      const operation = this.findOperation(id);
      if (operation?.status === 'failed') await this.store.updateOperation({ ...operation, ...QUEUED_STATE });
    });
    this.cancelBackoff();
    this.sendQueuedOperations();
  }

  /** Sends the queue now, without waiting for a backoff. Rejects if operation `id` is still pending afterwards. */
  async flushOperation(id: string): Promise<void> {
    if (!this.findOperation(id)) return;
    await this.retryOperation(id);
    await this.lastSendPass;
    const operation = this.findOperation(id);
    if (operation) throw createOperationError(operation);
  }

  async discardOperation(id: string): Promise<void> {
    const operation = this.findOperation(id);
    if (!operation) return;
    await this.runSerially(() => this.store.deleteOperation(id));
    await this.getHandler(operation).discardPayload?.(operation.payload);
    // The operations behind a discarded one must not wait for its backoff.
    if (operation.status === 'queued' && operation.attempts > 0) this.cancelBackoff();
    this.sendQueuedOperations();
  }

  describeOperation(operation: PendingOp): { title: string; subtitle?: string } {
    return this.getHandler(operation).describePayload(operation.payload);
  }

  findOperation(id: string): PendingOp | undefined {
    return this.store.getState().operations.find((operation) => operation.id === id);
  }

  private getHandler({ kind }: PendingOp): PendingOpHandler<unknown> {
    const handler = this.handlers.get(kind);
    if (!handler) throw new Error(`No handler is registered for operation kind "${kind}"`);
    return handler;
  }

  private findSendableOperation(): PendingOp | undefined {
    if (this.backoffTimer !== undefined || !this.connection.getState().canSend) return undefined;
    return this.store.getState().operations.find((operation) => operation.status === 'queued');
  }

  private sendQueuedOperations(): void {
    if (!this.isStarted) return;
    this.lastSendPass = this.sendSerially(async () => {
      for (let operation = this.findSendableOperation(); operation; operation = this.findSendableOperation()) {
        await this.sendOperation(operation);
      }
    });
  }

  private async sendOperation(operation: PendingOp): Promise<void> {
    const sentToken = this.connection.getState().token;
    try {
      await this.getHandler(operation).sendPayload(operation.payload);
      await this.updateUnlessReplaced(operation, () => this.store.deleteOperation(operation.id));
    } catch (error) {
      // Losing the network or the session is not the operation's fault, and costs no attempt.
      const { canSend, token } = this.connection.getState();
      if (canSend && token === sentToken) await this.recordFailure(operation, error);
    }
  }

  private async recordFailure(operation: PendingOp, error: unknown): Promise<void> {
    const attempts = operation.attempts + 1;
    const status = isClientError(error) || attempts >= MAX_ATTEMPT_COUNT ? 'failed' : 'queued';
    if (status === 'queued') this.startBackoff(BASE_BACKOFF_MS * 2 ** (attempts - 1));
    await this.updateUnlessReplaced(operation, () =>
      this.store.updateOperation({ ...operation, attempts, status, errorCode: getErrorCode(error) }),
    );
  }

  /** An operation that was replaced during its request holds a newer payload, which must still be sent. */
  private updateUnlessReplaced(operation: PendingOp, applyUpdate: () => Promise<void>): Promise<void> {
    return this.runSerially(async () => {
      if (this.findOperation(operation.id) === operation) await applyUpdate();
    });
  }

  private startBackoff(delayMs: number): void {
    this.backoffTimer = setTimeout(() => {
      this.cancelBackoff();
      this.sendQueuedOperations();
    }, delayMs);
  }

  private cancelBackoff(): void {
    clearTimeout(this.backoffTimer);
    this.backoffTimer = undefined;
  }
}
