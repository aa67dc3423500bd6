import { api } from '@water/core';
import { Client } from '../apps/server/test/support/client';
import {
  CONNAUGHT_PLACE,
  expect,
  expectAccessible,
  geolocationOf,
  test,
  type Page,
} from './support';
import { enterCode, lockOut, otherThan } from './support/driver';
import { button, shown, tab } from './support/screen';
import { fillInSignIn } from './support/sign-in';

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a code and cash taken with no signal survive a restart and a forced sign-out, then are sent', async ({
  market,
  openWithSignal,
}) => {
  const shop = await market.shop();
  const customer = await market.customer({ floor: 4, landmark: 'Behind the temple' });
  const { id, deliveryCode } = await market.order(customer, shop, 'accepted');
  const [driver, signal] = await openWithSignal(shop.driver);
  await button(driver, 'Start Delivery').click();
  await expect(driver.getByTestId('sharing')).toHaveText(/Sharing your location/);
  await expectAccessible(driver);

  await signal.lose();
  await driver.goto(`/app/driver/order/${id}`);
  await expect(driver.getByTestId('offline-banner').last()).toBeVisible();
  await expect(shown(driver, 'sharing')).toContainText('Your location waits for signal');
  await expect(driver.getByText('Floor 4, no lift').last()).toBeVisible();
  await expect(driver.getByText('Landmark: Behind the temple').last()).toBeVisible();
  await expect(driver.getByTestId('amount-to-collect')).toHaveText('₹75');
  await button(driver, 'Enter Code').click();
  await enterCode(driver, otherThan(deliveryCode));
  await button(driver, 'Change the code').click();
  await enterCode(
    driver,
    deliveryCode?.replace(/\d/g, (digit) => `${'०१२३४५६७८९'[Number(digit)]} `),
  );
  await expect(driver.getByTestId('code-result')).toContainText('Saved, not confirmed');
  await expect(shown(driver, 'amount-to-collect')).toHaveText('₹75');
  await button(driver, 'Cash Collected').click();
  await expect(driver.getByTestId('task-card')).toContainText('₹75 taken in cash');
  await driver.goto(`/app/driver/order/${id}/code`);
  await expect(driver.getByTestId('code-result')).toContainText('Saved, not confirmed');
  await expect(driver.getByText('₹75 taken in cash')).toBeVisible();
  await expectAccessible(driver);
  await button(driver, 'Go to my tasks').click();
  await expect(driver.getByTestId('task-card')).toContainText(
    /₹75 taken in cash.*Saved, not confirmed/,
  );
  expect(await stored(driver)).toContain('entryId');
  await tab(driver, 'Profile').click();
  await button(driver, 'Sign out').click();
  await expect(driver.getByRole('dialog')).toContainText(/code.*not confirmed.*Cash.*not recorded/);
  await button(driver, 'Not now').click();

  const tokens = JSON.parse(await driver.evaluate(() => sessionStorage.tokens));
  await new Client(market.url, tokens).call(api.signOut);
  signal.regain();
  await driver.waitForURL('**/sign-in', { timeout: 40_000 });
  await fillInSignIn(driver, shop.driver.phone);
  await expect(driver.getByTestId('code-answer')).toContainText('Delivered');
  await expect
    .poll(() => customer.person.call(api.getOrder, { id }))
    .toMatchObject({
      status: 'delivered',
      paymentStatus: 'paid',
      codeAttempts: 0,
    });
  await expect(driver.getByTestId('sharing')).toHaveCount(0);
  await expect.poll(() => stored(driver)).not.toMatch(/entryId|Barakhamba|temple/);

  await driver.reload();
  await button(driver, 'Open').click();
  await expect(driver.getByText('Nothing to collect')).toBeVisible();
  await button(driver, 'Go to my tasks').click();
  await expect(driver.getByTestId('code-answer')).toHaveCount(0);
  await driver.getByRole('tab', { name: 'Done' }).click();
  await expect(driver.getByTestId('task-card')).toContainText(/Delivered.*Cash paid/);
});

test('a locked driver with no signal can enter the new code, and a guess at it costs nothing', async ({
  market,
  openWithSignal,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id, deliveryCode } = await market.order(customer, shop, 'out_for_delivery');
  const [driver, signal] = await openWithSignal(shop.driver);
  await button(driver, 'Enter Code').click();
  await lockOut(driver, deliveryCode);

  await signal.lose();
  await button(driver, 'Enter the new code').click();
  await enterCode(driver, deliveryCode);
  await expect(driver.getByTestId('code-result')).toContainText('Saved, not confirmed');
  signal.regain();
  await expect(button(driver, 'Chat')).toBeVisible();

  await signal.lose();
  const renewed = await customer.person.call(api.reissueCode, { id });
  await button(driver, 'Enter the new code').click();
  await expect(driver.getByText('Locked. Only a new code works')).toBeVisible();
  await enterCode(driver, renewed.deliveryCode);
  await expect(driver.getByTestId('code-result')).toContainText('Saved, not confirmed');
  signal.regain();
  await expect(driver.getByTestId('code-result')).toContainText('Delivered');
  await button(driver, 'Cash Collected').click();
  await expect
    .poll(() => shop.owner.call(api.getOrder, { id }))
    .toMatchObject({ paymentStatus: 'paid' });
});

test('refused location is explained and mended, for two orders at once; a lost order leaves the phone', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop();
  const [asha, bilal] = [
    await market.customer(),
    await market.customer({ name: 'Bilal', line: '9 Janpath' }),
  ];
  const first = await market.order(asha, shop, 'out_for_delivery', { paymentMethod: 'upi' });
  const second = await market.order(bilal, shop, 'out_for_delivery');
  const driver = await openApp(shop.driver, { at: null });
  await expect(driver.getByTestId('sharing')).toContainText('Your location is not being shared');

  await driver.context().grantPermissions(['geolocation']);
  await driver.context().setGeolocation(geolocationOf(CONNAUGHT_PLACE));
  await button(driver, 'Try again').click();
  for (const { id } of [first, second]) {
    await expect
      .poll(() => shop.owner.call(api.getTracking, { id }))
      .toMatchObject({ driver: CONNAUGHT_PLACE });
  }

  await expect(driver.getByTestId('task-card')).not.toContainText('₹');
  await driver.getByRole('button', { name: /^Go next/ }).click();
  await expect(driver.getByTestId('task-card')).toContainText('₹45');

  expect(await stored(driver)).toContain('Janpath');
  await button(driver, 'Enter Code').last().click();
  const colleague = await market.member(shop.owner, 'driver', 'Imran');
  await shop.owner.call(api.assignDriver, { id: second.id, driverId: colleague.id });
  await expect(driver.getByTestId('code-result')).toContainText('This order is not with you');
  await button(driver, 'Go to my tasks').click();
  await expect(driver.getByTestId('task-card')).toHaveCount(1);
  await expect.poll(() => stored(driver)).not.toContain('Janpath');

  await shop.owner.call(api.removeMember, { id: shop.driver.id });
  await driver.waitForURL(/\/home/);
  await expect.poll(() => stored(driver)).not.toContain('Barakhamba');
});
