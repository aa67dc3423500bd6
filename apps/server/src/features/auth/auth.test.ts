import { api, DAY, HOUR, MINUTE, SECOND, socketCloseCodes } from '@water/core';
import { describe, expect, test } from 'vitest';
import { Client, signIn } from '../../../test/support/client';
import { newPhone } from '../../../test/support/market';
import { describeOnPostgres, engines, TestServer, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

describe.each(engines)('signing in on %s', (engine) => {
  const market = useServer({ engine });
  const request = (phone: string, purpose?: 'deletion') =>
    market().visitor.attempt(api.requestSmsCode, { phone, purpose });
  const enter = (phone: string, code: string) =>
    market().visitor.refusal(api.verifySmsCode, { phone, code });

  test('every usual spelling of a number is one account', async () => {
    const ids = [];
    for (const spelling of [
      '9876543210',
      '09876543210',
      '+91 98765 43210',
      '919876543210',
      '९८७६५-४३२१०',
    ]) {
      const person = await signIn(market().url, spelling);
      expect(person.phone).toBe('+919876543210');
      ids.push(person.id);
    }
    expect(new Set(ids).size).toBe(1);
  });

  test('a code works once, for five minutes, and for its purpose alone', async () => {
    const { phone } = await market().person();
    expect((await enter(phone, '123456')).code).toBe('sms_code_expired');
    await request(phone, 'deletion');
    expect((await enter(phone, '123456')).code).toBe('sms_code_expired');
    await request(phone);
    await market().advance(5 * MINUTE);
    expect((await enter(phone, '123456')).code).toBe('sms_code_expired');
  });

  test('five wrong entries end a code, and ten in an hour stop the number', async () => {
    const phone = newPhone();
    for (let round = 0; round < 2; round++) {
      await request(phone);
      for (let left = 4; left >= 0; left--)
        expect(await enter(phone, '000000')).toMatchObject({
          code: 'sms_code_wrong',
          attemptsLeft: left,
        });
      expect((await enter(phone, '123456')).code).toBe(
        round === 0 ? 'sms_code_expired' : 'rate_limited',
      );
      await market().advance(30 * SECOND);
    }
    await request(phone);
    expect(await enter(phone, '123456')).toMatchObject({ status: 429, limit: 10 });
    await market().advance(HOUR);
    expect((await signIn(market().url, phone)).phone).toBe(phone);
  });

  test('a number gets a code every 30 seconds, 5 an hour and 10 a day', async () => {
    const phone = newPhone();
    for (const limit of [5, 10]) {
      for (let sent = 0; sent < 5; sent++) {
        expect((await request(phone)).ok).toBe(true);
        expect(await request(phone)).toMatchObject({ refused: { code: 'rate_limited' } });
        await market().advance(30 * SECOND);
      }
      expect(await request(phone)).toMatchObject({ refused: { status: 429, limit } });
      await market().advance(HOUR);
    }
    expect((await request(phone)).ok).toBe(false);
    await market().advance(DAY);
    expect(JSON.stringify(await market().dump())).not.toContain(phone);
    expect((await request(phone)).ok).toBe(true);
  });

  test('a gateway that is down is named, and uses up nothing', async () => {
    const phone = newPhone();
    market().sms.down = true;
    expect(await request(phone)).toMatchObject({
      refused: { status: 503, code: 'sms_unavailable' },
    });
    market().sms.down = false;
    expect((await request(phone)).ok).toBe(true);
  });

  test('an access token lasts 15 minutes, and a refresh token is not one', async () => {
    const person = await market().person();
    const swapped = new Client(market().url, {
      ...person.tokens,
      accessToken: person.tokens.refreshToken,
    });
    expect((await swapped.fetch(api.getMe)).status).toBe(401);
    await market().advance(14 * MINUTE);
    expect((await person.fetch(api.getMe)).status).toBe(200);
    await market().advance(MINUTE);
    expect((await person.fetch(api.getMe)).status).toBe(401);
  });

  test('a refresh token survives a lost reply, but use after its successor ends the sign-in', async () => {
    const person = await market().person();
    const first = { refreshToken: person.tokens.refreshToken };
    await person.call(api.refreshTokens, first);
    const second = await person.call(api.refreshTokens, first);
    person.tokens = await person.call(api.refreshTokens, second);
    expect((await person.fetch(api.getMe)).status).toBe(200);

    expect((await person.refusal(api.refreshTokens, first)).status).toBe(401);
    expect((await person.refusal(api.getMe)).code).toBe('unauthenticated');
  });

  test('signing out ends that device at once and closes its socket, and leaves the others', async () => {
    const phone = await market().person();
    const tablet = await signIn(market().url, phone.phone);
    const socket = await openSocket(phone);
    await phone.call(api.signOut);
    expect(await socket.closed).toBe(socketCloseCodes.signInEnded);
    expect((await phone.refusal(api.getMe)).status).toBe(401);
    expect((await tablet.call(api.getMe)).id).toBe(phone.id);
  });
});

test('codes are random without the fixed one, and are capped for a network', async () => {
  const rateLimits = {
    requestsPerMinute: null,
    smsCodesPerIpHour: 6,
    smsCodesPerDay: null,
    smsCodesForPhone: true,
  };
  const market = await TestServer.start({ config: { fixedSmsCode: null, rateLimits } });
  // The cap counts by the clock's hour, so start at the top of one.
  await market.advance(HOUR - (Date.now() % HOUR));
  for (let sent = 0; sent < 6; sent++)
    await market.visitor.call(api.requestSmsCode, { phone: newPhone() });
  expect(await market.visitor.refusal(api.requestSmsCode, { phone: newPhone() })).toMatchObject({
    status: 429,
    limit: 6,
  });

  const codes = market.sms.sent.map(({ values }) => values.code);
  expect(new Set(codes).size).toBeGreaterThan(4);
  expect(JSON.stringify(await market.dump())).not.toMatch(
    new RegExp(`"(?:${codes.join('|')})"|127\\.0\\.0\\.1`),
  );
  const { phone, values } = market.sms.sent[0];
  expect(
    (await market.visitor.call(api.verifySmsCode, { phone, code: values.code })).user.phone,
  ).toBe(phone);
  await market.close();
});

describeOnPostgres('on PostgreSQL', () => {
  const market = useServer({ engine: 'postgres' });

  test('guesses made at once still stop at five', async () => {
    const phone = newPhone();
    const { visitor } = market();
    await visitor.call(api.requestSmsCode, { phone });
    const refusals = await Promise.all(
      Array.from({ length: 30 }, () =>
        visitor.refusal(api.verifySmsCode, { phone, code: '000000' }),
      ),
    );
    expect(refusals.filter(({ code }) => code === 'sms_code_wrong')).toHaveLength(5);
  });

  test('a sign-in outlives a rotation of the secret, until the old one is dropped', async () => {
    const person = await market().person();
    const { databaseUrl, services } = market();
    const rotated = await TestServer.start({
      databaseUrl,
      config: { secrets: ['new', services.config.secrets[0]] },
    });
    const dropped = await TestServer.start({ databaseUrl, config: { secrets: ['new'] } });
    expect((await person.at(dropped.url).refusal(api.getMe)).status).toBe(401);
    const moved = person.at(rotated.url);
    expect(await moved.refresh()).toBe(true);
    expect((await moved.at(dropped.url).call(api.getMe)).id).toBe(person.id);
    await Promise.all([rotated.close(), dropped.close()]);
  });
});
