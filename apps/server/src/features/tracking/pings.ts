import type { PingInput } from '@water/core';
import { and, eq, or, sql } from 'drizzle-orm';
import { topic } from '../../platform/bus';
import { prepared } from '../../platform/database/prepared';
import type { Principal } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import type { Services, Tx } from '../../platform/services';
import type { Audience } from '../../platform/sockets/hub';
import { audiencesOf, loadOrder } from '../orders/access';
import { openOrdersOf, orders } from '../orders/tables';
import { pingTime, secondsSince } from './ping-time';
import { approachTo, isOut, readStops } from './round';
import { driverPings } from './tables';

const pinged = topic<{ driverId: string; at: string; to: Audience[] }>('pinged');

/** NOTIFY carries 8,000 bytes at most. */
const AUDIENCES_A_SIGNAL = 100;

const value = sql.placeholder;
const people = {
  customerId: orders.customerId,
  supplierId: orders.supplierId,
  driverId: orders.driverId,
};

/** If the named order is out with this driver, stores the ping for each of theirs that has none as new. */
const insertIfNewest = prepared((db) => {
  const trip = db.$with('trip').as(
    db
      .select({ id: orders.id, ...people })
      .from(orders)
      .where(
        and(
          openOrdersOf('driver', value('driverId')),
          isOut,
          // A ping that waited for signal says nothing of an order that was started since.
          or(
            eq(orders.id, value('orderId')),
            sql`${orders.startedAt} <= ${value('at')}::timestamptz`,
          ),
        ),
      )
      .orderBy(orders.number)
      .for('share'),
  );
  const at = sql`${value('at')}::timestamptz`;
  const stored = db.$with('stored').as(
    db
      .insert(driverPings)
      .select(
        sql`select ${trip.id}, ${trip.driverId}, ${value('lat')}::float8, ${value('lon')}::float8,
          ${value('heading')}::float8, ${at} from ${trip}
          where ${value('orderId')}::uuid in (select id from trip) and not exists (
            select from ${driverPings} where ${driverPings.orderId} = ${trip.id} and ${driverPings.at} >= ${at})`,
      )
      .onConflictDoNothing()
      .returning({ orderId: driverPings.orderId }),
  );
  return db
    .with(trip, stored)
    .select({
      customerId: trip.customerId,
      supplierId: trip.supplierId,
      driverId: trip.driverId,
      // NOTIFY holds a lock that all commits share, and a ping is not worth a flush to disk under it.
      flush: sql`set_config('synchronous_commit', 'off', true)`,
    })
    .from(trip)
    .innerJoin(stored, eq(stored.orderId, trip.id));
});

async function storePing(tx: Tx, driver: Principal, ping: PingInput): Promise<boolean> {
  const at = pingTime(ping, tx.now)?.toISOString();
  if (!at) return false;
  const { orderId, lat, lon, heading = null } = ping;
  const values = { orderId, driverId: driver.id, lat, lon, heading, at };
  const served = await insertIfNewest(tx.db).execute(values);
  const to = [...new Set(served.flatMap(audiencesOf))];
  while (to.length > 0)
    tx.publish(pinged, { driverId: driver.id, at, to: to.splice(0, AUDIENCES_A_SIGNAL) });
  return served.length > 0;
}

/** A ping that is merely old or out of order is acknowledged, so that the phone's queue moves on. */
export async function takePing(
  ping: PingInput,
  user: Principal,
  services: Services,
): Promise<void> {
  if (await services.transact((tx) => storePing(tx, user, ping))) return;
  const { order } = await loadOrder(services, user, ping.orderId, ['driver']);
  if (order.status !== 'out_for_delivery' || order.awaitsStart)
    throw new Refusal(
      'invalid_state',
      "Pings are taken only from the driver's own Start until the order closes",
    );
}

const selectPings = prepared((db) =>
  db
    .select()
    .from(driverPings)
    .where(
      and(
        eq(driverPings.driverId, value('driverId')),
        eq(driverPings.at, sql`${value('at')}::timestamptz`),
      ),
    ),
);

/** Sends a stored ping to whoever belongs to each of its orders by then, with that order's own ETA. */
export function relayPings({ bus, clock, db, sockets }: Services): void {
  bus.subscribe(pinged, async ({ driverId, at, to }) => {
    if (!sockets.reaches(to)) return;
    const pings = await selectPings(db).execute({ driverId, at });
    const stops = await readStops(db, driverId);
    for (const { orderId, lat, lon, heading } of pings) {
      const own = stops.find(({ id }) => id === orderId);
      if (!own?.isOut) continue;
      const position = { lat, lon, heading, at, ageSeconds: secondsSince(at, clock.now()) };
      sockets.send(
        audiencesOf(own).filter((audience) => to.includes(audience)),
        {
          event: 'driver:ping',
          data: { orderId, ...position, ...approachTo(own, stops, position) },
        },
      );
    }
  });
}
