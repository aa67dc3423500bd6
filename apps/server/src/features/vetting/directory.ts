import { compactDigits, type Page } from '@water/core';
import type { listedSupplierSchema, vettingEndpoints } from '@water/core/admin';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  ilike,
  isNotNull,
  lt,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, sequenceBelow, toPage } from '../../platform/database/paging';
import { byFigure } from '../../platform/database/ranking';
import type { Scope } from '../../platform/services';
import { suppliers } from '../suppliers/tables';
import { ratingOf } from '../suppliers/trust';
import { trackRecords } from '../track-record/tables';
import { performanceAt, rankOf } from './performance';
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

function byAge({ waiting, cursor }: ListQuery): ReturnType<typeof byFigure> {
  return waiting
    ? { rest: inQueueAfter(cursor), sorted: [asc(suppliers.waitingSince), asc(suppliers.sequence)] }
    : { rest: lt(suppliers.sequence, sequenceBelow(cursor)), sorted: [desc(suppliers.sequence)] };
}

export async function listSuppliers(
  { db, now }: Scope,
  query: ListQuery,
): Promise<Page<z.input<typeof listedSupplierSchema>>> {
  const { q, status, waiting, sort, ascending, limit } = query;
  const figures = performanceAt(now);
  const rank = sort ? rankOf(figures[sort], ascending) : sql<number>`0`;
  const { rest, sorted } = sort ? byFigure(rank, suppliers.sequence, query) : byAge(query);
  const rows = await db
    .select({
      ...getTableColumns(suppliers),
      delivered: figures.orders.mapWith(Number),
      completionRate: figures.completion,
      problems: figures.problems.mapWith(Number),
      rank,
    })
    .from(suppliers)
    .leftJoin(trackRecords, eq(trackRecords.supplierId, suppliers.id))
    .where(
      and(
        rest,
        waiting ? isNotNull(suppliers.waitingSince) : undefined,
        status && eq(suppliers.status, status),
        q ? hasNameOrLicence(q) : undefined,
      ),
    )
    .orderBy(...sorted)
    .limit(limit + 1);
  const items = rows.map((row) => ({
    ...row,
    ...ratingOf(row.starCounts),
    licenceLapsed: hasLapsed(row.fssaiExpiresOn, now),
    hasRequestedChanges: row.requestedChanges !== null,
  }));
  return toPage(items, limit, (row) => {
    if (sort) return [row.rank, row.sequence];
    return waiting ? [row.waitingSince, row.sequence] : row.sequence;
  });
}
