import { sql } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { readSettings } from '../settings/settings';
import { settings } from '../settings/tables';

export async function requireReady({ config, keys, transact }: Services): Promise<void> {
  const { secretId } = await transact(async ({ db }) => {
    // It writes nothing, and a read-only database refuses it.
    await db.execute(sql`delete from ${settings} where false`);
    return readSettings(db);
  });
  if (config.mode === 'real' && secretId && !keys.find(secretId))
    throw new Refusal('unavailable', 'Another process has moved to a SECRET that this one lacks');
}
