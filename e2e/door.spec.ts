import { api } from '@water/core';
import { enterWrongCodes, entryFor } from '../apps/server/test/support/orders';
import { openSocket } from '../apps/server/test/support/socket';
import { CONNAUGHT_PLACE, expect, expectAccessible, geolocationOf, test } from './support';
import { enterCode, otherThan } from './support/driver';
import { button, shown, tapTwice } from './support/screen';

const DOWN_THE_ROAD = { ...CONNAUGHT_PLACE, lat: CONNAUGHT_PLACE.lat + 0.005 };
const taskOf = ({ id }: { id: string }) => `/driver/order/${id}`;

test('someone else opens the door, with a message in Hindi from the customer’s own phone', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop();
  const customer = await market.customer({ receiverName: 'Kamla', note: 'Ring twice' });
  const order = await market.order(customer, shop, 'out_for_delivery');
  const phone = await openApp(customer.person, { path: `/order/${order.id}` });
  await phone.evaluate('navigator.share = async ({ text }) => void (window.shared = text)');
  await button(phone, 'Someone else is at home').click();
  await phone.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(phone.getByTestId('for-the-door')).toContainText('पानी अंदर आ जाने के बाद ही');
  await expectAccessible(phone);
  await button(phone, 'Send as a message').click();
  const message = await phone.evaluate<string>('window.shared');
  expect(message).toMatch(/पानी अंदर आ जाने के बाद ही.*\n₹45 नकद दें/);

  const driver = await openApp(shop.driver, { path: taskOf(order) });
  await expect(driver.getByText('Hand it to Kamla').last()).toBeVisible();
  await expect(driver.getByText('Ring twice').last()).toBeVisible();
  await button(driver, 'Enter Code').click();
  await enterCode(driver, /कोड (\d{4})/.exec(message)?.[1]);
  await phone.waitForURL('**/rate');
  await expect(phone.getByText('Did the water reach you?')).toHaveCount(0);
});

test('nobody is home: said with no signal, heard by both, and delivered on the second visit', async ({
  market,
  openApp,
  openWithSignal,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const order = await market.order(customer, shop, 'out_for_delivery');
  await customer.person.call(api.updateMe, { language: 'hi' });
  const phone = await openApp(customer.person, { path: `/order/${order.id}` });
  const [driver, signal] = await openWithSignal(shop.driver, taskOf(order));
  await button(driver, 'I’m at the door').click();
  await expect(phone.getByText('ड्राइवर आपके दरवाज़े पर है', { exact: true })).toBeVisible();

  await signal.lose();
  await button(driver, 'Can’t deliver').click();
  await button(driver, 'Nobody is at home').click();
  await expect(shown(driver, 'door-standing')).toContainText(
    'Nobody is told until there is signal',
  );
  await expect(button(driver, 'Ring the shop')).toBeVisible();
  signal.regain();
  await expect(shown(driver, 'door-standing')).toContainText('have been told');
  await expect(phone.getByText('घर पर कोई नहीं है')).toBeVisible();
  const counter = await openApp(shop.owner, { path: `/shop/order/${order.id}` });
  await expect(counter.getByText('Could not deliver: Nobody is at home')).toBeVisible();

  await button(phone, 'चैट').click();
  await button(phone, 'अब घर पर कोई है').click();
  const toast = await driver.getByTestId('toast').boundingBox();
  const back = await button(driver, 'Back').boundingBox();
  expect(toast?.x).toBeGreaterThan(Number(back?.x) + Number(back?.width));
  await button(driver, 'Chat · 1 new').click();
  await expect(driver.getByTestId('message')).toContainText('Someone is at home now');
  await button(driver, 'Back').click();
  await expect(button(driver, 'Chat')).toBeVisible();
  await button(driver, 'Enter Code').click();
  await enterCode(driver, order.deliveryCode);
  await phone.waitForURL('**/rate');
});

test('a whole delivery with no signal, from Start down the road to cash at the door', async ({
  market,
  openWithSignal,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id, deliveryCode } = await market.order(customer, shop, 'accepted');
  const [driver, signal] = await openWithSignal(shop.driver, taskOf({ id }));
  await driver.context().setGeolocation(geolocationOf(DOWN_THE_ROAD));
  await expect(button(driver, 'Start Delivery')).toBeVisible();
  await signal.lose();
  await button(driver, 'Start Delivery').click();
  await driver.context().setGeolocation(geolocationOf(CONNAUGHT_PLACE));
  await button(driver, 'I’m at the door').click();
  await button(driver, 'Enter Code').click();
  await enterCode(driver, deliveryCode);
  await expect(driver.getByTestId('code-result')).toContainText('Saved, not confirmed');
  await button(driver, 'Cash Collected').click();
  await driver.context().setGeolocation(geolocationOf(DOWN_THE_ROAD));
  await driver.reload();
  expect((await shop.owner.call(api.getOrder, { id })).status).toBe('accepted');

  signal.regain();
  await expect
    .poll(() => shop.owner.call(api.getOrder, { id }), { timeout: 40_000 })
    .toMatchObject({
      status: 'delivered',
      paymentStatus: 'paid',
      farDelivery: null,
      arrivedAt: expect.any(String),
    });
  const [entry] = (await shop.owner.call(api.listCodeAttempts, { id })).items;
  expect([0, null]).toContain(entry?.distanceMetres);
});

test('a lock that comes while a saved code is being changed takes the screen', async ({
  market,
  openWithSignal,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const order = await market.order(customer, shop, 'out_for_delivery');
  await enterWrongCodes(shop.driver, order, 4);
  const [driver, signal] = await openWithSignal(shop.driver, `${taskOf(order)}/code`);
  await expect(driver.getByTestId('tries-left')).toHaveText('1 try left');
  await signal.lose();
  await enterCode(driver, otherThan(order.deliveryCode));
  await button(driver, 'Change the code').click();
  signal.regain();
  await expect(driver.getByTestId('code-result')).toContainText('Locked after 5 wrong codes');

  for (let lock = 2; lock <= 3; lock++)
    await enterWrongCodes(
      shop.driver,
      await customer.person.call(api.reissueCode, { id: order.id }),
      5,
    );
  await driver.goto(`/app${taskOf(order)}`);
  await expect(driver.getByText('Take the water back').last()).toBeVisible();
  await expect(button(driver, /Enter Code|Cash Collected/)).toHaveCount(0);
  await expect(driver.getByTestId('amount-to-collect')).toHaveCount(0);
});

test('a saved code outlives a change of driver, and delivers when the order comes back', async ({
  market,
  openWithSignal,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id, deliveryCode } = await market.order(customer, shop, 'out_for_delivery');
  const [driver, signal] = await openWithSignal(shop.driver);
  await button(driver, 'Enter Code').click();
  await signal.lose();
  await enterCode(driver, deliveryCode);
  await expect(driver.getByTestId('code-result')).toContainText('Saved, not confirmed');
  const relief = await market.member(shop.owner, 'driver');
  await shop.owner.call(api.assignDriver, { id, driverId: relief.id });
  signal.regain();
  await expect(driver.getByTestId('code-result')).toContainText('This order is not with you');
  const outcomes = async () =>
    (await shop.owner.call(api.listCodeAttempts, { id })).items.map(({ outcome }) => outcome);
  await expect.poll(outcomes).toEqual(['former_driver']);
  await shop.owner.call(api.assignDriver, { id, driverId: shop.driver.id });
  await expect.poll(outcomes, { timeout: 40_000 }).toEqual(['delivered', 'former_driver']);
});

test('a code typed far away asks the customer, whose "no" opens a problem', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const order = await market.order(customer, shop, 'out_for_delivery');
  const phone = await openApp(customer.person, { path: `/order/${order.id}` });
  await expect(phone.getByTestId('delivery-code')).toBeVisible();
  const driver = await openApp(shop.driver, { at: DOWN_THE_ROAD, path: `${taskOf(order)}/code` });
  await enterCode(driver, order.deliveryCode);
  await phone.waitForURL('**/rate');
  await button(phone, 'No, it did not').click();
  await phone.waitForURL('**/problem?kind=not_delivered');
  await button(phone, 'Back').click();
  await button(phone, 'Yes, it came').click();
  await expect
    .poll(() => shop.owner.call(api.getOrder, { id: order.id }))
    .toMatchObject({ farDelivery: 'confirmed' });
});

test('the code, the ETA and the driver share the first screen of a small phone, until the driver goes', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const order = await market.order(customer, shop, 'out_for_delivery');
  const socket = await openSocket(shop.driver);
  const south = { ...CONNAUGHT_PLACE, lat: CONNAUGHT_PLACE.lat - 0.02 };
  await socket.send('driver:ping', { orderId: order.id, ...south, at: new Date().toISOString() });
  await socket.close();
  const phone = await openApp(customer.person, {
    path: `/order/${order.id}`,
    viewport: { width: 360, height: 640 },
  });
  for (const part of ['delivery-code', 'eta', 'marker-driver'])
    await expect(shown(phone, part)).toBeInViewport({ ratio: 1 });

  await shop.owner.call(api.removeMember, { id: shop.driver.id });
  await expect(phone.getByText('Finding a driver').first()).toBeInViewport();
  await expect(phone.getByTestId('eta')).toHaveCount(0);
});

test('the last try fits the smallest phone in Hindi, and the supplier’s bar follows the lock', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const order = await market.order(customer, shop, 'out_for_delivery');
  await enterWrongCodes(shop.driver, order, 3);
  await shop.driver.call(api.updateMe, { language: 'hi' });
  const driver = await openApp(shop.driver, {
    path: `${taskOf(order)}/code`,
    viewport: { width: 320, height: 568 },
  });
  await driver.getByTestId('otp-input-hidden').fill(otherThan(order.deliveryCode));
  await tapTwice(button(driver, 'कोड भेजें'));
  await expect(driver.getByTestId('tries-left')).toHaveText('1 मौका बाकी');
  await expect(driver.getByTestId('tries-left')).toBeInViewport({ ratio: 1 });

  const counter = await openApp(shop.owner);
  await enterWrongCodes(shop.driver, order, 1);
  await expect(counter.getByTestId('alert-locked')).toBeVisible();
  await shop.driver.call(
    api.enterCode,
    entryFor(await customer.person.call(api.reissueCode, { id: order.id })),
  );
  await expect(counter.getByTestId('alert-unlocked')).toContainText('Was locked earlier, not now');
  await expect(counter.getByTestId('alert-locked')).toHaveCount(0);
});
