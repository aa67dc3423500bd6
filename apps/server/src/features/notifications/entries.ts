import { and, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/database';
import { users } from '../accounts/tables';
import { suppliers } from '../suppliers/tables';
import { notifications } from './tables';

const senders = alias(users, 'senders');

/** Its reader, joined as `users`, still has the role and team that it was sent to. */
export const isOfPresentRole = sql<boolean>`(${notifications.role} is not distinct from ${users.role}
  and ${notifications.teamId} is not distinct from ${users.supplierId})`;

/** Notifications as their reader sees them. One from an earlier role no longer names a person. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
export function selectEntries(db: Db, which: SQL | undefined) {
  const { id, sequence, kind, orderId, orderNumber, subjectId, facts, createdAt, readAt } =
    notifications;
  return db
    .select({
      ...{ id, sequence, kind, orderId, orderNumber, subjectId, facts, createdAt, readAt },
      fromEarlierRole: sql<boolean>`not ${isOfPresentRole}`,
      personName: senders.name,
      supplierName: suppliers.name,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(senders, and(eq(senders.id, notifications.fromUserId), isOfPresentRole))
    .leftJoin(suppliers, eq(suppliers.id, notifications.fromSupplierId))
    .where(which);
}
