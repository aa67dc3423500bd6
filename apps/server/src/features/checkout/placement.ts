import { randomUUID } from 'node:crypto';
import { type api, formatPaise, limits, type Quote } from '@water/core';
import type { z } from 'zod';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { requireUseLeft } from '../coupons/eligibility';
import { issueCode } from '../orders/code';
import { requireFewCancellations, requireFewClaims } from '../orders/conduct';
import { nextDeadline } from '../orders/deadline';
import type { OrderRow } from '../orders/tables';
import { type BasketFacts, readBasket } from './basket';
import { announceStatus, tell } from '../orders/changes';
import { insertOrder, type RetryKey } from './insert-order';
import { checkAndPrice } from './quote';
import { supplierUnavailable } from './reach';

type OrderRequest = z.output<typeof api.placeOrder.body>;

function requireMayOrder({ role, deletionRequestedAt }: BasketFacts['customer']): void {
  if (role !== 'customer') throw new Refusal('forbidden', 'This needs the customer role');
  if (deletionRequestedAt)
    throw new Refusal('deletion_pending', 'Withdraw your deletion request to order again');
}

function requireAgreed(quote: Quote, body: OrderRequest): void {
  if (quote.totalPaise !== body.expectedTotalPaise)
    throw new Refusal('price_changed', `The total is now ${formatPaise(quote.totalPaise)}`, {
      breakdown: quote,
    });
  if (body.paymentMethod === 'upi' && !quote.acceptsUpi)
    throw new Refusal('upi_unavailable', 'This order cannot be paid by UPI. Choose cash');
}

/**
 * Checks, prices and writes a new order, and tells the supplier. It needs no HTTP call. A key that
 * has made an order before fails on `ONE_ORDER_PER_KEY`, and any failure must undo the transaction.
 */
export async function makeOrder(
  tx: Tx,
  customerId: string,
  body: OrderRequest,
  retryKey: RetryKey,
): Promise<{ order: OrderRow; customerName: string }> {
  const facts = await readBasket(tx, customerId, body, { lockCustomer: true });
  requireMayOrder(facts.customer);
  const { quote, address, supplier } = checkAndPrice(facts, body, tx.now);
  requireAgreed(quote, body);

  const id = randomUUID();
  const { paymentMethod } = body;
  const start = { status: 'placed', paymentStatus: 'pending', stalled: false } as const;
  const deadline = nextDeadline({ ...start, paymentMethod, placedAt: tx.now });
  const { openOrders, couponUses, unconfirmedClaims, cancellations, available, order } =
    await insertOrder(
      tx,
      {
        ...quote,
        ...issueCode(tx.keys, id),
        id,
        customerId,
        supplierId: body.supplierId,
        addressId: body.addressId,
        addressSnapshot: address,
        supplierName: supplier.name,
        fssaiNumber: supplier.fssaiNumber,
        payeeUpiId: paymentMethod === 'upi' ? supplier.upiId : null,
        paymentMethod,
        placedAt: tx.now,
        dueAt: deadline && deadline.at,
      },
      retryKey,
    );
  // The first query may have waited for the lock with an older view of these. The insert's is current.
  if (!available) throw supplierUnavailable();
  requireFewCancellations(cancellations, tx.now);
  if (paymentMethod === 'upi') requireFewClaims(unconfirmedClaims);
  if (facts.coupon) requireUseLeft(facts.coupon, couponUses);
  if (openOrders >= limits.openOrders)
    throw new Refusal('limit_reached', `At most ${limits.openOrders} orders can be open at once`, {
      cause: 'open_orders',
      limit: limits.openOrders,
    });

  announceStatus(tx, order);
  await tell(tx, order, 'order_placed', ['supplier']);
  return { order, customerName: facts.customer.name };
}
