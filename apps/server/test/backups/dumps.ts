import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { api } from '@water/core';
import { buildWorld, type World } from '../guards/world';
import { CONNAUGHT_PLACE, Market } from '../support/market';
import { findPostgres } from '../support/postgres';
import { openSocket } from '../support/socket';

export async function runPostgresTool(tool: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(join(findPostgres()!, tool), args, { maxBuffer: 2 ** 26 }))
    .stdout;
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
