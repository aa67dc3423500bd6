import DataLoader from 'dataloader';
import type { Pool, PoolClient, QueryConfig, QueryResult } from 'pg';

/** Few enough that one slow read holds up little, and that a burst still spreads over the pool. */
const READS_A_WRITE = 8;

type Read = [config: QueryConfig, values: unknown[]];

/**
 * The driver's array waits for the database, so V8 learns to make it in the old generation. Rows left
 * in it would be copied there too, which took a quarter of a search's CPU.
 */
const takeRows = (result: QueryResult): QueryResult => ({ ...result, rows: result.rows.splice(0) });

/** The connection, except that statements issued without waiting for each other leave in one write. */
export function sharingWrites(client: PoolClient): PoolClient {
  const { stream } = client.connection;
  const query = (...statement: Read): Promise<QueryResult> => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    return client.query(...statement);
  };
  // Drizzle needs only `query`.
  return { query } as PoolClient;
}

/**
 * The pool, except that prepared reads made in one turn of the event loop travel together on one
 * connection. Waking PostgreSQL costs more than such a read does. Each is still its own transaction.
 */
export function pipelineReads(pool: Pool): Pool {
  const reads = new DataLoader<Read, QueryResult>(
    async (batch) => {
      const client = await pool.connect();
      const { query } = sharingWrites(client);
      const results = batch.map((read) => query(...read).then(takeRows, (error: Error) => error));
      return Promise.all(results).finally(() => client.release());
    },
    { cache: false, maxBatchSize: READS_A_WRITE, batchScheduleFn: (run) => setImmediate(run) },
  );
  const query = (...read: Read): Promise<QueryResult> => {
    const [{ name, text }] = read;
    return name && text.startsWith('select') ? reads.load(read) : pool.query(...read);
  };
  return { query } as Pool;
}
