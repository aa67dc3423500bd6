import { after, durations, MINUTE } from '@water/core';
import { lte, sql } from 'drizzle-orm';
import type { Job } from '../../platform/sweep';
import { orders } from '../orders/tables';
import { MOST_AHEAD } from './ping-time';
import { driverPings } from './tables';

const BATCH = 1000;

export const deleteOldPings: Job = {
  name: 'delete the pings of closed orders',
  every: MINUTE,
  async run({ db, clock }) {
    const closedBy = after(clock.now(), -durations.afterClosing);
    // No ping is stored after its order closes, so its own time narrows the search by index.
    const { rows } = await db.execute(
      sql`delete from ${driverPings} where ctid = any(array(
        select ${driverPings}.ctid from ${driverPings} join ${orders} on ${orders.id} = ${driverPings.orderId}
        where ${lte(driverPings.at, after(closedBy, MOST_AHEAD))} and ${lte(orders.closedAt, closedBy)}
        limit ${BATCH} for update of ${driverPings} skip locked)) returning 1`,
    );
    return rows.length;
  },
};
