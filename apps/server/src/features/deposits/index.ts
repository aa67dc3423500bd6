import { api, field, redeemed, worthOf } from '@water/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import { addEntry, earlierEntry, idReused } from '../money/entries';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import { lockLots, takeBack } from './lots';
import { depositLots, isHeld, oldestFirst } from './tables';

const held = {
  cansHeld: sql<number>`sum(${depositLots.cans})::int`,
  depositPaise: sql<number>`sum(${depositLots.cans} * ${depositLots.ratePaise})::int`,
};

const myCans = route(api.listMyCans, async ({ db, user }) => ({
  items: await db
    .select({ supplierId: suppliers.id, supplierName: suppliers.name, ...held })
    .from(depositLots)
    .innerJoin(suppliers, eq(suppliers.id, depositLots.supplierId))
    .where(and(eq(depositLots.customerId, user.id), isHeld))
    .groupBy(suppliers.id)
    .orderBy(suppliers.name),
  nextCursor: null,
}));

const holders = route(api.listCanHolders, async ({ db, user, query: { cursor, limit } }) => {
  const after = readCursor(cursor, field.id);
  const orderNumber = sql`max(${orders.number})`.mapWith(Number);
  const rows = await db
    .select({ id: users.id, name: users.name, orderNumber, lots: oldestFirst, ...held })
    .from(depositLots)
    .innerJoin(users, eq(users.id, depositLots.customerId))
    .innerJoin(orders, eq(orders.id, depositLots.orderId))
    .where(
      and(
        eq(depositLots.supplierId, user.supplierId),
        isHeld,
        after ? gt(depositLots.customerId, after) : undefined,
      ),
    )
    .groupBy(users.id)
    .orderBy(users.id)
    .limit(limit + 1);
  return toPage(rows, limit, ({ id }) => id);
});

const returnCans = route(
  api.returnCans,
  ({ transact, user, body: { customerId, cans, entryId } }) =>
    transact(async (tx) => {
      const { supplierId } = user;
      const lots = await lockLots(tx, supplierId, customerId);
      const earlier = await earlierEntry(tx, supplierId, entryId);
      if (earlier?.kind === 'deposit_returned') return { returnedPaise: earlier.amountPaise };
      const limit = lots.reduce((sum, lot) => sum + lot.cans, 0);
      if (cans > limit)
        throw new Refusal('invalid_state', `This customer holds only ${limit} cans on deposit`, {
          field: 'cans',
          limit,
          cause: 'more_cans_than_held',
        });
      const parts = redeemed(lots, cans);
      const amountPaise = worthOf(parts);
      await takeBack(tx, parts);
      const by = { party: 'supplier', personId: user.id } as const;
      if (
        !(await addEntry(tx, { kind: 'deposit_returned', supplierId, amountPaise, entryId, ...by }))
      )
        throw idReused();
      announceAccountChange(tx, `user:${customerId}`);
      announceAccountChange(tx, `supplier:${supplierId}`);
      return { returnedPaise: amountPaise };
    }),
);

export const deposits: Feature = { routes: [myCans, holders, returnCans] };
