import { api } from '@water/core';
import { leaveRefundOpen } from '../../support/deletion';
import { anOrder, onOrder, ourStaff, reason, type Rows } from '../row';
import type { World } from '../world';

const anUnpaidOrder = anOrder('placed', { paymentMethod: 'upi' });

async function aRefund({ market, people, address, shop }: World) {
  const { id } = await leaveRefundOpen(market, { person: people.customer, address }, shop);
  return { id };
}

async function aRefundToSend(world: World) {
  const { id } = await aRefund(world);
  await world.people.customer.call(api.setRefundUpiId, { id, upiId: 'asha@upi' });
  return { id };
}

export const paymentRows = {
  collectCash: {
    who: ['driver', ...ourStaff, 'replacedDriver', 'removedDriver'],
    input: onOrder(),
  },
  listOrderMoney: { who: [...ourStaff, 'admin'], input: onOrder() },
  claimPayment: {
    who: ['customer'],
    input: onOrder({ utr: '123456789012' }),
    ready: anUnpaidOrder,
  },
  confirmPayment: {
    who: ourStaff,
    input: onOrder({ utr: '123456789012' }),
    ready: async (world) => ({ ...(await anUnpaidOrder(world)), utr: undefined }),
  },
  settleClaim: {
    who: ['admin'],
    input: onOrder({ ...reason, upheld: true }),
    async ready(world) {
      const { id } = await anUnpaidOrder(world);
      await world.people.customer.call(api.claimPayment, { id });
      await world.people.customer.call(api.cancelOrder, { id });
      return { id };
    },
  },

  setRefundUpiId: { who: ['customer'], input: onOrder({ upiId: 'asha@upi' }), ready: aRefund },
  markRefundSent: { who: ourStaff, input: onOrder(), ready: aRefundToSend },
  markRefundReceived: {
    who: ['customer'],
    input: onOrder(),
    async ready(world) {
      const { id } = await aRefundToSend(world);
      await world.people.owner.call(api.markRefundSent, { id });
      return { id };
    },
  },
  settleRefund: {
    who: ['admin'],
    input: onOrder({ ...reason, status: 'declined' }),
    ready: aRefund,
  },
} satisfies Rows;
