import { adminApi } from '@water/core/admin';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { toPage } from '../../platform/database/paging';
import { route } from '../../platform/http/route';
import { found, invalidInput, Refusal } from '../../platform/refusal';
import { changesOf } from '../../platform/repeats';
import { hasStatus, orders } from '../orders/tables';
import { codeAfter } from './cursor';
import type { CouponRow } from './eligibility';
import { coupons, couponUses } from './tables';
import { usesInAll } from './uses';

const itsDeliveries = and(eq(couponUses.couponCode, coupons.code), hasStatus('delivered'));
const cost = sql`(select coalesce(sum(${orders.discountPaise}), 0) from ${couponUses}
  join ${orders} on ${eq(orders.id, couponUses.orderId)} where ${itsDeliveries})`;
const withUses = { ...getTableColumns(coupons), uses: usesInAll, costPaise: cost.mapWith(Number) };

function requireSoundTerms(
  terms: Pick<CouponRow, 'kind' | 'value' | 'validFrom' | 'validTo'>,
): void {
  if (terms.kind === 'percent' && terms.value > 100)
    throw invalidInput('value', 'must be at most 100 for a percent coupon', { limit: 100 });
  if (terms.validTo <= terms.validFrom) throw invalidInput('validTo', 'must be after validFrom');
}

async function readCoupon(
  db: Db,
  code: string,
): Promise<CouponRow & { uses: number; costPaise: number }> {
  const [coupon] = await db.select(withUses).from(coupons).where(eq(coupons.code, code));
  return found(coupon, 'coupon');
}

export const couponAdminRoutes = [
  route(adminApi.listCoupons, async ({ db, query: { q, active, cursor, limit } }) => {
    const rows = await db
      .select(withUses)
      .from(coupons)
      .where(
        and(
          gt(coupons.code, codeAfter(cursor)),
          q ? sql`strpos(${coupons.code}, ${q}) > 0` : undefined,
          active === undefined ? undefined : eq(coupons.active, active),
        ),
      )
      .orderBy(coupons.code)
      .limit(limit + 1);
    return toPage(rows, limit, ({ code }) => code);
  }),

  route(adminApi.getCoupon, ({ db, params }) => readCoupon(db, params.code)),

  route(adminApi.createCoupon, ({ transact, body }) =>
    transact(async ({ db }) => {
      const terms = {
        ...body,
        validFrom: new Date(body.validFrom),
        validTo: new Date(body.validTo),
      };
      requireSoundTerms(terms);
      const [coupon] = await db.insert(coupons).values(terms).onConflictDoNothing().returning();
      if (!coupon)
        throw new Refusal('already_exists', `${body.code} already exists`, { field: 'code' });
      return { ...coupon, uses: 0, costPaise: 0 };
    }),
  ),

  route(adminApi.updateCoupon, ({ transact, params: { code }, body }) =>
    transact(async (tx) => {
      const { db } = tx;
      const hasCode = eq(coupons.code, code);
      const [row] = await db.select().from(coupons).where(hasCode).for('no key update');
      const coupon = found(row, 'coupon');
      const dateOf = (sent?: string): Date | undefined => (sent ? new Date(sent) : undefined);
      const edit = { ...body, validFrom: dateOf(body.validFrom), validTo: dateOf(body.validTo) };
      const terms = { ...coupon, ...changesOf(tx, coupon, edit) } as CouponRow;
      requireSoundTerms(terms);
      await db.update(coupons).set(terms).where(hasCode);
      return readCoupon(db, code);
    }),
  ),
];
