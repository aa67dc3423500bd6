import pg from 'pg';
import { onTestFinished } from 'vitest';

/** `npm run test:faults` also runs the cases that must wait or work for long. */
export const fullFaults = process.env.FAULTS === 'full';

/** A connection of the test's own, closed when the test ends. */
export async function connect(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client(databaseUrl);
  // Some tests crash the database under it.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

export async function countLockWaits(client: pg.Client): Promise<number> {
  await client.query('select pg_stat_clear_snapshot()');
  const { rows } = await client.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Makes every change to one order fail, as a bug or a damaged row would. Returns the cure. */
export async function failWritesTo(
  execute: (statement: string) => Promise<unknown>,
  orderId: string,
): Promise<() => Promise<unknown>> {
  await execute(`alter table orders add constraint sabotage check (id <> '${orderId}') not valid`);
  return () => execute('alter table orders drop constraint sabotage');
}
