import {
  after,
  durations,
  mayAct,
  type ratingInput,
  type ratingSchema,
  addMonths,
  indianDay,
  startOfIndianDay,
} from '@water/core';
import { and, eq, gte } from 'drizzle-orm';
import type { z } from 'zod';
import { only } from '../../platform/database/rows';
import type { Principal } from '../../platform/principal';
import { found, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { broadcast } from '../../platform/sockets/broadcast';
import { formerTeams } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { orders } from '../orders/tables';
import { lockRatingsBy, moveStars } from './star-counts';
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
  await moveStars(tx, before, edited);
  return edited;
}

const TEAM_COOLING_MONTHS = 6;

async function refuseInsider({ db, now }: Tx, user: Principal, supplierId: string): Promise<void> {
  const leftLately = and(
    eq(formerTeams.userId, user.id),
    eq(formerTeams.supplierId, supplierId),
    gte(formerTeams.leftAt, startOfIndianDay(addMonths(indianDay(now), -TEAM_COOLING_MONTHS))),
  );
  if (user.supplierId === supplierId || (await db.$count(formerTeams, leftLately)) > 0)
    throw new Refusal(
      'invalid_state',
      `Nobody who was on a supplier's team in the last ${TEAM_COOLING_MONTHS} months can rate it`,
      { cause: 'was_on_team' },
    );
}

export async function rateOrder(
  tx: Tx,
  user: Principal,
  orderId: string,
  { stars, text = null }: z.output<typeof ratingInput>,
): Promise<z.input<typeof ratingSchema>> {
  const customerId = user.id;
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
  await refuseInsider(tx, user, order.supplierId);
  await lockRatingsBy(tx, customerId);
  const [created] = await tx.db
    .insert(ratings)
    .values({ orderId, customerId, supplierId: order.supplierId, stars, text, createdAt: tx.now })
    .onConflictDoNothing({ target: ratings.orderId })
    .returning();
  if (created) {
    await tellSupplier(tx, 'review_received', order, created);
    await moveStars(tx, undefined, created);
  }
  const rating = created ?? (await editRating(tx, order, { stars, text }));
  broadcast(tx, [`user:${customerId}`], { event: 'order:changed', data: { orderId } });
  return { ...rating, editableUntil: editableUntil(rating) };
}
