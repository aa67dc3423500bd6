import { cansIn, type DepositLot, depositFor, emptiesOf, redeemed } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../../platform/services';
import { addEntry, type Handler } from '../money/entries';
import { changeOrder } from '../orders/changes';
import type { OrderRow } from '../orders/tables';
import { depositLots, isHeld } from './tables';

type Lot = DepositLot & { orderId: string };

/** Oldest first. The locks keep two returns from both being paid for one can. */
export function lockLots({ db }: Tx, supplierId: string, customerId: string): Promise<Lot[]> {
  return db
    .select({
      orderId: depositLots.orderId,
      cans: depositLots.cans,
      ratePaise: depositLots.ratePaise,
    })
    .from(depositLots)
    .where(
      and(eq(depositLots.customerId, customerId), eq(depositLots.supplierId, supplierId), isHeld),
    )
    .orderBy(depositLots.sequence)
    .for('no key update');
}

export async function takeBack({ db }: Tx, parts: Lot[]): Promise<void> {
  for (const { orderId, cans } of parts)
    await db
      .update(depositLots)
      .set({ cans: sql`${depositLots.cans} - ${cans}` })
      .where(eq(depositLots.orderId, orderId));
}

/** Fixes a locked order's count of empties, and books the deposit that follows. The first count stands. */
export async function confirmEmpties(
  tx: Tx,
  order: OrderRow,
  counted: number | null | undefined,
  by: Handler & { happenedAt: Date },
): Promise<OrderRow> {
  if (order.emptiesConfirmed) return order;
  const { id: orderId, supplierId, customerId, depositRatePaise: ratePaise } = order;
  const emptiesReturned = counted ?? emptiesOf(order);
  const kept = cansIn(order.items) - emptiesReturned;
  const depositsHeld =
    ratePaise > 0 && kept < 0 && customerId ? await lockLots(tx, supplierId, customerId) : [];
  const depositPaise = depositFor({ ...order, depositsHeld }, emptiesReturned);
  if (depositPaise > 0)
    await tx.db
      .insert(depositLots)
      .values({ orderId, supplierId, customerId, ratePaise, cans: kept });
  if (depositPaise < 0) await takeBack(tx, redeemed(depositsHeld, -kept));
  if (depositPaise !== 0) {
    const kind = depositPaise > 0 ? 'deposit_taken' : 'deposit_returned';
    await addEntry(tx, { kind, orderId, supplierId, amountPaise: Math.abs(depositPaise), ...by });
  }
  return changeOrder(tx, order, { emptiesReturned, depositPaise, emptiesConfirmed: true });
}
