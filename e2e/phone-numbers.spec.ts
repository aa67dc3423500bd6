import { DAY, formatPhone } from '@water/core';
import { adminApi } from '@water/core/admin';
import { FIXED_SMS_CODE } from '../apps/server/src/modes/trial-config';
import { signIn } from '../apps/server/test/support/client';
import { newPhone } from '../apps/server/test/support/market';
import { expect, expectAccessible, type Page, test } from './support';

const press = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function enterCodeFor(page: Page, phone: string) {
  await page.getByLabel(/mobile number/i).fill(phone.slice(3));
  await press(page, 'Send code');
  await page.getByLabel('SMS code').fill(FIXED_SMS_CODE);
}

test('a long-unused account opens by its name, or makes way for a new one', async ({
  market,
  newDevice,
}) => {
  const [returning, gone] = [await market.customer(), await market.customer()];
  await market.advance(400 * DAY);

  const own = await newDevice();
  await own.goto('/app/');
  await enterCodeFor(own, returning.person.phone);
  const name = own.getByLabel('First name on the account');
  await name.fill('Usha');
  await press(own, 'Open my account');
  await expect(own.getByText('That is not the name on this account.')).toBeVisible();
  await expectAccessible(own);
  await name.fill('आशा');
  await press(own, 'Open my account');
  await expect(own).toHaveURL(/home/);

  const stranger = await newDevice();
  await stranger.goto('/app/');
  await enterCodeFor(stranger, gone.person.phone);
  await press(stranger, 'Start fresh');
  await expect(stranger.getByText('Start with an empty account?')).toBeVisible();
  await press(stranger, 'Start fresh');
  await expect(stranger.getByText('What should we call you?')).toBeVisible();
});

test('the back office asks a long-absent admin for their name', async ({ market, page }) => {
  const deputy = await market.person('Kiran Rao');
  await (await market.admin()).call(adminApi.inviteAdmin, { phone: deputy.phone });
  await market.join(deputy);
  await market.advance(91 * DAY);
  await page.goto('/office/');
  await enterCodeFor(page, deputy.phone);
  await press(page, 'Sign in');
  await page.getByLabel('First name on the account').fill('kiran');
  await press(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('I change my number from the profile', async ({ market, openApp }) => {
  const [person, phone] = [await market.person(), newPhone()];
  const app = await openApp(person, { path: '/profile' });
  await press(app, 'Change my number');
  await enterCodeFor(app, phone);
  await press(app, 'Use this number');
  await expect(app.getByText(formatPhone(phone), { exact: true })).toBeVisible();
  expect((await signIn(market.url, phone)).id).toBe(person.id);
});
