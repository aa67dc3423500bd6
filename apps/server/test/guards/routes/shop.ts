import { randomUUID } from 'node:crypto';
import { stockOf } from '../../support/orders';
import { anyStaff, ourStaff, type Rows } from '../row';
import type { World } from '../world';

const onProduct = ({ shop }: World) => ({ ...shop.product, expectedInStock: 1 });

export const shopRows = {
  getShop: { who: anyStaff },
  updateShop: {
    who: anyStaff,
    input: () => ({
      floorRatePaise: 10_00,
      isOpen: true,
      emptiesTerms: 'Swap',
      addressLine: 'Lane 2',
      carePhone: '011 2345 6789',
    }),
  },

  listProducts: { who: anyStaff },
  createProduct: {
    who: anyStaff,
    input: (world) => ({ ...onProduct(world), brand: randomUUID(), draftId: randomUUID() }),
  },
  getProduct: { who: ourStaff, input: onProduct },
  updateProduct: {
    who: ourStaff,
    input: onProduct,
    ready: async ({ shop }) => ({ inStock: 180, expectedInStock: await stockOf(shop) }),
  },
  deleteProduct: {
    who: ['staff', 'owner'],
    input: ({ shop }) => ({ id: shop.product.id }),
    spoils: true,
  },
} satisfies Rows;
