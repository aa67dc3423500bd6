import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { orderSchema } from '@water/core';
import { z } from 'zod';
import { accountApi } from '../api/account';
import { driverApi } from '../api/driver';

/** Null until the first list has come. */
export const tasksSchema = z.object({ open: z.array(orderSchema).nullable() });

const { listTasks, startDelivery, collectCash } = driverApi.endpoints;

/** A driver's open orders, kept on the phone so that addresses show with no signal. */
export const tasksSlice = createSlice({
  name: 'tasks',
  initialState: { open: null } as z.output<typeof tasksSchema>,
  reducers: {
    taskClosed(tasks, { payload }: PayloadAction<string>) {
      tasks.open &&= tasks.open.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(listTasks.matchFulfilled, (tasks, { payload }) => {
        tasks.open = payload.items;
      })
      // A driver removed from the supplier stays signed in, as a customer.
      .addMatcher(accountApi.endpoints.getMe.matchFulfilled, (tasks, { payload }) => {
        if (payload.role !== 'driver') tasks.open = null;
      })
      // The signal may go before the list is fetched again.
      .addMatcher(
        isAnyOf(startDelivery.matchFulfilled, collectCash.matchFulfilled),
        (tasks, { payload }) => {
          tasks.open &&= tasks.open.map((task) => (task.id === payload.id ? payload : task));
        },
      ),
});

export const { taskClosed } = tasksSlice.actions;
