import type { SupplierStatus } from '@water/core';
import { eq } from 'drizzle-orm';
import type { Member } from '../../platform/principal';
import { found, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import { refreshListings } from '../catalogue/listing';
import { type SupplierRow, suppliers } from '../suppliers/tables';
import { type SupplierEdit, updateSupplier } from '../suppliers/writes';

/** Only the `update` strength also waits for, and holds back, orders being placed. */
export async function lockSupplier(
  { db }: Tx,
  id: string,
  strength: 'no key update' | 'update' = 'no key update',
): Promise<SupplierRow> {
  const [row] = await db.select().from(suppliers).where(eq(suppliers.id, id)).for(strength);
  return found(row, 'supplier');
}

/** An erasure may have held the row first, and an erased owner's edit must not put their data back. */
export async function lockOwnSupplier(tx: Tx, { id, supplierId }: Member): Promise<SupplierRow> {
  const supplier = await lockSupplier(tx, supplierId);
  const [member] = await tx.db.select({ id: users.id }).from(users).where(eq(users.id, id));
  found(member, 'user');
  return supplier;
}

export function requireStatus({ status }: SupplierRow, ...allowed: SupplierStatus[]): void {
  if (allowed.includes(status)) return;
  throw new Refusal('invalid_state', `The supplier is ${status}, not ${allowed.join(' or ')}`);
}

/** Writes an edit to a locked supplier, with all that follows from it. */
export async function saveSupplier(tx: Tx, before: SupplierRow, edit: SupplierEdit): Promise<void> {
  if (Object.keys(edit).length === 0) return;
  await updateSupplier(tx.db, before, edit);
  if (edit.name || edit.hours) await refreshListings(tx.db, [before.id]);
  announceAccountChange(tx, `supplier:${before.id}`);
}
