import { api, type problemSchema } from '@water/core';
import { adminApi } from '@water/core/admin';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/database/paging';
import { only } from '../../platform/database/rows';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { presentOrder, selectOrders } from '../order-views/view';
import { loadOrder } from '../orders/access';
import { type OrderRow, orders } from '../orders/tables';
import { isWithAdmin, problemPhotos, problems } from '../problems/tables';
import { suppliers } from '../suppliers/tables';
import { paidFor } from './steps';

/** Not the driver, whose conduct it may be about. */
const readers = ['customer', 'supplier', 'admin'] as const;

async function readProblem(
  db: Db,
  order: Pick<OrderRow, 'id' | 'totalPaise'>,
): Promise<z.input<typeof problemSchema>> {
  const [row] = await db
    .select({ problem: problems, photoAt: problemPhotos.uploadedAt })
    .from(problems)
    .leftJoin(problemPhotos, eq(problemPhotos.orderId, problems.orderId))
    .where(eq(problems.orderId, order.id));
  const { problem, photoAt } = found(row, 'problem');
  return { ...problem, hasPhoto: photoAt !== null, paidPaise: await paidFor(db, order) };
}

const place = z.tuple([z.int32(), z.int()]);

const listRoute = route(adminApi.listProblems, async ({ db, query }) => {
  const { status, supplierId, customerId, driverId, limit } = query;
  const { priority, sequence } = problems;
  const last = readCursor(query.cursor, place);
  const isQueue = status === 'with_admin';
  const rows = await db
    .select({
      problem: problems,
      orderNumber: orders.number,
      supplierName: orders.supplierName,
      customerName: users.name,
    })
    .from(problems)
    .innerJoin(orders, eq(orders.id, problems.orderId))
    .leftJoin(users, eq(users.id, problems.customerId))
    .where(
      and(
        isQueue ? isWithAdmin : status && eq(problems.status, status),
        supplierId ? eq(problems.supplierId, supplierId) : undefined,
        customerId ? eq(problems.customerId, customerId) : undefined,
        driverId ? eq(problems.driverId, driverId) : undefined,
        last &&
          (isQueue
            ? sql`(${priority}, ${sequence}) > (${last[0]}, ${last[1]})`
            : lt(sequence, last[1])),
      ),
    )
    .orderBy(...(isQueue ? [priority, sequence] : [desc(sequence)]))
    .limit(limit + 1);
  const listed = rows.map(({ problem, ...rest }) => ({ ...problem, ...rest, id: problem.orderId }));
  return toPage(listed, limit, (row) => [row.priority, row.sequence]);
});

export const readingRoutes = [
  listRoute,

  route(api.getProblem, async (call) => {
    const { order } = await loadOrder(call, call.user, call.params.id, readers);
    return readProblem(call.db, order);
  }),

  route(api.getProblemPhoto, async (call) => {
    const { order } = await loadOrder(call, call.user, call.params.id, readers);
    const [photo] = await call.db
      .select()
      .from(problemPhotos)
      .where(eq(problemPhotos.orderId, order.id));
    return found(photo, 'photo');
  }),

  route(adminApi.getProblemFile, async (call) => {
    const { db, params } = call;
    const [row] = await selectOrders(db).where(eq(orders.id, params.id));
    const { order } = found(row, 'order');
    const phones = await db
      .select({ customerPhone: users.phone, supplierPhone: suppliers.carePhone })
      .from(orders)
      .innerJoin(suppliers, eq(suppliers.id, orders.supplierId))
      .leftJoin(users, eq(users.id, orders.customerId))
      .where(eq(orders.id, order.id));
    return {
      id: order.id,
      problem: await readProblem(db, order),
      order: presentOrder(call, order, 'admin'),
      rating: order.rating,
      ...only(phones),
    };
  }),
];
