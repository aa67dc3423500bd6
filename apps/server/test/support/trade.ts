import { api, HOUR, MINUTE, problemKinds } from '@water/core';
import { adminApi } from '@water/core/admin';
import fc from 'fast-check';
import { recordPayment } from './books';
import { newCoupon } from './orders';
import type { TestServer } from './server';

const step = fc.record({
  // prettier-ignore
  does: fc.constantFrom(
    'deliver', 'deliver', 'deliver twice', 'discount', 'refund', 'reject', 'cancel', 'fail', 'ignore',
    'pay', 'pay', 'reverse',
  ),
  shop: fc.nat(2),
  customer: fc.nat(4),
  paise: fc.integer({ min: -50_00, max: 50_00 }).filter(Boolean),
  problem: fc.constantFrom(...problemKinds),
  hoursLater: fc.constantFrom(0, 0, 7, 30, 50),
});

/** Some weeks of random orders, refunds and payments among three suppliers, whom it returns. */
export async function tradeAtRandom(market: TestServer, steps: number) {
  const admin = await market.admin();
  const shops = await Promise.all([1, 2, 3].map(() => market.shop()));
  const customers = await Promise.all([0, 1, 2, 3, 4].map((floor) => market.customer({ floor })));
  const couponCode = await newCoupon(market, {
    value: 12_50,
    maxDiscountPaise: 12_50,
    perUserLimit: 99,
    validTo: '2099-01-01T00:00:00Z',
  });
  for (const { does, paise, problem, hoursLater, ...who } of fc.sample(step, {
    numRuns: steps,
    unbiased: true,
  })) {
    const [shop, customer] = [shops[who.shop], customers[who.customer]];
    const { owner } = shop;
    const reason = 'No van';
    const placed = async (...rest: [stage?: 'accepted' | 'delivered', fields?: object]) => ({
      id: (await market.order(customer, shop, ...rest)).id,
    });
    if (does === 'deliver') await placed('delivered');
    if (does === 'deliver twice')
      await Promise.all(shops.slice(1).map((each) => market.order(customer, each, 'delivered')));
    if (does === 'discount') await placed('delivered', { couponCode });
    if (does === 'reject') await owner.call(api.rejectOrder, { ...(await placed()), reason });
    if (does === 'cancel') await customer.person.call(api.cancelOrder, await placed());
    if (does === 'fail')
      await owner.call(api.failOrder, {
        ...(await placed('accepted', { paymentMethod: 'upi' })),
        reason,
      });
    if (does === 'ignore') await placed().then(() => market.advance(20 * MINUTE));
    if (does === 'refund') {
      const { id } = await placed('delivered', { paymentMethod: 'upi' });
      await customer.person.call(api.reportProblem, { id, kind: problem, text: 'Not right' });
      await owner.call(api.answerProblem, { id, refundPaise: 10_00, text: 'Sorry' });
    }
    if (does === 'pay') await recordPayment(market, shop, paise);
    if (does === 'reverse') {
      const { id: paymentId } = await recordPayment(market, shop, paise);
      await admin.call(adminApi.reversePlatformPayment, {
        id: shop.id,
        paymentId,
        reference: 'Typo',
      });
    }
    if (hoursLater) await market.advance(hoursLater * HOUR);
  }
  // This one is not yet added up by the sweep.
  await market.order(customers[0], shops[0], 'delivered');
  return shops;
}
