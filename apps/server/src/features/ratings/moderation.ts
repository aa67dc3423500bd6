import type { Page } from '@water/core';
import type { moderatedReviewSchema, moderationEndpoints } from '@water/core/admin';
import { and, desc, eq, inArray, lt, lte, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { found, Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { suppliers } from '../suppliers/tables';
import { lockRatingsBy, moveStars } from './star-counts';
import { ratings, reviewReports } from './tables';

type Moderated = z.input<typeof moderatedReviewSchema> & { sequence: number };

async function findReviews(db: Db, filter: SQL | undefined, limit: number): Promise<Moderated[]> {
  const rows = await db
    .select({ rating: ratings, authorName: users.name, supplierName: suppliers.name })
    .from(ratings)
    .innerJoin(suppliers, eq(suppliers.id, ratings.supplierId))
    .leftJoin(users, eq(users.id, ratings.customerId))
    .where(filter)
    .orderBy(desc(ratings.sequence))
    .limit(limit);
  const ids = rows.map(({ rating }) => rating.id);
  const reports = await db
    .select()
    .from(reviewReports)
    .where(inArray(reviewReports.ratingId, ids))
    .orderBy(reviewReports.at);
  return rows.map(({ rating, authorName, supplierName }) => ({
    ...rating,
    authorName: authorName || null,
    supplierName,
    textHidden: rating.moderation !== 'visible',
    reports: reports.filter(({ ratingId }) => ratingId === rating.id),
  }));
}

export async function listAllReviews(
  db: Db,
  query: z.output<typeof moderationEndpoints.listAllReviews.query>,
): Promise<Page<Moderated>> {
  const { reported, supplierId, cursor, limit } = query;
  const reportedIds = db.select({ id: reviewReports.ratingId }).from(reviewReports);
  const filter = and(
    lt(ratings.sequence, sequenceBelow(cursor)),
    supplierId ? eq(ratings.supplierId, supplierId) : undefined,
    reported ? inArray(ratings.id, reportedIds) : undefined,
  );
  return toPage(await findReviews(db, filter, limit + 1), limit, (row) => row.sequence);
}

async function closeReports(
  tx: Tx,
  id: string,
  isNewRuling: boolean,
  upTo?: string,
): Promise<Moderated> {
  const { db } = tx;
  const seen = and(
    eq(reviewReports.ratingId, id),
    upTo ? lte(reviewReports.at, new Date(upTo)) : undefined,
  );
  const closed = await db.delete(reviewReports).where(seen).returning();
  if (!isNewRuling && closed.length === 0) markRepeat(tx);
  const [review] = await findReviews(db, eq(ratings.id, id), 1);
  return found(review, 'review');
}

export function dismissReports(tx: Tx, id: string, upTo?: string): Promise<Moderated> {
  return closeReports(tx, id, false, upTo);
}

export async function moderate(
  tx: Tx,
  id: string,
  moderation: 'hidden' | 'void',
  moderationReason: string,
): Promise<Moderated> {
  const { db } = tx;
  const [author] = await db
    .select({ id: ratings.customerId })
    .from(ratings)
    .where(eq(ratings.id, id));
  await lockRatingsBy(tx, found(author, 'review').id);
  const [row] = await db.select().from(ratings).where(eq(ratings.id, id)).for('no key update');
  const before = found(row, 'review');
  if (before.moderation === moderation && before.moderationReason === moderationReason)
    return closeReports(tx, id, false);
  if (before.moderation === 'void') throw new Refusal('invalid_state', 'This review is void');
  await db.update(ratings).set({ moderation, moderationReason }).where(eq(ratings.id, id));
  await moveStars(tx, before, { ...before, moderation });
  return closeReports(tx, id, true);
}
