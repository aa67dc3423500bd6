import { api, HOUR, limits } from '@water/core';
import { expect, test } from './support';
import { fillCart, placeButton } from './support/customer';

test('a customer who keeps cancelling is told why they must wait, and can order after it', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  for (let cancelled = 0; cancelled < limits.cancellationsAnHour; cancelled++)
    await customer.person.call(api.cancelOrder, { id: (await market.order(customer, shop)).id });
  const phone = await openApp(customer.person);
  await fillCart(phone, shop);
  await placeButton(phone).click();
  await expect(phone.getByText('You can order again an hour after the last')).toBeVisible();

  await market.advance(HOUR);
  await placeButton(phone).click();
  await phone.waitForURL('**/order/*');
});
