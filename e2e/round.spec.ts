import { readFile } from 'node:fs/promises';
import { api, type Order } from '@water/core';
import {
  CONNAUGHT_PLACE,
  expect,
  expectAccessible,
  geolocationOf,
  type Page,
  test,
} from './support';
import { fillCart, placeOrder } from './support/customer';
import { enterCode } from './support/driver';
import { button, field, row, shown, tab } from './support/screen';

/** South of the shop, 200 m apart. */
const doorOf = (stop: number) => ({
  name: `Customer ${stop}`,
  line: `House ${stop}, Janpath`,
  lat: CONNAUGHT_PLACE.lat + 0.009 - stop * 0.0018,
  lon: CONNAUGHT_PLACE.lon,
});

/** Seven taps: Enter Code, four digits, Confirm, and the one that `finish` makes. */
async function deliver(
  driver: Page,
  order: Order,
  finish = () => button(driver, 'Cash Collected').click(),
) {
  const card = driver.getByTestId('task-card').filter({ hasText: `#${order.number}` });
  await card.getByRole('button', { name: 'Enter Code', exact: true }).click();
  await enterCode(driver, order.deliveryCode);
  await expect(shown(driver, 'code-result')).toBeVisible();
  await finish();
}

test('a day of 14 stops with two drivers ends in a day sheet that matches the sums', async ({
  market,
  openApp,
  openWithSignal,
}) => {
  test.slow();
  const shop = await market.shop({ canDepositPaise: 150_00 });
  const imran = await market.member(shop.owner, 'driver', 'Imran Khan');
  const orders: Order[] = [];
  const place = async (stops: number[]) => {
    for (const stop of stops) {
      const twoNewCans = { items: [{ productId: shop.product.id, qty: 2 }], emptiesReturned: 0 };
      const fields = { 2: twoNewCans, 11: { paymentMethod: 'upi' as const } }[stop];
      orders[stop] = await market.order(
        await market.customer(doorOf(stop)),
        shop,
        'placed',
        fields,
      );
    }
  };
  await place([7, 2, 9, 4, 1, 10, 5, 3, 8, 6]);
  const counter = await openApp(shop.owner);
  /** Three taps. */
  const giveAllTo = async (name: RegExp, count: number) => {
    await expect(counter.getByRole('heading', { name: `Needs action (${count})` })).toBeVisible();
    await button(counter, 'Select all').click();
    await button(counter, `Accept and assign (${count})`).click();
    await counter.getByRole('dialog').getByRole('button', { name }).click();
    await expect(counter.getByRole('heading', { name: /^Needs action/ })).toBeHidden();
  };
  await expect(counter.getByTestId('order-card').nth(2)).toBeInViewport({ ratio: 1 });
  await giveAllTo(/Ravi/, 10);
  await place([13, 11, 14, 12]);
  await shop.owner.call(api.confirmPayment, { id: orders[11].id });
  await giveAllTo(/Imran/, 4);

  const [ravi, signal] = await openWithSignal(shop.driver);
  await expect(ravi.getByTestId('to-load')).toContainText('11 × Bisleri');
  await ravi.context().setGeolocation(geolocationOf(doorOf(0)));
  await button(ravi, 'Start all').click();
  await expect
    .poll(() => shop.owner.call(api.getTracking, { id: orders[10].id }))
    .toMatchObject({ stopsAhead: 9, driver: { lat: doorOf(0).lat } });
  await expect(ravi.getByTestId('stop').nth(2)).toBeInViewport({ ratio: 1 });
  await expectAccessible(ravi);
  await shop.owner.call(api.assignDriver, { id: orders[10].id, driverId: imran.id });

  await deliver(ravi, orders[1]);
  await deliver(ravi, orders[2], async () => {
    await expect(shown(ravi, 'amount-to-collect')).toHaveText('₹385');
    await button(ravi, 'Cash Collected').click();
  });
  await deliver(ravi, orders[3], async () => {
    await button(ravi, 'Fewer: Empties taken').click();
    await expect(shown(ravi, 'amount-to-collect')).toHaveText('₹195');
    await button(ravi, 'Cash Collected').click();
  });
  await deliver(ravi, orders[4], async () => {
    await button(ravi, 'No cash? Show UPI code').click();
    await button(ravi, 'Customer has paid by UPI').click();
  });
  await expect(ravi.getByTestId('todays-figures')).toHaveText(
    'Delivered 4 · In hand ₹625 · Empties 2',
  );

  await signal.lose();
  await row(ravi, /Customer 5/)
    .first()
    .click();
  await button(ravi, 'Can’t deliver').click();
  await button(ravi, 'Nobody is at home').click();
  await button(ravi, 'Back').click();
  await button(ravi, 'Go next to Customer 8').click();
  for (const stop of [8, 6, 7]) await deliver(ravi, orders[stop]);
  await expect(ravi.getByTestId('stop').first()).toContainText(/Customer 5.*Could not deliver/);
  signal.regain();
  await expect(ravi.getByTestId('todays-figures')).toHaveText(
    'Delivered 7 · In hand ₹760 · Empties 5',
    { timeout: 40_000 },
  );
  await deliver(ravi, orders[9], () => button(ravi, 'Go to my tasks').click());
  await shop.owner.call(api.failOrder, { id: orders[5].id, reason: 'Away', goodsReturned: true });

  const second = await openApp(imran, { at: null });
  await button(second, 'Start all').click();
  for (const stop of [10, 11, 12, 13, 14])
    await deliver(second, orders[stop], () =>
      button(second, stop === 11 ? 'Confirm empties' : 'Cash Collected').click(),
    );

  await tab(counter, 'Business').click();
  await row(counter, /Day sheet/).click();
  const lineOf = (name: string) => counter.getByTestId('driver-day').filter({ hasText: name });
  await expect(lineOf('Imran')).toContainText(
    /delivered5Cans out5Empties back5.*door₹0.*holds₹180/,
  );
  await lineOf('Ravi').getByRole('button', { name: 'Record handover' }).click();
  await field(counter, 'Amount handed over').fill('700');
  await button(counter, 'Save').click();
  // 45 + (85 + 300) + (45 + 150) + 3 × 45 = 760. The fourth stop paid by UPI, and the ninth not at all.
  await expect(lineOf('Ravi')).toContainText(
    new RegExp(
      `#${orders[9].number} · ₹45.*delivered8Cans out9Empties back5.*door₹45.*deposits₹760Handed over₹700.*holds₹60`,
    ),
  );
  await expect(ravi.getByTestId('todays-figures')).toContainText('Delivered 8 · In hand ₹60');
  await expectAccessible(counter);
  const download = counter.waitForEvent('download');
  await button(counter, 'Download as CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`Ravi Kumar,8,9,5,760,45,700,60,#${orders[9].number}`);
});

test('a customer sees the deposit before ordering, the stops ahead, and the cans held until they go back', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [
    await market.shop({ canDepositPaise: 150_00 }),
    await market.customer(),
  ];
  await market.order(await market.customer(doorOf(1)), shop, 'out_for_delivery');
  const phone = await openApp(customer.person);
  await fillCart(phone, shop, 2);
  await expect(phone.getByTestId('door-sum')).toBeHidden();
  await button(phone, 'Fewer: Empties to return').click();
  await expect(phone.getByTestId('door-sum')).toHaveText('Deposit ₹150 · Cash at the door: ₹235');
  const id = await placeOrder(phone);
  await shop.owner.call(api.takeOrders, { orderIds: [id], driverId: shop.driver.id });
  await shop.driver.call(api.startDelivery, { id });
  await expect(shown(phone, 'stops-ahead')).toHaveText('1 stop before you');
  await shop.driver.call(api.collectCash, { id, emptiesReturned: 0 });
  await expect(shown(phone, 'deposit')).toContainText('₹300 deposit paid');

  await phone.goto('/app/profile');
  await expect(phone.getByTestId('my-cans')).toContainText('2 cans · ₹300 deposit');
  const counter = await openApp(shop.owner, { path: '/shop/cans' });
  await row(counter, /Asha Verma/).click();
  await button(counter, 'Record, and give back ₹150').click();
  await expect(phone.getByTestId('my-cans')).toContainText('1 can · ₹150 deposit');
});
