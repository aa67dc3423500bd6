import { api, durations, MINUTE, SECOND } from '@water/core';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { failWritesTo } from '../support/sabotage';
import { engines, useServer } from '../support/server';

describe.each(engines)('timed work on %s', (engine) => {
  const market = useServer({ engine });

  test('a due order that fails is named, shown and put off, and the other 11 close', async () => {
    const quiet = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    onTestFinished(() => quiet.mockRestore());
    const { visitor, services, logs } = market();
    const shop = await market().shop();
    const ids: string[] = [];
    for (const customer of [await market().customer(), await market().customer()])
      for (let placed = 0; placed < 6; placed++)
        ids.push((await market().order(customer, shop)).id);
    const stored = async () =>
      (await services.db.execute(sql`select id from orders where status = 'placed'`)).rows;
    const tries = () => logs.filter((line) => line.includes(`"rowId":"${ids[0]}"`)).length;
    const mend = await failWritesTo((text) => services.db.execute(sql.raw(text)), ids[0]);

    await market().advance(durations.acceptOrder + MINUTE);
    expect(await stored()).toEqual([{ id: ids[0] }]);
    const { timedWork } = await visitor.call(api.getHealth);
    expect(timedWork.lagSeconds).toBeGreaterThanOrEqual(60);
    expect(timedWork.failingRows).toBe(1);
    expect(timedWork.behind).toContainEqual(
      expect.objectContaining({ job: 'apply order deadlines', failingRows: 1 }),
    );

    for (let step = 0; step < 12; step++) await market().advance(10 * SECOND);
    // At 0, 10, 30 and 70 seconds; a slow machine may bring the fifth, due at 150, within the run.
    expect(tries()).toBeOneOf([4, 5]);

    await mend();
    await market().advance(5 * MINUTE);
    expect(await stored()).toEqual([]);
    const { items } = await shop.owner.call(api.listOrders);
    expect(items.map(({ status }) => status)).toEqual(Array(12).fill('expired'));
    expect((await visitor.call(api.getHealth)).timedWork).toMatchObject({ failingRows: 0 });
    expect((await market().dump()).job_retries).toEqual([]);
  });
});
