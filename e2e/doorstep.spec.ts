import { api, DAY, MINUTE } from '@water/core';
import { expect, expectAccessible, test } from './support';
import { addCans, placeOrder, readCode } from './support/customer';
import { enterCode } from './support/driver';
import { button, shown } from './support/screen';

test('Acceptance 6: Accept reaches the customer as a push and on the timeline, in a cash order made and delivered through the screens alone', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop();
  const { person } = await market.customer({ floor: 5 });
  const [customer, supplier, driver] = await Promise.all([
    openApp(person),
    openApp(shop.owner),
    openApp(shop.driver),
  ]);

  await customer.getByTestId('supplier-card').getByRole('button').click();
  await addCans(customer, 2);
  const id = await placeOrder(customer);
  await expect(shown(customer, 'time-left')).toContainText(/1[45]:\d\d left for the supplier/);
  await expect(button(customer, 'Cancel')).toBeVisible();
  const code = await readCode(customer);
  await expect(
    customer.getByRole('img', { name: `Delivery code: ${[...code].join(', ')}` }),
  ).toBeVisible();
  await expectAccessible(customer);

  await supplier.getByTestId('order-card').getByRole('button').first().click();
  await button(supplier, 'Accept').click();
  await Promise.all([
    expect(customer.getByTestId('toast')).toContainText('was accepted', { timeout: 5000 }),
    expect(shown(customer, 'order-steps')).toContainText(/Accepted(?!Still)/, { timeout: 5000 }),
  ]);
  await expect(button(customer, 'Cancel')).toBeHidden();

  await button(driver, 'Start Delivery').click();
  await expect(shown(customer, 'order-status')).toHaveText('Out for delivery');
  await expect(customer.getByTestId('marker-driver')).toBeVisible();
  await expectAccessible(customer);
  await button(driver, 'Enter Code').click();
  await enterCode(driver, code);
  await expect(driver.getByTestId('code-result')).toContainText('Delivered');
  await button(driver, 'Cash Collected').click();
  await expect(shown(supplier, 'order-status')).toHaveText('Delivered');

  await customer.waitForURL(`**/order/${id}/rate`);
  await customer.getByRole('radio', { name: '4 stars' }).click();
  const review = customer.getByRole('textbox', { name: /^Review/ });
  await review.fill('x'.repeat(501));
  await button(customer, 'Send rating').click();
  await expect(customer.getByText('Use at most 500 characters.')).toBeVisible();
  await review.fill('Carried it up five floors.');
  await expectAccessible(customer);
  await button(customer, 'Send rating').click();

  await customer.getByRole('button', { name: /^Your rating/ }).click();
  await expect(review).toHaveValue('Carried it up five floors.');
  await customer.getByRole('radio', { name: '5 stars' }).click();
  await button(customer, 'Save').click();
  await expect(customer.getByRole('img', { name: '5 out of 5 stars' })).toBeVisible();
  await expect(customer.getByTestId('delivery-code')).toHaveCount(0);

  await customer.getByRole('button', { name: /^Invoice/ }).click();
  const order = await person.call(api.getOrder, { id });
  await expect(customer.getByRole('heading', { name: shop.name })).toBeVisible();
  await expect(customer.getByText(/FSSAI licence \d{14}/).last()).toBeVisible();
  await expect(customer.getByTestId('invoice-facts')).toContainText(`${order.invoiceNumber}`);
  await expect(shown(customer, 'price-total')).toHaveText('₹165');
  await expectAccessible(customer);
  expect(order).toMatchObject({ status: 'delivered', paymentStatus: 'paid', rating: { stars: 5 } });
});

test('an order that nobody accepts expires on both screens, and a day later its address is hidden', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop);
  const [phone, counter] = await Promise.all([openApp(customer.person), openApp(shop.owner)]);
  await Promise.all([phone.goto(`/app/order/${id}`), counter.goto(`/app/shop/order/${id}`)]);
  await expect(button(counter, 'Accept')).toBeVisible();

  await market.advance(15 * MINUTE);
  for (const page of [phone, counter])
    await expect(page.getByText('did not accept within 15 minutes').first()).toBeVisible();
  await expect(button(counter, 'Accept')).toHaveCount(0);
  await expect(counter.getByText(customer.address.line)).toBeVisible();

  await market.advance(DAY);
  await counter.reload();
  await expect(counter.getByText('The address is no longer shown.')).toBeVisible();
  await expect(counter.getByText(customer.address.line)).toHaveCount(0);
});
