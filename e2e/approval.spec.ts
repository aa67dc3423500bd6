import { api, DAY, indianDay, toIndianDate } from '@water/core';
import { adminApi } from '@water/core/admin';
import { CONNAUGHT_PLACE, expect, expectAccessible, newPhone, test } from './support';
import { actInOffice } from './support/office';
import { photograph } from './support/photos';
import { button, field, row, tab } from './support/screen';

const daysFromNow = (days: number) => indianDay(new Date(Date.now() + days * DAY));

test('a supplier is invited, refused, approved, listed and suspended', async ({
  market,
  openApp,
  openOffice,
}) => {
  const invited = await market.person('Mohan Gupta');
  const office = await openOffice();
  await office.getByRole('menuitem', { name: 'Suppliers' }).click();
  await office.getByRole('link', { name: 'Create' }).click();
  await office.getByLabel('Business name').fill('Neer Jal');
  await office.getByLabel("Owner's mobile number").fill(invited.phone);
  await office.getByLabel('Latitude').fill(String(CONNAUGHT_PLACE.lat + 0.01));
  await office.getByLabel('Longitude').fill(String(CONNAUGHT_PLACE.lon));
  await button(office, 'Create and invite the owner').click();
  await expect(office).toHaveURL(/show/);

  const owner = await openApp(invited);
  await button(owner, 'Accept invitation').click();
  await expect(owner.getByText('Nothing is on sale')).toBeVisible();
  await button(owner, 'Complete your application').click();
  await expect(owner.getByText('1 of 3 steps done')).toBeVisible();
  await expectAccessible(owner);
  await button(owner, 'Next: Business details').click();
  await field(owner, 'Address').fill('4 Panchkuian Road');
  await field(owner, 'care number').fill('011-2345 6789');
  await button(owner, 'Save').click();
  await button(owner, 'Next: FSSAI licence').click();
  await field(owner, 'FSSAI number').fill('१३३२ 1001 000123');
  await field(owner, 'Valid until').fill('31/02/2099');
  await photograph(owner, 'Blurred');
  await button(owner, 'Save').click();
  await expect(owner.getByText('Type a date that has not passed')).toBeVisible();
  await expectAccessible(owner);
  await field(owner, 'Valid until').fill('31 Mar 2099');
  await button(owner, 'Save').click();
  await button(owner, 'Submit for approval').click();
  await expect(owner.getByRole('heading', { name: 'Under review' })).toBeVisible();

  await office.reload();
  await actInOffice(office, 'Reject', { reason: 'The licence photo is blurred' });
  await expect(owner.getByTestId('status-reason')).toContainText('The licence photo is blurred');
  await expectAccessible(owner);
  await row(owner, 'FSSAI licence').click();
  await expect(field(owner, 'Valid until')).toHaveValue('31/03/2099');
  await expect(owner.getByRole('img', { name: /^Photo of the/ })).toHaveJSProperty(
    'naturalWidth',
    1800,
  );
  await photograph(owner, 'FSSAI licence');
  await button(owner, 'Save').click();
  const hasReport = owner.getByRole('switch', { name: 'I have a lab report' });
  await row(owner, 'Lab report').click();
  await hasReport.click();
  await button(owner, 'Save').click();
  await expect(owner.getByText('Type a number from 0 to 14')).toBeVisible();
  await hasReport.click();
  await button(owner, 'Save').click();
  await row(owner, /^Lab report.*Optional/).click();
  await hasReport.click();
  await field(owner, 'Brand that was tested').fill('Bisleri');
  await field(owner, 'Laboratory').fill('Shriram Institute');
  await field(owner, 'Date of the test').fill('१५-१-२५');
  await field(owner, 'TDS').fill('85');
  await field(owner, 'pH').fill('7.2');
  await button(owner, 'Save').click();
  await expect(row(owner, /^Lab report/)).toContainText('Still needed: photo of the report');
  await button(owner, 'Next: Lab report').click();
  await photograph(owner, 'Lab report');
  await button(owner, 'Save').click();
  await button(owner, 'Submit again').click();
  await button(owner, 'Add your products').click();
  await button(owner, 'Add product').first().click();
  await field(owner, 'Brand').fill('Bisleri');
  await field(owner, 'Price').fill('40');
  await field(owner, 'Stock').fill('50');
  await button(owner, 'Save').click();
  await tab(owner, 'Orders').click();
  await expect(button(owner, 'Invite a driver')).toBeVisible();
  await tab(owner, 'Business').click();
  await row(owner, 'Settings').click();
  await row(owner, 'Monday').click();
  for (const end of ['Opens', 'Closes']) await field(owner, end).fill('12 am');
  await button(owner, 'Use for every day').click();
  await button(owner, 'Save').click();

  const customer = await openApp((await market.customer()).person);
  await expect(customer.getByText('Nobody delivers here yet')).toBeVisible();
  await office.reload();
  await actInOffice(office, 'Approve', { choose: 'licence photo', reason: 'Clear now' });
  await expect(owner.getByTestId('standing').filter({ visible: true })).toContainText('Approved');

  await customer.reload();
  await row(customer, 'Neer Jal').click();
  await expect(customer.getByTestId('trust')).toContainText('13321001000123');

  await actInOffice(office, 'Suspend', { reason: 'Broken seals' });
  await customer.reload();
  await expect(customer.getByText('This supplier is not available')).toBeVisible();
  await customer.goto('/app/home');
  await expect(customer.getByText('Nobody delivers here yet')).toBeVisible();
  await button(owner, 'See details').click();
  await expect(owner.getByTestId('status-reason')).toContainText('Broken seals');
  await expect(owner.getByTestId('approval-history').getByRole('listitem')).toContainText([
    'Suspended',
    /Approved.*Clear now/,
    'Submitted',
    'Not approved',
    'Submitted',
    'Added to the marketplace',
  ]);
  await expectAccessible(owner);
});

test('a rating reaches the supplier at once, and its reply reaches the customer', async ({
  market,
  openApp,
}) => {
  const [shop, buyer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(buyer, shop, 'delivered');
  const owner = await openApp(shop.owner, { path: '/shop/business' });
  const customer = await openApp(buyer.person, { path: `/order/${id}/rate` });
  await customer.getByRole('radio', { name: '4 stars' }).click();
  await field(customer, 'Review').fill('Cold and quick');
  await button(customer, 'Send rating').click();

  await expect(owner.getByTestId('star-histogram')).toContainText('4.0');
  await expectAccessible(owner);
  await row(owner, /^Reviews/).click();
  await button(owner, 'Reply').click();
  await field(owner, 'Your reply').fill('Thank you, Asha');
  await button(owner, 'Post reply').click();
  await expect(owner.getByTestId('review')).toContainText(/Cold and quick.*Thank you, Asha/);
  await expect(button(owner, 'Reply')).toBeHidden();
  await expectAccessible(owner);
  await customer.goto(`/app/supplier/${shop.id}`);
  await expect(customer.getByTestId('review')).toContainText('Thank you, Asha');
});

test('an approved supplier requests and withdraws changes, and renews a lapsed licence', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop({ fssaiExpiresOn: daysFromNow(2) });
  const owner = await openApp(shop.owner);
  const changes = owner.getByTestId('requested-changes');
  await expect(owner.getByTestId('standing')).toContainText('Licence expires soon');
  await button(owner, 'See details').click();

  await row(owner, 'Delivery area').click();
  await field(owner, 'Delivery radius').fill('7.5');
  await button(owner, 'Move the pin').click();
  await button(owner, 'Back').click();
  await expect(field(owner, 'Delivery radius')).toHaveValue('7.5');
  await button(owner, 'Move the pin').click();
  await field(owner, 'Area, PIN code').fill('Karol Bagh');
  await row(owner, 'Karol Bagh').first().click();
  await button(owner, 'The pin is on my shop').click();
  await expectAccessible(owner);
  await button(owner, 'Save').click();
  await expect(changes).toContainText(/Shop’s position.*Now5 km.*Requested7.5 km/);
  expect((await shop.owner.call(api.getShop)).serviceRadiusKm).toBe(5);
  await expectAccessible(owner);
  await button(owner, 'Withdraw the changes').click();
  await owner.getByRole('dialog').getByRole('button', { name: 'Withdraw the changes' }).click();
  await expect(changes).toBeHidden();

  await row(owner, 'Business details').click();
  await field(owner, 'Business name').fill('Bisleri Official');
  await field(owner, 'care number').fill(newPhone());
  await button(owner, 'Save').click();
  await expect(changes).toContainText('Bisleri Official');
  const admin = await market.admin();
  await admin.call(adminApi.rejectChanges, { id: shop.id, reason: 'Not the name on the licence' });
  await expect(owner.getByTestId('status-reason')).toContainText('Not the name on the licence');

  await market.advance(4 * DAY);
  await expect(owner.getByRole('heading', { name: 'Licence has lapsed' })).toBeVisible();
  await button(owner, 'Send the renewed licence').click();
  await field(owner, 'Valid until').fill(toIndianDate(daysFromNow(400)));
  await photograph(owner, 'Renewed');
  await button(owner, 'Save').click();
  await expect(changes).toContainText(/Valid until.*A new photo/);
  await admin.call(adminApi.approveChanges, { id: shop.id, checks: ['licence'] });
  await expect(owner.getByRole('heading', { name: 'Approved', exact: true })).toBeVisible();
  await expect(row(owner, 'FSSAI licence').first()).toContainText('Checked');
});
