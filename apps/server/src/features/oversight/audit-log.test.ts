import { api, formatPhone } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { newCoupon } from '../../../test/support/orders';
import { useServer } from '../../../test/support/server';

const market = useServer();

async function logged(target?: string) {
  const { items } = await (await market().admin()).call(adminApi.listAudit, { target });
  return items.map(({ says, subject }) => `${says}: ${subject?.name}`);
}

test('the log tells a reinstatement from an approval, and finds what its rows show', async () => {
  const [admin, shop] = [await market().admin(), await market().shop({ name: 'Ganga Jal' })];
  const customer = await market().customer();
  const order = await market().order(customer, shop, 'delivered');
  const review = await customer.person.call(api.rateOrder, { id: order.id, stars: 1, text: 'No' });
  await admin.call(adminApi.hideReview, { id: review.id, reason: 'Abuse' });
  const stuck = await market().order(customer, shop, 'accepted');
  await admin.call(api.failOrder, { id: stuck.id, reason: 'Flood' });
  await admin.call(adminApi.suspendSupplier, { id: shop.id, reason: 'Checks' });
  await admin.call(adminApi.approveSupplier, { id: shop.id, checks: ['licence'] });
  await newCoupon(market(), { code: 'WINTER15' });

  expect(await logged('ganga')).toEqual(
    ['Reinstate', 'Suspend', 'Approve', 'Create'].map((verb) => `${verb} supplier: Ganga Jal`),
  );
  expect(await logged(' winter15')).toEqual(['Create coupon: WINTER15']);
  expect(await logged(`#${stuck.number}`)).toEqual([`Fail order: #${stuck.number}`]);
  expect(await logged(String(order.number))).toEqual([`Hide review: Review of #${order.number}`]);
});

test('an invited admin is named before and after accepting, and on removal', async () => {
  const [admin, colleague] = [await market().admin(), await market().person('Meera Nair')];
  const number = formatPhone(colleague.phone);
  await admin.call(adminApi.inviteAdmin, { phone: colleague.phone });
  expect(await logged(number)).toEqual([`Invite admin: ${number}`]);
  await market().join(colleague);
  await admin.call(adminApi.removeAdmin, { id: colleague.id });
  expect(await logged(number)).toEqual([
    `Remove admin: Meera Nair, ${number}`,
    `Invite admin: Meera Nair, ${number}`,
  ]);
});

test('history shows withdrawn changes, and a nameless admin’s number to admins alone', async () => {
  const [admin, { id, owner }] = [await market().admin(), await market().shop()];
  await market().services.db.execute(`update users set name = '' where role = 'admin'`);
  await owner.call(api.updateShop, { serviceRadiusKm: 8 });
  await owner.call(api.withdrawChanges);
  await owner.call(api.updateShop, { serviceRadiusKm: 8 });
  await owner.call(api.updateShop, { serviceRadiusKm: 5 });
  const { items } = await admin.call(adminApi.listSupplierHistory, { id });
  expect(items.filter(({ kind }) => kind === 'changes_withdrawn')).toHaveLength(2);
  expect(items.find(({ kind }) => kind === 'approved')?.actorName).toBe(admin.phone);
  expect(JSON.stringify(await owner.call(api.listShopHistory))).not.toContain(admin.phone);
});

test('an order is found by its invoice number, however that is typed', async () => {
  const [admin, shop] = [await market().admin(), await market().shop()];
  const { id, invoiceNumber } = await market().order(await market().customer(), shop, 'delivered');
  const number = invoiceNumber!;
  for (const q of [number, number.replace('-', '').toLowerCase(), number.replace(/-0+/, ' ')])
    expect((await admin.call(adminApi.findOrders, { q, supplierId: shop.id })).items).toMatchObject(
      [{ id }],
    );
});
