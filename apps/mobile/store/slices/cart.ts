import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orderItemSchema, reorderSchema, type Reorder } from '@water/core';
import { z } from 'zod';

/** A product as it was last seen. The server prices the cart afresh at checkout. */
const cartLineSchema = orderItemSchema.extend({ inStock: z.int() });
export type CartLine = z.output<typeof cartLineSchema>;

export const cartSchema = z.object({
  supplier: z.object({ id: z.string(), name: z.string() }).nullable(),
  lines: z.array(cartLineSchema),
  couponCode: z.string().nullable(),
  /** What a reorder had to leave out or reduce. */
  shortfall: z.object({ reduced: reorderSchema.shape.items, skipped: reorderSchema.shape.skipped }),
});
export type Cart = z.output<typeof cartSchema>;
export type CartSupplier = NonNullable<Cart['supplier']>;

const emptyCart: Cart = {
  supplier: null,
  lines: [],
  couponCode: null,
  shortfall: { reduced: [], skipped: [] },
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
      return lines.length > 0 ? { ...cart, supplier, lines } : emptyCart;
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
    cartEmptied: (): Cart => emptyCart,
  },
});

export const { lineSet, couponSet, cartRefilled, cartEmptied } = cartSlice.actions;
