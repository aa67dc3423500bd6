import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/support/server';

const market = useServer();

test('the link leads only once an admin has ticked it, and for that UPI id alone', async () => {
  const [{ id, owner }, { person }] = await Promise.all([market().shop(), market().customer()]);
  const admin = await market().admin();
  const leads = async () => (await person.call(api.getSupplier, { id })).upiLinkWorks;
  expect(await leads()).toBe(false);
  await admin.call(adminApi.setUpiLink, { id, works: true });
  await owner.call(api.updateShop, { upiId: 'another@okbank' });
  expect(await leads()).toBe(true);
  await admin.call(adminApi.approveChanges, { id, checks: [] });
  expect(await leads()).toBe(false);
});
