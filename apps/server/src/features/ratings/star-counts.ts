import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { suppliers } from '../suppliers/tables';
import type { RatingRow } from './tables';

function countedStars(rating: RatingRow | undefined): number | undefined {
  return rating?.moderation === 'void' ? undefined : rating?.stars;
}

/** Carries a change to a locked rating into its supplier's histogram. */
export async function moveStars(
  db: Db,
  before: RatingRow | undefined,
  after: RatingRow,
): Promise<void> {
  const [from, to] = [countedStars(before), countedStars(after)];
  if (from === to) return;
  const counts = [1, 2, 3, 4, 5].map(
    (stars) =>
      sql`${suppliers.starCounts}[${stars}] + ${Number(stars === to) - Number(stars === from)}`,
  );
  await db
    .update(suppliers)
    .set({ starCounts: sql`array[${sql.join(counts, sql`, `)}]` })
    .where(eq(suppliers.id, after.supplierId));
}
