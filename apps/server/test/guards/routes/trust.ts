import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { anyStaff, customers, onOrder, onSupplier, ourStaff, reason, type Rows } from '../row';
import type { World } from '../world';

const onCustomer =
  (fields = {}) =>
  ({ people }: World) => ({ id: people.customer.id, ...fields });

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
} satisfies Rows;
