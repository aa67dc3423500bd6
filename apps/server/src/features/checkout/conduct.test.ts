import { api, durations, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/support/server';

const market = useServer();

test('placing and cancelling stops at five for an hour, and staff get a handful of SMS', async () => {
  const [customer, shop] = [await market().customer(), await market().shop()];
  const staff = [shop.owner, await market().member(shop.owner, 'supplier_staff')];
  const place = async (paymentMethod: 'cash' | 'upi' = 'cash') =>
    customer.person.attempt(
      api.placeOrder,
      await market().orderRequest(customer, shop, { paymentMethod }),
    );
  await place('upi');
  await market().advance(50 * MINUTE);
  const before = market().sms.sent.length;
  let cancelled = 0;
  for (let placed; cancelled < 20 && (placed = await place()).ok; cancelled++)
    await customer.person.call(api.cancelOrder, { id: placed.reply.id });
  expect(cancelled).toBe(4);

  for (const minutes of [1, 2, 2, 54]) await market().advance(minutes * MINUTE);
  for (const { phone } of staff) {
    const sent = market()
      .sms.sent.slice(before)
      .filter((sms) => sms.phone === phone);
    expect(sent.length).toBeOneOf([1, 2]);
  }
  expect(await place()).toMatchObject({
    refused: { code: 'limit_reached', cause: 'cancellations', limit: 5 },
  });
  await market().advance(MINUTE);
  expect((await place()).ok).toBe(true);
});

test('three unconfirmed claims reach the admin, and then it is cash only until one is settled', async () => {
  const [customer, shop, admin] = [
    await market().customer(),
    await market().shop(),
    await market().admin(),
  ];
  const byUpi = () => market().orderRequest(customer, shop, { paymentMethod: 'upi' });
  const ids = [];
  while (ids.length < 4) ids.push((await customer.person.call(api.placeOrder, await byUpi())).id);
  const claims = await Promise.all(
    ids.map((id) => customer.person.attempt(api.claimPayment, { id })),
  );
  expect(claims.filter(({ ok }) => !ok)).toMatchObject([
    { refused: { cause: 'unconfirmed_claims' } },
  ]);

  await market().advance(durations.payByUpi);
  const { items } = await admin.call(adminApi.findOrders, { concern: 'claim' });
  expect(items).toHaveLength(3);
  expect(await customer.person.refusal(api.placeOrder, await byUpi())).toMatchObject({
    cause: 'unconfirmed_claims',
    limit: 3,
  });
  expect((await market().order(customer, shop)).paymentMethod).toBe('cash');
  await shop.owner.call(api.confirmPayment, { id: items[0].id });
  expect((await customer.person.call(api.placeOrder, await byUpi())).paymentMethod).toBe('upi');
});
