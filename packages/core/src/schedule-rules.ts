import { type Span, type Weekday, weekdays } from './hours';
import { after, DAY, dayAfter, HOUR, indianDay } from './time';

export const scheduleRules = {
  windows: 6,
  perCustomer: 10,
  daysAhead: 14,
  longestGapDays: 30,
  longestPauseDays: 180,
  /** How long before its window an order is made. */
  lead: HOUR,
  answerWithin: DAY,
  /** On the evening before. */
  reminderTime: '19:00',
} as const;

/** With neither `everyDays` nor `weekdays`, it happens once. */
export interface Rhythm {
  firstDay: string;
  everyDays?: number | null;
  weekdays?: Weekday[] | null;
}

export function weekdayOf(day: string): Weekday {
  return weekdays[(new Date(day).getUTCDay() + 6) % 7] as Weekday;
}

/** The first of the rhythm's days that is `from` or later. */
export function dayFrom(rhythm: Rhythm, from: string): string | null {
  const { firstDay, everyDays } = rhythm;
  const start = from > firstDay ? from : firstDay;
  if (rhythm.weekdays) {
    const week = weekdays.map((_, count) => dayAfter(start, count));
    return week.find((day) => rhythm.weekdays?.includes(weekdayOf(day))) ?? null;
  }
  if (!everyDays) return start === firstDay ? firstDay : null;
  const passed = (Date.parse(start) - Date.parse(firstDay)) / DAY;
  return dayAfter(firstDay, Math.ceil(passed / everyDays) * everyDays);
}

export function fallsOn(rhythm: Rhythm, day: string): boolean {
  return dayFrom(rhythm, day) === day;
}

export function isSameWindow(one: Span, other: Span): boolean {
  return one.open === other.open && one.close === other.close;
}

/** A window lies within one day, which may end at `00:00`. */
export function isWindow({ open, close }: Span): boolean {
  return close > open || close === '00:00';
}

const momentOf = (day: string, time: string): Date => new Date(`${day}T${time}+05:30`);

export function windowOn(
  day: string,
  { open, close }: Span,
): Record<'orderAt' | 'opensAt' | 'closesAt', Date> {
  const opensAt = momentOf(day, open);
  const closesAt = momentOf(close > open ? day : dayAfter(day, 1), close);
  return { orderAt: after(opensAt, -scheduleRules.lead), opensAt, closesAt };
}

export function eveningBefore(day: string): Date {
  return momentOf(dayAfter(day, -1), scheduleRules.reminderTime);
}

/** The days on which a schedule in this window can still begin, soonest first. */
export function bookableDays(window: Span, now: Date): string[] {
  return Array.from({ length: scheduleRules.daysAhead + 1 }, (_, count) =>
    dayAfter(indianDay(now), count),
  ).filter((day) => windowOn(day, window).orderAt > now);
}
