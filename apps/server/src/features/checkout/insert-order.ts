import { chargeFields, indianDay } from '@water/core';
import { eq, getTableColumns, type Placeholder, sql } from 'drizzle-orm';
import { packed } from '../../platform/database/packed';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { couponUses } from '../coupons/tables';
import { usesBy } from '../coupons/uses';
import { recentCancellationsOf, unconfirmedClaimsOf } from '../orders/conduct';
import { isAvailable } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';
import { openOrdersOf, orderEvents, type OrderRow, orders, retryKeys } from '../orders/tables';

const givenColumns = [
  'id',
  'customerId',
  'supplierId',
  'addressId',
  'addressSnapshot',
  'items',
  'supplierName',
  'fssaiNumber',
  'payeeUpiId',
  'chargedFloors',
  'floorRatePaise',
  ...chargeFields,
  'totalPaise',
  'couponCode',
  'paymentMethod',
  'codeNonce',
  'codeKeyId',
  'deliveryCodeHash',
  'placedAt',
  'dueAt',
] as const;
type Given = (typeof givenColumns)[number];

export interface RetryKey {
  key: string;
  requestHash: string;
}

interface Inserted {
  order: OrderRow;
  /** These four leave the new order out, and count all that committed before the statement began. */
  openOrders: number;
  couponUses: number;
  unconfirmedClaims: number;
  cancellations: number[];
  /** Read under a lock that a suspension waits for, and that waits for a suspension. */
  available: boolean;
}

const value = sql.placeholder;
const given = Object.fromEntries(givenColumns.map((name) => [name, value(name)])) as Record<
  Given,
  Placeholder
>;
const { id: orderId, customerId: userId, supplierId, couponCode, placedAt } = given;
const theirOpenOrders = openOrdersOf('customer', userId);

const insertAll = prepared((db) => {
  const event = db
    .insert(orderEvents)
    .values({ orderId, kind: 'placed', party: 'customer', at: placedAt });
  const key = db.insert(retryKeys).values({
    orderId,
    userId,
    key: value('key'),
    requestHash: value('requestHash'),
    createdAt: placedAt,
  });
  const use = db
    .insert(couponUses)
    .select(
      sql`select ${orderId}::uuid, ${couponCode}::text, ${userId}::uuid where ${couponCode}::text is not null`,
    );
  return db
    .with(db.$with('event').as(event), db.$with('key').as(key), db.$with('use').as(use))
    .insert(orders)
    .values({ ...given, status: 'placed' })
    .returning({
      order: packed(getTableColumns(orders)),
      openOrders: sql<number>`(select count(*)::int from ${orders} where ${theirOpenOrders})`,
      couponUses: usesBy(userId, couponCode),
      unconfirmedClaims: unconfirmedClaimsOf(userId),
      cancellations: recentCancellationsOf(userId, placedAt),
      available: sql<boolean>`(select ${isAvailable(value('today'))} from ${suppliers}
        where ${eq(suppliers.id, supplierId)} for key share)`,
    });
});

/** Writes the order, its first timeline row, its retry key and its coupon use in one statement. */
export async function insertOrder(
  tx: Tx,
  order: Pick<OrderRow, Given>,
  retryKey: RetryKey,
): Promise<Inserted> {
  return only(await insertAll(tx.db).execute({ ...order, ...retryKey, today: indianDay(tx.now) }));
}
