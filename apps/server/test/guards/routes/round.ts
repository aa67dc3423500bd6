import { anyStaff, drivers, newOrder, onOrder, type Rows } from '../row';
import { api } from '@water/core';

export const roundRows = {
  getRound: { who: drivers },
  goNext: {
    who: ['driver'],
    input: onOrder(),
    async ready(world) {
      for (let made = 0; made < 2; made++) await newOrder(world, 'out_for_delivery');
      const { items } = await world.people.driver.call(api.getRound);
      return { id: items.findLast((order) => order.startedAt && !order.awaitsStart)?.id };
    },
  },
  takeOrders: {
    who: anyStaff,
    input: ({ order }) => ({ orderIds: [order.id] }),
    ready: async (world) => ({
      orderIds: [(await newOrder(world)).id],
      driverId: world.shop.driver.id,
    }),
  },
} satisfies Rows;
