import { api, DAY, everyDay, HOUR, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';
import { rebuildSuppliers } from './rebuild';
import { suppliers } from '../suppliers/tables';
import { trackRecords } from '../track-record/tables';

afterAll(() => void vi.unstubAllEnvs());

describe.each(engines)('the supplier page on %s', (engine) => {
  const market = useServer({ engine });

  /** Moves the clock to the next Sunday's 00:00 UTC. */
  async function nextSunday() {
    const now = await market().advance(0);
    const wait = (7 - now.getUTCDay()) * DAY - (now.getTime() % DAY);
    await market().advance(wait);
    return now.getTime() + wait;
  }

  test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'hours are India’s, across midnight and the week’s end, on a server in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      const day = everyDay({ open: '06:00', close: '21:00' });
      const hours = { ...day, sun: [...day.sun, { open: '23:00', close: '02:00' }] };
      const shop = await market().shop({ hours });
      const sunday = await nextSunday();
      let elapsed = 0;
      for (const [utcHour, opensAtUtcHour] of [[1], [16, 17.5], [17.5], [20], [20.5, 24.5]]) {
        await market().advance((utcHour - elapsed) * HOUR);
        elapsed = utcHour;
        const state = {
          openNow: !opensAtUtcHour,
          nextOpenAt: opensAtUtcHour
            ? new Date(sunday + opensAtUtcHour * HOUR).toISOString()
            : null,
        };
        const cardIf = async (openNow: boolean) =>
          (await shop.owner.call(api.searchSuppliers, { ...CONNAUGHT_PLACE, openNow })).items.find(
            ({ id }) => id === shop.id,
          );
        expect(await shop.owner.call(api.getSupplier, shop)).toMatchObject(state);
        expect(await cardIf(false)).toMatchObject(state);
        expect(!!(await cardIf(true))).toBe(state.openNow);
      }
    },
  );

  test('rebuilding what is derived gives back what the routes kept', async () => {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const { id } = await market().order(customer, shop, 'delivered');
    await customer.person.call(api.rateOrder, { id, stars: 4 });
    await market().advance(0);
    const { db, transact } = market().services;
    const read = async () => [
      await db.select().from(suppliers).orderBy(suppliers.id),
      (await db.select().from(trackRecords)).filter(({ orders }) => orders > 0),
    ];
    const kept = await read();
    await db
      .update(suppliers)
      .set({ canPricePaise: 1, searchTerms: '', starCounts: [9, 9, 9, 9, 9], raters: 9 });
    await db.delete(trackRecords);
    await transact(rebuildSuppliers);
    expect(await read()).toEqual(kept);
  });

  test('the track record appears from 10 orders that count, and forgets after 90 days', async () => {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const { person } = customer;
    const record = async () => {
      await market().advance(0);
      return (await person.call(api.getSupplier, shop)).trackRecord;
    };
    const upi = { paymentMethod: 'upi' } as const;
    const slow = await market().order(customer, shop, 'out_for_delivery');
    await market().order(customer, shop); // Left to expire, which counts against it.
    await market().order(customer, shop, 'placed', upi);
    const ignored = await market().order(customer, shop, 'placed', upi);
    await person.call(api.claimPayment, { id: ignored.id });
    await person.call(api.cancelOrder, await market().order(customer, shop));
    await market().advance(90 * MINUTE);
    const entry = { id: slow.id, code: slow.deliveryCode ?? '', entryId: crypto.randomUUID() };
    await shop.driver.call(api.enterCode, entry);
    for (let made = 0; made < 7; made++)
      await market().order(await market().customer(), shop, 'delivered');
    expect(await record()).toBeNull();

    const ruling = { id: ignored.id, upheld: true, reason: 'The bank statement shows it' };
    await (await market().admin()).call(adminApi.settleClaim, ruling);
    expect(await record()).toEqual({
      orders: 10,
      completionRate: 0.8,
      problemRate: 0,
      typicalMinutes: 1,
    });
    await market().advance(89 * DAY);
    expect(await record()).toMatchObject({ orders: 10 });
    await market().advance(DAY);
    expect(await record()).toBeNull();
  });
});
