import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { FIXED_SMS_CODE } from '../apps/server/src/modes/trial-config';
import { CONNECTION_ERRORS, expect, expectAccessible, test } from './support';
import { button, tab } from './support/screen';
import { loseNextReply } from './support/signal';

test.use({ smsLimits: true });

test('the profile changes name, notifications and language, shows help and credits, leaves a supplier and signs out', async ({
  market,
  openApp,
}) => {
  const { driver } = await market.shop();
  const operator = { operatorName: 'Jal Seva Pvt Ltd', grievanceContact: 'care@jalseva.example' };
  await (await market.admin()).call(adminApi.updateSettings, operator);
  const phone = await openApp(driver);
  const press = (name: string) => phone.getByRole('button', { name, exact: true }).click();
  await phone.goto('/app/driver/profile');
  await expect(phone.getByRole('heading', { name: 'Ravi Kumar' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Saved addresses' })).toHaveCount(0);
  await expectAccessible(phone);

  await press('Edit name');
  await phone.getByLabel('Your name').fill('Ravi Singh');
  await press('Save');
  await expect(phone.getByRole('heading', { name: 'Ravi Singh' })).toBeVisible();

  await press('Notification settings');
  await phone.getByRole('switch', { name: 'Chat messages' }).click();
  await expect
    .poll(() => driver.call(api.getMe))
    .toMatchObject({ notifyChat: false, notifyOrders: true });
  await expect(phone.getByRole('switch', { name: 'Chat messages' })).not.toBeChecked();
  await press('Back');

  await press('Help');
  await expect(phone.getByRole('button', { name: operator.grievanceContact })).toBeVisible();
  await press('Back');
  await press('Data credits');
  await expect(phone.getByText('GeoNames')).toBeVisible();
  await press('Back');

  await press('Leave this supplier');
  await press('Leave');
  await phone.waitForURL('**/home');
  expect(await driver.call(api.getMe)).toMatchObject({ role: 'customer', supplierId: null });
  await tab(phone, 'Profile').click();
  await expect(button(phone, 'Saved addresses')).toBeVisible();
  await expect(button(phone, 'Leave this supplier')).toHaveCount(0);

  await phone.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect.poll(() => driver.call(api.getMe)).toMatchObject({ language: 'hi' });
  await press('साइन आउट');
  await phone.getByRole('dialog').getByRole('button', { name: 'साइन आउट' }).click();
  await expect(phone).toHaveURL(/sign-in/);
});

test('signing up outlives a lost reply, Back, a restart and a lost signal', async ({
  page,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const sentTo = page.getByText('Sent by SMS to +91 98110 22334');
  await page.goto('/app/');
  await loseNextReply(page, api.requestSmsCode);
  await page.getByRole('textbox').fill('098110 22334');
  await button(page, 'Send code').click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await button(page, 'Send code').click();
  await expect(sentTo).toBeVisible();

  await page.reload();
  await expect(sentTo).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('textbox', { name: 'Mobile number' })).toHaveValue('9811022334');
  await page.goto('/app/');
  await expect(sentTo).toBeVisible();

  await page.context().setOffline(true);
  await page.getByLabel('SMS code').fill(FIXED_SMS_CODE);
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Verify').click();
  await page.waitForURL('**/name');
  expect(await page.evaluate(() => Object.keys(sessionStorage))).not.toContain('code-sent');
});
