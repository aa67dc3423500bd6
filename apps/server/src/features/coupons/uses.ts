import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import type { Tx } from '../../platform/services';
import { couponUses } from './tables';

/** How many of a user's open and delivered orders carry the coupon. */
export function usesBy(userId: SQLWrapper, code: SQLWrapper): SQL<number> {
  const theirs = and(eq(couponUses.userId, userId), eq(couponUses.couponCode, code));
  return sql<number>`(select count(*)::int from ${couponUses} where ${theirs})`;
}

export async function reserveCoupon(
  tx: Tx,
  orderId: string,
  userId: string,
  couponCode: string,
): Promise<void> {
  await tx.db.insert(couponUses).values({ orderId, userId, couponCode });
}

const deleteUse = prepared((db) =>
  db.delete(couponUses).where(eq(couponUses.orderId, sql.placeholder('orderId'))),
);

export async function releaseCoupon(tx: Tx, orderId: string): Promise<void> {
  await deleteUse(tx.db).execute({ orderId });
}
