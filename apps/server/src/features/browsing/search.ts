import {
  type browsingEndpoints,
  deliveryMinutes,
  distanceKm,
  field,
  indianDay,
  minuteOfWeek,
  type OpenState,
  openStateIn,
  priceBasket,
  type SupplierCard,
} from '@water/core';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { only } from '../../platform/database/rows';
import type { Answer, Call } from '../../platform/http/route';
import { cityAt, isNearBorder } from '../places/geography';
import { type Match, searchQueries } from './search-query';
import { readingsOf } from '../suppliers/search-terms';
import { badgesOf, ratingOf } from '../suppliers/trust';

type Search = typeof browsingEndpoints.searchSuppliers;

const OPEN: OpenState = { openNow: true, nextOpenAt: null };

/** Which reading of the text the first page used, and the standing of the last supplier shown. */
const cursorKey = z.tuple([z.int().min(0).max(1), z.number(), z.number(), field.id]);

function cardOf(
  match: Match,
  { query, now }: Call<Search>,
  platformFeePaise: number,
): SupplierCard {
  const [, , id, name, lat, lon, floorRatePaise, freeFloors, can, bottle, ...rest] = match;
  const [starCounts, checks, brands, openRanges, typicalMinutes] = rest;
  const km = distanceKm(query, { lat, lon });
  const { openNow, nextOpenAt } = openRanges ? openStateIn(openRanges, now) : OPEN;
  const { ratingAvg, ratingCount } = ratingOf(starCounts);
  const cheapest = can === null || (bottle !== null && bottle < can) ? bottle : can;
  return {
    id,
    name,
    lat,
    lon,
    ratingAvg,
    ratingCount,
    openNow,
    nextOpenAt: nextOpenAt && nextOpenAt.toISOString(),
    floorRatePaise,
    freeFloors,
    checks: badgesOf(checks),
    distanceKm: Math.round(km * 1000) / 1000,
    etaMinutes: deliveryMinutes(km, typicalMinutes),
    startingPricePaise: query.kind ? { can20l: can, bottle }[query.kind] : cheapest,
    canTotalPaise:
      can &&
      priceBasket({
        lines: [{ kind: 'can20l', qty: 1, unitPricePaise: can }],
        door: query,
        terms: { floorRatePaise, freeFloors },
        platformFeePaise,
      }).totalPaise,
    brands,
  };
}

/** One query, or two when the text finds nobody as it was typed. */
export async function searchSuppliers(call: Call<Search>): Promise<Answer<Search>> {
  const { db, now, query } = call;
  const after = readCursor(query.cursor, cursorKey);
  const readings = readingsOf(query.q);
  const sort = query.sort === 'price' && query.kind === 'bottle' ? 'bottlePrice' : query.sort;
  const cityCode = cityAt(query);
  for (let reading = after?.[0] ?? 0; ; reading++) {
    const rows = await searchQueries[sort](db).execute({
      cityCode,
      lat: query.lat,
      lon: query.lon,
      today: indianDay(now),
      terms: readings[reading]?.() ?? null,
      kind: query.kind ?? null,
      minute: minuteOfWeek(now),
      onlyOpen: query.openNow ?? false,
      floorsClimbed: query.hasLift ? 0 : query.floor,
      afterRank: after?.[1] ?? null,
      afterChord: after?.[2] ?? null,
      afterId: after?.[3] ?? null,
      count: query.limit + 1,
    });
    const { served, platformFeePaise, matches } = only(rows);
    if (served && !matches && !after && reading + 1 < readings.length) continue;
    const { items, nextCursor } = toPage((served && matches) || [], query.limit, (last) => [
      reading,
      ...last.slice(0, 3),
    ]);
    const cards = items.map((match) => cardOf(match, call, platformFeePaise));
    return { items: cards, nextCursor, served, nearBorder: isNearBorder(query), platformFeePaise };
  }
}
