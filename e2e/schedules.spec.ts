import { randomUUID } from 'node:crypto';
import { api, dayAfter, everyDay, formatPaise } from '@water/core';
import {
  EVENING,
  goTo,
  running,
  todayIn,
  withWindows,
} from '../apps/server/test/support/schedules';
import { CONNECTION_ERRORS, expect, expectAccessible, test } from './support';
import { CAN, placeOrder, readCode } from './support/customer';
import { button, field, row, shown, tab } from './support/screen';
import { loseNextReply } from './support/signal';

test('my usual is two taps from placed, and says that its price rose', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const items = [{ productId: shop.product.id, qty: 2 }];
  const last = await market.order(customer, shop, 'delivered', { items });
  await customer.person.call(api.rateOrder, { id: last.id, stars: 5 });
  await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 45_00 });
  const phone = await openApp(customer.person);
  await expect(shown(phone, 'my-usual')).toContainText(formatPaise(last.totalPaise + 10_00));
  await expect(shown(phone, 'my-usual')).toContainText('₹10 more than last time');
  await button(phone, 'Order again').click();
  const id = await placeOrder(phone);
  expect(await customer.person.call(api.getOrder, { id })).toMatchObject({ items });
  await phone.goto('/app/history');
  await expect(phone.getByText(`2 cans · ${formatPaise(last.totalPaise)}`)).toBeVisible();
});

test('from a request at night to the third delivery, with a skip and a price rise', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const start = dayAfter(await todayIn(market), 1);
  await goTo(market, start, '23:00');
  const shop = await market.shop({
    ...withWindows,
    hours: everyDay({ open: '08:00', close: '20:00' }),
  });
  const { person } = await market.customer();
  const phone = await openApp(person, { path: `/supplier/${shop.id}` });
  const counter = await openApp(shop.owner);

  await button(phone, `Add ${CAN}`).click();
  await row(phone, 'View cart').click();
  await button(phone, 'Repeat').click();
  await button(phone, 'Fewer: Days between deliveries').click();
  // The stand-in's leap does not move the phone's clock, which offers earlier days too.
  const date = Number(dayAfter(start, 1).slice(-2));
  await phone.getByRole('radio', { name: new RegExp(`^\\w+ ${date} `) }).click();
  await expectAccessible(phone);
  await loseNextReply(phone, api.requestSchedule);
  await row(phone, 'Send request').click();
  await expect(phone.getByText('You already have a schedule')).toBeVisible();
  await row(phone, 'Send request').click();
  await expect(shown(phone, 'schedule-card')).toContainText('Not accepted yet');
  const schedules = (await person.call(api.listSchedules)).items;
  expect(schedules).toMatchObject([{ firstDay: dayAfter(start, 1), everyDays: 1 }]);
  const [{ id, totalPaise }] = schedules;

  await row(counter, '1 booking request to answer').click();
  await button(counter, 'Accept').click();
  await shown(counter, 'schedule-card').getByText('Accepted', { exact: true }).click();
  await counter.getByRole('radio', { name: shop.driver.user.name }).click();
  await expect(counter.getByRole('radio', { name: shop.driver.user.name })).toBeChecked();
  await counter.close();
  await expect(shown(phone, 'schedule-card')).toContainText('Accepted');
  await row(phone, /^Skip: /)
    .nth(1)
    .click();
  await expect(row(phone, /^Undo skip: /)).toBeVisible();

  async function deliverOn(count: number) {
    await goTo(market, dayAfter(start, count), '06:00:01');
    await phone.goto(`/app/schedules/${id}`);
    await row(phone, 'Ordered').first().click();
    const code = await readCode(phone);
    await phone.goto('about:blank');
    const [order] = (await shop.driver.call(api.listOrders, { view: 'open' })).items;
    await shop.driver.call(api.startDelivery, { id: order.id });
    await shop.driver.call(api.enterCode, { id: order.id, code, entryId: randomUUID() });
    await person.call(api.rateOrder, { id: order.id, stars: 5 });
  }
  await deliverOn(1);
  await deliverOn(3);
  await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 45_00 });
  await phone.goto(`/app/schedules/${id}`);
  await button(phone, `Agree to ${formatPaise(totalPaise + 5_00)}`).click();
  await expect(shown(phone, 'schedule-card')).toContainText('Accepted');
  await deliverOn(4);
  expect((await person.call(api.listOrders)).items).toMatchObject(
    [totalPaise + 5_00, totalPaise, totalPaise].map((paid) => ({
      status: 'delivered',
      totalPaise: paid,
    })),
  );
});

test('a customer pauses, resumes, changes and ends a schedule', async ({ market, openApp }) => {
  const [shop, customer] = [await market.shop(withWindows), await market.customer()];
  const { id } = await running(market, customer, shop);
  const phone = await openApp(customer.person, { path: `/schedules/${id}` });
  const card = shown(phone, 'schedule-card');
  await button(phone, 'Pause').click();
  await phone.getByRole('radio').nth(4).click();
  await expect(card).toContainText('Paused');
  await button(phone, 'Resume now').click();
  await expect(card).toContainText('Accepted');
  await button(phone, 'Change').click();
  await button(phone, `More: ${CAN}`).click();
  await button(phone, 'Send request').click();
  await expect(card).toContainText(/not accepted yet:3 × Bisleri/);
  await button(phone, 'End schedule').click();
  await button(phone, 'End it').click();
  await expect(card).toContainText('The customer ended it.');
});

test('a supplier is told what a new window touches, and an admin sees the missed day', async ({
  market,
  openApp,
  openOffice,
}) => {
  const [shop, customer] = [
    await market.shop({ deliveryWindows: [EVENING] }),
    await market.customer(),
  ];
  const { firstDay } = await running(market, customer, shop, { window: EVENING });
  const counter = await openApp(shop.owner, { path: '/shop/settings' });
  await row(counter, /^Delete: 5:00 pm/).click();
  await button(counter, 'Add a window').click();
  await field(counter, 'Opens').fill('6');
  await field(counter, 'Closes').fill('8 am');
  await button(counter, 'Done').click();
  await button(counter, 'Save').click();
  await expect(counter.getByText('This touches 1 schedule')).toBeVisible();
  await button(counter, 'Continue').click();
  await expect(tab(counter, 'Business')).toBeVisible();
  await counter.close();

  await goTo(market, firstDay, '16:00:01');
  const office = await openOffice();
  await office.getByRole('menuitem', { name: 'Missed days' }).click();
  await expect(office.getByText('The supplier no longer offers the window')).toBeVisible();
  await office.getByRole('link', { name: customer.person.user.name }).click();
  await expect(office.getByText('Every day, 17:00–19:00')).toBeVisible();
});
