import { sql } from 'drizzle-orm';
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
const countedStars = sql`(select array[${starCounts}] from ${ratings}
  where ${ratings.supplierId} = ${suppliers.id} and ${ratings.moderation} <> 'void')`;

/** For data loaded straight into the tables: derives listings, star counts, track records and the map anew. */
export async function rebuildSuppliers(scope: Scope): Promise<void> {
  const { db } = scope;
  const all = await db.select({ id: suppliers.id }).from(suppliers);
  for (let start = 0; start < all.length; start += BATCH) {
    const ids = all.slice(start, start + BATCH).map(({ id }) => id);
    await setStarCounts(db, ids, countedStars);
    await refreshListings(db, ids);
    await queueRecount(scope, ids);
    await recount(scope, ids);
  }
  await redraw(scope);
}
