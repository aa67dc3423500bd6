import { driveMinutes, type PingInput } from '@water/core';
import { and, eq, not, sql } from 'drizzle-orm';
import { topic } from '../../platform/bus';
import { prepared } from '../../platform/database/prepared';
import type { Principal } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import type { Services, Tx } from '../../platform/services';
import type { Audience } from '../../platform/sockets/hub';
import { audiencesOf, loadOrder } from '../orders/access';
import { hasStatus, orders } from '../orders/tables';
import { pingTime, secondsSince } from './ping-time';
import { routeBetween } from './route';
import { driverPings } from './tables';

const pinged = topic<{ orderId: string; at: string; to: Audience[] }>('pinged');

const value = sql.placeholder;
const people = {
  customerId: orders.customerId,
  supplierId: orders.supplierId,
  driverId: orders.driverId,
};

/** Stores the ping if its order is out with this driver and has none as new, in one round trip. */
const insertIfNewest = prepared((db) => {
  const trip = db.$with('trip').as(
    db
      .select({ id: orders.id, ...people })
      .from(orders)
      .where(
        and(
          eq(orders.id, value('orderId')),
          eq(orders.driverId, value('driverId')),
          hasStatus('out_for_delivery'),
          not(orders.awaitsStart),
        ),
      )
      .for('share'),
  );
  const at = sql`${value('at')}::timestamptz`;
  const stored = db.$with('stored').as(
    db
      .insert(driverPings)
      .select(
        sql`select ${trip.id}, ${trip.driverId}, ${value('lat')}::float8, ${value('lon')}::float8,
          ${value('heading')}::float8, ${at} from ${trip} where not exists (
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
  const [order] = await insertIfNewest(tx.db).execute(values);
  if (order) tx.publish(pinged, { orderId, at, to: audiencesOf(order) });
  return order !== undefined;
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

const selectLivePing = prepared((db) =>
  db
    .select({
      ...people,
      door: orders.addressSnapshot,
      lat: driverPings.lat,
      lon: driverPings.lon,
      heading: driverPings.heading,
    })
    .from(driverPings)
    .innerJoin(
      orders,
      and(eq(orders.id, driverPings.orderId), eq(orders.driverId, driverPings.driverId)),
    )
    .where(
      and(
        eq(driverPings.orderId, value('orderId')),
        eq(driverPings.at, sql`${value('at')}::timestamptz`),
        hasStatus('out_for_delivery'),
      ),
    ),
);

/** Sends each stored ping, with its route and ETA, to whoever belongs to the order by then. */
export function relayPings({ bus, clock, db, sockets }: Services): void {
  bus.subscribe(pinged, async ({ orderId, at, to }) => {
    if (!sockets.reaches(to)) return;
    const [row] = await selectLivePing(db).execute({ orderId, at });
    if (!row?.door) return;
    const { lat, lon, heading } = row;
    const position = { lat, lon, heading, at, ageSeconds: secondsSince(at, clock.now()) };
    sockets.send(audiencesOf(row), {
      event: 'driver:ping',
      data: { orderId, ...position, ...routeBetween(row, row.door, driveMinutes) },
    });
  });
}
