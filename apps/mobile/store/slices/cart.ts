import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, orderItemSchema, reorderSchema, type Reorder } from '@water/core';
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
  /** What a reorder had to leave out or reduce. */
  shortfall: z.object({ reduced: z.array(cartLineSchema.extend({ previousQty: z.int() })), skipped: reorderSchema.shape.skipped }),
  /** An order that was sent and got no verdict. Only this very request may be sent again. */
  unanswered: placementSchema.nullable(),
});
export type Cart = z.output<typeof cartSchema>;
export type CartSupplier = NonNullable<Cart['supplier']>;

const emptyCart: Cart = {
  supplier: null,
  lines: [],
  couponCode: null,
  shortfall: { reduced: [], skipped: [] },
  unanswered: null,
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState: emptyCart,
  reducers: {
    /** A quantity of 0 removes the line. Another supplier's line starts a new cart. */
    lineSet(before, { payload }: PayloadAction<{ supplier: CartSupplier; line: CartLine }>): Cart {
      const { supplier, line } = payload;
      const cart = before.supplier?.id === supplier.id ? before : emptyCart;
      const known = cart.lines.some(({ productId }) => productId === line.productId);
      const lines = (known ? cart.lines : [...cart.lines, line])
        .map((each) => (each.productId === line.productId ? line : each))
        .filter(({ qty }) => qty > 0);
      return lines.length > 0 ? { ...cart, supplier, lines, unanswered: null } : emptyCart;
    },
    couponSet(cart, { payload }: PayloadAction<string | null>) {
      cart.couponCode = payload;
    },
    cartRefilled: (_, { payload }: PayloadAction<Reorder>): Cart => ({
      ...emptyCart,
      supplier: { id: payload.supplierId, name: payload.supplierName },
      lines: payload.items.map((item) => cartLineSchema.parse(item)),
      shortfall: {
        reduced: payload.items.filter(({ qty, previousQty }) => qty < previousQty),
        skipped: payload.skipped,
      },
    }),
    placementSent(cart, { payload }: PayloadAction<Placement>) {
      cart.unanswered = payload;
    },
    placementRefused(cart) {
      cart.unanswered = null;
    },
    cartEmptied: (): Cart => emptyCart,
  },
});

export const { lineSet, couponSet, cartRefilled, placementSent, placementRefused, cartEmptied } =
  cartSlice.actions;
