// Writes that are not about an order, each with a double tap and then a mishap.
import type { Locator } from '@playwright/test';
import { api, type Endpoint } from '@water/core';
import { adminApi } from '@water/core/admin';
import { FIXED_SMS_CODE } from '../apps/server/src/modes/trial-config';
import type { Person } from '../apps/server/test/support/client';
import { leaveRefundOpen, requestDeletion } from '../apps/server/test/support/deletion';
import { type Market, newPhone, type TestShop } from '../apps/server/test/support/market';
import { CONNECTION_ERRORS, expect, type Page, test } from './support';
import { button, field, tab, tapTwice } from './support/screen';
import { openSignedIn } from './support/sign-in';
import { beBeatenTo, loseNextReply } from './support/signal';

interface Write {
  endpoint: Endpoint;
  /** The app's path, or the back office's. */
  path: string;
  /** Leads up to the control that sends, and returns it. */
  reach(page: Page): Promise<Locator> | Locator;
}

interface AppWrite extends Write {
  as: Person;
  /** What the screen comes to show by itself, once it knows. */
  shows(page: Page): Locator;
  isDone(): Promise<boolean>;
}

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

const confirming =
  (first: string, second = first) =>
  async (page: Page) => {
    await button(page, first).click();
    return inDialog(page, second);
  };

// prettier-ignore
async function appWrites(market: Market, { owner, driver }: TestShop): Promise<AppWrite[]> {
  const [invited, leaver, draft] = [await market.person(), await market.person(), await market.draftShop()];
  await owner.call(api.inviteMember, { phone: invited.phone, role: 'supplier_staff' });
  await owner.call(api.updateShop, { serviceRadiusKm: 9 });
  const invite = async (page: Page) => {
    await button(page, 'Invite someone').click();
    await field(page, 'Their mobile number').fill('9811022334');
    return button(page, 'Send invitation');
  };
  const askForDeletion = async (page: Page) => {
    await button(page, 'Continue with an SMS code').click();
    await page.getByLabel('SMS code').fill(FIXED_SMS_CODE);
    return button(page, 'Delete my data');
  };
  const rename = async (page: Page) => {
    await page.getByLabel('Your name').fill('Asha Rao');
    return button(page, 'Save');
  };
  return [
    { as: invited, endpoint: api.acceptInvitation, path: '/home', reach: (page) => button(page, 'Accept invitation'), shows: (page) => tab(page, 'Catalogue'), isDone: async () => (await invited.call(api.getMe)).role === 'supplier_staff' },
    { as: owner, endpoint: api.inviteMember, path: '/shop/team', reach: invite, shows: (page) => page.getByText('+91 98110 22334'), isDone: async () => (await owner.call(api.listTeamInvitations)).items.length === 1 },
    { as: owner, endpoint: api.removeMember, path: '/shop/team', reach: confirming('Remove Ravi Kumar', 'Remove from the team'), shows: (page) => page.getByRole('main').filter({ hasNotText: 'Ravi Kumar' }), isDone: async () => (await owner.call(api.listTeam)).items.every(({ id }) => id !== driver.id) },
    { as: owner, endpoint: api.updateShop, path: '/shop/orders', reach: (page) => page.getByRole('switch', { name: 'Taking orders' }), shows: (page) => page.getByText('Closed until you switch this on'), isDone: async () => !(await owner.call(api.getShop)).isOpen },
    { as: owner, endpoint: api.withdrawChanges, path: '/shop/approval', reach: confirming('Withdraw the changes'), shows: (page) => page.getByRole('main').filter({ hasNot: page.getByTestId('requested-changes') }), isDone: async () => !(await owner.call(api.getShop)).requestedChanges },
    { as: draft.owner, endpoint: api.submitShop, path: '/shop/approval', reach: (page) => button(page, 'Submit for approval'), shows: (page) => page.getByRole('heading', { name: 'Under review' }), isDone: async () => (await draft.owner.call(api.getShop)).status === 'pending' },
    { as: leaver, endpoint: api.updateMe, path: '/profile', reach: (page) => button(page, 'Edit name').click().then(() => rename(page)), shows: (page) => page.getByRole('heading', { name: 'Asha Rao', includeHidden: true }), isDone: async () => (await leaver.call(api.getMe)).name === 'Asha Rao' },
    { as: leaver, endpoint: api.requestDeletion, path: '/account/deletion', reach: askForDeletion, shows: (page) => page.getByTestId('receipt'), isDone: async () => (await leaver.attempt(api.getDeletion)).ok },
    { as: leaver, endpoint: api.updateMe, path: '/profile', reach: (page) => page.getByRole('radio', { name: 'हिन्दी' }), shows: (page) => button(page, 'साइन आउट'), isDone: async () => (await leaver.call(api.getMe)).language === 'hi' },
  ];
}

const answering =
  (action: string, answers: Record<string, string> = {}, choice?: string) =>
  async (page: Page) => {
    await button(page, action).last().click();
    const dialog = page.getByRole('dialog');
    if (choice) await dialog.getByLabel(choice).check();
    for (const [name, text] of Object.entries(answers))
      await dialog.getByRole('textbox', { name }).fill(text);
    return inDialog(page, action);
  };

// prettier-ignore
async function officeWrites(market: Market, shop: TestShop): Promise<Write[]> {
  const [customer, leaver] = [await market.customer(), await market.person()];
  const rated = await market.order(customer, shop, 'delivered');
  const review = await customer.person.call(api.rateOrder, { id: rated.id, stars: 1, text: 'Rude words' });
  await shop.owner.call(api.reportReview, { id: review.id, reason: 'Abusive' });
  const [stuck, refunded] = [await market.order(customer, shop, 'accepted'), await leaveRefundOpen(market, customer, shop)];
  const request = await requestDeletion(leaver);
  const why = { Reason: 'Because' };
  const fillCoupon = async (page: Page) => {
    await page.getByLabel('Percent off').fill('10');
    await field(page, 'Code').fill('TWICE10');
    await page.getByLabel('At most').fill('5');
    await page.getByLabel('Last day').fill('31 Mar 2099');
    return button(page, 'Save');
  };
  return [
    { endpoint: api.failOrder, path: `/orders/${stuck.id}/show`, reach: answering('Fail the order', why) },
    { endpoint: adminApi.settleRefund, path: `/orders/${refunded.id}/show`, reach: answering('Settle the refund', why, 'Nothing is owed') },
    { endpoint: adminApi.hideReview, path: '/reviews', reach: answering('Hide text', why) },
    { endpoint: adminApi.inviteAdmin, path: '/admins', reach: answering('Invite an admin', { 'Mobile number': newPhone() }) },
    { endpoint: adminApi.revokeAdminInvitation, path: '/admins', reach: answering('Take back') },
    { endpoint: adminApi.eraseNow, path: `/deletions/${request.id}/show`, reach: answering('Erase now') },
    { endpoint: adminApi.createCoupon, path: '/coupons/create', reach: fillCoupon },
  ];
}

const mishaps = { 'a lost reply': loseNextReply, 'another device doing it first': beBeatenTo };

for (const [mishap, arrange] of Object.entries(mishaps)) {
  test(`account and team screens end on the truth after ${mishap}`, async ({
    market,
    page,
    guard,
  }) => {
    guard.allow(CONNECTION_ERRORS);
    for (const write of await appWrites(market, await market.shop())) {
      await test.step(`${write.endpoint.method} ${write.endpoint.path}`, async () => {
        await page.unrouteAll();
        await openSignedIn(page, write.as, write.path);
        const control = await write.reach(page);
        await arrange(page, write.endpoint);
        await tapTwice(control);
        await expect.soft.poll(write.isDone).toBe(true);
        await expect.soft(write.shows(page)).toBeAttached();
        await expect.soft(page.getByText('You are offline')).toHaveCount(0);
      });
    }
  });

  test(`an admin's action is done and logged once after ${mishap}`, async ({
    market,
    openOffice,
    guard,
  }) => {
    guard.allow(CONNECTION_ERRORS);
    const writes = await officeWrites(market, await market.shop());
    const [admin, office] = [await market.admin(), await openOffice()];
    const logged = async () => (await admin.call(adminApi.listAudit, { limit: 100 })).items.length;
    for (const { endpoint, path, reach } of writes) {
      await test.step(endpoint.path, async () => {
        const before = await logged();
        await office.goto(`/office/#${path}`);
        await office.reload();
        const control = await reach(office);
        await arrange(office, endpoint);
        await tapTwice(control);
        const outcome = office.getByRole('alert').last();
        await expect
          .soft(outcome)
          .toContainText(arrange === loseNextReply ? /may have been done/ : /\w/);
        expect.soft(await logged()).toBe(before + 1);
      });
    }
  });
}
