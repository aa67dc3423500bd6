import { api, SECOND } from '@water/core';
import getPort from 'get-port';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../support/client';
import { newPhone } from '../support/market';
import { runCommand, type ServerProcess, startProcess } from '../support/process';
import { connect, countLockWaits, fullFaults } from '../support/sabotage';
import { describeOnPostgres } from '../support/server';
import { Gateway } from './real-serve';

describeOnPostgres('serve, with its default limits', () => {
  const gateway = new Gateway();
  let env: Awaited<ReturnType<Gateway['start']>>;
  let [server, other]: ServerProcess[] = [];
  let visitor: Client;
  let metricsUrl: string;

  beforeAll(async () => {
    env = await gateway.start();
    const METRICS_PORT = String(await getPort());
    metricsUrl = `http://127.0.0.1:${METRICS_PORT}/metrics`;
    [server, other] = await Promise.all([
      startProcess(['serve'], {
        ...env,
        METRICS_PORT,
        ...(!fullFaults && { SMS_TIMEOUT_SECONDS: '1' }),
      }),
      startProcess(['serve'], env),
    ]);
    visitor = new Client(server.url);
  });
  afterEach(() => gateway.recover());
  afterAll(() => Promise.all([server.stop(), other.stop(), gateway.stop()]));

  const codesSent = async () => (await visitor.call(api.getHealth)).smsToday.codes;
  async function askFrom(address: string): Promise<number> {
    const response = await fetch(server.url + api.requestSmsCode.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
      body: JSON.stringify({ phone: newPhone() }),
    });
    await response.arrayBuffer();
    return response.status;
  }

  test('one IPv6 /64 behind a proxy on loopback gets 60 codes, and its neighbours theirs', async () => {
    // The cap counts by the clock's hour, which must not turn during the test.
    await vi.waitUntil(() => Date.now() % 3_600_000 < 3_580_000, 30 * SECOND);
    const before = await codesSent();
    const hosts = Array.from(
      { length: fullFaults ? 300 : 65 },
      (_, host) => `2001:db8:0:1::${host + 1}`,
    );
    const statuses = await Promise.all(hosts.map(askFrom));
    expect(statuses.filter((status) => status === 200)).toHaveLength(60);
    expect(new Set(statuses)).toEqual(new Set([200, 429]));
    expect([await askFrom('2001:db8:0:2::1'), await askFrom('203.0.113.7')]).toEqual([200, 200]);
    expect(await codesSent()).toEqual({ sent: before.sent + 62, allowance: 20_000 });
  });

  test('a slow gateway gets one copy of a code, which stays good', async () => {
    const phone = newPhone();
    gateway.mood = 'silent';
    await visitor.call(api.requestSmsCode, { phone });
    const codes = gateway.codesFor(phone);
    expect(codes).toHaveLength(1);
    expect((await visitor.call(api.verifySmsCode, { phone, code: codes[0] })).user.phone).toBe(
      phone,
    );
  });

  test('asks that fail while the gateway is down count against nobody', async () => {
    const database = await connect(env.DATABASE_URL);
    const counted = async () =>
      (await database.query('select coalesce(sum(sent), 0) from sms_counters')).rows;
    const before = await counted();
    gateway.mood = 'down';
    expect(await Promise.all(Array(3).fill('203.0.113.9').map(askFrom))).toEqual([503, 503, 503]);
    expect(await counted()).toEqual(before);
  });

  test("a stranger cannot shut a known device out, and the operator can lift a number's limits", async () => {
    const phone = newPhone();
    const { deviceToken } = await gateway.signIn(server.url, phone);
    // Ten asks take a stranger over an hour.
    const database = await connect(env.DATABASE_URL);
    await database.query(
      `insert into sms_codes (phone, purpose, language, sent_at, wrong_entries)
        select $1, 'sign_in', 'en', now(), array[now()] from generate_series(1, 10)`,
      [phone],
    );
    expect((await visitor.refusal(api.requestSmsCode, { phone })).code).toBe('rate_limited');
    expect((await gateway.signIn(other.url, phone, deviceToken)).user.phone).toBe(phone);
    expect(await runCommand(['lift-limits', phone], env)).toMatchObject({ code: 0 });
    expect((await gateway.signIn(server.url, phone)).user.phone).toBe(phone);
  });

  test('a process frozen in the middle of a sign-in holds up no other', async () => {
    const phone = newPhone();
    const database = await connect(env.DATABASE_URL);
    await database.query('begin; lock sms_codes in share mode');
    const frozen = new Client(other.url).attempt(api.requestSmsCode, { phone });
    await vi.waitUntil(() => countLockWaits(database), 20 * SECOND);
    process.kill(other.pid, 'SIGSTOP');
    onTestFinished(() => void process.kill(other.pid, 'SIGCONT'));
    await database.query('commit');

    await Promise.all(Array.from({ length: 12 }, () => gateway.signIn(server.url, newPhone())));
    expect((await visitor.call(api.getHealth)).status).toBe('ready');
    // Even that number is freed, once PostgreSQL ends the idle transaction.
    if (fullFaults) await vi.waitFor(() => gateway.signIn(server.url, phone), 30 * SECOND);
    process.kill(other.pid, 'SIGCONT');
    const outcome = await frozen;
    if (fullFaults) expect(outcome).toMatchObject({ refused: { status: 503 } });
    expect((await new Client(other.url).call(api.getHealth)).status).toBe('ready');
  });

  test('the lag of timed work and the dropped log lines are metrics', async () => {
    const metrics = await (await fetch(metricsUrl)).text();
    expect(metrics).toContain('timed_work_lag_seconds{work="apply order deadlines"} 0');
    expect(metrics).toContain('log_lines_dropped_total 0');
  });

  test('a process with another secret refuses to start, and says why', async () => {
    const { code, output } = await runCommand(['serve'], { ...env, SECRET: `${env.SECRET}x` });
    expect(code).toBe(1);
    expect(output).toContain('SECRET is not the one that this database is in use with');
  });

  test('a read-only database is not ready, and is again once it takes writes', async () => {
    const database = await connect(env.DATABASE_URL);
    const setReadOnly = (value: string) =>
      database.query(
        `alter database ${database.database} set default_transaction_read_only = ${value}`,
      );
    await setReadOnly('on');
    await database.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    await vi.waitFor(
      async () =>
        expect(await visitor.refusal(api.getHealth)).toMatchObject({
          status: 503,
          message: 'The database is read-only',
        }),
      20 * SECOND,
    );
    if (fullFaults) expect((await runCommand(['serve'], env)).output).toContain('is read-only');
    await setReadOnly('off');
    await vi.waitFor(() => visitor.call(api.getHealth), 20 * SECOND);
  });

  if (fullFaults)
    test('a lost secret can be forgotten, and those who hold it stop being ready', async () => {
      expect(await runCommand(['forget-secret'], env)).toMatchObject({ code: 0 });
      const renewed = await startProcess(['serve'], { ...env, SECRET: `${env.SECRET}x` });
      onTestFinished(() => renewed.stop());
      expect((await new Client(renewed.url).call(api.getHealth)).status).toBe('ready');
      expect((await visitor.refusal(api.getHealth)).message).toContain('SECRET');
    });
});
