import { type Language, languages } from '@water/core';
import { expect, type Page, test } from '../support';
import { isApi } from '../support/api-calls';
import { goOffline } from '../support/signal';
import { saveSheets, wanted } from './contact-sheets';
import type { Screen } from './screen';
import { doubleText, shoot, type Shot } from './shoot';
import { screenGroups } from './table';
import { openLink, visit } from './visit';

const LARGE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

/** Wipes the phone where it can, since a saved copy would hide the trouble. */
async function reopen(page: Page, screen: Screen, language: Language) {
  await (screen.steps ? page.reload() : openLink(page, screen, language));
  await page.getByRole('heading').first().waitFor();
}

/** Each leaves the page in one of the states that a screen with server data can be in. */
const troubles: Record<string, (page: Page, screen: Screen, language: Language) => Promise<void>> =
  {
    async offline(page) {
      await goOffline(page);
      await page.getByTestId('offline-banner').last().waitFor();
    },
    async error(page, screen, language) {
      await page.route(isApi, (route) => route.fulfill({ status: 500, json: {} }));
      await reopen(page, screen, language);
    },
    // Last, since the calls that it holds up are answered afterwards and would be saved.
    async loading(page, screen, language) {
      await page.route(isApi, () => undefined);
      await reopen(page, screen, language);
    },
  };

async function capture(page: Page, screen: Screen, language: Language) {
  const shots: [sheet: string, Shot][] = [];
  await page.setViewportSize(LARGE);
  await visit(page, screen, language);
  for (const size of [SMALL, LARGE])
    shots.push([`${language}-${size.width}`, await shoot(page, screen.name, size, true)]);
  if (language === 'en') {
    const undo = await doubleText(page);
    shots.push(['large-text', await shoot(page, screen.name, LARGE, true)]);
    await undo();
  }
  for (const [state, cause] of Object.entries(screen.loads ? troubles : {})) {
    try {
      await cause(page, screen, language);
      for (const size of [SMALL, LARGE])
        shots.push(['troubles', await shoot(page, `${screen.name}: ${state}`, size, false)]);
    } finally {
      await page.context().setOffline(false);
      await page.unrouteAll();
    }
  }
  return shots;
}

for (const [group, arrange] of Object.entries(screenGroups)) {
  test(group, async ({ market, page, browser, guard }) => {
    guard.allow(/net::ERR_|WebSocket connection to|^Status 500/);
    const screens = (await arrange(market)).filter(({ name }) => wanted.test(`${group} ${name}`));
    const sheets = new Map<string, Shot[]>();
    for (const screen of screens) {
      for (const language of languages) {
        const shots = await capture(page, screen, language).catch(async (error: Error) => {
          expect.soft(error.message, `${screen.name} (${language})`).toBeUndefined();
          return [['not-reached', await shoot(page, screen.name, LARGE, false)]] as const;
        });
        for (const [sheet, shot] of shots) sheets.set(sheet, [...(sheets.get(sheet) ?? []), shot]);
      }
    }
    const board = await browser.newPage();
    for (const [sheet, shots] of sheets) {
      const zoom = ['troubles', 'large-text'].includes(sheet) ? 0.5 : 1;
      await saveSheets(board, shots, `${group}-${sheet}`, zoom);
    }
  });
}
