import { mayAct, type NotificationKind, type OrderMove, type Party } from '@water/core';
import { invalidInput, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { returnStock, takeStock } from '../catalogue/stock';
import { releaseCoupon } from '../coupons/uses';
import { tallyDelivered, tallyUndelivered } from '../figures/tally';
import { openRefund } from '../money/refunds';
import type { OrderChanges } from '../orders/changes';
import { goodsAreWithSupplier } from '../orders/goods';
import { nextInvoiceNumber } from '../orders/invoice-numbers';
import { issueInvoice } from '../orders/invoices';
import type { Holder, OrderRow } from '../orders/tables';
import { bookDelivery } from '../statements/book';
import { queuePatternCheck } from '../ratings/patterns';
import { queueRecount } from '../track-record/track-record';
import { planRound } from '../tracking/round';

export type Explanation = Pick<
  OrderChanges,
  'closeCause' | 'cancelReason' | 'reasonBy' | 'goodsReturned'
>;

type Step = (tx: Tx, order: OrderRow) => Promise<void>;

interface Effects {
  /** Runs first and may refuse. Returns the columns that are written with the new status. */
  before?(
    tx: Tx,
    order: OrderRow,
    by: Party,
    why: Explanation,
  ): Promise<OrderChanges> | OrderChanges;
  notice: NotificationKind;
  /** Whoever made the move is left out. */
  told: Holder[];
  /** Run in turn on the moved order. */
  afterwards: Step[];
}

const restock: Step = async (tx, order) => {
  if (goodsAreWithSupplier(order)) await returnStock(tx, order.supplierId, order.items);
};

const freeCoupon: Step = async (tx, order) => {
  if (order.couponCode) await releaseCoupon(tx, order.id);
};

const refund: Step = async (tx, order) => {
  if (order.paymentStatus === 'paid') await openRefund(tx, order);
};

const recount: Step = async (tx, { supplierId, couponCode, status }) => {
  await queueRecount(tx, [supplierId]);
  if (couponCode && status === 'delivered') await queuePatternCheck(tx, [supplierId]);
};

/** For an order that will never be delivered. */
const unwind = [freeCoupon, refund, recount, tallyUndelivered];

/** All that each move does besides setting the status, in the move's own transaction. */
export const effects: Record<OrderMove, Effects> = {
  accept: {
    async before(tx, order, by) {
      if (!mayAct(by, 'accept', order))
        throw new Refusal('invalid_state', 'Confirm the UPI payment before accepting', {
          cause: 'payment_pending',
        });
      await takeStock(tx, order.supplierId, order.items);
      return { acceptedAt: tx.now };
    },
    notice: 'order_accepted',
    told: ['customer'],
    afterwards: [],
  },
  reject: { notice: 'order_rejected', told: ['customer'], afterwards: unwind },
  cancel: { notice: 'order_cancelled', told: ['customer', 'supplier'], afterwards: unwind },
  expire: { notice: 'order_expired', told: ['customer', 'supplier'], afterwards: unwind },
  start: {
    before: (tx) => ({ startedAt: tx.now }),
    notice: 'order_out_for_delivery',
    told: ['customer'],
    afterwards: [(tx, order) => planRound(tx, order, 'started')],
  },
  deliver: {
    async before(tx, order) {
      // A driver who came here out of turn goes on from this door.
      await planRound(tx, order, 'chosen');
      await bookDelivery(tx, order);
      await issueInvoice(tx, order.id);
      return { invoiceNumber: await nextInvoiceNumber(tx, order.supplierId) };
    },
    notice: 'order_delivered',
    told: ['customer', 'supplier'],
    afterwards: [recount, tallyDelivered],
  },
  fail: {
    before(_tx, { startedAt }, by, { goodsReturned }) {
      if (startedAt && typeof goodsReturned !== 'boolean' && by !== 'system')
        throw invalidInput('goodsReturned', 'is needed once the delivery has started');
      return { goodsReturned: startedAt && (goodsReturned ?? null) };
    },
    notice: 'order_failed',
    told: ['customer', 'supplier', 'driver'],
    afterwards: [restock, ...unwind],
  },
};
