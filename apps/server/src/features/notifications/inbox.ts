import { api, MOST_UNREAD } from '@water/core';
import { and, count, desc, eq, inArray, isNull, lt, ne, or, type SQL, sql } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { route } from '../../platform/http/route';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { isOfPresentRole, selectEntries } from './entries';
import { isStaffOf, type Recipient } from './notify';
import { notifications } from './tables';

const value = sql.placeholder;
const isMine = eq(notifications.userId, value('userId'));
const isUnread = isNull(notifications.readAt);

const readInbox = prepared((db) =>
  selectEntries(db, and(isMine, lt(notifications.sequence, value('below'))))
    .orderBy(desc(notifications.sequence))
    .limit(value('limit')),
);

const countUnread = prepared((db) =>
  db.select({ unread: count() }).from(
    db
      .select({ userId: notifications.userId })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .where(and(isMine, isUnread, isOfPresentRole))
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
    'userId' in to ? eq(users.id, to.userId) : isStaffOf(to.staffOf),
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

  route(api.markNotificationsRead, async ({ db, now, user, body: { orderId, chatOf } }) => {
    const unread = and(eq(notifications.userId, user.id), isUnread);
    // A chat that has been read needs no line in the inbox.
    if (chatOf) await db.delete(notifications).where(and(unread, isAboutChatOf(chatOf)));
    else {
      const chosen = orderId
        ? and(eq(notifications.orderId, orderId), ne(notifications.kind, 'chat_message'))
        : undefined;
      await db
        .update(notifications)
        .set({ readAt: now, smsDueAt: null })
        .where(and(unread, chosen));
    }
    return {};
  }),
];
