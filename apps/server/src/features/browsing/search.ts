import { type api, field, indianDay, minuteOfWeek } from '@water/core';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { only } from '../../platform/database/rows';
import type { Answer, Call } from '../../platform/http/route';
import { noteUnservedSearch } from '../coverage/unserved';
import { cityAt, isNearBorder } from '../places/geography';
import { DEAREST } from '../suppliers/columns';
import { type Reading, readingsOf } from '../suppliers/search-terms';
import { cardOf, priced } from './card';
import { searchQueries } from './search-query';
import { type Match, type Standing, unpackMatch } from './search-row';
import { cheapestOf, offerChooser } from './wanted-offers';

type Search = typeof api.searchSuppliers;

interface Found {
  matches: Match[];
  served: boolean;
  platformFeePaise: number;
}

/** Which reading of the text the first page used, and the standing of the last supplier shown. */
const cursorKey = z.tuple([z.int().min(0).max(1), z.number(), z.number(), field.id]);
/** Each further batch is this many times the last, so that even a long walk takes few queries. */
const WIDENING = 8;

const compare = (one: Standing, other: Standing): number =>
  one.rank - other.rank ||
  one.chord - other.chord ||
  Number(one.id > other.id) - Number(one.id < other.id);

/** The next suppliers in the database's order, which prices each by its cheapest brand. */
async function readBatch(
  { db, now, query, user }: Call<Search>,
  reading: Reading | null,
  after: Standing | undefined,
  count: number,
): Promise<Found> {
  const sort = query.sort === 'price' && query.kind === 'bottle' ? 'bottlePrice' : query.sort;
  const rows = await searchQueries[sort](db).execute({
    cityCode: cityAt(query),
    viewerId: user.id,
    lat: query.lat,
    lon: query.lon,
    today: indianDay(now),
    terms: reading?.tsquery ?? null,
    kind: query.kind ?? null,
    minute: minuteOfWeek(now),
    onlyOpen: query.openNow ?? false,
    floorsClimbed: query.hasLift ? 0 : query.floor,
    afterRank: after?.rank ?? null,
    afterChord: after?.chord ?? null,
    afterId: after?.id ?? null,
    count,
  });
  const { served, platformFeePaise, matches } = only(rows);
  return { served, platformFeePaise, matches: served && matches ? matches.map(unpackMatch) : [] };
}

/** The price sort's rank, which leaves out the platform fee. */
function priceRank(match: Match, call: Call<Search>): number {
  const offer = cheapestOf(match.offers, call.query.kind ?? 'can20l');
  return priced(offer, match, call, 0)?.totalPaise ?? DEAREST;
}

/**
 * A page and one more, each supplier with just the offers that the text is after. The matched brand can
 * only drop a supplier or move it down, so reading stops once the database's order has passed the page.
 */
async function findMatches(
  call: Call<Search>,
  reading: Reading | null,
  after?: Standing,
): Promise<Found> {
  const { sort, kind, limit } = call.query;
  const choose = offerChooser(reading, kind);
  const reranks = reading !== null && sort === 'price';
  const matches: Match[] = [];
  // A supplier that was moved down may come before the cursor in the database's order.
  let from = reranks ? undefined : after;
  for (let count = limit + 1; ; count *= WIDENING) {
    const batch = await readBatch(call, reading, from, count);
    const last = batch.matches[count - 1];
    from = last && { rank: last.rank, chord: last.chord, id: last.id };
    for (const match of batch.matches) {
      const offers = choose(match);
      if (!offers) continue;
      match.offers = offers;
      if (reranks) match.rank = priceRank(match, call);
      if (!after || compare(match, after) > 0) matches.push(match);
    }
    if (reranks) matches.sort(compare);
    const beyondPage = matches[limit];
    if (!from || (beyondPage && compare(beyondPage, from) <= 0))
      return { ...batch, matches: matches.slice(0, limit + 1) };
  }
}

/** A customer's first page with no text or filter: if that is empty, nobody delivers there. */
function asksForAnyone({ user, query }: Call<Search>): boolean {
  return user.role === 'customer' && !(query.cursor || query.q || query.kind || query.openNow);
}

export async function searchSuppliers(call: Call<Search>): Promise<Answer<Search>> {
  const { query } = call;
  const cursor = readCursor(query.cursor, cursorKey);
  const after = cursor && { rank: cursor[1], chord: cursor[2], id: cursor[3] };
  const readings = readingsOf(query.q);
  for (let reading = cursor?.[0] ?? 0; ; reading++) {
    const found = await findMatches(call, readings[reading]?.() ?? null, after);
    const { served, platformFeePaise, matches } = found;
    if (served && matches.length === 0 && !after && reading + 1 < readings.length) continue;
    if (matches.length === 0 && asksForAnyone(call))
      noteUnservedSearch(call.services, query, call.now);
    const page = toPage(matches, query.limit, ({ rank, chord, id }) => [reading, rank, chord, id]);
    return {
      items: page.items.map((match) => cardOf(match, call, platformFeePaise)),
      nextCursor: page.nextCursor,
      served,
      nearBorder: isNearBorder(query),
      platformFeePaise,
    };
  }
}
