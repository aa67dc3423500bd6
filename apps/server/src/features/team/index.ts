import { api, durations } from '@water/core';
import { and, eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { expireRows } from '../../platform/database/expiry';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import { notify } from '../notifications/notify';
import { openOrdersOf, orders } from '../orders/tables';
import { adminRoutes } from './admin-routes';
import { listInvitations, readInvitation, takeInvitation } from './invitations';
import { invite } from './invite';
import { acceptInvitation, removeRole, tellOfLeaving } from './membership';
import { noteDeclined } from './pestering';
import { invitationMarks, invitations } from './tables';

function sentTo(userId: string): SQL {
  return sql`${invitations.phone} = (select ${users.phone} from ${users} where ${users.id} = ${userId})`;
}

export const team: Feature = {
  routes: [
    route(api.listMyInvitations, (call) => listInvitations(call, sentTo(call.user.id), call.query)),

    route(api.acceptInvitation, ({ transact, user, params }) =>
      transact((tx) => acceptInvitation(tx, user.id, params.id)),
    ),

    route(api.declineInvitation, async (call) => {
      await call.transact(async (tx) =>
        noteDeclined(tx, await takeInvitation(tx, call.params.id, sentTo(call.user.id))),
      );
      return {};
    }),

    route(api.listTeam, async ({ db, user, query }) => {
      const afterId = readCursor(query.cursor, z.guid());
      const load = db.$count(orders, openOrdersOf('driver', users.id));
      const rows = await db
        .select({ ...getTableColumns(users), openOrders: load })
        .from(users)
        .where(
          and(
            eq(users.supplierId, user.supplierId),
            query.role && eq(users.role, query.role),
            afterId ? gt(users.id, afterId) : undefined,
          ),
        )
        .orderBy(users.id)
        .limit(query.limit + 1);
      return toPage(rows, query.limit, (row) => row.id);
    }),

    route(api.removeMember, ({ transact, user, params }) =>
      transact(async (tx) => {
        const member = await lockUser(tx, params.id);
        await removeRole(tx, found(member.supplierId === user.supplierId ? member : null, 'user'));
        await notify(tx, { userId: member.id }, 'team_removed', {
          fromSupplierId: user.supplierId,
        });
        return {};
      }),
    ),

    route(api.leaveTeam, ({ transact, user }) =>
      transact(async (tx) => {
        const member = await lockUser(tx, user.id);
        await removeRole(tx, found(member.supplierId ? member : null, 'supplier'));
        await tellOfLeaving(tx, member);
        return {};
      }),
    ),

    route(api.listTeamInvitations, (call) =>
      listInvitations(call, eq(invitations.supplierId, call.user.supplierId), call.query),
    ),

    route(api.inviteMember, ({ transact, user, body }) =>
      transact(async (tx) =>
        readInvitation(tx, await invite(tx, { ...body, supplierId: user.supplierId })),
      ),
    ),

    route(api.revokeInvitation, async (call) => {
      const ours = eq(invitations.supplierId, call.user.supplierId);
      await call.transact((tx) => takeInvitation(tx, call.params.id, ours));
      return {};
    }),

    ...adminRoutes,
  ],
  jobs: [
    expireRows('delete expired invitations', invitations.expiresAt),
    expireRows('forget old invitations', invitationMarks.at, durations.invitation),
  ],
};
