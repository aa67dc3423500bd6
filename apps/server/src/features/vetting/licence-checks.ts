import { addMonths, indianDay, startOfIndianDay } from '@water/core';
import { type adminApi, LICENCE_CHECK_MONTHS } from '@water/core/admin';
import { and, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Answer, Call } from '../../platform/http/route';
import { isListed } from '../suppliers/reach';
import { licenceCheckedAt, suppliers } from '../suppliers/tables';

type Queue = typeof adminApi.listLicenceChecks;

const cursorKey = z.tuple([z.iso.datetime(), z.int()]);

/** A lapsed licence is left out: its supplier is hidden already. */
export function needsLicenceCheck(now: Date): SQL {
  const today = indianDay(now);
  const aYearAgo = startOfIndianDay(addMonths(today, -LICENCE_CHECK_MONTHS));
  return sql`(${isListed(today)} and ${licenceCheckedAt} < ${aYearAgo.toISOString()})`;
}

export async function listLicenceChecks({ db, now, query }: Call<Queue>): Promise<Answer<Queue>> {
  const last = readCursor(query.cursor, cursorKey);
  const { id, name, fssaiNumber, fssaiExpiresOn, revision, sequence } = suppliers;
  const rows = await db
    .select({
      id,
      name,
      fssaiNumber,
      fssaiExpiresOn,
      revision,
      sequence,
      checkedAt: licenceCheckedAt,
    })
    .from(suppliers)
    .where(
      and(
        needsLicenceCheck(now),
        last && sql`(${licenceCheckedAt}, ${sequence}) > (${last[0]}::text, ${last[1]}::bigint)`,
      ),
    )
    .orderBy(licenceCheckedAt, sequence)
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (row) => [row.checkedAt, row.sequence]);
}
