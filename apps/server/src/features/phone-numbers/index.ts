import { api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { findOrCreateUser } from '../accounts/users';
import { rememberDevice } from '../auth/devices';
import { startSession } from '../auth/sessions';
import { spendCodeAsHolder } from '../erasure/unused-accounts';
import { changePhone } from './change';

/** What ties a number to an account. It stands above erasure, since either may end an unused one. */
export const phoneNumbers: Feature = {
  routes: [
    route(api.verifySmsCode, ({ services, body }) =>
      spendCodeAsHolder(
        services,
        { ...body, purpose: 'sign_in' },
        async (tx, account, language) => {
          const user = account ?? (await findOrCreateUser(tx, body.phone, language));
          const deviceToken = await rememberDevice(tx, user.id, body.deviceToken);
          const isReviewer = services.config.reviewCodes.has(body.phone);
          return { ...(await startSession(tx, user.id, isReviewer)), user, deviceToken };
        },
      ),
    ),

    route(api.changePhone, changePhone),
  ],
};
