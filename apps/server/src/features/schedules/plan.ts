import {
  api,
  chargedFloors,
  dayAfter,
  distanceKm,
  indianDay,
  isSameWindow,
  type OrderItem,
  type SchedulePlan,
  type Span,
  startOfIndianDay,
} from '@water/core';
import { and, eq, gte, or, type SQL } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import { type Answer, type Call, route } from '../../platform/http/route';
import type { Scope, Tx } from '../../platform/services';
import { broadcast } from '../../platform/sockets/broadcast';
import { addresses } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { notify } from '../notifications/notify';
import { suppliers } from '../suppliers/tables';
import { requireDayInReach } from './actions';
import { announceSchedule, isFirstToAlert, tellSide } from './changes';
import { type Outlook, outcomeOn, readOutlooks } from './forecast';
import { daysOff, isLive, schedules } from './tables';
import { presentSchedules } from './view';

const liveOf = (supplierId: string): SQL | undefined =>
  and(eq(schedules.supplierId, supplierId), isLive);

function addUp(outlooks: Outlook[]): OrderItem[] {
  const sums = new Map<string, OrderItem>();
  for (const item of outlooks.flatMap(({ items }) => items))
    sums.set(item.productId, { ...item, qty: item.qty + (sums.get(item.productId)?.qty ?? 0) });
  return [...sums.values()];
}

function plannedOn(outlooks: Outlook[], day: string): Outlook[] {
  return outlooks.filter(
    (each) =>
      each.status === 'active' && !each.obstacle && outcomeOn(each, day)?.outcome === 'planned',
  );
}

function loadsOn(outlooks: Outlook[], day: string): SchedulePlan['days'][number]['windows'] {
  const ordered = outlooks.filter((each) => outcomeOn(each, day)?.outcome === 'ordered');
  const stops = [...ordered, ...plannedOn(outlooks, day)];
  const windows = new Map<string, Span>(
    stops.map(({ window }) => [window.open + window.close, window]),
  );
  return [...windows]
    .sort(([one], [other]) => one.localeCompare(other))
    .map(([, window]) => {
      const within = stops.filter((each) => isSameWindow(each.window, window));
      return { window, stops: within.length, items: addUp(within) };
    });
}

/** Orders that are made have taken their stock already. */
async function shortfall(
  { db }: Scope,
  supplierId: string,
  outlooks: Outlook[],
  days: string[],
): Promise<OrderItem[]> {
  const needed = addUp(days.flatMap((day) => plannedOn(outlooks, day)));
  if (needed.length === 0) return [];
  const shelf = await db.select().from(products).where(eq(products.supplierId, supplierId));
  const inStock = new Map(shelf.map((product) => [product.id, product.inStock]));
  return needed
    .map((item) => ({ ...item, qty: item.qty - (inStock.get(item.productId) ?? 0) }))
    .filter(({ qty }) => qty > 0);
}

/** Looks once for each supplier and day. */
export async function warnOfShortStock(tx: Tx, supplierId: string, day: string): Promise<void> {
  if (!(await isFirstToAlert(tx, supplierId, 'stock_short', startOfIndianDay(day)))) return;
  const outlooks = await readOutlooks(tx, liveOf(supplierId));
  const short = await shortfall(tx, supplierId, outlooks, [indianDay(tx.now), day]);
  if (short.length > 0)
    await notify(tx, { staffOf: supplierId }, 'stock_short', { facts: { day } });
}

async function readPlan(
  call: Call<typeof api.getSchedulePlan>,
): Promise<Answer<typeof api.getSchedulePlan>> {
  const { db, now, user } = call;
  const { supplierId } = user;
  const today = indianDay(now);
  // A single booking is over once its order is made, and is still part of today's load.
  const finishedToday = and(eq(schedules.supplierId, supplierId), gte(schedules.firstDay, today));
  const outlooks = await readOutlooks(call, or(liveOf(supplierId), finishedToday));
  const waiting = outlooks
    .filter(({ lapsesAt }) => lapsesAt && lapsesAt > now)
    .sort((one, other) => Number(one.lapsesAt) - Number(other.lapsesAt));
  const requests = (await presentSchedules(call, user, waiting)).map((schedule) => {
    const { window } = schedule.change ?? schedule;
    const day = schedule.nextDay ?? schedule.firstDay;
    const others = outlooks.filter(({ id }) => id !== schedule.id);
    const booked = loadsOn(others, day).find((load) => isSameWindow(load.window, window));
    return { schedule, day, booked: booked ?? { window, stops: 0, items: [] } };
  });
  const days = [];
  for (const day of [today, dayAfter(today, 1)]) {
    const short = await shortfall(call, supplierId, outlooks, [...new Set([today, day])]);
    days.push({ day, windows: loadsOn(outlooks, day), short });
  }
  const off = await db
    .select()
    .from(daysOff)
    .where(and(eq(daysOff.supplierId, supplierId), gte(daysOff.day, today)))
    .orderBy(daysOff.day);
  return { requests, days, daysOff: off.map(({ day }) => day) };
}

/** Tells each customer whose day it takes away or gives back. */
async function setDayOff(
  tx: Tx,
  supplierId: string,
  day: string,
  off: boolean,
): Promise<Record<string, never>> {
  requireDayInReach('day', day, tx.now);
  const planned = async (): Promise<Outlook[]> =>
    plannedOn(await readOutlooks(tx, liveOf(supplierId)), day);
  const before = await planned();
  const thatDay = and(eq(daysOff.supplierId, supplierId), eq(daysOff.day, day));
  const changed = off
    ? await tx.db.insert(daysOff).values({ supplierId, day }).onConflictDoNothing().returning()
    : await tx.db.delete(daysOff).where(thatDay).returning();
  if (changed.length === 0) return {};
  broadcast(tx, [`supplier:${supplierId}`], { event: 'schedule:changed', data: {} });
  for (const row of off ? before : await planned()) {
    announceSchedule(tx, row);
    await tellSide(tx, row, 'customer', off ? 'schedule_day_off' : 'schedule_day_back', { day });
  }
  return {};
}

async function countTouched(call: Call<typeof api.countTouchedSchedules>): Promise<number> {
  const { db, user, body } = call;
  const shop = only(await db.select().from(suppliers).where(eq(suppliers.id, user.supplierId)));
  const next = { ...shop, ...body };
  const live = await db
    .select({ items: schedules.items, window: schedules.window, door: addresses })
    .from(schedules)
    .innerJoin(addresses, eq(addresses.id, schedules.addressId))
    .where(liveOf(user.supplierId));
  return live.filter(({ items, window, door }) => {
    const climb = (terms: typeof next): number => chargedFloors(door, terms) * terms.floorRatePaise;
    const serves = (terms: typeof next): boolean =>
      distanceKm(terms, door) <= terms.serviceRadiusKm &&
      terms.deliveryWindows.some((offered) => isSameWindow(offered, window));
    return (
      items.some(({ productId }) => productId === body.productId) ||
      climb(next) !== climb(shop) ||
      (serves(shop) && !serves(next))
    );
  }).length;
}

export const planRoutes = [
  route(api.getSchedulePlan, readPlan),
  route(api.takeDayOff, ({ transact, user, params }) =>
    transact((tx) => setDayOff(tx, user.supplierId, params.day, true)),
  ),
  route(api.cancelDayOff, ({ transact, user, params }) =>
    transact((tx) => setDayOff(tx, user.supplierId, params.day, false)),
  ),
  route(api.countTouchedSchedules, async (call) => ({ count: await countTouched(call) })),
];
