import { openRefundStatuses, type Party, type RefundStatus } from '@water/core';
import { eq } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { addToTimeline, announceChange, tell } from '../orders/changes';
import { goodsAreWithSupplier } from '../orders/goods';
import type { Holder, OrderRow } from '../orders/tables';
import { refunds } from './tables';

type Refund = typeof refunds.$inferSelect;

const sides: Holder[] = ['customer', 'supplier'];

async function report(tx: Tx, order: OrderRow, status: RefundStatus, by: Party): Promise<void> {
  await addToTimeline(tx, order, `refund_${status}`, by);
  if (status === 'review' || status === 'declined') return;
  await tell(
    tx,
    order,
    `refund_${status}`,
    sides.filter((side) => side !== by),
  );
}

/** For money confirmed on an order that closed undelivered, whichever of the two came first. */
export async function openRefund(tx: Tx, order: OrderRow): Promise<void> {
  if (order.totalPaise === 0) return;
  const status = goodsAreWithSupplier(order) ? 'due' : 'review';
  await tx.db
    .insert(refunds)
    .values({ orderId: order.id, status, amountPaise: order.totalPaise, createdAt: tx.now });
  await report(tx, order, status, 'system');
}

/** The order's lock covers its refund too. */
async function refundIn(
  tx: Tx,
  order: OrderRow,
  statuses: readonly RefundStatus[],
): Promise<Refund> {
  const [refund] = await tx.db.select().from(refunds).where(eq(refunds.orderId, order.id));
  if (!refund) throw new Refusal('invalid_state', 'This order has no refund');
  if (!statuses.includes(refund.status))
    throw new Refusal(
      'invalid_state',
      `Not possible while the refund's status is ${refund.status}`,
    );
  return refund;
}

async function write(tx: Tx, order: OrderRow, changes: Partial<Refund>): Promise<void> {
  await tx.db.update(refunds).set(changes).where(eq(refunds.orderId, order.id));
  announceChange(tx, order);
}

/** Repeating a step changes nothing. */
async function advance(
  tx: Tx,
  order: OrderRow,
  refund: Refund,
  changes: Pick<Refund, 'status'> & Partial<Refund>,
  by: Party,
): Promise<void> {
  if (refund.status === changes.status) return markRepeat(tx);
  await write(tx, order, changes);
  await report(tx, order, changes.status, by);
}

export async function setRefundUpiId(tx: Tx, order: OrderRow, upiId: string): Promise<void> {
  await refundIn(tx, order, ['review', 'due']);
  await write(tx, order, { upiId });
}

export async function markRefundSent(tx: Tx, order: OrderRow, utr: string | null): Promise<void> {
  const refund = await refundIn(tx, order, ['due', 'sent']);
  if (!refund.upiId)
    throw new Refusal('invalid_state', 'The customer has not given a UPI id for the refund', {
      cause: 'no_refund_upi_id',
    });
  await advance(tx, order, refund, { status: 'sent', utr }, 'supplier');
}

export async function markRefundReceived(tx: Tx, order: OrderRow): Promise<void> {
  const refund = await refundIn(tx, order, ['sent', 'received']);
  await advance(tx, order, refund, { status: 'received' }, 'customer');
}

/** An admin may put an open refund in any status, such as back to due when it never arrived. */
export async function settleRefund(tx: Tx, order: OrderRow, status: RefundStatus): Promise<void> {
  const refund = await refundIn(tx, order, [...openRefundStatuses, status]);
  await advance(tx, order, refund, { status }, 'admin');
}
