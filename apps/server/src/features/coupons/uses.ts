import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import type { CouponRow } from './eligibility';
import { coupons, couponUses } from './tables';

/** How many of a user's open and delivered orders carry the coupon. */
export function usesBy(userId: SQLWrapper, code: SQLWrapper): SQL<number> {
  const theirs = and(eq(couponUses.userId, userId), eq(couponUses.couponCode, code));
  return sql<number>`(select count(*)::int from ${couponUses} where ${theirs})`;
}

/** For a query of coupons: how many open and delivered orders carry each. */
export const usesInAll = sql<number>`(select count(*)::int from ${couponUses} where ${eq(couponUses.couponCode, coupons.code)})`;

/** Refuses a coupon whose uses in all are spent. One with no such limit costs no query. */
export async function requireNotUsedUp(db: Db, coupon: CouponRow | null): Promise<void> {
  if (!coupon?.totalLimit) return;
  const { code, totalLimit: limit } = coupon;
  if ((await db.$count(couponUses, eq(couponUses.couponCode, code))) >= limit)
    throw new Refusal('coupon_limit_reached', `${code} has run out`, {
      cause: 'coupon_used_up',
      limit,
    });
}

/** Like `requireNotUsedUp`, and holds the coupon until the commit, so that its last use goes to one order. */
export async function holdNextUse({ db }: Tx, coupon: CouponRow): Promise<void> {
  if (!coupon.totalLimit) return;
  const [held] = await db
    .select()
    .from(coupons)
    .where(eq(coupons.code, coupon.code))
    .for('no key update');
  await requireNotUsedUp(db, held ?? null);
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
