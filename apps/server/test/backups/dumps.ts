import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { buildWorld, type World } from '../guards/world';
import { CONNAUGHT_PLACE, Market } from '../support/market';
import { findPostgres } from '../support/postgres';
import { openSocket } from '../support/socket';

export async function runPostgresTool(tool: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(join(findPostgres()!, tool), args, { maxBuffer: 2 ** 26 }))
    .stdout;
}

/** Cash taken and not taken, a refund in each status, and a claim in each state. */
async function moveMoney(market: Market, { people, shop, address }: World): Promise<void> {
  const { customer, owner, driver } = people;
  const admin = await market.admin();
  const reason = 'Checked with both';
  const idAt = async (stage: Parameters<Market['order']>[2], paymentMethod: 'cash' | 'upi') =>
    (await market.order({ person: customer, address }, shop, stage, { paymentMethod })).id;

  await idAt('delivered', 'cash');
  await idAt('delivered', 'upi');
  await driver.call(api.collectCash, { id: await idAt('delivered', 'cash') });
  for (const status of ['review', 'declined', 'sent', 'received'] as const) {
    const id = await idAt('out_for_delivery', 'cash');
    await driver.call(api.collectCash, { id });
    await owner.call(api.failOrder, { id, reason, goodsReturned: false });
    await customer.call(api.setRefundUpiId, { id, upiId: 'asha@okbank' });
    if (status !== 'review') await admin.call(adminApi.settleRefund, { id, status, reason });
  }
  for (const [place, upheld] of [true, false, undefined].entries()) {
    const id = await idAt('placed', 'upi');
    await customer.call(api.claimPayment, { id, utr: `70000000000${place}` });
    await owner.call(api.rejectOrder, { id, reason: 'No cans' });
    if (upheld !== undefined) await admin.call(adminApi.settleClaim, { id, upheld, reason });
  }
}

/** Leaves rows of every kind that users make on a stand-in, with one order out for delivery. */
export async function fillDatabase(url: string): Promise<World> {
  const world = await buildWorld(url);
  const { people, shop, address, order, review, coupon } = world;
  const refunded = await new Market(url).order(
    { person: people.customer, address },
    shop,
    'accepted',
    { paymentMethod: 'upi' },
  );
  await people.owner.call(api.failOrder, { id: refunded.id, reason: 'गाड़ी खराब' });
  await new Market(url).order({ person: people.customer, address }, shop, 'delivered', {
    couponCode: coupon.code,
  });
  await moveMoney(new Market(url), world);
  await people.owner.call(api.reportReview, { id: review.id, reason: 'Not ours' });
  const socket = await openSocket(people.driver);
  await socket.send('chat:send', { orderId: order.id, text: 'गेट पर हूँ' });
  await socket.send('driver:ping', {
    orderId: order.id,
    ...CONNAUGHT_PLACE,
    at: new Date().toISOString(),
  });
  await socket.close();
  return world;
}
