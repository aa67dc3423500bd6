import { api } from '@water/core';
import { newCoupon } from '../apps/server/test/support/orders';
import { CONNECTION_ERRORS, expect, test } from './support';
import { addCans, CAN, placeButton } from './support/customer';
import { button, field, shown, tab } from './support/screen';

test('the bill and the way to pay are on the first screenful, and no choice is dropped', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop({ products: [{ inStock: 1 }] });
  const { person } = await market.customer({ floor: 5 });
  await newCoupon(market, { code: 'MONSOON', isPublic: true });
  const viewport = { width: 360, height: 740 };
  const phone = await openApp(person, { viewport, path: `/supplier/${shop.id}` });
  await addCans(phone, 1);
  const upi = phone.getByRole('radio', { name: 'UPI' });
  for (const part of [shown(phone, 'price-breakdown'), upi]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  await test.step('a restock frees the + button', async () => {
    await expect(button(phone, `More: ${CAN}`)).toBeDisabled();
    await shop.owner.call(api.updateProduct, { id: shop.product.id, inStock: 9 });
    await tab(phone, 'Orders').click();
    await tab(phone, 'Cart').click();
    await expect(button(phone, `More: ${CAN}`)).toBeEnabled();
  });

  await upi.click();
  await field(phone, 'Coupon code').fill('Code: monsoon\u200b');
  await expect(placeButton(phone)).toHaveCount(0);
  await phone.reload();
  await button(phone, 'Apply coupon').click();
  await expect(placeButton(phone)).toHaveAccessibleName('Place Order · ₹75');
  await expect(upi).toBeChecked();
});

test('after a lost reply the cart cannot be edited into a second order', async ({
  market,
  openWithSignal,
}) => {
  await market.shop();
  const { person } = await market.customer();
  const [phone, signal] = await openWithSignal(person);
  await phone.getByTestId('supplier-card').click();
  await addCans(phone, 1);
  await phone.route(
    '**/orders',
    async (route) => {
      await signal.lose();
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await placeButton(phone).click();
  await expect(phone.getByText('may or may not have gone through')).toBeVisible();
  await expect(button(phone, 'Change the order')).toHaveCount(0);

  await tab(phone, 'Home').click();
  await phone.getByTestId('supplier-card').click();
  await button(phone, `More: ${CAN}`).click();
  await expect(phone.getByRole('dialog')).toContainText('so that you do not order twice');
  await button(phone, 'Not now').click();
  signal.regain();
  await expect(shown(phone, 'order-status')).toHaveText('Placed', { timeout: 30_000 });
  expect((await person.call(api.listOrders)).items).toHaveLength(1);
  await phone.goto('/app/cart');
  await expect(phone.getByText('Your cart is empty')).toBeVisible();
});

test('a request that arrives after the order was changed and sent makes no second one', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const shop = await market.shop();
  const { person } = await market.customer();
  const phone = await openApp(person, { path: `/supplier/${shop.id}` });
  await addCans(phone, 1);
  await phone.route('**/orders', (route) => route.abort('connectionreset'), { times: 1 });
  const [late] = await Promise.all([phone.waitForRequest('**/orders'), placeButton(phone).click()]);
  await button(phone, 'Change the order').click();
  await button(phone, `More: ${CAN}`).click();
  await button(phone, 'Place Order · ₹85').click();
  await phone.waitForURL('**/order/*');

  const retryKey = late.headers()['idempotency-key'];
  const { code } = await person.refusal(api.placeOrder, { ...late.postDataJSON(), retryKey });
  expect(code).toBe('retry_key_reused');
  expect((await person.call(api.listOrders)).items).toMatchObject([{ totalPaise: 85_00 }]);
});

test('offline, the bill follows its lines, and addresses and invoices still show', async ({
  market,
  openWithSignal,
}) => {
  const shop = await market.shop();
  const customer = await market.customer({ floor: 2 });
  const { id } = await market.order(customer, shop, 'delivered');
  const [phone, signal] = await openWithSignal(customer.person, `/supplier/${shop.id}`);
  await addCans(phone, 1);
  await signal.lose();
  await button(phone, `More: ${CAN}`).click();
  await expect(phone.getByText('You can order when you are back online.')).toBeVisible();
  await expect(shown(phone, 'cart-lines')).toContainText('2 × ₹40');
  await expect(shown(phone, 'price-total')).toHaveText('₹105');
  await expect(placeButton(phone)).toHaveAccessibleName('Place Order');

  await phone.goto('/app/addresses');
  await expect(phone.getByTestId('address-card')).toContainText(customer.address.line);
  await phone.goto(`/app/invoice/${id}`);
  await expect(phone.getByTestId('invoice-facts')).toContainText('FY');
  await expect(shown(phone, 'price-total')).toHaveText('₹55');
});
