import {
  eveningBefore,
  type NotificationFacts,
  type NotificationKind,
  type ScheduleEnding,
  windowOn,
} from '@water/core';
import { and, eq, gte, type SQL } from 'drizzle-orm';
import type { Tx } from '../../platform/services';
import { broadcast } from '../../platform/sockets/broadcast';
import { notify } from '../notifications/notify';
import { factsOf } from '../orders/changes';
import { isLive, scheduleAlerts, scheduleDays, type ScheduleRow, schedules } from './tables';

export type Side = 'customer' | 'supplier';
type Changes = Partial<ScheduleRow>;

export function announceSchedule(tx: Tx, { customerId, supplierId }: ScheduleRow): void {
  const frame = { event: 'schedule:changed', data: {} } as const;
  broadcast(tx, [`user:${customerId}`, `supplier:${supplierId}`], frame);
}

export async function lockSchedules({ db }: Tx, which: SQL | undefined): Promise<ScheduleRow[]> {
  return db.select().from(schedules).where(which).orderBy(schedules.id).for('no key update');
}

/** Writes to a locked schedule, and tells both sides' sockets. */
export async function saveSchedule(
  tx: Tx,
  row: ScheduleRow,
  changes: Changes,
): Promise<ScheduleRow> {
  await tx.db.update(schedules).set(changes).where(eq(schedules.id, row.id));
  announceSchedule(tx, row);
  return { ...row, ...changes };
}

export async function tellSide(
  tx: Tx,
  row: ScheduleRow,
  side: Side,
  kind: NotificationKind,
  facts?: NotificationFacts,
): Promise<void> {
  const to = side === 'customer' ? { userId: row.customerId } : { staffOf: row.supplierId };
  await notify(tx, to, kind, {
    subjectId: row.id,
    fromUserId: row.customerId,
    fromSupplierId: row.supplierId,
    facts: { ...factsOf(row), ...facts },
  });
}

/** True for just one caller, on whichever process, with this supplier, kind and moment. */
export async function isFirstToAlert(
  { db }: Tx,
  supplierId: string,
  kind: NotificationKind,
  at: Date,
): Promise<boolean> {
  const added = await db
    .insert(scheduleAlerts)
    .values({ supplierId, kind, at })
    .onConflictDoNothing()
    .returning();
  return added.length > 0;
}

/** Makes `day` the next to settle. An accepted change takes over, unless it is too late for that day. */
export function turningTo(row: ScheduleRow, day: string, now: Date): Changes {
  const { change, lapsesAt } = row;
  const takesOver = change && !lapsesAt && windowOn(day, change.window).orderAt > now;
  return {
    ...(takesOver && {
      ...change,
      agreedTotalPaise: change.totalPaise,
      change: null,
      obstacle: null,
    }),
    openDay: day,
    orderAt: windowOn(day, takesOver ? change.window : row.window).orderAt,
    ...((day !== row.openDay || row.status === 'requested') && { remindAt: eveningBefore(day) }),
  };
}

export async function closeSchedule(
  tx: Tx,
  row: ScheduleRow,
  status: 'declined' | 'lapsed' | 'ended',
  ending: ScheduleEnding | null = null,
): Promise<ScheduleRow> {
  if (row.openDay) {
    const ahead = and(eq(scheduleDays.scheduleId, row.id), gte(scheduleDays.day, row.openDay));
    await tx.db.delete(scheduleDays).where(ahead);
  }
  const nothingAhead = { openDay: null, orderAt: null, remindAt: null, lapsesAt: null };
  const nothingHeld = { change: null, obstacle: null, pausedUntil: null };
  return saveSchedule(tx, row, { status, ending, ...nothingAhead, ...nothingHeld });
}

/** Tells whichever side did not ask for it. */
export async function endSchedule(
  tx: Tx,
  row: ScheduleRow,
  ending: ScheduleEnding,
): Promise<ScheduleRow> {
  if (ending !== 'customer') await tellSide(tx, row, 'customer', 'schedule_ended');
  if (ending !== 'supplier' && ending !== 'blocked')
    await tellSide(tx, row, 'supplier', 'schedule_ended');
  return closeSchedule(tx, row, 'ended', ending);
}

/** For an erasure, of a customer or of a supplier's only owner. */
export async function endSchedulesOf(tx: Tx, side: Side, id: string): Promise<void> {
  for (const row of await lockSchedules(tx, and(eq(schedules[`${side}Id`], id), isLive))) {
    await closeSchedule(tx, row, 'ended', 'account');
    if (side === 'supplier') await tellSide(tx, row, 'customer', 'schedule_ended');
  }
}

/** A request goes no further. Where it was for a change, the old terms run on. */
export async function dropRequest(
  tx: Tx,
  row: ScheduleRow,
  why: 'declined' | 'lapsed',
): Promise<ScheduleRow> {
  await tellSide(tx, row, 'customer', row.change ? 'schedule_unchanged' : `schedule_${why}`);
  return row.change
    ? saveSchedule(tx, row, { change: null, lapsesAt: null })
    : closeSchedule(tx, row, why);
}
