import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isOpenStatus, orderSchema, type Order } from '@water/core';
import { z } from 'zod';
import { accountApi } from '../api/account';
import { driverApi } from '../api/driver';

/** Null until the first list has come. */
export const tasksSchema = z.object({
  open: z.array(orderSchema).nullable(),
  shopUpiId: z.string().nullable().default(null),
});

const { listTasks } = driverApi.endpoints;

/** A driver's open orders in visiting order, kept on the phone so that addresses show with no signal. */
export const tasksSlice = createSlice({
  name: 'tasks',
  initialState: { open: null, shopUpiId: null } as z.output<typeof tasksSchema>,
  reducers: {
    /** The signal may go before the list is fetched again. */
    taskChanged(tasks, { payload }: PayloadAction<Order>) {
      const now = isOpenStatus(payload.status) ? [payload] : [];
      tasks.open &&= tasks.open.flatMap((task) => (task.id === payload.id ? now : task));
    },
    taskChosen(tasks, { payload }: PayloadAction<string>) {
      tasks.open?.sort((one, other) => Number(other.id === payload) - Number(one.id === payload));
    },
    taskClosed(tasks, { payload }: PayloadAction<string>) {
      tasks.open &&= tasks.open.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(listTasks.matchFulfilled, (tasks, { payload }) => {
        tasks.open = payload.items;
        tasks.shopUpiId = payload.upiId;
      })
      // A driver removed from the supplier stays signed in, as a customer.
      .addMatcher(accountApi.endpoints.getMe.matchFulfilled, (tasks, { payload }) => {
        if (payload.role !== 'driver') tasks.open = null;
      }),
});

export const { taskChanged, taskChosen, taskClosed } = tasksSlice.actions;
