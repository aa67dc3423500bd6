import { randomUUID } from 'node:crypto';
import { api, DAY } from '@water/core';
import { describe, expect, test } from 'vitest';
import { atOnce } from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';
import { FIXED_SMS_CODE } from '../../modes/trial-config';

describe.each(engines)('on %s', (engine) => {
  const market = useServer({ engine });

  async function cast(canDepositPaise = 150_00) {
    const [shop, customer] = [await market().shop({ canDepositPaise }), await market().customer()];
    const deliver = (qty: number, fields = {}) =>
      market().order(customer, shop, 'delivered', {
        items: [{ productId: shop.product.id, qty }],
        ...fields,
      });
    const held = async () => (await customer.person.call(api.listMyCans)).items;
    return { shop, customer, deliver, held };
  }

  test('a deposit is booked at the door, outside the total, and goes back oldest first', async () => {
    const { shop, deliver, held } = await cast();
    const first = await deliver(2, { emptiesReturned: 0 });
    expect(first).toMatchObject({ totalPaise: 85_00, depositPaise: 300_00 });
    expect(await held()).toEqual([]);
    for (const emptiesReturned of [-1, 101])
      expect(
        await shop.driver.refusal(api.collectCash, { id: first.id, emptiesReturned }),
      ).toMatchObject({ field: 'emptiesReturned' });
    for (const emptiesReturned of [1, 0])
      await shop.driver.call(api.collectCash, { id: first.id, emptiesReturned });
    expect(await held()).toMatchObject([
      { supplierId: shop.id, cansHeld: 1, depositPaise: 150_00 },
    ]);

    const prepaid = await deliver(2, { emptiesReturned: 0, paymentMethod: 'upi' });
    await shop.owner.call(api.updateShop, { canDepositPaise: 200_00 });
    await shop.driver.call(api.collectCash, { id: prepaid.id });
    await shop.driver.call(api.collectCash, { id: (await deliver(1, { emptiesReturned: 0 })).id });
    expect(await held()).toMatchObject([{ cansHeld: 4, depositPaise: 650_00 }]);

    const back = await deliver(1, { emptiesReturned: 4 });
    expect(back.depositPaise).toBe(-450_00);
    expect(
      await shop.driver.call(api.collectCash, { id: back.id, emptiesReturned: 9 }),
    ).toMatchObject({ depositPaise: -650_00 });
    expect(await held()).toEqual([]);
  });

  test('a deposit other than the one shown stops the order, and no deposit means none', async () => {
    const { shop, customer, deliver } = await cast(0);
    expect(await deliver(2, { emptiesReturned: 0 })).toMatchObject({
      depositPaise: 0,
      emptiesReturned: null,
    });
    const request = await market().orderRequest(customer, shop, {
      emptiesReturned: 0,
      expectedDepositPaise: 0,
    });
    await shop.owner.call(api.updateShop, { canDepositPaise: 100_00 });
    expect(await customer.person.refusal(api.placeOrder, request)).toMatchObject({
      code: 'price_changed',
      breakdown: { depositPaise: 100_00 },
    });
  });

  test('a deposit holds erasure back until the cans return, and is paid back once', async () => {
    const {
      shop,
      customer: { person },
      deliver,
    } = await cast();
    const { id } = await deliver(2, { emptiesReturned: 0 });
    await shop.driver.call(api.collectCash, { id });
    expect((await shop.owner.call(api.listCanHolders)).items).toMatchObject([
      { id: person.id, cansHeld: 2, depositPaise: 300_00 },
    ]);
    await person.call(api.requestSmsCode, { phone: person.phone, purpose: 'deletion' });
    await person.call(api.requestDeletion, { code: FIXED_SMS_CODE });
    await market().advance(8 * DAY);
    expect((await person.call(api.previewDeletion)).open).toMatchObject([
      { orderId: id, waitsFor: 'deposit' },
    ]);

    const returns = await atOnce(2, () =>
      shop.owner.attempt(api.returnCans, { customerId: person.id, cans: 2, entryId: randomUUID() }),
    );
    expect(returns.flatMap((it) => (it.ok ? it.reply : []))).toEqual([{ returnedPaise: 300_00 }]);
    await market().advance(DAY);
    expect((await shop.owner.call(api.getOrder, { id })).customerId).toBeNull();
  });

  test('UPI at the door is a claim that staff confirm, and the invoice then says UPI', async () => {
    const { shop, customer, deliver } = await cast();
    const { id } = await deliver(1, { emptiesReturned: 0 });
    expect(await shop.driver.call(api.collectCash, { id, byUpi: true })).toMatchObject({
      paymentStatus: 'pending',
      upiAtDoor: true,
      deadlineAt: null,
    });
    expect((await shop.owner.call(api.listOrders, { view: 'money' })).items).toMatchObject([
      { id },
    ]);
    await shop.owner.call(api.confirmPayment, { id });
    await shop.driver.call(api.collectCash, { id, byUpi: true });
    expect(await customer.person.call(api.getInvoice, { id })).toMatchObject({
      paymentMethod: 'upi',
      paymentStatus: 'paid',
      totalPaise: 45_00,
    });
    expect(await shop.driver.call(api.getMyDay)).toMatchObject({
      upiAtDoorPaise: 45_00,
      holdingPaise: 150_00,
      unpaid: [],
    });
  });
});
