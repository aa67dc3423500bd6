import { createHash } from 'node:crypto';
import type { api } from '@water/core';
import { and, eq } from 'drizzle-orm';
import { violates } from '../../platform/database/errors';
import type { Call } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { type OrderReply, presentOrder, viewOrder } from '../order-views/view';
import { ONE_ORDER_PER_KEY, retryKeys } from '../orders/tables';
import { makeOrder } from './placement';

type Placing = Call<typeof api.placeOrder>;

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
    return await call.transact(async (tx) => {
      const { order, depositsHeld, customerName } = await makeOrder(
        tx,
        call.user.id,
        call.body,
        retryKey,
      );
      const joined = {
        customerName,
        driverName: null,
        supplierPhone: null,
        refund: null,
        problem: null,
        rating: null,
      };
      return presentOrder(tx, { ...order, ...joined, depositsHeld }, 'customer');
    });
  } catch (error) {
    const mayBeResent = error instanceof Refusal || violates(error, ONE_ORDER_PER_KEY);
    const earlier = mayBeResent && (await findEarlierOrder(call, retryKey.requestHash));
    if (earlier) return earlier;
    throw error;
  }
}
