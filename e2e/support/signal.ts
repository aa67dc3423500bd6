import type { Page } from '@playwright/test';

/** A phone has its app installed, so only the server goes out of reach, and a reload still works. */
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
  await page.reload();
  return {
    async lose() {
      lost = true;
      await Promise.all(drops.splice(0).map((drop) => drop()));
    },
    regain: () => void (lost = false),
  };
}
