import { api } from '@water/core';
import { CONNAUGHT_PLACE, CONNECTION_ERRORS, expect, expectAccessible, test } from './support';
import { addCans, CAN, fillCart, placeButton, placeOrder } from './support/customer';
import { cardOf } from './support/home';
import { button, field, shown, tab, tapTwice } from './support/screen';
import { loseNextReply } from './support/signal';

const OFFICE = { label: 'Office', line: '3 Janpath', ...CONNAUGHT_PLACE, floor: 3, hasLift: false };

test('a place picked on Home is where the supplier’s page and the cart deliver', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop({ serviceRadiusKm: 15 });
  const { person } = await market.customer({ floor: 5 });
  const phone = await openApp(person, { path: '/place' });
  await phone.getByRole('textbox').fill('Patel Nagar');
  await button(phone, /Patel Nagar/)
    .first()
    .click();
  await expect(phone.getByTestId('can-total')).toHaveText('₹45');
  await cardOf(phone, shop.name).click();
  await expect(shown(phone, 'deliver-to')).toContainText(/Ground floor.*Patel Nagar/);
  await button(phone, `Add ${CAN}`).click();
  await button(phone, 'View cart').click();
  await phone.waitForURL('**/cart');
  await phone.reload();
  await expect(shown(phone, 'deliver-to')).toContainText('Patel Nagar');
  await expect(shown(phone, 'price-total')).toHaveText('₹45');
  await expect(placeButton(phone)).toHaveCount(0);
  await expectAccessible(phone);

  await button(phone, 'Add an address').click();
  await button(phone, 'Confirm pin').click();
  await expect(field(phone, 'Save as')).toHaveValue(/Patel Nagar/);
  await phone.getByRole('textbox', { name: 'Address', exact: true }).fill('7/12, Patel Nagar');
  await field(phone, 'Floor').fill('0');
  await tapTwice(button(phone, 'Save address'));
  const order = await person.call(api.getOrder, { id: await placeOrder(phone) });
  expect(order).toMatchObject({
    totalPaise: 45_00,
    addressSnapshot: { line: '7/12, Patel Nagar' },
  });
  const { items } = await person.call(api.listAddresses);
  expect(items).toMatchObject([{ isDefault: false }, { label: 'Home', isDefault: true }]);
});

test('the default follows the account, and a second device’s changes reach the cart', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop();
  const { person, address: home } = await market.customer();
  const office = await person.call(api.createAddress, OFFICE);
  const phone = await openApp(person, { path: `/supplier/${shop.id}` });
  await addCans(phone, 1);
  await expect(shown(phone, 'deliver-to')).toContainText('Home');

  const tablet = await openApp(person, { path: '/addresses' });
  await button(tablet, 'Make default').click();
  await expect(shown(phone, 'deliver-to')).toContainText('Office');
  await expect(placeButton(phone)).toHaveAccessibleName('Place Order · ₹65');

  await button(tablet, 'Edit Office').click();
  await field(tablet, 'Landmark').fill('Blue gate');
  await person.call(api.updateAddress, { id: office.id, floor: 4 });
  await button(tablet, 'Save address').click();
  await expect(shown(tablet, 'toast')).toContainText('Address saved');
  expect((await person.call(api.listAddresses)).items[0]).toMatchObject({
    floor: 4,
    landmark: 'Blue gate',
  });

  await shown(phone, 'deliver-to').click();
  await phone.getByRole('radio', { name: /^Home/ }).click();
  await person.call(api.deleteAddress, home);
  await expect(phone.getByText('The address that you chose has been deleted')).toBeVisible();
  await expect(placeButton(phone)).toHaveAccessibleName('Place Order · ₹75');
});

test('an address whose deletion lost its reply leaves the list', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const { person, address } = await market.customer();
  const phone = await openApp(person, { path: '/addresses' });
  await loseNextReply(phone, { ...api.deleteAddress, path: `/me/addresses/${address.id}` });
  await button(phone, 'Delete Home').click();
  await button(phone, 'Delete').click();
  await expect(phone.getByText('No saved address yet')).toBeVisible();
});

test('Reorder names a price rise, keeps the cart and the address, and opens on its notice', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop({ products: [{ brand: 'Kinley', unitPricePaise: 85_50 }, {}] });
  const customer = await market.customer();
  const { person, address: old } = customer;
  await market.order(customer, shop, 'delivered');
  await person.call(api.createAddress, { ...OFFICE, isDefault: true });
  await person.call(api.updateAddress, { id: old.id, lat: 28.85, lon: 77.09 });
  await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 120_00 });
  const phone = await openApp(person, { viewport: { width: 320, height: 568 } });
  await fillCart(phone, shop, 2);
  await field(phone, 'Coupon code').scrollIntoViewIfNeeded();

  await tab(phone, 'Orders').click();
  await tapTwice(button(phone, 'Reorder'));
  const notice = shown(phone, 'shortfall');
  await expect(notice).toContainText('Kinley 20 L can was ₹85.50 and is now ₹120.');
  await expect(notice).toContainText('That order went to Home.');
  await expect(phone.getByText('Not quite the same as last time')).toBeInViewport();
  await expect(shown(phone, 'cart-lines')).toContainText(/1 × ₹120.*2 × ₹40/);
  await expect(shown(phone, 'deliver-to')).toContainText('Office');
  await expect(placeButton(phone)).toBeEnabled();
  await button(phone, 'Deliver to Home').click();
  await expect(shown(phone, 'checkout-problem')).toContainText('does not deliver to this address');
});
