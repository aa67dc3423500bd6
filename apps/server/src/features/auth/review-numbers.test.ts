import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { Person } from '../../../test/support/client';
import { newPhone } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';
import { serveEnvironment } from '../../modes/environment';

const CODE = '730418';
const [reviewer, guessed, promoted] = [newPhone(), newPhone(), newPhone()];
const reviewCodes = new Map([reviewer, guessed, promoted].map((phone) => [phone, CODE]));
const market = useServer({ config: { reviewCodes } });

async function signInForReview(phone: string) {
  const { visitor, url } = market();
  await visitor.call(api.requestSmsCode, { phone });
  const { user, ...tokens } = await visitor.call(api.verifySmsCode, { phone, code: CODE });
  return new Person(url, tokens, user);
}

test('a review number signs in with its own code and gets no SMS, and no other number does', async () => {
  expect(await (await signInForReview(reviewer)).call(api.getMe)).toMatchObject({
    role: 'customer',
  });
  expect(market().sms.sent.filter(({ phone }) => phone === reviewer)).toEqual([]);
  await expect(signInForReview(newPhone())).rejects.toThrow('sms_code_wrong');
});

test('guesses are limited as for any number', async () => {
  const { visitor } = market();
  const enter = async (code: string) =>
    (await visitor.refusal(api.verifySmsCode, { phone: guessed, code })).code;
  for (const afterFive of ['sms_code_expired', 'rate_limited']) {
    await market().advance(31_000);
    await visitor.call(api.requestSmsCode, { phone: guessed });
    for (let guess = 0; guess < 5; guess++) expect(await enter('000000')).toBe('sms_code_wrong');
    expect(await enter(CODE)).toBe(afterFive);
  }
});

test('it never opens the back office', async () => {
  const person = await signInForReview(promoted);
  const { id } = await (await market().admin()).call(adminApi.inviteAdmin, { phone: promoted });
  await person.call(api.acceptInvitation, { id });
  expect((await person.refusal(adminApi.getSettings)).status).toBe(401);
  const again = await market().visitor.refusal(api.requestSmsCode, { phone: promoted });
  expect(again.code).toBe('forbidden');
});

test('there is none by default, and a code that is easy to guess is refused', () => {
  const setting = serveEnvironment.shape.REVIEW_NUMBERS;
  expect(setting.parse(undefined)).toEqual([]);
  expect(setting.parse('98100 12345: 730418')).toEqual([['+919810012345', '730418']]);
  for (const code of ['', ':123456', ':654321', ':111222', ':7304'])
    expect(setting.safeParse(`9810012345${code}`).success).toBe(false);
});
