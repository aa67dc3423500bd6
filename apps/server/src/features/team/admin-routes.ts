import { adminApi } from '@water/core/admin';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import { notify } from '../notifications/notify';
import { listInvitations, readInvitation, takeInvitation } from './invitations';
import { invite } from './invite';
import { removeRole } from './membership';
import { invitations } from './tables';

const toAdmins = isNull(invitations.supplierId);

export const adminRoutes = [
  route(adminApi.listAdmins, async ({ db, query }) => {
    const afterId = readCursor(query.cursor, z.guid());
    const rows = await db
      .select()
      .from(users)
      .where(and(eq(users.role, 'admin'), afterId ? gt(users.id, afterId) : undefined))
      .orderBy(users.id)
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (row) => row.id);
  }),

  route(adminApi.removeAdmin, ({ transact, params, user: admin }) =>
    transact(async (tx) => {
      const user = await lockUser(tx, params.id);
      await removeRole(tx, found(user.role === 'admin' ? user : null, 'user'));
      if (user.id !== admin.id) await notify(tx, { userId: user.id }, 'admin_removed');
      return {};
    }),
  ),

  route(adminApi.listAdminInvitations, (call) => listInvitations(call, toAdmins, call.query)),

  route(adminApi.inviteAdmin, ({ transact, body }) =>
    transact(async (tx) =>
      readInvitation(tx, await invite(tx, { ...body, role: 'admin', supplierId: null })),
    ),
  ),

  route(adminApi.revokeAdminInvitation, ({ transact, params }) =>
    transact((tx) => takeInvitation(tx, params.id, toAdmins).then(() => ({}))),
  ),
];
