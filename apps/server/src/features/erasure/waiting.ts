import type { DeletionPreview } from '@water/core';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { users } from '../accounts/tables';
import { openOrdersOf, orders } from '../orders/tables';
import { isOpenRefund, refunds } from '../money/tables';
import { countHoldings } from './holdings';
import { readSubject, soleSupplierId } from './subject';

const MOST_SHOWN = 20;

// These select order ids, inside a query that reads `users`.
const theirMoney = sql`${orders.customerId} = ${users.id} or ${orders.supplierId} = ${soleSupplierId}`;
const openOrders = sql`select ${orders.id} from ${orders}
  where ${openOrdersOf('customer', users.id)} or ${openOrdersOf('driver', users.id)}
    or ${openOrdersOf('supplier', soleSupplierId)}`;
const openRefunds = sql`select ${orders.id} from ${refunds} join ${orders} on ${orders.id} = ${refunds.orderId}
  where ${isOpenRefund} and (${theirMoney})`;

const countOf = (ids: SQL): SQL<number> => sql`(select count(*)::int from (${ids}) ids)`;

export const waitingCounts = { openOrders: countOf(openOrders), openRefunds: countOf(openRefunds) };
export const hasNothingOpen = sql`(not exists (${openOrders}) and not exists (${openRefunds}))`;

/** What erasure would remove of a user's, and what it would wait for. */
export async function previewErasure(db: Db, userId: string): Promise<DeletionPreview> {
  const subject = await readSubject(db, userId);
  const open = await db
    .select({
      orderId: orders.id,
      number: orders.number,
      status: orders.status,
      refundStatus: refunds.status,
    })
    .from(orders)
    .leftJoin(refunds, eq(refunds.orderId, orders.id))
    .where(
      sql`${orders.id} in (select waiting.id from ${users}, lateral (${openOrders} union ${openRefunds}) waiting
        where ${users.id} = ${userId})`,
    )
    .orderBy(orders.number)
    .limit(MOST_SHOWN);
  return {
    counts: await countHoldings(db, subject),
    open,
    soleOwner: subject.soleSupplierId !== null,
  };
}
