import { adminApi, MOST_COUNTED, type OrderConcern, orderConcerns } from '@water/core/admin';
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/database';
import { inSequence, toPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { countDeletionsNearDeadline } from '../erasure/queue';
import { deletionRequests, isPending } from '../erasure/tables';
import { orders } from '../orders/tables';
import { presentOrder, selectOrders } from '../order-views/view';
import { isWithAdmin, problems } from '../problems/tables';
import { reviewReports } from '../ratings/tables';
import { suppliers } from '../suppliers/tables';
import { isWaitingToJoin } from '../vetting/join-requests';
import { needsLicenceCheck } from '../vetting/licence-checks';
import { joinRequests } from '../vetting/tables';
import { listAudit } from './audit-log';
import { concernFilters, numberOrPhoneFilter } from './order-filters';

function countWaiting(db: Db, column: PgColumn, condition: SQL = sql`true`): Promise<number> {
  return db.$count(
    sql`(select distinct ${column} from ${column.table} where ${condition} limit ${MOST_COUNTED}) as waiting`,
  );
}

export const oversight: Feature = {
  routes: [
    route(adminApi.getAttention, async (call) => {
      const { db } = call;
      const concerns = {} as Record<OrderConcern, number>;
      for (const concern of orderConcerns)
        concerns[concern] = await countWaiting(
          db,
          orders.number,
          concernFilters(call.now)[concern],
        );
      return {
        approvals: await countWaiting(db, suppliers.sequence, isNotNull(suppliers.waitingSince)),
        joinRequests: await countWaiting(db, joinRequests.sequence, isWaitingToJoin),
        licenceChecks: await countWaiting(db, suppliers.sequence, needsLicenceCheck(call.now)),
        reportedReviews: await countWaiting(db, reviewReports.ratingId),
        problems: await countWaiting(db, problems.sequence, isWithAdmin),
        orders: concerns,
        deletions: await countWaiting(db, deletionRequests.sequence, isPending),
        deletionsNearDeadline: await countDeletionsNearDeadline(call),
      };
    }),

    route(adminApi.listAudit, listAudit),

    route(adminApi.getOrderCustomer, async ({ db, params }) => {
      const [order] = await db
        .select({ phone: users.phone })
        .from(orders)
        .leftJoin(users, eq(users.id, orders.customerId))
        .where(eq(orders.id, params.id));
      return { phone: found(order, 'order').phone || null };
    }),

    route(adminApi.findOrders, async (call) => {
      const { q, supplierId, status, concern, limit } = call.query;
      const { rest, sorted } = inSequence(orders.number, call.query);
      const rows = await selectOrders(call.db)
        .where(
          and(
            rest,
            q ? numberOrPhoneFilter(q) : undefined,
            supplierId ? eq(orders.supplierId, supplierId) : undefined,
            status && eq(orders.status, status),
            concern && concernFilters(call.now)[concern],
          ),
        )
        .orderBy(sorted)
        .limit(limit + 1);
      return toPage(
        rows.map(({ order }) => presentOrder(call, order, 'admin')),
        limit,
        (order) => order.number,
      );
    }),
  ],
};
