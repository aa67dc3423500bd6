import { randomUUID } from 'node:crypto';
import { api } from '@water/core';
import { anyStaff, drivers, newOrder, ourStaff, reason, type Rows, signedIn } from '../row';
import type { World } from '../world';

export const cansAndCashRows = {
  listMyCans: { who: signedIn },
  listCanHolders: { who: anyStaff },
  returnCans: {
    who: anyStaff,
    input: ({ people }) => ({ customerId: people.customer.id, cans: 1, entryId: randomUUID() }),
    async ready(world: World) {
      await world.people.owner.call(api.updateShop, { canDepositPaise: 150_00 });
      const { id } = await newOrder(world, 'delivered', { emptiesReturned: 0 });
      await world.people.driver.call(api.collectCash, { id });
      await world.people.owner.call(api.updateShop, { canDepositPaise: 0 });
    },
  },
  getDaySheet: { who: anyStaff },
  downloadDaySheet: { who: anyStaff },
  getMyDay: { who: drivers },
  recordHandover: {
    who: anyStaff,
    input: ({ people }, actor) => ({
      driverId: people[actor === 'otherOwner' ? 'otherDriver' : 'driver'].id,
      amountPaise: 1,
      entryId: randomUUID(),
    }),
  },
  reverseHandover: { who: ourStaff, input: ({ handover }) => ({ id: handover.id, ...reason }) },
} satisfies Rows;
