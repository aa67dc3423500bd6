import { randomUUID } from 'node:crypto';
import { api, supplierSorts } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { requestDeletion } from '../../../test/support/deletion';
import { CONNAUGHT_PLACE, type TestCustomer, type TestShop } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const market = useServer();

/** Whether each sort lists the shop. */
async function findsIn({ person }: TestCustomer, shop: TestShop) {
  const pages = await Promise.all(
    supplierSorts.map((sort) => person.call(api.searchSuppliers, { ...CONNAUGHT_PLACE, sort })),
  );
  return [...new Set(pages.map(({ items }) => items.some(({ id }) => id === shop.id)))];
}

test('a blocked customer finds the supplier unavailable, can still rate it, and can be let back', async () => {
  const [shop, customer, other] = [
    await market().shop(),
    await market().customer(),
    await market().customer(),
  ];
  const { person } = customer;
  const { id, number } = await market().order(customer, shop, 'delivered');
  const request = await market().orderRequest(customer, shop);
  const block = await shop.owner.call(api.blockCustomer, { id });

  expect([await findsIn(customer, shop), await findsIn(other, shop)]).toEqual([[false], [true]]);
  expect((await person.refusal(api.getSupplier, { id: shop.id })).code).toBe('not_found');
  const refusals = [
    await person.refusal(api.quoteOrder, request),
    await person.refusal(api.placeOrder, request),
    await person.refusal(api.reorder, { id }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('supplier_unavailable'));
  await person.call(api.unhideSupplier, { id: shop.id });
  expect(await findsIn(customer, shop)).toEqual([false]);
  expect((await person.call(api.rateOrder, { id, stars: 1 })).stars).toBe(1);
  expect((await shop.owner.call(api.listBlockedCustomers)).items).toMatchObject([
    { name: 'Asha', orderNumber: number },
  ]);

  await shop.owner.call(api.unblockCustomer, { id: block.id });
  expect((await person.call(api.placeOrder, request)).status).toBe('placed');
});

test('a hidden supplier leaves only that customer’s searches, and is not told', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { person } = customer;
  await person.call(api.hideSupplier, { id: shop.id });
  expect(await findsIn(customer, shop)).toEqual([false]);
  expect((await person.call(api.getSupplier, { id: shop.id })).hidden).toBe(true);
  expect((await person.call(api.listHiddenSuppliers)).items).toMatchObject([{ id: shop.id }]);
  expect((await shop.owner.call(api.listBlockedCustomers)).items).toEqual([]);
  await person.call(api.unhideSupplier, { id: shop.id });
  expect(await findsIn(customer, shop)).toEqual([true]);
});

test('a suspended customer keeps their orders and deletion, and cannot order, chat, rate or report', async () => {
  const [shop, customer, admin] = [
    await market().shop(),
    await market().customer(),
    await market().admin(),
  ];
  const { person } = customer;
  const delivered = await market().order(customer, shop, 'delivered');
  const review = await person.call(api.rateOrder, { id: delivered.id, stars: 1 });
  const open = await market().order(customer, shop);
  const request = await market().orderRequest(customer, shop);
  const socket = await openSocket(person);
  await admin.call(adminApi.suspendCustomer, { id: person.id, reason: 'Prank orders' });

  const refusals = [
    await person.refusal(api.placeOrder, request),
    await person.refusal(api.rateOrder, { id: delivered.id, stars: 2 }),
    await person.refusal(api.reportReview, { id: review.id, reason: 'Fake' }),
    await socket.send('chat:send', { orderId: open.id, text: 'Hi', clientId: randomUUID() }),
  ];
  await socket.close();
  expect(refusals).toMatchObject(Array(4).fill({ code: 'account_suspended' }));
  expect((await person.call(api.getMe)).suspensionReason).toBe('Prank orders');
  expect((await person.call(api.cancelOrder, { id: open.id })).status).toBe('cancelled');
  expect((await admin.call(adminApi.listSuspendedCustomers)).items).toMatchObject([
    { id: person.id },
  ]);

  await admin.call(adminApi.reinstateCustomer, { id: person.id });
  expect((await person.call(api.placeOrder, request)).status).toBe('placed');
  await admin.call(adminApi.suspendCustomer, { id: person.id, reason: 'Again' });
  expect((await requestDeletion(person)).status).toBe('pending');
});

test('an admin who is removed is told', async () => {
  const [admin, other] = [await market().admin(), await market().person()];
  await admin.call(adminApi.inviteAdmin, { phone: other.phone });
  await market().join(other);
  await admin.call(adminApi.removeAdmin, { id: other.id });
  expect((await other.call(api.listNotifications)).items).toMatchObject([
    { kind: 'admin_removed' },
  ]);
});
