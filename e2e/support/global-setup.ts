import { sharedPostgres } from '../../apps/server/test/support/postgres';
import { buildCommandForWorkers } from '../../apps/server/test/support/process';

/** Workers inherit the cluster's address. Without PostgreSQL, stand-ins use PGlite. */
export default async function prepareSuite() {
  buildCommandForWorkers();
  const cluster = await sharedPostgres();
  if (cluster) process.env.TEST_POSTGRES_URL = cluster.url;
  return async () => cluster?.stop();
}
