import { after, durations, mayAct, type ratingInput, type ratingSchema } from '@water/core';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { only } from '../../platform/database/rows';
import { found, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { broadcast } from '../../platform/sockets/broadcast';
import { notify } from '../notifications/notify';
import { orders } from '../orders/tables';
import { moveStars } from './star-counts';
import { type RatingRow, ratings } from './tables';

type Verdict = Pick<RatingRow, 'stars' | 'text'>;

type RatedOrder = { id: string; number: number };

const editableUntil = ({ createdAt }: RatingRow): Date => after(createdAt, durations.editRating);

function tellSupplier(
  tx: Tx,
  kind: 'review_received' | 'review_edited',
  order: RatedOrder,
  { id, supplierId, customerId, stars }: RatingRow,
): Promise<void> {
  const about = { order, subjectId: id, fromUserId: customerId, facts: { stars } };
  return notify(tx, { staffOf: supplierId }, kind, about);
}

/** An edit leaves an admin's ruling in force: hidden text stays hidden, and void stars uncounted. */
async function editRating(tx: Tx, order: RatedOrder, verdict: Verdict): Promise<RatingRow> {
  const ofOrder = eq(ratings.orderId, order.id);
  const before = only(await tx.db.select().from(ratings).where(ofOrder).for('no key update'));
  if (tx.now > editableUntil(before)) {
    throw new Refusal('invalid_state', 'A rating can be edited for 7 days', {
      cause: 'rating_closed',
    });
  }
  if (verdict.stars === before.stars && verdict.text === before.text) return before;
  // The supplier answered other words, so its reply is withdrawn and it may give another.
  const edit = { ...verdict, edited: true, reply: null, repliedBy: null, repliedAt: null };
  const edited = only(await tx.db.update(ratings).set(edit).where(ofOrder).returning());
  if (edited.moderation !== 'void') await tellSupplier(tx, 'review_edited', order, edited);
  await moveStars(tx.db, before, edited);
  return edited;
}

export async function rateOrder(
  tx: Tx,
  customerId: string,
  orderId: string,
  { stars, text = null }: z.output<typeof ratingInput>,
): Promise<z.input<typeof ratingSchema>> {
  const { id, number, status, supplierId, paymentMethod, paymentStatus } = orders;
  // The lock keeps an erasure from unlinking the order meanwhile.
  const [row] = await tx.db
    .select({ id, number, status, supplierId, paymentMethod, paymentStatus })
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.customerId, customerId)))
    .for('share');
  const order = found(row, 'order');
  if (!mayAct('customer', 'rate', order)) {
    throw new Refusal('invalid_state', 'Only a delivered order can be rated');
  }
  const [created] = await tx.db
    .insert(ratings)
    .values({ orderId, customerId, supplierId: order.supplierId, stars, text, createdAt: tx.now })
    .onConflictDoNothing({ target: ratings.orderId })
    .returning();
  if (created) {
    await tellSupplier(tx, 'review_received', order, created);
    await moveStars(tx.db, undefined, created);
  }
  const rating = created ?? (await editRating(tx, order, { stars, text }));
  broadcast(tx, [`user:${customerId}`], { event: 'order:changed', data: { orderId } });
  return { ...rating, editableUntil: editableUntil(rating) };
}
