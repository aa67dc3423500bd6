import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import type { Order, Point } from '@water/core';
import { TRIAL_ADMIN_PHONE } from '../../apps/server/src/modes/trial-config';
import { signIn } from '../../apps/server/test/support/client';
import {
  CONNAUGHT_PLACE,
  type TestCustomer,
  type TestShop,
} from '../../apps/server/test/support/market';
import { CONNECTION_ERRORS, Guard } from './guard';
import { openSignedIn, plantStorage } from './sign-in';
import { signalOf } from './signal';
import { Standin } from './standin';

interface Device extends BrowserContextOptions {
  /** The phone's position; null denies the location permission. */
  at?: Point | null;
  /** A profile on disk keeps compiled code, which pays in a test that opens many pages. */
  onDisk?: boolean;
}

interface Delivery {
  shop: TestShop;
  customer: TestCustomer;
  order: Order;
  /** The customer's, on the order. */
  phone: Page;
  /** The supplier's, on its home. */
  counter: Page;
  /** The driver's, on their tasks. */
  driver: Page;
}

interface DeliveryOptions {
  stage?: 'accepted' | 'out_for_delivery';
  couponCode?: string;
  driverAt?: Point;
}

interface Fixtures {
  /** Off by default, since a test signs one phone in both by API and on screen. */
  smsLimits: boolean;
  market: Standin;
  guard: Guard;
  /** A blank page on a device of its own, signed out. */
  newDevice(device?: Device): Promise<Page>;
  /** A device with a sign-in of its own, on the role's home or at `path`, such as `/cart`. */
  openApp(person: { phone: string }, device?: Device & { path?: string }): Promise<Page>;
  /** The app on a phone whose signal the test can take away and give back. */
  openWithSignal(
    person: { phone: string },
    path?: string,
  ): Promise<[Page, Awaited<ReturnType<typeof signalOf>>]>;
  /** An order with a driver, out for delivery by default, and its three parties signed in. */
  openDelivery(options?: DeliveryOptions): Promise<Delivery>;
  openOffice(phone?: string, viewport?: Device['viewport']): Promise<Page>;
}

export const geolocationOf = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

export const test = base.extend<Fixtures>({
  smsLimits: [false, { option: true }],

  // One for each test: a clock never runs backwards, and searches list every supplier.
  market: async ({ smsLimits }, provide) => {
    const market = await Standin.start({ smsLimits });
    await provide(market);
    await market.stop();
  },

  guard: async ({ market }, provide) => {
    const guard = new Guard(market.url);
    await provide(guard);
    // A leap expires tokens without the app knowing, so it may reconnect with one before refreshing.
    if (market.clockHasLeapt) guard.allow(/WebSocket connection .* HTTP Authentication failed/);
    expect(guard.problems).toEqual([]);
  },

  newDevice: async ({ browser, market, guard }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ at = CONNAUGHT_PLACE, onDisk, ...chosen } = {}) => {
      const options = {
        baseURL: market.url,
        ...(at && { geolocation: geolocationOf(at), permissions: ['geolocation'] }),
        ...chosen,
      };
      const context = await (onDisk
        ? browser.browserType().launchPersistentContext('', options)
        : browser.newContext(options));
      contexts.push(context);
      guard.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  page: async ({ newDevice }, provide) => provide(await newDevice()),

  openApp: ({ market, newDevice }, provide) =>
    provide(async ({ phone }, { path, ...device } = {}) => {
      const page = await newDevice(device);
      await openSignedIn(page, await signIn(market.url, phone), path);
      return page;
    }),

  openWithSignal: ({ market, newDevice, guard }, provide) =>
    provide(async ({ phone }, path) => {
      guard.allow(CONNECTION_ERRORS);
      const page = await newDevice();
      const signal = await signalOf(page);
      await openSignedIn(page, await signIn(market.url, phone), path);
      return [page, signal];
    }),

  openDelivery: ({ market, openApp }, provide) =>
    provide(async ({ stage = 'out_for_delivery', couponCode, driverAt } = {}) => {
      const [shop, customer] = [await market.shop(), await market.customer()];
      const order = await market.order(customer, shop, stage, { couponCode });
      const [phone, counter, driver] = await Promise.all([
        openApp(customer.person, { path: `/order/${order.id}` }),
        openApp(shop.owner),
        openApp(shop.driver, { at: driverAt }),
      ]);
      return { shop, customer, order, phone, counter, driver };
    }),

  openOffice: ({ market, newDevice }, provide) =>
    provide(async (phone = TRIAL_ADMIN_PHONE, viewport = { width: 1280, height: 900 }) => {
      const page = await newDevice({ viewport, hasTouch: false });
      const { tokens } = await signIn(market.url, phone);
      await plantStorage(page, { session: { 'office-tokens': tokens } });
      await page.goto('/office/');
      await page.getByRole('heading', { name: /waiting for you/i }).waitFor();
      return page;
    }),
});
