import type { Page, supplierEventSchema, SupplierStatus } from '@water/core';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { queueRedraw } from '../coverage/reach';
import { supplierEvents } from './tables';

/** Who takes a step, and why. The system has no id. */
export interface Actor {
  actorId: string | null;
  reason?: string | null;
}

export async function recordStep(
  { db, now }: Tx,
  supplierId: string,
  kind: typeof supplierEvents.$inferSelect.kind,
  { actorId, reason }: Actor,
): Promise<void> {
  await db.insert(supplierEvents).values({ supplierId, kind, actorId, reason, at: now });
  await queueRedraw({ db, now });
}

export async function listHistory(
  db: Db,
  supplierId: string,
  { cursor, limit }: { cursor?: string; limit: number },
  reader: 'admin' | 'supplier',
): Promise<Page<z.input<typeof supplierEventSchema>>> {
  const { id, sequence, kind, reason, at } = supplierEvents;
  // An admin may have no name, and only other admins get the number in its place.
  const otherwise = reader === 'admin' ? users.phone : sql`null`;
  const actorName = sql<string | null>`coalesce(nullif(${users.name}, ''), ${otherwise})`;
  const rows = await db
    .select({ id, sequence, kind, reason, at, actorName })
    .from(supplierEvents)
    .leftJoin(users, eq(users.id, supplierEvents.actorId))
    .where(and(eq(supplierEvents.supplierId, supplierId), lt(sequence, sequenceBelow(cursor))))
    .orderBy(desc(sequence))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.sequence);
}

/** Why it stands rejected or suspended, or else why its latest request was refused. */
export async function readStatusReason(
  db: Db,
  supplierId: string,
  status: SupplierStatus,
): Promise<string | null> {
  const isBarred = status === 'rejected' || status === 'suspended';
  const [step] = await db
    .select()
    .from(supplierEvents)
    .where(
      and(
        eq(supplierEvents.supplierId, supplierId),
        isBarred ? eq(supplierEvents.kind, status) : undefined,
      ),
    )
    .orderBy(desc(supplierEvents.sequence))
    .limit(1);
  return step && (isBarred || step.kind === 'changes_rejected') ? step.reason : null;
}

export async function hasLostOwnerSinceApproval(db: Db, supplierId: string): Promise<boolean> {
  const [last] = await db
    .select({ kind: supplierEvents.kind })
    .from(supplierEvents)
    .where(
      and(
        eq(supplierEvents.supplierId, supplierId),
        inArray(supplierEvents.kind, ['owner_erased', 'submitted', 'reinstated']),
      ),
    )
    .orderBy(desc(supplierEvents.sequence))
    .limit(1);
  return last?.kind === 'owner_erased';
}
