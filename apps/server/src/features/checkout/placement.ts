import { createHash, randomUUID } from 'node:crypto';
import { after, type api, durations, formatPaise, limits, type Quote } from '@water/core';
import { and, eq } from 'drizzle-orm';
import { violates } from '../../platform/database/errors';
import type { Call } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { requireUseLeft } from '../coupons/eligibility';
import { issueCode } from '../orders/code';
import { type BasketFacts, readBasket } from './basket';
import { announceStatus, tell } from '../orders/changes';
import { insertOrder, type RetryKey } from './insert-order';
import { checkAndPrice } from './quote';
import { supplierUnavailable } from './reach';
import { ONE_ORDER_PER_KEY, retryKeys } from '../orders/tables';
import { type OrderReply, presentOrder, viewOrder } from '../order-views/view';

type Placing = Call<typeof api.placeOrder>;

function requireMayOrder({ role, deletionRequestedAt }: BasketFacts['customer']): void {
  if (role !== 'customer') throw new Refusal('forbidden', 'This needs the customer role');
  if (deletionRequestedAt)
    throw new Refusal('deletion_pending', 'Withdraw your deletion request to order again');
}

function requireAgreed(quote: Quote, body: Placing['body']): void {
  if (quote.totalPaise !== body.expectedTotalPaise)
    throw new Refusal('price_changed', `The total is now ${formatPaise(quote.totalPaise)}`, {
      breakdown: quote,
    });
  if (body.paymentMethod === 'upi' && !quote.acceptsUpi)
    throw new Refusal('upi_unavailable', 'This order cannot be paid by UPI. Choose cash');
}

async function place(tx: Tx, { user, body }: Placing, retryKey: RetryKey): Promise<OrderReply> {
  const facts = await readBasket(tx, user.id, body, { lockCustomer: true });
  requireMayOrder(facts.customer);
  const { quote, address, supplier } = checkAndPrice(facts, body, tx.now);
  requireAgreed(quote, body);

  const id = randomUUID();
  const byUpi = body.paymentMethod === 'upi';
  const { openOrders, couponUses, available, order } = await insertOrder(
    tx,
    {
      ...quote,
      ...issueCode(tx.keys, id),
      id,
      customerId: user.id,
      supplierId: body.supplierId,
      addressId: body.addressId,
      addressSnapshot: address,
      supplierName: supplier.name,
      fssaiNumber: supplier.fssaiNumber,
      payeeUpiId: byUpi ? supplier.upiId : null,
      paymentMethod: body.paymentMethod,
      placedAt: tx.now,
      dueAt: after(tx.now, byUpi ? durations.payByUpi : durations.acceptOrder),
    },
    retryKey,
  );
  // The first query may have waited for the lock with an older view of these. The insert's is current.
  if (!available) throw supplierUnavailable();
  if (facts.coupon) requireUseLeft(facts.coupon, couponUses);
  if (openOrders >= limits.openOrders)
    throw new Refusal('limit_reached', `At most ${limits.openOrders} orders can be open at once`, {
      cause: 'open_orders',
      limit: limits.openOrders,
    });

  announceStatus(tx, order);
  await tell(tx, order, 'order_placed', ['supplier']);
  const joined = {
    customerName: facts.customer.name,
    driverName: null,
    refund: null,
    rating: null,
  };
  return presentOrder(tx, { ...order, ...joined }, 'customer');
}

/** The order that the call's key placed. Given a hash, it refuses an order made by another request. */
export async function findEarlierOrder(
  call: Placing | Call<typeof api.findPlacedOrder>,
  requestHash?: string,
): Promise<OrderReply | null> {
  const [earlier] = await call.db
    .select()
    .from(retryKeys)
    .where(and(eq(retryKeys.userId, call.user.id), eq(retryKeys.key, call.retryKey)));
  if (!earlier) return null;
  if (requestHash && earlier.requestHash !== requestHash)
    throw new Refusal('retry_key_reused', 'This Idempotency-Key was used for a different order');
  return viewOrder(call, call.user, earlier.orderId);
}

/**
 * A resent request always fails to place: on its key, or sooner on whatever has changed since. So the
 * key is looked up only after a failure, and a first request never pays for the look-up.
 */
export async function placeOrder(call: Placing): Promise<OrderReply> {
  const { couponCode, ...terms } = call.body;
  const request = JSON.stringify([terms, couponCode || null]);
  const retryKey = {
    key: call.retryKey,
    requestHash: createHash('sha256').update(request).digest('base64url'),
  };
  try {
    return await call.transact((tx) => place(tx, call, retryKey));
  } catch (error) {
    const mayBeResent = error instanceof Refusal || violates(error, ONE_ORDER_PER_KEY);
    const earlier = mayBeResent && (await findEarlierOrder(call, retryKey.requestHash));
    if (earlier) return earlier;
    throw error;
  }
}
