import type {
  NotificationFacts,
  NotificationKind,
  OrderEventKind,
  OrderItem,
  Party,
} from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { broadcast } from '../../platform/sockets/broadcast';
import { notify } from '../notifications/notify';
import { outdateNotifications } from '../notifications/outdating';
import { audiencesOf } from './access';
import { nextDeadline } from './deadline';
import { hasStatus, type Holder, orderEvents, type OrderRow, orders } from './tables';

const value = sql.placeholder;
const insertEvent = prepared((db) =>
  db
    .insert(orderEvents)
    .values({ orderId: value('id'), kind: value('kind'), party: value('party'), at: value('at') }),
);

export async function addToTimeline(
  tx: Tx,
  { id }: OrderRow,
  kind: OrderEventKind,
  party: Party,
): Promise<void> {
  await insertEvent(tx.db).execute({ id, kind, party, at: tx.now });
}

/** Has every party refetch the order. */
export function announceChange(tx: Tx, order: OrderRow): void {
  broadcast(tx, audiencesOf(order), { event: 'order:changed', data: { orderId: order.id } });
}

export function announceStatus(tx: Tx, order: OrderRow): void {
  const data = { orderId: order.id, status: order.status };
  broadcast(tx, audiencesOf(order), { event: 'order:status', data });
}

type Changeable = keyof OrderRow;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const prepareUpdate = (names: Changeable[]) =>
  prepared((db) =>
    db
      .update(orders)
      .set(Object.fromEntries(names.map((name) => [name, sql`${value(name)}`])))
      .where(and(eq(orders.id, value('orderId')), hasStatus(value('statusBefore'))))
      .returning({ id: orders.id }),
  );

/** One statement for each set of columns that the code changes together. */
const updates: Record<string, ReturnType<typeof prepareUpdate>> = {};

export type OrderChanges = Partial<Omit<OrderRow, 'dueAt'>>;

function withDeadline(order: OrderRow, changes: OrderChanges): Partial<OrderRow> {
  const next = nextDeadline({ ...order, ...changes });
  const same = next?.kind === nextDeadline(order)?.kind;
  return same ? changes : { ...changes, dueAt: next?.at ?? null };
}

/** Writes to an order that the transaction has locked, moves its deadline, and tells its sockets. */
export async function changeOrder(tx: Tx, order: OrderRow, given: OrderChanges): Promise<OrderRow> {
  const changes = withDeadline(order, given);
  const names = (Object.keys(changes) as Changeable[]).filter(
    (name) => changes[name] !== undefined,
  );
  const update = (updates[names.join()] ??= prepareUpdate(names));
  const values = names.map((name) => {
    const change = changes[name];
    return [name, change === null ? null : orders[name].mapToDriverValue(change)];
  });
  const which = { orderId: order.id, statusBefore: order.status };
  only(await update(tx.db).execute({ ...Object.fromEntries(values), ...which }));
  const changed = { ...order, ...changes };
  if (changed.status === order.status) announceChange(tx, changed);
  else {
    announceStatus(tx, changed);
    await outdateNotifications(tx, order.id);
  }
  return changed;
}

export function factsOf({
  items,
  totalPaise,
}: Pick<OrderRow, 'items' | 'totalPaise'>): NotificationFacts {
  const count = (kind: OrderItem['kind']): number =>
    items.reduce((sum, item) => sum + (item.kind === kind ? item.qty : 0), 0);
  return { cans: count('can20l'), bottles: count('bottle'), amountPaise: totalPaise };
}

/** Notifies those of `parties` that the order has. `facts` replace the order's own, such as its total. */
export async function tell(
  tx: Tx,
  order: OrderRow,
  kind: NotificationKind,
  parties: readonly Holder[],
  facts?: NotificationFacts,
): Promise<void> {
  const about = {
    order,
    fromUserId: order.customerId,
    fromSupplierId: order.supplierId,
    facts: { ...factsOf(order), ...facts },
  };
  for (const party of parties) {
    const userId = party === 'customer' ? order.customerId : order.driverId;
    if (party === 'supplier') await notify(tx, { staffOf: order.supplierId }, kind, about);
    else if (userId) await notify(tx, { userId }, kind, about);
  }
}
