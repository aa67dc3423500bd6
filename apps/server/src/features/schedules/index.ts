import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { and, desc, eq, lt, not, type SQL } from 'drizzle-orm';
import { isOneOf } from '../../platform/database/columns';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { users } from '../accounts/tables';
import { suppliers } from '../suppliers/tables';
import { actionRoutes } from './actions';
import { scheduleJobs } from './jobs';
import { planRoutes } from './plan';
import { requestSchedule } from './requests';
import { quoteAhead } from './review';
import { isLive, scheduleDays, schedules } from './tables';
import { viewSchedule, viewSchedules } from './view';

function ofParties(query: { supplierId?: string; customerId?: string }): SQL | undefined {
  return and(
    query.supplierId ? eq(schedules.supplierId, query.supplierId) : undefined,
    query.customerId ? eq(schedules.customerId, query.customerId) : undefined,
  );
}

export const standingOrders: Feature = {
  routes: [
    route(api.quoteSchedule, (call) => quoteAhead(call, call.user.id, call.body)),
    route(api.requestSchedule, ({ transact, user, body, retryKey }) =>
      transact(async (tx) => {
        const { id } = await requestSchedule(tx, user.id, body, retryKey);
        return viewSchedule(tx, user, id);
      }),
    ),
    route(api.getSchedule, (call) => viewSchedule(call, call.user, call.params.id)),
    route(api.listSchedules, async (call) => {
      const { live, cursor, limit } = call.query;
      const which = and(
        ofParties(call.query),
        live === undefined ? undefined : live ? isLive : not(isLive),
        lt(schedules.sequence, sequenceBelow(cursor)),
      );
      const rows = await viewSchedules(call, call.user, which, limit + 1);
      return toPage(rows, limit, (row) => row.sequence);
    }),
    route(adminApi.listMissedDays, async ({ db, query }) => {
      const { sequence: id, scheduleId, day, reason, outcome } = scheduleDays;
      const names = {
        customerId: users.id,
        customerName: users.name,
        supplierName: suppliers.name,
      };
      const rows = await db
        .select({ id, scheduleId, day, reason, ...names })
        .from(scheduleDays)
        .innerJoin(schedules, eq(schedules.id, scheduleId))
        .innerJoin(users, eq(users.id, schedules.customerId))
        .innerJoin(suppliers, eq(suppliers.id, schedules.supplierId))
        .where(
          and(isOneOf(outcome, ['missed']), ofParties(query), lt(id, sequenceBelow(query.cursor))),
        )
        .orderBy(desc(id))
        .limit(query.limit + 1);
      return toPage(rows, query.limit, (row) => row.id);
    }),
    ...actionRoutes,
    ...planRoutes,
  ],
  jobs: scheduleJobs,
};
