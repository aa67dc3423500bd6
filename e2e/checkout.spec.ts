import { api, DAY } from '@water/core';
import { adminApi } from '@water/core/admin';
import { requestDeletion } from '../apps/server/test/support/deletion';
import { newCoupon } from '../apps/server/test/support/orders';
import { CONNECTION_ERRORS, expect, expectAccessible, NOIDA, test } from './support';
import { applyCoupon, CAN, fillCart, placeButton, placeOrder } from './support/customer';
import { button, shown } from './support/screen';

const SEASONAL = 'SUMMERSPECIAL2027';

test('Acceptance 3, 4 and 5: checkout charges for floors, caps a percent coupon and refuses an expired one', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop({ emptiesTerms: 'Return one empty can for each full one.' });
  const { person } = await market.customer({ floor: 5 });
  const daysAgo = (days: number) => new Date(Date.now() - days * DAY).toISOString();
  await newCoupon(market, { code: 'TEN', kind: 'percent', value: 10, maxDiscountPaise: 5_00 });
  await newCoupon(market, { code: 'OLD', validFrom: daysAgo(9), validTo: daysAgo(2) });
  await newCoupon(market, {
    code: SEASONAL,
    title: 'Summer saver',
    isPublic: true,
    minOrderPaise: 100_00,
  });
  const phone = await openApp(person);
  await fillCart(phone, shop, 2);
  const total = shown(phone, 'price-total');

  await test.step('Acceptance 3: base ₹80, floor ₹80, fee ₹5, total ₹165', async () => {
    await expect(shown(phone, 'price-base')).toHaveText('₹80');
    await expect(shown(phone, 'price-floor')).toHaveText('₹80');
    await expect(shown(phone, 'price-fee')).toHaveText('₹5');
    await expect(total).toHaveText('₹165');
    await expect(shown(phone, 'price-breakdown')).toContainText('4 floors × ₹10 × 2 cans');
    await expect(phone.getByText('Base ₹80 + floor ₹80 + fee ₹5')).toBeInViewport();
    await expect(phone.getByText('Return one empty can').last()).toBeVisible();
    await expectAccessible(phone);
  });

  await test.step('Acceptance 5: an expired code shows an error and leaves the total', async () => {
    await applyCoupon(phone, 'OLD');
    await expect(phone.getByRole('alert')).toHaveText('This coupon has expired.');
    await expect(placeButton(phone)).toBeEnabled();
    await expect(total).toHaveText('₹165');
  });

  await test.step('Acceptance 4: 10% of ₹80 is capped at ₹5', async () => {
    await applyCoupon(phone, ' ten ');
    await expect(shown(phone, 'price-discount')).toHaveText('−₹5');
    await expect(total).toHaveText('₹160');
    await button(phone, 'Remove').click();
    await expect(total).toHaveText('₹165');
  });

  await test.step('a seasonal offer applies once the cart qualifies, and outlives a restart', async () => {
    await button(phone, `Use ${SEASONAL}`).click();
    await expect(phone.getByRole('alert')).toContainText('items worth ₹100 or more');
    let answer = () => {};
    const answered = new Promise<void>((resolve) => (answer = resolve));
    await phone.route(`**${api.quoteOrder.path}`, (route) => answered.then(() => route.fallback()));
    await button(phone, `More: ${CAN}`).click();
    await expect(phone.getByText('Working out the new total…')).toBeVisible();
    await expect(placeButton(phone)).toHaveAccessibleName('Place Order');
    answer();
    await expect(total).toHaveText('₹235');
    await phone.reload();
    await phone.setViewportSize({ width: 320, height: 568 });
    const linesOfCode = await phone.getByText(`${SEASONAL} applied`).evaluate((text, code) => {
      const range = new Range();
      range.setStart(text.firstChild!, 0);
      range.setEnd(text.firstChild!, code.length);
      return range.getClientRects().length;
    }, SEASONAL);
    expect(linesOfCode).toBe(1);
    await total.scrollIntoViewIfNeeded();
    await expectAccessible(phone);
    const order = await person.call(api.getOrder, { id: await placeOrder(phone) });
    expect(order).toMatchObject({ couponCode: SEASONAL, totalPaise: 235_00 });
  });
});

test('checkout asks before clearing another supplier, explains each refusal, and confirms a changed price', async ({
  market,
  openApp,
}) => {
  const first = await market.shop();
  const shop = await market.shop({ name: 'Ganga Jal', upiId: null });
  const { person } = await market.customer({ label: 'Office', ...NOIDA });
  await person.call(api.createAddress, {
    label: 'Flat',
    isDefault: true,
    line: '3 Janpath',
    lat: 28.63,
    lon: 77.22,
    floor: 0,
    hasLift: false,
  });
  const phone = await openApp(person);
  const problem = phone.getByTestId('checkout-problem');
  const editProduct = (fields: object) =>
    shop.owner.call(api.updateProduct, { id: shop.product.id, ...fields });

  await fillCart(phone, first);
  await phone.goto(`/app/supplier/${shop.id}`);
  await button(phone, `Add ${CAN}`).click();
  await button(phone, 'Keep my cart').click();
  await button(phone, `Add ${CAN}`).click();
  await expect(phone.getByRole('dialog')).toContainText('holds items from Yamuna Water');
  await button(phone, 'Clear cart').click();
  await button(phone, `More: ${CAN}`).click();
  await phone.getByRole('button', { name: /View cart/ }).click();
  await expect(phone.getByTestId('cart-lines')).toContainText('Ganga Jal');
  await expect(shown(phone, 'price-total')).toHaveText('₹85');
  await expect(phone.getByRole('radio', { name: /^UPI/ })).toHaveCount(0);

  await shown(phone, 'deliver-to').click();
  await phone.getByRole('radio', { name: /^Office/ }).click();
  await expect(problem).toContainText('does not deliver to this address');
  await expect(placeButton(phone)).toBeDisabled();
  await shown(phone, 'deliver-to').click();
  await phone.getByRole('radio', { name: /^Flat/ }).click();
  await expect(placeButton(phone)).toBeEnabled();

  await shop.owner.call(api.updateShop, { isOpen: false });
  await placeButton(phone).click();
  await expect(problem).toContainText('This supplier is closed');
  await expect(button(phone, 'Find another supplier')).toBeVisible();
  await shop.owner.call(api.updateShop, { isOpen: true });

  const admin = await market.admin();
  await admin.call(adminApi.suspendSupplier, { id: shop.id, reason: 'Complaints' });
  await phone.reload();
  await expect(problem).toContainText('This supplier is not taking orders.');
  await expect(placeButton(phone)).toBeDisabled();
  await admin.call(adminApi.approveSupplier, { id: shop.id, checks: ['licence'] });

  await requestDeletion(person);
  await button(phone, 'See my request').click();
  await editProduct({ inStock: 1 });
  await button(phone, 'Withdraw request').click();
  await phone.waitForURL('**/cart');
  await expect(problem).toContainText(`${CAN}: only 1 left.`);
  await expectAccessible(phone);
  await button(phone, 'Reduce to 1').click();
  await expect(placeButton(phone)).toHaveAccessibleName('Place Order · ₹45');

  await editProduct({ unitPricePaise: 50_00 });
  await placeButton(phone).click();
  await expect(phone.getByRole('dialog')).toContainText('was ₹45 and is now ₹55');
  await expect(phone.getByRole('dialog').getByTestId('price-base')).toHaveText('₹50');
  expect((await person.call(api.listOrders)).items).toEqual([]);
  await button(phone, 'Order for ₹55').hover();
  await expectAccessible(phone);
  await button(phone, 'Order for ₹55').click();

  await button(phone, 'Cancel').click();
  await button(phone, 'Cancel order').click();
  await expect(shown(phone, 'order-status')).toHaveText('Cancelled');
  expect((await person.call(api.listOrders)).items).toMatchObject([{ totalPaise: 55_00 }]);
});

test('a double tap, a lost request, a restart, a timeout and a lost reply make one order', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const shop = await market.shop();
  const { person } = await market.customer();
  const coupon = await newCoupon(market);
  const phone = await openApp(person);
  await fillCart(phone, shop);
  await applyCoupon(phone, coupon);
  await expect(placeButton(phone)).toHaveAccessibleName('Place Order · ₹35');

  const keys: unknown[] = [];
  await phone.route('**/orders', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const attempt = keys.push(route.request().headers()['idempotency-key']);
    // The first never arrives, the second is placed and never answered, the third loses its reply.
    if (attempt > 1) await route.fetch();
    if (attempt !== 2) await route.abort('connectionreset');
  });
  await placeButton(phone).evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(phone.getByText('We did not hear back')).toBeVisible();

  await phone.reload();
  await expect(button(phone, 'Send again')).toBeEnabled();
  await expectAccessible(phone);
  await button(phone, 'Send again').click();
  // The question comes after the app's 15 seconds.
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: 'Try again' })
    .click({ timeout: 40_000 });
  await expect(shown(phone, 'order-status')).toHaveText('Placed');
  expect(keys).toEqual(Array(3).fill(keys[0]));
  expect((await person.call(api.listOrders)).items).toHaveLength(1);
  await button(phone, 'Back').click();
  await expect(phone.getByText('Your cart is empty')).toBeVisible();
});

test('Acceptance 10: reorder skips what is out of stock and says so', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop({
    products: [{}, { brand: 'Kinley' }, { brand: 'Bailley', inStock: 4 }],
  });
  const [can, kinley] = shop.products;
  const customer = await market.customer();
  const items = shop.products.map(({ id }) => ({ productId: id, qty: 3 }));
  const { id } = await market.order(customer, shop, 'delivered', { items });
  await shop.owner.call(api.updateProduct, { id: kinley?.id ?? '', inStock: 0 });
  await shop.owner.call(api.updateProduct, { id: can?.id ?? '', unitPricePaise: 45_00 });
  await market.order(customer, shop, 'accepted');

  const phone = await openApp(customer.person);
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await expect(phone.getByTestId('order-status')).toHaveText(['Accepted', 'Delivered']);
  await expectAccessible(phone);
  await button(phone, 'Reorder').click();
  await expect(phone.getByTestId('shortfall')).toContainText(
    'Skipped Kinley 20 L can: out of stock',
  );
  await expect(phone.getByTestId('shortfall')).toContainText(
    'Reduced Bailley 20 L can from 3 to 1',
  );
  await expect(phone.getByTestId('cart-lines')).toContainText('3 × ₹45');
  await expect(phone.getByTestId('cart-lines')).not.toContainText('Kinley');
  await expect(shown(phone, 'price-total')).toHaveText('₹180');
  await expectAccessible(phone);

  await phone.getByRole('tab', { name: 'Orders' }).click();
  await phone.getByRole('button', { name: /Delivered/ }).click();
  await phone.waitForURL(`**/invoice/${id}`);
  await button(phone, 'Details').click();
  await phone.waitForURL(`**/order/${id}`);
  await button(phone, 'Back').click();
  await phone.getByRole('button', { name: /Delivered/ }).click();
  await phone.waitForURL(`**/invoice/${id}`);
  await button(phone, 'Reorder').click();
  await expect(placeButton(phone)).toBeEnabled();

  await test.step('the oldest order is on a second page, and its rating closes after 7 days', async () => {
    await customer.person.call(api.rateOrder, { id, stars: 2, text: 'Late' });
    for (let more = 0; more < 20; more++) {
      const { id } = await market.order(customer, shop);
      // A customer may cancel only five orders in an hour.
      if (more < 19) await shop.owner.call(api.rejectOrder, { id, reason: 'No van' });
      else await customer.person.call(api.cancelOrder, { id });
    }
    await phone.goto('/app/history');
    await expect(phone.getByTestId('order-card').first()).toContainText('Cancelled');
    // Measured in one go, since the saved copy shows first and its cards then move.
    const gap = () =>
      phone.getByTestId('order-card').evaluateAll((cards) => {
        const [upper, lower] = cards.map((card) => card.parentElement.getBoundingClientRect());
        return lower ? lower.top - upper.bottom : NaN;
      });
    await expect.poll(gap, 'a gap between cells breaks the windowing').toBeCloseTo(0);
    const oldest = phone.getByTestId('order-card').filter({ hasText: 'Delivered' });
    await expect(async () => {
      await phone.getByTestId('order-card').last().scrollIntoViewIfNeeded();
      await expect(oldest).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await oldest.getByRole('button', { name: 'Details' }).click();
    await button(phone, /^Your rating/).click();
    await phone.getByRole('radio', { name: '4 stars' }).click();
    await button(phone, 'Save').click();
    await expect(button(phone, /^Your rating 4/)).toBeVisible();

    // Moving the stand-in's clock does not move the date on its replies.
    const date = (await market.advance(8 * DAY)).toUTCString();
    await phone.route(
      ({ pathname }) => !pathname.startsWith('/app'),
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, headers: { ...response.headers(), date } });
      },
    );
    await phone.goto(`/app/order/${id}/rate`);
    await expect(phone.getByText('This rating can no longer be changed.')).toBeVisible();
    await expect(button(phone, 'Save')).toHaveCount(0);
    await phone.unrouteAll({ behavior: 'ignoreErrors' });
  });
});
