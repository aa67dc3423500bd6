import { adminApi } from '@water/core/admin';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { inSequence, toPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { users } from '../accounts/tables';
import { auditLog } from './tables';

export const audit: Feature = {
  routes: [
    route(adminApi.listAudit, async ({ db, query }) => {
      const { adminId, target, limit } = query;
      const { rest, sorted } = inSequence(auditLog.sequence, query);
      const rows = await db
        .select({ ...getTableColumns(auditLog), name: users.name, phone: users.phone })
        .from(auditLog)
        .leftJoin(users, eq(users.id, auditLog.adminId))
        .where(
          and(
            rest,
            adminId ? eq(auditLog.adminId, adminId) : undefined,
            target ? eq(auditLog.target, target) : undefined,
          ),
        )
        .orderBy(sorted)
        .limit(limit + 1);
      // An admin made from the command line has no name at first.
      const entries = rows.map((row) => ({ ...row, adminName: row.name || row.phone }));
      return toPage(entries, limit, (row) => row.sequence);
    }),
  ],
};
