import {
  chargedFloors,
  distanceKm,
  priceBasket,
  type Bill,
  type Door,
  type OrderItem,
  type Point,
  type SupplierCard,
  type SupplierPage,
} from '@water/core';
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

/** 100% is kept for a supplier that missed none. */
export function formatRate(rate: number): string {
  if (rate > 0 && rate < 0.01) return '<1%';
  return `${rate < 1 ? Math.min(99, Math.round(rate * 100)) : 100}%`;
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

// prettier-ignore
const ON_CARD_AND_PAGE = [
  'name', 'openNow', 'nextOpenAt', 'ratingAvg', 'ratingCount', 'floorRatePaise', 'freeFloors', 'checks',
] as const;

/** Whether a card still says what the supplier's page does. */
export function agrees(card: SupplierCard, page: SupplierPage): boolean {
  const prices = page.products.flatMap((it) => (it.inStock > 0 ? [it.unitPricePaise] : []));
  const price = card.startingPricePaise;
  return (
    ON_CARD_AND_PAGE.every((fact) => String(card[fact]) === String(page[fact])) &&
    (price === null ? prices.length === 0 : prices.includes(price))
  );
}

/** The bill by checkout's own rule, before any coupon, for when the server has not priced it. */
export function workOutBill(items: OrderItem[], supplier: SupplierPage, door: Door): Bill {
  const { platformFeePaise, floorRatePaise } = supplier;
  return {
    ...priceBasket({ lines: items, door, terms: supplier, platformFeePaise }),
    items,
    chargedFloors: chargedFloors(door, supplier),
    floorRatePaise,
    couponCode: null,
  };
}
