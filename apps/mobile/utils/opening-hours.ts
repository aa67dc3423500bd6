import type { Span } from '@water/core';
import { t } from 'i18next';
import { formatTimeOfDay } from './dates';

export function describeSpan({ open, close }: Span): string {
  if (open === '00:00' && close === open) return t('browse.supplier.allDay');
  const span = `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
  return close > open || close === '00:00' ? span : t('business.hours.overnight', { span });
}
