import { type api, indianDay, limits } from '@water/core';
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { isAvailableTo } from '../blocks/conditions';
import { type CouponRow, requireUseLeft } from '../coupons/eligibility';
import { holdNextUse, usesBy } from '../coupons/uses';
import {
  recentCancellationsOf,
  requireFewCancellations,
  requireFewClaims,
  unconfirmedClaimsOf,
} from '../orders/conduct';
import { openOrdersOf, orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import type { Timing } from './quote';
import { supplierUnavailable } from './reach';

export type OrderRequest = z.output<typeof api.placeOrder.body>;

const value = sql.placeholder;
const customer = value('customerId');

/** A suspension waits for this lock on the supplier, and the lock waits for a suspension. */
const selectCounts = prepared((db) =>
  db
    .select({
      available: isAvailableTo(customer, value('today')),
      openOrders: sql<number>`(select count(*)::int from ${orders} where ${openOrdersOf('customer', customer)})`,
      couponUses: usesBy(customer, value('couponCode')),
      unconfirmedClaims: unconfirmedClaimsOf(customer),
      cancellations: recentCancellationsOf(customer, value('now')),
    })
    .from(suppliers)
    .where(eq(suppliers.id, value('supplierId')))
    .for('key share'),
);

/**
 * Call it with the customer locked. It cannot share the query that takes that lock, which may wait
 * for another placement and would not see what that one wrote.
 */
export async function requireWithinLimits(
  tx: Tx,
  customerId: string,
  { supplierId, paymentMethod }: OrderRequest,
  coupon: CouponRow | null,
  { ahead }: Timing,
): Promise<void> {
  const counts = only(
    await selectCounts(tx.db).execute({
      customerId,
      supplierId,
      couponCode: coupon?.code ?? null,
      today: indianDay(tx.now),
      now: tx.now.toISOString(),
    }),
  );
  if (!counts.available) throw supplierUnavailable();
  if (!ahead) requireFewCancellations(counts.cancellations, tx.now);
  if (paymentMethod === 'upi') requireFewClaims(counts.unconfirmedClaims);
  if (coupon) requireUseLeft(coupon, counts.couponUses);
  if (counts.openOrders >= limits.openOrders)
    throw new Refusal('limit_reached', `At most ${limits.openOrders} orders can be open at once`, {
      cause: 'open_orders',
      limit: limits.openOrders,
    });
  if (coupon) await holdNextUse(tx, coupon);
}
