import { randomUUID } from 'node:crypto';
import { adminApi } from '@water/core/admin';
import type { Market } from './market';

/** From the supplier to the platform; below zero, the other way. */
export async function recordPayment(
  market: Market,
  { id }: { id: string },
  amountPaise: number,
  reference = 'Cheque 104',
) {
  const payment = { id, amountPaise, reference, entryId: randomUUID() };
  return (await market.admin()).call(adminApi.recordPlatformPayment, payment);
}
