import { after, DAY, SECOND, type SupplierPage, trackRecordRules } from '@water/core';
import { inArray, type SQL, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { eachDueRow } from '../../platform/due-rows';
import type { Scope } from '../../platform/services';
import { orders } from '../orders/tables';
import { problems } from '../problems/tables';
import { suppliers } from '../suppliers/tables';
import { copyTypicalMinutes } from '../suppliers/writes';
import { trackRecords } from './tables';

const markDue = prepared((db) =>
  db
    .insert(trackRecords)
    .select(
      sql`select distinct id, 0, 0, 0, 0, null::int, ${sql.placeholder('now')}::timestamptz
        from unnest(${sql.placeholder('supplierIds')}::uuid[]) as id order by id`,
    )
    .onConflictDoUpdate({ target: trackRecords.supplierId, set: { dueAt: sql`excluded.due_at` } }),
);

/** Call when an order closes or a payment claim or problem is ruled on. The sweep does the counting. */
export async function queueRecount({ db, now }: Scope, supplierIds: string[]): Promise<void> {
  await markDue(db).execute({ supplierIds, now: now.toISOString() });
}

/** Leaves out what the customer ended or never paid for, unless the supplier ignored a true claim. */
const counts = sql`(${orders.claimRuling} is not distinct from 'upheld' or (
  ${orders.status} <> 'cancelled'
  and ${orders.closeCause} is distinct from 'account_erased'
  and (${orders.paymentMethod} = 'cash' or ${orders.paymentStatus} = 'paid')))`;

export async function recount({ db, now }: Scope, supplierIds: string[]): Promise<void> {
  const since = after(now, -trackRecordRules.days * DAY).toISOString();
  const isDelivered = sql`(${orders.status} = 'delivered')`;
  // Erased customers cannot be told apart, so they share one allowance of undelivered orders.
  await db.execute(sql`
    update ${trackRecords} set (orders, customers, delivered, upheld, typical_minutes, due_at) = (
      select count(*), count(distinct customer_id), count(*) filter (where delivered),
        count(*) filter (where outcome = 'upheld'),
        ceil(percentile_cont(0.5) within group (order by minutes) filter (where delivered)),
        min(closed_at) + make_interval(hours => ${trackRecordRules.days * 24})
      from (
        select ${orders.customerId}, ${orders.closedAt}, ${problems.outcome}, ${isDelivered} as delivered,
          case when ${orders.windowOpensAt} is null
            then extract(epoch from ${orders.closedAt} - ${orders.placedAt}) / 60 end as minutes,
          row_number() over (
            partition by ${isDelivered}, ${orders.customerId} order by ${orders.closedAt} desc) as nth
        from ${orders} left join ${problems} on ${problems.orderId} = ${orders.id}
        where ${orders.supplierId} = ${trackRecords.supplierId} and ${orders.closedAt} > ${since} and ${counts}
      ) as closed where delivered or nth <= ${trackRecordRules.failuresEach})
    where ${inArray(trackRecords.supplierId, supplierIds)}`);
  const behind = await copyTypicalMinutes(db, supplierIds, typicalMinutesOf(sql`${suppliers}.id`));
  if (behind.length === 0) return;
  await db
    .update(trackRecords)
    .set({ dueAt: after(now, SECOND) })
    .where(inArray(trackRecords.supplierId, behind));
}

export const trackRecordJob = eachDueRow({
  name: 'count track records',
  every: 5 * SECOND,
  table: trackRecords,
  id: trackRecords.supplierId,
  dueAt: trackRecords.dueAt,
  work: (tx, { supplierId }) => recount(tx, [supplierId]),
});

/** The typical time that `shownTrackRecord` would give. */
function typicalMinutesOf(supplierId: SQL): SQL {
  return sql`(select record.typical_minutes from ${trackRecords} as record
    where record.supplier_id = ${supplierId} and record.orders >= ${trackRecordRules.minOrders}
      and record.customers >= ${trackRecordRules.minCustomers})`;
}

export function shownTrackRecord(
  record: Pick<
    typeof trackRecords.$inferSelect,
    'orders' | 'customers' | 'delivered' | 'upheld' | 'typicalMinutes'
  > | null,
): SupplierPage['trackRecord'] {
  const { minOrders, minCustomers } = trackRecordRules;
  if (!record || record.orders < minOrders || record.customers < minCustomers) return null;
  const { orders, delivered, upheld, typicalMinutes } = record;
  return {
    orders,
    completionRate: delivered / orders,
    problemRate: upheld && upheld / delivered,
    typicalMinutes,
  };
}
