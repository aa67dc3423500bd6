import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const chosenAddressSchema = z.object({ id: z.string().nullable() });

/** The saved address that home searches from and checkout delivers to. */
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
