import { api } from '@water/core';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/support/server';

const market = useServer();

test('a reorder gives the old price, and falls back on the default when the old door is out of range', async () => {
  const shop = await market().shop({ products: [{ unitPricePaise: 85_50 }] });
  const customer = await market().customer();
  const { person, address: old } = customer;
  const { id } = await market().order(customer, shop, 'delivered');
  const current = await person.call(api.createAddress, { ...old, isDefault: true });
  await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 120_00 });
  expect(await person.call(api.reorder, { id })).toMatchObject({
    addressId: old.id,
    items: [{ unitPricePaise: 120_00, previousUnitPricePaise: 85_50 }],
  });

  await person.call(api.updateAddress, { id: old.id, lat: 28.85, lon: 77.09 });
  expect(await person.call(api.reorder, { id })).toMatchObject({
    addressId: current.id,
    previousAddressId: old.id,
  });
  expect((await person.refusal(api.reorder, { id, addressId: old.id })).code).toBe('out_of_range');
});
