import { indianDay, type Page, type ratingEndpoints, type reviewSchema } from '@water/core';
import { and, desc, eq, lt, ne } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import type { Member } from '../../platform/principal';
import { found, Refusal } from '../../platform/refusal';
import type { Scope, Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { orders } from '../orders/tables';
import { isListed } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';
import { firstNameOf, maskPhones } from '../suppliers/mask';
import { type RatingRow, ratings, reviewReports } from './tables';

type Review = z.input<typeof reviewSchema>;
type ReviewQuery = z.output<typeof ratingEndpoints.listReviews.query>;

const isCounted = ne(ratings.moderation, 'void');
const byAuthor = eq(users.id, ratings.customerId);

const reviewColumns = { rating: ratings, author: users.name, carePhone: suppliers.carePhone };
const bySupplier = eq(suppliers.id, ratings.supplierId);

interface ReviewRow {
  rating: RatingRow;
  author: string | null;
  carePhone: string | null;
}

/** The author's name and the reply go out of sight with the text: either may be the abuse, or quote it. */
function publicReview({ rating, author, carePhone }: ReviewRow): Review {
  if (rating.moderation !== 'visible') {
    return { ...rating, text: null, reply: null, textHidden: true, authorName: null };
  }
  return {
    ...rating,
    text: maskPhones(rating.text),
    reply: maskPhones(rating.reply, carePhone),
    textHidden: false,
    authorName: firstNameOf(author),
  };
}

/** Even once the supplier is no longer listed. */
export async function readOwnReview(db: Db, customerId: string, orderId: string): Promise<Review> {
  const [row] = await db
    .select(reviewColumns)
    .from(ratings)
    .innerJoin(suppliers, bySupplier)
    .leftJoin(users, byAuthor)
    .where(and(eq(ratings.orderId, orderId), eq(ratings.customerId, customerId)));
  return publicReview(found(row, 'review'));
}

export async function listReviews(
  db: Db,
  supplierId: string,
  { stars, cursor, limit }: ReviewQuery,
): Promise<Page<Review>> {
  const rows = await db
    .select(reviewColumns)
    .from(ratings)
    .innerJoin(suppliers, bySupplier)
    .leftJoin(users, byAuthor)
    .where(
      and(
        eq(ratings.supplierId, supplierId),
        stars ? eq(ratings.stars, stars) : undefined,
        lt(ratings.sequence, sequenceBelow(cursor)),
        isCounted,
      ),
    )
    .orderBy(desc(ratings.sequence))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, ({ rating }) => rating.sequence);
  return { items: items.map(publicReview), nextCursor };
}

export async function listPublicReviews(
  { db, now }: Scope,
  supplierId: string,
  query: ReviewQuery,
): Promise<Page<Review>> {
  const [listed] = await db
    .select({ id: suppliers.id })
    .from(suppliers)
    .where(and(eq(suppliers.id, supplierId), isListed(indianDay(now))));
  return listReviews(db, found(listed, 'supplier').id, query);
}

export async function replyToReview(
  tx: Tx,
  staff: Member,
  id: string,
  text: string,
): Promise<Review> {
  const [row] = await tx.db
    .select({ ...reviewColumns, order: { id: orders.id, number: orders.number } })
    .from(ratings)
    .innerJoin(suppliers, bySupplier)
    .innerJoin(orders, eq(orders.id, ratings.orderId))
    .leftJoin(users, byAuthor)
    .where(and(eq(ratings.id, id), eq(ratings.supplierId, staff.supplierId), isCounted))
    .for('no key update', { of: ratings });
  const { rating, order, ...parties } = found(row, 'review');
  if (rating.repliedAt) {
    throw new Refusal('invalid_state', 'This review has its reply', { cause: 'already_replied' });
  }
  if (rating.moderation !== 'visible' || !rating.customerId) {
    throw new Refusal('invalid_state', 'This review is hidden, or its author has left');
  }
  const answer = { reply: text, repliedBy: staff.id, repliedAt: tx.now };
  await tx.db.update(ratings).set(answer).where(eq(ratings.id, id));
  await notify(tx, { userId: rating.customerId }, 'review_replied', {
    order,
    subjectId: id,
    fromSupplierId: rating.supplierId,
  });
  return publicReview({ ...parties, rating: { ...rating, ...answer } });
}

/** A second report from the same person replaces the first. */
export async function reportReview(
  { db, now }: Tx,
  reporterId: string,
  id: string,
  reason: string,
): Promise<void> {
  const [rating] = await db
    .select({ id: ratings.id })
    .from(ratings)
    .where(and(eq(ratings.id, id), isCounted))
    .for('share');
  await db
    .insert(reviewReports)
    .values({ ratingId: found(rating, 'review').id, reporterId, reason, at: now })
    .onConflictDoUpdate({
      target: [reviewReports.ratingId, reviewReports.reporterId],
      set: { reason, at: now },
      setWhere: ne(reviewReports.reason, reason),
    });
}
