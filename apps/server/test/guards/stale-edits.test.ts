import { randomUUID } from 'node:crypto';
import { api, everyDay } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { CONNAUGHT_PLACE, newPhone } from '../support/market';
import { atOnce, newCoupon } from '../support/orders';
import { useServer } from '../support/server';

const market = useServer();

test('an edit of a field that has changed since is refused with its value, and changes nothing', async () => {
  const [admin, { owner, product }] = [await market().admin(), await market().shop()];
  const code = await newCoupon(market());
  const { person: customer, address } = await market().customer();
  const cases = [
    [customer, api.updateAddress, { id: address.id }, 'floor'],
    [admin, adminApi.updateSettings, {}, 'platformFeePaise'],
    [admin, adminApi.updateCoupon, { code }, 'minOrderPaise'],
    [owner, api.updateShop, {}, 'floorRatePaise'],
    [owner, api.updateShop, {}, 'serviceRadiusKm'],
    [owner, api.updateProduct, { id: product.id }, 'unitPricePaise'],
  ] as const;
  for (const [person, endpoint, key, field] of cases) {
    const edit = (value: number, was: number) => ({
      ...key,
      [field]: value,
      was: { [field]: was },
    });
    await person.call(endpoint, { ...key, [field]: 7 });
    expect(await person.refusal(endpoint, edit(9, 3))).toMatchObject({
      status: 409,
      code: 'edit_conflict',
      conflicts: { [field]: 7 },
    });
    await person.call(endpoint, edit(9, 7));
    await person.call(endpoint, edit(9, 7));
    expect((await person.refusal(endpoint, edit(8, 7))).conflicts).toEqual({ [field]: 9 });
  }
});

test('two people who edit different days both keep their hours', async () => {
  const { owner } = await market().shop();
  const [allDay, morning] = [
    { open: '00:00', close: '00:00' },
    { open: '06:00', close: '12:00' },
  ];
  const opened = everyDay(allDay);
  const was = Object.fromEntries(Object.keys(opened).map((day) => [`hours.${day}`, [allDay]]));
  await owner.call(api.updateShop, { hours: { ...opened, sun: [] }, was });
  const { hours } = await owner.call(api.updateShop, { hours: { ...opened, mon: [morning] }, was });
  expect(hours).toEqual({ ...opened, sun: [], mon: [morning] });
  const late = await owner.refusal(api.updateShop, { hours: { ...opened, sun: [morning] }, was });
  expect(late.conflicts).toEqual({ 'hours.sun': [] });
});

test('a stock edit that is sent again is not mistaken for a colleague’s', async () => {
  const { owner, product } = await market().shop({ products: [{ inStock: 29 }] });
  const edit = { id: product.id, inStock: 100, expectedInStock: 29 };
  await owner.call(api.updateProduct, edit);
  expect(await owner.call(api.updateProduct, edit)).toMatchObject({ inStock: 100 });
});

test('a supplier is made once, whether sent at once, again or with corrections', async () => {
  const admin = await market().admin();
  const site = { name: 'Twin Springs', ...CONNAUGHT_PLACE, serviceRadiusKm: 3 };
  const plain = { ...site, ownerPhone: newPhone() };
  const made = await atOnce(4, () => admin.call(adminApi.createSupplier, plain));
  expect(new Set(made.map(({ id }) => id)).size).toBe(1);

  const draft = { ...site, ownerPhone: newPhone(), draftId: randomUUID() };
  await admin.call(adminApi.createSupplier, draft);
  const corrected = { ...draft, name: 'Twin Springs II', ownerPhone: newPhone() };
  expect(await admin.call(adminApi.createSupplier, corrected)).toMatchObject({
    id: draft.draftId,
    name: corrected.name,
    invitedOwnerPhone: corrected.ownerPhone,
  });
  expect((await admin.call(adminApi.listSuppliers, { q: 'twin' })).items).toHaveLength(2);
});
