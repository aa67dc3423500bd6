import type { Locator, Page } from '@playwright/test';
import type { Point } from '@water/core';
import type { Person } from '../../apps/server/test/support/client';
import type { Market } from '../../apps/server/test/support/market';

/** Finds things by their key in the app's strings, so one table serves both languages. */
export interface Finder {
  page: Page;
  text(key: string): Locator;
  tap(key: string): Promise<void>;
}

export interface Screen {
  name: string;
  /** Signed out if absent. */
  as?: Person;
  path: string;
  /** The key of a string that proves this state is showing. */
  shows: string;
  /** Steps from the link to this state. */
  steps?(finder: Finder): Promise<unknown>;
  /** The phone's position; null denies it. Connaught Place by default. */
  at?: Point | null;
  /** It reads from the server, so it has loading, error and offline states too. */
  loads?: true;
}

/** Arranges an empty market, and lists the screens that it then has. */
export type ScreenGroup = (market: Market) => Promise<Screen[]>;
