import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import type { Point } from '@water/core';
import { TRIAL_ADMIN_PHONE } from '../../apps/server/src/modes/trial-config';
import { CONNAUGHT_PLACE } from '../../apps/server/test/support/market';
import { Guard } from './guard';
import { signInToApp, signInToOffice } from './sign-in';
import { Standin } from './standin';

/** `at` is the phone's position; null denies the location permission. */
type Device = BrowserContextOptions & { at?: Point | null };

interface Fixtures {
  /** Off by default, since a test signs one phone in both by API and on screen. */
  smsLimits: boolean;
  market: Standin;
  guard: Guard;
  /** A blank page on a device of its own, signed out. */
  newDevice(device?: Device): Promise<Page>;
  openApp(person: { phone: string }, device?: Device): Promise<Page>;
  openOffice(phone?: string): Promise<Page>;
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
    expect(guard.problems).toEqual([]);
  },

  newDevice: async ({ browser, market, guard }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ at = CONNAUGHT_PLACE, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: market.url,
        ...(at && { geolocation: geolocationOf(at), permissions: ['geolocation'] }),
        ...options,
      });
      contexts.push(context);
      guard.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  page: async ({ newDevice }, provide) => provide(await newDevice()),

  openApp: ({ newDevice }, provide) =>
    provide(async ({ phone }, device) => {
      const page = await newDevice(device);
      await signInToApp(page, phone);
      return page;
    }),

  openOffice: ({ newDevice }, provide) =>
    provide(async (phone = TRIAL_ADMIN_PHONE) => {
      const page = await newDevice({ viewport: { width: 1280, height: 900 }, hasTouch: false });
      await signInToOffice(page, phone);
      return page;
    }),
});
