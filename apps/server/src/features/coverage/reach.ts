import { dayAfter, indianDay, type Point, SECOND, startOfIndianDay } from '@water/core';
import { SQUARES_A_SIDE as SIDE, toGrid } from '@water/core/admin';
import { inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { eachDueRow } from '../../platform/due-rows';
import type { Scope } from '../../platform/services';
import { isListed } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';
import { reachMap, reachRedraws } from './tables';

/** The first and last of a line of squares whose centres lie within `km` of `middle`. */
function span(middle: number, km: number): [number, number] {
  return [
    Math.max(Math.ceil(middle - km - 0.5), 0),
    Math.min(Math.floor(middle + km - 0.5), SIDE - 1),
  ];
}

/** Half a square's diagonal: a smaller circle could miss every centre, and not show at all. */
const SMALLEST_KM = Math.SQRT1_2;

function countReach(areas: (Point & { km: number })[]): number[] {
  const reach = new Array<number>(SIDE * SIDE).fill(0);
  for (const area of areas) {
    const { north, east } = toGrid(area);
    const km = Math.max(area.km, SMALLEST_KM);
    const [firstRow, lastRow] = span(north, km);
    for (let row = firstRow; row <= lastRow; row++) {
      const [first, last] = span(east, Math.sqrt(km ** 2 - (row + 0.5 - north) ** 2));
      for (let square = row * SIDE + first; square <= row * SIDE + last; square++)
        reach[square] = (reach[square] ?? 0) + 1;
    }
  }
  return reach;
}

/** Call it when a supplier is listed, hidden or moved. */
export async function queueRedraw({ db, now }: Pick<Scope, 'db' | 'now'>): Promise<void> {
  await db.insert(reachRedraws).values({ dueAt: now });
}

export async function redraw({ db, now }: Scope): Promise<void> {
  // One process draws at a time, or an older drawing could be saved last.
  await db.insert(reachMap).values({ reach: [] }).onConflictDoNothing();
  await db.select({ id: reachMap.id }).from(reachMap).for('no key update');
  const answered = db
    .select({ id: reachRedraws.id })
    .from(reachRedraws)
    .for('update', { skipLocked: true });
  await db.delete(reachRedraws).where(inArray(reachRedraws.id, answered));
  const today = indianDay(now);
  const areas = await db
    .select({ lat: suppliers.lat, lon: suppliers.lon, km: suppliers.serviceRadiusKm })
    .from(suppliers)
    .where(isListed(today));
  await db.update(reachMap).set({ reach: countReach(areas) });
  // Licences lapse at midnight.
  await queueRedraw({ db, now: startOfIndianDay(dayAfter(today, 1)) });
}

export const redrawJob = eachDueRow({
  name: 'draw delivery areas',
  every: 10 * SECOND,
  table: reachRedraws,
  id: reachRedraws.id,
  dueAt: reachRedraws.dueAt,
  work: redraw,
});

export async function readReach(db: Db): Promise<number[]> {
  const [drawn] = await db.select().from(reachMap);
  return drawn?.reach ?? countReach([]);
}
