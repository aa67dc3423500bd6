import type { Mode } from '../../platform/config';
import type { Database } from '../../platform/database/database';
import type { Keyring } from '../../platform/keys';
import { SetupError } from '../../platform/setup-error';
import { adoptSecret } from './secret';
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

async function objectionTo(
  database: Database,
  mode: Mode,
  keys: Keyring,
): Promise<string | undefined> {
  const marked = await prepareDatabase(database, mode);
  if (marked !== mode)
    return `This database was made for ${purposes[marked]} and cannot be used for ${purposes[mode]}. Give an empty database instead.`;
  if (mode === 'real' && !(await adoptSecret(database.db, keys)))
    return 'SECRET is not the one that this database is in use with. Give that one as SECRET or, to rotate it, in PREVIOUS_SECRETS. If it is lost, run `water-marketplace forget-secret`.';
  return undefined;
}

/** Holds a database to its secret and to the mode that first opened it: a fixed SMS code must never open a real one. */
export async function claimDatabase(database: Database, mode: Mode, keys: Keyring): Promise<void> {
  const objection = await objectionTo(database, mode, keys);
  if (!objection) return;
  await database.close();
  throw new SetupError(objection);
}
