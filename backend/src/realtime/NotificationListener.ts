import pg from 'pg';
import type { Database } from '../database/database';

/** The channels of the triggers in the reports migration. */
const CHANNELS = ['report_inserted', 'report_updated', 'session_deleted'] as const;
export type Channel = (typeof CHANNELS)[number];

const CHECK_INTERVAL_MS = 1_000;
const QUERY_TIMEOUT_MS = 10_000;

interface NotificationHandlers {
  onNotification(channel: Channel, payload: string): void;
  /** Notifications are missed until `isListening` is true again. */
  onInterruption(error: unknown): void;
}

/** A LISTEN connection outside the pool, which reconnects by itself. */
export class NotificationListener {
  private client: pg.Client | null = null;
  private checkTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly database: Database,
    private readonly handlers: NotificationHandlers,
  ) {}

  get isListening(): boolean {
    return this.client !== null;
  }

  async startListening(): Promise<void> {
    await this.connectClient();
    this.scheduleCheck();
  }

  async stopListening(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.checkTimer);
    const { client } = this;
    this.client = null;
    await client?.end();
  }

  private async connectClient(): Promise<void> {
    const client = new pg.Client({
      ...this.database.options,
      application_name: 'gabarit-live',
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => this.discardClient(client, error));
    client.on('notification', ({ channel, payload = '' }) => this.handlers.onNotification(channel as Channel, payload));
    try {
      await client.connect();
      await client.query(CHANNELS.map((channel) => `LISTEN ${channel}`).join(';'));
      if (!this.isStopped) this.client = client;
    } finally {
      if (this.client !== client) await client.end();
    }
  }

  private discardClient(client: pg.Client, error: unknown): void {
    if (this.client !== client) return;
    this.client = null;
    void client.end();
    this.handlers.onInterruption(error);
  }

  private scheduleCheck(): void {
    if (!this.isStopped) this.checkTimer = setTimeout(() => void this.checkConnection(), CHECK_INTERVAL_MS);
  }

  /** Only a query reveals a connection that a failover has cut without closing it. */
  private async checkConnection(): Promise<void> {
    const { client } = this;
    try {
      await (client ? client.query('SELECT') : this.connectClient());
    } catch (error) {
      if (client) this.discardClient(client, error);
    }
    this.scheduleCheck();
  }
}
