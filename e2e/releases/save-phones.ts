// Saves what this version's app leaves on a customer's and a driver's phone. Run once for each release:
//   npm run build:web && npx playwright test -c e2e/releases
import { writeFile } from 'node:fs/promises';
import { api } from '@water/core';
import app from '../../apps/mobile/package.json' with { type: 'json' };
import { expect, test, type Page } from '../support';
import { fillCart, placeButton } from '../support/customer';
import { enterCode, otherThan } from '../support/driver';
import { button } from '../support/screen';
import { loseNextReply } from '../support/signal';

// On the web, session storage stands in for the keychain.
const storageOf = (page: Page) =>
  page.evaluate(() => ({ plain: { ...localStorage }, keychain: { ...sessionStorage } }));

test('save the phones', async ({ market, openWithSignal }) => {
  const shop = await market.shop();
  const customer = await market.customer({ floor: 2, landmark: 'मंदिर के पीछे' });
  await market.order(customer, shop, 'delivered');
  const refunded = await market.order(customer, shop, 'accepted', { paymentMethod: 'upi' });
  await shop.owner.call(api.failOrder, { id: refunded.id, reason: 'गाड़ी खराब' });
  const order = await market.order(customer, shop, 'out_for_delivery');

  const [phone, customerSignal] = await openWithSignal(customer.person);
  await expect(phone.getByText(shop.name).first()).toBeVisible();
  await fillCart(phone, shop, 2);
  await loseNextReply(phone, api.placeOrder);
  await phone.route('**/orders/by-key', (route) => route.abort('internetdisconnected'));
  await placeButton(phone).click();
  await customerSignal.lose();
  await expect.poll(async () => JSON.stringify(await storageOf(phone))).toContain('retryKey');

  const [driver, driverSignal] = await openWithSignal(shop.driver);
  await button(driver, 'Enter Code').click();
  await enterCode(driver, otherThan(order.deliveryCode));
  await expect(driver.getByTestId('tries-left')).toHaveText('4 tries left');
  await driverSignal.lose();
  await enterCode(driver, order.deliveryCode);
  await button(driver, 'Cash Collected').click();
  await expect(driver.getByText(/taken in cash/).last()).toBeVisible();
  await driver.waitForFunction(() =>
    Object.entries(localStorage).some(([key, text]) => key.endsWith('.pings') && text !== '[]'),
  );

  const phones = { customer: await storageOf(phone), driver: await storageOf(driver) };
  await writeFile(
    new URL(`../../apps/mobile/test/releases/${app.version}.json`, import.meta.url),
    JSON.stringify(phones).replace(/eyJ[\w.-]+/g, 'token'),
  );
});
