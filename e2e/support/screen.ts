import type { Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** A tappable row or card, by any part of its text. */
export const row = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Both taps come before the screen can be drawn again. */
export const tapTwice = (control: Locator) =>
  control.evaluate((element: HTMLElement) => [element.click(), element.click()]);

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true }).last();
