import {
  type DayReason,
  dayFrom,
  dayAfter,
  fallsOn,
  indianDay,
  type ScheduleDay,
} from '@water/core';
import { and, eq, gte, inArray, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../../platform/services';
import { users } from '../accounts/tables';
import { suppliers } from '../suppliers/tables';
import { daysOff, scheduleDays, type ScheduleRow, schedules } from './tables';

type Standing = ScheduleRow & { deletionRequestedAt: Date | null };

/** A schedule with all that decides its days. */
export interface Outlook extends Standing {
  customerName: string;
  supplierName: string;
  recorded: (typeof scheduleDays.$inferSelect)[];
  daysOff: string[];
}

export function skipReasonOf(row: Standing, day: string, isDayOff: boolean): DayReason | null {
  if (row.pausedUntil && day < row.pausedUntil) return 'paused';
  if (row.deletionRequestedAt) return 'deletion_pending';
  if (isDayOff) return 'day_off';
  return row.totalPaise > row.agreedTotalPaise ? 'price_rose' : null;
}

/** Newest first, with the outcomes of the last `daysBack` days and of those ahead. */
export async function readOutlooks(
  { db, now }: Scope,
  which: SQL | undefined,
  { daysBack = 0, limit = Number.MAX_SAFE_INTEGER } = {},
): Promise<Outlook[]> {
  const rows = await db
    .select({
      row: schedules,
      customerName: users.name,
      deletionRequestedAt: users.deletionRequestedAt,
      supplierName: suppliers.name,
    })
    .from(schedules)
    .innerJoin(users, eq(users.id, schedules.customerId))
    .innerJoin(suppliers, eq(suppliers.id, schedules.supplierId))
    .where(which)
    .orderBy(sql`${schedules.sequence} desc`)
    .limit(limit);
  if (rows.length === 0) return [];
  const since = dayAfter(indianDay(now), -daysBack);
  const ids = rows.map(({ row }) => row.id);
  const supplierIds = [...new Set(rows.map(({ row }) => row.supplierId))];
  const recorded = await db
    .select()
    .from(scheduleDays)
    .where(and(inArray(scheduleDays.scheduleId, ids), gte(scheduleDays.day, since)))
    .orderBy(scheduleDays.day);
  const off = await db
    .select()
    .from(daysOff)
    .where(and(inArray(daysOff.supplierId, supplierIds), gte(daysOff.day, since)));
  return rows.map(({ row, ...joined }) => ({
    ...row,
    ...joined,
    recorded: recorded.filter(({ scheduleId }) => scheduleId === row.id),
    daysOff: off.filter(({ supplierId }) => supplierId === row.supplierId).map(({ day }) => day),
  }));
}

/** What came of a day or, as things stand, what will. Undefined if it is none of the schedule's. */
export function outcomeOn(outlook: Outlook, day: string): ScheduleDay | undefined {
  const settled = !outlook.openDay || day < outlook.openDay;
  const recorded = outlook.recorded.find((each) => each.day === day);
  if (recorded) return { ...recorded, settled };
  if (settled || !fallsOn(outlook, day)) return undefined;
  const reason = skipReasonOf(outlook, day, outlook.daysOff.includes(day));
  return { day, outcome: reason ? 'skipped' : 'planned', reason, orderId: null, settled };
}

/** The days without a final outcome, up to `lastDay`. */
export function* daysAhead(outlook: Outlook, lastDay: string): Generator<ScheduleDay> {
  let day = outlook.openDay;
  while (day && day <= lastDay) {
    yield outcomeOn(outlook, day) as ScheduleDay;
    day = dayFrom(outlook, dayAfter(day, 1));
  }
}
