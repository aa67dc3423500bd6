import { randomUUID } from 'node:crypto';
import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { CONNAUGHT_PLACE, newPhone, photo } from '../../support/market';
import { anyStaff, onSupplier, owners, reason, type Rows } from '../row';
import type { World } from '../world';

const newSupplier = () => ({
  name: 'New',
  ...CONNAUGHT_PLACE,
  serviceRadiusKm: 3,
  ownerPhone: newPhone(),
  draftId: randomUUID(),
});

async function anApplication({ market }: World) {
  const { id, owner } = await market.draftShop();
  await owner.call(api.submitShop);
  return { id };
}

async function aRequestedChange({ people }: World) {
  await people.owner.call(api.updateShop, { name: `Yamuna ${randomUUID().slice(0, 8)}` });
}

const ticked = onSupplier({ checks: ['licence'] });

export const vettingRows = {
  listShopHistory: { who: anyStaff },
  getDocument: { who: owners, input: () => ({ kind: 'licence' }) },
  uploadDocument: { who: owners, input: () => ({ kind: 'licence', upload: photo }) },
  withdrawChanges: { who: owners, ready: aRequestedChange },
  submitShop: {
    who: owners,
    ready: async ({ market }) => ({ by: (await market.draftShop()).owner }),
  },

  listSuppliers: { who: ['admin'], input: () => ({ q: 'yamuna', status: 'approved' }) },
  createSupplier: { who: ['admin'], input: newSupplier },
  getSupplierFile: { who: ['admin'], input: onSupplier() },
  getSupplierDocument: { who: ['admin'], input: onSupplier({ kind: 'licence' }) },
  listSupplierHistory: { who: ['admin'], input: onSupplier() },
  inviteOwner: {
    who: ['admin'],
    input: onSupplier({ ownerPhone: newPhone() }),
    ready: async ({ people }) => ({
      id: (await people.admin.call(adminApi.createSupplier, newSupplier())).id,
    }),
    renews: ['invitations.expires_at'],
  },
  handOverSupplier: {
    who: ['admin'],
    input: onSupplier({ ownerPhone: newPhone(), reason: 'Sold' }),
    spoils: true,
  },
  approveSupplier: { who: ['admin'], input: ticked, ready: anApplication },
  rejectSupplier: { who: ['admin'], input: onSupplier(reason), ready: anApplication },
  setUpiLink: { who: ['admin'], input: onSupplier({ works: true }) },
  approveChanges: { who: ['admin'], input: ticked, ready: aRequestedChange },
  rejectChanges: { who: ['admin'], input: onSupplier(reason), ready: aRequestedChange },
  suspendSupplier: { who: ['admin'], input: onSupplier(reason), spoils: true },
} satisfies Rows;
