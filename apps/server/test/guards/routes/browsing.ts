import { CONNAUGHT_PLACE } from '../../support/market';
import { onSupplier, type Rows, signedIn } from '../row';

export const browsingRows = {
  findPlaces: { who: signedIn, input: () => ({ q: 'saket', ...CONNAUGHT_PLACE }) },
  getServedArea: { who: signedIn },
  searchSuppliers: {
    who: signedIn,
    input: () => ({
      ...CONNAUGHT_PLACE,
      q: 'bisleri',
      kind: 'can20l',
      openNow: true,
      sort: 'price',
      floor: 2,
    }),
  },
  getSupplier: { who: signedIn, input: onSupplier() },
} satisfies Rows;
