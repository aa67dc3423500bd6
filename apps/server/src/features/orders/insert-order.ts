import { chargeFields } from '@water/core';
import { getTableColumns, type Placeholder, sql } from 'drizzle-orm';
import { packed } from '../../platform/database/packed';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { nextDeadline } from './deadline';
import { orderEvents, type OrderRow, orders, retryKeys } from './tables';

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
  'depositRatePaise',
  'emptiesReturned',
  'depositPaise',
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

const value = sql.placeholder;
const given = Object.fromEntries(givenColumns.map((name) => [name, value(name)])) as Record<
  Given,
  Placeholder
>;
const { id: orderId, customerId: userId, placedAt } = given;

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
  return db
    .with(db.$with('event').as(event), db.$with('key').as(key))
    .insert(orders)
    .values({ ...given, status: 'placed' })
    .returning({ order: packed(getTableColumns(orders)) });
});

/** Writes a placed order, its first timeline row and its retry key in one statement. */
export async function insertOrder(
  tx: Tx,
  order: Pick<OrderRow, Exclude<Given, 'placedAt' | 'dueAt'>>,
  retryKey: RetryKey,
): Promise<OrderRow> {
  const start = { ...order, status: 'placed', placedAt: tx.now } as const;
  const deadline = nextDeadline({ ...start, paymentStatus: 'pending', stalled: false });
  const dueAt = deadline && deadline.at;
  return only(await insertAll(tx.db).execute({ ...start, dueAt, ...retryKey })).order;
}
