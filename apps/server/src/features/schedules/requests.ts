import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  after,
  type api,
  bookableDays,
  dayFrom,
  dayAfter,
  indianDay,
  isSameWindow,
  type RequestedLine,
  scheduleRules,
  type Span,
  windowOn,
} from '@water/core';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { only } from '../../platform/database/rows';
import { invalidInput, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { lockUser } from '../accounts/users';
import { priceChanged, requireMayOrder } from '../checkout/placement';
import { announceSchedule, saveSchedule, tellSide, turningTo } from './changes';
import { offeredWindows, quoteAhead, review } from './review';
import { isLive, type ScheduleRow, schedules, type Terms } from './tables';

type Request = z.output<typeof api.requestSchedule.body>;
type Change = z.output<typeof api.changeSchedule.body>;

const hashOf = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url');

const nameOf = ({ open, close }: Span): string => `${open} to ${close}`;

async function checkTerms(
  tx: Tx,
  customerId: string,
  asked: Change & { supplierId: string },
): Promise<Terms> {
  const { addressId, window } = asked;
  const quote = await quoteAhead(tx, customerId, asked);
  const offered = await offeredWindows(tx, asked.supplierId);
  if (!offered.some((each) => isSameWindow(each, window))) {
    const choice = offered.map(nameOf).join(', ') || 'none';
    throw invalidInput('window', `is not offered. This supplier has: ${choice}`, {
      cause: 'window_not_offered',
    });
  }
  if (quote.totalPaise !== asked.expectedTotalPaise) throw priceChanged(quote);
  return { addressId, window, items: quote.items, totalPaise: quote.totalPaise };
}

/** The first day that a request delivers on. */
function checkFirstDay(request: Request, now: Date): string {
  const { firstDay, window } = request;
  const today = indianDay(now);
  if (firstDay < today) throw invalidInput('firstDay', 'is in the past', { cause: 'too_late' });
  if (firstDay > dayAfter(today, scheduleRules.daysAhead))
    throw invalidInput('firstDay', `must be within ${scheduleRules.daysAhead} days`);
  const day = dayFrom(request, firstDay) as string;
  if (windowOn(day, window).orderAt > now) return day;
  const next = bookableDays(window, now)[0] as string;
  throw invalidInput(
    'firstDay',
    `is too late for that window. The next is ${nameOf(window)} on ${next}`,
    { cause: 'too_late', nextOpenAt: windowOn(next, window).opensAt.toISOString() },
  );
}

function lapseTime(now: Date, firstOrderAt: Date): Date {
  const latest = after(now, scheduleRules.answerWithin);
  return firstOrderAt < latest ? firstOrderAt : latest;
}

export async function requestSchedule(
  tx: Tx,
  customerId: string,
  request: Request,
  retryKey: string,
): Promise<ScheduleRow> {
  const { db, now } = tx;
  const customer = await lockUser(tx, customerId);
  const theirs = eq(schedules.customerId, customerId);
  const [keyHash, requestHash] = [hashOf(retryKey), hashOf(request)];
  const [earlier] = await db
    .select()
    .from(schedules)
    .where(and(theirs, eq(schedules.keyHash, keyHash)));
  if (earlier?.requestHash === requestHash) return earlier;
  if (earlier)
    throw new Refusal('retry_key_reused', 'This Idempotency-Key was used for a different schedule');

  const terms = await checkTerms(tx, customerId, request);
  requireMayOrder(customer);
  const openDay = checkFirstDay(request, now);
  const limit = scheduleRules.perCustomer;
  if ((await db.$count(schedules, and(theirs, isLive))) >= limit)
    throw new Refusal('limit_reached', `At most ${limit} schedules`, { cause: 'schedules', limit });
  const rows = await db
    .insert(schedules)
    .values({
      ...request,
      ...terms,
      status: 'requested',
      customerId,
      keyHash,
      requestHash,
      agreedTotalPaise: terms.totalPaise,
      openDay,
      lapsesAt: lapseTime(now, windowOn(openDay, terms.window).orderAt),
      createdAt: now,
    })
    .returning();
  const row = only(rows);
  announceSchedule(tx, row);
  await tellSide(tx, row, 'supplier', 'schedule_requested', { day: openDay });
  return row;
}

function isSame(terms: Terms, asked: Change): boolean {
  const linesOf = (items: RequestedLine[]): string[] =>
    items.map(({ productId, qty }) => `${productId} ${qty}`).sort();
  return (
    terms.addressId === asked.addressId &&
    isSameWindow(terms.window, asked.window) &&
    isDeepStrictEqual(linesOf(terms.items), linesOf(asked.items))
  );
}

/** One change waits at a time, so that the supplier accepts the terms that they read. */
export async function requestChange(tx: Tx, row: ScheduleRow, asked: Change): Promise<void> {
  if (isSame(row.change ?? row, asked)) return;
  if (row.lapsesAt || row.change)
    throw new Refusal('invalid_state', 'An earlier request has yet to take effect', {
      cause: 'request_waiting',
    });
  const change = await checkTerms(tx, row.customerId, { ...asked, supplierId: row.supplierId });
  const soonest = bookableDays(change.window, tx.now)[0] as string;
  const day = dayFrom(row, row.openDay && row.openDay > soonest ? row.openDay : soonest);
  if (!day) throw invalidInput('window', 'is too late for that day', { cause: 'too_late' });
  const lapsesAt = lapseTime(tx.now, windowOn(day, change.window).orderAt);
  await saveSchedule(tx, row, { change, lapsesAt });
  await tellSide(tx, { ...row, ...change }, 'supplier', 'schedule_requested', { day });
}

export async function acceptRequest(tx: Tx, row: ScheduleRow): Promise<void> {
  if (!row.lapsesAt || !row.openDay) return;
  const answered = { ...row, lapsesAt: null };
  const turn = turningTo(answered, row.openDay, tx.now);
  const accepted = await saveSchedule(tx, row, { ...turn, status: 'active', lapsesAt: null });
  await tellSide(tx, { ...row, ...row.change }, 'customer', 'schedule_accepted');
  await review(tx, accepted);
}
