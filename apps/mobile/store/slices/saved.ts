import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Each copy is parsed with its own schema when a screen reads it. */
export const savedSchema = z.record(z.string(), z.unknown());

export const savedSlice = createSlice({
  name: 'saved',
  initialState: {} as z.output<typeof savedSchema>,
  reducers: {
    copySaved(saved, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      saved[payload.name] = payload.value;
    },
  },
});

export const { copySaved } = savedSlice.actions;
