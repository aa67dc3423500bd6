import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { afterAll, beforeAll, describe, inject } from 'vitest';
import { buildStandin } from '../../src/modes/standin';
import type { Config } from '../../src/platform/config';
import { openPglite } from '../../src/platform/database/pglite';
import { openPostgres } from '../../src/platform/database/postgres';
import { createLog } from '../../src/platform/log';
import type { Sms } from '../../src/platform/sms-gateway';
import type { Server } from '../../src/server';
import { TEST_ALL } from './depth';
import { Market } from './market';
import { createDatabase } from './postgres';

export type Engine = 'pglite' | 'postgres';

const postgresUrl = inject('postgresUrl');

/** For `describe.each`: PostgreSQL where it was found, with PGlite too in a run of everything. */
export const engines: Engine[] = postgresUrl
  ? [...(TEST_ALL ? (['pglite'] as const) : []), 'postgres']
  : ['pglite'];

/** For races and several processes, which PGlite's one connection cannot show. */
export const describeOnPostgres = describe.skipIf(!postgresUrl);

/** The address of a new, empty PostgreSQL database. */
export function emptyDatabase(): Promise<string> {
  return createDatabase(postgresUrl as string);
}

/** Opening a copy takes a tenth of the time that making a new one does. */
async function openBlankPglite() {
  const blank = inject('blankPglite');
  if (!blank) return openPglite();
  const copy = `${blank}-${randomUUID()}`;
  await cp(blank, copy, { recursive: true });
  return openPglite(copy);
}

export interface TestServerOptions {
  /** By default the quicker to start: PostgreSQL where it was found. */
  engine?: Engine;
  databaseUrl?: string;
  config?: Partial<Config>;
}

/** The stand-in, listening on loopback inside the test's process, with its logs and SMS kept. */
export class TestServer extends Market {
  private constructor(
    url: string,
    readonly server: Server,
    readonly databaseUrl: string | undefined,
    readonly logs: string[],
    /** Set `down` to make the gateway refuse. */
    readonly sms: { sent: Sms[]; down: boolean },
  ) {
    super(url);
  }

  static async start({
    engine = engines.at(-1),
    databaseUrl,
    config,
  }: TestServerOptions = {}): Promise<TestServer> {
    databaseUrl ??= engine === 'postgres' ? await emptyDatabase() : undefined;
    const logs: string[] = [];
    const sms = {
      sent: [] as Sms[],
      down: false,
      async send(message: Sms) {
        if (sms.down) throw new Error('The gateway is down');
        sms.sent.push(message);
      },
    };
    const write = (line: string) => {
      logs.push(line);
      if (line.startsWith('{"level":50') && !sms.down) console.error(line);
    };
    const log = createLog('info', { write });
    // Races are staged by holding locks, for however long a busy machine takes. `test/faults` has the timeouts.
    const database = databaseUrl
      ? openPostgres(databaseUrl, log, { patient: true })
      : await openBlankPglite();
    const server = await buildStandin({ database, config, sms, log });
    return new TestServer(
      await server.app.listen({ host: '127.0.0.1', port: 0 }),
      server,
      databaseUrl,
      logs,
      sms,
    );
  }

  get services(): Server['services'] {
    return this.server.services;
  }

  async close(): Promise<void> {
    await this.server.app.close();
  }
}

/** One server for all the tests of a file or suite: `const market = useServer()`, then `market().shop()`. */
export function useServer(options?: TestServerOptions): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await TestServer.start(options);
  });
  afterAll(() => server.close());
  return () => server;
}
