import { deliveryCodeRules } from '@water/core';
import { enterWrongCodes, entryFor } from '../../support/orders';
import { anOrder, newOrder, onOrder, ourStaff, parties, type Rows } from '../row';
import type { World } from '../world';

async function aLockedOrder(world: World) {
  const order = await newOrder(world, 'out_for_delivery');
  await enterWrongCodes(world.people.driver, order, deliveryCodeRules.tries);
  return { id: order.id };
}

export const deliveryRows = {
  startDelivery: { who: ['driver'], input: onOrder(), ready: anOrder('accepted') },
  getTracking: { who: parties, input: onOrder() },
  reissueCode: { who: ['customer'], input: onOrder(), ready: aLockedOrder },
  acknowledgeLock: { who: ourStaff, input: onOrder(), ready: aLockedOrder },
  listCodeAttempts: { who: [...ourStaff, 'admin'], input: onOrder() },
  listDriverLocks: { who: ['admin'] },
  enterCode: {
    who: ['driver'],
    input: ({ order }) => ({ ...entryFor(order), codeVersion: 1 }),
    spoils: true,
  },
} satisfies Rows;
