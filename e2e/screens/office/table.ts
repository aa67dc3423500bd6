import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { api, DAY, HOUR, publicPages } from '@water/core';
import { adminApi } from '@water/core/admin';
import { recordPayment } from '../../../apps/server/test/support/books';
import { eraseAtOnce, requestDeletion } from '../../../apps/server/test/support/deletion';
import { type Market, newPhone, NOIDA } from '../../../apps/server/test/support/market';
import { problemAt } from '../../../apps/server/test/support/problems';
import {
  arrangeCast,
  LONG_REASON,
  withRequestedChanges,
  withReview,
  withWrongCodes,
} from '../table/cast';

export interface OfficePage {
  name: string;
  link: string;
  /** A text that proves this state is showing. */
  shows: string;
  /** The name of a radio button to choose first. */
  choose?: string;
  /** What to type in the first field. */
  type?: string;
  /** The name of a button to press first. */
  press?: string;
  /** It reads from the server, so it has loading, error and offline states too. */
  loads?: true;
}

const at = (route: string) => `/office/#/${route}`;

/** The back office's lists, before anything has happened. */
export const emptyPages: OfficePage[] = Object.entries({
  '': 'Nothing is waiting',
  suppliers: 'No supplier matches',
  applicants: 'No request to sell',
  licences: 'No licence was checked',
  patterns: 'Nothing stands out',
  suspended: 'No customer is suspended',
  reviews: 'No review matches',
  orders: 'No order matches',
  problems: 'No problem matches',
  schedules: 'No schedule matches',
  'missed-days': 'No day was missed',
  locks: 'No driver has locked',
  coupons: 'No coupon matches',
  deletions: 'No deletion request',
  statements: 'There are no suppliers',
  audit: 'No action by an admin',
}).map(([route, shows]) => ({ name: `${route || 'dashboard'}, empty`, link: at(route), shows }));

/** Arranges a busy day, and lists the pages of the back office and the public ones. */
// prettier-ignore
export async function arrangeOffice(market: Market): Promise<OfficePage[]> {
  const [admin, cast] = [await market.admin(), await arrangeCast(market)];
  const { shop, customer } = cast;
  await withReview(cast, true);
  const [review] = (await admin.call(adminApi.listAllReviews)).items;
  await shop.owner.call(api.reportReview, { id: review.id, reason: LONG_REASON });
  const disputed = await problemAt(market, customer, shop, 'with_admin');
  const locked = await withWrongCodes(cast, 5);
  const claimed = await cast.order('placed', 'upi');
  await customer.person.call(api.claimPayment, { id: claimed.id, utr: '123456789012' });
  await withRequestedChanges(shop);
  const pending = await market.draftShop(NOIDA);
  await pending.owner.call(api.submitShop);
  const { receipt } = await requestDeletion(customer.person);
  const [deletion] = (await admin.call(adminApi.listDeletions)).items;
  await admin.call(adminApi.inviteAdmin, { phone: newPhone() });
  await admin.call(adminApi.createCoupon, {
    code: 'MONSOON-2027', title: 'Monsoon saver', kind: 'flat', value: 20_00, maxDiscountPaise: 20_00, perUserLimit: 2,
    validFrom: new Date().toISOString(), validTo: new Date(Date.now() + 30 * DAY).toISOString(),
  });
  await recordPayment(market, shop, 4_00);
  const seller = await market.person();
  await seller.call(api.askToJoin, { businessName: 'Gupta Water', addressLine: '4 Ring Road', note: LONG_REASON });
  await admin.call(adminApi.suspendCustomer, { id: seller.id, reason: 'Prank orders' });
  const draft = await market.draftShop();
  const orphaned = await market.shop({ name: 'Ownerless Water' });
  await eraseAtOnce(market, orphaned.owner);
  await market.advance(3 * HOUR);
  const supplier = at(`suppliers/${shop.id}/show`);
  const [order, claim] = [locked, claimed].map(({ id }) => at(`orders/${id}/show`));
  const statement = at(`statements/2027-01-01/2027-12-31/${shop.id}`);
  const request = at(`deletions/${deletion.id}/show`);
  return [
    { name: 'dashboard', link: at(''), shows: 'Waiting for you', loads: true },
    { name: 'suppliers', link: at('suppliers'), shows: 'Changes waiting', loads: true },
    { name: 'suppliers, filter cleared', link: at('suppliers?filter={"q":"zzzzqq"}'), press: 'Show all', shows: 'Changes waiting' },
    { name: 'new supplier', link: at('suppliers/create'), shows: 'Then click the map' },
    { name: 'supplier, pending', link: at(`suppliers/${pending.id}/show`), shows: 'outside the served area' },
    { name: 'supplier, changes', link: supplier, shows: 'Requested changes', loads: true },
    { name: 'supplier, owner erased', link: at(`suppliers/${orphaned.id}/show`), shows: 'Invite a new owner' },
    { name: 'correcting a draft', link: at(`suppliers/${draft.id}`), shows: 'Then click the map' },
    { name: 'requests to sell', link: at('applicants'), shows: 'Gupta Water' },
    { name: 'suspended customers', link: at('suspended'), shows: 'Prank orders' },
    { name: 'changing the owner', link: supplier, press: 'Change the owner', shows: 'Check who is asking' },
    { name: 'approving', link: supplier, press: 'Approve the changes', shows: 'Tick only' },
    { name: 'reviews', link: at('reviews'), shows: LONG_REASON, loads: true },
    { name: 'orders', link: at('orders'), shows: 'Payment claimed', loads: true },
    { name: 'order, locked', link: order, shows: 'which locked the order', loads: true },
    { name: 'failing an order', link: order, press: 'Fail the order', shows: 'Did the goods' },
    { name: 'order, claimed', link: claim, shows: '123456789012' },
    { name: 'problems', link: at('problems'), shows: 'Wrong or short', loads: true },
    { name: 'problem', link: at(`problems/${disputed.id}/show`), press: 'Read the chat', shows: 'Nobody wrote anything' },
    { name: 'upholding', link: at(`problems/${disputed.id}/show`), press: 'Uphold', shows: 'recorded as paid' },
    { name: 'no such order', link: at(`orders/${randomUUID()}/show`), shows: 'No such order' },
    { name: 'no such page', link: at('nowhere'), shows: 'No such page' },
    { name: 'locks', link: at('locks'), shows: shop.driver.user.name, loads: true },
    { name: 'coupons', link: at('coupons'), shows: 'MONSOON-2027', loads: true },
    { name: 'new coupon', link: at('coupons/create'), shows: 'Percent off' },
    { name: 'coupon', link: at('coupons/MONSOON-2027'), shows: 'Discount in rupees', loads: true },
    { name: 'deletions', link: at('deletions'), shows: receipt, loads: true },
    { name: 'deletion', link: request, shows: 'What will be erased', loads: true },
    { name: 'erasing', link: request, press: 'Erase now', shows: 'cannot be undone' },
    { name: 'statements', link: at('statements'), shows: shop.name, loads: true },
    { name: 'statement', link: statement, shows: 'Cheque 104', loads: true },
    { name: 'recording a payment', link: statement, press: 'Record a payment', shows: 'Who paid' },
    { name: 'admins', link: at('admins'), shows: 'Take back', loads: true },
    { name: 'audit log', link: at('audit'), shows: 'Max discount: ₹20', loads: true },
    { name: 'settings', link: at('settings'), shows: 'Platform fee', loads: true },
    { name: 'sign-in', link: at('login'), shows: 'Sign in to the back office' },
    { name: 'terms', link: publicPages.terms, shows: 'Terms of use' },
    { name: 'privacy', link: publicPages.privacy, shows: 'Your choices' },
    { name: 'privacy, Hindi', link: `${publicPages.privacy}?lang=hi`, shows: 'UPI' },
    { name: 'delete my data', link: publicPages.deletion, shows: 'What stays' },
    { name: 'delete my data, Hindi', link: `${publicPages.deletion}?lang=hi`, shows: 'UPI' },
    { name: 'delete my data, bad number', link: publicPages.deletion, choose: 'Delete my data', type: '123', press: 'Send me a code', shows: '10-digit' },
    { name: 'delete my data, code', link: publicPages.deletion, choose: 'Delete my data', type: newPhone(), press: 'Send me a code', shows: 'Enter the code' },
    { name: 'receipt', link: `${publicPages.receipt}?receipt=${receipt}`, shows: 'Scheduled' },
    { name: 'receipt, Hindi', link: `${publicPages.receipt}?receipt=${receipt}&lang=hi`, shows: receipt },
  ];
}

export async function expectShowing(page: Page, { shows }: OfficePage): Promise<void> {
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Loads the link afresh, as a bookmark or a reload does. */
export async function openAfresh(page: Page, link: string): Promise<void> {
  await page.goto(api.getLiveness.path);
  await page.goto(link);
}

export async function visit(page: Page, screen: OfficePage): Promise<void> {
  await openAfresh(page, screen.link);
  if (screen.choose) await page.getByRole('radio', { name: screen.choose }).check();
  if (screen.type) await page.getByRole('textbox').first().fill(screen.type);
  if (screen.press) await page.getByRole('button', { name: screen.press }).click();
  await expectShowing(page, screen);
}
