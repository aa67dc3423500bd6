import type { Answer } from '../../platform/http/route';
import type { api } from '@water/core';
import { and, desc, eq, getTableColumns, gt, lt, type SQL } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { found } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { suppliers } from '../suppliers/tables';
import { invitations } from './tables';

export async function listInvitations(
  { db, now }: Scope,
  which: SQL,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Answer<typeof api.listMyInvitations>> {
  const rows = await db
    .select({ ...getTableColumns(invitations), supplierName: suppliers.name })
    .from(invitations)
    .leftJoin(suppliers, eq(suppliers.id, invitations.supplierId))
    .where(
      and(which, gt(invitations.expiresAt, now), lt(invitations.sequence, sequenceBelow(cursor))),
    )
    .orderBy(desc(invitations.sequence))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.sequence);
}

export async function readInvitation(
  scope: Scope,
  id: string,
): Promise<Answer<typeof api.inviteMember>> {
  const { items } = await listInvitations(scope, eq(invitations.id, id), { limit: 1 });
  return found(items[0], 'invitation');
}

/** Deletes and returns the invitation, if it is among `which`. */
export async function takeInvitation(
  { db }: Scope,
  id: string,
  which: SQL,
): Promise<typeof invitations.$inferSelect> {
  const [invitation] = await db
    .delete(invitations)
    .where(and(eq(invitations.id, id), which))
    .returning();
  return found(invitation, 'invitation');
}
