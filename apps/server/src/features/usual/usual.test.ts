import { api, DAY } from '@water/core';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/support/server';

const market = useServer();

test('my usual is the basket that came most often, at today’s price', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { person, address } = customer;
  const usual = async () => (await person.call(api.getUsual, { addressId: address.id })).usual;
  const cans = (qty: number) => ({ items: [{ productId: shop.product.id, qty }] });
  await market().order(customer, shop, 'accepted', cans(9));
  expect(await usual()).toBeNull();

  await market().order(customer, shop, 'delivered', cans(2));
  const last = await market().order(customer, shop, 'delivered', cans(2));
  const odd = await market().order(customer, shop, 'delivered', cans(5));
  expect(await usual()).toMatchObject({
    orderId: last.id,
    totalPaise: last.totalPaise,
    risePaise: 0,
  });
  const totalPaise = 2 * last.totalPaise + odd.totalPaise;
  expect(await person.call(api.getMonth)).toEqual({ orders: 3, cans: 9, totalPaise });

  await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 45_00 });
  expect(await usual()).toMatchObject({ totalPaise: last.totalPaise + 10_00, risePaise: 10_00 });
  await shop.owner.call(api.updateShop, { isOpen: false });
  expect(await usual()).toMatchObject({ totalPaise: null, refusal: 'supplier_closed' });
  await market().advance(31 * DAY);
  expect(await person.call(api.getMonth)).toEqual({ orders: 0, cans: 0, totalPaise: 0 });
});
