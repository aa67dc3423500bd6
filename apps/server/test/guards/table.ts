import { randomUUID } from 'node:crypto';
import { api, type ClientEvent, type Endpoint } from '@water/core';
import { adminApi } from '@water/core/admin';
import { CONNAUGHT_PLACE } from '../support/market';
import { accountRows } from './routes/account';
import { addressRows } from './routes/addresses';
import { bookRows } from './routes/books';
import { browsingRows } from './routes/browsing';
import { cansAndCashRows } from './routes/cans-and-cash';
import { couponRows } from './routes/coupons';
import { deliveryRows } from './routes/delivery';
import { erasureRows } from './routes/erasure';
import { officeRows } from './routes/office';
import { orderRows } from './routes/orders';
import { paymentRows } from './routes/payments';
import { problemRows } from './routes/problems';
import { reviewRows } from './routes/reviews';
import { roundRows } from './routes/round';
import { scheduleRows } from './routes/schedules';
import { serviceRows } from './routes/service';
import { shopRows } from './routes/shop';
import { signInRows } from './routes/sign-in';
import { teamRows } from './routes/team';
import { trustRows } from './routes/trust';
import { vettingRows } from './routes/vetting';
import { inChat, newOrder, type RouteName, type Row, signedIn } from './row';
import type { World } from './world';

export const endpoints: Record<string, Endpoint> = { ...api, ...adminApi };

export const routeTable: Record<RouteName, Row> = {
  ...accountRows,
  ...addressRows,
  ...bookRows,
  ...browsingRows,
  ...cansAndCashRows,
  ...couponRows,
  ...deliveryRows,
  ...erasureRows,
  ...officeRows,
  ...orderRows,
  ...paymentRows,
  ...problemRows,
  ...reviewRows,
  ...roundRows,
  ...scheduleRows,
  ...serviceRows,
  ...shopRows,
  ...signInRows,
  ...teamRows,
  ...trustRows,
  ...vettingRows,
};

/** Arranges for a route to succeed, and returns a function that sends the same request each time. */
export async function readyRequest(name: string, world: World) {
  const { who, input, ready } = routeTable[name as RouteName];
  const { by = world.people[who[0]!], ...fields } = (await ready?.(world)) ?? {};
  const request = { ...input?.(world), ...fields };
  return () => by.attempt(endpoints[name]!, request);
}

type FrameRow = Required<Pick<Row, 'who' | 'input'>> & Pick<Row, 'ready'>;

export const frameTable: Record<Exclude<ClientEvent, 'heartbeat'>, FrameRow> = {
  'chat:send': {
    who: inChat,
    input: ({ order }) => ({ orderId: order.id, text: 'Hello', clientId: randomUUID() }),
  },
  'notification:shown': {
    who: signedIn,
    input: () => ({ id: randomUUID() }),
    async ready(world) {
      await newOrder(world, 'out_for_delivery');
      const { items } = await world.people.customer.call(api.listNotifications);
      return { id: items[0]?.id };
    },
  },
  'driver:ping': {
    who: ['driver'],
    input: ({ order }) => ({
      orderId: order.id,
      ...CONNAUGHT_PLACE,
      heading: 90,
      at: new Date().toISOString(),
    }),
  },
};
