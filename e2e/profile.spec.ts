import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, expectAccessible, test } from './support';

test('the profile changes name, notifications and language, shows help and credits, and signs out', async ({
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
  await expect(phone.getByText(operator.grievanceContact)).toBeVisible();
  await press('Back');
  await press('Data credits');
  await expect(phone.getByText('GeoNames')).toBeVisible();
  await press('Back');

  await phone.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect.poll(() => driver.call(api.getMe)).toMatchObject({ language: 'hi' });
  await press('साइन आउट');
  await phone.getByRole('dialog').getByRole('button', { name: 'साइन आउट' }).click();
  await expect(phone).toHaveURL(/sign-in/);
});
