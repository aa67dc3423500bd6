import { openStatuses, type OrderView, type Page, type Role } from '@water/core';
import { and, desc, eq, lt, not, type SQL, sql } from 'drizzle-orm';
import { isOneOf } from '../../platform/database/columns';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Principal } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { openRefundStatuses, refunds } from '../payments/tables';
import type { Viewer } from './access';
import { hasUnsettledClaim, orders } from './tables';
import { type OrderReply, presentOrder, selectOrders } from './view';

const value = sql.placeholder;
const isOpen = isOneOf(orders.status, openStatuses);
const ofMySupplier = eq(orders.supplierId, value('supplierId'));

const views: Record<OrderView | 'all', SQL | undefined> = {
  all: undefined,
  open: isOpen,
  closed: not(isOpen),
  alerts: sql`${orders.lockAlert}`,
  // Starting from the two short lists of unfinished business avoids reading the whole history.
  money: sql`${orders.id} = any(array(
    select ${refunds.orderId} from ${refunds} where ${isOneOf(refunds.status, openRefundStatuses)}
    union all select ${orders.id} from ${orders} where ${hasUnsettledClaim(orders)}))`,
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const listsOf = (party: Viewer, theirs: SQL | undefined) => ({
  party,
  statements: new Map(
    Object.entries(views).map(([view, condition]) => [
      view,
      prepared((db) =>
        selectOrders(db)
          .where(and(theirs, condition, lt(orders.number, value('below'))))
          .orderBy(desc(orders.number))
          .limit(value('limit')),
      ),
    ]),
  ),
});

const lists: Partial<Record<Role, ReturnType<typeof listsOf>>> = {
  customer: listsOf('customer', eq(orders.customerId, value('id'))),
  supplier_staff: listsOf('supplier', ofMySupplier),
  driver: listsOf('driver', and(ofMySupplier, eq(orders.driverId, value('id')))),
};

export async function listOrders(
  scope: Scope,
  { id, role, supplierId }: Principal,
  { view, cursor, limit }: { view?: OrderView; cursor?: string; limit: number },
): Promise<Page<OrderReply>> {
  const list = lists[role];
  const select = list?.statements.get(view ?? 'all');
  if (!list || !select) throw new Refusal('forbidden', 'Admins find orders at /admin/orders');
  const below = sequenceBelow(cursor);
  const rows = await select(scope.db).execute({ id, supplierId, below, limit: limit + 1 });
  const { items, nextCursor } = toPage(rows, limit, ({ number }) => number);
  return { items: items.map((order) => presentOrder(scope, order, list.party)), nextCursor };
}
