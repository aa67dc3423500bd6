import type { Answer } from '../../platform/http/route';
import type { api } from '@water/core';
import { and, desc, eq, getTableColumns, gt, lt, type SQL } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { found } from '../../platform/refusal';
import type { Scope, Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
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

/** Has the invitee's app and the supplier's show their invitations afresh. */
export async function announceInvitation(
  tx: Tx,
  { phone, supplierId }: { phone: string; supplierId: string | null },
): Promise<void> {
  const [invitee] = await tx.db.select({ id: users.id }).from(users).where(eq(users.phone, phone));
  if (invitee) announceAccountChange(tx, `user:${invitee.id}`);
  if (supplierId) announceAccountChange(tx, `supplier:${supplierId}`);
}

/** Deletes and returns the invitation, if it is among `which`. */
export async function takeInvitation(
  tx: Tx,
  id: string,
  which: SQL,
): Promise<typeof invitations.$inferSelect> {
  const [row] = await tx.db
    .delete(invitations)
    .where(and(eq(invitations.id, id), which))
    .returning();
  const invitation = found(row, 'invitation');
  await announceInvitation(tx, invitation);
  return invitation;
}

/** Those to one number, or all. */
export async function dropInvitations({ db }: Scope, phone?: string): Promise<void> {
  await db
    .delete(invitations)
    .where(phone === undefined ? undefined : eq(invitations.phone, phone));
}
