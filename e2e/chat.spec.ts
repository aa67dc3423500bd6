import { api, DAY } from '@water/core';
import { openSocket } from '../apps/server/test/support/socket';
import { CONNECTION_ERRORS, expect, expectAccessible, test, type Page } from './support';
import { button, tapTwice } from './support/screen';
import { goOffline } from './support/signal';

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function say(page: Page, text: string) {
  await field(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('three parties chat; the code draws a warning; offline or a day after closing it is read-only', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id, deliveryCode = '' } = await market.order(customer, shop, 'accepted');
  const pages = await Promise.all([
    openApp(customer.person),
    openApp(shop.owner),
    openApp(shop.driver),
  ]);
  const [phone, counter, driver] = pages;
  for (const page of [phone, counter]) await page.goto(`/app/chat/${id}`);

  await say(phone, 'घंटी खराब है, <b>knock</b>');
  // The toast slides over the bell, and could take half of a tap.
  await expect(driver.getByTestId('toast')).toContainText('New message');
  await expect(driver.getByTestId('toast')).toHaveCount(0);
  await driver.getByRole('button', { name: 'Notifications, 2' }).click();
  await expectAccessible(driver);
  await driver
    .getByRole('button', { name: /New message on order/ })
    .first()
    .click();
  await say(driver, 'Ten minutes');
  await expect(counter.getByTestId('message')).toHaveCount(2);
  await say(counter, 'Bring back the empties');
  for (const page of pages) {
    await expect(page.getByTestId('message')).toContainText([
      'Bring back the empties',
      'Ten minutes',
      'घंटी खराब है, <b>knock</b>',
    ]);
  }
  await expect(phone.getByText('Ravi Kumar · Driver')).toBeVisible();
  await expectAccessible(phone);

  await say(phone, `It is ${[...deliveryCode].join(' ')}`);
  await expect(phone.getByText('This has your delivery code in it')).toBeVisible();
  await phone.getByRole('button', { name: 'Keep editing' }).click();
  await expect(field(phone)).toHaveValue(/^It is/);

  // Far under 1,000 characters, yet over a socket frame's 8 KB.
  const families = '👨‍👩‍👧‍👦'.repeat(330);
  await field(phone).fill(families);
  await field(phone).press('Enter');
  await expect(phone.getByRole('alert')).toContainText('too long for one message');
  await expect(field(phone)).toHaveValue(families);
  await say(phone, '👨‍👩‍👧‍👦'.repeat(320));
  await expect(counter.getByTestId('message')).toHaveCount(4);

  await goOffline(phone);
  await expect(field(phone)).not.toBeEditable();
  await say(driver, 'At the gate');
  await phone.context().setOffline(false);
  await expect(field(phone)).toBeEditable();
  await expect(phone.getByTestId('message')).toHaveCount(5);

  await shop.owner.call(api.failOrder, { id, reason: 'Van broke down' });
  await market.advance(DAY);
  await phone.reload();
  await expect(phone.getByText('This chat is read-only')).toBeVisible();
  expect((await customer.person.call(api.listMessages, { id })).items).toHaveLength(5);
});

test('a double tap and a lost reply each make one message, and a drop leaves no gap', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop, 'accepted');
  const phone = await openApp(customer.person, { viewport: { width: 390, height: 3000 } });
  let line: 'good' | 'deaf' | 'down' = 'good';
  let drop = async () => {};
  await phone.routeWebSocket(/\/ws/, (socket) => {
    if (line === 'down') return socket.close();
    socket.connectToServer().onMessage((frame) => line === 'good' && socket.send(frame));
    drop = () => socket.close();
  });
  await phone.goto(`/app/chat/${id}`);
  const stored = async () =>
    (await customer.person.call(api.listMessages, { id, limit: 100 })).items.map(
      ({ text }) => text,
    );

  await field(phone).fill('Once');
  await tapTwice(button(phone, 'Send'));
  await expect.poll(stored).toEqual(['Once']);
  await expect(phone.getByText('Sending…')).toHaveCount(0);
  line = 'deaf';
  await say(phone, 'Unanswered');
  await expect.poll(stored).toEqual(['Unanswered', 'Once']);
  line = 'down';
  await drop();
  await expect(phone.getByText('Not confirmed')).toBeVisible();

  const socket = await openSocket(shop.owner);
  for (let count = 1; count <= 26; count++)
    await socket.send('chat:send', { orderId: id, text: `Line ${count}.` });
  await socket.close();
  line = 'good';
  await expect(phone.getByTestId('message')).toHaveCount(28);
  await expect(phone.getByTestId('message')).toContainText(await stored());
  await expect(phone.getByText('Not confirmed')).toHaveCount(0);
});
