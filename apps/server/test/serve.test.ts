import { randomBytes } from 'node:crypto';
import { api, type Language } from '@water/core';
import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { Client, Person } from './support/client';
import { hasKannel, type Kannel, startKannel } from './support/kannel';
import { newPhone } from './support/market';
import { openSocket } from './support/socket';
import { runCommand, type ServerProcess, startProcess } from './support/process';
import { emptyDatabase, engines, TestServer } from './support/server';

test('serve names every missing or weak setting at once', async () => {
  const { code, output } = await runCommand(['serve'], {
    DATABASE_URL: '',
    SECRET: 'a'.repeat(40),
    HOST: '0.0.0.0',
    PORT: 'eighty',
  });
  expect(code).toBe(1);
  for (const problem of [
    'DATABASE_URL is not set',
    'SECRET is weak',
    'KANNEL_URL is not set',
    'HOST would serve plain HTTP',
    'PORT must be',
  ]) {
    expect(output).toContain(problem);
  }
});

describe.skipIf(!hasKannel || !engines.includes('postgres'))(
  'serve, with PostgreSQL and Kannel',
  () => {
    let kannel: Kannel;
    let env: NodeJS.ProcessEnv;
    let server: ServerProcess;
    let visitor: Client;

    beforeAll(async () => {
      kannel = await startKannel();
      env = {
        ...kannel.env,
        DATABASE_URL: await emptyDatabase(),
        SECRET: randomBytes(32).toString('hex'),
        PORT: '0',
        METRICS_PORT: String(await getPort()),
        REQUESTS_PER_MINUTE: '40',
      };
      server = await startProcess(['serve'], env);
      visitor = new Client(server.url);
    });
    afterAll(() => Promise.all([server.stop(), kannel.stop()]));

    async function signInBySms(phone: string, language: Language) {
      await visitor.call(api.requestSmsCode, { phone, language });
      const text = await vi.waitUntil(
        () => kannel.messages.find(({ to }) => to === phone)?.text,
        20_000,
      );
      const { user, ...tokens } = await visitor.call(api.verifySmsCode, {
        phone,
        code: /\d{6}/.exec(text)![0],
      });
      return { text, person: new Person(server.url, tokens, user) };
    }

    test('the first admin signs in with the code that the SMSC received', async () => {
      expect(await runCommand(['make-admin', '98100', '12345'], env)).toMatchObject({ code: 0 });
      const { person } = await signInBySms('+919810012345', 'en');
      expect((await person.call(api.getMe)).role).toBe('admin');
    });

    test('a Hindi code arrives in Hindi', async () => {
      expect((await signInBySms(newPhone(), 'hi')).text).toContain('साइन-इन कोड');
    });

    test('it has no fixed code, demo account, stand-in route or public metrics', async () => {
      const phone = newPhone();
      await visitor.call(api.requestSmsCode, { phone });
      expect((await visitor.refusal(api.verifySmsCode, { phone, code: '123456' })).code).toBe(
        'sms_code_wrong',
      );
      expect((await visitor.call(api.getServiceInfo)).demo).toBeNull();
      for (const path of ['/standin/dump', '/metrics'])
        expect((await fetch(server.url + path)).status).toBe(404);
      const metrics = await fetch(`http://127.0.0.1:${env.METRICS_PORT}/metrics`);
      expect(await metrics.text()).toContain('route="/auth/otp/verify",status="422"');
    });

    test('replies carry security headers and let no other site read them', async () => {
      const { headers } = await fetch(`${server.url}/service`, {
        headers: { origin: 'https://example.com' },
      });
      expect(headers.get('access-control-allow-origin')).toBeNull();
      expect(headers.get('strict-transport-security')).toContain('max-age');
      expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    });

    test('the request limit counts each user, not the address that they share', async () => {
      const [busy, quiet] = [
        await signInBySms(newPhone(), 'en'),
        await signInBySms(newPhone(), 'en'),
      ];
      for (let made = 0; made < 40; made++) await busy.person.call(api.getMe);
      expect(await busy.person.refusal(api.getMe)).toMatchObject({
        status: 429,
        code: 'rate_limited',
        limit: 40,
      });
      expect((await quiet.person.call(api.getMe)).id).toBe(quiet.person.id);
    });

    test('frames have the same limit and a count of their own, so pings hold up no request', async () => {
      const { person } = await signInBySms(newPhone(), 'en');
      const socket = await openSocket(person);
      const ping = { orderId: person.id, lat: 28.6, lon: 77.2, at: new Date().toISOString() };
      const codes = [];
      while (codes.length < 41) codes.push((await socket.send('driver:ping', ping))?.code);
      expect(codes).toEqual([...Array(40).fill('not_found'), 'rate_limited']);
      expect((await person.call(api.getMe)).id).toBe(person.id);
    });

    test('a real database and one with a fixed code never mix', async () => {
      await expect(TestServer.start({ databaseUrl: env.DATABASE_URL })).rejects.toThrow(
        'made for real orders',
      );
      const standin = await TestServer.start({ engine: 'postgres' });
      await standin.close();
      expect(
        (await runCommand(['serve'], { ...env, DATABASE_URL: standin.databaseUrl })).output,
      ).toContain('made for the stand-in');
    });

    test('a gateway that is down is named and blocks nothing else, and the log holds nothing personal', async () => {
      const { person } = await signInBySms(newPhone(), 'en');
      await kannel.stop();
      expect(await visitor.refusal(api.requestSmsCode, { phone: newPhone() })).toMatchObject({
        status: 503,
        code: 'sms_unavailable',
      });
      expect((await person.call(api.getMe)).id).toBe(person.id);

      await server.stop();
      const log = server.lines.join('\n');
      expect(log).toContain(person.id);
      for (const secret of [person.phone.slice(3), person.tokens.accessToken, 'ss word', 'ss+word'])
        expect(log).not.toContain(secret);
    });
  },
);
