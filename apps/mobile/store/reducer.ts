import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { serverApi } from './api/server';
import { browsingSchema, browsingSlice } from './slices/browsing';
import { cartSchema, cartSlice } from './slices/cart';
import { chosenAddressSchema, chosenAddressSlice } from './slices/chosen-address';
import { myOrdersSchema, myOrdersSlice } from './slices/my-orders';
import { savedSchema, savedSlice } from './slices/saved';
import { sessionSlice, signedIn, signedOut } from './slices/session';
import { tasksSchema, tasksSlice } from './slices/tasks';

const slices = combineSlices(
  serverApi,
  browsingSlice,
  cartSlice,
  chosenAddressSlice,
  myOrdersSlice,
  sessionSlice,
  savedSlice,
  tasksSlice,
);

export type RootState = ReturnType<typeof slices>;

/** The slices that outlive a restart, each with the schema that it is parsed by on load. */
export const keptSchemas: { [Name in keyof RootState]?: z.ZodType<RootState[Name]> } = {
  browsing: browsingSchema,
  cart: cartSchema,
  chosenAddress: chosenAddressSchema,
  myOrders: myOrdersSchema,
  saved: savedSchema,
  tasks: tasksSchema,
};

/** Every slice starts afresh when the user changes, so nothing passes from one to the next. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!signedIn.match(action) && !signedOut.match(action)) return slices(state, action);
  const kept = signedIn.match(action) ? action.payload.kept : {};
  return slices({ ...kept, server: state?.server }, action);
}
