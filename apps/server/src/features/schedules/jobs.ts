import { DAY, dayAfter, indianDay, SECOND } from '@water/core';
import { eq } from 'drizzle-orm';
import { expireRows } from '../../platform/database/expiry';
import { eachDueRow } from '../../platform/due-rows';
import type { Tx } from '../../platform/services';
import { lockSchedules, tellSide } from './changes';
import { outcomeOn, readOutlooks } from './forecast';
import { warnOfShortStock } from './plan';
import { review } from './review';
import { catchUp } from './settle';
import { scheduleAlerts, scheduleReviews, type ScheduleRow, schedules } from './tables';

async function remind(tx: Tx, row: ScheduleRow): Promise<void> {
  const isIt = eq(schedules.id, row.id);
  await tx.db.update(schedules).set({ remindAt: null }).where(isIt);
  const day = dayAfter(indianDay(tx.now), 1);
  if (row.openDay !== day) return;
  const [outlook] = await readOutlooks(tx, isIt);
  const coming = outlook && outcomeOn(outlook, day);
  if (coming?.reason === 'price_rose') await tellSide(tx, row, 'customer', 'schedule_price_rose');
  if (coming?.outcome !== 'planned') return;
  const kind = row.obstacle ? 'schedule_at_risk' : 'schedule_reminder';
  await tellSide(tx, row, 'customer', kind, { day });
  await warnOfShortStock(tx, row.supplierId, day);
}

const ofSchedules = { table: schedules, id: schedules.id };

export const scheduleJobs = [
  eachDueRow({
    name: 'review schedules',
    every: SECOND,
    table: scheduleReviews,
    id: scheduleReviews.id,
    dueAt: scheduleReviews.dueAt,
    async work(tx, { id, scheduleId }) {
      await tx.db.delete(scheduleReviews).where(eq(scheduleReviews.id, id));
      for (const row of await lockSchedules(tx, eq(schedules.id, scheduleId)))
        await review(tx, row);
    },
  }),
  eachDueRow({
    ...ofSchedules,
    name: 'lapse schedule requests',
    every: 5 * SECOND,
    dueAt: schedules.lapsesAt,
    work: catchUp,
  }),
  eachDueRow({
    ...ofSchedules,
    name: 'make standing orders',
    every: SECOND,
    dueAt: schedules.orderAt,
    work: catchUp,
  }),
  eachDueRow({
    ...ofSchedules,
    name: 'remind of standing orders',
    every: 10 * SECOND,
    dueAt: schedules.remindAt,
    work: remind,
  }),
  expireRows('forget schedule alerts', scheduleAlerts.at, 2 * DAY),
];
