import { and, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../../platform/services';
import { ratings } from '../ratings/tables';
import { refreshListings } from '../catalogue/listing';
import { redraw } from '../coverage/reach';
import { suppliers } from '../suppliers/tables';
import { queueRecount, recount } from '../track-record/track-record';
import { setStarCounts } from '../suppliers/writes';

const BATCH = 1000;

const starCounts = sql.join(
  [1, 2, 3, 4, 5].map((stars) => sql`count(*) filter (where ${ratings.stars} = ${stars})`),
  sql`, `,
);
const overRatings = (total: SQL): SQL => sql`(select ${total} from ${ratings}
  where ${ratings.supplierId} = ${suppliers.id} and ${ratings.moderation} <> 'void')`;
const countedStars = {
  starCounts: overRatings(sql`array[${starCounts}]`),
  raters: overRatings(sql`count(*) filter (where ${ratings.isLatest})`),
  raterStars: overRatings(
    sql`coalesce(sum(${ratings.stars}) filter (where ${ratings.isLatest}), 0)`,
  ),
};

/** An erased customer's ratings keep the flags that they had. */
async function flagLatestRatings({ db }: Scope, supplierIds: string[]): Promise<void> {
  const theirs = and(inArray(ratings.supplierId, supplierIds), isNotNull(ratings.customerId));
  await db.execute(sql`
    update ${ratings} as rating set is_latest = fresh.is_latest from (
      select id, (sequence = max(sequence) filter (where moderation <> 'void')
        over (partition by supplier_id, customer_id)) is true as is_latest
      from ${ratings} where ${theirs}) as fresh
    where rating.id = fresh.id and rating.is_latest <> fresh.is_latest`);
}

/** For data loaded straight into the tables: derives listings, star counts, track records and the map anew. */
export async function rebuildSuppliers(scope: Scope): Promise<void> {
  const { db } = scope;
  const all = await db.select({ id: suppliers.id }).from(suppliers);
  for (let start = 0; start < all.length; start += BATCH) {
    const ids = all.slice(start, start + BATCH).map(({ id }) => id);
    await flagLatestRatings(scope, ids);
    await setStarCounts(db, ids, countedStars);
    await refreshListings(db, ids);
    await queueRecount(scope, ids);
    await recount(scope, ids);
  }
  await redraw(scope);
}
