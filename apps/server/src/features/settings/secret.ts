import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { Keyring } from '../../platform/keys';
import { settings } from './tables';

/**
 * Records the current secret, and says whether it could. A process that lacks the one on record would
 * refuse the others' tokens and open no order's code.
 */
export async function adoptSecret(db: Db, keys: Keyring): Promise<boolean> {
  const adopted = await db
    .update(settings)
    .set({ secretId: keys.current.id })
    .where(
      sql`${settings.secretId} is null or ${settings.secretId} in ${keys.all.map(({ id }) => id)}`,
    )
    .returning({ id: settings.id });
  return adopted.length > 0;
}

export async function forgetSecret(db: Db): Promise<void> {
  await db.update(settings).set({ secretId: null });
}
