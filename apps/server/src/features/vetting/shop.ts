import { indianDay, type shopSchema } from '@water/core';
import type { supplierFileSchema } from '@water/core/admin';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { z } from 'zod';
import { found } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { users } from '../accounts/tables';
import { ownTrackRecord, profileColumns, profileOf } from '../browsing/profile';
import { suppliers } from '../suppliers/tables';
import { trackRecords } from '../track-record/tables';
import { invitations } from '../team/tables';
import { listPapers } from './documents';
import { missingFrom } from './evidence';
import { hasLostOwnerSinceApproval, readStatusReason } from './history';

export type ShopReply = z.input<typeof shopSchema>;
export type SupplierFileReply = z.input<typeof supplierFileSchema>;
type Dossier = Omit<SupplierFileReply, 'owner' | 'invitedOwnerPhone' | 'licenceSharedWith'>;

const MOST_SHARERS_SHOWN = 20;

export function hasLapsed(fssaiExpiresOn: string | null, now: Date): boolean {
  return fssaiExpiresOn !== null && fssaiExpiresOn < indianDay(now);
}

export async function readShop({ db, now }: Scope, id: string): Promise<Dossier> {
  const { status, cityCode, requestedChanges, waitingSince, revision, createdAt } = suppliers;
  const [row] = await db
    .select({
      ...profileColumns,
      ...{ status, cityCode, requestedChanges, waitingSince, revision, createdAt },
    })
    .from(suppliers)
    .leftJoin(trackRecords, ownTrackRecord)
    .where(eq(suppliers.id, id));
  const shop = found(row, 'supplier');
  const documents = await listPapers(db, id);
  return {
    ...shop,
    ...profileOf(shop, now),
    approved: shop.status === 'approved',
    statusReason: await readStatusReason(db, id, shop.status),
    ownerErased: await hasLostOwnerSinceApproval(db, id),
    licenceLapsed: hasLapsed(shop.fssaiExpiresOn, now),
    hasRequestedChanges: shop.requestedChanges !== null,
    documents,
    missing: missingFrom({ ...shop, ...shop.requestedChanges }, documents),
  };
}

/** A supplier as an admin sees it. */
export async function readSupplierFile(scope: Scope, id: string): Promise<SupplierFileReply> {
  const { db, now } = scope;
  const shop = await readShop(scope, id);
  const [owner] = await db
    .select({ name: users.name, phone: users.phone })
    .from(users)
    .where(and(eq(users.supplierId, id), eq(users.isOwner, true)));
  const [invited] = await db
    .select({ phone: invitations.phone })
    .from(invitations)
    .where(
      and(
        eq(invitations.supplierId, id),
        eq(invitations.isOwner, true),
        gt(invitations.expiresAt, now),
      ),
    );
  const licence = shop.requestedChanges?.fssaiNumber ?? shop.fssaiNumber;
  const licenceSharedWith = licence
    ? await db
        .select({ id: suppliers.id, name: suppliers.name })
        .from(suppliers)
        .where(and(eq(suppliers.fssaiNumber, licence), ne(suppliers.id, id)))
        .limit(MOST_SHARERS_SHOWN)
    : [];
  const invitedOwnerPhone = invited?.phone ?? null;
  return { ...shop, owner: owner ?? null, invitedOwnerPhone, licenceSharedWith };
}
