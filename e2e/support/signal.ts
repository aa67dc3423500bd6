import type { Page } from '@playwright/test';
import type { Endpoint } from '@water/core';

/**
 * Call it before the app loads. A phone has its app installed, so only the server goes out of reach,
 * and a reload still works.
 */
export async function signalOf(page: Page) {
  let lost = false;
  const drops: (() => Promise<void>)[] = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => (lost ? route.abort('internetdisconnected') : route.continue()),
  );
  await page.routeWebSocket(/\/ws/, (socket) => {
    if (lost) return socket.close();
    socket.connectToServer();
    drops.push(() => socket.close());
  });
  return {
    async lose() {
      lost = true;
      await Promise.all(drops.splice(0).map((drop) => drop()));
    },
    regain: () => void (lost = false),
  };
}

/** The server carries out the next such call, and the phone never hears of it. */
export async function loseNextReply(
  page: Page,
  { method, path }: Endpoint,
  inBody = '',
): Promise<void> {
  let lost = false;
  await page.route(`**${path.replace(/:\w+/g, '*')}`, async (route) => {
    if (
      lost ||
      route.request().method() !== method ||
      !(route.request().postData() ?? '').includes(inBody)
    )
      return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}

/** Switches the device's network off, as flight mode does. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  // NetInfo waits for this event, which the headless shell does not send by itself.
  await page.evaluate(`navigator.connection.dispatchEvent(new Event('change'))`);
}

/** The same call reaches the server from another device just before this one's does. */
export async function beBeatenTo(page: Page, { method, path }: Endpoint): Promise<void> {
  let beaten = false;
  await page.route(`**${path.replace(/:\w+/g, '*')}`, async (route) => {
    if (beaten || route.request().method() !== method) return route.fallback();
    beaten = true;
    await route.fetch();
    await route.continue();
  });
}
