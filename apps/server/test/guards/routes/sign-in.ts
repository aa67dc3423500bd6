import { api } from '@water/core';
import { newPhone } from '../../support/market';
import { everyone, type Rows, signedIn } from '../row';

export const signInRows = {
  requestSmsCode: {
    who: everyone,
    input: () => ({ phone: newPhone(), purpose: 'sign_in', language: 'hi' }),
  },
  verifySmsCode: {
    who: everyone,
    input: () => ({ phone: newPhone(), code: '123456' }),
    async ready({ people }) {
      const phone = newPhone();
      await people.visitor.call(api.requestSmsCode, { phone });
      return { phone };
    },
  },
  changePhone: {
    who: signedIn,
    input: () => ({ phone: newPhone(), code: '123456' }),
    async ready({ people }) {
      const phone = newPhone();
      await people.visitor.call(api.requestSmsCode, { phone, purpose: 'change_phone' });
      return { phone };
    },
    spoils: true,
  },
  refreshTokens: {
    who: everyone,
    input: ({ people }) => people.customer.tokens,
    renews: ['sessions.expires_at'],
  },
  signOut: { who: signedIn, spoils: true },
} satisfies Rows;
