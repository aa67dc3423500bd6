import { api, DAY, HOUR, indianDay, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { eraseAtOnce } from '../../../test/support/deletion';
import { CONNAUGHT_PLACE, type TestCustomer, type TestShop } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';
import { suppliers } from '../suppliers/tables';

describe.each(engines)('one account against a supplier’s standing, on %s', (engine) => {
  const market = useServer({ engine });

  async function rate(customer: TestCustomer, shop: TestShop, stars: number) {
    const { id } = await market().order(customer, shop, 'delivered');
    return customer.person.call(api.rateOrder, { id, stars });
  }

  const pageOf = async (shop: TestShop) =>
    (await market().admin()).call(api.getSupplier, { id: shop.id });
  const patterns = async () => (await (await market().admin()).call(adminApi.listPatterns)).items;

  test('forty ₹1 orders from one customer lift no ranking or record, and show on the admin’s list', async () => {
    const farm = await market().shop({ ...CONNAUGHT_PLACE, products: [{ unitPricePaise: 1_00 }] });
    const [honest, farmer] = [await market().shop(), await market().customer()];
    for (let made = 0; made < 40; made++) await rate(farmer, farm, 5);
    for (const stars of [4, 4, 5, 4, 4]) await rate(await market().customer(), honest, stars);
    await market().advance(10 * MINUTE);

    const ranking = async () => {
      const search = { ...CONNAUGHT_PLACE, sort: 'rating' } as const;
      return (await honest.owner.call(api.searchSuppliers, search)).items.map(({ id }) => id);
    };
    expect(await ranking()).toEqual([honest.id, farm.id]);
    expect(await pageOf(farm)).toMatchObject({
      ratingAvg: 5,
      ratingCount: 40,
      raters: 1,
      trackRecord: null,
    });
    const signs = ['fromTwoCustomers', 'atShop', 'atTokenPrice'];
    expect(await patterns()).toMatchObject([
      {
        id: farm.id,
        findings: [{ basis: 'ratings', orders: 40, customers: 1, atShop: 40, signs }],
      },
    ]);

    await eraseAtOnce(market(), farmer.person);
    expect(await ranking()).toEqual([honest.id, farm.id]);
  }, 60_000);

  test('coupons spent at the shop’s own pin show too, until they are 90 days old', async () => {
    const [shop, admin] = [await market().shop(CONNAUGHT_PLACE), await market().admin()];
    const { code: couponCode } = await admin.call(adminApi.createCoupon, {
      code: 'FIRST',
      kind: 'flat',
      value: 20_00,
      maxDiscountPaise: 20_00,
      perUserLimit: 1,
      validFrom: '2020-01-01T00:00:00Z',
      validTo: `${indianDay(new Date(Date.now() + 9 * DAY))}T00:00:00Z`,
    });
    for (let made = 0; made < 5; made++)
      await market().order(await market().customer(), shop, 'delivered', { couponCode });
    await market().advance(10 * MINUTE);
    expect((await patterns())[0]).toMatchObject({
      id: shop.id,
      findings: [{ basis: 'coupons', customers: 5, signs: ['atShop'] }],
    });
    await market().advance(89 * DAY);
    await patterns();
    await market().advance(2 * DAY);
    expect(await patterns()).toEqual([]);
  });

  test('a prankster’s forty rejected orders count twice', async () => {
    const [shop, prankster] = [await market().shop(), await market().customer()];
    for (let made = 0; made < 10; made++)
      await market().order(await market().customer(), shop, 'delivered');
    for (let made = 0; made < 40; made++) {
      const { id } = await market().order(prankster, shop);
      await shop.owner.call(api.rejectOrder, { id, reason: 'No such door' });
    }
    await market().advance(HOUR);
    expect((await pageOf(shop)).trackRecord).toMatchObject({ orders: 12, completionRate: 10 / 12 });
  }, 60_000);

  test('the ranking holds each customer’s latest counted rating, under edits and voids sent at once', async () => {
    const [shop, admin] = [await market().shop(), await market().admin()];
    const people = [await market().customer(), await market().customer()];
    const given = [];
    for (let made = 0; made < 8; made++) given.push(await rate(people[made % 2], shop, 3));
    const step = fc.record({ at: fc.nat(7), stars: fc.integer({ min: 0, max: 5 }) });
    for (const steps of fc.sample(fc.array(step, { minLength: 4, maxLength: 4 }), 12)) {
      await Promise.all(
        steps.map(({ at, stars }) =>
          stars === 0
            ? admin.call(adminApi.voidReview, { id: given[at].id, reason: 'Fake' })
            : people[at % 2].person.call(api.rateOrder, { id: given[at].orderId, stars }),
        ),
      );
      const { items } = await shop.owner.call(api.listShopReviews);
      const latest = [0, 1].flatMap(
        (who) =>
          items.find(({ id }) => given.findIndex((each) => each.id === id) % 2 === who) ?? [],
      );
      const [row] = await market()
        .services.db.select()
        .from(suppliers)
        .where(eq(suppliers.id, shop.id));
      expect([row.raters, row.raterStars]).toEqual([
        latest.length,
        latest.reduce((sum, { stars }) => sum + stars, 0),
      ]);
    }
  });

  test('Keep closes only the reports that the admin saw', async () => {
    const [shop, admin] = [await market().shop(), await market().admin()];
    const { id } = await rate(await market().customer(), shop, 1);
    await shop.owner.call(api.reportReview, { id, reason: 'Seen' });
    const [seen] = (await admin.call(adminApi.listAllReviews, { reported: true })).items;
    await market().advance(MINUTE);
    await shop.driver.call(api.reportReview, { id, reason: 'Unseen' });
    const kept = await admin.call(adminApi.dismissReports, { id, upTo: seen.reports[0].at });
    expect(kept.reports).toMatchObject([{ reason: 'Unseen' }]);
  });

  test('a former driver can rate the supplier only 6 months after leaving', async () => {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const { person } = customer;
    await shop.owner.call(api.inviteMember, { phone: person.phone, role: 'driver' });
    await market().join(person);
    await person.call(api.leaveTeam);
    const { id } = await market().order(customer, shop, 'delivered');
    for (const days of [0, 60, 60, 58]) {
      await market().advance(days * DAY);
      expect((await person.refusal(api.rateOrder, { id, stars: 5 })).cause).toBe('was_on_team');
    }
    await market().advance(8 * DAY);
    expect((await person.call(api.rateOrder, { id, stars: 5 })).stars).toBe(5);
  });
});
