import { and, count, ne } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { isOpenOrder, orders } from '../orders/tables';

/** Tells the operator which older secrets open orders still need, and whether one is missing. */
export async function reportOlderSecrets({ db, keys, log }: Services): Promise<void> {
  const needed = await db
    .select({ secretId: orders.codeKeyId, openOrders: count() })
    .from(orders)
    .where(and(isOpenOrder, ne(orders.codeKeyId, keys.current.id)))
    .groupBy(orders.codeKeyId);
  for (const need of needed) {
    if (keys.all.some(({ id }) => id === need.secretId))
      log.info(need, 'open orders still need a previous secret');
    else log.warn(need, 'open orders need a secret that is missing: restore it, or fail them');
  }
}
