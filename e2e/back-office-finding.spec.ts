import { readFile } from 'node:fs/promises';
import { api, formatPhone } from '@water/core';
import { newCoupon } from '../apps/server/test/support/orders';
import { expect, test } from './support';

test('a statement’s download follows the supplier and dates on screen', async ({
  market,
  openOffice,
}) => {
  const customer = await market.customer();
  for (const name of ['Ganga Jal', 'Yamuna Water'])
    await market.order(customer, await market.shop({ name }), 'delivered');
  const office = await openOffice();
  await office.getByRole('menuitem', { name: 'Statements' }).click();
  async function download() {
    const [file] = await Promise.all([
      office.waitForEvent('download'),
      office.getByRole('button', { name: 'Download CSV' }).click(),
    ]);
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
  }
  await office.getByRole('combobox', { name: 'Supplier' }).click();
  await office.getByRole('option', { name: 'Ganga Jal' }).click();
  await expect(office.getByRole('heading', { name: /^Ganga Jal,/ })).toBeVisible();
  const { text } = await download();
  expect([text.includes('Ganga Jal'), text.includes('Yamuna')]).toEqual([true, false]);

  await office.getByRole('textbox', { name: 'From' }).fill('1/2/2020');
  await office.getByRole('textbox', { name: 'To' }).fill('2/2/2020');
  expect((await download()).name).toBe('invoices-2020-02-01-to-2020-02-02.csv');
  await expect(office.getByRole('heading', { name: /^Ganga Jal, 1 Feb 2020/ })).toBeVisible();
});

test('a coupon coded CREATE opens, and its rupees do not become a percentage', async ({
  market,
  openOffice,
}) => {
  await newCoupon(market, { code: 'create', value: 25_00, maxDiscountPaise: 25_00 });
  const office = await openOffice();
  await office.getByRole('menuitem', { name: 'Audit log' }).click();
  await office.getByRole('link', { name: 'CREATE' }).click();
  await expect(office.getByLabel('Discount in rupees')).toHaveValue('₹25');
  await office.getByLabel('A percentage').check();
  await expect(office.getByLabel('Percent off')).toHaveValue('');
  await office.getByLabel('Percent off').fill('15');
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(office.getByRole('row', { name: /CREATE/ })).toContainText('15% up to ₹25');
});

test('an order’s page gives its customer’s number and an admin’s reason', async ({
  market,
  openOffice,
}) => {
  const customer = await market.customer();
  const { id, number } = await market.order(customer, await market.shop(), 'accepted');
  await (await market.admin()).call(api.failOrder, { id, reason: 'Flooded street' });
  const office = await openOffice();
  await office.getByRole('menuitem', { name: 'Audit log' }).click();
  await office.getByRole('link', { name: `#${number}` }).click();
  await expect(office.getByText(formatPhone(customer.person.phone))).toBeVisible();
  await expect(office.getByRole('region', { name: 'What admins did' })).toContainText(
    'Fail order · Flooded street',
  );
});
