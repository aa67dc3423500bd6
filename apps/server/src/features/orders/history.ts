import type { OrderView, Page, Role } from '@water/core';
import { and, desc, eq, lt, not, type SQL, sql } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Principal } from '../../platform/principal';
import type { Scope } from '../../platform/services';
import { ordersAwaitingRefund } from '../payments/tables';
import type { Viewer } from './access';
import { hasUnsettledClaim, isOpenOrder, orders } from './tables';
import { type OrderReply, presentOrder, selectOrders } from './view';

const value = sql.placeholder;
const ofMySupplier = eq(orders.supplierId, value('supplierId'));

const views: Record<OrderView, SQL> = {
  open: isOpenOrder,
  closed: not(isOpenOrder),
  alerts: sql`${orders.lockAlert}`,
  // Starting from the two short lists of unfinished business avoids reading the whole history.
  money: sql`${orders.id} = any(array(${ordersAwaitingRefund}
    union all select ${orders.id} from ${orders} where ${hasUnsettledClaim(orders)}))`,
};

const lists: Record<Role, [party: Viewer, theirs?: SQL]> = {
  customer: ['customer', eq(orders.customerId, value('id'))],
  supplier_staff: ['supplier', ofMySupplier],
  driver: ['driver', and(ofMySupplier, eq(orders.driverId, value('id')))],
  admin: ['admin'],
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const preparePage = (...conditions: (SQL | undefined)[]) =>
  prepared((db) =>
    selectOrders(db)
      .where(and(...conditions, lt(orders.number, value('below'))))
      .orderBy(desc(orders.number))
      .limit(value('limit')),
  );

/** One statement for each role and view, so that each has the plan that suits it. */
const statements: Record<string, ReturnType<typeof preparePage>> = {};

export async function listOrders(
  scope: Scope,
  { id, role, supplierId }: Principal,
  { view, cursor, limit }: { view?: OrderView; cursor?: string; limit: number },
): Promise<Page<OrderReply>> {
  const [party, theirs] = lists[role];
  const select = (statements[`${role} ${view}`] ??= preparePage(theirs, view && views[view]));
  const below = sequenceBelow(cursor);
  const rows = await select(scope.db).execute({ id, supplierId, below, limit: limit + 1 });
  const { items, nextCursor } = toPage(rows, limit, ({ order }) => order.number);
  return { items: items.map(({ order }) => presentOrder(scope, order, party)), nextCursor };
}
