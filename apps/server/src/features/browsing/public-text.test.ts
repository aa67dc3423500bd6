import { api, MINUTE, SECOND } from '@water/core';
import { expect, test } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { entryFor } from '../../../test/support/orders';
import { useServer } from '../../../test/support/server';

const market = useServer();

test('no phone but its care number reaches a customer in a supplier’s own words', async () => {
  const emptiesTerms = 'WhatsApp 9876543210, or ring 011-26000011';
  const shop = await market().shop({
    carePhone: '011 2600 0011',
    emptiesTerms,
    addressLine: '4 Panchkuian Road, ph 98765 43210',
    products: [{ brand: 'WhatsApp 9876543210' }],
  });
  const customer = await market().customer();
  const { person } = customer;
  const order = await market().order(customer, shop, 'delivered');
  const page = await person.call(api.getSupplier, shop);
  const replies = [
    await person.call(api.searchSuppliers, CONNAUGHT_PLACE),
    await person.call(api.quoteOrder, await market().orderRequest(customer, shop)),
    await person.call(api.reorder, { id: order.id }),
    await person.call(api.getInvoice, order),
    page,
    order,
  ];
  for (const reply of replies) {
    expect(JSON.stringify(reply)).toContain('WhatsApp ••••••••••');
    expect(JSON.stringify(reply)).not.toMatch(/98765 ?43210/);
  }
  expect(page.emptiesTerms).toContain('011-26000011');
  expect(await shop.owner.call(api.getShop)).toMatchObject({ emptiesTerms });
});

test('a card’s estimate follows the supplier’s record once there is one', async () => {
  const shop = await market().shop({ name: 'Slow Springs' });
  const customers = await Promise.all(Array.from({ length: 10 }, () => market().customer()));
  const estimate = async () =>
    (await customers[0].person.call(api.searchSuppliers, CONNAUGHT_PLACE)).items.find(
      ({ id }) => id === shop.id,
    )?.etaMinutes;
  const orders = [];
  for (const customer of customers)
    orders.push(await market().order(customer, shop, 'out_for_delivery'));
  await market().advance(30 * MINUTE + SECOND);
  for (const order of orders) {
    expect(await estimate()).toBe(15);
    await shop.driver.call(api.enterCode, entryFor(order));
    await market().advance(0);
  }
  expect(await estimate()).toBe(31);
});
