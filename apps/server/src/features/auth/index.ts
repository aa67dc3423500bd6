import { api, DAY, durations, SECOND } from '@water/core';
import { expireRows } from '../../platform/database/expiry';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { findOrCreateUser } from '../accounts/users';
import { endSession, refreshSession, startSession } from './sessions';
import { sendSmsCode, spendSmsCode } from './sms-codes';
import { sessions, smsCodes, smsCounters } from './tables';

export const auth: Feature = {
  routes: [
    route(api.requestSmsCode, async ({ services, body, ip }) => {
      await sendSmsCode(services, body, ip);
      return {
        resendAfterSeconds: durations.smsResend / SECOND,
        expiresInSeconds: durations.smsCode / SECOND,
      };
    }),

    route(api.verifySmsCode, ({ transact, body }) =>
      spendSmsCode(transact, { ...body, purpose: 'sign_in' }, async (tx, language) => {
        const user = await findOrCreateUser(tx, body.phone, language);
        return { ...(await startSession(tx, user.id)), user };
      }),
    ),

    route(api.refreshTokens, (call) => refreshSession(call, call.transact, call.body.refreshToken)),

    route(api.signOut, async ({ transact, user }) => {
      await transact((tx) => endSession(tx, user.sessionId));
      return {};
    }),
  ],
  jobs: [
    expireRows('delete idle sign-ins', sessions.expiresAt),
    expireRows('delete old SMS codes', smsCodes.sentAt, DAY),
    expireRows('delete old SMS counters', smsCounters.expiresAt),
  ],
};
