import { api, MOST_UNREAD } from '@water/core';
import { and, count, desc, eq, inArray, isNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { route } from '../../platform/http/route';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import type { Recipient } from './notify';
import { notifications } from './tables';

const value = sql.placeholder;
const isMine = eq(notifications.userId, value('userId'));
const isUnread = isNull(notifications.readAt);

const readInbox = prepared((db) =>
  db
    .select()
    .from(notifications)
    .where(and(isMine, lt(notifications.sequence, value('below'))))
    .orderBy(desc(notifications.sequence))
    .limit(value('limit')),
);

const countUnread = prepared((db) =>
  db
    .select({ unread: count() })
    .from(
      db
        .select({ userId: notifications.userId })
        .from(notifications)
        .where(and(isMine, isUnread))
        .limit(MOST_UNREAD)
        .as('unread'),
    ),
);

function isAboutChatOf(orderId: string): SQL | undefined {
  return and(eq(notifications.orderId, orderId), eq(notifications.kind, 'chat_message'));
}

/** Makes way for a newer one, so that a lively chat is one line of the inbox and not fifty. */
export async function dropUnreadChatNotices(
  { db }: Tx,
  recipients: Recipient[],
  orderId: string,
): Promise<void> {
  const isRecipient = recipients.map((to) =>
    'userId' in to
      ? eq(users.id, to.userId)
      : and(eq(users.supplierId, to.staffOf), eq(users.role, 'supplier_staff')),
  );
  const readers = db
    .select({ id: users.id })
    .from(users)
    .where(or(...isRecipient));
  await db
    .delete(notifications)
    .where(and(inArray(notifications.userId, readers), isUnread, isAboutChatOf(orderId)));
}

export const inboxRoutes = [
  route(api.listNotifications, async ({ db, user, query: { cursor, limit } }) => {
    const [rows, counts] = await Promise.all([
      readInbox(db).execute({ userId: user.id, below: sequenceBelow(cursor), limit: limit + 1 }),
      countUnread(db).execute({ userId: user.id }),
    ]);
    return { ...toPage(rows, limit, (row) => row.sequence), ...only(counts) };
  }),

  route(api.markNotificationsRead, async ({ db, now, user, body: { chatOf } }) => {
    await db
      .update(notifications)
      .set({ readAt: now, smsDueAt: null })
      .where(
        and(
          eq(notifications.userId, user.id),
          isUnread,
          chatOf ? isAboutChatOf(chatOf) : undefined,
        ),
      );
    return {};
  }),
];
