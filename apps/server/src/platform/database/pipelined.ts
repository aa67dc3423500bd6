import DataLoader from 'dataloader';
import type { Pool, PoolClient, QueryConfig, QueryResult } from 'pg';

/** Few enough that one slow read holds up little, and that a burst still spreads over the pool. */
const READS_A_WRITE = 8;

type Read = [config: QueryConfig, values: unknown[]];

/** Holds back what is sent on the connection until the code now running has had its say. */
export function writeTogether({ connection: { stream } }: PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * The pool, except that prepared reads made in one turn of the event loop travel together on one
 * connection. Waking PostgreSQL costs more than such a read does. Each is still its own transaction.
 */
export function pipelineReads(pool: Pool): Pool {
  const reads = new DataLoader<Read, QueryResult>(
    async (batch) => {
      const client = await pool.connect();
      writeTogether(client);
      const results = batch.map((read) => client.query(...read).catch((error: Error) => error));
      return Promise.all(results).finally(() => client.release());
    },
    { cache: false, maxBatchSize: READS_A_WRITE, batchScheduleFn: (run) => setImmediate(run) },
  );
  const query = (...read: Read): Promise<QueryResult> => {
    const [{ name, text }] = read;
    return name && text.startsWith('select') ? reads.load(read) : pool.query(...read);
  };
  // Drizzle needs only `query`.
  return { query } as Pool;
}
