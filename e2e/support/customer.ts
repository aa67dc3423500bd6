import { expect, type Page } from '@playwright/test';
import { button, shown } from './screen';

export const CAN = 'Bisleri 20 L can';

export const placeButton = (page: Page) => page.getByRole('button', { name: /^Place Order/ });

/** From the supplier's page to the cart. */
export async function addCans(page: Page, cans: number): Promise<void> {
  await button(page, `Add ${CAN}`).click();
  for (let added = 1; added < cans; added++) await button(page, `More: ${CAN}`).click();
  await page.getByRole('button', { name: /View cart/ }).click();
  await expect(placeButton(page)).toBeEnabled();
}

export async function fillCart(page: Page, shop: { id: string }, cans = 1): Promise<void> {
  await page.goto(`/app/supplier/${shop.id}`);
  await addCans(page, cans);
}

/** Returns the new order's id. */
export async function placeOrder(page: Page, method: 'cash' | 'upi' = 'cash'): Promise<string> {
  if (method === 'upi') await page.getByRole('radio', { name: /^UPI/ }).click();
  await placeButton(page).click();
  await page.waitForURL(method === 'upi' ? '**/order/*/pay' : '**/order/*');
  return /order\/([\w-]+)/.exec(page.url())?.[1] ?? '';
}

export async function readCode(page: Page): Promise<string> {
  await expect(shown(page, 'delivery-code')).toHaveText(/^\d{4}$/);
  return (await shown(page, 'delivery-code').textContent()) ?? '';
}

export async function applyCoupon(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Coupon code' }).fill(code);
  await button(page, 'Apply').click();
}
