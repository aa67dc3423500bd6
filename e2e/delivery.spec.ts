import { api } from '@water/core';
import { newCoupon, stockOf } from '../apps/server/test/support/orders';
import {
  CONNAUGHT_PLACE,
  CONNECTION_ERRORS,
  expect,
  expectAccessible,
  geolocationOf,
  test,
  type Page,
} from './support';
import { enterCode, lockOut, otherThan } from './support/driver';
import { button, row } from './support/screen';

const status = (page: Page) => page.getByTestId('order-status').filter({ visible: true }).last();
const northOfDoor = (degrees: number) => ({
  ...CONNAUGHT_PLACE,
  lat: CONNAUGHT_PLACE.lat + degrees,
});

test('Acceptance 7: five wrong codes lock the order and alert the supplier; a new code delivers it', async ({
  openDelivery,
}) => {
  const { shop, customer, order, phone, counter, driver } = await openDelivery();
  const { id, deliveryCode } = order;
  await counter.goto(`/app/shop/order/${id}`);
  await row(counter, 'Invoice').click();
  await expect(counter.getByText('Given only on delivery')).toBeVisible();
  await button(driver, 'Enter Code').click();
  await expectAccessible(driver);

  await lockOut(driver, deliveryCode);
  await expect(counter.getByTestId('alert-locked')).toContainText('Delivery locked');
  expect(await shop.owner.call(api.getOrder, { id })).toMatchObject({
    codeLocked: true,
    lockAlert: true,
  });
  await expect(status(phone)).toContainText('Locked');

  await counter.getByTestId('alert-locked').click();
  await expect(counter.getByTestId('alert-locked')).toBeHidden();
  await button(counter, 'Chat').click();
  await expect(
    counter.getByRole('heading', { name: `Chat · Order #${order.number}` }),
  ).toBeVisible();

  await phone.getByRole('button', { name: /^Get a new code/ }).click();
  await expect(driver.getByText('The customer has a new code')).toBeVisible();
  await enterCode(driver, deliveryCode);
  await expect(driver.getByTestId('tries-left')).toHaveText('4 tries left');
  await enterCode(driver, (await customer.person.call(api.getOrder, { id })).deliveryCode);
  await expect(driver.getByTestId('code-result')).toContainText('Delivered');
});

test('Acceptance 8: the right code, even on the last try, delivers and opens the Rate screen', async ({
  openDelivery,
}) => {
  const { customer, order, phone, driver } = await openDelivery();
  const { id, deliveryCode = '' } = order;
  await button(driver, 'Enter Code').click();
  for (const left of [4, 3, 2, 1]) {
    await enterCode(driver, otherThan(deliveryCode));
    await expect(driver.getByTestId('tries-left')).toContainText(`${left} tr`);
  }
  await expect(driver.getByText('One more wrong code locks the order')).toBeVisible();

  await button(driver, '9').click();
  await expect(button(driver, 'Confirm code')).toBeDisabled();
  await button(driver, 'Erase the last digit').click();
  for (const digit of deliveryCode) await button(driver, digit).click();
  await button(driver, 'Confirm code').click();
  await expect(driver.getByTestId('code-result')).toContainText('Delivered');
  await phone.waitForURL(`**/order/${id}/rate`);
  await expect(phone.getByRole('radio', { name: '5 stars' })).toBeVisible();
  expect(await customer.person.call(api.getOrder, { id })).toMatchObject({ status: 'delivered' });
});

test('Acceptance 9: the marker moves and the ETA updates, also after the server restarts in mid-delivery', async ({
  market,
  openDelivery,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const { order, phone, counter, driver } = await openDelivery({
    stage: 'accepted',
    driverAt: northOfDoor(0.008),
  });
  const { id, deliveryCode } = order;
  await counter.goto(`/app/shop/order/${id}`);
  await expect(phone.getByTestId('marker-shop')).toBeVisible();
  await expect(phone.getByTestId('marker-driver')).toHaveCount(0);
  const pixelsToDoor = async () => {
    const [van, door] = await Promise.all(
      ['driver', 'home'].map((kind) => phone.getByTestId(`marker-${kind}`).boundingBox()),
    );
    return door!.y - van!.y;
  };

  await button(driver, 'Start Delivery').click();
  await expect(phone.getByTestId('ping-age')).toContainText(/updated \d+ seconds? ago/);
  await expect(phone.getByTestId('eta')).toHaveText('About 4 min away');
  const atFirst = await pixelsToDoor();
  await driver.context().setGeolocation(geolocationOf(northOfDoor(0.004)));
  await expect(phone.getByTestId('eta')).toHaveText('About 2 min away', { timeout: 30_000 });
  await expect.poll(pixelsToDoor).toBeLessThan(atFirst * 0.6);

  await button(driver, 'Enter Code').click();
  await market.restart(async () => {
    await driver.context().setGeolocation(geolocationOf(northOfDoor(0.001)));
    await enterCode(driver, otherThan(deliveryCode));
    await expect(driver.getByTestId('code-result')).toContainText('Saved, not confirmed');
  });
  await expect(driver.getByTestId('tries-left')).toHaveText('4 tries left', { timeout: 30_000 });
  for (const page of [phone, counter]) {
    await expect(page.getByTestId('eta')).toHaveText('About 1 min away', { timeout: 45_000 });
  }
  await enterCode(driver, deliveryCode);
  await expect(status(counter)).toContainText('Delivered');
  await phone.waitForURL(`**/order/${id}/rate`);
});

test('after a third lock the order can only fail, and with the goods back, stock and coupon return', async ({
  market,
  openDelivery,
}) => {
  const coupon = { couponCode: await newCoupon(market) };
  const { shop, customer, order, phone, counter, driver } = await openDelivery(coupon);
  const { id } = order;
  const newCode = phone.getByRole('button', { name: /^Get a new code/ });
  await button(driver, 'Enter Code').click();

  for (const lock of [1, 2, 3]) {
    await expect(driver.getByTestId('tries-left')).toHaveText('5 tries left');
    const { deliveryCode } = await customer.person.call(api.getOrder, { id });
    await lockOut(driver, deliveryCode, lock === 3 ? 'Take the water back' : undefined);
    await expect(status(phone)).toContainText('Locked');
    if (lock < 3) await newCode.click();
  }
  await expect(driver.getByTestId('code-result')).toContainText('Take the water back');
  await expect(newCode).toHaveCount(0);
  expect(await stockOf(shop)).toBe(99);
  await expect(market.orderRequest(customer, shop, coupon)).rejects.toThrow('coupon_limit_reached');

  await counter.goto(`/app/shop/order/${id}`);
  await button(counter, 'Mark failed').first().click();
  await counter.getByRole('textbox', { name: 'Reason' }).fill('No valid code');
  await counter.getByRole('radio', { name: /^The goods came back/ }).click();
  await button(counter, 'Close as not delivered').click();
  await expect(driver.getByTestId('code-result')).toContainText('Not delivered');
  await expect(status(phone)).toContainText('Not delivered');
  expect(await stockOf(shop)).toBe(100);
  expect(await market.order(customer, shop, 'placed', coupon)).toMatchObject({
    discountPaise: 10_00,
  });
});
