import { compactDigits, type Page } from '@water/core';
import type { supplierRowSchema, vettingEndpoints } from '@water/core/admin';
import { and, desc, eq, ilike, isNotNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, sequenceBelow, toPage } from '../../platform/database/paging';
import type { Scope } from '../../platform/services';
import { suppliers } from '../suppliers/tables';
import { ratingOf } from '../suppliers/trust';
import { hasLapsed } from './shop';

type ListQuery = z.output<typeof vettingEndpoints.listSuppliers.query>;

const queueKey = z.tuple([z.iso.datetime().startsWith('2'), z.int()]);

function inQueueAfter(cursor: string | undefined): SQL {
  const [since, sequence] = readCursor(cursor, queueKey) ?? [];
  if (!since) return isNotNull(suppliers.waitingSince);
  return sql`(${suppliers.waitingSince}, ${suppliers.sequence}) > (${since}::timestamptz, ${sequence}::bigint)`;
}

export function hasNameOrLicence(text: string): SQL | undefined {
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
