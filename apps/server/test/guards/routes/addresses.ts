import { randomUUID } from 'node:crypto';
import { type Rows, signedIn } from '../row';

export const addressRows = {
  listAddresses: { who: signedIn },
  createAddress: { who: signedIn, input: ({ address }) => ({ ...address, draftId: randomUUID() }) },
  updateAddress: { who: ['customer'], input: ({ address }) => ({ ...address, label: 'Flat' }) },
  deleteAddress: { who: ['customer'], input: ({ address }) => ({ id: address.id }), spoils: true },
} satisfies Rows;
