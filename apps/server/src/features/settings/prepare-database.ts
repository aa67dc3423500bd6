import type { Mode } from '../../platform/config';
import type { Database } from '../../platform/database/database';
import { SetupError } from '../../platform/setup-error';
import { readSettings } from './settings';
import { settings } from './tables';

const purposes: Record<Mode, string> = {
  demo: 'the demo',
  standin: 'the stand-in',
  real: 'real orders',
};

/** Migrates, and marks a new database with `mode`. Returns the mode that it is marked with. */
export async function prepareDatabase(database: Database, mode: Mode): Promise<Mode> {
  await database.migrate();
  await database.db.insert(settings).values({ mode }).onConflictDoNothing();
  return (await readSettings(database.db)).mode;
}

/** Holds a database to the mode that first opened it: a fixed SMS code must never open a real one. */
export async function claimDatabase(database: Database, mode: Mode): Promise<void> {
  const marked = await prepareDatabase(database, mode);
  if (marked === mode) return;
  await database.close();
  throw new SetupError(
    `This database was made for ${purposes[marked]} and cannot be used for ${purposes[mode]}. Give an empty database instead.`,
  );
}
