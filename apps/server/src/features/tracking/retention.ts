import { durations, MINUTE, SECOND } from '@water/core';
import { type SQL, sql } from 'drizzle-orm';
import type { Job } from '../../platform/sweep';
import { orders } from '../orders/tables';
import { MOST_AHEAD } from './ping-time';
import { driverPings } from './tables';

const BATCH = 1000;
const kept = sql`make_interval(secs => ${durations.afterClosing / SECOND})`;
const ahead = sql`make_interval(secs => ${MOST_AHEAD / SECOND})`;

/** No ping is stored after its order closes, so its own time narrows the search by index. */
function fromOldPings(now: SQL): SQL {
  return sql`from ${driverPings} join ${orders} on ${orders.id} = ${driverPings.orderId}
    where ${driverPings.at} <= ${now} - ${kept} + ${ahead} and ${orders.closedAt} <= ${now} - ${kept}`;
}

export const deleteOldPings: Job = {
  name: 'delete the pings of closed orders',
  every: MINUTE,
  backlog: (now) => sql`(select min(${orders.closedAt}) + ${kept} ${fromOldPings(now)}), 0`,
  async run({ db, clock }) {
    const now = sql`${clock.now().toISOString()}::timestamptz`;
    const { rows } = await db.execute(
      sql`delete from ${driverPings} where ctid = any(array(
        select ${driverPings}.ctid ${fromOldPings(now)}
        limit ${BATCH} for update of ${driverPings} skip locked)) returning 1`,
    );
    return rows.length;
  },
};
