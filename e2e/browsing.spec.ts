import { api, formatPaise } from '@water/core';
import { adminApi } from '@water/core/admin';
import { CONNECTION_ERRORS, expect, expectAccessible, NOIDA, test } from './support';
import { cardOf, expectListed, kmNorth } from './support/home';
import { button } from './support/screen';

test('Acceptance 1: a new account in New Delhi sees the supplier 2 km away, with its distance', async ({
  market,
  openApp,
}) => {
  await market.shop(kmNorth(2));
  await market.shop({ name: 'Too Far', ...kmNorth(3), serviceRadiusKm: 2.9 });
  await market.draftShop({ name: 'Not Approved' });
  const phone = await openApp(await market.person());

  await expectListed(phone, ['Yamuna Water']);
  const card = cardOf(phone, 'Yamuna Water');
  for (const text of ['2 km', '18 min', 'New', 'Open now', 'Bisleri 20 L can', 'Verified: FSSAI']) {
    await expect(card.getByText(text, { exact: true })).toBeVisible();
  }
  await expectAccessible(phone);

  await test.step('with no address, the floor and lift are set on Home', async () => {
    await expect(card.getByTestId('can-total')).toHaveText('₹45');
    await button(phone, /^Prices for/).click();
    await button(phone, 'More: Floor').click({ clickCount: 3 });
    await button(phone, 'Show prices').click();
    await expect(card.getByTestId('can-total')).toHaveText('₹65');
    await button(phone, /^Prices for/).click();
    await phone.getByRole('switch').click();
    await button(phone, 'Show prices').click();
    await expect(card.getByTestId('can-total')).toHaveText('₹45');
  });
});

test('Acceptance 2: outside the served area, Home says "Not serving your area yet"', async ({
  market,
  openApp,
}) => {
  await market.shop({ serviceRadiusKm: 25 });
  const phone = await openApp(await market.person(), { at: NOIDA });
  await expect(phone.getByText('Not serving your area yet')).toBeVisible();
  await expectListed(phone, []);
  await expectAccessible(phone);

  const searchPlace = async (typed: string, name: RegExp) => {
    await button(phone, 'Pick an address or search').click();
    await phone.getByRole('textbox', { name: 'Area, PIN code or maps link' }).fill(typed);
    await button(phone, name).first().click();
  };
  await searchPlace('najafgarh', /^Najafgarh/);
  await expectListed(phone, ['Yamuna Water']);
  await button(phone, /^Delivering to: Najafgarh/).click();
  await button(phone, 'Use my location').click();
  await expect(phone.getByText('Not serving your area yet')).toBeVisible();
});

test('with location denied, a place is searched for, and a saved address needs no location', async ({
  market,
  openApp,
}) => {
  await market.shop();
  const newcomer = await openApp(await market.person(), { at: null });
  await expect(newcomer.getByText('Location is off for this app')).toBeVisible();
  await button(newcomer, 'Pick an address or search').click();
  await newcomer.getByRole('textbox').fill('नरेला');
  await button(newcomer, /^Narela/)
    .first()
    .click();
  await expect(newcomer.getByText('Nobody delivers here yet')).toBeVisible();

  const regular = await openApp((await market.customer()).person, { at: null });
  await expect(button(regular, 'Delivering to: Home · 12 Barakhamba Road')).toBeVisible();
  await expectListed(regular, ['Yamuna Water']);
});

test('further pages load on scrolling', async ({ market, openApp }) => {
  const names = Array.from({ length: 22 }, (_, index) => `Depot ${index + 1}`);
  await market.admin();
  await Promise.all(names.map((name, index) => market.shop({ name, ...kmNorth(index / 10) })));
  const phone = await openApp((await market.customer()).person);
  await expect(async () => {
    await phone.getByTestId('supplier-card').last().scrollIntoViewIfNeeded();
    await expect(phone.getByTestId('supplier-name').last()).toHaveText('Depot 22', {
      timeout: 300,
    });
  }).toPass();
});

test("the card's price is checkout's, and the supplier's page says why to trust it", async ({
  market,
  openApp,
}) => {
  const shop = await market.shop({
    emptiesTerms: 'One empty for each full can.',
    fssaiNumber: '13321001000123',
    products: [{}, { brand: 'Kinley', unitPricePaise: 50_00, inStock: 2 }],
  });
  const neighbour = await market.customer({ name: 'Imran Khan' });
  for (const [stars, text] of [
    [5, 'Sealed and on time'],
    [2, 'Came late'],
  ] as const) {
    const { id } = await market.order(neighbour, shop, 'delivered');
    const rating = await neighbour.person.call(api.rateOrder, { id, stars, text });
    if (stars === 2) await shop.owner.call(api.replyToReview, { id: rating.id, text: 'Sorry!' });
  }
  const phone = await openApp((await market.customer({ floor: 5 })).person);
  const total = formatPaise(40_00 + 4 * 10_00 + 5_00);
  await expect(phone.getByTestId('can-total')).toHaveText(total);

  await cardOf(phone, shop.name).click();
  for (const text of [
    'Free up to floor 1, then ₹10 a floor',
    'One empty for each full can.',
    'No. 13321001000123',
    'Your door is inside this area',
    'Only 2 left',
  ]) {
    await expect(phone.getByText(text)).toBeVisible();
  }
  await expect(phone.getByRole('img', { name: '2 stars: 1' })).toBeVisible();

  await button(phone, 'Add Kinley 20 L can').click();
  await button(phone, 'More: Kinley 20 L can').click();
  await expect(button(phone, 'More: Kinley 20 L can')).toBeDisabled();
  await expectAccessible(phone);
  await button(phone, 'Fewer: Kinley 20 L can').click({ clickCount: 2 });
  await expect(phone.getByTestId('cart-bar')).toBeHidden();
  await button(phone, 'Add Bisleri 20 L can').click();
  await expect(phone.getByTestId('cart-bar-total')).toHaveText(total);
  await button(phone, 'View cart').click();
  await expect(phone.getByTestId('price-total')).toContainText(total);

  await test.step('reviews are filtered by stars and reported', async () => {
    await phone.goto(`/app/supplier/${shop.id}/reviews`);
    await expect(phone.getByTestId('review')).toHaveCount(2);
    await phone.getByRole('radio', { name: '2' }).click();
    await expect(phone.getByTestId('review')).toHaveText([/Imran.*Came late.*Sorry!/]);
    await button(phone, 'Report the review by Imran').click();
    await phone.getByText('Fake or spam').click();
    await button(phone, 'Send report').click();
    await expect(button(phone, 'Reported')).toBeDisabled();
    expect(JSON.stringify(await market.dump())).toContain('Fake or spam');
  });

  await test.step('a suspended supplier is said to be gone, and leaves the list', async () => {
    await phone.goto('/app/home');
    await expectListed(phone, [shop.name]);
    await (await market.admin()).call(adminApi.suspendSupplier, { id: shop.id, reason: 'Test' });
    await cardOf(phone, shop.name).click();
    await expect(phone.getByText('This supplier is not available')).toBeVisible();
    await button(phone, 'Find another supplier').click();
    await expect(phone.getByText('Nobody delivers here yet')).toBeVisible();
  });
});

test('offline, a cold start shows the saved results, and recovers by itself', async ({
  market,
  openApp,
  guard,
}) => {
  const shop = await market.shop();
  const phone = await openApp((await market.customer({ floor: 3 })).person);
  await expect(phone.getByTestId('can-total')).toHaveText('₹65');
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain(shop.id);

  // A phone holds the app's own files; only the server is out of reach.
  guard.allow(CONNECTION_ERRORS);
  await phone.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort('connectionrefused'),
  );
  let cutOff = true;
  await phone.routeWebSocket(/\/ws/, (socket) =>
    cutOff ? socket.close() : socket.connectToServer(),
  );
  await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 50_00 });
  await phone.reload();
  await expect(phone.getByTestId('offline-banner')).toBeVisible();
  await expect(phone.getByText(/^Saved results/)).toBeVisible();
  await expect(phone.getByTestId('can-total')).toHaveText('₹65');

  cutOff = false;
  await phone.unrouteAll();
  await expect(phone.getByTestId('can-total')).toHaveText('₹75', { timeout: 30_000 });
  await expect(phone.getByText(/^Saved results/)).toBeHidden();
});
