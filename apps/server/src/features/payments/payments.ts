import { isAbandoned, type Party } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import { violates } from '../../platform/database/errors';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { addToTimeline, changeOrder, type OrderChanges, tell } from '../orders/changes';
import { requireRoomForClaim } from '../orders/conduct';
import { ONE_PAYMENT_PER_UTR, type OrderRow, orders } from '../orders/tables';
import { queueRecount } from '../track-record/track-record';
import { addEntry, type Handler } from '../money/entries';
import { openRefund } from '../money/refunds';

/** Undefined keeps the UTR that the order has, and null clears it. */
type GivenUtr = string | null | undefined;

const utrUsed = (): Refusal =>
  new Refusal('utr_used', 'This UTR has already paid for another order', { field: 'utr' });

export function requireMethod(order: OrderRow, method: OrderRow['paymentMethod']): void {
  if (order.paymentMethod !== method)
    throw new Refusal('invalid_state', `This order is paid by ${order.paymentMethod}`);
}

/** The one place where an order becomes paid. Its caller adds the entry that says to whom. */
export async function markPaid(
  tx: Tx,
  order: OrderRow,
  by: Party,
  changes: OrderChanges = {},
): Promise<void> {
  const paid = await changeOrder(tx, order, {
    ...changes,
    paymentStatus: 'paid',
  }).catch((error: unknown) => {
    throw violates(error, ONE_PAYMENT_PER_UTR) ? utrUsed() : error;
  });
  const inCash = paid.paymentMethod === 'cash';
  await addToTimeline(tx, paid, inCash ? 'cash_collected' : 'payment_confirmed', by);
  if (!inCash) await tell(tx, paid, 'payment_confirmed', ['customer']);
  if (!isAbandoned(paid)) return;
  await openRefund(tx, paid);
  await queueRecount(tx, [paid.supplierId]);
}

/** Only a confirmed UTR is taken, so a false claim cannot use up someone else's. */
export async function claimPayment(tx: Tx, order: OrderRow, utr: GivenUtr): Promise<void> {
  requireMethod(order, 'upi');
  if (order.paymentStatus === 'paid') return;
  if (order.claimRuling)
    throw new Refusal('invalid_state', 'An admin has already dismissed this claim');
  const isPaid = sql`${orders.paymentStatus} = 'paid'`;
  if (utr && (await tx.db.$count(orders, and(eq(orders.upiRef, utr), isPaid))) > 0) throw utrUsed();
  if (!order.paymentClaimedAt) await requireRoomForClaim(tx, order);

  await changeOrder(tx, order, {
    upiRef: utr,
    paymentClaimedAt: order.paymentClaimedAt ?? tx.now,
  });
  // A repeat may correct the UTR, and alerts nobody again.
  if (order.paymentClaimedAt) return;
  await addToTimeline(tx, order, 'payment_claimed', 'customer');
  await tell(tx, order, 'payment_claimed', ['supplier']);
}

async function receiveByUpi(
  tx: Tx,
  order: OrderRow,
  by: Handler,
  changes: OrderChanges,
): Promise<void> {
  const { id: orderId, supplierId, totalPaise: amountPaise } = order;
  await addEntry(tx, { kind: 'upi_received', orderId, supplierId, amountPaise, ...by });
  await markPaid(tx, order, by.party, { ...changes, paymentMethod: 'upi' });
}

export async function confirmPayment(
  tx: Tx,
  order: OrderRow,
  utr: GivenUtr,
  personId: string,
): Promise<void> {
  if (!order.upiAtDoor) requireMethod(order, 'upi');
  if (order.paymentStatus === 'paid') return;
  // A UTR leads to the payer's bank account, so an erased customer's order takes none.
  const upiRef = order.customerId && utr;
  await receiveByUpi(tx, order, { party: 'supplier', personId }, { upiRef });
}

export async function settleClaim(
  tx: Tx,
  order: OrderRow,
  { upheld, reason }: { upheld: boolean; reason: string },
): Promise<void> {
  const claimRuling = upheld ? 'upheld' : 'dismissed';
  if (order.claimRuling === claimRuling) return markRepeat(tx);
  if (!order.paymentClaimedAt || order.paymentStatus !== 'failed' || order.claimRuling)
    throw new Refusal('invalid_state', 'This order has no payment claim waiting for an admin');
  if (upheld) return receiveByUpi(tx, order, { party: 'admin' }, { claimRuling });
  await changeOrder(tx, order, { claimRuling, dismissalReason: order.customerId && reason });
  await addToTimeline(tx, order, 'payment_claim_dismissed', 'admin');
  await tell(tx, order, 'payment_claim_dismissed', ['customer']);
}
