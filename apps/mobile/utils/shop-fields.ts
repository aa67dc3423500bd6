import { formatPaise, formatPhone, weekdays, type Shop, type Span } from '@water/core';
import { t } from 'i18next';
import { describeFacts } from './approval';
import { formatWeekday } from './dates';
import { describeSpan } from './opening-hours';

export function describeDay(spans: Span[]): string {
  return spans.map(describeSpan).join(', ') || t('business.hours.closed');
}

/** All that a supplier's forms can change, in words, by each field's label. */
export function describeShop(shop: Shop): Record<string, string> {
  const facts = describeFacts(shop);
  const none = t('approval.none');
  return Object.fromEntries([
    ...(Object.keys(facts) as (keyof typeof facts)[]).map((fact) => [
      t(`approval.facts.${fact}`),
      facts[fact],
    ]),
    [t('approval.details.address'), shop.addressLine ?? none],
    [t('approval.details.phone'), shop.carePhone ? formatPhone(shop.carePhone) : none],
    [t('business.settings.rate'), formatPaise(shop.floorRatePaise)],
    [t('business.settings.free'), String(shop.freeFloors)],
    [t('cans.deposit'), formatPaise(shop.canDepositPaise)],
    [t('business.settings.terms'), shop.emptiesTerms ?? none],
    [t('schedules.windows.title'), shop.deliveryWindows.map(describeSpan).join(', ') || none],
    ...weekdays.map((day) => [formatWeekday(day), describeDay(shop.hours[day])]),
  ]) as Record<string, string>;
}
