import { expect, type Page } from '@playwright/test';
import { button } from './screen';

/** Gives the gallery picker a picture as large as a phone's camera takes. */
export async function photograph(page: Page, words: string): Promise<void> {
  const picture = await page.evaluate((text) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 2400 });
    const pen = Object.assign(canvas.getContext('2d')!, {
      fillStyle: 'ivory',
      font: '300px serif',
    });
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.strokeText(text, 300, 1200);
    return canvas.toDataURL('image/png').split(',')[1]!;
  }, words);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'From gallery').click(),
  ]);
  await chooser.setFiles({
    name: 'paper.png',
    mimeType: 'image/png',
    buffer: Buffer.from(picture, 'base64'),
  });
  await expect(page.getByText('It is sent when you tap Save')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo of the/ })).toHaveJSProperty(
    'naturalWidth',
    1800,
  );
}
