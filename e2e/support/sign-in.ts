import type { Page } from '@playwright/test';
import { FIXED_SMS_CODE } from '../../apps/server/src/modes/trial-config';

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
