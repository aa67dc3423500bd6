import {
  deliveryMinutes,
  driveMinutes,
  MINUTES_AT_A_DOOR,
  orderStops,
  pathKm,
  type Point,
  type Stop,
} from '@water/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import type { OrderPeople } from '../orders/access';
import { hasStatus, openOrdersOf, type OrderRow, orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import { driverPings, rounds } from './tables';

interface RoundStop extends Stop, OrderPeople {
  id: string;
  /** This driver has set out with it. The others are still to be loaded. */
  isOut: boolean;
  /** The driver could not deliver it, so it waits at the end. */
  isPutOff: boolean;
}

type Door = Point & Pick<RoundStop, 'isOut'>;

interface Approach {
  /** The straight line, which shows no other door. */
  route: Point[];
  etaMinutes: number;
  stopsAhead: number;
}

export const isOut = sql<boolean>`(${hasStatus('out_for_delivery')} and not ${orders.awaitsStart})`;

const selectStops = prepared((db) =>
  db
    .select({
      id: orders.id,
      customerId: orders.customerId,
      supplierId: orders.supplierId,
      driverId: orders.driverId,
      door: orders.addressSnapshot,
      opensAt: orders.windowOpensAt,
      closesAt: orders.windowClosesAt,
      isOut,
      isPutOff: sql<boolean>`${orders.setbackAt} is not null`,
    })
    .from(orders)
    .leftJoin(rounds, eq(rounds.driverId, orders.driverId))
    .where(openOrdersOf('driver', sql.placeholder('driverId')))
    .orderBy(
      sql`${orders.setbackAt} nulls first`,
      desc(isOut),
      sql`array_position(${rounds.stops}, ${orders.id})`,
      orders.number,
    ),
);

/** A driver's open orders, in visiting order. */
export async function readStops(db: Db, driverId: string): Promise<RoundStop[]> {
  const rows = await selectStops(db).execute({ driverId });
  return rows.flatMap(({ door, opensAt, closesAt, ...stop }) =>
    door
      ? {
          ...stop,
          lat: door.lat,
          lon: door.lon,
          window: opensAt && closesAt && { opensAt, closesAt },
        }
      : [],
  );
}

/** How far off one stop of a round is. One that is not loaded waits for the driver to come back. */
export function approachTo(own: Door, stops: Door[], from: Point): Approach {
  const ahead = stops.slice(0, Math.max(0, stops.indexOf(own)));
  const out = ahead.filter((stop) => stop.isOut);
  const toLoad = own.isOut ? [] : ahead.filter((stop) => !stop.isOut);
  const onTheRoad = own.isOut
    ? driveMinutes(pathKm([from, ...out, own]))
    : deliveryMinutes(pathKm([...out, from, ...toLoad, own]));
  const stopsAhead = out.length + toLoad.length;
  const route = [from, own].map(({ lat, lon }) => ({ lat, lon }));
  return { route, etaMinutes: onTheRoad + stopsAhead * MINUTES_AT_A_DOOR, stopsAhead };
}

async function shopOf({ db }: Tx, { supplierId }: OrderRow): Promise<Point> {
  const pin = { lat: suppliers.lat, lon: suppliers.lon };
  return only(await db.select(pin).from(suppliers).where(eq(suppliers.id, supplierId)));
}

async function lastSeen(
  { db }: Tx,
  driverId: string,
  out: RoundStop[],
): Promise<Point | undefined> {
  const ids = out.map(({ id }) => id);
  const [ping] = await db
    .select({ lat: driverPings.lat, lon: driverPings.lon })
    .from(driverPings)
    .where(and(inArray(driverPings.orderId, ids), eq(driverPings.driverId, driverId)))
    .orderBy(desc(driverPings.at))
    .limit(1);
  return ping;
}

/**
 * Plans the round of an order's driver again, after that order was assigned, started or chosen as the
 * next stop. Nothing else does, a ping least of all, so the list holds still under the driver's thumb.
 */
export async function planRound(
  tx: Tx,
  order: OrderRow,
  after: 'assigned' | 'started' | 'chosen',
): Promise<void> {
  const { driverId } = order;
  if (!driverId) return;
  // The row's lock makes two changes to one round take turns.
  const kept = only(
    await tx.db
      .insert(rounds)
      .values({ driverId, stops: [] })
      .onConflictDoUpdate({ target: rounds.driverId, set: { driverId } })
      .returning(),
  );
  const stops = (await readStops(tx.db, driverId)).filter(({ isPutOff }) => !isPutOff);
  let out = stops.filter((stop) => stop.isOut);
  let toLoad = stops.filter((stop) => !stop.isOut);
  // "Start all" comes as one Start for each order, and is planned at its last.
  if (after === 'started' && toLoad.length > 0) return;
  if (after === 'chosen' && out[0]?.id === order.id) return;

  const chosen = out.find(({ id }) => id === (after === 'chosen' ? order.id : kept.chosenId));
  if (after === 'assigned') toLoad = orderStops(await shopOf(tx, order), toLoad, tx.now);
  else if (chosen) {
    const rest = out.filter((stop) => stop !== chosen);
    out = [chosen, ...orderStops(chosen, rest, tx.now)];
  } else
    out = orderStops((await lastSeen(tx, driverId, out)) ?? (await shopOf(tx, order)), out, tx.now);
  await tx.db
    .update(rounds)
    .set({ stops: [...out, ...toLoad].map(({ id }) => id), chosenId: chosen?.id ?? null })
    .where(eq(rounds.driverId, driverId));
}
