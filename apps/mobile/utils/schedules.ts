import type { Order, Rhythm, Schedule } from '@water/core';
import { t } from 'i18next';
import { formatDay, formatShortWeekday, formatTime } from './dates';

export type Side = 'customer' | 'supplier';

export function scheduleHref(side: Side, id: string): string {
  return `${side === 'supplier' ? '/shop' : ''}/schedules/${id}`;
}

export function describeRhythm({ firstDay, everyDays, weekdays }: Rhythm): string {
  if (weekdays) return weekdays.map(formatShortWeekday).join(', ');
  return everyDays
    ? t('schedules.every', { count: everyDays })
    : t('schedules.onceOn', { day: formatDay(firstDay) });
}

export function awaitsAgreement({ totalPaise, agreedTotalPaise, status }: Schedule): boolean {
  return totalPaise > agreedTotalPaise && (status === 'active' || status === 'requested');
}

export function describeBookedWindow({ windowOpensAt, windowClosesAt }: Order): string | undefined {
  if (!windowOpensAt || !windowClosesAt) return undefined;
  return t('schedules.bookedFor', {
    from: formatTime(windowOpensAt),
    to: formatTime(windowClosesAt),
  });
}
