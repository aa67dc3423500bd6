import { readFile } from 'node:fs/promises';
import { api, DAY } from '@water/core';
import { FIXED_SMS_CODE } from '../apps/server/src/modes/trial-config';
import { leaveRefundOpen, requestDeletion } from '../apps/server/test/support/deletion';
import { expect, expectAccessible, type Page, test } from './support';
import { actInOffice } from './support/office';

const press = (page: Page, name: string) => page.getByRole('button', { name }).click();

test('in the app: preview, download, ask, withdraw, ask again, and be forgotten on day 7', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop();
  const customer = await market.customer({ line: '7 Hailey Lane' });
  const delivered = await market.order(customer, shop, 'delivered');
  const open = await market.order(customer, shop);
  const phone = await openApp(customer.person);
  await phone.goto('/app/profile');

  await press(phone, 'Request data deletion');
  await expect(phone.getByTestId('what-goes')).toContainText(/UPI details on orders\s*2/);
  await expect(phone.getByRole('button', { name: `Order #${open.number}` })).toBeVisible();
  await expectAccessible(phone);
  const downloading = phone.waitForEvent('download');
  await press(phone, 'Download as JSON');
  const mine = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(mine.invoices[0].invoiceNumber).toBe(delivered.invoiceNumber);

  const enter = async (code: string) => {
    await phone.getByLabel('SMS code').fill(code);
    await press(phone, 'Delete my data');
  };
  await press(phone, 'Continue with an SMS code');
  await enter('000000');
  await expect(phone.getByRole('alert').filter({ hasText: /wrong/i })).toBeVisible();
  await press(phone, 'Back');
  await press(phone, 'Continue with an SMS code');
  await enter(FIXED_SMS_CODE);
  const receipt = await phone.getByTestId('receipt').innerText();
  expect(await customer.person.call(api.getDeletion)).toMatchObject({ receipt });
  await expect(phone.getByRole('listitem')).toHaveText([
    /Request received/,
    /Erased, if nothing is open/,
    /Erased at the latest/,
    /Gone from backups/,
  ]);
  await expectAccessible(phone);

  await press(phone, 'Withdraw request');
  await press(phone, 'Request data deletion');
  await press(phone, 'Continue with an SMS code');
  await enter(FIXED_SMS_CODE);
  await expect(phone.getByTestId('receipt')).not.toHaveText(receipt);

  const stored = () =>
    phone.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  expect(await stored()).toContain(customer.person.id);
  await market.advance(7 * DAY);
  await expect(phone.getByText('This account and its data have been deleted.')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`${customer.person.id}|Asha|Hailey|Token`));
});

test('the screen leads with my date, and my data comes as a page that I can read', async ({
  market,
  openApp,
  page: reader,
}) => {
  const customer = await market.customer({ line: '7 Hailey Lane' });
  await market.order(customer, await market.shop(), 'delivered');
  const phone = await openApp(customer.person, { path: '/account/deletion' });
  await expect(phone.getByText(/^Ask today, and it is erased on \d/)).toBeVisible();
  await expect(phone.getByText('You have nothing open that would delay it.')).toBeVisible();
  const downloading = phone.waitForEvent('download');
  await press(phone, 'Download my data');
  await reader.setContent(await readFile(await (await downloading).path(), 'utf8'));
  await expect(reader.getByRole('heading', { level: 2 })).toHaveText([
    'Your account',
    'Saved addresses',
    'Orders and invoices',
  ]);
  await expectAccessible(reader);
});

test('on the public page, with scripts off: ask, withdraw, ask again and check the receipt', async ({
  market,
  newDevice,
  page: reader,
}) => {
  const person = await market.person();
  const page = await newDevice({ javaScriptEnabled: false });
  const confirm = async (choice: string) => {
    await page.getByRole('radio', { name: choice }).check();
    await page.getByLabel('Mobile number').fill(person.phone.slice(3));
    await press(page, 'Send me a code');
    await page.getByLabel('SMS code').fill(FIXED_SMS_CODE);
    await page.keyboard.press('Enter');
    await page.waitForURL(/receipt/);
  };
  await page.goto('/privacy');
  await page.getByRole('link', { name: 'Delete my data' }).first().click();
  await expect(page.getByRole('heading', { name: 'What stays' })).toBeVisible();
  await confirm('Delete my data');
  await expect(page.getByRole('status')).toHaveText('Scheduled');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  await page.goForward();
  await confirm('Withdraw my request');
  await expect(page.getByRole('status')).toHaveText('Withdrawn');
  await page.goto('/delete-my-data');
  await confirm('Delete my data');
  const { receipt } = await person.call(api.getDeletion);

  await market.advance(7 * DAY);
  await reader.goto('/delete-my-data');
  await expectAccessible(reader);
  await reader.getByLabel('Receipt').fill(receipt.toLowerCase().replaceAll('-', ' '));
  await press(reader, 'Check status');
  await expect(reader.getByRole('status')).toHaveText('Erased');
  await reader.getByRole('link', { name: 'हिन्दी' }).click();
  await expect(reader.getByRole('status')).toHaveText('मिटा दिया');
  await expectAccessible(reader);
});

test('in the back office: the deadline warning, the queue, the preview, Erase now and the record', async ({
  market,
  openApp,
  openOffice,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop, 'delivered');
  await customer.person.call(api.rateOrder, { id, stars: 2 });
  const { number } = await leaveRefundOpen(market, customer, shop);
  const { receipt } = await requestDeletion(customer.person);
  await market.advance(21 * DAY);
  await requestDeletion(await market.person('Kiran Rao'));

  const office = await openOffice();
  await office.getByRole('link', { name: 'near their deadline: 1' }).click();
  const rows = office.getByRole('row').filter({ hasText: 'Pending' });
  await expect(rows).toHaveText([
    /Asha Verma.*Near deadline.*1 open refund/,
    /Kiran Rao.*Its date/,
  ]);
  await expectAccessible(office);
  await office.getByLabel('Receipt starts with').fill(receipt.slice(0, 7).toLowerCase());
  await expect(rows).toHaveCount(1);
  await rows.click();

  const panel = (name: string) => office.getByRole('region', { name });
  await expect(panel('Waits on')).toContainText(`Order ${number}`);
  await expect(panel('What will be erased')).toContainText('Addresses1');
  await expectAccessible(office);
  await actInOffice(office, 'Erase now');
  await expect(panel('What was erased')).toContainText('Addresses1');
  await expect(panel('Request')).toContainText('By an admin');
  await expect(office.getByRole('main')).not.toContainText('Asha');

  const counter = await openApp(shop.owner);
  await counter.goto('/app/shop/reviews');
  await expect(counter.getByTestId('review')).toContainText('A customer');
  await expect(counter.getByRole('button', { name: 'Reply' })).toHaveCount(0);
});
