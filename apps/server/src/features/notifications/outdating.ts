import { notificationKinds, notificationRules } from '@water/core';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { isOneOf } from '../../platform/database/columns';
import { prepared } from '../../platform/database/prepared';
import type { Tx } from '../../platform/services';
import { notifications } from './tables';

const passing = notificationKinds.filter(
  (kind) => notificationRules[kind].unseen === 'until_order_moves',
);

const markOutdated = prepared((db) => {
  const outdated = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        eq(notifications.orderId, sql.placeholder('orderId')),
        isNull(notifications.readAt),
        isOneOf(notifications.kind, passing),
      ),
    )
    // A locked row is being read or erased, and a move must not wait on either.
    .for('update', { skipLocked: true });
  return db
    .update(notifications)
    .set({ readAt: sql`${sql.placeholder('now')}::timestamptz`, smsDueAt: null })
    .where(inArray(notifications.id, outdated));
});

/** Once an order has moved on, "new order" and the like count for nobody and go by no SMS. */
export async function outdateNotifications({ db, now }: Tx, orderId: string): Promise<void> {
  await markOutdated(db).execute({ orderId, now: now.toISOString() });
}
