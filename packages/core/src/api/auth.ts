import { z } from 'zod';
import { languages, userSchema } from './accounts';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const SMS_CODE_DIGITS = 6;
export const smsCode = field.digits(SMS_CODE_DIGITS);

export const smsCodePurposes = ['sign_in', 'deletion', 'change_phone'] as const;
export type SmsCodePurpose = (typeof smsCodePurposes)[number];

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

/** Given at sign-in and kept through sign-out. A device that shows it has SMS limits of its own. */
const deviceToken = z.string().max(100).nullish();

/** For a number whose account has long been unused: give up that account, which is someone else's. */
const startFresh = z.boolean().optional();

export const authEndpoints = defineEndpoints({
  requestSmsCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send an SMS code; the reply is the same whether or not the number has an account',
    access: 'public',
    heedsSignIn: true,
    body: z.object({
      phone: field.phone,
      purpose: z.enum(smsCodePurposes).default('sign_in'),
      language: z.enum(languages).default('en'),
      deviceToken,
    }),
    reply: z.object({ resendAfterSeconds: z.int(), expiresInSeconds: z.int() }),
  },
  verifySmsCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary:
      'Sign in, making the account if it is new. A long-unused one needs its name, or `startFresh`',
    access: 'public',
    body: z.object({
      phone: field.phone,
      code: smsCode,
      deviceToken,
      name: field.name.optional(),
      startFresh,
    }),
    reply: tokensSchema.extend({ user: userSchema, deviceToken: z.string() }),
  },
  changePhone: {
    method: 'POST',
    path: '/me/phone',
    summary:
      'Move my account to a number that has none, with a code sent to it. My other sign-ins end',
    access: 'signed_in',
    body: z.object({ phone: field.phone, code: smsCode, startFresh }),
    reply: userSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(1000) }),
    reply: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this sign-in and close its sockets',
    access: 'signed_in',
    reply: field.done,
  },
});
