import type { WebSocket } from '@playwright/test';
import { durations } from '@water/core';
import { expect, test } from './support';
import { signInToApp } from './support/sign-in';

test('an app left open keeps its first socket through the heartbeats', async ({ market, page }) => {
  const sockets: WebSocket[] = [];
  let answers = 0;
  page.on('websocket', (socket) => {
    sockets.push(socket);
    socket.on('framereceived', ({ payload }) => (answers += Number(payload.includes('"ack"'))));
  });
  await page.clock.install();
  const customer = await market.customer();
  const { id } = await market.order(customer, await market.shop());
  await signInToApp(page, customer.person.phone);
  await page.goto(`/app/chat/${id}`);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEditable();
  const opened = sockets.length;

  for (const beats of [1, 2, 3]) {
    await page.clock.fastForward(durations.heartbeat);
    await expect.poll(() => answers).toBe(beats);
  }
  expect(sockets).toHaveLength(opened);
});
