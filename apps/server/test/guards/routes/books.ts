import { randomUUID } from 'node:crypto';
import { adminApi } from '@water/core/admin';
import { onSupplier, owners, type Rows } from '../row';
import type { World } from '../world';

const period = { from: '2027-01-01', to: '2027-01-31' };
const payment = ({ shop }: World) => ({
  id: shop.id,
  amountPaise: 5_00,
  reference: 'UTR 1',
  entryId: randomUUID(),
});

export const bookRows = {
  getBalance: { who: owners },
  getShopStatement: { who: owners, input: () => period },
  listShopInvoices: { who: owners, input: () => period },
  listShopPayments: { who: owners },

  listStatements: { who: ['admin'], input: () => period },
  getStatementTotals: { who: ['admin'], input: () => period },
  downloadStatements: { who: ['admin'], input: () => period },
  listStatementInvoices: { who: ['admin'], input: onSupplier(period) },
  downloadStatementInvoices: { who: ['admin'], input: onSupplier(period) },

  listPlatformPayments: { who: ['admin'], input: onSupplier() },
  recordPlatformPayment: { who: ['admin'], input: payment },
  reversePlatformPayment: {
    who: ['admin'],
    input: ({ shop, platformPayment }) => ({
      id: shop.id,
      paymentId: platformPayment.id,
      reference: 'Bounced',
    }),
    ready: async (world) => ({
      paymentId: (await world.people.admin.call(adminApi.recordPlatformPayment, payment(world))).id,
    }),
  },
} satisfies Rows;
