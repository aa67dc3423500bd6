import { api } from '@water/core';
import { expect, expectAccessible, type Page, test } from './support';
import { shown } from './support/screen';

/** Counts the sounds that really start, the screen locks held, and the alerts that the app vouches for. */
async function watchDevice(page: Page) {
  await page.evaluate(() => {
    const counts = { chimes: 0, locks: 0, vouched: 0 };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => void counts.chimes++);
    };
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (frame) {
      counts.vouched += Number(String(frame).includes('notification:shown'));
      send.call(this, frame);
    };
    navigator.wakeLock.request = async () => {
      counts.locks++;
      return { release: async () => void counts.locks-- } as WakeLockSentinel;
    };
    Object.assign(window, { counts });
  });
  return (name: string) => () => page.evaluate(`counts.${name}`);
}

test('a new order chimes, says who and what, and is seen once opened', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const counter = await openApp(shop.owner);
  const count = await watchDevice(counter);
  await counter.getByRole('button', { name: /^Notifications/ }).click();
  await expect(shown(counter, 'notification').first()).toBeVisible();

  const { id } = await market.order(customer, shop);
  await expect(counter.getByTestId('toast')).toContainText('Asha Verma · 1 can · ₹45');
  await expect.poll(count('chimes')).toBeGreaterThan(0);
  await expect.poll(count('vouched')).toBe(1);
  const entry = counter.getByTestId('notification').filter({ hasText: 'New order' });
  await expect(entry).toContainText('Asha Verma · 1 can · ₹45');
  await expectAccessible(counter);
  await counter.goto(`/app/shop/order/${id}`);
  await expect
    .poll(async () => (await shop.owner.call(api.listNotifications)).items[0]?.readAt)
    .toBeTruthy();
});

test('a supplier can keep the screen on', async ({ market, openApp }) => {
  const counter = await openApp((await market.shop()).owner, { path: '/account/notifications' });
  const count = await watchDevice(counter);
  const awake = counter.getByRole('switch', { name: /Keep this screen on/ });
  await awake.click();
  await expect.poll(count('locks')).toBe(1);
  await awake.click();
  await expect.poll(count('locks')).toBe(0);
  await awake.click();
  await counter.reload();
  await expect(awake).toBeChecked();
});
