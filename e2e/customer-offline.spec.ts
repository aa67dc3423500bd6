import { api, type Order } from '@water/core';
import { findCodeLeaks } from '../apps/server/test/support/code-leaks';
import { enterWrongCodes, entryFor } from '../apps/server/test/support/orders';
import { expect, expectAccessible, test, type Page } from './support';
import { fillCart, placeButton, placeOrder, readCode } from './support/customer';
import { button, shown } from './support/screen';

// On the web, local storage holds the caches and session storage stands in for the keychain.
const caches = (page: Page) => page.evaluate(() => ({ ...localStorage }));
const keychain = (page: Page) => page.evaluate(() => Object.values<string>(sessionStorage).join());
const holds = ({ id, codeVersion, deliveryCode }: Order) =>
  `${id}.${codeVersion}":"${deliveryCode}`;

test('offline, a cold start shows the history, ordering waits, and all recovers by itself', async ({
  market,
  openWithSignal,
}) => {
  const shop = await market.shop();
  const customer = await market.customer();
  const past = await market.order(customer, shop, 'delivered');
  const [phone, signal] = await openWithSignal(customer.person);
  await fillCart(phone, shop, 2);
  await expect.poll(async () => JSON.stringify(await caches(phone))).toContain(past.id);

  await signal.lose();
  await phone.goto('/app/history');
  await expect(shown(phone, 'offline-banner')).toContainText('Offline');
  await expect(phone.getByTestId('order-card')).toContainText(`Order #${past.number}`);
  await expect(button(phone, 'Reorder')).toBeDisabled();
  await phone.getByRole('button', { name: /Delivered/ }).click();
  await expect(shown(phone, 'price-total')).toHaveText('₹45');
  await button(phone, 'Back').click();
  await phone.getByRole('tab', { name: /Cart/ }).click();
  await expect(phone.getByTestId('cart-lines')).toContainText('2 × ₹40');
  await expect(phone.getByText('You can order when you are back online.')).toBeVisible();
  await expect(placeButton(phone)).toBeDisabled();
  await expectAccessible(phone);

  signal.regain();
  await expect(placeButton(phone)).toBeEnabled();
  await expect(phone.getByTestId('offline-banner')).toHaveCount(0);
  await placeOrder(phone);
});

test('the code shows on another phone and after an offline restart, is in no cache, and is wiped on delivery', async ({
  market,
  openApp,
  openWithSignal,
}) => {
  const shop = await market.shop();
  const customer = await market.customer();
  const first = await market.order(customer, shop, 'out_for_delivery');
  const second = await market.order(customer, shop, 'out_for_delivery');
  await market.order(customer, shop);
  // One after the other: a number has one good SMS code at a time.
  const [phone, signal] = await openWithSignal(customer.person);
  const otherPhone = await openApp(customer.person);
  const screen = `/app/order/${first.id}`;

  await otherPhone.goto(screen);
  expect(await readCode(otherPhone)).toBe(first.deliveryCode);
  await enterWrongCodes(shop.driver, first, 2);
  await expect(otherPhone.getByTestId('wrong-entries')).toContainText('entered 2 wrong codes');
  await expectAccessible(otherPhone);
  await enterWrongCodes(shop.driver, first, 3);
  await expect(otherPhone.getByTestId('code-card')).toContainText('2 new codes left');
  await expect(otherPhone.getByTestId('delivery-code')).toHaveCount(0);
  await expectAccessible(otherPhone);
  await button(otherPhone, 'Get a new code').click();
  const newCode = await readCode(otherPhone);
  const renewed = await customer.person.call(api.getOrder, { id: first.id });
  expect(renewed).toMatchObject({ codeVersion: 2, deliveryCode: newCode });

  // This phone has never opened the order.
  await expect.poll(() => keychain(phone)).toContain(holds(renewed));
  expect(await keychain(phone)).not.toContain(holds(first));
  await signal.lose();
  await phone.goto(screen);
  await expect(shown(phone, 'offline-banner')).toBeVisible();
  expect(await readCode(phone)).toBe(newCode);
  await expect(phone.getByText('Keep ₹45 ready for the driver')).toBeVisible();

  // Of three open orders, Home leads to one that is on its way, not to the newest.
  await phone.goto('/app/');
  await button(phone, /^Your water is on its way/).click();
  expect([newCode, second.deliveryCode]).toContain(await readCode(phone));

  const codes = [newCode, second.deliveryCode ?? ''];
  for (const device of [phone, otherPhone]) {
    expect(JSON.stringify(await caches(device))).toContain(first.id);
    expect(findCodeLeaks(await caches(device), codes)).toEqual([]);
  }
  await otherPhone.evaluate((leak) => localStorage.setItem('planted', leak), JSON.stringify(codes));
  expect(findCodeLeaks(await caches(otherPhone), codes)).toEqual(['planted']);

  await phone.goto('about:blank');
  await shop.driver.call(api.enterCode, entryFor(renewed));
  signal.regain();
  await phone.goto('/app/');
  await phone.waitForURL(`**${screen}/rate`);
  await expect.poll(() => keychain(phone)).not.toContain(first.id);
  expect(await keychain(phone)).toContain(holds(second));

  // Were the first order asked about again, it would come before the second.
  await button(phone, 'Not now').click();
  await phone.goto('/app/');
  await shop.driver.call(api.enterCode, entryFor(second));
  await phone.waitForURL(`**/order/${second.id}/rate`);
  await button(phone, 'Not now').click();
  await phone.waitForURL('**/home');
});
