import { type DayReason, dayFrom, dayAfter, isSameWindow, windowOn } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { makeOrder } from '../checkout/placement';
import { notify } from '../notifications/notify';
import { moveOrder } from '../order-moves/moves';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import { openOrdersOf, type OrderRow, orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import {
  closeSchedule,
  dropRequest,
  endSchedule,
  isFirstToAlert,
  saveSchedule,
  tellSide,
  turningTo,
} from './changes';
import { skipReasonOf } from './forecast';
import { readRefusal, review } from './review';
import { daysOff, scheduleDays, type ScheduleRow } from './tables';

const value = sql.placeholder;

const selectCircumstances = prepared((db) =>
  db
    .select({
      windows: suppliers.deliveryWindows,
      deletionRequestedAt: users.deletionRequestedAt,
      dayOff: daysOff.day,
      recorded: scheduleDays.outcome,
    })
    .from(suppliers)
    .innerJoin(users, eq(users.id, value('customerId')))
    .leftJoin(daysOff, and(eq(daysOff.supplierId, suppliers.id), eq(daysOff.day, value('day'))))
    .leftJoin(
      scheduleDays,
      and(eq(scheduleDays.scheduleId, value('id')), eq(scheduleDays.day, value('day'))),
    )
    .where(eq(suppliers.id, value('supplierId'))),
);

const insertDay = prepared((db) =>
  db.insert(scheduleDays).values({
    scheduleId: value('scheduleId'),
    day: value('day'),
    outcome: value('outcome'),
    reason: value('reason'),
    orderId: value('orderId'),
  }),
);

/** The lock makes a removal of this driver wait, and then find their order to release. */
export async function isDriverOf({ db }: Tx, supplierId: string, id: string): Promise<boolean> {
  const found = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), eq(users.supplierId, supplierId), eq(users.role, 'driver')))
    .for('share');
  return found.length > 0;
}

/** A driver hears of a window's first order, and finds the rest in the round. */
async function giveToDriver(tx: Tx, order: OrderRow, driverId: string): Promise<void> {
  if (!(await isDriverOf(tx, order.supplierId, driverId))) return;
  const inWindow = eq(orders.windowOpensAt, order.windowOpensAt as Date);
  const earlier = await tx.db.$count(orders, and(openOrdersOf('driver', driverId), inWindow));
  const assigned = await changeOrder(tx, order, { driverId });
  await addToTimeline(tx, assigned, 'driver_assigned', 'supplier');
  if (earlier === 0) await tell(tx, assigned, 'order_assigned', ['driver']);
}

/** Undefined where stock is short, which leaves the order for the supplier to answer. */
async function acceptIfStocked(tx: Tx, order: OrderRow): Promise<OrderRow | undefined> {
  try {
    return await moveOrder(tx, order, 'accept', 'supplier');
  } catch (error) {
    if (error instanceof Refusal && error.body.code === 'out_of_stock') return undefined;
    throw error;
  }
}

async function takeOn(tx: Tx, row: ScheduleRow, day: string, made: OrderRow): Promise<void> {
  const { opensAt, closesAt } = windowOn(day, row.window);
  const booked = { scheduleId: row.id, windowOpensAt: opensAt, windowClosesAt: closesAt };
  const accepted = await acceptIfStocked(tx, await changeOrder(tx, made, booked));
  if (accepted && row.driverId) await giveToDriver(tx, accepted, row.driverId);
  const kind = accepted ? 'window_orders_made' : 'window_orders_wait';
  if (await isFirstToAlert(tx, row.supplierId, kind, opensAt))
    await notify(tx, { staffOf: row.supplierId }, kind);
}

/** Gives the day its outcome, unless it was skipped ahead. Checkout refuses before it writes. */
async function decideDay(tx: Tx, row: ScheduleRow, day: string): Promise<ScheduleRow> {
  const { id, customerId, supplierId, addressId, items, window } = row;
  const record = async (
    outcome: typeof scheduleDays.$inferSelect.outcome,
    reason: DayReason | null,
    orderId: string | null = null,
  ): Promise<ScheduleRow> => {
    await insertDay(tx.db).execute({ scheduleId: id, day, outcome, reason, orderId });
    if (outcome === 'missed') await tellSide(tx, row, 'customer', 'schedule_missed', { day });
    return row;
  };
  const asked = { id, customerId, supplierId, day };
  const facts = only(await selectCircumstances(tx.db).execute(asked));
  if (facts.recorded) return row;
  const skip = skipReasonOf({ ...row, ...facts }, day, facts.dayOff !== null);
  // The stored total may be out of date, so checkout has the last word on a price.
  if (skip && skip !== 'price_rose') return record('skipped', skip);
  if (windowOn(day, window).closesAt <= tx.now)
    return skip ? record('skipped', skip) : record('missed', 'outage');
  if (!facts.windows.some((offered) => isSameWindow(offered, window)))
    return record('missed', 'window_gone');

  const request = { supplierId, addressId, items, expectedTotalPaise: row.agreedTotalPaise };
  const retryKey = { key: `schedule ${id} ${day}`, requestHash: '' };
  let order: OrderRow;
  try {
    const body = { ...request, paymentMethod: 'cash' } as const;
    ({ order } = await makeOrder(tx, customerId, body, retryKey, { ahead: true }));
  } catch (error) {
    const code = error instanceof Refusal && error.body.code;
    if (code === 'deletion_pending') return record('skipped', code);
    if (code === 'price_changed') return review(tx, await record('skipped', 'price_rose'));
    const meaning = await readRefusal(tx, row, error);
    if ('ending' in meaning) return endSchedule(tx, row, meaning.ending);
    return record('missed', meaning.obstacle);
  }
  await takeOn(tx, row, day, order);
  await record('ordered', null, order.id);
  return row.obstacle || row.totalPaise !== order.totalPaise ? review(tx, row) : row;
}

async function settleDay(tx: Tx, due: ScheduleRow, day: string): Promise<ScheduleRow> {
  const row = await decideDay(tx, due, day);
  if (row.status !== 'active') return row;
  const next = dayFrom(row, dayAfter(day, 1));
  return next
    ? saveSchedule(tx, row, turningTo(row, next, tx.now))
    : closeSchedule(tx, { ...row, openDay: null }, 'ended', 'finished');
}

/** Does to a locked schedule all that has fallen due, so that a late sweep changes no outcome. */
export async function catchUp(tx: Tx, locked: ScheduleRow): Promise<ScheduleRow> {
  let row = locked;
  if (row.lapsesAt && row.lapsesAt <= tx.now) row = await dropRequest(tx, row, 'lapsed');
  while (row.openDay && row.orderAt && row.orderAt <= tx.now)
    row = await settleDay(tx, row, row.openDay);
  return row;
}
