import { randomUUID } from 'node:crypto';
import { formatPaise, type Quote } from '@water/core';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { reserveCoupon } from '../coupons/uses';
import { announceStatus, tell } from '../orders/changes';
import { issueCode } from '../orders/code';
import { insertOrder, type RetryKey } from '../orders/insert-order';
import type { OrderRow } from '../orders/tables';
import { type BasketFacts, readBasket } from './basket';
import { type OrderRequest, requireWithinLimits } from './limits';
import { checkAndPrice, type Timing } from './quote';

export function requireMayOrder({
  role,
  deletionRequestedAt,
}: Pick<BasketFacts['customer'], 'role' | 'deletionRequestedAt'>): void {
  if (role !== 'customer') throw new Refusal('forbidden', 'This needs the customer role');
  if (deletionRequestedAt)
    throw new Refusal('deletion_pending', 'Withdraw your deletion request to order again');
}

export function priceChanged(quote: Quote): Refusal {
  return new Refusal('price_changed', `The total is now ${formatPaise(quote.totalPaise)}`, {
    breakdown: quote,
  });
}

function requireAgreed(quote: Quote, body: OrderRequest, { ahead }: Timing): void {
  const rise = quote.totalPaise - body.expectedTotalPaise;
  if (ahead ? rise > 0 : rise !== 0) throw priceChanged(quote);
  if (quote.depositPaise !== (body.expectedDepositPaise ?? quote.depositPaise))
    throw new Refusal('price_changed', `The deposit is now ${formatPaise(quote.depositPaise)}`, {
      breakdown: quote,
    });
  if (body.paymentMethod === 'upi' && !quote.acceptsUpi)
    throw new Refusal('upi_unavailable', 'This order cannot be paid by UPI. Choose cash');
}

/**
 * Checks, prices and writes a new order, and tells the supplier. It needs no HTTP call. A key that
 * has made an order before fails on `ONE_ORDER_PER_KEY`. One that was booked ahead may cost less
 * than was expected, and its schedule tells the supplier.
 */
export async function makeOrder(
  tx: Tx,
  customerId: string,
  body: OrderRequest,
  retryKey: RetryKey,
  timing: Timing = {},
): Promise<{ order: OrderRow; customerName: string; depositsHeld: BasketFacts['depositsHeld'] }> {
  const facts = await readBasket(tx, customerId, body, { lockCustomer: true });
  requireMayOrder(facts.customer);
  const { quote, address, supplier } = checkAndPrice(facts, body, tx.now, timing);
  requireAgreed(quote, body, timing);
  await requireWithinLimits(tx, customerId, body, facts.coupon, timing);

  const id = randomUUID();
  const { paymentMethod } = body;
  const order = await insertOrder(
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
    },
    retryKey,
  );
  if (quote.couponCode) await reserveCoupon(tx, id, customerId, quote.couponCode);
  announceStatus(tx, order);
  if (!timing.ahead) await tell(tx, order, 'order_placed', ['supplier']);
  return { order, customerName: facts.customer.name, depositsHeld: facts.depositsHeld };
}
