import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { and, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { inSequence, toPage } from '../../platform/database/paging';
import { only } from '../../platform/database/rows';
import { route } from '../../platform/http/route';
import { refuseIfSuspended } from '../../platform/principal';
import { found, Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { joinRequests } from './tables';

export const isWaitingToJoin = isNull(joinRequests.declinedAt);

const askedBy = (userId: string): SQL => eq(joinRequests.userId, userId);

/** For the transaction that makes its supplier. The invitation tells its sender. */
export async function grantJoinRequest(tx: Tx, id: string): Promise<void> {
  const [granted] = await tx.db
    .delete(joinRequests)
    .where(and(eq(joinRequests.id, id), isWaitingToJoin))
    .returning();
  if (!granted)
    throw new Refusal('invalid_state', 'This request has been withdrawn or answered already');
  announceAccountChange(tx, `user:${granted.userId}`);
}

export const joinRequestRoutes = [
  route(api.getJoinRequest, async ({ db, user }) => {
    const [request = null] = await db.select().from(joinRequests).where(askedBy(user.id));
    return { request };
  }),

  route(api.askToJoin, ({ transact, user, body }) =>
    transact(async ({ db, now }) => {
      refuseIfSuspended(user);
      if (user.deletionRequested)
        throw new Refusal('deletion_pending', 'Withdraw your deletion request first');
      // A correction keeps its place in the queue. Asking again after a refusal joins the back.
      await db
        .delete(joinRequests)
        .where(and(askedBy(user.id), isNotNull(joinRequests.declinedAt)));
      const said = { ...body, note: body.note ?? null };
      const rows = await db
        .insert(joinRequests)
        .values({ ...said, userId: user.id, askedAt: now })
        .onConflictDoUpdate({ target: joinRequests.userId, set: said })
        .returning();
      return only(rows);
    }),
  ),

  route(api.withdrawJoinRequest, async ({ db, user }) => {
    await db.delete(joinRequests).where(askedBy(user.id));
    return {};
  }),

  route(adminApi.listJoinRequests, async ({ db, query }) => {
    const { rest, sorted } = inSequence(joinRequests.sequence, { ...query, order: 'oldest' });
    const rows = await db
      .select({ ...getTableColumns(joinRequests), name: users.name, phone: users.phone })
      .from(joinRequests)
      .innerJoin(users, eq(users.id, joinRequests.userId))
      .where(and(isWaitingToJoin, rest))
      .orderBy(sorted)
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (row) => row.sequence);
  }),

  route(adminApi.declineJoinRequest, ({ transact, params, body }) =>
    transact(async (tx) => {
      const isIt = eq(joinRequests.id, params.id);
      const [row] = await tx.db.select().from(joinRequests).where(isIt).for('no key update');
      const request = found(row, 'request');
      if (request.declineReason === body.reason) {
        markRepeat(tx);
        return request;
      }
      if (request.declinedAt) throw new Refusal('invalid_state', 'It has been declined already');
      const refusal = { declinedAt: tx.now, declineReason: body.reason };
      await tx.db.update(joinRequests).set(refusal).where(isIt);
      await notify(tx, { userId: request.userId }, 'join_request_declined');
      announceAccountChange(tx, `user:${request.userId}`);
      return { ...request, ...refusal };
    }),
  ),
];
