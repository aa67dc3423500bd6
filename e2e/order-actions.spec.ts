import { api, type Endpoint, type Order } from '@water/core';
import type { Market, TestCustomer, TestShop } from '../apps/server/test/support/market';
import { enterWrongCodes, entryFor } from '../apps/server/test/support/orders';
import { CONNECTION_ERRORS, expect, test, type Page } from './support';
import { button, field } from './support/screen';
import { loseNextReply } from './support/signal';

interface Cast {
  market: Market;
  shop: TestShop;
  customer: TestCustomer;
}

interface Action {
  endpoint: Endpoint;
  arrange(cast: Cast): Promise<Order>;
  /** The screen, after the order's own path. */
  at?: string;
  /** Leads up to the button that sends. */
  prepare?(page: Page, order: Order): Promise<unknown>;
  sends: string | RegExp;
  /** What the same request, from another phone, adds to the order's id. */
  input?(order: Order, cast: Cast): object;
  done: Partial<Record<keyof Order, unknown>>;
}

const at =
  (stage: Parameters<Market['order']>[2], paymentMethod: 'cash' | 'upi' = 'cash') =>
  ({ market, customer, shop }: Cast) =>
    market.order(customer, shop, stage, { paymentMethod });

const then =
  (first: Action['arrange'], step: (cast: Cast, order: Order) => Promise<unknown>) =>
  async (cast: Cast) => {
    const order = await first(cast);
    await step(cast, order);
    return order;
  };

const tap = (name: string) => (page: Page) => button(page, name).click();
const upiId = 'asha@okbank';
const locked = then(at('out_for_delivery'), ({ shop }, order) =>
  enterWrongCodes(shop.driver, order, 5),
);
const refundDue = then(at('accepted', 'upi'), ({ shop }, { id }) =>
  shop.owner.call(api.failOrder, { id, reason: 'No van' }),
);
const refundToSend = then(refundDue, ({ customer }, { id }) =>
  customer.person.call(api.setRefundUpiId, { id, upiId }),
);

// prettier-ignore
const actions: Record<'customer' | 'supplier' | 'driver', Action[]> = {
  customer: [
    { endpoint: api.cancelOrder, arrange: at('placed'), prepare: tap('Cancel'), sends: 'Cancel order', done: { status: 'cancelled' } },
    { endpoint: api.reissueCode, arrange: locked, sends: 'Get a new code', done: { codeVersion: 2 } },
    { endpoint: api.claimPayment, arrange: at('placed', 'upi'), at: '/pay', prepare: tap('I have paid'), sends: 'Yes, tell the supplier', done: { paymentClaimedAt: expect.any(String) } },
    { endpoint: api.setRefundUpiId, arrange: refundDue, prepare: (page) => page.getByRole('textbox').fill(upiId), sends: 'Save', input: () => ({ upiId }), done: { refund: { upiId } } },
    { endpoint: api.markRefundReceived, arrange: then(refundToSend, ({ shop }, { id }) => shop.owner.call(api.markRefundSent, { id })), prepare: (page) => page.getByTestId('refund').getByRole('button').click(), sends: /^Yes/, done: { refund: { status: 'received' } } },
  ],
  supplier: [
    { endpoint: api.acceptOrder, arrange: at('placed'), sends: 'Accept', done: { status: 'accepted' } },
    { endpoint: api.rejectOrder, arrange: at('placed'), prepare: (page) => tap('Reject')(page).then(() => field(page, 'Reason').fill('No cans')), sends: 'Reject order', input: () => ({ reason: 'No cans' }), done: { status: 'rejected' } },
    { endpoint: api.assignDriver, arrange: then(at('placed'), ({ shop }, { id }) => shop.owner.call(api.acceptOrder, { id })), prepare: tap('Assign driver'), sends: /Ravi Kumar/, input: (_, { shop }) => ({ driverId: shop.driver.id }), done: { driverName: 'Ravi Kumar' } },
    { endpoint: api.failOrder, arrange: at('accepted'), prepare: (page) => tap('Mark failed')(page).then(() => field(page, 'Reason').fill('No van')), sends: 'Close as not delivered', input: () => ({ reason: 'No van' }), done: { status: 'failed' } },
    { endpoint: api.confirmPayment, arrange: at('placed', 'upi'), prepare: tap('Confirm payment'), sends: 'Yes, I received it', done: { paymentStatus: 'paid' } },
    { endpoint: api.collectCash, arrange: at('delivered'), prepare: (page) => tap('Record cash')(page).then(() => page.getByRole('radio', { name: 'The shop' }).click()), sends: 'Record it as paid', done: { paymentStatus: 'paid' } },
    { endpoint: api.markRefundSent, arrange: refundToSend, prepare: tap('Send refund'), sends: 'I have sent it', done: { refund: { status: 'sent' } } },
    { endpoint: api.acknowledgeLock, arrange: locked, sends: 'I have seen this', done: { lockAlert: false } },
  ],
  driver: [
    { endpoint: api.startDelivery, arrange: at('accepted'), sends: 'Start Delivery', done: { status: 'out_for_delivery' } },
    { endpoint: api.collectCash, arrange: at('out_for_delivery'), prepare: tap('Cash Collected'), sends: 'Yes, received', done: { paymentStatus: 'paid', refund: null } },
    { endpoint: api.enterCode, arrange: at('out_for_delivery'), at: '/code', prepare: (page, order) => field(page, 'Delivery code').fill(order.deliveryCode ?? ''), sends: 'Confirm code', input: (order) => entryFor(order), done: { status: 'delivered', codeAttempts: 0 } },
  ],
};

const paths = { customer: '/order', supplier: '/shop/order', driver: '/driver/order' };
const FAILURE = /Try again|can no longer|may have gone through|not recorded|before your/;

/** A toast comes and goes, so each failure is noted as it appears. */
function noteFailures(pattern: string): void {
  const seen = new Set<string>();
  Object.assign(window, { failuresSeen: seen });
  new MutationObserver(() => {
    const line = new RegExp(`.*(${pattern}).*`).exec(document.body?.innerText ?? '')?.[0];
    if (line) seen.add(line);
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

for (const [role, table] of Object.entries(actions)) {
  for (const mishap of ['a double tap and a lost reply', 'someone else getting there first']) {
    test(`each ${role}'s action happens once and shows no failure, after ${mishap}`, async ({
      market,
      openApp,
      guard,
    }) => {
      guard.allow(CONNECTION_ERRORS);
      const cast = { market, shop: await market.shop(), customer: await market.customer() };
      const { shop, customer } = cast;
      const person = { customer: customer.person, supplier: shop.owner, driver: shop.driver }[
        role
      ]!;
      const page = await openApp(person);
      await page.addInitScript(noteFailures, FAILURE.source);
      const flying = new Set<unknown>();
      page.on('request', (request) => flying.add(request));
      page.on('requestfinished', (request) => flying.delete(request));
      page.on('requestfailed', (request) => flying.delete(request));

      for (const { endpoint, arrange, at = '', prepare, sends, input, done } of table) {
        await test.step(endpoint.path, async () => {
          const order = await arrange(cast);
          const { id } = order;
          await page.goto(`/app${paths[role as keyof typeof paths]}/${id}${at}`);
          flying.clear();
          await prepare?.(page, order);
          const sent = page.waitForRequest(
            (request) => request.method() !== 'GET' && request.url().includes(id),
          );
          if (mishap.includes('lost')) {
            await loseNextReply(page, endpoint);
            await button(page, sends).dblclick();
          } else {
            await page.route(
              `**${endpoint.path.replace(':id', id)}`,
              async (route) => {
                await person.call(endpoint, { id, ...input?.(order, cast) });
                await route.continue();
              },
              { times: 1 },
            );
            await button(page, sends).click();
          }
          await sent;
          await expect.poll(() => shop.owner.call(api.getOrder, { id })).toMatchObject(done);
          await expect
            .poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('entryId')))
            .toBe(false);
          await expect.poll(() => flying.size).toBe(0);

          const kinds = (await shop.owner.call(api.getOrderTimeline, { id })).items.map(
            ({ kind }) => kind,
          );
          expect.soft(kinds, endpoint.path).toEqual([...new Set(kinds)]);
          expect.soft(await page.evaluate('[...failuresSeen]'), endpoint.path).toEqual([]);
        });
      }
    });
  }
}
