import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../platform/services';
import { formerDrivers, type OrderRow } from './tables';

/** Call it before the order loses its driver. */
export async function noteFormerDriver(tx: Tx, order: OrderRow): Promise<void> {
  if (!order.driverId) return;
  const wasOut = order.startedAt !== null;
  await tx.db
    .insert(formerDrivers)
    .values({ orderId: order.id, driverId: order.driverId, wasOut })
    .onConflictDoUpdate({
      target: [formerDrivers.orderId, formerDrivers.driverId],
      set: { wasOut },
    });
}

/** Undefined unless the user drives this order, or once did. They may have left the supplier since. */
export async function stintOf(
  tx: Tx,
  order: OrderRow,
  userId: string,
): Promise<{ wasOut: boolean } | undefined> {
  if (order.driverId === userId) return { wasOut: order.startedAt !== null };
  const [former] = await tx.db
    .select()
    .from(formerDrivers)
    .where(and(eq(formerDrivers.orderId, order.id), eq(formerDrivers.driverId, userId)));
  return former;
}
