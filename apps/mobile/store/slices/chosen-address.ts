import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const chosenAddressSchema = z.object({ id: z.string().nullable() });

/** The saved address that was picked on this phone. With none, the account's default counts. */
export const chosenAddressSlice = createSlice({
  name: 'chosenAddress',
  initialState: { id: null } as z.output<typeof chosenAddressSchema>,
  reducers: {
    addressChosen(chosen, { payload }: PayloadAction<string | null>) {
      chosen.id = payload;
    },
  },
});

export const { addressChosen } = chosenAddressSlice.actions;
