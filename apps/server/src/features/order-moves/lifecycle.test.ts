import { api, DAY, HOUR, MINUTE, SECOND } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, it } from 'vitest';
import type { MovableClock } from '../../platform/clock';
import { enterWrongCodes, entryFor, noticesOf, stockOf } from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';
import { financialYear, formatInvoiceNumber } from '../orders/invoice-numbers';

describe.each(engines)("an order's life on %s", (engine) => {
  const market = useServer({ engine });

  async function orderAt(stage: Parameters<ReturnType<typeof market>['order']>[2]) {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const order = await market().order(customer, shop, stage);
    return { ...shop, shop, customer, person: customer.person, order, id: order.id };
  }

  it('goes from placed to delivered, telling each party once', async () => {
    const { shop, owner, driver, person, order, id } = await orderAt('placed');
    const socket = await openSocket(person);
    await owner.call(api.acceptOrder, { id });
    expect(await stockOf(shop)).toBe(99);
    await owner.call(api.assignDriver, { id, driverId: driver.id });
    await driver.call(api.startDelivery, { id });
    await driver.call(api.collectCash, { id });
    await driver.call(api.collectCash, { id });
    const delivered = await driver.call(api.enterCode, entryFor(order));
    expect(delivered).toMatchObject({ status: 'delivered', paymentStatus: 'paid', refund: null });

    await socket.next('order:status', ({ status }) => status === 'delivered');
    const statuses = ['accepted', 'out_for_delivery', 'delivered'];
    expect(socket.all('order:status')).toEqual(statuses.map((status) => ({ orderId: id, status })));
    expect(socket.all('order:changed')).toHaveLength(2);
    await socket.close();
    expect(await noticesOf(person, order)).toEqual(statuses.map((status) => `order_${status}`));
    expect(await noticesOf(driver, order)).toEqual(['order_assigned']);
    const { items } = await person.call(api.getOrderTimeline, { id });
    expect(items.map(({ kind }) => kind).join()).toBe(
      'placed,accepted,driver_assigned,out_for_delivery,cash_collected,delivered',
    );
  });

  it('is a 404 to strangers, a 403 to the wrong party and a 409 in the wrong state', async () => {
    const { shop, owner, driver, person, id } = await orderAt('accepted');
    const other = await market().shop();
    const unassigned = await market().member(shop.owner, 'driver');
    for (const stranger of [await market().person(), other.owner, other.driver, unassigned]) {
      for (const endpoint of [api.getOrder, api.getInvoice, api.cancelOrder, api.startDelivery])
        expect((await stranger.refusal(endpoint, { id })).status).toBe(404);
    }
    expect((await person.refusal(api.acceptOrder, { id })).status).toBe(403);
    expect((await owner.refusal(api.startDelivery, { id })).status).toBe(403);
    expect((await driver.refusal(api.failOrder, { id, reason: 'Far' })).status).toBe(403);
    expect((await person.refusal(api.cancelOrder, { id })).code).toBe('invalid_state');
    expect((await owner.refusal(api.acceptOrder, { id })).code).toBe('invalid_state');
    for (const { id: driverId } of [other.driver, owner])
      expect((await owner.refusal(api.assignDriver, { id, driverId })).field).toBe('driverId');
  });

  it('takes stock for all lines or none', async () => {
    const shop = await market().shop({ products: [{}, { inStock: 1 }] });
    const customer = await market().customer();
    const items = shop.products.map(({ id }) => ({ productId: id, qty: 1 }));
    const { id } = await market().order(customer, shop, 'placed', { items });
    await market().order(customer, shop, 'accepted', { items });
    expect((await shop.owner.refusal(api.acceptOrder, { id })).code).toBe('out_of_stock');
    expect(await stockOf(shop)).toBe(99);
  });

  it.each([
    ['accepted', undefined, 100],
    ['out_for_delivery', true, 100],
    ['out_for_delivery', false, 99],
  ] as const)(
    'failing when %s, goods returned %s, leaves stock %i',
    async (stage, goodsReturned, stock) => {
      const { shop, owner, id } = await orderAt(stage);
      const reason = 'Van broke down';
      if (stage === 'out_for_delivery')
        expect((await owner.refusal(api.failOrder, { id, reason })).field).toBe('goodsReturned');
      const failed = await owner.call(api.failOrder, { id, reason, goodsReturned });
      expect(failed).toMatchObject({ status: 'failed', cancelReason: reason, refund: null });
      expect(await stockOf(shop)).toBe(stock);
    },
  );

  it('shows the address to the driver while open, and to the supplier for a day more', async () => {
    const { owner, driver, person, order, id } = await orderAt('out_for_delivery');
    const whoSeesIt = () =>
      Promise.all(
        [driver, owner, person].map(async (party) => {
          const { items } = await party.call(api.listOrders);
          return items[0]?.addressSnapshot?.line === '12 Barakhamba Road';
        }),
      );
    expect(await whoSeesIt()).toEqual([true, true, true]);
    await driver.call(api.enterCode, entryFor(order));
    await market().advance(DAY - MINUTE);
    expect(await whoSeesIt()).toEqual([false, true, true]);
    await market().advance(MINUTE);
    expect(await whoSeesIt()).toEqual([false, false, true]);
    expect((await owner.call(api.getInvoice, { id })).addressSnapshot).toBeNull();
    expect([...owner.received, ...driver.received].join()).not.toContain(person.phone.slice(3));
  });

  it("hands a removed driver's order back, tries kept, for another to finish", async () => {
    const { owner, driver, order, id } = await orderAt('out_for_delivery');
    await enterWrongCodes(driver, order, 2);
    await owner.call(api.removeMember, { id: driver.id });
    expect(await owner.call(api.getOrder, { id })).toMatchObject({
      driverId: null,
      codeAttempts: 2,
    });
    expect(await noticesOf(owner, order)).toContain('order_needs_driver');
    expect((await driver.refusal(api.enterCode, entryFor(order))).status).toBe(404);
    const relief = await market().member(owner, 'driver');
    await owner.call(api.assignDriver, { id, driverId: relief.id });
    expect((await relief.call(api.enterCode, entryFor(order))).status).toBe('delivered');
  });

  it("rejects a suspended supplier's placed orders and lets accepted ones finish", async () => {
    const { shop, driver, customer, person, order } = await orderAt('out_for_delivery');
    const { id } = await market().order(customer, shop);
    await (
      await market().admin()
    ).call(adminApi.suspendSupplier, { id: shop.id, reason: 'Papers' });
    expect(await person.call(api.getOrder, { id })).toMatchObject({
      status: 'rejected',
      closeCause: 'supplier_suspended',
    });
    expect((await driver.call(api.enterCode, entryFor(order))).status).toBe('delivered');
  });

  it('expires at 15 minutes, however late the sweep is', async () => {
    const { owner, person, order, id } = await orderAt('placed');
    await market().advance(15 * MINUTE - 30 * SECOND);
    expect((await person.call(api.getOrder, { id })).status).toBe('placed');
    // Straight on the clock, which runs no sweep.
    (market().services.clock as MovableClock).advance(30 * SECOND);
    expect((await owner.refusal(api.acceptOrder, { id })).code).toBe('invalid_state');
    await market().advance(HOUR);
    expect(await person.call(api.getOrder, { id })).toMatchObject({
      status: 'expired',
      closedAt: order.deadlineAt,
    });
    expect(await noticesOf(person, order)).toEqual(['order_expired']);
  });

  it('flags an order once when it has been open for 3 hours', async () => {
    const { owner, order, id } = await orderAt('accepted');
    await market().advance(3 * HOUR - MINUTE);
    expect((await owner.call(api.getOrder, { id })).stalled).toBe(false);
    await market().advance(MINUTE);
    expect(await owner.call(api.getOrder, { id })).toMatchObject({
      status: 'accepted',
      stalled: true,
    });
    await market().advance(6 * HOUR);
    expect(await noticesOf(owner, order)).toEqual(['order_placed', 'order_stalled']);
  });

  it('numbers invoices at delivery, for each supplier and year, and keeps their lines', async () => {
    const { shop, owner, customer, person, id } = await orderAt('accepted');
    const deliver = async (from = shop) =>
      (await market().order(customer, from, 'delivered')).invoiceNumber?.slice(-6);
    expect([await deliver(), await deliver(await market().shop()), await deliver()]).toEqual([
      '000001',
      '000001',
      '000002',
    ]);
    // In steps, so that the sign-ins stay in use.
    const year = financialYear(await market().advance(0));
    while (financialYear(await market().advance(60 * DAY)) === year)
      for (const party of [owner, shop.driver, person]) await party.call(api.getMe);
    expect(await deliver()).toBe('000001');

    await owner.call(api.deleteProduct, { id: shop.product.id });
    expect(await person.call(api.getInvoice, { id })).toMatchObject({
      invoiceNumber: null,
      customerName: 'Asha Verma',
      supplierName: shop.name,
      fssaiNumber: expect.stringMatching(/^\d{14}$/),
      items: [{ brand: 'Bisleri', qty: 1, unitPricePaise: 40_00 }],
      totalPaise: 45_00,
    });
  });
});

it('turns the financial year at midnight on 1 April in India', () => {
  expect(financialYear(new Date('2027-03-31T18:29:59Z'))).toBe(2026);
  expect(financialYear(new Date('2027-03-31T18:30:00Z'))).toBe(2027);
  expect(formatInvoiceNumber(2026, 42)).toBe('FY2627-000042');
  expect(formatInvoiceNumber(2099, 999_999_999)).toHaveLength(16);
});
