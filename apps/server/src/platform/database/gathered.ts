import DataLoader from 'dataloader';

const MOST_KEYS = 500;

/**
 * Lets the look-ups made in one turn of the event loop share a query. Nothing is remembered, and the
 * query starts after every one of them was asked, so no answer is older than its request.
 */
export function gathered<Row>(
  select: (keys: readonly string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (key: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async (keys) => {
      const rows = new Map((await select(keys)).map((row) => [keyOf(row), row]));
      return keys.map((key) => rows.get(key));
    },
    { cache: false, maxBatchSize: MOST_KEYS, batchScheduleFn: (run) => setImmediate(run) },
  );
  return (key) => loader.load(key);
}
