import { weekdays, type Hours, type Span, type Weekday } from '@water/core';
import { t } from 'i18next';
import { formatTimeOfDay, formatWeekday } from './dates';

export function describeSpan({ open, close }: Span): string {
  if (open === '00:00' && close === open) return t('browse.supplier.allDay');
  const span = `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
  return close > open || close === '00:00' ? span : t('business.hours.overnight', { span });
}

/** Days in a row that keep the same hours. */
export function foldDays(hours: Hours): [Weekday, ...Weekday[]][] {
  const runs: [Weekday, ...Weekday[]][] = [];
  for (const day of weekdays) {
    const run = runs.at(-1);
    if (run && JSON.stringify(hours[run[0]]) === JSON.stringify(hours[day])) run.push(day);
    else runs.push([day]);
  }
  return runs;
}

export function describeDays([first, ...rest]: [Weekday, ...Weekday[]]): string {
  if (rest.length + 1 === weekdays.length) return t('browse.supplier.everyDay');
  return [first, ...rest.slice(-1)].map(formatWeekday).join(' – ');
}
