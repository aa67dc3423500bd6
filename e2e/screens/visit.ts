import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import { api, type Language } from '@water/core';
import { CONNAUGHT_PLACE } from '../../apps/server/test/support/market';
import { geolocationOf } from '../support';
import { plantStorage } from '../support/sign-in';
import type { Finder, Screen } from './screen';

// The app is a CommonJS package, which Playwright compiles only when it is required.
const { resources } = createRequire(import.meta.url)('../../apps/mobile/locales');

/** Matches a string of the app's, whatever fills its blanks. */
function wording(key: string, language: Language): RegExp {
  const text: unknown = key
    .split('.')
    .reduce((area, name) => Object(area)[name], resources[language].translation);
  if (typeof text !== 'string') throw new Error(`No string has the key ${key}`);
  const literals = text.split(/{{\w+}}/).map((part) => part.replace(/[^\p{L}\p{M}\s\d]/gu, '.'));
  return new RegExp(`^${literals.join('.+')}$`);
}

export function finderOn(page: Page, language: Language = 'en'): Finder {
  return {
    page,
    text: (key) => page.getByText(wording(key, language)).filter({ visible: true }).last(),
    tap: (key) =>
      page
        .getByRole('button', { name: wording(key, language) })
        .first()
        .click(),
  };
}

/** Opens the screen's link on a wiped phone that is signed in as its person. */
export async function openLink(
  page: Page,
  { as: person, at = CONNAUGHT_PLACE, path }: Pick<Screen, 'as' | 'at' | 'path'>,
  language: Language = 'en',
) {
  const user = await person?.call(api.updateMe, { language });
  await page.context().clearPermissions();
  await page.context().grantPermissions(at ? ['geolocation'] : []);
  if (at) await page.context().setGeolocation(geolocationOf(at));
  await plantStorage(
    page,
    person ? { session: { user, tokens: person.tokens } } : { local: { language } },
  );
  await page.goto(`/app${path}`);
}

export async function expectShowing(page: Page, screen: Screen, language: Language = 'en') {
  await expect(finderOn(page, language).text(screen.shows)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export async function visit(page: Page, screen: Screen, language: Language = 'en') {
  await page.unrouteAll();
  await openLink(page, screen, language);
  await screen.steps?.(finderOn(page, language));
  await expectShowing(page, screen, language);
}

/** Goes on from `previous` without loading the app again, where that leaves nothing of it behind. */
export async function walkOn(page: Page, screen: Screen, previous?: Screen) {
  const isSamePhone = screen.as && screen.as === previous?.as && screen.at === previous.at;
  if (!isSamePhone || previous.steps || screen.steps || screen.path === '/')
    return visit(page, screen);
  await page.evaluate((link) => {
    history.pushState(null, '', link);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${screen.path}`);
  await expectShowing(page, screen);
}
