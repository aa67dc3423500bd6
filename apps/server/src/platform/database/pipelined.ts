import DataLoader from 'dataloader';
import type { Pool, QueryConfig, QueryResult } from 'pg';

/** Few enough that one slow read holds up little, and that a burst still spreads over the pool. */
const READS_TOGETHER = 8;

type Read = [config: QueryConfig, values: unknown[]];

/**
 * The driver's array waits for the database, so V8 learns to make it in the old generation. Rows left
 * in it would be copied there too, which costs a page of orders a fifth more CPU.
 */
const takeRows = (result: QueryResult): QueryResult => ({ ...result, rows: result.rows.splice(0) });

/**
 * The pool, except that prepared reads made in one turn of the event loop travel together on one
 * connection. Waking PostgreSQL costs more than such a read does. Each is still its own transaction.
 */
export function pipelineReads(pool: Pool): Pool {
  const reads = new DataLoader<Read, QueryResult>(
    async (batch) => {
      const client = await pool.connect();
      const results = batch.map((read) =>
        client.query(...read).then(takeRows, (error: Error) => error),
      );
      return Promise.all(results).finally(() => client.release());
    },
    { cache: false, maxBatchSize: READS_TOGETHER, batchScheduleFn: (run) => setImmediate(run) },
  );
  const query = (...read: Read): Promise<QueryResult> => {
    const [{ name, text }] = read;
    return name && text.startsWith('select') ? reads.load(read) : pool.query(...read);
  };
  return { query } as Pool;
}
