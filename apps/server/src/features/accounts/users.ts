import type { Language } from '@water/core';
import { eq } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import { found } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

export async function findOrCreateUser(
  tx: Tx,
  phone: string,
  language: Language = 'en',
): Promise<UserRow> {
  const rows = await tx.db
    .insert(users)
    .values({ phone, language, createdAt: tx.now })
    .onConflictDoUpdate({ target: users.phone, set: { phone } })
    .returning();
  return only(rows);
}

/** Makes one user's changes take turns. Others can still notify them, while holding an order. */
export async function lockUser(tx: Tx, id: string): Promise<UserRow> {
  const [user] = await tx.db.select().from(users).where(eq(users.id, id)).for('no key update');
  return found(user, 'user');
}
