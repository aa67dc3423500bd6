import { api, DAY, durations, SECOND } from '@water/core';
import { expireRows } from '../../platform/database/expiry';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { endSession, refreshSession } from './sessions';
import { sendSmsCode } from './sms-codes';
import { sessions, smsCodes } from './tables';

export const auth: Feature = {
  routes: [
    route(api.requestSmsCode, async ({ services, body, user, ip }) => {
      await sendSmsCode(services, { ...body, userId: user?.id }, ip);
      return {
        resendAfterSeconds: durations.smsResend / SECOND,
        expiresInSeconds: durations.smsCode / SECOND,
      };
    }),

    route(api.refreshTokens, (call) => refreshSession(call, call.transact, call.body.refreshToken)),

    route(api.signOut, async ({ transact, user }) => {
      await transact((tx) => endSession(tx, user.sessionId));
      return {};
    }),
  ],
  jobs: [
    expireRows('delete idle sign-ins', sessions.expiresAt),
    expireRows('delete old SMS codes', smsCodes.sentAt, DAY),
  ],
};
