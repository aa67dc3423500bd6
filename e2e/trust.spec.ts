import { api, DAY, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Page } from '@playwright/test';
import { CONNAUGHT_PLACE, newPhone, NOIDA, photo } from '../apps/server/test/support/market';
import { expect, test } from './support';
import { actInOffice } from './support/office';
import { fillInSignIn } from './support/sign-in';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

test('a supplier’s link lands on its page after sign-up, and the customer can hide it', async ({
  market,
  openApp,
  page,
}) => {
  const shop = await market.shop();
  const counter = await openApp(shop.owner, { path: '/shop/share' });
  const link = await counter.getByTestId('shop-link').innerText();
  const saved = counter.waitForEvent('download');
  await button(counter, 'Save the QR code').click();
  expect((await saved).suggestedFilename()).toBe('shop-qr-code.png');

  await page.goto(link);
  await page.waitForURL('**/sign-in');
  await page.reload();
  await fillInSignIn(page, newPhone());
  await page.getByRole('textbox').fill('Asha Verma');
  await page.keyboard.press('Enter');
  await page.waitForURL(link);
  await button(page, 'Hide this supplier').click();
  await expect(page.getByText('You have hidden this supplier')).toBeVisible();
  await page.goto('/app/hidden');
  await button(page, `Show again: ${shop.name}`).waitFor();
  await button(page, `Show again: ${shop.name}`).click();
  await expect(page.getByText('You have hidden no supplier')).toBeVisible();
});

test('a supplier blocks a customer and an admin suspends them, and both undo it', async ({
  market,
  openApp,
  openOffice,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop, 'delivered');
  const counter = await openApp(shop.owner, { path: `/shop/order/${id}` });
  await button(counter, 'Block this customer').click();
  await button(counter, /^Block$/).click();
  await button(counter, 'See blocked customers').click();
  await button(counter, 'Unblock Asha').waitFor();
  await button(counter, 'Unblock Asha').click();
  await expect(counter.getByText('You have blocked nobody')).toBeVisible();

  const [phone, office] = [
    await openApp(customer.person, { path: '/profile' }),
    await openOffice(),
  ];
  await office.goto(`/office/#/orders/${id}/show`);
  await actInOffice(office, 'Suspend the customer', { reason: 'Prank orders' });
  await expect(phone.getByText('Prank orders')).toBeVisible();
  await office.goto('/office/#/suspended');
  await actInOffice(office, 'Lift the suspension');
  await expect(phone.getByText('Prank orders')).toBeHidden();
});

test('a seller asks to join, and an admin makes a draft, corrects it and deletes it', async ({
  market,
  openApp,
  openOffice,
}) => {
  const seller = await market.person();
  const [phone, office] = [await openApp(seller, { path: '/sell' }), await openOffice()];
  await field(phone, 'Business name').fill('Gupta Water');
  await field(phone, 'Shop’s address').fill('4 Ring Road');
  await button(phone, 'Send request').click();
  await expect(phone.getByText('We have your request')).toBeVisible();
  await office.goto('/office/#/applicants');
  await actInOffice(office, 'Decline', { reason: 'Which brands?' });
  await expect(phone.getByText('Which brands?')).toBeVisible();
  await field(phone, 'Anything else').fill('Bisleri');
  await button(phone, 'Ask again').click();
  await expect(phone.getByText('We have your request')).toBeVisible();

  await office.reload();
  await office.getByText('Bisleri').waitFor();
  await office.getByRole('link', { name: 'Make it a supplier' }).click();
  await expect(office.getByText('4 Ring Road')).toBeVisible();
  await office.getByLabel('Latitude').fill(String(NOIDA.lat));
  await office.getByLabel('Longitude').fill(String(NOIDA.lon));
  await expect(office.getByText('outside the served area')).toBeVisible();
  await button(office, 'Create and invite the owner').click();
  await office.getByRole('link', { name: 'Correct the draft' }).click();
  expect(await seller.call(api.getJoinRequest)).toEqual({ request: null });
  await office.getByLabel('Longitude').fill(String(CONNAUGHT_PLACE.lon));
  await expect(office.getByText('outside the served area')).toBeHidden();
  await button(office, 'Save').click();
  await office.getByRole('link', { name: 'Gupta Water' }).click();
  await expect(office.getByText(`${NOIDA.lat}, ${CONNAUGHT_PLACE.lon}`)).toBeVisible();
  await actInOffice(office, 'Delete the draft');
  await expect(office.getByText('No supplier matches')).toBeVisible();
});

test('a failing lab report earns no tick, a farm is listed, and a licence comes up again', async ({
  market,
  openApp,
  openOffice,
}) => {
  const labReport = {
    lab: 'City Lab',
    brand: 'Bisleri',
    testedOn: '2023-05-01',
    tds: 900,
    ph: 5.2,
  };
  const shop = await market.draftShop({
    ...CONNAUGHT_PLACE,
    labReport,
    products: [{ unitPricePaise: 1_00 }],
  });
  await shop.owner.call(api.uploadDocument, { kind: 'lab_report', upload: photo });
  await shop.owner.call(api.submitShop);
  const office = await openOffice();
  await office.goto(`/office/#/suppliers/${shop.id}/show`);
  await expect(office.getByText('TDS 900 (limit 500)')).toBeVisible();
  await button(office, 'Approve').click();
  await expect(office.getByText('The lab report cannot be ticked')).toBeVisible();
  await button(office, 'Cancel').click();
  await (await market.admin()).call(adminApi.approveSupplier, { id: shop.id, checks: ['licence'] });

  const farmer = await market.customer();
  for (let made = 0; made < 5; made++) {
    const { id } = await market.order(farmer, shop, 'delivered');
    await farmer.person.call(api.rateOrder, { id, stars: 5 });
  }
  await farmer.person.call(api.updateMe, { language: 'hi' });
  const phone = await openApp(farmer.person, { path: `/supplier/${shop.id}`, locale: 'hi-IN' });
  await expect(phone.getByTestId('star-histogram')).toContainText('सब 1 ही ग्राहक से');
  await phone.getByTestId('trust').click();
  await expect(phone.getByTestId('lab-figures')).toContainText('इस पर बैज नहीं मिल सकता');
  await phone.close();

  await market.advance(10 * MINUTE);
  await office.goto('/office/#/patterns');
  await expect(office.getByText('Of 5 rated orders, by 1 customer')).toBeVisible();
  // In steps, since a sign-in ends after 90 idle days.
  for (let step = 0; step < 5; step++) {
    await market.advance(74 * DAY);
    await office.goto('/office/#/licences');
    await office.reload();
    await office.getByText(/No licence was checked|It still holds/).waitFor();
  }
  await actInOffice(office, 'It still holds');
  await expect(office.getByText('No licence was checked')).toBeVisible();
});
