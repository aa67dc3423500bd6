import { api, DAY, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, it } from 'vitest';
import { newCoupon } from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';

describe.each(engines)('coupons on %s', (engine) => {
  const market = useServer({ engine });
  const daysAhead = async (days: number) =>
    new Date((await market().advance(0)).getTime() + days * DAY).toISOString();

  /** A basket with a base of ₹80. */
  async function checkout() {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const items = [{ productId: shop.product.id, qty: 2 }];
    const request = await market().orderRequest(customer, shop, { items });
    const quote = (couponCode: string) =>
      customer.person.call(api.quoteOrder, { ...request, couponCode });
    const refusal = (couponCode: string) =>
      customer.person.refusal(api.quoteOrder, { ...request, couponCode });
    return { shop, customer, quote, refusal };
  }

  it('caps 10% of ₹80 at ₹5, whatever the case and outer spaces of the code', async () => {
    const { quote } = await checkout();
    await newCoupon(market(), {
      code: ' Summer10 ',
      kind: 'percent',
      value: 10,
      maxDiscountPaise: 5_00,
    });
    expect(await quote('  sUmMeR10\n')).toMatchObject({
      couponCode: 'SUMMER10',
      discountPaise: 5_00,
      totalPaise: 80_00,
    });
    expect(await quote('  ')).toMatchObject({ couponCode: null, discountPaise: 0 });
  });

  it('gives the reason for each refusal', async () => {
    const { quote, refusal } = await checkout();
    const cases = [
      [{ validFrom: await daysAhead(-9), validTo: await daysAhead(-1) }, 'coupon_expired'],
      [{ active: false }, 'coupon_expired'],
      [{ validFrom: await daysAhead(1) }, 'coupon_not_started'],
      [{ minOrderPaise: 80_01 }, 'coupon_below_minimum'],
    ] as const;
    for (const [terms, reason] of cases)
      expect((await refusal(await newCoupon(market(), terms))).code).toBe(reason);
    expect((await refusal('NOSUCH')).code).toBe('coupon_unknown');
    const atMinimum = await quote(await newCoupon(market(), { minOrderPaise: 80_00 }));
    expect(atMinimum.discountPaise).toBe(10_00);
  });

  it('reserves a use while a UPI order is pending, frees it if unpaid, and keeps it if delivered', async () => {
    const { shop, customer, refusal } = await checkout();
    const couponCode = await newCoupon(market());
    await market().order(customer, shop, 'placed', { couponCode, paymentMethod: 'upi' });
    expect(await refusal(couponCode)).toMatchObject({ code: 'coupon_limit_reached', limit: 1 });
    await market().advance(10 * MINUTE);
    await market().order(customer, shop, 'delivered', { couponCode });
    expect((await refusal(couponCode)).code).toBe('coupon_limit_reached');
    const theirs = await market().order(await market().customer(), shop, 'placed', { couponCode });
    expect(theirs.discountPaise).toBe(10_00);
    const admin = await market().admin();
    expect((await admin.call(adminApi.getCoupon, { code: couponCode })).uses).toBe(2);
  });

  it('offers the public coupons that are valid and that the customer has not used up', async () => {
    const { shop, customer } = await checkout();
    const couponCode = await newCoupon(market(), { isPublic: true, title: 'Summer saver' });
    await newCoupon(market(), { isPublic: true, active: false });
    await newCoupon(market(), { isPublic: true, validFrom: await daysAhead(1) });
    await newCoupon(market(), { isPublic: true, validTo: await daysAhead(-0.5) });
    const offers = async () => (await customer.person.call(api.listOffers)).items;
    expect(await offers()).toMatchObject([{ code: couponCode, title: 'Summer saver' }]);
    await market().order(customer, shop, 'placed', { couponCode });
    expect(await offers()).toEqual([]);
  });

  it('applies an edit to the next checkout and to no existing order', async () => {
    const { shop, customer, quote } = await checkout();
    const code = await newCoupon(market(), { perUserLimit: 2, isPublic: false, minOrderPaise: 1 });
    const { id } = await market().order(customer, shop, 'placed', { couponCode: code });
    const edited = await (
      await market().admin()
    ).call(adminApi.updateCoupon, { code, value: 3_00 });
    expect(edited).toMatchObject({ value: 3_00, perUserLimit: 2, minOrderPaise: 1, uses: 1 });
    expect((await quote(code)).discountPaise).toBe(3_00);
    expect((await customer.person.call(api.getOrder, { id })).discountPaise).toBe(10_00);
  });

  it('refuses terms that make no sense, on creation and on edit, and a repeated code', async () => {
    const admin = await market().admin();
    const code = await newCoupon(market());
    const coupon = await admin.call(adminApi.getCoupon, { code });
    const faults = [
      [{ kind: 'percent' }, 'value'],
      [{ validTo: coupon.validFrom }, 'validTo'],
    ] as const;
    for (const [fault, field] of faults) {
      const created = await admin.refusal(adminApi.createCoupon, {
        ...coupon,
        ...fault,
        code: 'NEW',
      });
      const edited = await admin.refusal(adminApi.updateCoupon, { ...fault, code });
      expect([created.field, edited.field]).toEqual([field, field]);
    }
    const repeat = await admin.refusal(adminApi.createCoupon, {
      ...coupon,
      code: code.toLowerCase(),
    });
    expect(repeat.code).toBe('already_exists');
    expect(await admin.call(adminApi.getCoupon, { code })).toEqual(coupon);
  });

  it('lists coupons by code, searched, filtered and paged', async () => {
    const admin = await market().admin();
    for (const code of ['HOLI3', 'HOLI1', 'HOLI2'])
      await newCoupon(market(), { code, active: code !== 'HOLI2' });
    const query = { q: 'holi', active: true, limit: 1 };
    const first = await admin.call(adminApi.listCoupons, query);
    const second = await admin.call(adminApi.listCoupons, {
      ...query,
      cursor: first.nextCursor as string,
    });
    expect([...first.items, ...second.items].map(({ code }) => code)).toEqual(['HOLI1', 'HOLI3']);
    expect(second.nextCursor).toBeNull();
  });
});
