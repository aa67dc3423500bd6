import {
  dayAfter,
  indianDay,
  isLiveSchedule,
  type scheduleSchema,
  scheduleRules,
} from '@water/core';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Principal } from '../../platform/principal';
import { found, Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { addresses } from '../accounts/tables';
import { daysAhead, type Outlook, readOutlooks } from './forecast';
import { schedules } from './tables';

export type ScheduleReply = z.input<typeof scheduleSchema> & { sequence: number };

const DAYS_BACK = 31;
const DAYS_AHEAD = 28;

/** The schedules that a user may see. */
export function visibleTo({ id, role, supplierId }: Principal): SQL | undefined {
  if (role === 'admin') return undefined;
  if (role === 'customer') return eq(schedules.customerId, id);
  if (role === 'supplier_staff' && supplierId) return eq(schedules.supplierId, supplierId);
  throw new Refusal('forbidden', 'Schedules are for customers and staff');
}

function nextDayOf(outlook: Outlook, today: string): string | null {
  const { longestPauseDays, longestGapDays } = scheduleRules;
  for (const { day, outcome } of daysAhead(
    outlook,
    dayAfter(today, longestPauseDays + longestGapDays),
  ))
    if (outcome === 'planned') return day;
  return null;
}

export async function presentSchedules(
  { db, now }: Scope,
  { role }: Principal,
  outlooks: Outlook[],
): Promise<ScheduleReply[]> {
  const today = indianDay(now);
  const ids = outlooks
    .filter((outlook) => role === 'customer' || isLiveSchedule(outlook))
    .flatMap(({ addressId, change }) => (change ? [addressId, change.addressId] : [addressId]));
  const doors = await db.select().from(addresses).where(inArray(addresses.id, ids));
  return outlooks.map((outlook) => {
    const { change, openDay, pausedUntil } = outlook;
    const shown = role === 'customer' || isLiveSchedule(outlook) ? doors : [];
    const doorOf = (addressId: string): ScheduleReply['address'] =>
      shown.find(({ id }) => id === addressId) ?? null;
    const past = outlook.recorded.filter(({ day }) => !openDay || day < openDay);
    return {
      ...outlook,
      address: doorOf(outlook.addressId),
      change: change && { ...change, address: doorOf(change.addressId) },
      driverId: role === 'customer' ? null : outlook.driverId,
      pausedUntil: pausedUntil && pausedUntil > today ? pausedUntil : null,
      nextDay: nextDayOf(outlook, today),
      days: [
        ...past.map((day) => ({ ...day, settled: true })),
        ...daysAhead(outlook, dayAfter(today, DAYS_AHEAD)),
      ],
    };
  });
}

export async function viewSchedules(
  scope: Scope,
  user: Principal,
  which: SQL | undefined,
  limit?: number,
): Promise<ScheduleReply[]> {
  const options = { daysBack: DAYS_BACK, limit };
  const outlooks = await readOutlooks(scope, and(visibleTo(user), which), options);
  return presentSchedules(scope, user, outlooks);
}

export async function viewSchedule(
  scope: Scope,
  user: Principal,
  id: string,
): Promise<ScheduleReply> {
  return found((await viewSchedules(scope, user, eq(schedules.id, id)))[0], 'schedule');
}
