import { api, HOUR, limits, MINUTE } from '@water/core';
import { enterWrongCodes } from '../apps/server/test/support/orders';
import { CONNECTION_ERRORS, expect, expectAccessible, newPhone, type Page, test } from './support';
import { button, field, row, tab } from './support/screen';
import { loseNextReply } from './support/signal';

const card = (page: Page, { number }: { number: number }) =>
  page.getByTestId('order-card').filter({ hasText: `#${number}` });

test('a supplier is alerted on any screen, accepts, assigns, rejects, and settles UPI money', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer({ floor: 3 })];
  const spare = await market.member(shop.owner, 'driver', 'Imran Khan');
  const busy = await market.order(customer, shop, 'out_for_delivery');
  const phone = await openApp(shop.owner);
  const read = ({ id }: { id: string }) => customer.person.call(api.getOrder, { id });

  await tab(phone, 'Catalogue').click();
  await button(phone, 'Add product').click();
  await field(phone, 'Brand').fill('Kinley');
  const first = await market.order(customer, shop);
  const second = await market.order(customer, shop);
  await expect(phone.getByTestId('alert-new')).toContainText(
    new RegExp(`2 new orders.*#${first.number}.*\\d+:\\d\\d left`),
  );
  await phone.getByTestId('alert-new').click();
  await expect(phone.getByTestId('alert-new')).toContainText(`New order#${second.number}`);
  await button(phone, 'Back').click();
  await expect(field(phone, 'Brand')).toHaveValue('Kinley');
  await button(phone, 'Back').click();
  await button(phone, 'Discard changes').click();
  await tab(phone, '2 Orders').click();
  await expect(phone.getByTestId('order-card')).toContainText(
    [first, second, busy].map(({ number }) => `#${number}`),
  );
  await expectAccessible(phone);

  await card(phone, first).getByRole('button', { name: 'Accept', exact: true }).click();
  const sheet = phone.getByRole('dialog');
  await expect(sheet.getByRole('button', { name: 'Ravi Kumar' })).toContainText('1 open order');
  await expectAccessible(phone);
  await row(phone, /Imran Khan.*Free now/).click();
  await expect(card(phone, first)).toContainText('Imran Khan');
  expect(await read(first)).toMatchObject({ status: 'accepted', driverId: spare.id });

  await shop.owner.call(api.updateProduct, { id: shop.product.id, inStock: 0 });
  await button(phone, 'Accept').click();
  await expect(sheet).toContainText(/Not enough Bisleri 20\sL can.*needs 1.*shows 0/);
  await button(phone, 'Correct the stock').click();
  await field(phone, 'Stock').fill('20');
  await button(phone, 'Save').click();

  await button(phone, 'Reject').click();
  await phone.getByRole('radio', { name: 'No driver is free' }).click();
  await button(phone, 'Reject order').click();
  await expect(phone.getByTestId('alert-new')).toBeHidden();
  expect(await read(second)).toMatchObject({
    status: 'rejected',
    cancelReason: 'No driver is free',
  });

  const paid = await market.order(customer, shop, 'placed', { paymentMethod: 'upi' });
  await customer.person.call(api.claimPayment, { id: paid.id, utr: '123456789012' });
  await expect(card(phone, paid)).toContainText('Customer says it is paid');
  await expect(button(phone, 'Accept')).toBeHidden();
  await button(phone, 'Confirm payment').click();
  await expect(field(phone, 'UTR')).toHaveValue('123456789012');
  await button(phone, 'Yes, I received it').click();
  await button(phone, 'Accept').click();
  await button(phone, 'Close').click();
  await expect(card(phone, paid).getByRole('button', { name: 'Assign driver' })).toBeVisible();

  const late = await market.order(customer, shop, 'placed', { paymentMethod: 'upi' });
  await market.advance(10 * MINUTE);
  await customer.person.call(api.claimPayment, { id: late.id });
  await expect(card(phone, late)).toContainText(/Cancelled.*Customer says it is paid/);
  await button(phone, 'Confirm payment').click();
  await expect(sheet).toContainText('you owe the customer a refund');
  await field(phone, 'UTR').fill('1234 5678 9012');
  await button(phone, 'Yes, I received it').click();
  await expect(sheet).toContainText('This UTR belongs to another payment');
  await field(phone, 'UTR').fill('');
  await button(phone, 'Yes, I received it').click();
  await expect(card(phone, late)).toContainText('Refund of ₹65 due');
  await customer.person.call(api.setRefundUpiId, { id: late.id, upiId: 'asha@bank' });
  await button(phone, 'Send refund').click();
  await expect(sheet).toContainText('asha@bank');
  await button(phone, 'I have sent it').click();
  await expect(card(phone, late)).toContainText('Refund of ₹65 sent');
  await expect(phone.getByRole('heading', { name: 'Money to settle (1)' })).toBeVisible();

  await market.advance(3 * HOUR);
  await expect(card(phone, busy)).toContainText('Open for over 3 hours');
  await phone.getByRole('radio', { name: 'Past orders' }).click();
  await expect(phone.getByTestId('order-card')).toContainText([/Cancelled/, /Rejected/]);
});

test('a lock waits for an absent supplier behind a full page of orders, and stays until it is dealt with', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop({ products: [{ inStock: 10 }] });
  await market.member(shop.owner, 'driver', 'Imran Khan');
  const customer = await market.customer();
  const [seen, failed] = [
    await market.order(customer, shop, 'out_for_delivery'),
    await market.order(customer, shop, 'out_for_delivery'),
  ];
  const oldest = await market.order(customer, shop);
  for (let placed = 0; placed < limits.pageSize; placed += limits.openOrders) {
    const neighbour = await market.customer();
    for (let own = 0; own < limits.openOrders; own++) await market.order(neighbour, shop);
  }
  for (const order of [seen, failed]) await enterWrongCodes(shop.driver, order, 5);

  const phone = await openApp(shop.owner);
  const alert = phone.getByTestId('alert-locked');
  await expect(phone.getByTestId('alert-new')).toContainText(`101 new orders#${oldest.number}`);
  await alert.click();
  await expect(phone.getByTestId('code-attempt')).toContainText([
    'Fifth wrong code',
    ...Array(4).fill('Wrong code'),
  ]);
  await expect(alert).toContainText(`Delivery locked#${failed.number}`);
  await expectAccessible(phone);
  await phone.goto('/app/inbox');
  await expect(alert).toContainText('2 deliveries locked');
  await button(phone, 'Back').click();
  await expect(alert).toContainText('2 deliveries locked');

  await alert.click();
  await button(phone, 'I have seen this').click();
  await button(phone, 'Change driver').click();
  await row(phone, 'Imran Khan').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
  expect(await customer.person.call(api.getOrder, { id: seen.id })).toMatchObject({
    driverName: 'Imran Khan',
    codeLocked: true,
  });
  await button(phone, 'Back').click();

  await expect(alert).toContainText(`Delivery locked#${failed.number}`);
  await alert.click();
  await button(phone, 'Mark failed').click();
  await phone.getByRole('radio', { name: 'Code not given' }).click();
  await button(phone, 'Close as not delivered').click();
  await expect(phone.getByText('Say whether the goods came back')).toBeVisible();
  await phone.getByRole('radio', { name: 'The goods came back' }).click();
  await button(phone, 'Close as not delivered').click();
  await expect(phone.getByTestId('order-steps')).toContainText('Code not given');
  await button(phone, 'Back').click();
  await expect(alert).toBeHidden();
  expect((await shop.owner.call(api.getProduct, { id: shop.product.id })).inStock).toBe(9);
});

test('a supplier keeps its catalogue, settings and team, and staff see only their part', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const [shop, customer] = [await market.shop(), await market.customer()];
  const phone = await openApp(shop.owner);
  const page = () => customer.person.call(api.getSupplier, { id: shop.id });

  await tab(phone, 'Catalogue').click();
  await button(phone, 'Add product').click();
  await phone.getByRole('radio', { name: 'Bottle' }).click();
  await field(phone, 'Brand').fill('Kinley');
  await field(phone, 'Size').fill('1 litre');
  await field(phone, 'Price').fill('40,50');
  await field(phone, 'Stock').fill('१,२००');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Type a price such as')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await field(phone, 'Price').fill('₹40.50');
  await loseNextReply(phone, api.createProduct);
  await button(phone, 'Save').click();
  await expect(phone.getByTestId('toast')).toContainText('may have gone through');
  await button(phone, 'Save').click();
  await expect(phone.getByTestId('product')).toHaveCount(2);
  await expect(row(phone, 'Kinley 1 L bottle')).toContainText(/₹40.50.*1200 in stock/);

  await row(phone, 'Bisleri').click();
  await field(phone, 'Price').fill('45');
  await field(phone, 'Stock').fill('150');
  await market.order(customer, shop, 'accepted', {
    items: [{ productId: shop.product.id, qty: 2 }],
  });
  await button(phone, 'Save').click();
  await expect(phone.getByText('took it from 100 to 98')).toBeVisible();
  await button(phone, 'Save 148, allowing for that').click();
  await expect(row(phone, 'Bisleri')).toContainText(/₹45.*148 in stock/);

  await row(phone, 'Kinley 1 L').click();
  await phone.getByRole('switch', { name: 'On sale' }).click();
  await button(phone, 'Save').click();
  await expect(row(phone, 'Kinley 1 L')).toContainText('Hidden from customers');
  expect((await page()).products).toHaveLength(1);
  await row(phone, 'Kinley 1 L').click();
  await expect(phone.getByRole('switch', { name: 'On sale' })).not.toBeChecked();
  await button(phone, 'Delete product').click();
  await button(phone, 'Delete').click();
  await expect(phone.getByTestId('product')).toHaveCount(1);

  await tab(phone, 'Orders').click();
  await phone.getByRole('switch', { name: 'Taking orders' }).click();
  await expect(phone.getByText('Closed until you switch this on')).toBeVisible();
  await tab(phone, 'Business').click();
  await row(phone, 'Settings').click();
  await field(phone, 'Rate for each floor').fill('7.5');
  await button(phone, 'More: Free floors').click();
  await expect(phone.getByText('floor 4 with no lift: ₹15')).toBeVisible();
  await row(phone, 'Monday').click();
  await field(phone, 'Opens').fill('6');
  await field(phone, 'Closes').fill('1 pm');
  await button(phone, 'Add hours').click();
  await field(phone, 'Opens').last().fill('१८:३०');
  await field(phone, 'Closes').last().fill('25');
  await button(phone, 'Use for every day').click();
  await expect(phone.getByText('Not a time')).toBeVisible();
  await field(phone, 'Closes').last().fill('2 am');
  await button(phone, 'Use for every day').click();
  await expect(row(phone, 'Friday')).toContainText('6:30 pm – 2:00 am (next day)');
  await row(phone, 'Sunday').click();
  for (let spans = 0; spans < 2; spans++) await button(phone, 'Remove these hours').first().click();
  await button(phone, 'Done').click();
  await field(phone, 'Your terms').fill('One empty can back');
  await expectAccessible(phone);
  await button(phone, 'Save').click();

  await row(phone, 'Team').click();
  expect(await page()).toMatchObject({
    isOpen: false,
    floorRatePaise: 7_50,
    freeFloors: 2,
    emptiesTerms: 'One empty can back',
    hours: {
      sun: [],
      sat: [
        { open: '06:00', close: '13:00' },
        { open: '18:30', close: '02:00' },
      ],
    },
  });
  const clerk = await market.person('Sunita Rao');
  await button(phone, 'Invite someone').click();
  await field(phone, 'mobile number').fill(shop.driver.phone);
  await button(phone, 'Send invitation').click();
  await expect(phone.getByText('already on your team')).toBeVisible();
  await field(phone, 'mobile number').fill(newPhone());
  await button(phone, 'Send invitation').click();
  await row(phone, 'Take back the invitation').click();
  await expect(phone.getByRole('heading', { name: 'Invited' })).toBeHidden();
  await button(phone, 'Invite someone').click();
  await phone.getByRole('radio', { name: 'Staff member' }).click();
  await field(phone, 'mobile number').fill(`0${clerk.phone.slice(3)}`);
  await button(phone, 'Send invitation').click();
  await expect(phone.getByText('Staff member · until')).toBeVisible();
  await market.join(clerk);
  await expect(button(phone, 'Remove Sunita Rao')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Remove Ravi Kumar').click();
  await expect(phone.getByText('Their open order will need another driver')).toBeVisible();
  await button(phone, 'Remove from the team').click();
  await expect(phone.getByText('No drivers yet')).toBeVisible();

  const counter = await openApp(clerk);
  await expect(button(counter, 'Assign driver')).toBeVisible();
  for (const path of ['team', 'approval/licence']) {
    await counter.goto(`/app/shop/${path}`);
    await expect(counter).toHaveURL(/shop\/business/);
  }
  await expect(row(counter, 'Settings')).toBeVisible();
  await expect(row(counter, 'Team')).toBeHidden();
  await row(counter, 'Approval and papers').click();
  await expect(counter.getByText('Only the owner can change')).toBeVisible();
  await expect(row(counter, 'FSSAI licence')).toBeHidden();
});
