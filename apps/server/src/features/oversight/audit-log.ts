import { api, type Endpoint } from '@water/core';
import { adminApi, type AuditedAction, auditedActions, auditSubjects } from '@water/core/admin';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { inSequence, toPage } from '../../platform/database/paging';
import type { Answer, Call } from '../../platform/http/route';
import { users } from '../accounts/tables';
import { actionOf } from '../audit/record';
import { auditLog } from '../audit/tables';
import { supplierEvents } from '../vetting/tables';
import { subjectKinds } from './audit-subjects';

type List = typeof adminApi.listAudit;

const endpoints: Record<keyof typeof auditedActions, Endpoint> = { ...api, ...adminApi };
const wordings = new Map<string, AuditedAction>(
  Object.entries(auditedActions).map(([name, wording]) => [
    actionOf(endpoints[name as keyof typeof auditedActions]),
    wording,
  ]),
);

/** One route both approves and reinstates, and the supplier's history says which it did. */
const reinstated = sql<boolean>`case when ${auditLog.action} = ${actionOf(adminApi.approveSupplier)} then exists (
  select from ${supplierEvents} where ${supplierEvents.supplierId} = ${auditLog.target}::uuid
    and ${supplierEvents.kind} = 'reinstated' and ${supplierEvents.at} = ${auditLog.at}) end`;

function isAbout(typed: string): SQL {
  const meant = Object.values(subjectKinds).flatMap((kind) => kind.meantBy(typed) ?? []);
  const targets = sql.join([sql`select ${typed.toLowerCase()}::text`, ...meant], sql` union all `);
  return sql`${auditLog.target} = any(array(${targets}))`;
}

export async function listAudit({ db, query }: Call<List>): Promise<Answer<List>> {
  const { adminId, target, limit } = query;
  const { rest, sorted } = inSequence(auditLog.sequence, query);
  const rows = await db
    .select({ ...getTableColumns(auditLog), name: users.name, phone: users.phone, reinstated })
    .from(auditLog)
    .leftJoin(users, eq(users.id, auditLog.adminId))
    .where(
      and(
        rest,
        adminId ? eq(auditLog.adminId, adminId) : undefined,
        target ? isAbout(target) : undefined,
      ),
    )
    .orderBy(sorted)
    .limit(limit + 1);

  const names = new Map<string | null, { name: string; id: string }>();
  for (const kind of auditSubjects) {
    const targets = rows.flatMap((row) =>
      row.target && wordings.get(row.action)?.on === kind ? row.target : [],
    );
    if (targets.length === 0) continue;
    for (const { target: id, name, opens } of await subjectKinds[kind].name(db, targets))
      names.set(id, { name, id: opens ?? id });
  }

  const entries = rows.map((row) => {
    const { says, on } = wordings.get(row.action) ?? { says: row.action, on: null };
    return {
      ...row,
      // An admin made from the command line has no name at first.
      adminName: row.name || row.phone,
      says: row.reinstated ? 'Reinstate supplier' : says,
      subject: on && { kind: on, name: subjectKinds[on].gone, id: null, ...names.get(row.target) },
    };
  });
  return toPage(entries, limit, (row) => row.sequence);
}
