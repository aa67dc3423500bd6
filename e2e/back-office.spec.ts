import { readFile } from 'node:fs/promises';
import { api, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, expectAccessible, newPhone, type Page, photo, test } from './support';
import { actInOffice } from './support/office';

const open = (office: Page, name: string) => office.getByRole('menuitem', { name }).click();

test('a coupon and a fee set here apply at the next checkout, and the statement is the sum of its invoices', async ({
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
  await office.getByLabel('Platform fee').fill('₹7.50');
  await office.getByLabel('legal name').fill('Jal Bazaar Pvt Ltd');
  await expectAccessible(office);
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(office.getByText('Element updated')).toBeVisible();

  await open(office, 'Coupons');
  await office.getByRole('link', { name: 'Create' }).click();
  await office.getByLabel('Percent off').fill('10');
  await office.getByRole('textbox', { name: 'Code' }).fill(' summer10 ');
  await office.getByLabel('At most').fill('3');
  await office.getByLabel('Last day').fill('31/02/2099');
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(office.getByText('Type a date such as')).toBeVisible();
  await office.getByLabel('Last day').fill('31 Mar 2099');
  await expectAccessible(office);
  await office.getByRole('button', { name: 'Save' }).click();
  const row = office.getByRole('row', { name: /SUMMER10/ });
  await expect(row).toContainText('10% up to ₹3');

  const later = await market.order(customer, shop, 'delivered', { couponCode: 'Summer10' });
  expect(later).toMatchObject({ platformFeePaise: 7_50, discountPaise: 3_00, totalPaise: 64_50 });
  expect(await customer.person.call(api.getOrder, { id: earlier.id })).toEqual(earlier);

  await row.click();
  await expect(office.getByLabel('Last day')).toHaveValue('31/03/2099');
  await office.getByLabel('Active').uncheck();
  await office.getByRole('button', { name: 'Save' }).click();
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
  ]);
  await expectAccessible(office);
  await office.getByRole('button', { name: 'शीतल जल' }).click();
  await expect(office.getByRole('row', { name: earlier.invoiceNumber! })).toContainText('₹65');
  await expect(office.getByRole('row', { name: later.invoiceNumber! })).toContainText('₹64.50');
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    office.getByRole('button', { name: 'Download CSV' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffSupplier,.*\r\nशीतल जल,.*,65,5,0,5\r\nशीतल जल,.*,64.5,7.5,3,4.5$/,
  );

  await open(office, 'Audit log');
  await expect(office.getByRole('row').nth(1)).toContainText('Update coupon');
  await expectAccessible(office);
});

test('an admin clears the first screen: a claim, a stuck order, a report and a requested change', async ({
  market,
  openOffice,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const rated = await market.order(customer, shop, 'delivered');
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
  await expectAccessible(office);

  await attendTo('Unconfirmed payment claims');
  await office.getByRole('row', { name: String(claimed.number) }).click();
  await expect(office.getByText('123456789012')).toBeVisible();
  await actInOffice(office, 'Settle the claim', {
    choose: 'a refund is due',
    reason: 'On the bank statement',
  });
  await actInOffice(office, 'Settle the refund', {
    choose: 'The customer has it',
    reason: 'Confirmed by phone',
  });
  await expect(office.getByRole('region', { name: 'Timeline' })).toContainText('Refund received');
  await expectAccessible(office);

  await attendTo('Orders open for 3 hours');
  await office.getByRole('row', { name: String(stuck.number) }).click();
  await expect(office.getByRole('region', { name: 'Invoice' })).toContainText('Given at delivery');
  await expect(office.getByText(stuck.deliveryCode!, { exact: true })).toHaveCount(0);
  await actInOffice(office, 'Fail the order', {
    choose: 'return them to stock',
    reason: 'Van broke down',
  });

  await attendTo('Reported reviews');
  await expect(office.getByText('<b>Rude</b> words')).toBeVisible();
  await expectAccessible(office);
  await actInOffice(office, 'Hide text', { reason: 'Abuse' });

  await attendTo('Suppliers to review');
  await office.getByRole('row', { name: shop.name }).click();
  await expect(office.getByRole('region', { name: 'Requested changes' })).toContainText(
    /now5 km.*requested8 km/,
  );
  await expect(office.getByRole('img', { name: 'Licence, new' })).toBeVisible();
  await expectAccessible(office);
  await actInOffice(office, 'Approve the changes', { choose: 'licence photo' });
  expect((await customer.person.call(api.getSupplier, { id: shop.id })).serviceRadiusKm).toBe(8);

  await open(office, 'Dashboard');
  await expect(office.getByRole('heading', { name: 'Nothing is waiting for you' })).toBeVisible();
  await open(office, 'Orders');
  await office.getByLabel('Order or mobile number').fill(`#${rated.number}`);
  await expect(office.getByRole('row')).toHaveText([/Placed/, /Delivered/]);
});

test('only an admin, or someone invited to be one, gets in, and lists page on the server', async ({
  market,
  openOffice,
  page,
}) => {
  const phone = newPhone();
  await page.goto('/office/');
  await page.getByLabel('Mobile number').fill(phone);
  await page.keyboard.press('Enter');
  await page.getByLabel('SMS code').fill('123456');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('not an admin');
  await expectAccessible(page);

  const office = await openOffice();
  await open(office, 'Admins');
  await actInOffice(office, 'Invite an admin', { type: { 'Mobile number': phone } });
  const colleague = await openOffice(phone);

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
  await open(colleague, 'Suppliers');
  await colleague.getByRole('button', { name: 'Go to next page' }).click();
  await expect(colleague.getByRole('row')).toHaveText([/Name/, /Shop 1\./]);
  await colleague.reload();
  await expect(colleague.getByRole('row')).toHaveText([/Name/, /Shop 1\./]);
  await expectAccessible(colleague);
});
