import { createAsyncThunk, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { field, placeSchema, type Door, type Place, type Point } from '@water/core';
import { z } from 'zod';
import { findPosition, type PositionTrouble } from '@/services/location/position';
import { addressChosen } from './chosen-address';

const borderSpot = field.point.extend({ pincode: field.pincode });
type BorderSpot = z.output<typeof borderSpot>;

/** Where the water should go, while that is not a saved address. */
interface Browsing {
  /** A searched place; without one, the phone's position counts. */
  place: Place | null;
  position: Point | null;
  door: Door;
  /** The PIN code that the customer gave for a spot near the border. */
  border: BorderSpot | null;
  /** The place or position was picked over a saved address. */
  picked: boolean;
  locating: 'idle' | 'busy' | 'done' | PositionTrouble;
}

export const browsingSchema = z
  .object({
    place: placeSchema.nullable(),
    position: field.point.nullable(),
    door: z.object({ floor: field.floor, hasLift: z.boolean() }),
    border: borderSpot.nullable().default(null),
    picked: z.boolean().default(false),
  })
  .transform((kept): Browsing => ({ ...kept, locating: 'idle' }));

const initialState: Browsing = {
  place: null,
  position: null,
  door: { floor: 0, hasLift: false },
  border: null,
  picked: false,
  locating: 'idle',
};

export const locate = createAsyncThunk('browsing/locate', () => findPosition());

export const browsingSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    placePicked(browsing, { payload }: PayloadAction<Place>) {
      browsing.place = payload;
      browsing.picked = true;
    },
    positionPicked(browsing) {
      browsing.place = null;
      browsing.picked = true;
      browsing.locating = 'idle';
    },
    pincodeGiven(browsing, { payload }: PayloadAction<BorderSpot>) {
      browsing.border = payload;
    },
    doorSet(browsing, { payload }: PayloadAction<Door>) {
      browsing.door = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(addressChosen, (browsing) => {
        browsing.picked = false;
      })
      .addCase(locate.pending, (browsing) => {
        browsing.locating = 'busy';
      })
      .addCase(locate.fulfilled, (browsing, { payload }) => {
        browsing.locating = typeof payload === 'string' ? payload : 'done';
        if (typeof payload !== 'string') browsing.position = payload;
        // With no fix, the last position still finds the saved results; a refusal withdraws it.
        else if (payload === 'denied') browsing.position = null;
      }),
});

export const { placePicked, positionPicked, pincodeGiven, doorSet } = browsingSlice.actions;
