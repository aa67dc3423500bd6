import { api, dayAfter, fallsOn, indianDay, isLiveSchedule, scheduleRules } from '@water/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { route } from '../../platform/http/route';
import type { Principal } from '../../platform/principal';
import { found, invalidInput, Refusal } from '../../platform/refusal';
import type { Transact, Tx } from '../../platform/services';
import { priceChanged } from '../checkout/placement';
import {
  announceSchedule,
  dropRequest,
  endSchedule,
  lockSchedules,
  saveSchedule,
  type Side,
  tellSide,
} from './changes';
import { acceptRequest, requestChange } from './requests';
import { quoteAhead } from './review';
import { catchUp, isDriverOf } from './settle';
import { scheduleDays, type ScheduleRow, schedules } from './tables';
import { type ScheduleReply, viewSchedule, visibleTo } from './view';

interface ScheduleCall {
  user: Principal;
  params: { id: string };
  transact: Transact;
}

/** Runs `work` on a live schedule. One that is over is refused, unless it is `done` as was asked. */
function act(
  { user, params, transact }: ScheduleCall,
  allowed: Side[],
  work: (tx: Tx, row: ScheduleRow, side: Side) => Promise<unknown>,
  done?: ScheduleRow['status'],
): Promise<ScheduleReply> {
  return transact(async (tx) => {
    const [locked] = await lockSchedules(tx, and(eq(schedules.id, params.id), visibleTo(user)));
    const side = user.role === 'customer' ? 'customer' : 'supplier';
    const seen = found(locked, 'schedule');
    if (user.role === 'admin' || !allowed.includes(side))
      throw new Refusal('forbidden', `This is for the schedule's ${allowed.join(' or ')}`);
    const row = await catchUp(tx, seen);
    if (isLiveSchedule(row)) await work(tx, row, side);
    else if (row.status !== done)
      throw new Refusal('invalid_state', `This schedule is ${row.status}`, {
        cause: 'schedule_over',
      });
    return viewSchedule(tx, user, row.id);
  });
}

export function requireDayInReach(name: string, day: string, now: Date): void {
  const { longestPauseDays } = scheduleRules;
  if (day < indianDay(now)) throw invalidInput(name, 'is in the past', { cause: 'too_late' });
  if (day > dayAfter(indianDay(now), longestPauseDays))
    throw invalidInput(name, `must be within ${longestPauseDays} days`);
}

function requireOpenDay(row: ScheduleRow, day: string, now: Date): void {
  requireDayInReach('day', day, now);
  if (!fallsOn(row, day)) throw invalidInput('day', "is not one of this schedule's days");
  if (row.openDay && day < row.openDay)
    throw new Refusal('invalid_state', `The order time for ${day} has passed`, {
      cause: 'too_late',
    });
}

async function skipDay(tx: Tx, row: ScheduleRow, side: Side, day: string): Promise<void> {
  requireOpenDay(row, day, tx.now);
  const added = await tx.db
    .insert(scheduleDays)
    .values({ scheduleId: row.id, day, outcome: 'skipped', reason: side })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return;
  announceSchedule(tx, row);
  if (side === 'supplier') await tellSide(tx, row, 'customer', 'schedule_day_off', { day });
}

async function restoreDay(tx: Tx, row: ScheduleRow, side: Side, day: string): Promise<void> {
  requireOpenDay(row, day, tx.now);
  const thatDay: SQL | undefined = and(
    eq(scheduleDays.scheduleId, row.id),
    eq(scheduleDays.day, day),
  );
  const [skip] = await tx.db.delete(scheduleDays).where(thatDay).returning();
  if (!skip) return;
  if (skip.reason !== side) throw new Refusal('invalid_state', `The ${skip.reason} skipped it`);
  announceSchedule(tx, row);
  if (side === 'supplier') await tellSide(tx, row, 'customer', 'schedule_day_back', { day });
}

async function pause(tx: Tx, row: ScheduleRow, until: string): Promise<void> {
  if (until <= indianDay(tx.now))
    throw invalidInput('until', 'must be after today, when the pause starts');
  requireDayInReach('until', until, tx.now);
  await saveSchedule(tx, row, { pausedUntil: until });
}

async function agree(tx: Tx, row: ScheduleRow, expected: number): Promise<void> {
  const quote = await quoteAhead(tx, row.customerId, row);
  const { items, totalPaise } = quote;
  if (totalPaise !== expected) throw priceChanged(quote);
  await saveSchedule(tx, row, { items, totalPaise, agreedTotalPaise: totalPaise });
}

async function setDriver(tx: Tx, row: ScheduleRow, driverId: string | null): Promise<void> {
  if (driverId && !(await isDriverOf(tx, row.supplierId, driverId)))
    throw invalidInput('driverId', 'must be one of your drivers');
  await saveSchedule(tx, row, { driverId });
}

async function decline(tx: Tx, row: ScheduleRow): Promise<void> {
  if (row.lapsesAt) await dropRequest(tx, row, 'declined');
}

const either: Side[] = ['customer', 'supplier'];

export const actionRoutes = [
  route(api.acceptSchedule, (call) => act(call, ['supplier'], acceptRequest)),
  route(api.declineSchedule, (call) => act(call, ['supplier'], decline, 'declined')),
  route(api.endSchedule, (call) => act(call, either, endSchedule, 'ended')),
  route(api.skipScheduleDay, (call) =>
    act(call, either, (tx, row, side) => skipDay(tx, row, side, call.body.day)),
  ),
  route(api.restoreScheduleDay, (call) =>
    act(call, either, (tx, row, side) => restoreDay(tx, row, side, call.body.day)),
  ),
  route(api.pauseSchedule, (call) =>
    act(call, ['customer'], (tx, row) => pause(tx, row, call.body.until)),
  ),
  route(api.resumeSchedule, (call) =>
    act(call, ['customer'], (tx, row) => saveSchedule(tx, row, { pausedUntil: null })),
  ),
  route(api.agreeToTotal, (call) =>
    act(call, ['customer'], (tx, row) => agree(tx, row, call.body.expectedTotalPaise)),
  ),
  route(api.changeSchedule, (call) =>
    act(call, ['customer'], (tx, row) => requestChange(tx, row, call.body)),
  ),
  route(api.setUsualDriver, (call) =>
    act(call, ['supplier'], (tx, row) => setDriver(tx, row, call.body.driverId)),
  ),
];
