import { type DeletionPreview, type ErasureHold, erasureHolds } from '@water/core';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { users } from '../accounts/tables';
import { hasUnsettledClaim, openOrdersOf, orders } from '../orders/tables';
import { isOpenRefund, refunds } from '../money/tables';
import { isUnclosedProblem, problems } from '../problems/tables';
import { countHoldings } from './holdings';
import { readSubject, soleSupplierId } from './subject';
import { depositLots, isHeld } from '../deposits/tables';

const MOST_SHOWN = 20;

// These select order ids, inside a query that reads `users`.
const theirMoney = sql`${orders.customerId} = ${users.id} or ${orders.supplierId} = ${soleSupplierId}`;
const openOrders = sql`select ${orders.id} from ${orders}
  where ${openOrdersOf('customer', users.id)} or ${openOrdersOf('driver', users.id)}
    or ${openOrdersOf('supplier', soleSupplierId)}`;
const openRefunds = sql`select ${orders.id} from ${refunds} join ${orders} on ${orders.id} = ${refunds.orderId}
  where ${isOpenRefund} and (${theirMoney})`;
const openClaims = sql`select ${orders.id} from ${orders}
  where ${hasUnsettledClaim(orders)} and (${theirMoney})`;
const openProblems = sql`select ${problems.orderId} from ${problems} where ${isUnclosedProblem}
  and (${problems.customerId} = ${users.id} or ${problems.supplierId} = ${soleSupplierId})`;
const openDeposits = sql`select ${depositLots.orderId} from ${depositLots}
  where ${isHeld} and ${depositLots.customerId} is not null
    and (${depositLots.customerId} = ${users.id} or ${depositLots.supplierId} = ${soleSupplierId})`;

const holds: Record<ErasureHold, SQL> = {
  order: openOrders,
  refund: openRefunds,
  claim: openClaims,
  deposit: openDeposits,
  problem: openProblems,
};
const everyHold = sql.join(
  erasureHolds.map((hold) => sql`select id, ${hold}::text as hold from (${holds[hold]}) ids (id)`),
  sql` union all `,
);

const countOf = (ids: SQL): SQL<number> => sql`(select count(*)::int from (${ids}) ids)`;

export const waitingCounts = {
  openOrders: countOf(openOrders),
  openRefunds: countOf(openRefunds),
  openClaims: countOf(openClaims),
  openDeposits: countOf(openDeposits),
  openProblems: countOf(openProblems),
};
export const hasNothingOpen = sql`(not exists (${everyHold}))`;

/** What erasure would remove of a user's, and what it would wait for. */
export async function previewErasure(db: Db, userId: string): Promise<DeletionPreview> {
  const subject = await readSubject(db, userId);
  const open = await db
    .select({
      orderId: orders.id,
      number: orders.number,
      waitsFor: sql<ErasureHold>`held.hold`,
      status: orders.status,
      refundStatus: refunds.status,
    })
    .from(orders)
    .leftJoin(refunds, eq(refunds.orderId, orders.id))
    .innerJoin(
      sql`(select waiting.id, min(waiting.hold) as hold from ${users}, lateral (${everyHold}) waiting
        where ${users.id} = ${userId} group by waiting.id) held`,
      sql`held.id = ${orders.id}`,
    )
    .orderBy(orders.number)
    .limit(MOST_SHOWN);
  return {
    counts: await countHoldings(db, subject),
    open,
    soleOwner: subject.soleSupplierId !== null,
  };
}
