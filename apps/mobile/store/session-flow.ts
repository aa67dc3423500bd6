import { api, SECOND, type Reply } from '@water/core';
import { dismissDialogs } from '@/services/feedback/dialogs';
import { request } from '@/services/network/http';
import { deviceToken } from '@/services/account/device-token';
import { currentLanguage, pickedLanguage, showLanguage } from '@/services/account/language';
import { runCleanUps, type SignOutReason } from '@/services/account/sign-out';
import { toast } from '@/services/feedback/toast';
import { currentTokens, keepTokens } from '@/services/account/tokens';
import { wipeUser } from '@/services/storage/user-storage';
import type { AppThunk } from '.';
import { serverApi } from './api/server';
import { readCodeSent, readKeptSlices, readSavedUser } from './persistence';
import { codeSent, signedIn, signedOut } from './slices/session';

/** On a poor network, signing out waits no longer than this for the server to hear of it. */
const FAREWELL_WAIT = 3 * SECOND;

/** Needs no network, so that the app opens offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [tokens, user] = await Promise.all([currentTokens(), readSavedUser()]);
    await showLanguage(user?.language ?? (await pickedLanguage.read()) ?? currentLanguage());
    if (tokens && user) {
      dispatch(signedIn({ user, kept: await readKeptSlices(user.id) }));
    } else {
      const waiting = await readCodeSent();
      dispatch(signedOut(null));
      dispatch(codeSent(waiting));
    }
  };
}

export function signIn(reply: Reply<typeof api.verifySmsCode>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { user: account, deviceToken: known, ...tokens } = reply;
    await Promise.all([keepTokens(tokens), deviceToken.keep(known)]);
    const picked = await pickedLanguage.read();
    const language = picked ?? (account.name ? account.language : currentLanguage());
    const user =
      language === account.language
        ? account
        : await request(api.updateMe, { language }, { background: true }).catch(() => account);
    await pickedLanguage.clear();
    dispatch(signedIn({ user, kept: await readKeptSlices(user.id) }));
  };
}

export function signOut(reason: SignOutReason = 'voluntary'): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { user } = getState().session;
    if (!user) return;
    const farewell =
      reason === 'voluntary' &&
      request(api.signOut, undefined, { background: true }).catch(() => undefined);
    dispatch(signedOut(reason));
    dismissDialogs();
    toast.hide();
    const ending = await currentTokens();
    await runCleanUps(reason, user.id);
    await wipeUser(user.id, reason);
    dispatch(serverApi.util.resetApiState());
    await Promise.race([farewell, new Promise((resolve) => setTimeout(resolve, FAREWELL_WAIT))]);
    // Someone else may have signed in during the wait.
    if (!getState().session.user || (await currentTokens()) === ending) await keepTokens(undefined);
  };
}
