import { api, DAY, formatPhone, type Language } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Market } from '../apps/server/test/support/market';
import { problemAt } from '../apps/server/test/support/problems';
import { openSocket } from '../apps/server/test/support/socket';
import { finderOn } from './screens/visit';
import { CONNECTION_ERRORS, expect, expectAccessible, type Page, photo, test } from './support';
import { actInOffice } from './support/office';
import { button, field, row, shown } from './support/screen';
import { loseNextReply } from './support/signal';

async function delivery(market: Market) {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const order = await market.order(customer, shop, 'delivered', { paymentMethod: 'upi' });
  return { shop, customer, ...order };
}

async function pickPhoto(page: Page, language: Language = 'en') {
  const chooser = page.waitForEvent('filechooser');
  await finderOn(page, language).tap('approval.photo.library');
  const file = { name: 'seal.png', mimeType: photo.contentType, buffer: Buffer.from(photo.bytes) };
  await (await chooser).setFiles(file);
  await expect(shown(page, 'paper-image')).toBeVisible();
}

async function openFromQueue(office: Page, number: number) {
  await office.getByRole('link', { name: '1 Problems to decide' }).click();
  await office.getByRole('link', { name: String(number) }).click();
}

const panel = (office: Page, name: string) => office.getByRole('region', { name });

test('a poor rating leads to a report, and the supplier’s refund is accepted and paid', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const { shop, customer, id } = await delivery(market);
  const phone = await openApp(customer.person, { path: `/order/${id}/rate` });
  const counter = await openApp(shop.owner);
  await phone.getByRole('radio', { name: '1 star' }).click();
  await field(phone, 'Review').fill('Seal broken');
  await button(phone, 'Send rating').click();
  await button(phone, 'Report a problem').click();
  await expect(field(phone, 'What happened')).toHaveValue('Seal broken');
  await phone.getByRole('radio', { name: 'Broken seal' }).click();
  await pickPhoto(phone);
  await loseNextReply(phone, api.reportProblem);
  await button(phone, 'Send report').click();
  await expect(shown(phone, 'problem-status')).toContainText('waiting for the supplier');

  await expect(shown(counter, 'problem-status')).toContainText(/2[34] hours to answer/);
  await button(counter, 'Answer the problem').click();
  await expect(counter.getByRole('img', { name: 'Photo of the problem' })).toBeVisible();
  await field(counter, 'Your answer').fill('Sorry, a bad lot');
  await field(counter, 'Refund').fill('46');
  await button(counter, 'Send answer').click();
  await expect(counter.getByText('Type an amount from ₹0 to ₹45.')).toBeVisible();
  await counter.getByRole('radio', { name: 'All ₹45' }).click();
  await button(counter, 'Send answer').click();
  await button(counter, 'Send').click();

  await expect(shown(phone, 'problem-story')).toContainText('Sorry, a bad lot');
  await button(phone, 'Accept the answer').click();
  await button(phone, 'Accept').click();
  await field(phone, 'Your UPI id').fill('asha@upi');
  await button(phone, 'Save').click();
  await button(counter, 'Send refund').click();
  await button(counter, 'I have sent it').click();
  await button(phone, 'I got the refund').click();
  await button(phone, 'Yes, it is there').click();
  await expect(shown(phone, 'refund-status')).toContainText('₹45 refund received');
  await expect(shown(counter, 'problem-status')).toContainText('Problem settled');
});

for (const language of ['en', 'hi'] as const) {
  test(`an answer that is not enough goes to an admin, who upholds it (${language})`, async ({
    market,
    openApp,
    openOffice,
  }) => {
    const { shop, customer, id, number } = await delivery(market);
    for (const person of [customer.person, shop.owner])
      await person.call(api.updateMe, { language });
    const phone = await openApp(customer.person, { path: `/order/${id}` });
    const counter = await openApp(shop.owner);
    const [mine, theirs] = [finderOn(phone, language), finderOn(counter, language)];
    await mine.text('problems.report.title').click();
    await mine.text('problems.kinds.extra_money').click();
    await phone.getByRole('textbox').fill('ड्राइवर ने ₹20 <b>ज़्यादा</b> माँगे');
    await pickPhoto(phone, language);
    await mine.tap('problems.report.send');

    await theirs.tap('problems.answer.action');
    await counter.getByRole('textbox').first().fill('It was a tip');
    await theirs.tap('problems.answer.send');
    await theirs.tap('problems.answer.confirm');
    await mine.tap('problems.escalate.action');
    await mine.text('problems.escalate.reasons.untrue').click();
    await mine.tap('problems.escalate.confirm');
    await expect(theirs.text('problems.steps.escalated.customer')).toBeVisible();

    const office = await openOffice();
    await openFromQueue(office, number);
    await expect(panel(office, 'What was said')).toContainText('₹20 <b>ज़्यादा</b>');
    await expect(office.getByRole('img', { name: /^The photo/ })).toBeVisible();
    await expect(panel(office, 'The order')).toContainText(formatPhone(customer.person.phone));
    await expect(panel(office, 'Code entries')).toContainText('Right code');
    await expect(button(office, 'Read the chat')).toBeVisible();
    await actInOffice(office, 'Uphold', { type: { 'Whole refund': '20' }, reason: 'No tips' });

    for (const side of [mine, theirs]) {
      await expect(side.text('problems.standing.upheld')).toBeVisible();
      await expect(shown(side.page, 'problem-story')).toContainText('No tips');
    }
    await expect(shown(phone, 'refund-status')).toContainText('₹20');
  });
}

test('a supplier’s silence sends a problem to an admin, who dismisses it', async ({
  market,
  openApp,
  openOffice,
}) => {
  const { shop, customer, id, number } = await delivery(market);
  const earlier = await problemAt(market, customer, shop, 'answered');
  await customer.person.call(api.acceptAnswer, { id: earlier.id });
  const phone = await openApp(customer.person, { path: '/account/help' });
  await row(phone, `#${number}`).click();
  await phone.getByRole('radio', { name: 'Not delivered' }).click();
  await field(phone, 'What happened').fill('Nothing came');
  await button(phone, 'Send report').click();
  await expect(shown(phone, 'problem-story')).toContainText('Nothing came');
  await market.advance(DAY);

  const office = await openOffice();
  await openFromQueue(office, number);
  await expect(panel(office, 'Chat')).toContainText('Closed to admins');
  for (const whose of ['supplier', 'driver', 'customer'])
    await expect(panel(office, `The ${whose}’s other`)).toContainText('Wrong or short');
  await expectAccessible(office);
  await actInOffice(office, 'Dismiss', { reason: 'The code was given at the door' });
  const counter = await openApp(shop.owner, { path: '/inbox' });
  await row(counter, /dismissed the problem/).click();
  await phone.goto(`/app/order/${id}/problem`);
  for (const page of [phone, counter]) {
    await expect(shown(page, 'problem-status')).toContainText('Problem dismissed');
    await expect(shown(page, 'problem-story')).toContainText(/no answer in 24 hours.*at the door/);
  }
});

test('a customer’s silence lets the answer stand', async ({ market, openApp, openOffice }) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await problemAt(market, customer, shop, 'answered');
  await market.advance(3 * DAY);
  const phone = await openApp(customer.person, { path: '/inbox' });
  await row(phone, /answer stands/).click();
  await expect(shown(phone, 'problem-status')).toContainText('Problem closed');
  await expect(shown(phone, 'refund-status')).toContainText('₹10 refund due');
  const counter = await openApp(shop.owner, { path: `/shop/problem/${id}` });
  await expect(counter.getByText('Your answer stands.')).toBeVisible();
  const office = await openOffice();
  await office.goto(`/office/#/problems/${id}/show`);
  await expect(panel(office, 'What was said')).toContainText('Unopposed, refunding ₹10');
  await expect(button(office, 'Uphold')).toHaveCount(0);
});

test('a reported chat says that admins can read it, and a reading is audited', async ({
  market,
  openApp,
  openOffice,
}) => {
  const { shop, customer, id, number } = await delivery(market);
  const socket = await openSocket(shop.driver);
  await socket.send('chat:send', { orderId: id, text: 'Pay me ₹50 more' });
  await socket.close();
  const path = `/chat/${id}`;
  const [phone, driver] = [
    await openApp(customer.person, { path }),
    await openApp(shop.driver, { path }),
  ];
  await button(phone, 'Report this chat').click();
  await phone.getByText('Asked for extra money').click();
  await button(phone, 'Report').click();
  await expect(driver.getByText('Admins can read this chat')).toBeVisible();

  const office = await openOffice();
  await office.getByRole('link', { name: '1 Reported chats' }).click();
  await office.getByRole('link', { name: String(number) }).click();
  await button(office, 'Read the chat').click();
  await expect(panel(office, 'Chat')).toContainText('Pay me ₹50 more');
  await actInOffice(office, 'Mark as handled', { reason: 'Warned the supplier' });
  await expect(panel(office, 'Chat')).toContainText('(handled)');
  const { items } = await (await market.admin()).call(adminApi.listAudit, { target: id });
  expect(items.filter(({ action }) => action.startsWith('GET'))).toHaveLength(1);
});
