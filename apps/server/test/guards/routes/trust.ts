import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { anyStaff, customers, onOrder, onSupplier, ourStaff, reason, type Rows } from '../row';
import type { World } from '../world';

const onCustomer =
  <Fields extends object>(fields = {} as Fields) =>
  ({ people }: World) => ({ id: people.customer.id, ...fields });

const business = { businessName: 'Gupta Water', addressLine: '4 Ring Road', note: 'Since 2019' };

async function aDraft({ market }: World) {
  return { id: (await market.draftShop()).id };
}

export const trustRows = {
  blockCustomer: { who: ourStaff, input: onOrder(), spoils: true },
  listBlockedCustomers: { who: anyStaff },
  unblockCustomer: { who: ourStaff, input: ({ block }) => ({ id: block.id }), spoils: true },
  hideSupplier: { who: customers, input: onSupplier(), spoils: true },
  unhideSupplier: {
    who: customers,
    input: onSupplier(),
    ready: ({ people, shop }) => people.customer.call(api.hideSupplier, { id: shop.id }),
  },
  listHiddenSuppliers: { who: customers },

  listSuspendedCustomers: { who: ['admin'] },
  suspendCustomer: { who: ['admin'], input: onCustomer(reason), spoils: true },
  reinstateCustomer: {
    who: ['admin'],
    input: onCustomer(),
    async ready(world) {
      await world.people.admin.call(adminApi.suspendCustomer, onCustomer(reason)(world));
    },
  },

  getJoinRequest: { who: customers },
  askToJoin: { who: customers, input: () => business },
  withdrawJoinRequest: {
    who: customers,
    ready: async ({ people }) => void (await people.customer.call(api.askToJoin, business)),
  },
  listJoinRequests: { who: ['admin'] },
  declineJoinRequest: {
    who: ['admin'],
    input: ({ joinRequest }) => ({ id: joinRequest.id, ...reason }),
  },
  correctDraft: { who: ['admin'], input: onSupplier({ serviceRadiusKm: 4 }), ready: aDraft },
  deleteDraft: { who: ['admin'], input: onSupplier(), ready: aDraft },

  listPatterns: { who: ['admin'] },
  listLicenceChecks: { who: ['admin'] },
  confirmLicence: {
    who: ['admin'],
    input: onSupplier({ revision: 0 }),
    async ready({ market, people }) {
      const { id, owner } = await market.draftShop();
      await owner.call(api.submitShop);
      const { revision } = await people.admin.call(adminApi.approveSupplier, { id, checks: [] });
      return { id, revision };
    },
  },
} satisfies Rows;
