import { expect, type Page } from '@playwright/test';

interface Answers {
  /** Part of the label of a checkbox or radio button. */
  choose?: string;
  reason?: string;
  type?: Record<string, string>;
}

/** Presses one of the back office's action buttons, answers its dialog and confirms. */
export async function actInOffice(
  office: Page,
  action: string,
  { choose, reason, type }: Answers = {},
): Promise<void> {
  await office.getByRole('button', { name: action, exact: true }).click();
  const dialog = office.getByRole('dialog');
  if (choose) await dialog.getByLabel(choose).check();
  for (const [label, text] of Object.entries({ ...type, ...(reason && { Reason: reason }) })) {
    await dialog.getByRole('textbox', { name: label }).fill(text);
  }
  await dialog.getByRole('button', { name: action, exact: true }).click();
  await expect(dialog).toBeHidden();
}
