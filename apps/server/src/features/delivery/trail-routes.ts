import { api, field } from '@water/core';
import { adminApi } from '@water/core/admin';
import { and, count, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, sequenceBelow, toPage } from '../../platform/database/paging';
import { route } from '../../platform/http/route';
import { users } from '../accounts/tables';
import { loadOrder } from '../orders/access';
import { suppliers } from '../suppliers/tables';
import { codeEntries } from './tables';

const driverLocksKey = z.tuple([z.int(), field.id]);

export const trailRoutes = [
  route(api.listCodeAttempts, async (call) => {
    const { order } = await loadOrder(call, call.user, call.params.id, ['supplier', 'admin']);
    const { cursor, limit } = call.query;
    const rows = await call.db
      .select({
        id: codeEntries.entryId,
        sequence: codeEntries.sequence,
        driverName: users.name,
        outcome: codeEntries.outcome,
        codeVersion: codeEntries.codeVersion,
        distanceMetres: codeEntries.distanceMetres,
        at: codeEntries.at,
      })
      .from(codeEntries)
      .leftJoin(users, eq(users.id, codeEntries.driverId))
      .where(
        and(eq(codeEntries.orderId, order.id), lt(codeEntries.sequence, sequenceBelow(cursor))),
      )
      .orderBy(desc(codeEntries.sequence))
      .limit(limit + 1);
    return toPage(rows, limit, ({ sequence }) => sequence);
  }),

  route(adminApi.listDriverLocks, async ({ db, query: { cursor, limit } }) => {
    const below = readCursor(cursor, driverLocksKey);
    const rows = await db
      .select({
        id: users.id,
        driverName: users.name,
        supplierName: suppliers.name,
        locks: count(),
        lastLockAt: sql`max(${codeEntries.at})`.mapWith(codeEntries.at),
      })
      .from(codeEntries)
      .innerJoin(users, eq(users.id, codeEntries.driverId))
      .leftJoin(suppliers, eq(suppliers.id, users.supplierId))
      .where(sql`${codeEntries.outcome} = 'locked'`)
      .groupBy(users.id, suppliers.id)
      .having(below && sql`(count(*), ${users.id}) < (${below[0]}::bigint, ${below[1]}::uuid)`)
      .orderBy(desc(count()), desc(users.id))
      .limit(limit + 1);
    return toPage(rows, limit, ({ locks, id }) => [locks, id]);
  }),
];
