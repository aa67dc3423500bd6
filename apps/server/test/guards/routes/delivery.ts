import { api, deliveryCodeRules } from '@water/core';
import { enterWrongCodes, entryFor } from '../../support/orders';
import { openSocket } from '../../support/socket';
import { anOrder, inChat, newOrder, onOrder, ourStaff, parties, reason, type Rows } from '../row';
import type { World } from '../world';

async function aLockedOrder(world: World) {
  const order = await newOrder(world, 'out_for_delivery');
  await enterWrongCodes(world.people.driver, order, deliveryCodeRules.tries);
  return { id: order.id };
}

async function aFarDelivery(world: World) {
  const order = await newOrder(world, 'out_for_delivery');
  const position = { lat: world.address.lat + 0.01, lon: world.address.lon };
  await world.people.driver.call(api.enterCode, { ...entryFor(order), position });
  return { id: order.id };
}

async function anUnreadChat(world: World) {
  const { id } = await newOrder(world, 'accepted');
  const socket = await openSocket(world.people.driver);
  await socket.send('chat:send', { orderId: id, text: 'On my way' });
  await socket.close();
  return { id };
}

export const deliveryRows = {
  markArrived: { who: ['driver'], input: onOrder(), ready: anOrder('out_for_delivery') },
  cannotDeliver: { who: ['driver'], input: onOrder(reason), ready: anOrder('out_for_delivery') },
  confirmReceipt: { who: ['customer'], input: onOrder(), ready: aFarDelivery },
  markMessagesRead: { who: inChat, input: onOrder(), ready: anUnreadChat },
  startDelivery: { who: ['driver'], input: onOrder(), ready: anOrder('accepted') },
  getTracking: { who: parties, input: onOrder() },
  reissueCode: { who: ['customer'], input: onOrder(), ready: aLockedOrder },
  acknowledgeLock: { who: ourStaff, input: onOrder(), ready: aLockedOrder },
  listCodeAttempts: { who: [...ourStaff, 'admin'], input: onOrder() },
  listDriverLocks: { who: ['admin'] },
  enterCode: {
    who: ['driver'],
    noted: ['replacedDriver', 'removedDriver'],
    input: ({ order }) => ({ ...entryFor(order), codeVersion: 1 }),
    spoils: true,
  },
} satisfies Rows;
