import { expect, type Page } from '@playwright/test';
import { button, field } from './screen';

export const otherThan = (code = '') => String((Number(code) + 1) % 10_000).padStart(4, '0');

export async function enterCode(driver: Page, code = ''): Promise<void> {
  await field(driver, 'Delivery code').fill(code);
  await button(driver, 'Confirm code').click();
}

/** Spends all five tries of a code, from the keypad. */
export async function lockOut(
  driver: Page,
  code?: string,
  ending = 'Locked after 5 wrong codes',
): Promise<void> {
  for (const left of ['5 tries', '4 tries', '3 tries', '2 tries', '1 try']) {
    await expect(driver.getByTestId('tries-left')).toHaveText(`${left} left`);
    await expect(field(driver, 'Delivery code')).toHaveValue('');
    await enterCode(driver, otherThan(code));
  }
  await expect(driver.getByTestId('code-result')).toContainText(ending);
}
