import { api, isUnderWay, MINUTE } from '@water/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { route } from '../../platform/http/route';
import { admit } from '../orders/access';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import { secondsSince } from './ping-time';
import { approachTo, readStops } from './round';
import { driverPings } from './tables';

const selectWhereabouts = prepared((db) => {
  const { lat, lon, heading, at } = driverPings;
  const latest = db
    .select({ lat, lon, heading, at })
    .from(driverPings)
    .where(and(eq(driverPings.orderId, orders.id), eq(driverPings.driverId, orders.driverId)))
    .orderBy(desc(at))
    .limit(1)
    .as('latest');
  return db
    .select({
      customerId: orders.customerId,
      supplierId: orders.supplierId,
      driverId: orders.driverId,
      status: orders.status,
      door: orders.addressSnapshot,
      opensAt: orders.windowOpensAt,
      shop: { lat: suppliers.lat, lon: suppliers.lon },
      ping: { lat: latest.lat, lon: latest.lon, heading: latest.heading, at: latest.at },
    })
    .from(orders)
    .innerJoin(suppliers, eq(suppliers.id, orders.supplierId))
    .leftJoinLateral(latest, sql`true`)
    .where(eq(orders.id, sql.placeholder('id')));
});

const NOWHERE = {
  origin: null,
  destination: null,
  driver: null,
  route: [],
  etaMinutes: null,
  stopsAhead: null,
};

export const whereaboutsRoute = route(api.getTracking, async ({ db, now, user, params }) => {
  const [row] = await selectWhereabouts(db).execute(params);
  const { status, driverId, shop, door, opensAt, ping } = admit(row, user).order;
  if (!door) return NOWHERE;
  if (status === 'placed') return { ...NOWHERE, destination: door };
  const ends = { origin: shop, destination: door };
  if (status === 'out_for_delivery' && !driverId) return { ...NOWHERE, ...ends };
  if (!isUnderWay({ status })) return NOWHERE;
  const stops = driverId ? await readStops(db, driverId) : [];
  const own = stops.find(({ id }) => id === params.id) ?? { ...door, isOut: false };
  const seen = own.isOut ? ping : null;
  const driver = seen && { ...seen, ageSeconds: secondsSince(seen.at, now) };
  const approach = approachTo(own, stops, seen ?? shop);
  // A booked order waits at the shop for its window.
  const wait = opensAt && !own.isOut ? Math.ceil((opensAt.getTime() - now.getTime()) / MINUTE) : 0;
  return { ...ends, driver, ...approach, etaMinutes: Math.max(approach.etaMinutes, wait) };
});
