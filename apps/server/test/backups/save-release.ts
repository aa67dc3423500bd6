// Saves this version's database for `releases.test.ts`. Run once for each release that changes a table:
//   npx tsx apps/server/test/backups/save-release.ts 0.1.0
import { writeFile } from 'node:fs/promises';
import { startPostgres } from '../support/postgres';
import { startProcess } from '../support/process';
import { fillDatabase, runPostgresTool } from './dumps';

const cluster = await startPostgres();
const databaseUrl = await cluster.createDatabase();
const server = await startProcess(['standin', '--port', '0', '--database-url', databaseUrl]);
const { order, people } = await fillDatabase(server.url);
await server.stop();

const dump = await runPostgresTool(
  'pg_dump',
  '--inserts',
  '--rows-per-insert=100',
  '--no-owner',
  databaseUrl,
);
const facts = {
  orderId: order.id,
  code: order.deliveryCode,
  customerPhone: people.customer.phone,
  driverPhone: people.driver.phone,
};
// Comments and psql's own commands are left out, so that any client can run the file.
const statements = dump.replace(/^(?:--|\\).*\n|^\n/gm, '');
await writeFile(
  new URL(`releases/${process.argv[2]}.sql`, import.meta.url),
  `-- ${JSON.stringify(facts)}\n${statements}`,
);
await cluster.stop();
