import {
  type api,
  deliveryMinutes,
  distanceKm,
  type OpenState,
  openStateIn,
  priceBasket,
  type SupplierCard,
} from '@water/core';
import type { Call } from '../../platform/http/route';
import type { Offer } from '../suppliers/tables';
import { badgesOf, ratingOf } from '../suppliers/trust';
import type { Match } from './search-row';
import { cheapestOf } from './wanted-offers';

type Search = Call<typeof api.searchSuppliers>;
type Product = SupplierCard['product'];

const OPEN: OpenState = { openNow: true, nextOpenAt: null };

/** One of the offer, priced by the function that prices checkout. */
export function priced(
  offer: Offer | undefined,
  terms: Match,
  { query }: Search,
  platformFeePaise: number,
): Product {
  if (!offer) return null;
  const [brand, kind, sizeMl, unitPricePaise] = offer;
  const lines = [{ kind, qty: 1, unitPricePaise }];
  const { totalPaise } = priceBasket({ lines, door: query, terms, platformFeePaise });
  return { brand, kind, sizeMl, unitPricePaise, totalPaise };
}

/** `match.offers` are those that the search is after, cheapest first. */
export function cardOf(match: Match, search: Search, platformFeePaise: number): SupplierCard {
  const { query, now } = search;
  const { offers, openRanges, brands } = match;
  const km = distanceKm(query, match);
  const { openNow, nextOpenAt } = openRanges ? openStateIn(openRanges, now) : OPEN;
  const { ratingAvg, ratingCount } = ratingOf(match.starCounts);
  const can = priced(cheapestOf(offers, 'can20l'), match, search, platformFeePaise);
  const product =
    can && query.kind !== 'bottle'
      ? can
      : priced(cheapestOf(offers, 'bottle'), match, search, platformFeePaise);
  const isListed = !product || brands.includes(product.brand);
  return {
    id: match.id,
    name: match.name,
    lat: match.lat,
    lon: match.lon,
    ratingAvg,
    ratingCount,
    openNow,
    nextOpenAt: nextOpenAt && nextOpenAt.toISOString(),
    floorRatePaise: match.floorRatePaise,
    freeFloors: match.freeFloors,
    checks: badgesOf(match.checks),
    distanceKm: Math.round(km * 1000) / 1000,
    etaMinutes: deliveryMinutes(km, match.typicalMinutes),
    startingPricePaise: (query.kind ? product?.unitPricePaise : offers[0]?.[3]) ?? null,
    canTotalPaise: can && can.totalPaise,
    product,
    brands: isListed ? brands : [product.brand, ...brands.slice(0, -1)],
  };
}
