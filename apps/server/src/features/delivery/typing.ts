import { after, type codeEntryInput, distanceKm, durations, type Point } from '@water/core';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { prepared } from '../../platform/database/prepared';
import type { Tx } from '../../platform/services';
import { orderEvents, type OrderRow } from '../orders/tables';
import { driverPings } from '../tracking/tables';

export type Entry = z.output<typeof codeEntryInput>;

/** An older ping says little about where the driver stands. */
const PING_STAYS_FRESH = 2 * durations.ping;

const value = sql.placeholder;

const selectFreshPing = prepared((db) =>
  db
    .select({ lat: driverPings.lat, lon: driverPings.lon })
    .from(driverPings)
    .where(
      and(
        eq(driverPings.orderId, value('id')),
        eq(driverPings.driverId, value('driverId')),
        gte(driverPings.at, value('since')),
      ),
    )
    .orderBy(desc(driverPings.at))
    .limit(1),
);

/** A sender that says nothing of where or when is taken to be typing now, where it last pinged. */
async function placeOf(
  tx: Tx,
  { id }: OrderRow,
  driverId: string,
  entry: Entry,
): Promise<Point | null | undefined> {
  if (entry.position !== undefined || entry.ageMs) return entry.position;
  const since = after(tx.now, -PING_STAYS_FRESH).toISOString();
  const [ping] = await selectFreshPing(tx.db).execute({ id, driverId, since });
  return ping;
}

export async function metresFromDoor(
  tx: Tx,
  order: OrderRow,
  driverId: string,
  entry: Entry,
): Promise<number | null> {
  const place = await placeOf(tx, order, driverId, entry);
  const door = order.addressSnapshot;
  return place && door ? Math.round(distanceKm(place, door) * 1000) : null;
}

/**
 * The code that was current when the entry was typed, and no older than the one that the phone knew of.
 * A false claim gains nothing: an entry is either counted against the current code or never compared.
 */
export async function versionTypedFor(
  tx: Tx,
  order: OrderRow,
  { codeVersion, ageMs }: Entry,
): Promise<number> {
  if (typeof ageMs !== 'number') return codeVersion ?? order.codeVersion;
  const known = codeVersion ?? 1;
  if (known >= order.codeVersion) return known;
  const reissues = await tx.db.$count(
    orderEvents,
    and(
      eq(orderEvents.orderId, order.id),
      eq(orderEvents.kind, 'code_reissued'),
      lte(orderEvents.at, after(tx.now, -ageMs)),
    ),
  );
  return Math.max(known, 1 + reissues);
}
