import { type api, type OrderView, type Page, type Role, startOfIndianDay } from '@water/core';
import { and, desc, eq, lt, not, type SQL, sql } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Principal } from '../../platform/principal';
import type { Scope } from '../../platform/services';
import { ordersAwaitingRefund } from '../money/tables';
import type { Viewer } from '../orders/access';
import {
  hasUnsettledClaim,
  isOpenOrder,
  isUnpaidDelivery,
  openOrdersOf,
  orders,
} from '../orders/tables';
import { isUnclosedProblem, problems } from '../problems/tables';
import { type OrderReply, presentOrder, selectOrders } from './view';
import type { z } from 'zod';
import { readStops } from '../tracking/round';

const value = sql.placeholder;
const [me, mySupplier] = [value('id'), value('supplierId')];
const ofMySupplier = eq(orders.supplierId, mySupplier);

const withThatDriver = eq(orders.driverId, value('driverId'));
const closedThatDay = sql`${orders.closedAt} >= ${value('dayStart')}::timestamptz
  and ${orders.closedAt} < ${value('dayStart')}::timestamptz + interval '24 hours'`;

const views: Record<Exclude<OrderView, 'open'>, SQL> = {
  closed: not(isOpenOrder),
  alerts: sql`${orders.lockAlert}`,
  problems: sql`${orders.id} = any(array(select ${problems.orderId} from ${problems} where ${isUnclosedProblem}
    and (${problems.customerId} = ${me} or ${problems.supplierId} = ${value('staffOf')})))`,
  // Starting from the short lists of unfinished business avoids reading the whole history.
  money: sql`${orders.id} = any(array(${ordersAwaitingRefund}
    union all select ${orders.id} from ${orders} where ${hasUnsettledClaim(orders)}
    union all select ${orders.id} from ${orders} where ${ofMySupplier} and ${isUnpaidDelivery(orders)}))`,
};

const lists: Record<Role, [party: Viewer, open: SQL, all?: SQL]> = {
  customer: ['customer', openOrdersOf('customer', me), eq(orders.customerId, me)],
  supplier_staff: ['supplier', openOrdersOf('supplier', mySupplier), ofMySupplier],
  driver: ['driver', openOrdersOf('driver', me), and(ofMySupplier, eq(orders.driverId, me))],
  admin: ['admin', isOpenOrder],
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

/** Unpaged, since a round is of use only whole. */
export async function listRound(scope: Scope, driver: Principal): Promise<Page<OrderReply>> {
  const stops = await readStops(scope.db, driver.id);
  const rows = await selectOrders(scope.db).where(openOrdersOf('driver', driver.id));
  const byId = new Map(rows.map(({ order }) => [order.id, presentOrder(scope, order, 'driver')]));
  return { items: stops.flatMap(({ id }) => byId.get(id) ?? []), nextCursor: null };
}

export async function listOrders(
  scope: Scope,
  { id, role, supplierId }: Principal,
  { view, day, driverId, cursor, limit }: z.output<typeof api.listOrders.query>,
): Promise<Page<OrderReply>> {
  const [party, open, all] = lists[role];
  const narrowed = view === 'open' ? open : view && views[view];
  const filters = [day ? closedThatDay : undefined, driverId ? withThatDriver : undefined];
  const name = `${role} ${view} ${Boolean(day)} ${Boolean(driverId)}`;
  const select = (statements[name] ??= preparePage(all, narrowed, ...filters));
  const dayStart = day && startOfIndianDay(day).toISOString();
  const below = sequenceBelow(cursor);
  const staffOf = party === 'supplier' ? supplierId : null;
  const rows = await select(scope.db).execute({
    id,
    supplierId,
    staffOf,
    dayStart,
    driverId,
    below,
    limit: limit + 1,
  });
  const { items, nextCursor } = toPage(rows, limit, ({ order }) => order.number);
  return { items: items.map(({ order }) => presentOrder(scope, order, party)), nextCursor };
}
