import { api, DAY, SECOND } from '@water/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { Person } from '../../../test/support/client';
import { newPhone } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';
import { trialConfig } from '../../modes/trial-config';

const rateLimits = { ...trialConfig('standin').rateLimits, smsCodesPerDay: 20 };

describe('a known device', () => {
  const market = useServer({ config: { fixedSmsCode: null, rateLimits } });
  beforeEach(async () => void (await market().advance(DAY - (+(await market().advance(0)) % DAY))));

  const lastCode = () => market().sms.sent.at(-1)!.values.code;
  const ask = (phone: string, deviceToken?: string) =>
    market().visitor.attempt(api.requestSmsCode, { phone, deviceToken });
  const guess = async (phone: string, deviceToken?: string) => {
    const code = lastCode() === '000000' ? '000001' : '000000';
    return (await market().visitor.refusal(api.verifySmsCode, { phone, code, deviceToken })).code;
  };
  async function signIn(phone: string, deviceToken?: string) {
    await market().visitor.call(api.requestSmsCode, { phone, deviceToken });
    return market().visitor.call(api.verifySmsCode, { phone, code: lastCode(), deviceToken });
  }
  /** Asks and guesses until refused both. Returns how many guesses were judged. */
  async function pester(phone: string, deviceToken?: string) {
    let judged = 0;
    while ((await ask(phone, deviceToken)).ok) {
      while ((await guess(phone, deviceToken)) === 'sms_code_wrong') judged++;
      await market().advance(30 * SECOND);
    }
    return judged;
  }

  test('keeps its code and its way in while a stranger asks and guesses', async () => {
    const phone = newPhone();
    const { deviceToken } = await signIn(phone);
    await ask(phone, deviceToken);
    const code = lastCode();
    const outOfPlace = await market().visitor.refusal(api.verifySmsCode, { phone, code });
    expect(outOfPlace.code).toBe('sms_code_expired');

    expect(await pester(phone)).toBe(10);
    const again = await market().visitor.call(api.verifySmsCode, { phone, code, deviceToken });
    expect(again.deviceToken).toBe(deviceToken);
    expect((await signIn(phone, deviceToken)).user.phone).toBe(phone);
    expect(JSON.stringify(await market().dump())).not.toContain(deviceToken);
  });

  test('gets no more guesses than a stranger, and a token for another number buys none', async () => {
    const [phone, other] = [newPhone(), newPhone()];
    const [own, foreign] = [await signIn(phone), await signIn(other)];
    expect(await pester(phone, foreign.deviceToken)).toBe(10);
    for (const token of [undefined, 'x'.repeat(43), 'nonsense'])
      expect(await guess(phone, token)).toBe('rate_limited');
    expect(await pester(phone, own.deviceToken)).toBe(10);
  });

  test("is known to each of a family's numbers, and gets codes when the day's are spent", async () => {
    const phones = [newPhone(), newPhone()];
    const { deviceToken } = await signIn(phones[0]);
    await signIn(phones[1], deviceToken);
    while ((await ask(newPhone())).ok);
    const { smsToday } = await market().visitor.call(api.getHealth);
    expect(smsToday.codes).toEqual({ sent: 20, allowance: 20 });
    expect(await ask(phones[0])).toMatchObject({ refused: { code: 'rate_limited', limit: 20 } });
    for (const phone of phones) expect((await signIn(phone, deviceToken)).user.phone).toBe(phone);
  });

  test('is one of the five that signed in last', async () => {
    const phone = newPhone();
    const ids = new Set();
    for (let device = 0; device < 7; device++) {
      ids.add((await signIn(phone)).user.id);
      await market().advance(DAY);
    }
    const { known_devices = [] } = await market().dump();
    expect(known_devices.filter(({ user_id }) => ids.has(user_id))).toHaveLength(5);
  });

  test.each([
    ['showed', true],
    ['did not show', false],
  ])('a user who %s their sign-in gets a deletion code that works', async (_, showed) => {
    const phone = newPhone();
    const { user, ...tokens } = await signIn(phone);
    const person = new Person(market().url, tokens, user);
    if (showed) await pester(phone);
    await (showed ? person : market().visitor).call(api.requestSmsCode, {
      phone,
      purpose: 'deletion',
    });
    expect((await person.call(api.requestDeletion, { code: lastCode() })).status).toBe('pending');
  });

  test('asking too soon says whether the last code can still be entered', async () => {
    const phone = newPhone();
    await ask(phone);
    expect(await ask(phone)).toMatchObject({ refused: { cause: 'last_code_good' } });
    for (let wrong = 0; wrong < 5; wrong++) await guess(phone);
    const refused = await market().visitor.refusal(api.requestSmsCode, { phone });
    expect([refused.code, refused.cause]).toEqual(['rate_limited', undefined]);
  });
});
