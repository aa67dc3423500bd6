import { distanceKm, type Point, type SupplierCard, type SupplierPage } from '@water/core';
import { t } from 'i18next';
import { formatWhen } from './dates';

const METRE_STEP = 50;

/** "450 m" up close, where a tenth of a kilometre is too coarse, and "2.4 km" beyond. */
export function formatDistance(km: number): string {
  const metres = Math.max(METRE_STEP, Math.round((km * 1000) / METRE_STEP) * METRE_STEP);
  return metres < 1000
    ? t('browse.metres', { metres })
    : t('browse.kilometres', { km: Number(km.toFixed(1)) });
}

export function formatMinutes(total: number): string {
  if (total < 90) return t('browse.minutes', { minutes: total });
  return t('browse.hours', { hours: Number((total / 60).toFixed(1)) });
}

export function describeOpening(shop: Pick<SupplierCard, 'openNow' | 'nextOpenAt'>): string {
  if (shop.openNow) return t('browse.open');
  if (!shop.nextOpenAt) return t('browse.closed');
  return t('browse.opens', { when: formatWhen(shop.nextOpenAt) });
}

/** Whether a point is within the radius. The server also needs it to be in a served city. */
export function reaches(supplier: SupplierPage, point: Point): boolean {
  return distanceKm(point, supplier) <= supplier.serviceRadiusKm;
}
