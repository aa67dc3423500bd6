import { after, type NotificationKind, SECOND } from '@water/core';
import { type SQL, sql } from 'drizzle-orm';
import { topic } from '../../platform/bus';
import { prepared } from '../../platform/database/prepared';
import type { Tx } from '../../platform/services';
import { type SmsTemplateName, smsTemplateNames } from '../../platform/sms-gateway';
import { users } from '../accounts/tables';
import { notifications } from './tables';

/** Long enough for any process to say that a live socket took the notification. */
const SMS_GRACE = 5 * SECOND;

export type Recipient = { userId: string } | { staffOf: string };

export interface Pushed {
  id: string;
  userId: string;
  kind: NotificationKind;
  orderId: string | null;
  orderNumber: number | null;
  createdAt: string;
  pushed: boolean;
  awaitsSms: boolean;
}

export const notified = topic<Pushed>('notified');

/** The urgent kinds are those with an SMS template of the same name. */
export function isUrgent(kind: NotificationKind): kind is NotificationKind & SmsTemplateName {
  return (smsTemplateNames as readonly string[]).includes(kind);
}

const value = sql.placeholder;

// The lock makes it skip a user being erased, where the foreign key would fail the caller's work.
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const insertFor = (recipients: SQL) =>
  prepared((db) =>
    db
      .insert(notifications)
      .select(
        sql`select gen_random_uuid(), nextval('notifications_sequence_seq'), ${users.id}, ${value('kind')}::text,
          ${value('orderId')}::uuid, ${value('orderNumber')}::bigint,
          case ${value('kind')}::text when 'chat_message' then ${users.notifyChat} when 'code_locked' then true
            else ${users.notifyOrders} or ${value('orderId')}::uuid is null end,
          case when ${users.notifyBySms} then ${value('smsDueAt')}::timestamptz end, ${value('now')}::timestamptz, null
          from ${users} where ${recipients} for key share`,
      )
      .returning({
        id: notifications.id,
        userId: notifications.userId,
        pushed: notifications.pushed,
        awaitsSms: sql<boolean>`${notifications.smsDueAt} is not null`,
      }),
  );

const insertForUser = insertFor(sql`${users.id} = ${value('recipient')}`);
const insertForStaff = insertFor(
  sql`${users.supplierId} = ${value('recipient')} and ${users.role} = 'supplier_staff'`,
);

/** Stores a notification in each recipient's inbox, and pushes it once the transaction commits. */
export async function notify(
  tx: Tx,
  to: Recipient,
  kind: NotificationKind,
  order?: { id: string; number: number },
): Promise<void> {
  const about = { kind, orderId: order?.id ?? null, orderNumber: order?.number ?? null };
  const [insert, recipient] =
    'userId' in to ? [insertForUser, to.userId] : [insertForStaff, to.staffOf];
  const now = tx.now.toISOString();
  const smsDueAt = isUrgent(kind) ? after(tx.now, SMS_GRACE).toISOString() : null;
  const rows = await insert(tx.db).execute({ ...about, recipient, now, smsDueAt });
  for (const row of rows) tx.publish(notified, { ...row, ...about, createdAt: now });
}
