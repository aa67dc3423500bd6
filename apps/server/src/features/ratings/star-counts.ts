import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { Tx } from '../../platform/services';
import { moveStarCount } from '../suppliers/writes';
import { queuePatternCheck } from './patterns';
import { type RatingRow, ratings } from './tables';

function countedStars(rating: RatingRow | undefined): number | undefined {
  return rating?.moderation === 'void' ? undefined : rating?.stars;
}

/** A change to one rating can move `isLatest` to another, so take this before locking either. */
export async function lockRatingsBy({ db }: Tx, customerId: string | null): Promise<void> {
  if (customerId)
    await db.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`ratings by ${customerId}`}, 0))`,
    );
}

/** The rating that has spoken for its author, and the one that should now. Erasure keeps the flag. */
async function findSay(db: Db, changed: RatingRow): Promise<(RatingRow | undefined)[]> {
  const { customerId, supplierId, isLatest, moderation } = changed;
  if (!customerId) return isLatest ? [changed, moderation === 'void' ? undefined : changed] : [];
  const theirs = and(eq(ratings.customerId, customerId), eq(ratings.supplierId, supplierId));
  const [old] = await db
    .select()
    .from(ratings)
    .where(and(theirs, eq(ratings.isLatest, true)));
  const [next] = await db
    .select()
    .from(ratings)
    .where(and(theirs, ne(ratings.moderation, 'void')))
    .orderBy(desc(ratings.sequence))
    .limit(1);
  return [old, next];
}

/** Carries a saved change to a locked rating into its supplier's histogram and ranking. */
export async function moveStars(
  tx: Tx,
  before: RatingRow | undefined,
  after: RatingRow,
): Promise<void> {
  const { db } = tx;
  const [old, next] = await findSay(db, after);
  if (old?.id !== next?.id) {
    if (old) await db.update(ratings).set({ isLatest: false }).where(eq(ratings.id, old.id));
    if (next) await db.update(ratings).set({ isLatest: true }).where(eq(ratings.id, next.id));
  }
  await queuePatternCheck(tx, [after.supplierId]);
  await moveStarCount(
    db,
    after.supplierId,
    [countedStars(before), countedStars(after)],
    [(old?.id === after.id ? before : old)?.stars, next?.stars],
  );
}
