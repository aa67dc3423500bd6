import {
  after,
  type NotificationFacts,
  type NotificationKind,
  notificationRules,
  SECOND,
} from '@water/core';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { topic } from '../../platform/bus';
import { prepared } from '../../platform/database/prepared';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { notifications } from './tables';

/** Long enough for an app, on any process, to say that it has shown the notification. */
const SMS_GRACE = 5 * SECOND;

export type Recipient = { userId: string } | { staffOf: string };

/** Names are looked up when it is read, so none is stored. */
export interface About {
  order?: { id: string; number: number };
  /** Whatever else it is about, such as a review: the `:subject` of the screen that it opens. */
  subjectId?: string;
  /** Named to everyone but that person. */
  fromUserId?: string | null;
  /** Named to everyone but its team. */
  fromSupplierId?: string;
  facts?: NotificationFacts;
}

export const notified = topic<{ id: string; userId: string }>('notified');

const value = sql.placeholder;

export function isStaffOf(supplierId: string | SQLWrapper): SQL | undefined {
  return and(eq(users.supplierId, supplierId), sql`${users.role} = 'supplier_staff'`);
}

// The lock makes it skip a user being erased, where the foreign key would fail the caller's work.
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const insertFor = (recipients: SQL | undefined) =>
  prepared((db) =>
    db
      .insert(notifications)
      .select(
        sql`select gen_random_uuid(), nextval('notifications_sequence_seq'), ${users.id}, ${value('kind')}::text,
          ${value('orderId')}::uuid, ${value('orderNumber')}::bigint, ${value('subjectId')}::uuid,
          ${users.role}, ${users.supplierId}, nullif(${value('fromUserId')}::uuid, ${users.id}),
          nullif(${value('fromSupplierId')}::uuid, ${users.supplierId}), ${value('facts')}::text::jsonb,
          case ${value('mutedBy')}::text when 'notifyChat' then ${users.notifyChat}
            when 'notifyOrders' then ${users.notifyOrders} else true end,
          case when ${users.notifyBySms} and ${users.role} = any(string_to_array(${value('smsTo')}::text, ','))
            then ${value('smsDueAt')}::timestamptz end,
          ${value('now')}::timestamptz, ${value('readAt')}::timestamptz
          from ${users} where ${recipients} for key share`,
      )
      .returning({
        id: notifications.id,
        userId: notifications.userId,
        pushed: notifications.pushed,
      }),
  );

const insertForUser = insertFor(eq(users.id, value('recipient')));
const insertForStaff = insertFor(isStaffOf(value('recipient')));

/** Stores a notification in each recipient's inbox, and pushes it once the transaction commits. */
export async function notify(
  tx: Tx,
  to: Recipient,
  kind: NotificationKind,
  { order, subjectId, fromUserId, fromSupplierId, facts = {} }: About = {},
): Promise<void> {
  const { unseen, mutedBy, smsTo = [] } = notificationRules[kind];
  const [insert, recipient] =
    'userId' in to ? [insertForUser, to.userId] : [insertForStaff, to.staffOf];
  const now = tx.now.toISOString();
  const rows = await insert(tx.db).execute({
    recipient,
    kind,
    orderId: order?.id ?? null,
    orderNumber: order?.number ?? null,
    subjectId: subjectId ?? null,
    fromUserId: fromUserId ?? null,
    fromSupplierId: fromSupplierId ?? null,
    facts: JSON.stringify(facts),
    mutedBy: mutedBy ?? null,
    smsTo: smsTo.join(),
    smsDueAt: after(tx.now, SMS_GRACE).toISOString(),
    now,
    readAt: unseen === 'never' ? now : null,
  });
  for (const { id, userId, pushed } of rows) if (pushed) tx.publish(notified, { id, userId });
}
