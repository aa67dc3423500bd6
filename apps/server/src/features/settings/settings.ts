import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { settings } from './tables';

const selectSettings = prepared((db) => db.select().from(settings));

/** Hot paths join the `settings` table into their own query instead. */
export async function readSettings(db: Db): Promise<typeof settings.$inferSelect> {
  return only(await selectSettings(db).execute());
}
