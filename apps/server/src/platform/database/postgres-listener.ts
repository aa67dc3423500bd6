import { SECOND } from '@water/core';
import { Client, type ClientConfig } from 'pg';
import type { Logger } from '../log';
import { CHANNEL, type Listener } from './database';

/** Holds the LISTEN connection, and opens it again whenever it is lost. */
export class PostgresListener {
  private client?: Client;
  private retry?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly connection: ClientConfig,
    private readonly listener: Listener,
    private readonly log: Logger,
  ) {}

  async connect(): Promise<void> {
    // This connection only listens, so keep-alive probes are all that can find it dead.
    const client = new Client({ ...this.connection, keepAliveInitialDelayMillis: 10 * SECOND });
    this.client = client;
    client.on('error', (err) => this.log.warn({ err }, 'the listening connection was lost'));
    client.on('notification', ({ payload }) => this.listener.receive(payload ?? ''));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => this.reconnectSoon());
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private reconnectSoon(): void {
    if (this.closed) return;
    this.retry = setTimeout(() => {
      this.connect().then(
        () => this.listener.reportBreak(),
        () => this.reconnectSoon(),
      );
    }, SECOND);
  }
}
