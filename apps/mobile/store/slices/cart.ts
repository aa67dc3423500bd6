import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  api,
  orderItemSchema,
  paymentMethods,
  reorderSchema,
  type Reorder,
  type SupplierPage,
} from '@water/core';
import { z } from 'zod';

/** A product as it was last seen. The server prices the cart afresh at checkout. */
const cartLineSchema = orderItemSchema.extend({ inStock: z.int() });
export type CartLine = z.output<typeof cartLineSchema>;

const placementSchema = api.placeOrder.body.extend({ retryKey: z.string() });
export type Placement = z.output<typeof placementSchema>;

export const cartSchema = z.object({
  supplier: z.object({ id: z.string(), name: z.string() }).nullable(),
  lines: z.array(cartLineSchema),
  couponCode: z.string().nullable(),
  /** What stands in the coupon field until it is applied. */
  typedCoupon: z.string().default(''),
  paymentMethod: z.enum(paymentMethods).default('cash'),
  /** Null for one empty for each can. */
  emptiesReturned: z.int().nullable().default(null),
  /** How a reorder differs from the order that it repeats. */
  shortfall: z.object({
    reduced: z.array(cartLineSchema.extend({ previousQty: z.int() })),
    skipped: reorderSchema.shape.skipped,
    repriced: reorderSchema.shape.items.default([]),
    /** Lines that were in the cart already, and add to the order. */
    kept: z.array(cartLineSchema).default([]),
    previousAddressId: z.string().nullable().default(null),
  }),
  /** Counts reorders, each of which shows the cart from its top. */
  refills: z.int().default(0),
  /** An order that was sent and got no verdict. Until it has one, the cart does not change. */
  unanswered: placementSchema.nullable(),
  /** The key of a request that the server had not seen. The next order takes it, lest both arrive. */
  spareKey: z.string().nullable().default(null),
});
export type Cart = z.output<typeof cartSchema>;
export type CartSupplier = NonNullable<Cart['supplier']>;

const emptyCart: Cart = cartSchema.parse({
  supplier: null,
  lines: [],
  couponCode: null,
  shortfall: { reduced: [], skipped: [] },
  unanswered: null,
});

function cleared({ paymentMethod, spareKey }: Cart): Cart {
  return { ...emptyCart, paymentMethod, spareKey };
}

/** Another supplier's goods start a new cart. */
function cartAt(supplier: CartSupplier, cart: Cart): Cart {
  return { ...(cart.supplier?.id === supplier.id ? cart : cleared(cart)), supplier };
}

function lineOf<Line extends { productId: string }>(lines: Line[], id: string): Line | undefined {
  return lines.find(({ productId }) => productId === id);
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState: emptyCart,
  reducers: {
    /** A quantity of 0 removes the line. */
    lineSet(before, { payload }: PayloadAction<{ supplier: CartSupplier; line: CartLine }>): Cart {
      if (before.unanswered) return before;
      const { supplier, line } = payload;
      const cart = cartAt(supplier, before);
      const lines = (lineOf(cart.lines, line.productId) ? cart.lines : [...cart.lines, line])
        .map((each) => (each.productId === line.productId ? line : each))
        .filter(({ qty }) => qty > 0);
      return lines.length > 0 ? { ...cart, lines } : cleared(cart);
    },
    /** A supplier's page has newer prices and stock than the lines that were taken from it. */
    shelfSeen(cart, { payload: page }: PayloadAction<SupplierPage>) {
      if (cart.supplier?.id !== page.id) return;
      cart.supplier.name = page.name;
      for (const line of cart.lines) {
        const product = page.products.find(({ id }) => id === line.productId);
        if (product) Object.assign(line, cartLineSchema.parse({ ...line, ...product }));
        else line.inStock = 0;
      }
    },
    couponTyped(cart, { payload }: PayloadAction<string>) {
      cart.typedCoupon = payload;
      cart.couponCode = null;
    },
    couponApplied(cart, { payload }: PayloadAction<string>) {
      cart.typedCoupon = '';
      cart.couponCode = payload;
    },
    emptiesCounted(cart, { payload }: PayloadAction<number>) {
      cart.emptiesReturned = payload;
    },
    paymentChosen(cart, { payload }: PayloadAction<Cart['paymentMethod']>) {
      cart.paymentMethod = payload;
    },
    /** Adds to the same supplier's cart, and lowers no quantity in it. */
    cartRefilled(before, { payload }: PayloadAction<Reorder>): Cart {
      if (before.unanswered) return before;
      const { items, skipped, previousAddressId } = payload;
      const cart = cartAt({ id: payload.supplierId, name: payload.supplierName }, before);
      const kept = cart.lines.filter(
        ({ productId, qty }) =>
          qty > (lineOf(items, productId)?.qty ?? 0) && !lineOf(skipped, productId),
      );
      const again = items.map((item) =>
        cartLineSchema.parse({ ...item, qty: (lineOf(kept, item.productId) ?? item).qty }),
      );
      return {
        ...cart,
        lines: [...again, ...kept.filter(({ productId }) => !lineOf(items, productId))],
        refills: before.refills + 1,
        shortfall: {
          reduced: items.filter(({ qty, previousQty }) => qty < previousQty),
          repriced: items.filter((item) => item.unitPricePaise !== item.previousUnitPricePaise),
          skipped,
          kept,
          previousAddressId,
        },
      };
    },
    placementSent(cart, { payload }: PayloadAction<Placement>) {
      cart.unanswered = payload;
    },
    placementRefused(cart) {
      cart.unanswered = null;
    },
    placementWithdrawn(cart) {
      cart.spareKey = cart.unanswered?.retryKey ?? null;
      cart.unanswered = null;
    },
    cartOrdered: (): Cart => emptyCart,
  },
});

export const {
  lineSet,
  shelfSeen,
  couponTyped,
  couponApplied,
  paymentChosen,
  emptiesCounted,
  cartRefilled,
  placementSent,
  placementRefused,
  placementWithdrawn,
  cartOrdered,
} = cartSlice.actions;
