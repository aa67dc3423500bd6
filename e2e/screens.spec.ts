import { readdirSync } from 'node:fs';
import path from 'node:path';
import { formatPhone } from '@water/core';
import { TEST_ALL } from '../apps/server/test/support/depth';
import { layoutFaults } from './screens/layout';
import type { Screen } from './screens/screen';
import { screenGroups } from './screens/table';
import { expectShowing, finderOn, openLink, visit, walkOn } from './screens/visit';
import { expect, expectAccessible, type Page, test } from './support';
import { tab } from './support/screen';
import { fillInSignIn } from './support/sign-in';
import { Standin } from './support/standin';

const APP_FOLDER = path.join(import.meta.dirname, '../apps/mobile/app');

/** A pattern for the links of each route file. */
const routes = readdirSync(APP_FOLDER, { recursive: true, encoding: 'utf8' })
  .filter((file) => /(?<!_layout|\+not-found)\.tsx$/.test(file))
  .map((file) => `/${file.replaceAll(path.sep, '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''))
  .map((route) => new RegExp(`^${route.replace(/\[\w+]/g, '[^/]+') || '/'}$`));

/** A stacked screen's Back works with no history; a tab comes back with the browser's. */
async function expectWayBack(page: Page, screen: Screen) {
  const here = page.url();
  const back = page.getByRole('button', { name: 'Back', exact: true });
  const otherTab = page.getByRole('tab', { selected: false }).first();
  if (await back.isVisible()) {
    await back.click();
    await expect(page).not.toHaveURL(here);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(finderOn(page).text('common.badLink')).toHaveCount(0);
  } else if (screen.path !== '/' && (await otherTab.isVisible())) {
    await otherTab.click();
    await expect(page).not.toHaveURL(here);
    await page.goBack();
    await expect(page).toHaveURL(here);
    await expectShowing(page, screen);
  }
}

for (const [group, arrange] of Object.entries(screenGroups)) {
  test(`${group}: every screen is accessible, fits a small phone, reloads and leads back`, async ({
    market,
    newDevice,
  }) => {
    test.slow();
    const page = await newDevice({ viewport: { width: 320, height: 568 }, onDisk: true });
    const unvisited = new Set(routes);
    let previous: Screen | undefined;
    for (const screen of await arrange(market)) {
      const route = routes.find((pattern) => pattern.test(screen.path));
      const isFirstOfRoute = !screen.steps && !!route && unvisited.delete(route);
      if (!isFirstOfRoute && !TEST_ALL) continue;
      await test.step(screen.name, async () => {
        await walkOn(page, screen, previous);
        previous = screen;
        await expectAccessible(page);
        await expect.soft
          .poll(() => page.evaluate(layoutFaults), { message: screen.name, timeout: 5000 })
          .toEqual([]);
        if (!isFirstOfRoute) return;
        await page.reload();
        await expectShowing(page, screen);
        await expectWayBack(page, screen);
      });
    }
  });
}

test('the layout check notices each kind of fault', async ({ page }) => {
  await visit(page, { name: 'sign-in', path: '/sign-in', shows: 'auth.signInTitle' });
  await page
    .getByRole('button', { name: 'Send code' })
    .evaluate(({ style }) => (style.minHeight = '0'));
  await page.getByText('Sign in or sign up').evaluate(({ style }) => (style.width = '500px'));
  await page.getByRole('radiogroup').evaluate((box) => {
    box.style.cssText += 'height: 20px; overflow: hidden';
    box.scrollTop = 10;
  });
  expect(await page.evaluate(layoutFaults)).toEqual([
    'Scrolled out of reach: Language',
    'Under 44 points: Send code',
    'Overflows sideways: Sign in or sign up',
  ]);
});

test('the table of screens has every route', async () => {
  const paths: string[] = [];
  for (const arrange of Object.values(screenGroups)) {
    // One each, since a group may move the clock past the end of every sign-in.
    const market = await Standin.start({ smsLimits: false });
    const screens = await arrange(market).finally(() => market.stop());
    paths.push(...screens.map((screen) => screen.path.replace(/\?.*/, '')));
  }
  expect(routes.length).toBeGreaterThan(0);
  expect(routes.filter((route) => !paths.some((link) => route.test(link)))).toEqual([]);
});

test('another role’s link leads home, and a desktop gets a phone-width column', async ({
  market,
  newDevice,
}) => {
  const { owner, driver } = await market.shop();
  const page = await newDevice({ viewport: { width: 1280, height: 900 } });
  const visitors = [
    { as: undefined, home: '/sign-in', links: ['/home', '/inbox', '/shop/team'] },
    {
      as: await market.person(),
      home: '/home',
      links: ['/shop/settings', '/driver/done', '/name'],
    },
    { as: owner, home: '/shop/orders', links: ['/cart', '/driver/tasks', '/sign-in'] },
    {
      as: driver,
      home: '/driver/tasks',
      links: ['/addresses', '/shop/team', '/invoice/any', '/back-office'],
    },
  ];
  for (const { as, home, links } of visitors) {
    for (const link of links) {
      await openLink(page, { as, path: link });
      await expect(page, `${link} for ${as?.user.role}`).toHaveURL(`/app${home}`);
    }
  }
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
});

test('a screen that crashes offers a way on', async ({ market, page, guard }) => {
  guard.allow(/TypeError/);
  const as = await market.person();
  const { text, tap } = finderOn(page);
  const { id } = await market.shop();
  const nonsense = {
    [`/supplier/${id}`]: `**/suppliers/${id}*`,
    '/account/deletion': '**/me/deletion/*',
  };
  for (const [link, request] of Object.entries(nonsense)) {
    await page.route(request, (route) => route.fulfill({ json: {} }));
    await openLink(page, { as, path: link });
    await expect(text('common.crashTitle')).toBeVisible();
    await tap('common.goHome');
    await expect(text('browse.card.atYourDoor')).toBeVisible();
  }
});

test('whoever signs in next sees nothing of the first user', async ({ market, page }) => {
  const shop = await market.shop();
  const first = await market.customer({ name: 'Gurpreet Sandhu', label: 'Secret den' });
  const order = await market.order(first, shop, 'accepted');
  const second = await market.person('Imran Khan');
  const { text, tap } = finderOn(page);

  await openLink(page, { as: first.person, path: `/supplier/${shop.id}` });
  await tap('browse.supplier.addSpoken');
  await tap('browse.supplier.toCart');
  await expect(text('checkout.cart.placeFor')).toBeVisible();
  await tab(page, 'Orders').click();
  await expect(page.getByTestId('order-card')).toContainText(String(order.number));
  await tab(page, 'Profile').click();
  await tap('common.signOut');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await fillInSignIn(page, second.phone);

  const { user, id, phone } = first.person;
  const traces = [
    user.name,
    id,
    phone,
    formatPhone(phone),
    'Gurpreet',
    'Secret den',
    order.id,
    `#${order.number}`,
  ];
  const tabs = {
    Cart: 'checkout.cart.emptyTitle',
    Orders: 'checkout.history.emptyTitle',
    Profile: 'account.addresses',
    Home: 'browse.card.atYourDoor',
  };
  for (const [name, shows] of Object.entries(tabs)) {
    await tab(page, name).click();
    await expect(text(shows)).toBeVisible();
    const held = await page.evaluate(() =>
      JSON.stringify([document.body.textContent, { ...localStorage }, { ...sessionStorage }]),
    );
    expect(
      traces.filter((trace) => held.includes(trace)),
      name,
    ).toEqual([]);
  }
  await page.goto(`/app/order/${order.id}`);
  await expect(text('common.notFound')).toBeVisible();
});
