import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@water/core';
import { z } from 'zod';
import type { SignOutReason } from '@/services/account/sign-out';
import { accountApi } from '../api/account';

export const codeSentSchema = z.object({ phone: z.string(), resendAt: z.number() });
export type CodeSent = z.output<typeof codeSentSchema>;

interface Session {
  /** False until the device has been asked for a saved sign-in. */
  restored: boolean;
  user: User | null;
  /** Why the last sign-in ended, for the sign-in screen to explain. */
  endedBecause: SignOutReason | null;
  /** The number that waits for its SMS code; kept here so that it is in no URL. */
  codeSent: CodeSent | null;
}

const initialState: Session = { restored: false, user: null, endedBecause: null, codeSent: null };
const { getMe, updateMe, acceptInvitation } = accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    codeSent(session, { payload }: PayloadAction<Session['codeSent']>) {
      session.codeSent = payload;
    },
    /** `kept` is the user's persisted slices, which the root reducer puts back. */
    signedIn: (_, { payload }: PayloadAction<{ user: User; kept: object }>): Session => ({
      ...initialState,
      restored: true,
      user: payload.user,
    }),
    signedOut: (_, { payload }: PayloadAction<SignOutReason | null>): Session => ({
      ...initialState,
      restored: true,
      endedBecause: payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled, acceptInvitation.matchFulfilled),
      (session, { payload }) => {
        if (session.user?.id === payload.id) session.user = payload;
      },
    ),
});

export const { codeSent, signedIn, signedOut } = sessionSlice.actions;
