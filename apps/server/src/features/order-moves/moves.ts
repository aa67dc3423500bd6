import {
  after,
  durations,
  isOpenStatus,
  mayMove,
  type NotificationKind,
  type OrderMove,
  orderMoves,
  type Party,
} from '@water/core';
import { invalidInput, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { returnStock, takeStock } from '../catalogue/stock';
import { releaseCoupon } from '../coupons/uses';
import { noCode } from '../orders/code';
import { openRefund } from '../money/refunds';
import { bookDelivery } from '../statements/book';
import { queueRecount } from '../track-record/track-record';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import { nextInvoiceNumber } from '../orders/invoice-numbers';
import { goodsAreWithSupplier } from '../orders/goods';
import type { Holder, OrderRow } from '../orders/tables';

export type Explanation = Partial<
  Pick<OrderRow, 'closeCause' | 'cancelReason' | 'reasonBy' | 'goodsReturned'>
>;

/** Who hears of each move. Whoever made it is left out. */
const notices: Record<OrderMove, [NotificationKind, Holder[]]> = {
  accept: ['order_accepted', ['customer']],
  reject: ['order_rejected', ['customer']],
  cancel: ['order_cancelled', ['customer', 'supplier']],
  expire: ['order_expired', ['customer', 'supplier']],
  start: ['order_out_for_delivery', ['customer']],
  deliver: ['order_delivered', ['customer', 'supplier']],
  fail: ['order_failed', ['customer', 'supplier', 'driver']],
};

export function wrongState({ status }: OrderRow, action: string): Refusal {
  return new Refusal(
    'invalid_state',
    `Cannot ${action} an order that is ${status.replaceAll('_', ' ')}`,
  );
}

/** Checks and does what is particular to one move, and returns the columns that it sets. */
async function prepare(
  tx: Tx,
  order: OrderRow,
  move: OrderMove,
  by: Party,
  why: Explanation,
): Promise<Partial<OrderRow>> {
  switch (move) {
    case 'accept':
      if (order.paymentMethod === 'upi' && order.paymentStatus !== 'paid')
        throw new Refusal('invalid_state', 'Confirm the UPI payment before accepting', {
          cause: 'payment_pending',
        });
      await takeStock(tx, order.supplierId, order.items);
      return { acceptedAt: tx.now, dueAt: after(order.placedAt, durations.stalledOrder) };
    case 'start':
      return { startedAt: tx.now };
    case 'deliver':
      await bookDelivery(tx, order);
      return { invoiceNumber: await nextInvoiceNumber(tx, order.supplierId) };
    case 'fail':
      if (order.startedAt && typeof why.goodsReturned !== 'boolean' && by !== 'system')
        throw invalidInput('goodsReturned', 'is needed once the delivery has started');
      return { ...why, goodsReturned: order.startedAt && (why.goodsReturned ?? null) };
    default:
      return why;
  }
}

function closing(order: OrderRow, closedAt: Date): Partial<OrderRow> {
  const unpaidByUpi = order.paymentMethod === 'upi' && order.paymentStatus === 'pending';
  return {
    ...noCode,
    ...(unpaidByUpi && { paymentStatus: 'failed' }),
    closedAt,
    dueAt: null,
    codeLocked: false,
    stalled: false,
  };
}

/** Gives back what an order took, now that it will never be delivered. */
async function unwind(tx: Tx, order: OrderRow): Promise<void> {
  if (order.acceptedAt && goodsAreWithSupplier(order))
    await returnStock(tx, order.supplierId, order.items);
  if (order.couponCode) await releaseCoupon(tx, order.id);
  if (order.paymentStatus === 'paid') await openRefund(tx, order);
}

/** The one way in which a status changes. The transaction must hold the order's lock. */
export async function moveOrder(
  tx: Tx,
  order: OrderRow,
  move: OrderMove,
  by: Party,
  why: Explanation = {},
): Promise<OrderRow> {
  if (!mayMove(move, order.status, by)) throw wrongState(order, move);
  const status = orderMoves[move].to;
  const closes = !isOpenStatus(status);
  const moved = await changeOrder(tx, order, {
    status,
    ...(await prepare(tx, order, move, by, why)),
    ...(closes && closing(order, tx.now)),
  });
  await addToTimeline(tx, moved, status, by);
  const [kind, told] = notices[move];
  await tell(
    tx,
    moved,
    why.closeCause === 'unpaid' ? 'order_cancelled_unpaid' : kind,
    told.filter((party) => party !== by),
  );
  if (closes && status !== 'delivered') await unwind(tx, moved);
  if (closes) await queueRecount(tx, [moved.supplierId]);
  return moved;
}
