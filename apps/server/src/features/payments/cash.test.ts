import { randomUUID } from 'node:crypto';
import { api, HOUR, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { eraseAtOnce } from '../../../test/support/deletion';
import { atOnce, entryFor, noticesOf } from '../../../test/support/orders';
import { useServer } from '../../../test/support/server';

describe('cash', () => {
  const market = useServer();
  const reason = 'Checked with both';

  async function orderAt(stage: 'accepted' | 'out_for_delivery' | 'delivered') {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const order = await market().order(customer, shop, stage);
    const { id } = order;
    const { owner } = shop;
    const imran = await market().member(owner, 'driver', 'Imran');
    return {
      ...shop,
      person: customer.person,
      imran,
      order,
      id,
      handOver: () => owner.call(api.assignDriver, { id, driverId: imran.id }),
      entries: async () => (await owner.call(api.listOrderMoney, { id })).items,
      read: () => owner.call(api.getOrder, { id }),
    };
  }

  it.each(['replaced', 'removed'])(
    'is taken from a driver since %s, who learns nothing of the customer',
    async (fate) => {
      const { owner, driver, imran, order, id, handOver, entries } =
        await orderAt('out_for_delivery');
      if (fate === 'removed') await owner.call(api.removeMember, { id: driver.id });
      await handOver();
      const takenAt = (await market().advance(MINUTE)).toISOString();
      await market().advance(5 * MINUTE);

      const replies = await atOnce(3, () => driver.call(api.collectCash, { id, takenAt }));
      expect(JSON.stringify(replies)).not.toMatch(/Asha|Barakhamba|Imran/);
      expect(await entries()).toMatchObject([
        { kind: 'cash_taken', amountPaise: 45_00, personName: 'Ravi Kumar', at: takenAt },
      ]);
      expect((await noticesOf(owner, order)).filter((kind) => kind.startsWith('cash'))).toEqual([
        'cash_with_former_driver',
      ]);
      expect((await imran.call(api.getOrder, { id })).paymentStatus).toBe('paid');
      expect((await driver.refusal(api.getOrder, { id })).status).toBe(404);
    },
  );

  it('is taken from a driver who left after delivering', async () => {
    const { driver, id, read } = await orderAt('delivered');
    await driver.call(api.leaveTeam);
    await driver.call(api.collectCash, { id });
    expect((await read()).paymentStatus).toBe('paid');
  });

  it('needs a driver who had the order, and who set out or whose phone says so', async () => {
    const { driver, imran, id, handOver, entries } = await orderAt('accepted');
    const takenAt = new Date((await market().advance(0)).getTime() + HOUR).toISOString();
    expect((await imran.refusal(api.collectCash, { id, takenAt })).status).toBe(404);
    expect((await driver.refusal(api.collectCash, { id, takenAt })).code).toBe('invalid_state');
    await handOver();
    expect((await driver.refusal(api.collectCash, { id })).status).toBe(404);
    await driver.call(api.collectCash, { id, takenAt });
    const [entry] = await entries();
    expect(entry.personId).toBe(driver.id);
    expect(entry.at < takenAt).toBe(true);
  });

  it('from two drivers is kept as both, and the refund leaves the invoice alone', async () => {
    const { owner, person, driver, imran, order, id, handOver, entries, read } =
      await orderAt('out_for_delivery');
    await handOver();
    await imran.call(api.collectCash, { id });
    await imran.call(api.enterCode, entryFor(order));
    const invoice = await person.call(api.getInvoice, { id });
    await atOnce(2, () => driver.call(api.collectCash, { id, entryId: randomUUID() }));
    expect((await entries()).map(({ personName }) => personName)).toEqual(['Imran', 'Ravi Kumar']);
    expect((await read()).refund).toMatchObject({
      status: 'review',
      cause: 'paid_twice',
      amountPaise: 45_00,
    });
    expect(await noticesOf(owner, order)).toContain('cash_taken_twice');
    expect(await person.call(api.getInvoice, { id })).toEqual(invoice);
  });

  it.each([
    ['due', 90_00],
    ['received', 45_00],
  ] as const)(
    'taken again when a refund is %s leaves %i to review',
    async (status, amountPaise) => {
      const { owner, driver, imran, id, handOver, read } = await orderAt('out_for_delivery');
      await handOver();
      await imran.call(api.collectCash, { id });
      await owner.call(api.failOrder, { id, reason, goodsReturned: true });
      await (await market().admin()).call(adminApi.settleRefund, { id, status, reason });
      await driver.call(api.collectCash, { id });
      expect((await read()).refund).toMatchObject({ status: 'review', amountPaise });
    },
  );

  it.each(['the driver', 'the shop'])(
    'that nobody recorded stays in sight until staff say that %s has it',
    async (holder) => {
      const { owner, person, driver, imran, id, entries, read } = await orderAt('delivered');
      const admin = await market().admin();
      const inSight = async () =>
        (
          await Promise.all([
            ...[owner, driver, person].map((it) => it.call(api.listOrders, { view: 'money' })),
            admin.call(adminApi.findOrders, { concern: 'unpaid' }),
          ])
        ).map(({ items }) => items.some((item) => item.id === id));
      expect(await inSight()).toEqual([true, true, false, true]);
      expect((await owner.refusal(api.collectCash, { id, driverId: imran.id })).field).toBe(
        'driverId',
      );

      const driverId = holder === 'the driver' ? driver.id : null;
      await owner.call(api.collectCash, { id, driverId });
      await owner.call(api.collectCash, { id });
      await driver.call(api.collectCash, { id });
      expect(await entries()).toMatchObject([{ personId: driverId ?? owner.id }]);
      expect(await read()).toMatchObject({ paymentStatus: 'paid', refund: null });
      expect(await inSight()).toEqual([false, false, false, false]);
    },
  );

  it('cannot be rewritten or deleted, and outlives the erasure of its driver', async () => {
    const { driver, id, entries } = await orderAt('delivered');
    await driver.call(api.collectCash, { id });
    for (const change of ['update money_entries set amount_paise = 1', 'delete from money_entries'])
      await expect(market().services.db.execute(sql.raw(change))).rejects.toMatchObject({
        cause: { message: expect.stringContaining('only ever added') },
      });
    await eraseAtOnce(market(), driver);
    expect(await entries()).toMatchObject([{ amountPaise: 45_00, personId: null }]);
  });
});
