import { and } from 'drizzle-orm';
import type { Tx } from '../../platform/services';
import { notify } from '../notifications/notify';
import { rejectPlacedOrders } from '../order-moves/system-moves';
import { hasStatus, openOrdersOf, orders } from '../orders/tables';
import type { SupplierRow } from '../suppliers/tables';
import { type Actor, recordStep } from './history';
import { lockSupplier, requireStatus, saveSupplier } from './supplier-row';

/** An accept locks its order before the supplier, so a suspension must do the same. */
async function lockAgainstOrders(tx: Tx, id: string): Promise<SupplierRow> {
  await tx.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(openOrdersOf('supplier', id), hasStatus('placed')))
    .orderBy(orders.number)
    .for('no key update');
  return lockSupplier(tx, id, 'update');
}

async function suspend(tx: Tx, supplier: SupplierRow, actor: Actor): Promise<void> {
  await saveSupplier(tx, supplier, { status: 'suspended' });
  await rejectPlacedOrders(tx, supplier.id);
  await recordStep(tx, supplier.id, 'suspended', actor);
  await notify(tx, { staffOf: supplier.id }, 'supplier_suspended');
}

export async function suspendSupplier(tx: Tx, id: string, actor: Actor): Promise<void> {
  const supplier = await lockAgainstOrders(tx, id);
  requireStatus(supplier, 'approved');
  await suspend(tx, supplier, actor);
}

/** For a supplier whose sole owner is erased. One that was never approved is a draft again. */
export async function suspendOwnerless(tx: Tx, id: string): Promise<void> {
  const supplier = await lockAgainstOrders(tx, id);
  const { status } = supplier;
  await recordStep(tx, id, 'owner_erased', { actorId: null });
  await saveSupplier(tx, supplier, {
    requestedChanges: null,
    waitingSince: null,
    status: status === 'approved' || status === 'suspended' ? status : 'draft',
  });
  if (status === 'approved') await suspend(tx, supplier, { actorId: null });
}
