import { openRefundStatuses, type Party, type RefundStatus } from '@water/core';
import { eq } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { addToTimeline, announceChange, tell } from '../orders/changes';
import { goodsAreWithSupplier } from '../orders/goods';
import type { Holder, OrderRow } from '../orders/tables';
import { addEntry, type Handler } from './entries';
import { refunds } from './tables';

type Refund = typeof refunds.$inferSelect;
type Owed = Pick<Refund, 'cause' | 'amountPaise'> & { status: 'review' | 'due' };

const sides: Holder[] = ['customer', 'supplier'];

const isUnsent = ({ status }: Refund): boolean => status === 'review' || status === 'due';
const isSent = ({ status }: Refund): boolean => status === 'sent' || status === 'received';

const undisputedIn = ({
  status,
  amountPaise,
  undisputedPaise = 0,
}: Refund | (Owed & Partial<Refund>)): number => (status === 'due' ? amountPaise : undisputedPaise);

/** The order's lock covers its refund too. */
async function refundOf(tx: Tx, order: OrderRow): Promise<Refund | undefined> {
  const [refund] = await tx.db.select().from(refunds).where(eq(refunds.orderId, order.id));
  return refund;
}

async function report(
  tx: Tx,
  order: OrderRow,
  { status, amountPaise }: Refund,
  by: Party,
): Promise<void> {
  await addToTimeline(tx, order, `refund_${status}`, by);
  announceChange(tx, order);
  if (status === 'review') return;
  const told = sides.filter((side) => side !== by);
  await tell(tx, order, `refund_${status}`, told, { amountPaise });
}

/** It joins a refund that is still unsent, and otherwise follows the last one. */
export async function addRefund(tx: Tx, order: OrderRow, owed: Owed, by: Party): Promise<void> {
  if (owed.amountPaise === 0) return;
  const last = await refundOf(tx, order);
  const refund: Refund =
    last && isUnsent(last)
      ? {
          ...last,
          amountPaise: last.amountPaise + owed.amountPaise,
          undisputedPaise: undisputedIn(last) + undisputedIn(owed),
          ...(owed.status === 'review' && { status: 'review', cause: owed.cause }),
        }
      : {
          ...owed,
          orderId: order.id,
          undisputedPaise: 0,
          upiId: null,
          utr: null,
          reason: null,
          createdAt: tx.now,
        };
  await tx.db
    .insert(refunds)
    .values(refund)
    .onConflictDoUpdate({ target: refunds.orderId, set: refund });
  await report(tx, order, refund, by);
}

/** For money confirmed on an order that closed undelivered, whichever of the two came first. */
export function openRefund(tx: Tx, order: OrderRow): Promise<void> {
  // Cash on an order that never started means that a driver set out with no signal.
  const leftUnseen = order.paymentMethod === 'cash' && !order.startedAt;
  const status = goodsAreWithSupplier(order) && !leftUnseen ? 'due' : 'review';
  const owed = { status, cause: 'undelivered', amountPaise: order.totalPaise } as const;
  return addRefund(tx, order, owed, 'system');
}

async function refundIn(
  tx: Tx,
  order: OrderRow,
  statuses: readonly RefundStatus[],
): Promise<Refund> {
  const refund = await refundOf(tx, order);
  if (!refund) throw new Refusal('invalid_state', 'This order has no refund');
  if (!statuses.includes(refund.status))
    throw new Refusal(
      'invalid_state',
      `Not possible while the refund's status is ${refund.status}`,
    );
  return refund;
}

/** Repeating a step changes nothing. Money that turns out not to have gone is booked back. */
async function advance(
  tx: Tx,
  order: OrderRow,
  before: Refund,
  changes: Pick<Refund, 'status'> & Partial<Refund>,
  by: Handler,
): Promise<void> {
  if (before.status === changes.status) return markRepeat(tx);
  const refund = { ...before, ...changes };
  const sign = Number(isSent(refund)) - Number(isSent(before));
  if (sign !== 0) {
    const { orderId, upiId, utr } = refund;
    const moved = { kind: 'refund_sent', amountPaise: sign * refund.amountPaise } as const;
    await addEntry(tx, { ...moved, ...by, supplierId: order.supplierId, orderId, upiId, utr });
  }
  await tx.db
    .update(refunds)
    .set({ ...changes, ...(sign < 0 && { utr: null }) })
    .where(eq(refunds.orderId, order.id));
  await report(tx, order, refund, by.party);
}

export async function setRefundUpiId(tx: Tx, order: OrderRow, upiId: string): Promise<void> {
  if ((await refundOf(tx, order))?.upiId === upiId) return;
  const { status, amountPaise } = await refundIn(tx, order, ['review', 'due']);
  await tx.db.update(refunds).set({ upiId }).where(eq(refunds.orderId, order.id));
  announceChange(tx, order);
  if (status === 'due') await tell(tx, order, 'refund_upi_id_given', ['supplier'], { amountPaise });
}

/** `paid.upiId` is where the money went, which the customer may have changed in the meantime. */
export async function markRefundSent(
  tx: Tx,
  order: OrderRow,
  paid: Partial<Pick<Refund, 'upiId' | 'utr'>>,
  personId: string,
): Promise<void> {
  const refund = await refundIn(tx, order, ['due', 'sent']);
  if (!refund.upiId)
    throw new Refusal('invalid_state', 'The customer has not given a UPI id for the refund', {
      cause: 'no_refund_upi_id',
    });
  const sent = {
    status: 'sent',
    upiId: paid.upiId ?? refund.upiId,
    utr: paid.utr ?? null,
  } as const;
  await advance(tx, order, refund, sent, { party: 'supplier', personId });
}

export async function markRefundReceived(tx: Tx, order: OrderRow): Promise<void> {
  const refund = await refundIn(tx, order, ['sent', 'received']);
  await advance(tx, order, refund, { status: 'received' }, { party: 'customer' });
}

/** An admin may put an open refund in any status, such as back to due when it never arrived. */
export async function settleRefund(
  tx: Tx,
  order: OrderRow,
  { status, from, reason }: { status: RefundStatus; from?: RefundStatus | null; reason: string },
): Promise<void> {
  const open = openRefundStatuses.filter((each) => each === (from ?? each));
  const refund = await refundIn(tx, order, [...open, status]);
  const shown = status === 'declined' && order.customerId ? reason : null;
  const spared = status === 'declined' && refund.status === 'review' ? refund.undisputedPaise : 0;
  const rest = spared > 0 && ({ status: 'due', amountPaise: spared, undisputedPaise: 0 } as const);
  await advance(tx, order, refund, { status, reason: shown, ...rest }, { party: 'admin' });
}
