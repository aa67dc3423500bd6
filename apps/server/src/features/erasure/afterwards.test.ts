import { api, ERASED_MARK } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { eraseAtOnce } from '../../../test/support/deletion';
import { photo } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const market = useServer();
const everything = async () => JSON.stringify(await market().dump());

test('a credit confirmed after the erasure opens its refund, and brings no UPI reference back', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { id, totalPaise } = await market().order(customer, shop, 'placed', {
    paymentMethod: 'upi',
  });
  const utr = '407712345678';
  await customer.person.call(api.claimPayment, { id, utr });
  await eraseAtOnce(market(), customer.person);

  expect(await shop.owner.call(api.confirmPayment, { id, utr })).toMatchObject({
    paymentStatus: 'paid',
    refund: { status: 'due', amountPaise: totalPaise },
  });
  expect(await everything()).not.toContain(utr);
});

test('the supplier and driver of a past order are told to fetch it again', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { id } = await market().order(customer, shop, 'delivered');
  const sockets = await Promise.all([shop.owner, shop.driver].map(openSocket));
  await eraseAtOnce(market(), customer.person);
  for (const socket of sockets) expect(await socket.next('order:changed')).toEqual({ orderId: id });
});

test('what an admin wrote as a customer is not kept in the audit log', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { id } = await market().order(customer, shop, 'delivered');
  const { person } = customer;
  await (await market().admin()).call(adminApi.inviteAdmin, { phone: person.phone });
  await market().join(person);
  await person.call(api.rateOrder, { id, stars: 4, text: 'Came up to flat 9C' });

  await eraseAtOnce(market(), person);
  expect(await everything()).not.toContain('flat 9C');
});

test('a supplier that lost its owner says so until a new owner has had it reinstated', async () => {
  const [shop, admin, heir] = [
    await market().shop(),
    await market().admin(),
    await market().person(),
  ];
  const { id } = shop;
  await eraseAtOnce(market(), shop.owner);
  expect(await admin.call(adminApi.getSupplierFile, { id })).toMatchObject({
    status: 'suspended',
    ownerErased: true,
    owner: null,
  });

  await admin.call(adminApi.inviteOwner, { id, ownerPhone: heir.phone });
  await market().join(heir);
  await heir.call(api.updateShop, { carePhone: heir.phone });
  await heir.call(api.uploadDocument, { kind: 'licence', upload: photo });
  await admin.call(adminApi.approveChanges, { id, checks: ['licence'] });
  expect(await admin.call(adminApi.approveSupplier, { id, checks: ['licence'] })).toMatchObject({
    status: 'approved',
    ownerErased: false,
  });
});

test('one that was never approved is a draft again, with nothing to reinstate', async () => {
  const [{ id, owner }, admin] = [await market().draftShop(), await market().admin()];
  await owner.call(api.submitShop);
  await eraseAtOnce(market(), owner);
  expect(await admin.call(adminApi.getSupplierFile, { id })).toMatchObject({
    status: 'draft',
    ownerErased: true,
  });
});

test('a reason that others still look for says that it was erased', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const staff = await market().member(shop.owner, 'supplier_staff');
  const { id } = await market().order(customer, shop);
  await staff.call(api.rejectOrder, { id, reason: 'No cans left' });
  await eraseAtOnce(market(), staff);
  expect((await customer.person.call(api.getOrder, { id })).cancelReason).toBe(ERASED_MARK);
});
