import type { Page } from '@playwright/test';
import { api } from '@water/core';
import { FIXED_SMS_CODE } from '../../apps/server/src/modes/trial-config';
import type { Person } from '../../apps/server/test/support/client';

/** Wipes the device, then stores these items as the app or the back office would have. */
export async function plantStorage(
  page: Page,
  items: { session?: Record<string, unknown>; local?: Record<string, string> },
): Promise<void> {
  await page.goto(api.getLiveness.path);
  await page.evaluate(({ session = {}, local = {} }) => {
    sessionStorage.clear();
    localStorage.clear();
    for (const [key, value] of Object.entries(session))
      sessionStorage.setItem(key, JSON.stringify(value));
    for (const [key, value] of Object.entries(local)) localStorage.setItem(key, value);
  }, items);
}

/** Opens a link of the app with the person's sign-in already on the device. */
export async function openSignedIn(page: Page, { user, tokens }: Person, path = '/') {
  await plantStorage(page, { session: { user, tokens } });
  await page.goto(`/app${path}`);
  if (path === '/') await page.waitForURL(/\/app\/\w/);
}

/** Ends on the role's home, or on the name screen for a new number. Works in either language. */
export async function signInToApp(page: Page, phone: string): Promise<void> {
  await page.goto('/app/sign-in');
  await fillInSignIn(page, phone);
}

/** The same, from a sign-in screen that is already showing. */
export async function fillInSignIn(page: Page, phone: string): Promise<void> {
  await page.getByRole('textbox').fill(phone.slice(-10));
  await page.keyboard.press('Enter');
  await page.getByTestId('otp-input-hidden').fill(FIXED_SMS_CODE);
  await page.waitForURL(/\/app\/(?!sign-in|verify)\w/);
}

export async function signInToOffice(page: Page, phone: string): Promise<void> {
  await page.goto('/office/');
  await page.getByRole('textbox', { name: /phone|mobile/i }).fill(phone);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: /code/i }).fill(FIXED_SMS_CODE);
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: /waiting for you/i }).waitFor();
}
