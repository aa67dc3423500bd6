import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isOpenStatus, orderSchema, type Order } from '@water/core';
import { z } from 'zod';

export const myOrdersSchema = z.object({
  /** Written to the device without their delivery codes. */
  open: z.array(orderSchema),
  /** Ids of orders seen open on this phone, whose ending it has yet to act on. */
  followed: z.array(z.string()),
});
type MyOrders = z.output<typeof myOrdersSchema>;

function keep(mine: MyOrders, open: Order[]): void {
  mine.open = open;
  mine.followed = [...new Set([...mine.followed, ...open.map(({ id }) => id)])];
}

/** A customer's open orders, kept for a restart with no signal. */
export const myOrdersSlice = createSlice({
  name: 'myOrders',
  initialState: { open: [], followed: [] } as MyOrders,
  reducers: {
    openOrdersListed: (mine, { payload }: PayloadAction<Order[]>) => keep(mine, payload),
    orderSeen(mine, { payload: order }: PayloadAction<Order>) {
      const others = mine.open.filter(({ id }) => id !== order.id);
      keep(mine, isOpenStatus(order.status) ? [order, ...others] : others);
    },
    endingHandled(mine, { payload }: PayloadAction<string>) {
      mine.followed = mine.followed.filter((id) => id !== payload);
    },
  },
});

export const { openOrdersListed, orderSeen, endingHandled } = myOrdersSlice.actions;
