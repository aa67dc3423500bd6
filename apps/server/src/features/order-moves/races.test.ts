import { randomUUID } from 'node:crypto';
import { api, type Endpoint, type Order } from '@water/core';
import { adminApi } from '@water/core/admin';
import { eq, sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import type { Attempt } from '../../../test/support/client';
import type { Tx } from '../../platform/services';
import {
  atOnce,
  entryFor,
  newCoupon,
  noticesOf,
  stockOf,
  tally,
} from '../../../test/support/orders';
import { describeOnPostgres, useServer } from '../../../test/support/server';
import { users } from '../accounts/tables';

describeOnPostgres('races', () => {
  const market = useServer({ engine: 'postgres' });
  const parties = async (...[fields]: Parameters<ReturnType<typeof market>['shop']>) => {
    const [shop, customer] = [await market().shop(fields), await market().customer()];
    return { shop, customer, owner: shop.owner, person: customer.person };
  };

  const untilWaiting = (count: number) =>
    vi.waitFor(
      async () => {
        const { rows } = await market().services.db.execute(
          sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        expect(rows.length).toBeGreaterThanOrEqual(count);
      },
      { timeout: 20_000 },
    );

  /** Forces an overlap: each request starts once those before it are stuck behind `hold`. */
  async function queueBehind<Result>(
    hold: (tx: Tx) => Promise<unknown>,
    requests: (() => Promise<Result>)[],
  ) {
    const started: Promise<Result>[] = [];
    await market().services.transact(async (tx) => {
      await hold(tx);
      for (const request of requests) await untilWaiting(started.push(request()));
    });
    return Promise.all(started);
  }

  const holdRow = (table: string, id: string) => (tx: Tx) =>
    tx.db.execute(sql`select from ${sql.identifier(table)} where id = ${id} for no key update`);

  it.each(['accepted', 'cancelled'])('accept racing cancel has one winner: %s', async (status) => {
    const { shop, customer, owner, person } = await parties();
    const { id } = await market().order(customer, shop);
    const requests = [
      () => owner.attempt(api.acceptOrder, { id }),
      () => person.attempt(api.cancelOrder, { id }),
    ];
    if (status === 'cancelled') requests.reverse();
    expect(tally(await queueBehind(holdRow('orders', id), requests))).toEqual({
      ok: 1,
      invalid_state: 1,
    });
    expect((await person.call(api.getOrder, { id })).status).toBe(status);
    expect(await stockOf(shop)).toBe(status === 'accepted' ? 99 : 100);
  });

  it('two accepts of 2 from a stock of 3 leave 1', async () => {
    const { shop, customer, owner } = await parties({ products: [{ inStock: 3 }] });
    const items = [{ productId: shop.product.id, qty: 2 }];
    const orders = await atOnce(2, () => market().order(customer, shop, 'placed', { items }));
    const accepts = orders.map(
      ({ id }) =>
        () =>
          owner.attempt(api.acceptOrder, { id }),
    );
    const outcomes = await queueBehind(holdRow('products', shop.product.id), accepts);
    expect(tally(outcomes)).toEqual({ ok: 1, out_of_stock: 1 });
    expect(await stockOf(shop)).toBe(1);
  });

  it('a request resent while the first is running gets the same order', async () => {
    const { shop, customer, owner, person } = await parties();
    const couponCode = await newCoupon(market());
    const request = await market().orderRequest(customer, shop, { couponCode });
    const place = () => person.call(api.placeOrder, request);
    const [first, ...resent] = await queueBehind(holdRow('users', person.id), [
      place,
      place,
      place,
    ]);
    expect(resent).toEqual([first, first]);
    expect((await person.call(api.listOrders)).items).toEqual([first]);
    expect(await noticesOf(owner, first as Order)).toEqual(['order_placed']);
  });

  it('a coupon for one use discounts one of several orders', async () => {
    const { shop, customer, person } = await parties();
    const couponCode = await newCoupon(market());
    const request = await market().orderRequest(customer, shop, { couponCode });
    const place = () => person.attempt(api.placeOrder, { ...request, retryKey: randomUUID() });
    const outcomes = await queueBehind(holdRow('users', person.id), [place, place, place]);
    expect(tally(outcomes)).toEqual({ ok: 1, coupon_limit_reached: 2 });
  });

  it('of 15 orders at once, ten are placed', async () => {
    const { shop, customer, person } = await parties();
    const request = await market().orderRequest(customer, shop);
    const place = () => person.attempt(api.placeOrder, { ...request, retryKey: randomUUID() });
    expect(tally(await atOnce(15, place))).toEqual({ ok: 10, limit_reached: 5 });
  });

  it('an order that waited behind a deletion request is refused', async () => {
    const { shop, customer, person } = await parties();
    const request = await market().orderRequest(customer, shop);
    const outcomes = await queueBehind(
      ({ db, now }) =>
        db.update(users).set({ deletionRequestedAt: now }).where(eq(users.id, person.id)),
      [() => person.attempt(api.placeOrder, request)],
    );
    expect(tally(outcomes)).toEqual({ deletion_pending: 1 });
  });

  it.each(['order', 'suspension'])(
    'an order racing a suspension never stays placed: %s first',
    async (first) => {
      const { shop, customer, person } = await parties();
      const admin = await market().admin();
      const request = await market().orderRequest(customer, shop);
      const requests: (() => Promise<Attempt<Endpoint>>)[] = [
        () => person.attempt(api.placeOrder, request),
        () => admin.attempt(adminApi.suspendSupplier, { id: shop.id, reason: 'Papers' }),
      ];
      // The first stops at its last write, a notification, with all else done.
      const outcomes = await queueBehind(
        ({ db }) => db.execute(sql`lock table notifications in exclusive mode`),
        first === 'order' ? requests : requests.reverse(),
      );
      const statuses = (await person.call(api.listOrders)).items.map(({ status }) => status);
      expect([tally(outcomes), statuses]).toEqual(
        first === 'order' ? [{ ok: 2 }, ['rejected']] : [{ ok: 1, supplier_unavailable: 1 }, []],
      );
    },
  );

  it('one UTR confirms one of two orders', async () => {
    const { shop, customer, owner } = await parties();
    const orders = await atOnce(2, () =>
      market().order(customer, shop, 'placed', { paymentMethod: 'upi' }),
    );
    const confirm = ({ id }: Order) =>
      owner.attempt(api.confirmPayment, { id, utr: '700000000001' });
    expect(tally(await Promise.all(orders.map(confirm)))).toEqual({ ok: 1, utr_used: 1 });
  });

  it('deliveries at once get consecutive invoice numbers', async () => {
    const { shop, customer } = await parties();
    const orders = await atOnce(6, () => market().order(customer, shop, 'out_for_delivery'));
    const delivered = await Promise.all(
      orders.map((order) => shop.driver.call(api.enterCode, entryFor(order))),
    );
    const serials = delivered.map(({ invoiceNumber }) => Number(invoiceNumber?.slice(-6)));
    expect(serials.sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });
});
