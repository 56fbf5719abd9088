// Messages between server instances over PostgreSQL's LISTEN/NOTIFY.
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { AppConfig } from '../config/app-config.js';
import { CONNECTION_TIMEOUT_MS } from './connection-pool.js';
import type { Executor } from './database.js';

type MessageListener = (payload: string) => void | Promise<void>;
type ReconnectListener = () => void | Promise<void>;

const RECONNECT_DELAY_MS = 1000;
const PING_INTERVAL_MS = 10_000;

@Injectable()
export class PubSubService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(PubSubService.name);
  private readonly messageListeners = new Map<string, MessageListener[]>();
  private readonly reconnectListeners: ReconnectListener[] = [];
  private client: pg.Client | undefined;
  private timer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(private readonly config: AppConfig) {}

  get isListening(): boolean {
    return this.client !== undefined;
  }

  /**
   * Delivers each payload (under 8,000 bytes) to every instance, this one
   * included. Inside a transaction, delivery happens on commit.
   */
  async publish(
    executor: Executor,
    channel: string,
    payloads: string | string[]
  ): Promise<void> {
    const payloadList = sql.param([payloads].flat());
    await executor.execute(
      sql`select pg_notify(${channel}, payload) from unnest(${payloadList}::text[]) as payload`
    );
  }

  /** Call it in `onModuleInit`: the channels are fixed once the server starts. */
  subscribe(channel: string, listener: MessageListener): void {
    const listeners = this.messageListeners.get(channel) ?? [];
    this.messageListeners.set(channel, [...listeners, listener]);
  }

  /** Messages published while the connection was down are lost. */
  onReconnect(listener: ReconnectListener): void {
    this.reconnectListeners.push(listener);
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.connect();
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.config.databaseUrl,
      application_name: 'ortolo-listener',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', error => this.handleConnectionLoss(client, error));
    client.on('notification', ({ channel, payload = '' }) => {
      for (const listener of this.messageListeners.get(channel) ?? []) {
        void this.runListener(() => listener(payload));
      }
    });
    try {
      await client.connect();
      for (const channel of this.messageListeners.keys()) {
        await client.query(`listen ${client.escapeIdentifier(channel)}`);
      }
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.isStopped) {
      await client.end();
      return;
    }
    this.client = client;
    this.schedulePing(client);
  }

  // A listener sends nothing, so only a ping detects a connection that the
  // network dropped without closing it.
  private schedulePing(client: pg.Client): void {
    if (client !== this.client) {
      return;
    }
    this.timer = setTimeout(() => {
      client.query('select 1').then(
        () => this.schedulePing(client),
        (error: unknown) => this.handleConnectionLoss(client, error)
      );
    }, PING_INTERVAL_MS);
  }

  private handleConnectionLoss(client: pg.Client, error: unknown): void {
    if (client !== this.client) {
      return;
    }
    this.logger.warn({ err: error }, 'Lost the LISTEN connection');
    this.client = undefined;
    void client.end();
    this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    clearTimeout(this.timer);
    if (!this.isStopped) {
      this.timer = setTimeout(() => void this.reconnect(), RECONNECT_DELAY_MS);
    }
  }

  private async reconnect(): Promise<void> {
    try {
      await this.connect();
    } catch (error) {
      this.logger.warn({ err: error }, 'Cannot restore the LISTEN connection');
      this.scheduleReconnect();
      return;
    }
    if (this.isListening) {
      this.logger.log('Restored the LISTEN connection');
      await Promise.all(
        this.reconnectListeners.map(listener => this.runListener(listener))
      );
    }
  }

  private async runListener(listener: ReconnectListener): Promise<void> {
    try {
      await listener();
    } catch (error) {
      this.logger.error({ err: error }, 'A LISTEN/NOTIFY listener failed');
    }
  }
}
