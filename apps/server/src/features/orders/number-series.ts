import { sql } from 'drizzle-orm';
import type { Tx } from '../../platform/services';
import { invoiceSeries } from './tables';

const ORDERS_IN_A_SERIES = 1_000_000;
/** Far more than can be placed between one pulse of the journal and the next. */
const UNSEEN_ORDERS = 100_000;

export const lastOrderNumber = sql`(select last_value from orders_number_seq)`.mapWith(Number);

/** After a restore: orders go on from a round million that none has reached, and invoices start at 1. */
export async function startNumberSeries(
  { db }: Tx,
  series: number,
  lastSeen: number,
): Promise<void> {
  await db.insert(invoiceSeries).values({ number: series });
  const reached = sql`greatest(${lastOrderNumber}, ${lastSeen}::bigint) + ${UNSEEN_ORDERS}`;
  await db.execute(
    sql`select setval('orders_number_seq', ((${reached}) / ${ORDERS_IN_A_SERIES} + 1) * ${ORDERS_IN_A_SERIES})`,
  );
}
