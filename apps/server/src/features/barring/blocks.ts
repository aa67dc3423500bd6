import { api, givenName, indianDay } from '@water/core';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { type Answer, route } from '../../platform/http/route';
import type { Principal } from '../../platform/principal';
import { found } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import { blocks } from '../blocks/tables';
import { loadOrder } from '../orders/access';
import { isListed } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';

const blockedBy = (supplierId: string): SQL | undefined =>
  and(eq(blocks.supplierId, supplierId), eq(blocks.madeBy, 'supplier'));
const hiddenBy = (customerId: string): SQL | undefined =>
  and(eq(blocks.customerId, customerId), eq(blocks.madeBy, 'customer'));

async function listBlocked(
  db: Db,
  which: SQL | undefined,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Answer<typeof api.listBlockedCustomers>> {
  const { id, sequence, orderNumber, at } = blocks;
  const rows = await db
    .select({ id, sequence, orderNumber, at, name: users.name })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.customerId))
    .where(and(which, lt(sequence, sequenceBelow(cursor))))
    .orderBy(desc(sequence))
    .limit(limit + 1);
  const items = rows.map((row) => ({ ...row, name: givenName(row.name) }));
  return toPage(items, limit, (row) => row.sequence);
}

/** Their open orders go on, and they can still rate what was delivered. */
async function blockCustomer(
  tx: Tx,
  staff: Principal,
  orderId: string,
): Promise<Answer<typeof api.blockCustomer>> {
  const { order } = await loadOrder(tx, staff, orderId, ['supplier']);
  const { supplierId, number: orderNumber } = order;
  // A placement holds this lock, so none can slip in behind the block.
  const { id: customerId } = await lockUser(tx, found(order.customerId, 'customer'));
  await tx.db
    .insert(blocks)
    .values({ customerId, supplierId, madeBy: 'supplier', orderNumber, at: tx.now })
    .onConflictDoNothing();
  const theirs = and(blockedBy(supplierId), eq(blocks.customerId, customerId));
  return found((await listBlocked(tx.db, theirs, { limit: 1 })).items[0], 'block');
}

export const blockRoutes = [
  route(api.blockCustomer, ({ transact, user, params }) =>
    transact((tx) => blockCustomer(tx, user, params.id)),
  ),

  route(api.listBlockedCustomers, ({ db, user, query }) =>
    listBlocked(db, blockedBy(user.supplierId), query),
  ),

  route(api.unblockCustomer, async ({ db, user, params }) => {
    const [lifted] = await db
      .delete(blocks)
      .where(and(blockedBy(user.supplierId), eq(blocks.id, params.id)))
      .returning();
    found(lifted, 'block');
    return {};
  }),

  route(api.hideSupplier, ({ transact, user, params }) =>
    transact(async ({ db, now }) => {
      const [listed] = await db
        .select({ id: suppliers.id })
        .from(suppliers)
        .where(and(eq(suppliers.id, params.id), isListed(indianDay(now))));
      const supplierId = found(listed, 'supplier').id;
      await db
        .insert(blocks)
        .values({ customerId: user.id, supplierId, madeBy: 'customer', at: now })
        .onConflictDoNothing();
      return {};
    }),
  ),

  route(api.unhideSupplier, async ({ db, user, params }) => {
    await db.delete(blocks).where(and(hiddenBy(user.id), eq(blocks.supplierId, params.id)));
    return {};
  }),

  route(api.listHiddenSuppliers, async ({ db, user, query }) => {
    const rows = await db
      .select({ id: suppliers.id, name: suppliers.name, at: blocks.at, sequence: blocks.sequence })
      .from(blocks)
      .innerJoin(suppliers, eq(suppliers.id, blocks.supplierId))
      .where(and(hiddenBy(user.id), lt(blocks.sequence, sequenceBelow(query.cursor))))
      .orderBy(desc(blocks.sequence))
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (row) => row.sequence);
  }),
];
