import { sharedPostgres } from '../../apps/server/test/support/postgres';

/** Workers inherit the cluster's address. Without PostgreSQL, stand-ins use PGlite. */
export default async function providePostgres() {
  const cluster = await sharedPostgres();
  if (cluster) process.env.TEST_POSTGRES_URL = cluster.url;
  return async () => cluster?.stop();
}
