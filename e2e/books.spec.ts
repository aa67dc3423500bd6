import { adminApi } from '@water/core/admin';
import { expect, expectAccessible, test } from './support';
import { actInOffice } from './support/office';
import { row } from './support/screen';

test('the owner’s balance follows a payment that an admin records, then reverses', async ({
  market,
  openApp,
  openOffice,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  await (await market.admin()).call(adminApi.updateSettings, { platformFeePaise: 30_00 });
  const order = await market.order(customer, shop, 'delivered');
  const phone = await openApp(shop.owner, { path: '/shop/business' });
  await row(phone, 'Sales and balance').click();
  const balance = phone.getByTestId('balance');
  await expect(balance).toHaveText('₹30');
  await expectAccessible(phone);

  const office = await openOffice();
  await office.getByRole('menuitem', { name: 'Statements' }).click();
  await office.getByRole('link', { name: shop.name }).click();
  const totals = office.getByRole('region', { name: 'Totals' });
  for (const [choose, amount, left] of [
    ['The supplier paid', '20', '₹10'],
    ['The platform paid', '₹2.50', '₹12.50'],
  ]) {
    await actInOffice(office, 'Record a payment', {
      choose,
      type: { Amount: amount, Reference: `UTR ${amount}` },
    });
    await expect(totals).toContainText(`Outstanding now${left}`);
    await expect(balance).toHaveText(left);
  }
  await office
    .getByRole('row', { name: 'UTR 20' })
    .getByRole('button', { name: 'Reverse' })
    .click();
  await office.getByRole('dialog').getByRole('textbox').fill('It bounced');
  await office.getByRole('dialog').getByRole('button', { name: 'Reverse' }).click();
  await expect(totals).toContainText('Outstanding now₹32.50');
  await expect(balance).toHaveText('₹32.50');

  await row(phone, 'To and from the platform').click();
  await expect(phone.getByText('It bounced')).toBeVisible();
  await expect(phone.getByText('Reversed: it no longer counts')).toBeVisible();
  await phone.goBack();
  await row(phone, 'The month’s invoices').click();
  await expect(row(phone, order.invoiceNumber!)).toContainText('Fee ₹30');
});
