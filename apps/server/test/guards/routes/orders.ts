import { randomUUID } from 'node:crypto';
import {
  anOrder,
  customers,
  inChat,
  onOrder,
  ourStaff,
  parties,
  reason,
  type Rows,
  signedIn,
} from '../row';

export const orderRows = {
  quoteOrder: {
    who: ['customer'],
    input: ({ orderRequest, coupon }) => ({ ...orderRequest, couponCode: coupon.code }),
    readsOnly: true,
  },
  placeOrder: { who: ['customer', 'leaver'], input: ({ orderRequest }) => orderRequest },
  findPlacedOrder: { who: customers, input: () => ({ retryKey: randomUUID() }) },
  listOrders: { who: signedIn, input: () => ({ view: 'open' }) },
  getOrder: { who: parties, input: onOrder() },
  getInvoice: { who: ['customer', ...ourStaff, 'admin'], input: onOrder() },
  getOrderTimeline: { who: parties, input: onOrder() },
  listMessages: { who: inChat, input: onOrder() },
  cancelOrder: { who: ['customer'], input: onOrder(), ready: anOrder() },
  reorder: { who: ['customer'], input: onOrder(), readsOnly: true },
  acceptOrder: { who: ourStaff, input: onOrder(), ready: anOrder() },
  rejectOrder: { who: ourStaff, input: onOrder(reason), ready: anOrder() },
  assignDriver: {
    who: ourStaff,
    input: ({ order, shop }) => ({ id: order.id, driverId: shop.driver.id }),
    ready: async (world) => ({
      ...(await anOrder('accepted')(world)),
      driverId: world.people.replacedDriver.id,
    }),
  },
  failOrder: {
    who: [...ourStaff, 'admin'],
    input: onOrder({ ...reason, goodsReturned: true }),
    spoils: true,
  },
  findOrders: {
    who: ['admin'],
    input: ({ order }) => ({ q: String(order.number), status: 'failed', concern: 'refund' }),
  },
} satisfies Rows;
