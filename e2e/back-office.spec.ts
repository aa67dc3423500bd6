import { readFile } from 'node:fs/promises';
import { api, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import {
  CONNECTION_ERRORS,
  expect,
  expectAccessible,
  newPhone,
  type Page,
  photo,
  test,
} from './support';
import { isApi } from './support/api-calls';
import { actInOffice } from './support/office';
import { signInToOffice } from './support/sign-in';

const open = (office: Page, name: string) => office.getByRole('menuitem', { name }).click();

test('a coupon and a fee set here apply at the next checkout, and the statement is the sum of its invoices', async ({
  guard,
  market,
  openOffice,
}) => {
  const [shop, customer] = [
    await market.shop({ name: 'शीतल जल' }),
    await market.customer({ floor: 3 }),
  ];
  const earlier = await market.order(customer, shop, 'delivered');
  const office = await openOffice();

  await open(office, 'Settings');
  const save = office.getByRole('button', { name: 'Save' });
  await office.getByLabel('Platform fee').fill('7,500');
  await save.click();
  await expect(office.getByText('It must be at most ₹1,000')).toBeVisible();
  await office.getByLabel('Platform fee').fill('₹7.50');
  await office.getByLabel('legal name').fill('Jal Bazaar Pvt Ltd');
  guard.allow(CONNECTION_ERRORS);
  await office.context().setOffline(true);
  await save.click();
  await expect(office.getByText('The server cannot be reached').first()).toBeVisible();
  await office.context().setOffline(false);
  await save.click();
  await expect(office.getByText('Saved', { exact: true })).toBeVisible();

  await open(office, 'Coupons');
  await office.getByRole('link', { name: 'Create' }).click();
  await office.getByLabel('Percent off').fill('12.5');
  await office.getByRole('textbox', { name: 'Code' }).fill(' summer10 ');
  await office.getByLabel('At most').fill('3');
  await office.getByLabel('Last day').fill('31/02/2099');
  await save.click();
  await expect(office.getByText('Type a date such as')).toBeVisible();
  await expect(office.getByText('Type a whole number from 1 to 100')).toBeVisible();
  await office.getByLabel('Percent off').fill('10');
  await office.getByLabel('Last day').fill('31 Mar 2099');
  await save.click();
  const row = office.getByRole('row', { name: /SUMMER10/ });
  await expect(row).toContainText('10% up to ₹3');

  const later = await market.order(customer, shop, 'delivered', { couponCode: 'Summer10' });
  expect(later).toMatchObject({ platformFeePaise: 7_50, discountPaise: 3_00, totalPaise: 64_50 });
  expect(await customer.person.call(api.getOrder, { id: earlier.id })).toEqual(earlier);

  await row.click();
  await expect(office.getByLabel('Last day')).toHaveValue('31/03/2099');
  await office.getByLabel('Active').uncheck();
  await save.click();
  await expect(row.getByRole('cell').nth(5)).toHaveText('1');
  await expect(row).toContainText('Switched off');

  await open(office, 'Statements');
  await expect(office.getByRole('row', { name: /शीतल जल/ }).getByRole('cell')).toHaveText([
    'शीतल जल',
    '2',
    '₹129.50',
    '₹12.50',
    '₹3',
    '₹9.50',
    '₹0',
    '₹9.50',
  ]);
  await office.getByRole('link', { name: 'शीतल जल' }).click();
  await office.reload();
  await expect(office.getByRole('row', { name: earlier.invoiceNumber! })).toContainText('₹65');
  await expect(office.getByRole('row', { name: later.invoiceNumber! })).toContainText('₹64.50');
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    office.getByRole('button', { name: 'Download CSV' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffSupplier,.*\r\nशीतल जल,.*,65,5,0,5\r\nशीतल जल,.*,64.5,7.5,3,4.5$/,
  );

  await office.goBack();
  await expect(office.getByRole('heading', { name: 'All suppliers' })).toBeVisible();

  await open(office, 'Audit log');
  await expect(office.getByRole('row').nth(1)).toContainText(/Update coupon.*SUMMER10/);
  await expect(office.getByRole('row').nth(3)).toContainText('Platform fee: ₹7.50');
});

test('an admin clears the first screen: a claim, a stuck order, a report and a requested change', async ({
  guard,
  market,
  openOffice,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const rated = await market.order(customer, shop, 'delivered');
  await shop.driver.call(api.collectCash, { id: rated.id });
  const review = await customer.person.call(api.rateOrder, {
    id: rated.id,
    stars: 1,
    text: '<b>Rude</b> words',
  });
  await shop.owner.call(api.reportReview, { id: review.id, reason: 'Abusive' });
  const stuck = await market.order(customer, shop, 'out_for_delivery');
  const claimed = await market.order(customer, shop, 'placed', { paymentMethod: 'upi' });
  await customer.person.call(api.claimPayment, { id: claimed.id, utr: '123456789012' });
  await shop.owner.call(api.updateShop, { serviceRadiusKm: 8 });
  await shop.owner.call(api.uploadDocument, { kind: 'licence', upload: photo });
  await market.advance(180 * MINUTE);
  const office = await openOffice();
  const attendTo = async (queue: string) => {
    await open(office, 'Dashboard');
    await office.getByRole('link', { name: `1 ${queue}` }).click();
  };
  await expect(office.getByRole('heading', { name: 'Waiting for you' })).toBeVisible();

  await attendTo('Unconfirmed payment claims');
  const claimLink = office.getByRole('link', { name: String(claimed.number) });
  await claimLink.press('Enter');
  await office.goBack();
  await expect(office.getByLabel('Needs attention')).toHaveText('Unconfirmed claim');
  await claimLink.click();
  guard.allow(/^Status 502/);
  await office.route(isApi, (route) => route.fulfill({ status: 502, body: '<h1>Bad Gateway' }));
  await office.reload();
  await expect(office.getByRole('alert')).toContainText('The server cannot be reached');
  await expectAccessible(office);
  await office.unrouteAll();
  await office.getByRole('button', { name: 'Try again' }).click();
  await expect(office.getByText('123456789012')).toBeVisible();
  await actInOffice(office, 'Settle the claim', {
    choose: 'a refund is due',
    reason: 'On the bank statement',
  });
  await expect(office.getByText('Refund due', { exact: true })).toBeVisible();
  await actInOffice(office, 'Settle the refund', {
    choose: 'Nothing is owed',
    reason: 'They took cans instead',
  });
  await expect(office.getByRole('region', { name: 'Timeline' })).toContainText('Refund declined');

  await attendTo('Orders open for 3 hours');
  await office.getByRole('row', { name: String(stuck.number) }).click();
  await expect(office.getByRole('region', { name: 'Invoice' })).toContainText(
    'Given only at delivery',
  );
  await expect(office.getByText(stuck.deliveryCode!, { exact: true })).toHaveCount(0);
  await actInOffice(office, 'Fail the order', {
    choose: 'return them to stock',
    reason: 'Van broke down',
  });

  await attendTo('Reported reviews');
  await expect(office.getByText('<b>Rude</b> words')).toBeVisible();
  await actInOffice(office, 'Hide text', { reason: 'Abuse' });

  await attendTo('Suppliers to review');
  await office.getByRole('row', { name: shop.name }).click();
  await expect(office.getByRole('region', { name: 'Requested changes' })).toContainText(
    /now5 km.*requested8 km/,
  );
  await expect(office.getByRole('img', { name: 'Licence, new' })).toBeVisible();

  // An edit that arrives behind the open dialog is not approved unseen.
  const approve = { name: 'Approve the changes' };
  await office.getByRole('button', approve).click();
  await shop.owner.call(api.updateShop, { serviceRadiusKm: 9 });
  await office.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  await expect(office.getByText('9 km', { exact: true })).toBeAttached();
  await office.getByRole('dialog').getByRole('button', approve).click();
  await expect(office.getByRole('dialog')).toContainText('edits since you opened');
  await office.keyboard.press('Escape');
  await expect(office.getByRole('dialog')).toBeHidden();
  await actInOffice(office, 'Approve the changes', { choose: 'licence photo' });
  expect((await customer.person.call(api.getSupplier, { id: shop.id })).serviceRadiusKm).toBe(9);

  await open(office, 'Dashboard');
  await expect(office.getByRole('heading', { name: 'Nothing is waiting for you' })).toBeVisible();
  await open(office, 'Orders');
  await office.getByLabel('Order, invoice or mobile number').fill('Asha');
  await expect(office.getByRole('alert').filter({ hasText: 'The search must be' })).toBeVisible();
  await office.getByLabel('Order, invoice or mobile number').fill(`#${rated.number}`);
  await expect(office.getByRole('row')).toHaveText([/Placed/, /Delivered/]);
});

test('only an admin, or someone invited to be one, gets in, and lists page on the server', async ({
  market,
  openOffice,
  newDevice,
  page,
}) => {
  const phone = newPhone();
  await page.goto('/office/');
  await page.getByLabel('Mobile number').fill(phone);
  await page.keyboard.press('Enter');
  await page.getByLabel('SMS code').fill('654321');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong');
  await page.getByLabel('SMS code').fill('123456');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('not an admin');
  await expectAccessible(page);

  const office = await openOffice();
  await open(office, 'Admins');
  await actInOffice(office, 'Invite an admin', { type: { 'Mobile number': phone } });
  const colleague = await newDevice({ viewport: { width: 1280, height: 900 } });
  await signInToOffice(colleague, phone);

  const admin = await market.admin();
  for (let serial = 1; serial <= 26; serial++) {
    await admin.call(adminApi.createSupplier, {
      name: `Shop ${serial}.`,
      lat: 28.6,
      lon: 77.2,
      serviceRadiusKm: 2,
      ownerPhone: newPhone(),
    });
  }
  await market.advance(16 * MINUTE);
  await open(colleague, 'Suppliers');
  await colleague.getByRole('button', { name: 'Go to next page' }).click();
  await expect(colleague.getByRole('row')).toHaveText([/Name/, /Shop 1\./]);
  await colleague.reload();
  await expect(colleague.getByRole('row')).toHaveText([/Name/, /Shop 1\./]);
  await expectAccessible(colleague);

  await open(colleague, 'Admins');
  await actInOffice(colleague, 'Set your name', { type: { 'Your name': 'Meera Nair' } });
  await open(colleague, 'Dashboard');
  await expect(colleague.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
  const { items } = await admin.call(adminApi.listAdmins);
  await admin.call(
    adminApi.removeAdmin,
    items.find(({ name }) => name === 'Meera Nair')!,
  );
  await colleague.reload();
  await expect(colleague.getByText('Sign in to the back office')).toBeVisible();
});
