import type { ErasureTrigger } from '@water/core/admin';
import { and, count, desc, eq, isNotNull, or } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { announceAccountChange, closeSockets } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import type { UserRow } from '../accounts/users';
import { announceChange } from '../orders/changes';
import { closeOpenOrders, releaseDriver } from '../order-moves/system-moves';
import { isOpenOrder, orders } from '../orders/tables';
import { endSchedulesOf, lockSchedules } from '../schedules/changes';
import { schedules } from '../schedules/tables';
import { lockSupplier } from '../vetting/supplier-row';
import { suspendOwnerless } from '../vetting/suspension';
import { eraseHoldings, sumByKind } from './holdings';
import { strikeMentions } from './mentions';
import { journalRequest, textReceipt } from './requests';
import { readSubject, type Subject } from './subject';
import { deletionRequests } from './tables';

/** Others write to a person's orders and an owner's supplier without touching the user's row. */
async function seizeBelongings(tx: Tx, { id, isOwner, supplierId }: UserRow): Promise<void> {
  const owned = isOwner && supplierId;
  const ofTheirShop = owned ? eq(schedules.supplierId, owned) : undefined;
  await lockSchedules(
    tx,
    or(eq(schedules.customerId, id), eq(schedules.driverId, id), ofTheirShop),
  );
  const toWrite = or(isOpenOrder, isNotNull(orders.payeeUpiId));
  const locked = tx.db
    .select({ id: orders.id })
    .from(orders)
    .where(
      or(
        eq(orders.customerId, id),
        eq(orders.driverId, id),
        eq(orders.reasonBy, id),
        owned ? and(eq(orders.supplierId, owned), toWrite) : undefined,
      ),
    )
    .orderBy(orders.number)
    .for('update');
  await tx.db.select({ count: count() }).from(locked.as('locked'));
  if (owned) await lockSupplier(tx, owned, 'update');
}

/**
 * Waits for every write under way that points to the user, and holds back later ones, which then
 * fail on their foreign key. Undefined if the user is already gone.
 */
export async function seizeUser(tx: Tx, userId: string): Promise<UserRow | undefined> {
  const isThem = eq(users.id, userId);
  const [seen] = await tx.db.select().from(users).where(isThem);
  // An action locks its order and then those whom it notifies. The other way round would deadlock.
  if (seen) await seizeBelongings(tx, seen);
  const [user] = await tx.db.select().from(users).where(isThem).for('update');
  // They may have gained an order or a supplier before their row was locked.
  if (user) await seizeBelongings(tx, user);
  return user;
}

async function closeBusiness(tx: Tx, { id, soleSupplierId }: Subject): Promise<void> {
  await endSchedulesOf(tx, 'customer', id);
  await closeOpenOrders(tx, 'customer', id);
  await releaseDriver(tx, id);
  if (!soleSupplierId) return;
  await endSchedulesOf(tx, 'supplier', soleSupplierId);
  await closeOpenOrders(tx, 'supplier', soleSupplierId);
  await suspendOwnerless(tx, soleSupplierId);
}

/** Has each supplier and driver who served the customer refetch, so that no open list keeps the name. */
async function refreshOthersLists(tx: Tx, customerId: string): Promise<void> {
  const newestWithEach = await tx.db
    .selectDistinctOn([orders.supplierId, orders.driverId])
    .from(orders)
    .where(eq(orders.customerId, customerId))
    .orderBy(orders.supplierId, orders.driverId, desc(orders.number));
  for (const order of newestWithEach) announceChange(tx, order);
}

/** Erases a seized user who has a pending request. */
export async function erase(tx: Tx, user: UserRow, trigger: ErasureTrigger): Promise<void> {
  const subject = await readSubject(tx.db, user.id);
  await closeBusiness(tx, subject);
  await refreshOthersLists(tx, user.id);

  const completed = await tx.db
    .update(deletionRequests)
    .set({
      status: 'completed',
      userId: null,
      role: user.role,
      closedAt: tx.now,
      trigger,
    })
    .where(eq(deletionRequests.userId, user.id))
    .returning();
  const request = only(completed);
  const { id, receipt } = request;

  const struck = await strikeMentions(tx.db, subject);
  const erased = await eraseHoldings(tx.db, subject);
  const counts = sumByKind([...erased, { kind: 'notes', count: struck }]);
  await tx.db.update(deletionRequests).set({ counts }).where(eq(deletionRequests.id, id));

  // After a restore they have been told once already, and the number may be someone else's by now.
  if (trigger !== 'replay') {
    await textReceipt(tx, user, 'deletion_completed', receipt, tx.now);
    await journalRequest(tx, user.id, request);
  }
  closeSockets(tx, `user:${user.id}`);
  if (user.supplierId) announceAccountChange(tx, `supplier:${user.supplierId}`);
}
