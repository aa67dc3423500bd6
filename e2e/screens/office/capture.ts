import { type Page, test } from '../../support';
import { isApi } from '../../support/api-calls';
import { saveSheets, wanted } from '../contact-sheets';
import type { Shot, Size } from '../shoot';
import { arrangeOffice, emptyPages, type OfficePage, openAfresh, visit } from './table';

const SIZES = { desktop: { width: 1280, height: 800 }, phone: { width: 320, height: 568 } };

const troubles: Record<string, (page: Page, link: string) => Promise<void>> = {
  async offline(page) {
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Refresh' }).click();
    await page.getByRole('button', { name: 'Try again' }).first().waitFor();
  },
  async loading(page, link) {
    await page.route(isApi, () => undefined);
    await openAfresh(page, link);
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  },
  async error(page, link) {
    await page.route(isApi, (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
    await openAfresh(page, link);
    await page.getByRole('button', { name: 'Try again' }).first().waitFor();
  },
};

async function shoot(page: Page, caption: string, size: Size): Promise<Shot> {
  await page.waitForTimeout(300);
  const fullPage = (await page.getByRole('dialog').count()) === 0;
  const height = fullPage ? await page.evaluate(() => document.body.scrollHeight) : size.height;
  return { caption, ...size, height, png: await page.screenshot({ fullPage }) };
}

for (const [device, size] of Object.entries(SIZES)) {
  test(`office on a ${device}`, async ({ market, openOffice, browser, guard }) => {
    guard.allow(/net::ERR_|^Status 502/);
    const page = await openOffice(undefined, size);
    const sheets: Record<string, Shot[]> = { pages: [], troubles: [] };
    async function capture(screens: OfficePage[]) {
      for (const screen of screens.filter(({ name }) => wanted.test(`office ${name}`))) {
        await visit(page, screen);
        sheets.pages.push(await shoot(page, screen.name, size));
        for (const [state, cause] of Object.entries(screen.loads ? troubles : {})) {
          await cause(page, screen.link);
          sheets.troubles.push(await shoot(page, `${screen.name}: ${state}`, size));
          await page.context().setOffline(false);
          await page.unrouteAll();
        }
      }
    }
    await capture(emptyPages);
    await capture(await arrangeOffice(market));
    const board = await browser.newPage();
    for (const [sheet, shots] of Object.entries(sheets).filter(([, { length }]) => length > 0)) {
      const zoom = (device === 'phone' ? 0.75 : 0.6) / (sheet === 'pages' ? 1 : 2);
      await saveSheets(board, shots, `office-${device}-${sheet}`, zoom);
    }
  });
}
