import { api, durations, MINUTE, SECOND } from '@water/core';
import { TRIAL_ADMIN_PHONE } from '../apps/server/src/modes/trial-config';
import type { Market } from '../apps/server/test/support/market';
import { expect, newPhone, test } from './support';
import { button } from './support/screen';
import { signInToApp, signInToOffice } from './support/sign-in';

test.use({ smsLimits: true });

async function useUpCodes(market: Market, phone: string): Promise<void> {
  while ((await market.visitor.attempt(api.requestSmsCode, { phone })).ok)
    await market.advance(durations.smsResend + SECOND);
  await market.advance(MINUTE);
  expect((await market.visitor.refusal(api.requestSmsCode, { phone })).limit).toBe(5);
}

for (const [where, phone, signIn] of [
  ['the app', newPhone(), signInToApp],
  ['the back office', TRIAL_ADMIN_PHONE, signInToOffice],
] as const)
  test(`${where} signs in again in a new tab, though a stranger has used up the number's codes`, async ({
    market,
    page,
  }) => {
    await signIn(page, phone);
    await useUpCodes(market, phone);
    await signIn(await page.context().newPage(), phone);
  });

test('the app never says that a code was sent, or can be tried again, when it is not so', async ({
  market,
  page,
}) => {
  const phone = newPhone();
  await page.goto('/app/sign-in');
  await page.getByRole('textbox').fill(phone.slice(-10));
  await button(page, 'Send code').click();
  await button(page, 'Change number').click();
  await button(page, 'Send code').click();
  await expect(page.getByText('No new SMS was sent')).toBeVisible();

  for (let wrong = 0; wrong < 4; wrong++)
    await market.visitor.refusal(api.verifySmsCode, { phone, code: '000000' });
  await page.getByLabel('SMS code').fill('000000');
  await expect(page.getByText('that was its last try')).toBeVisible();
  await button(page, 'Change number').click();
  await button(page, 'Send code').click();
  await expect(page.getByText(/Wait \d+ seconds?/)).toBeVisible();
  await expect(page).toHaveURL(/sign-in/);
});

test("the dashboard shows timed work that is behind, and the day's SMS", async ({ page }) => {
  const behind = { job: 'apply order deadlines', lagSeconds: 720, failingRows: 1 };
  await page.route(`**${api.getHealth.path}`, async (route) => {
    const health = await (await route.fetch()).json();
    const codes = { ...health.smsToday.codes, allowance: 1 };
    const [timedWork, smsToday] = [
      { ...behind, behind: [behind] },
      { ...health.smsToday, codes },
    ];
    await route.fulfill({ json: { ...health, timedWork, smsToday } });
  });
  await signInToOffice(page, TRIAL_ADMIN_PHONE);
  await expect(
    page.getByText('“apply order deadlines” is 12 min late, with 1 failing'),
  ).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: '1 of 1 SMS today' })).toBeVisible();
  await expect(page.getByText('Order alerts: 0.')).toBeVisible();
});
