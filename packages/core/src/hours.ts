import { cleanTyped } from './text';
import { after, DAY, INDIA_OFFSET, MINUTE } from './time';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof weekdays)[number];

/** Times are `HH:MM` in India. A span that ends at or before its start runs past midnight. */
export interface Span {
  open: string;
  close: string;
}
export type Hours = Record<Weekday, Span[]>;

const DAY_MINUTES = DAY / MINUTE;
const WEEK_MINUTES = 7 * DAY_MINUTES;
/** 1 January 1970 was a Thursday. */
const EPOCH_AFTER_MONDAY = 3 * DAY;

export function everyDay(span: Span): Hours {
  return Object.fromEntries(weekdays.map((day) => [day, [span]])) as Hours;
}

/** A time as people type it ("6", "6.30", "9 pm", "24:00") as `HH:MM`; null if it is not one. */
export function parseTimeOfDay(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.]?([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/i.exec(cleanTyped(text));
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  const typed = Number(hourText);
  const inRange = half
    ? typed >= 1 && typed <= 12
    : typed < 24 || (typed === 24 && minutes === '00');
  if (!inRange) return null;
  const hour = half ? (typed % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : typed % 24;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Whole minutes since Monday 00:00 in India. */
export function minuteOfWeek(at: Date): number {
  return Math.floor((at.getTime() + INDIA_OFFSET + EPOCH_AFTER_MONDAY) / MINUTE) % WEEK_MINUTES;
}

function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The open minutes of the week as `[from, until)`. Sunday night's overflow becomes Monday's start. */
export function openRanges(hours: Hours): [from: number, until: number][] {
  const ranges: [number, number][] = [];
  weekdays.forEach((day, index) => {
    for (const { open, close } of hours[day]) {
      const from = index * DAY_MINUTES + minuteOfDay(open);
      const until = (close > open ? index : index + 1) * DAY_MINUTES + minuteOfDay(close);
      ranges.push([from, Math.min(until, WEEK_MINUTES)]);
      if (until > WEEK_MINUTES) ranges.push([0, until - WEEK_MINUTES]);
    }
  });
  return ranges;
}

export interface OpenState {
  openNow: boolean;
  /** Null while open, and when nobody can tell: the switch is off or there are no hours. */
  nextOpenAt: Date | null;
}

export function openState(shop: { isOpen: boolean; hours: Hours }, at: Date): OpenState {
  return openStateIn(shop.isOpen ? openRanges(shop.hours) : [], at);
}

/** The same, from `openRanges` worked out earlier. */
export function openStateIn(ranges: [from: number, until: number][], at: Date): OpenState {
  const minute = minuteOfWeek(at);
  const openNow = ranges.some(([from, until]) => from <= minute && minute < until);
  if (openNow || ranges.length === 0) return { openNow, nextOpenAt: null };
  const wait = Math.min(...ranges.map(([from]) => (from - minute + WEEK_MINUTES) % WEEK_MINUTES));
  return { openNow, nextOpenAt: after(at, wait * MINUTE - (at.getTime() % MINUTE)) };
}
