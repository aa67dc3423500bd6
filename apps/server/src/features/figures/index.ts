import { MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import { eachDueRow } from '../../platform/due-rows';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { readGrowth } from './growth';
import { dailyFigures, tallies } from './tables';

const BATCH = 1000;

const addUpTallies = eachDueRow({
  name: 'add up daily figures',
  every: MINUTE,
  table: tallies,
  id: tallies.id,
  dueAt: tallies.at,
  // Others go along with the due row. The order keeps two processes from deadlocking.
  work: ({ db }, { id }) =>
    db.execute(sql`
      with taken as (
        delete from ${tallies} where id = any(${id}::bigint || array(
          select id from ${tallies} order by id limit ${BATCH} for update skip locked))
        returning day, amounts)
      insert into ${dailyFigures}
      select day, key, sum(value::bigint) from taken, jsonb_each_text(amounts) group by 1, 2 order by 1, 2
      on conflict (day, figure) do update set amount = ${dailyFigures.amount} + excluded.amount`),
});

export const figures: Feature = {
  routes: [route(adminApi.getGrowth, readGrowth)],
  jobs: [addUpTallies],
};
