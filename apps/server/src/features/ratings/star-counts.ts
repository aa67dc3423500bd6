import type { Db } from '../../platform/database/database';
import { moveStarCount } from '../suppliers/writes';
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
  await moveStarCount(db, after.supplierId, countedStars(before), countedStars(after));
}
