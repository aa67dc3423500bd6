import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, type ClientConfig, Pool, type PoolClient } from 'pg';
import type { Logger } from '../log';
import { paths } from '../paths';
import { SetupError } from '../setup-error';
import { type Database, type Db, drizzleOptions, notifyStatements, type Outcome } from './database';
import { isDeadlock, isReadOnly } from './errors';
import { pipelineReads } from './pipelined';
import { PostgresListener } from './postgres-listener';

const MIGRATION_LOCK = 7_200_001;
const DEADLOCK_RETRIES = 4;

/**
 * A wait for a lock must outlast `deadlock_timeout`, 1 s, or no deadlock would be found and retried.
 * The last one frees the locks of a process that has frozen or lost its network.
 */
const SERVING_TIMEOUTS = `set lock_timeout = '2s'; set statement_timeout = '30s';
  set idle_in_transaction_session_timeout = '5s'`;

interface PoolOptions {
  poolSize?: number;
  /** For an operator's command, which may rightly wait and work for long. */
  patient?: boolean;
}

export function openPostgres(
  url: string,
  log: Logger,
  { poolSize = 10, patient }: PoolOptions = {},
): Database {
  const connection: ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
  const pool = new Pool({
    ...connection,
    max: poolSize,
    pipeline: true,
    idleTimeoutMillis: 0,
    // As statements, because a pooler refuses them as start-up parameters.
    onConnect: patient ? undefined : (client) => client.query(SERVING_TIMEOUTS),
  });
  const reportLoss = (err: Error): void => log.warn({ err }, 'a database connection was lost');
  // The pool listens to idle connections only; unheard, an error on a busy one would end the process.
  pool.on('connect', (client) => client.on('error', reportLoss));
  pool.on('error', () => undefined);

  // One Drizzle for each connection, so that statements prepared on it are built once.
  const drizzles = new WeakMap<PoolClient, Db>();
  let listener: PostgresListener | undefined;

  async function transaction<Result>(
    work: (db: Db) => Promise<Outcome<Result>>,
    retries = DEADLOCK_RETRIES,
  ): Promise<Result> {
    const client = await pool.connect();
    let db = drizzles.get(client);
    if (!db) drizzles.set(client, (db = drizzle({ client, ...drizzleOptions })));
    try {
      // The first statement does not wait for `begin`. Only a lost connection fails it, and that fails the rest.
      client.query('begin').catch(() => undefined);
      const { result, payloads } = await work(db);
      await client.query(`${notifyStatements(payloads)}commit`);
      client.release();
      return result;
    } catch (error) {
      const broken = await client.query('rollback').then(
        () => false,
        () => true,
      );
      // After a failover, a new connection may reach the new primary.
      client.release(broken || isReadOnly(error));
      if (retries > 0 && isDeadlock(error)) return transaction(work, retries - 1);
      throw error;
    }
  }

  return {
    db: drizzle({ client: pipelineReads(pool), ...drizzleOptions }),
    transaction,
    async migrate() {
      const client = new Client(connection);
      await client.connect().catch((error: NodeJS.ErrnoException) => {
        throw new SetupError(`Cannot connect to the database: ${error.message || error.code}`);
      });
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder: paths.migrations });
      } catch (error) {
        throw isReadOnly(error)
          ? new SetupError('The database is read-only. Point DATABASE_URL at the primary.')
          : error;
      } finally {
        await client.end();
      }
    },
    listen(receiver) {
      listener = new PostgresListener(connection, receiver, log);
      return listener.connect();
    },
    async close() {
      await Promise.all([listener?.close(), pool.end()]);
    },
  };
}
