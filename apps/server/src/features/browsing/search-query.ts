import type { SupplierSort } from '@water/core';
import { type SQL, sql } from 'drizzle-orm';
import { given, prepared } from '../../platform/database/prepared';
import { isShownTo } from '../blocks/conditions';
import { settings } from '../settings/tables';
import { onSphere, orDearest } from '../suppliers/columns';
import { isApproved, isAvailable, isInRadius, isServed } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';
import { isOpenNow, matchColumns, type PackedMatch, packedMatch } from './search-row';

const [lat, lon] = [given('lat', 'float8'), given('lon', 'float8')];
const chord = sql`${suppliers.position} <-> (select ${onSphere(lat, lon)})`;
const kind = given('kind', 'text');

const canPrice = orDearest(suppliers.canPricePaise);
const floorCharge = sql`greatest(0, ${given('floorsClimbed', 'int')} - ${suppliers.freeFloors}) * ${suppliers.floorRatePaise}`;

type Ranking = SupplierSort | 'bottlePrice';

/**
 * The lowest rank comes first. `<->` lets an index hand rows over already in that order. Prices leave
 * out the platform fee, which is the same for all.
 */
const ranks: Record<Ranking, SQL> = {
  distance: chord,
  rating: sql`${suppliers.ratingScore} <-> 5::float8`,
  price: orDearest(sql`${suppliers.canPricePaise} + ${floorCharge}`),
  bottlePrice: sql`${orDearest(suppliers.bottlePricePaise)} <-> 0`,
};

const terms = given('terms', 'tsquery');
const GLANCE = 60;

/**
 * Spares text that nobody matches a walk through every supplier in range. A glance at a few rows
 * settles a common word, for which the index would have the most to read.
 */
const anybodyMatches = sql`(${terms} is null
  or exists (select from (select search_terms from ${suppliers} as glance limit ${sql.raw(String(GLANCE))}) as few
    where few.search_terms @@ ${terms})
  or (select count(*) > 0 from ${suppliers} as anybody where anybody.search_terms @@ ${terms}))`;

const count = given('count', 'int');

/**
 * A can's price at the door depends on the floor, so it has no index. But it is never below the price
 * on the shelf: the cheapest there set a ceiling, and only those shelved under it can still win.
 */
function cheapestAtTheDoor(standing: SQL, candidates: SQL): SQL {
  return sql`
    with cheapest as (
      select ${standing}, ${canPrice} as shelved ${candidates}
      order by ${canPrice} <-> 0 fetch first ${count} rows with ties),
    best as (
      select rank, chord, id from cheapest
      union all select ${standing} ${candidates} and ${canPrice} > (select max(shelved) from cheapest)
        and ${canPrice} <= (select rank from cheapest order by rank offset ${count} - 1 limit 1)
      order by rank, chord, id limit ${count})
    select rank, chord, best.id, ${matchColumns}
    from best, lateral (select * from ${suppliers} where id = best.id limit 1) as ${suppliers}`;
}

function matchesBy(sort: Ranking): SQL {
  const rank = ranks[sort];
  const afterRank = given('afterRank', 'float8');
  const filters = sql`(${terms} is null or ${suppliers.searchTerms} @@ ${terms})
    and ${isInRadius(lat, lon)} and ${isAvailable(given('today', 'date'))}
    and ${isShownTo(given('viewerId', 'uuid'))}
    and case ${kind} when 'can20l' then ${suppliers.canPricePaise} is not null
      when 'bottle' then ${suppliers.bottlePricePaise} is not null else true end
    and (not ${given('onlyOpen', 'boolean')} or ${isOpenNow})
    and (${afterRank} is null or (${rank}, ${chord}, ${suppliers.id})
      > (${afterRank}, ${given('afterChord', 'float8')}, ${given('afterId', 'uuid')}))`;
  const standing = sql`${rank} as rank, ${chord} as chord, id`;
  // Inside `coalesce` the filters count as one guess; multiplied out, they would make the planner
  // expect a single row and see no use in stopping early.
  const candidates = sql`from ${suppliers}
    where ${isApproved} and ${suppliers.area} @> box(point(${lon}, ${lat})) and coalesce(${filters}, false)`;
  // An index sorts by rank alone, so its query takes every tie and the outer one breaks them.
  const top =
    sort === 'price'
      ? cheapestAtTheDoor(standing, candidates)
      : sql`select ${standing}, ${matchColumns} ${candidates} order by rank fetch first ${count} rows with ties`;
  return sql`
    select * from (${top}) as tied where ${anybodyMatches} order by rank, chord, id limit ${count}`;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const searchBy = (sort: Ranking) =>
  prepared((db) =>
    db
      .select({
        platformFeePaise: settings.platformFeePaise,
        served: isServed(sql.placeholder('cityCode')),
        matches: sql<
          PackedMatch[] | null
        >`(select json_agg(${packedMatch}) from (${matchesBy(sort)}) as page)`,
      })
      .from(settings)
      .limit(1),
  );

export const searchQueries = {
  distance: searchBy('distance'),
  rating: searchBy('rating'),
  price: searchBy('price'),
  bottlePrice: searchBy('bottlePrice'),
};
