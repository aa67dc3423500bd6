import { randomUUID } from 'node:crypto';
import { api, DAY, everyDay, limits } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, it } from 'vitest';
import { CONNAUGHT_PLACE, NOIDA } from '../../../test/support/market';
import { newCoupon, noticesOf } from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';

describe.each(engines)('quoting and placing on %s', (engine) => {
  const market = useServer({ engine });

  async function basket(...[fields]: Parameters<ReturnType<typeof market>['shop']>) {
    const shop = await market().shop(fields);
    const customer = await market().customer({ floor: 5 });
    const items = [{ productId: shop.product.id, qty: 2 }];
    const request = await market().orderRequest(customer, shop, { items });
    return { shop, customer, person: customer.person, request };
  }

  it('charges floors for cans alone, merges lines, and places at the quoted price', async () => {
    const bottle = { kind: 'bottle', sizeMl: 1000, unitPricePaise: 20_00 } as const;
    const { shop, person, request } = await basket({ products: [{}, bottle] });
    const price = { basePaise: 80_00, floorChargePaise: 80_00, platformFeePaise: 5_00 };
    expect(await person.call(api.quoteOrder, request)).toMatchObject({
      ...price,
      totalPaise: 165_00,
    });

    const items = [shop.product, ...shop.products].map(({ id }) => ({ productId: id, qty: 1 }));
    const order = await person.call(api.placeOrder, {
      ...request,
      items,
      expectedTotalPaise: 185_00,
    });
    expect(order).toMatchObject({ status: 'placed', floorChargePaise: 80_00, chargedFloors: 4 });
    expect(order.items.map(({ qty }) => qty)).toEqual([2, 1]);
    expect(await person.call(api.getOrder, { id: order.id })).toEqual(order);
  });

  it('answers a changed price with the new breakdown, and places once it is agreed', async () => {
    const { shop, person, request } = await basket();
    await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 45_00 });
    expect(await person.refusal(api.placeOrder, request)).toMatchObject({
      status: 409,
      code: 'price_changed',
      breakdown: { basePaise: 90_00, totalPaise: 175_00 },
    });
    expect((await person.call(api.listOrders)).items).toEqual([]);
    const order = await person.call(api.placeOrder, { ...request, expectedTotalPaise: 175_00 });
    expect(order.totalPaise).toBe(175_00);
  });

  it('makes one order, coupon use and alert of a resent request, whatever has changed since', async () => {
    const { shop, customer, person } = await basket();
    const code = await newCoupon(market(), { perUserLimit: 5 });
    const request = await market().orderRequest(customer, shop, { couponCode: code });
    const order = await person.call(api.placeOrder, request);
    expect(await person.call(api.placeOrder, request)).toEqual(order);
    await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 99_00 });
    expect(await person.call(api.placeOrder, request)).toEqual(order);
    await shop.owner.call(api.updateShop, { isOpen: false });
    expect(await person.call(api.placeOrder, request)).toEqual(order);

    expect((await person.call(api.listOrders)).items).toHaveLength(1);
    expect((await (await market().admin()).call(adminApi.getCoupon, { code })).uses).toBe(1);
    expect(await noticesOf(shop.owner, order)).toEqual(['order_placed']);
  });

  it('finds an order by its key, for its own customer, and places none by asking', async () => {
    const { person, request } = await basket();
    const key = { retryKey: request.retryKey };
    expect(await person.call(api.findPlacedOrder, key)).toEqual({ order: null });
    const order = await person.call(api.placeOrder, request);
    expect(await person.call(api.findPlacedOrder, key)).toEqual({ order });
    expect(await (await market().person()).call(api.findPlacedOrder, key)).toEqual({ order: null });
  });

  it('refuses a key with another body, until the key has expired', async () => {
    const { person, request } = await basket();
    await person.call(api.placeOrder, request);
    const other = { ...request, paymentMethod: 'upi' } as const;
    expect(await person.refusal(api.placeOrder, other)).toMatchObject({ code: 'retry_key_reused' });
    await market().advance(7 * DAY);
    expect((await person.call(api.placeOrder, other)).paymentMethod).toBe('upi');
  });

  it('refuses, in quote and placement alike, a basket that cannot be delivered', async () => {
    const { shop, person, request } = await basket({
      serviceRadiusKm: 25,
      products: [{ inStock: 3 }, { active: false }],
    });
    const [other, stranger] = [await market().shop(), await market().customer()];
    const saveAt = async (point: typeof NOIDA) =>
      (await person.call(api.createAddress, { ...stranger.address, ...point })).id;
    const line = (productId = '', qty = 1) => ({ items: [{ productId, qty }] });
    const tooFar = await saveAt({ ...CONNAUGHT_PLACE, lat: CONNAUGHT_PLACE.lat - 0.05 });
    const cases = [
      [line(shop.product.id, 4), { code: 'out_of_stock', inStock: 3 }],
      [line(shop.products[1]?.id), { code: 'out_of_stock', inStock: 0 }],
      [line(randomUUID()), { code: 'out_of_stock', inStock: 0 }],
      [line(other.product.id), { code: 'invalid_input', field: 'items' }],
      [
        { items: Array(21).fill(request.items[0]) },
        { code: 'invalid_input', field: 'items.0.qty' },
      ],
      [{ addressId: stranger.address.id }, { code: 'not_found' }],
      [{ addressId: await saveAt(NOIDA) }, { code: 'out_of_range' }],
      [{ supplierId: other.id, addressId: tooFar }, { code: 'out_of_range' }],
      [{ supplierId: randomUUID() }, { code: 'supplier_unavailable' }],
    ] as const;
    for (const [change, refusal] of cases) {
      for (const endpoint of [api.quoteOrder, api.placeOrder])
        expect(await person.refusal(endpoint, { ...request, ...change })).toMatchObject(refusal);
    }
    expect((await person.call(api.listOrders)).items).toEqual([]);
  });

  it('takes no order outside the hours, which are in India time', async () => {
    const { shop, person, request } = await basket();
    await shop.owner.call(api.updateShop, { hours: everyDay({ open: '06:00', close: '21:00' }) });
    const now = (await market().advance(0)).getTime();
    const day = (await market().advance(DAY - (now % DAY))).getTime();
    const refusal = await person.refusal(api.placeOrder, request);
    expect(refusal.code).toBe('supplier_closed');
    expect(refusal.nextOpenAt).toBe(`${new Date(day).toISOString().slice(0, 10)}T00:30:00.000Z`);
    await market().advance(DAY / 24);
    expect((await person.call(api.placeOrder, request)).status).toBe('placed');
  });

  it('refuses a suspended supplier, and places once it is approved again', async () => {
    const { shop, person, request } = await basket();
    const admin = await market().admin();
    await admin.call(adminApi.suspendSupplier, { id: shop.id, reason: 'Complaints' });
    expect((await person.refusal(api.placeOrder, request)).code).toBe('supplier_unavailable');
    await admin.call(adminApi.approveSupplier, { id: shop.id, checks: ['licence'] });
    expect((await person.call(api.placeOrder, request)).status).toBe('placed');
  });

  it('offers UPI only where the supplier has an approved id', async () => {
    const { shop, person, request } = await basket({ upiId: null });
    await shop.owner.call(api.updateShop, { upiId: 'unchecked@upi' });
    expect((await person.call(api.quoteOrder, request)).acceptsUpi).toBe(false);
    const refusal = await person.refusal(api.placeOrder, { ...request, paymentMethod: 'upi' });
    expect(refusal.code).toBe('upi_unavailable');
  });

  it('holds a customer to ten open orders, and pages them newest first', async () => {
    const { shop, customer, person, request } = await basket();
    const ids = [];
    while (ids.length < limits.openOrders) ids.unshift((await market().order(customer, shop)).id);
    expect(await person.refusal(api.placeOrder, request)).toMatchObject({
      code: 'limit_reached',
      limit: 10,
    });
    const first = await person.call(api.listOrders, { limit: 6 });
    const rest = await person.call(api.listOrders, { cursor: first.nextCursor as string });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
    expect(rest.nextCursor).toBeNull();

    await person.call(api.cancelOrder, { id: ids[0] as string });
    expect((await person.call(api.placeOrder, request)).status).toBe('placed');
  });

  it("reorders at today's prices, naming what was skipped or reduced", async () => {
    const { shop, customer, person } = await basket({ products: [{}, {}, {}, {}] });
    const [short = '', soldOut = '', off = '', deleted = ''] = shop.products.map(({ id }) => id);
    const items = shop.products.map(({ id }) => ({ productId: id, qty: 3 }));
    const { id } = await market().order(customer, shop, 'delivered', { items });
    await shop.owner.call(api.updateProduct, { id: short, inStock: 2, unitPricePaise: 50_00 });
    await shop.owner.call(api.updateProduct, { id: soldOut, inStock: 0 });
    await shop.owner.call(api.updateProduct, { id: off, active: false });
    await shop.owner.call(api.deleteProduct, { id: deleted });
    expect(await person.call(api.reorder, { id })).toMatchObject({
      addressId: customer.address.id,
      items: [{ productId: short, qty: 2, previousQty: 3, unitPricePaise: 50_00 }],
      skipped: [
        { productId: soldOut, reason: 'out_of_stock' },
        { productId: off, reason: 'inactive' },
        { productId: deleted, reason: 'inactive' },
      ],
    });

    await person.call(api.updateAddress, { id: customer.address.id, ...NOIDA });
    expect((await person.refusal(api.reorder, { id })).code).toBe('out_of_range');
    await person.call(api.deleteAddress, { id: customer.address.id });
    expect((await person.call(api.reorder, { id })).addressId).toBeNull();
    await (
      await market().admin()
    ).call(adminApi.suspendSupplier, { id: shop.id, reason: 'Papers' });
    expect((await person.refusal(api.reorder, { id })).code).toBe('supplier_unavailable');
  });
});
