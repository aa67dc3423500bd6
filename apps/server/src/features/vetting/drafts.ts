import type { vettingEndpoints } from '@water/core/admin';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { changesOf } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { formerTeams, users } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { notify } from '../notifications/notify';
import { deleteSupplier } from '../suppliers/writes';
import { announceInvitation } from '../team/invitations';
import { removeRole } from '../team/membership';
import { invitations } from '../team/tables';
import { lockSupplier, requireStatus, saveSupplier } from './supplier-row';
import { supplierDocuments, supplierEvents } from './tables';

type Correction = z.output<typeof vettingEndpoints.correctDraft.body>;

export async function correctDraft(tx: Tx, id: string, edit: Correction): Promise<void> {
  const supplier = await lockSupplier(tx, id);
  const changes = changesOf(tx, supplier, edit);
  if (!changes) return;
  requireStatus(supplier, 'draft');
  await saveSupplier(tx, supplier, { ...changes, revision: supplier.revision + 1 });
}

/** A draft has never been listed, so it has no order, rating or money to keep. */
export async function deleteDraft(tx: Tx, id: string): Promise<void> {
  const { db } = tx;
  // First, so that one being accepted just now has made its member before the team is read.
  const unanswered = await db.delete(invitations).where(eq(invitations.supplierId, id)).returning();
  requireStatus(await lockSupplier(tx, id, 'update'), 'draft');
  for (const invitation of unanswered) await announceInvitation(tx, invitation);
  const team = await db.select().from(users).where(eq(users.supplierId, id)).for('no key update');
  for (const member of team) {
    await removeRole(tx, { ...member, isOwner: false });
    await notify(tx, { userId: member.id }, 'team_removed');
  }
  for (const table of [formerTeams, products, supplierDocuments, supplierEvents])
    await db.delete(table).where(eq(table.supplierId, id));
  await deleteSupplier(db, id);
}
