import { after, HOUR, type Language } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import { found } from '../../platform/refusal';
import type { Scope, Tx } from '../../platform/services';
import { formerNumbers, users } from './tables';

export type UserRow = typeof users.$inferSelect;

export async function findOrCreateUser(
  tx: Tx,
  phone: string,
  language: Language = 'en',
): Promise<UserRow> {
  const rows = await tx.db
    .insert(users)
    .values({ phone, language, createdAt: tx.now })
    .onConflictDoUpdate({
      target: users.phone,
      targetWhere: sql`${users.phone} <> ''`,
      set: { phone },
    })
    .returning();
  return only(rows);
}

/** Makes one user's changes take turns. Others can still notify them, while holding an order. */
export async function lockUser(tx: Tx, id: string): Promise<UserRow> {
  const [user] = await tx.db.select().from(users).where(eq(users.id, id)).for('no key update');
  return found(user, 'user');
}

export async function lockHolderOf(tx: Tx, phone: string): Promise<UserRow | undefined> {
  const [user] = await tx.db
    .select()
    .from(users)
    .where(eq(users.phone, phone))
    .for('no key update');
  return user;
}

export async function markSeen({ db, now }: Scope, id: string): Promise<void> {
  const isStale = sql`(${users.lastSeenAt} > ${after(now, -HOUR).toISOString()}) is not true`;
  await db
    .update(users)
    .set({ lastSeenAt: now })
    .where(and(eq(users.id, id), isStale));
}

/** From now on it opens only as a long-unused account does. */
export async function markUnseen({ db }: Tx, id: string): Promise<void> {
  await db
    .update(users)
    .set({ lastSeenAt: new Date(0) })
    .where(eq(users.id, id));
}

/** Gives a locked user another number, or with '' none. */
export async function setNumber({ db, now }: Tx, user: UserRow, phone: string): Promise<UserRow> {
  if (user.phone)
    await db.insert(formerNumbers).values({ userId: user.id, phone: user.phone, until: now });
  return only(await db.update(users).set({ phone }).where(eq(users.id, user.id)).returning());
}
