import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { requestDeletion } from '../apps/server/test/support/deletion';
import { stockOf } from '../apps/server/test/support/orders';
import { CONNECTION_ERRORS, expect, expectAccessible, type Page, test } from './support';
import { photograph } from './support/photos';
import { button, field, row, tab } from './support/screen';
import { loseNextReply } from './support/signal';

const save = (page: Page) => button(page, 'Save').click();

async function saveUnanswered(page: Page, endpoint: Parameters<typeof loseNextReply>[1]) {
  await loseNextReply(page, endpoint);
  await Promise.all([page.waitForEvent('requestfailed'), save(page)]);
}

test('a stock question waits for its answer, follows what is typed, and blames nobody for a lost reply', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const shop = await market.shop({ products: [{ inStock: 171 }] });
  const customer = await market.customer();
  const items = [{ productId: shop.product.id, qty: 10 }];
  const phone = await openApp(shop.owner);
  const typeStock = async (count: string) => {
    await row(phone, 'Bisleri').click();
    await field(phone, 'Stock').fill(count);
  };
  await tab(phone, 'Catalogue').click();

  await typeStock('180');
  await market.order(customer, shop, 'accepted', { items });
  await button(phone, 'Save').dblclick({ delay: 150 });
  await expect(button(phone, 'Save 170, allowing for that')).toBeVisible();
  await expect(button(phone, 'Save')).toBeDisabled();
  expect(await stockOf(shop)).toBe(161);
  await field(phone, 'Stock').fill('39');
  await button(phone, 'Save 29, allowing for that').click();
  await expect(row(phone, 'Bisleri')).toContainText('29 in stock');

  await typeStock('100');
  await saveUnanswered(phone, api.updateProduct);
  await save(phone);
  await expect(row(phone, 'Bisleri')).toContainText('100 in stock');

  await typeStock('500');
  await saveUnanswered(phone, api.updateProduct);
  await field(phone, 'Stock').fill('100');
  await save(phone);
  await expect(field(phone, 'Stock')).toBeHidden();
  expect(await stockOf(shop)).toBe(100);

  await typeStock('200');
  await saveUnanswered(phone, api.updateProduct);
  await market.order(customer, shop, 'accepted', { items });
  await save(phone);
  await button(phone, 'Keep 190').click();
  await expect(row(phone, 'Bisleri')).toContainText('190 in stock');

  await row(phone, 'Bisleri').click();
  await field(phone, 'Price').fill('45');
  await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 42_00 });
  await save(phone);
  await expect(phone.getByRole('dialog')).toContainText(/Price of one\sSaved now: ₹42\sYours: ₹45/);
  await button(phone, 'Replace it with mine').click();
  await expect(row(phone, 'Bisleri')).toContainText('₹45');
});

test('an open form undoes neither a colleague’s hours nor an admin’s refusal, and Discard sends no photo', async ({
  market,
  openApp,
}) => {
  const [shop, admin] = [await market.shop(), await market.admin()];
  const clerk = await market.member(shop.owner, 'supplier_staff');
  const read = () => shop.owner.call(api.getShop);
  const phone = await openApp(shop.owner);

  await phone.goto('/app/shop/settings');
  await field(phone, 'Rate for each floor').fill('15');
  await row(phone, 'Monday').click();
  await button(phone, 'Remove these hours').click();
  await button(phone, 'Done').click();
  const { hours } = await read();
  await clerk.call(api.updateShop, { hours: { ...hours, sun: [] }, floorRatePaise: 12_00 });
  await save(phone);
  await expect(phone.getByRole('dialog')).toContainText(/Saved now: ₹12\sYours: ₹15/);
  await expectAccessible(phone);
  await button(phone, 'Keep editing').click();
  expect((await read()).hours.mon).toEqual(hours.mon);
  await save(phone);
  await button(phone, 'Keep that, save the rest').click();
  await expect(phone).toHaveURL(/shop\/business/);
  expect(await read()).toMatchObject({
    floorRatePaise: 12_00,
    hours: { ...hours, mon: [], sun: [] },
  });

  await shop.owner.call(api.updateShop, { upiId: 'personal@upi' });
  await phone.goto('/app/shop/approval/details');
  await expect(field(phone, 'Merchant UPI id')).toHaveValue('personal@upi');
  await admin.call(adminApi.rejectChanges, { id: shop.id, reason: 'Not the shop’s' });
  await field(phone, 'Address').fill('9 Janpath');
  await save(phone);
  await row(phone, 'FSSAI licence').click();
  await photograph(phone, 'Wrong paper');
  await button(phone, 'Back').click();
  await button(phone, 'Discard changes').click();
  await expect(phone).toHaveURL(/shop\/approval$/);
  expect(await read()).toMatchObject({
    addressLine: '9 Janpath',
    requestedChanges: null,
    documents: [{ stage: 'current' }],
  });
});

test('lists follow what others delete, and an order for a deleted product can be rejected', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const shop = await market.shop({ products: [{}, { brand: 'Kinley' }, { brand: 'Aqua' }] });
  const [clerk, customer] = [
    await market.member(shop.owner, 'supplier_staff'),
    await market.customer(),
  ];
  const { id } = await market.order(customer, shop);
  const phone = await openApp(shop.owner);

  await tab(phone, 'Catalogue').click();
  await expect(phone.getByTestId('product')).toHaveCount(3);
  await clerk.call(api.deleteProduct, { id: shop.product.id });
  await expect(phone.getByTestId('product')).toHaveCount(2);

  await row(phone, 'Kinley').click();
  await loseNextReply(phone, api.deleteProduct);
  for (const outcome of [phone.getByTestId('toast'), row(phone, 'Aqua')]) {
    await button(phone, 'Delete product').click();
    await button(phone, 'Delete').click();
    await expect(outcome).toBeVisible();
  }
  await expect(phone.getByTestId('product')).toHaveCount(1);

  await tab(phone, 'Orders').click();
  await button(phone, 'Accept').click();
  await expect(phone.getByRole('dialog')).toContainText('was deleted from your catalogue');
  await phone.getByRole('dialog').getByRole('radio').first().click();
  await button(phone, 'Reject order').click();
  await expect(phone.getByTestId('order-card')).toBeHidden();
  expect(await customer.person.call(api.getOrder, { id })).toMatchObject({ status: 'rejected' });

  const invitee = await market.person();
  await shop.owner.call(api.inviteMember, { phone: invitee.phone, role: 'driver' });
  await phone.goto('/app/shop/team');
  await expect(phone.getByRole('heading', { name: 'Invited' })).toBeVisible();
  const theirs = await openApp(invitee);
  await button(theirs, 'Close').click();
  await tab(theirs, 'Profile').click();
  await row(theirs, 'You have an invitation').click();
  await button(theirs, 'Decline').click();
  await button(theirs, 'Not now').click();
  expect((await invitee.call(api.listMyInvitations)).items).toHaveLength(1);
  await button(theirs, 'Decline').click();
  await button(theirs, 'Decline invitation').click();
  await expect(row(theirs, 'You have an invitation')).toBeHidden();
  await expect(phone.getByRole('heading', { name: 'Invited' })).toBeHidden();
});

test('a reply’s sheet follows an edit to its review, and shows a reply whose answer was lost', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop, 'delivered');
  await customer.person.call(api.rateOrder, { id, stars: 5, text: 'Sweet water' });
  const phone = await openApp(shop.owner, { path: '/shop/reviews' });
  const sheet = phone.getByRole('dialog');
  await button(phone, 'Reply').click();
  await customer.person.call(api.rateOrder, { id, stars: 1, text: 'The seal was broken' });
  await expect(sheet).toContainText('The seal was broken');
  await sheet.getByRole('textbox').fill('We are sorry');
  await loseNextReply(phone, api.replyToReview);
  await sheet.getByRole('button', { name: 'Post' }).click();
  await expect(sheet).toContainText(/already.*We are sorry/);
});

test('account screens show what the server did when its answer is lost', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const { driver } = await market.shop();
  await requestDeletion(driver);
  const phone = await openApp(driver, { path: '/account/notifications' });
  await loseNextReply(phone, api.updateMe, 'notifyOrders');
  await phone.getByRole('switch').first().click();
  await expect(phone.getByTestId('toast')).toBeVisible();
  await expect(phone.getByRole('switch').first()).not.toBeChecked();

  await phone.goto('/app/account/deletion');
  await loseNextReply(phone, api.withdrawDeletion);
  await button(phone, 'Withdraw request').click();
  await expect(phone.getByTestId('receipt')).toBeHidden();

  await phone.goto('/app/driver/profile');
  await loseNextReply(phone, api.leaveTeam);
  await button(phone, 'Leave this supplier').dblclick();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /^Leave/ })
    .click();
  await expect(tab(phone, 'Home')).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
});
