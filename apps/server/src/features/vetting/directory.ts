import { compactDigits, type Page } from '@water/core';
import type { supplierRowSchema, vettingEndpoints } from '@water/core/admin';
import { and, desc, eq, ilike, isNotNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, sequenceBelow, toPage } from '../../platform/database/paging';
import { Refusal } from '../../platform/refusal';
import type { Scope, Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { refreshListings } from '../catalogue/listing';
import { suppliers } from '../suppliers/tables';
import { ratingOf } from '../suppliers/trust';
import { insertSupplier } from '../suppliers/writes';
import { invite } from '../team/invite';
import { invitations } from '../team/tables';
import { recordStep } from './history';
import { hasLapsed } from './shop';
import { lockSupplier } from './supplier-row';

type ListQuery = z.output<typeof vettingEndpoints.listSuppliers.query>;
type NewSupplier = z.output<typeof vettingEndpoints.createSupplier.body>;

const queueKey = z.tuple([z.iso.datetime().startsWith('2'), z.int()]);

function inQueueAfter(cursor: string | undefined): SQL {
  const [since, sequence] = readCursor(cursor, queueKey) ?? [];
  if (!since) return isNotNull(suppliers.waitingSince);
  return sql`(${suppliers.waitingSince}, ${suppliers.sequence}) > (${since}::timestamptz, ${sequence}::bigint)`;
}

function hasNameOrLicence(text: string): SQL | undefined {
  return or(
    ilike(suppliers.name, `%${text.replace(/[\\%_]/g, '\\$&').replace(/\s+/g, '%')}%`),
    eq(suppliers.fssaiNumber, compactDigits(text)),
  );
}

export async function listSuppliers(
  { db, now }: Scope,
  { q, status, waiting, cursor, limit }: ListQuery,
): Promise<Page<z.input<typeof supplierRowSchema>>> {
  const rows = await db
    .select()
    .from(suppliers)
    .where(
      and(
        waiting ? inQueueAfter(cursor) : lt(suppliers.sequence, sequenceBelow(cursor)),
        status && eq(suppliers.status, status),
        q ? hasNameOrLicence(q) : undefined,
      ),
    )
    .orderBy(
      ...(waiting ? [suppliers.waitingSince, suppliers.sequence] : [desc(suppliers.sequence)]),
    )
    .limit(limit + 1);
  const items = rows.map((row) => ({
    ...row,
    ...ratingOf(row.starCounts),
    licenceLapsed: hasLapsed(row.fssaiExpiresOn, now),
    hasRequestedChanges: row.requestedChanges !== null,
  }));
  return toPage(items, limit, (row) => (waiting ? [row.waitingSince, row.sequence] : row.sequence));
}

/** Replaces any earlier invitation to own it, so that a mistyped number can be put right. */
export async function inviteOwner(tx: Tx, supplierId: string, phone: string): Promise<void> {
  await lockSupplier(tx, supplierId);
  if (await tx.db.$count(users, and(eq(users.supplierId, supplierId), eq(users.isOwner, true)))) {
    throw new Refusal('already_exists', 'The supplier has an owner', { field: 'ownerPhone' });
  }
  await tx.db
    .delete(invitations)
    .where(and(eq(invitations.supplierId, supplierId), eq(invitations.isOwner, true)));
  await invite(tx, { phone, role: 'supplier_staff', supplierId, isOwner: true });
}

export async function createSupplier(
  tx: Tx,
  adminId: string,
  { ownerPhone, ...fields }: NewSupplier,
): Promise<string> {
  const id = await insertSupplier(tx, fields);
  await refreshListings(tx.db, [id]);
  await recordStep(tx, id, 'created', { actorId: adminId });
  await inviteOwner(tx, id, ownerPhone);
  return id;
}
