import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/support/server';

const market = useServer();

test('an admin hands a supplier to a new owner, with a reason, and it trades throughout', async () => {
  const [shop, admin, customer] = [
    await market().shop(),
    await market().admin(),
    await market().customer(),
  ];
  const heir = await market().member(shop.owner, 'supplier_staff');
  const handing = { id: shop.id, ownerPhone: heir.phone, reason: 'Lost the SIM' };
  expect(await admin.refusal(adminApi.handOverSupplier, { ...handing, reason: ' ' })).toMatchObject(
    { field: 'reason' },
  );
  expect(
    await admin.refusal(adminApi.handOverSupplier, { ...handing, ownerPhone: shop.owner.phone }),
  ).toMatchObject({ field: 'ownerPhone' });

  expect(await admin.call(adminApi.handOverSupplier, handing)).toMatchObject({
    status: 'approved',
    owner: null,
    invitedOwnerPhone: heir.phone,
  });
  expect((await shop.owner.refusal(api.getShop)).status).toBe(403);
  expect((await market().order(customer, shop)).status).toBe('placed');
  expect((await market().join(heir)).user).toMatchObject({ isOwner: true, supplierId: shop.id });
  expect((await heir.call(api.listShopHistory)).items[0]).toMatchObject({
    kind: 'handed_over',
    reason: 'Lost the SIM',
  });
});
