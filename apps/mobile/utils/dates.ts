import {
  INDIA_OFFSET,
  DAY,
  MINUTE,
  SECOND,
  indianDay,
  toAsciiDigits,
  weekdays,
  type Weekday,
} from '@water/core';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import i18next, { t } from 'i18next';
import { serverLead } from './server-clock';

type Moment = Date | string | number;

/** Hindi says "सुबह 8:56", not the library's bookish word for am, and does not shorten months. */
const STYLES = {
  en: { locale: enIN, date: 'd MMM yyyy', time: 'h:mm aaa' },
  hi: { locale: hi, date: 'd MMMM yyyy', time: 'B h:mm' },
};
const style = (): typeof STYLES.en => STYLES[i18next.language === 'hi' ? 'hi' : 'en'];

/** The library's evening lasts until midnight. */
const NIGHT_FROM_HOUR = 20;

function formatWallClock(wallClock: Date, pattern: string): string {
  const { locale } = style();
  const isNight = wallClock.getHours() >= NIGHT_FROM_HOUR;
  const night = `'${locale.localize.dayPeriod('night')}'`;
  return format(wallClock, isNight ? pattern.replace('B', night) : pattern, { locale });
}

/** Formats what a clock in India shows, whatever zone the phone is set to. */
function formatInIndia(at: Moment, pattern: string): string {
  const wallClock = new Date(new Date(at).getTime() + INDIA_OFFSET).toISOString().slice(0, -1);
  return formatWallClock(parseISO(wallClock), pattern);
}

export function formatDate(at: Moment): string {
  return formatInIndia(at, style().date);
}

export function formatMonth(at: Moment): string {
  return formatInIndia(at, 'MMMM yyyy');
}

export function formatTime(at: Moment): string {
  return formatInIndia(at, style().time);
}

export function formatDateTime(at: Moment): string {
  return formatInIndia(at, `${style().date}, ${style().time}`);
}

/** "Today, 4:05 pm", likewise yesterday and tomorrow, and the date for any other day. */
export function formatWhen(at: Moment, now: number = Date.now() + serverLead.get()): string {
  const dayOf = (moment: Moment): number => Date.parse(indianDay(new Date(moment))) / DAY;
  const name = (['yesterday', 'today', 'tomorrow'] as const)[dayOf(at) - dayOf(now) + 1];
  return name ? t(`common.days.${name}`, { time: formatTime(at) }) : formatDateTime(at);
}

export function formatAgo(at: Moment, now: number): string {
  const then = Math.min(new Date(at).getTime(), now - SECOND);
  // The Hindi locale writes Devanagari digits here; the rest of the app writes 0 to 9.
  return toAsciiDigits(
    formatDistanceStrict(then, now, { addSuffix: true, locale: style().locale }),
  );
}

/** Time left as `m:ss`, never below zero. */
export function formatCountdown(milliseconds: number): string {
  const left = Math.max(0, Math.ceil(milliseconds / SECOND)) * SECOND;
  const seconds = String((left % MINUTE) / SECOND).padStart(2, '0');
  return `${Math.floor(left / MINUTE)}:${seconds}`;
}

/** An opening hour such as `21:00`, as "9:00 pm". */
export function formatTimeOfDay(time: string): string {
  return formatWallClock(parseISO(`2024-01-01T${time}`), style().time);
}

export function formatWeekday(day: Weekday): string {
  // 1 January 2024 was a Monday.
  return formatWallClock(new Date(2024, 0, 1 + weekdays.indexOf(day)), 'EEEE');
}

export function formatShortWeekday(day: Weekday): string {
  return formatWallClock(new Date(2024, 0, 1 + weekdays.indexOf(day)), 'EEE');
}

/** A day near at hand, such as "Mon 11 Jan". */
export function formatDay(day: string): string {
  return formatWallClock(parseISO(day), `EEE ${style().date.replace(' yyyy', '')}`);
}
