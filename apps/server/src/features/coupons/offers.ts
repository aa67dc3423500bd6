import type { field, Page } from '@water/core';
import { and, gt, gte, lt, lte, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Scope } from '../../platform/services';
import { codeAfter } from './cursor';
import type { CouponRow } from './eligibility';
import { coupons } from './tables';
import { usesBy, usesInAll } from './uses';

const value = sql.placeholder;

const selectOffers = prepared((db) =>
  db
    .select()
    .from(coupons)
    .where(
      and(
        sql`${coupons.isPublic} and ${coupons.active}`,
        lte(coupons.validFrom, value('now')),
        gte(coupons.validTo, value('now')),
        gt(coupons.code, value('after')),
        lt(usesBy(value('userId'), coupons.code), coupons.perUserLimit),
        sql`(${coupons.totalLimit} is null or ${usesInAll} < ${coupons.totalLimit})`,
      ),
    )
    .orderBy(coupons.code)
    .limit(value('limit')),
);

export async function listOffers(
  { db, now }: Scope,
  userId: string,
  { cursor, limit }: z.output<typeof field.pageQuery>,
): Promise<Page<CouponRow>> {
  const rows = await selectOffers(db).execute({
    userId,
    now: now.toISOString(),
    after: codeAfter(cursor),
    limit: limit + 1,
  });
  return toPage(rows, limit, ({ code }) => code);
}
