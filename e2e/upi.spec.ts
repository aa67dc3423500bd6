import { readFile } from 'node:fs/promises';
import { api, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, expectAccessible, test } from './support';
import { fillCart, placeOrder, readCode } from './support/customer';
import { enterCode } from './support/driver';
import { button, shown } from './support/screen';

test('a UPI order is paid, confirmed and delivered', async ({ market, openApp }) => {
  const shop = await market.shop();
  const { person } = await market.customer();
  const [phone, supplier, driver] = await Promise.all([
    openApp(person, { permissions: ['geolocation', 'clipboard-read', 'clipboard-write'] }),
    openApp(shop.owner),
    openApp(shop.driver),
  ]);
  // This phone's clock is wrong.
  await phone.clock.setSystemTime(Date.now() + 7 * MINUTE);
  await fillCart(phone, shop);
  const id = await placeOrder(phone, 'upi');
  await expect(phone.getByRole('img', { name: 'QR code for this payment' })).toBeVisible();
  await expect(shown(phone, 'time-left')).toContainText(/(10|9):\d\d left to pay/);
  await expectAccessible(phone);
  await button(phone, 'Copy').click();
  await expect.poll(() => phone.evaluate(() => navigator.clipboard.readText())).toBe('yamuna@upi');

  await button(phone, 'I have paid').click();
  const utr = phone.getByRole('textbox', { name: /^UTR/ });
  await utr.fill('1234');
  await button(phone, 'Yes, tell the supplier').click();
  await expect(phone.getByRole('alert')).toContainText('Enter all 12 digits');
  await expectAccessible(phone);
  await utr.fill('१२३४ 5678 9012');
  await button(phone, 'Yes, tell the supplier').click();
  await expect(phone.getByTestId('payment-notice')).toContainText('checking your payment');
  expect(await person.call(api.getOrder, { id })).toMatchObject({
    paymentStatus: 'pending',
    upiRef: '123456789012',
  });

  await supplier.goto(`/app/shop/order/${id}`);
  await button(supplier, 'Confirm payment').click();
  await button(supplier, 'Received. Accept the order').click();
  await expect(phone.getByText('Paid by UPI')).toBeVisible();
  await button(driver, 'Start Delivery').click();
  await button(driver, 'Enter Code').click();
  await enterCode(driver, await readCode(phone));
  await phone.waitForURL(`**/order/${id}/rate`);

  await supplier.goto(`/app/invoice/${id}`);
  await expect(supplier.getByTestId('invoice-facts')).toContainText('Reference123456789012');
});

test('Acceptance 12: an unconfirmed UPI order is cancelled after 10 minutes, and takes a late claim', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop();
  const { person } = await market.customer();
  const phone = await openApp(person);
  await fillCart(phone, shop);
  const id = await placeOrder(phone, 'upi');
  await market.advance(9 * MINUTE);
  expect((await person.call(api.getOrder, { id })).status).toBe('placed');

  await market.advance(MINUTE);
  await expect(phone.getByTestId('toast')).toContainText('was cancelled: its UPI payment');
  await expect(phone.getByText('This order is closed, so do not pay now')).toBeVisible();
  await expect(phone.getByRole('img', { name: /QR code/ })).toHaveCount(0);
  await button(phone, 'Back').click();
  await expect(shown(phone, 'order-status')).toHaveText('Cancelled');
  await expectAccessible(phone);

  await button(phone, 'I have paid').click();
  await button(phone, 'Yes, tell the supplier').click();
  await expect(phone.getByTestId('payment-notice')).toContainText('You told us that you paid');
  const admin = await market.admin();
  await admin.call(adminApi.settleClaim, { id, upheld: false, reason: 'Not on the statement' });
  await expect(phone.getByTestId('payment-notice')).toContainText('We found no such payment');
  await shop.owner.call(api.confirmPayment, { id });
  await expect(shown(phone, 'refund-status')).toHaveText(/₹45 refund due/);
  await admin.call(adminApi.settleRefund, { id, status: 'sent', reason: 'Paid back in cash' });
  await expect(phone.getByTestId('refund')).toContainText('Our team has recorded it as sent.');
});

test('an order paid and then rejected is refunded', async ({ market, openApp }) => {
  const shop = await market.shop();
  const customer = await market.customer();
  const { id } = await market.order(customer, shop, 'placed', { paymentMethod: 'upi' });
  await shop.owner.call(api.confirmPayment, { id });
  const [phone, supplier] = await Promise.all([openApp(customer.person), openApp(shop.owner)]);
  await Promise.all([phone.goto(`/app/order/${id}/pay`), supplier.goto(`/app/shop/order/${id}`)]);
  await expect(phone.getByText('Your payment is confirmed')).toBeVisible();

  await button(supplier, 'Reject').click();
  await supplier.getByRole('textbox', { name: 'Reason' }).fill('The van broke down');
  await supplier
    .getByRole('dialog')
    .getByRole('button', { name: /^Reject/ })
    .click();
  await expect(phone.getByRole('heading', { name: 'The supplier said no' })).toBeVisible();
  await button(phone, 'See the order').click();
  await expect(shown(phone, 'order-steps')).toContainText('The van broke down');
  const upiId = phone.getByRole('textbox', { name: 'Your UPI id' });
  await upiId.fill('asha');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText('Enter a UPI id such as name@bank.');
  await upiId.fill(' Asha@OkBank ');
  await button(phone, 'Save').click();
  await expect(phone.getByTestId('refund')).toContainText('The refund goes to asha@okbank');
  await expectAccessible(phone);

  await button(supplier, 'Send refund').click();
  await button(supplier, 'I have sent it').click();
  await button(phone, 'I got the refund').click();
  await button(phone, 'Yes, it is there').click();
  await expect(shown(phone, 'refund-status')).toHaveText(/₹45 refund received/);
  await expect(supplier.getByText('Refund of ₹45 received').last()).toBeVisible();
});

test('the QR code leads and can be saved, until an admin ticks that the link works', async ({
  market,
  openApp,
  openOffice,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id, number } = await market.order(customer, shop, 'placed', { paymentMethod: 'upi' });
  const phone = await openApp(customer.person, { path: `/order/${id}/pay` });
  const warning = phone.getByText('UPI apps often refuse this way');
  await expect(warning).toBeVisible();
  const saving = phone.waitForEvent('download');
  await button(phone, 'Save or share the QR code').click();
  const saved = await saving;
  expect(saved.suggestedFilename()).toBe(`pay-order-${number}.png`);
  const png = await readFile(await saved.path());
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16)]).toEqual(['PNG', 720]);

  const office = await openOffice();
  await office.goto(`/office/#/suppliers/${shop.id}/show`);
  await button(office, 'UPI link works').click();
  await office.getByRole('dialog').getByRole('button', { name: 'UPI link works' }).click();
  await expect(office.getByText('The link first')).toBeVisible();
  await phone.reload();
  await expect(button(phone, 'Open a UPI app')).toBeVisible();
  await expect(warning).toHaveCount(0);
});
