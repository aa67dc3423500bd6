import { api, DAY, durations, SECOND } from '@water/core';
import { expireRows } from '../../platform/database/expiry';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { findOrCreateUser } from '../accounts/users';
import { rememberDevice } from './devices';
import { endSession, refreshSession, startSession } from './sessions';
import { sendSmsCode, spendSmsCode } from './sms-codes';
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

    route(api.verifySmsCode, ({ transact, body, services }) =>
      spendSmsCode(transact, { ...body, purpose: 'sign_in' }, async (tx, language) => {
        const user = await findOrCreateUser(tx, body.phone, language);
        const deviceToken = await rememberDevice(tx, user.id, body.deviceToken);
        return {
          ...(await startSession(tx, user.id, services.config.reviewCodes.has(body.phone))),
          user,
          deviceToken,
        };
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
  ],
};
