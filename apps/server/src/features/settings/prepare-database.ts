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

/** Migrates, and holds a database to the mode that first opened it: a fixed SMS code must never open a real one. */
export async function prepareDatabase(database: Database, mode: Mode): Promise<void> {
  await database.migrate();
  await database.db.insert(settings).values({ mode }).onConflictDoNothing();
  const stored = await readSettings(database.db);
  if (stored.mode !== mode) {
    throw new SetupError(
      `This database was made for ${purposes[stored.mode]} and cannot be used for ${purposes[mode]}. Give an empty database instead.`,
    );
  }
}
