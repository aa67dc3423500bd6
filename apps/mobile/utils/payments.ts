import type { Order } from '@water/core';

/** A UPI order whose money the supplier has not confirmed, whether open or closed. */
export function awaitsUpi({ paymentMethod, paymentStatus }: Order): boolean {
  return paymentMethod === 'upi' && paymentStatus !== 'paid';
}
