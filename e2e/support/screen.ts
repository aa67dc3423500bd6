import type { Page } from '@playwright/test';

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** A tappable row or card, by any part of its text. */
export const row = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
