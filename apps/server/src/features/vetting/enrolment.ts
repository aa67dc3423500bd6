import { mergeEdit } from '@water/core';
import type { vettingEndpoints } from '@water/core/admin';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { refreshListings } from '../catalogue/listing';
import { suppliers } from '../suppliers/tables';
import { insertSupplier } from '../suppliers/writes';
import { invite } from '../team/invite';
import { invitations } from '../team/tables';
import { recordStep } from './history';
import { grantJoinRequest } from './join-requests';
import { readSupplierFile } from './shop';
import { lockSupplier, requireStatus, saveSupplier } from './supplier-row';

type NewSupplier = z.output<typeof vettingEndpoints.createSupplier.body>;

/** Replaces any earlier invitation to own it, so that a mistyped number can be put right. */
export async function inviteOwner(tx: Tx, supplierId: string, phone: string): Promise<void> {
  await lockSupplier(tx, supplierId);
  if (await tx.db.$count(users, and(eq(users.supplierId, supplierId), eq(users.isOwner, true)))) {
    throw new Refusal('already_exists', 'The supplier has an owner', { field: 'ownerPhone' });
  }
  await tx.db
    .delete(invitations)
    .where(
      and(
        eq(invitations.supplierId, supplierId),
        eq(invitations.isOwner, true),
        ne(invitations.phone, phone),
      ),
    );
  await invite(tx, { phone, role: 'supplier_staff', supplierId, isOwner: true });
}

/** The supplier made from this draft, or one of this name and pin that waits for this owner. */
async function findEarlier(
  { db }: Tx,
  { draftId, ownerPhone, name, lat, lon }: NewSupplier,
): Promise<string | undefined> {
  // With no row to lock yet, this makes a second tap wait for the first.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('new supplier', 0))`);
  if (draftId && (await db.$count(suppliers, eq(suppliers.id, draftId)))) return draftId;
  const [twin] = await db
    .select({ id: suppliers.id })
    .from(invitations)
    .innerJoin(suppliers, eq(suppliers.id, invitations.supplierId))
    .where(
      and(
        eq(invitations.phone, ownerPhone),
        eq(invitations.isOwner, true),
        eq(suppliers.name, name),
        eq(suppliers.lat, lat),
        eq(suppliers.lon, lon),
      ),
    );
  return twin?.id;
}

/** A resend may carry corrections, made while its admin thought that the first had failed. */
async function applyResend(
  tx: Tx,
  id: string,
  { ownerPhone, ...site }: Omit<NewSupplier, 'draftId' | 'joinRequestId'>,
): Promise<void> {
  const supplier = await lockSupplier(tx, id);
  const { owner, invitedOwnerPhone } = await readSupplierFile(tx, id);
  const { changes } = mergeEdit(supplier, site);
  const isSameOwner = ownerPhone === (owner?.phone ?? invitedOwnerPhone);
  if (isSameOwner && Object.keys(changes).length === 0) return markRepeat(tx);
  requireStatus(supplier, 'draft');
  await saveSupplier(tx, supplier, changes);
  if (!isSameOwner) await inviteOwner(tx, id, ownerPhone);
}

export async function createSupplier(tx: Tx, adminId: string, sent: NewSupplier): Promise<string> {
  const { draftId, joinRequestId, ownerPhone, ...site } = sent;
  const earlierId = await findEarlier(tx, sent);
  if (earlierId) {
    await applyResend(tx, earlierId, { ...site, ownerPhone });
    return earlierId;
  }
  if (joinRequestId) await grantJoinRequest(tx, joinRequestId);
  const id = await insertSupplier(tx, { ...site, id: draftId });
  await refreshListings(tx.db, [id]);
  await recordStep(tx, id, 'created', { actorId: adminId });
  await inviteOwner(tx, id, ownerPhone);
  return id;
}
