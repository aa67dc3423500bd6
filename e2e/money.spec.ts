import { api, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { leaveRefundOpen } from '../apps/server/test/support/deletion';
import { expect, expectAccessible, test } from './support';
import { enterCode } from './support/driver';
import { button, shown } from './support/screen';

for (const fate of ['replaced', 'removed']) {
  test(`cash taken with no signal by a driver since ${fate} reaches the supplier`, async ({
    market,
    openApp,
    openWithSignal,
  }) => {
    const [shop, customer] = [await market.shop(), await market.customer()];
    const { id } = await market.order(customer, shop, 'accepted');
    const [driver, signal] = await openWithSignal(shop.driver, `/driver/order/${id}`);
    await expect.poll(() => driver.evaluate(() => JSON.stringify(localStorage))).toContain(id);
    await signal.lose();
    await button(driver, 'Start Delivery').click();
    await expect(driver.getByText('Start is saved on this phone').last()).toBeVisible();
    await button(driver, 'Cash Collected').click();
    await button(driver, 'Yes, received').click();

    const imran = await market.member(shop.owner, 'driver', 'Imran');
    if (fate === 'removed') await shop.owner.call(api.removeMember, { id: shop.driver.id });
    await shop.owner.call(api.assignDriver, { id, driverId: imran.id });
    await driver.goto('/app/');
    signal.regain();
    const notice = driver
      .getByTestId('outbox-notice')
      .or(driver.getByRole('dialog'))
      .getByText('Your supplier knows that you hold ₹45');
    await expect(notice).toBeVisible();
    await driver.reload();
    await expect(notice).toBeVisible();
    await expectAccessible(driver);

    const counter = await openApp(shop.owner, { path: `/shop/order/${id}` });
    await expect(counter.getByTestId('money-trail')).toContainText(/₹45 taken in cash.*Ravi Kumar/);
    expect((await imran.call(api.getOrder, { id })).paymentStatus).toBe('paid');
  });
}

test('a whole delivery made with no signal is sent in order', async ({
  market,
  openWithSignal,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id, deliveryCode } = await market.order(customer, shop, 'accepted');
  const [driver, signal] = await openWithSignal(shop.driver, `/driver/order/${id}`);
  await expect(button(driver, 'Start Delivery')).toBeVisible();
  await signal.lose();
  await button(driver, 'Start Delivery').click();
  await button(driver, 'Enter Code').click();
  await enterCode(driver, deliveryCode);
  await button(driver, 'Cash Collected').click();
  signal.regain();
  await expect(shown(driver, 'code-answer')).toContainText('Delivered');
  await button(driver, 'Open').click();
  await expect(driver.getByText('Nothing to collect').last()).toBeVisible();
});

test('a delivery with no cash recorded stays in sight until staff record it', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  await market.order(customer, shop, 'delivered');
  const [counter, driver] = await Promise.all([openApp(shop.owner), openApp(shop.driver)]);
  const reminder = driver.getByText('No cash is recorded for 1 delivered order');
  await expect(reminder).toBeVisible();
  await button(counter, 'Record cash').click();
  await counter.getByRole('radio', { name: 'Ravi Kumar' }).click();
  await expectAccessible(counter);
  await button(counter, 'Record it as paid').click();
  await expect(counter.getByText('All caught up')).toBeVisible();
  await expect(reminder).toHaveCount(0);
});

test('a refund whose UPI id changes under the open sheet records the id that was paid', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await leaveRefundOpen(market, customer, shop);
  await customer.person.call(api.setRefundUpiId, { id, upiId: 'first@bank' });
  const counter = await openApp(shop.owner, { path: `/shop/order/${id}` });
  await button(counter, 'Send refund').click();
  await expect(button(counter, 'I have sent it')).toBeEnabled();
  await customer.person.call(api.setRefundUpiId, { id, upiId: 'second@bank' });
  await expect(button(counter, 'I have sent it')).toBeDisabled();
  await counter.getByRole('radio', { name: 'first@bank' }).click();
  await button(counter, 'I have sent it').click();
  await expect
    .poll(async () => (await customer.person.call(api.getOrder, { id })).refund)
    .toMatchObject({ status: 'sent', upiId: 'first@bank' });
});

test('a refund declined under the open sheet is not sent, and both read why', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await leaveRefundOpen(market, customer, shop);
  await customer.person.call(api.setRefundUpiId, { id, upiId: 'first@bank' });
  const [counter, phone] = await Promise.all([
    openApp(shop.owner, { path: `/shop/order/${id}` }),
    openApp(customer.person, { path: `/order/${id}` }),
  ]);
  await button(counter, 'Send refund').click();
  const reason = 'Already repaid in cash';
  await (await market.admin()).call(adminApi.settleRefund, { id, status: 'declined', reason });
  await expect(counter.getByText('Do not send it now.')).toBeVisible();
  await expect(counter.getByText(reason)).toBeAttached();
  await expect(phone.getByTestId('refund')).toContainText(reason);
});

test('a wrong UTR is cleared in Confirm payment', async ({ market, openApp }) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop, 'placed', { paymentMethod: 'upi' });
  await customer.person.call(api.claimPayment, { id, utr: '123456789012' });
  const counter = await openApp(shop.owner, { path: `/shop/order/${id}` });
  await button(counter, 'Confirm payment').click();
  await counter.getByRole('textbox', { name: /^UTR/ }).clear();
  await button(counter, 'Yes, I received it').click();
  await expect
    .poll(() => shop.owner.call(api.getOrder, { id }))
    .toMatchObject({ paymentStatus: 'paid', upiRef: null });
});

test('with no signal, the pay screen stops inviting payment at the deadline', async ({
  market,
  openWithSignal,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop, 'placed', { paymentMethod: 'upi' });
  const [phone, signal] = await openWithSignal(customer.person, `/order/${id}/pay`);
  await expect(button(phone, 'I have paid')).toBeVisible();
  await signal.lose();
  await phone.clock.install();
  await phone.reload();
  await expect(button(phone, 'I have paid')).toBeVisible();
  await phone.clock.fastForward(10 * MINUTE);
  await expect(phone.getByText('The time to pay is over')).toBeVisible();
  await expect(phone.getByRole('img', { name: /QR code/ })).toHaveCount(0);
});

test('a Cancel that got no answer at all does not claim to have failed', async ({
  market,
  openWithSignal,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop);
  const [phone, signal] = await openWithSignal(customer.person, `/order/${id}`);
  await phone.route('**/cancel', async (route) => {
    await signal.lose();
    await route.fetch();
    await route.abort('connectionreset');
  });
  await button(phone, 'Cancel').click();
  await button(phone, 'Cancel order').click();
  await expect(phone.getByTestId('toast')).toContainText('this may have gone through');
  signal.regain();
  await expect(button(phone, 'Reorder')).toBeVisible();
});
