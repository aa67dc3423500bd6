import { HOUR, limits, SECOND } from '@water/core';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { hasUnconfirmedClaim, isCancelled, type OrderRow, orders } from './tables';

export function unconfirmedClaimsOf(customerId: SQLWrapper | string): SQL<number> {
  return sql`(select count(*)::int from ${orders}
    where ${orders.customerId} = ${customerId} and ${hasUnconfirmedClaim(orders)})`;
}

export function requireFewClaims(unconfirmed: number): void {
  const limit = limits.unconfirmedClaims;
  if (unconfirmed < limit) return;
  throw new Refusal(
    'limit_reached',
    `${limit} of your UPI payments are unconfirmed. Pay cash until they are settled`,
    { cause: 'unconfirmed_claims', limit },
  );
}

/** Orders placed before the limit was reached must not be a way round it. */
export async function requireRoomForClaim({ db }: Tx, { customerId }: OrderRow): Promise<void> {
  if (!customerId) return;
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`claims of ${customerId}`}, 0))`,
  );
  const { rows } = await db.execute<{ claims: number }>(
    sql`select ${unconfirmedClaimsOf(customerId)} as claims`,
  );
  requireFewClaims(only(rows).claims);
}

/**
 * When the customer cancelled, or left an order unpaid, in milliseconds and newest first. A run of an
 * hour that ended an hour ago is the oldest that matters.
 */
export function recentCancellationsOf(customerId: SQLWrapper, now: SQLWrapper): SQL<number[]> {
  return sql`to_json(array(select round(extract(epoch from ${orders.closedAt}) * 1000) from ${orders}
    where ${orders.customerId} = ${customerId} and ${isCancelled(orders)}
      and ${orders.closedAt} > ${now}::timestamptz - interval '2 hours'
    order by ${orders.closedAt} desc))`;
}

export function requireFewCancellations(moments: number[], now: Date): void {
  const limit = limits.cancellationsAnHour;
  const runEnd = moments.find((at, index) => at - (moments[index + limit - 1] ?? -Infinity) < HOUR);
  const wait = (runEnd ?? -Infinity) + HOUR - now.getTime();
  if (wait <= 0) return;
  throw new Refusal(
    'limit_reached',
    `After ${limit} cancelled or unpaid orders in an hour, wait an hour to order again`,
    { cause: 'cancellations', limit, retryAfterSeconds: Math.ceil(wait / SECOND) },
  );
}
