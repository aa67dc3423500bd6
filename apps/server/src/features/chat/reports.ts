import { api, chatParties, type Message } from '@water/core';
import { adminApi } from '@water/core/admin';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { inSequence, toPage } from '../../platform/database/paging';
import { type Answer, route } from '../../platform/http/route';
import { refuseIfSuspended } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import { users } from '../accounts/tables';
import { loadOrder, lockOrder } from '../orders/access';
import { announceChange } from '../orders/changes';
import { isOpenToAdmins } from './admin-access';
import { chatReports, isUnhandledReport, messages } from './tables';
import { messageColumns } from './thread';

async function standingOf(
  db: Db,
  orderId: string,
): Promise<Answer<typeof adminApi.getChatStanding>> {
  const { party, reason, at } = chatReports;
  const reports = await db
    .select({ party, reason, at, handled: sql<boolean>`not ${isUnhandledReport}` })
    .from(chatReports)
    .where(eq(chatReports.orderId, orderId))
    .orderBy(desc(at));
  return { reports, readable: await isOpenToAdmins(db, orderId) };
}

export const reportRoutes = [
  route(api.reportChat, ({ transact, user, params, body: { reason } }) =>
    transact(async (tx) => {
      const { order, party } = await lockOrder(tx, user, params.id, chatParties);
      refuseIfSuspended(user);
      if (!order.customerId) throw new Refusal('invalid_state', 'This chat has been erased');
      const said = { reason, at: tx.now, handledAt: null };
      // One row for each reporter: other words put the chat back in the queue, the same add nothing.
      await tx.db
        .insert(chatReports)
        .values({
          ...said,
          orderId: order.id,
          reporterId: user.id,
          party: party as Message['party'],
        })
        .onConflictDoUpdate({
          target: [chatReports.reporterId, chatReports.orderId],
          set: said,
          setWhere: sql`${chatReports.reason} is distinct from ${reason} or not ${isUnhandledReport}`,
        });
      announceChange(tx, order);
      return {};
    }),
  ),

  route(adminApi.getChatStanding, async (call) => {
    const { order } = await loadOrder(call, call.user, call.params.id);
    return standingOf(call.db, order.id);
  }),

  // In a transaction, because that is what writes an admin's audit row.
  route(adminApi.readChat, ({ transact, user, params, query }) =>
    transact(async (tx) => {
      const { order } = await loadOrder(tx, user, params.id);
      if (!(await isOpenToAdmins(tx.db, order.id)))
        throw new Refusal('invalid_state', 'No party has opened this chat to admins');
      const { rest, sorted } = inSequence(messages.sequence, { ...query, order: 'oldest' });
      const rows = await tx.db
        .select({ ...messageColumns, sequence: messages.sequence })
        .from(messages)
        .innerJoin(users, eq(users.id, messages.senderId))
        .where(and(eq(messages.orderId, order.id), rest))
        .orderBy(sorted)
        .limit(query.limit + 1);
      return toPage(rows, query.limit, (row) => row.sequence);
    }),
  ),

  route(adminApi.closeChatReports, ({ transact, user, params }) =>
    transact(async (tx) => {
      const { order } = await lockOrder(tx, user, params.id);
      const handled = await tx.db
        .update(chatReports)
        .set({ handledAt: tx.now })
        .where(and(eq(chatReports.orderId, order.id), isUnhandledReport))
        .returning({ id: chatReports.id });
      if (handled.length === 0) markRepeat(tx);
      return standingOf(tx.db, order.id);
    }),
  ),
];
