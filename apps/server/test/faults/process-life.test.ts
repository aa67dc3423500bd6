import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { connect } from 'node:net';
import { api, SECOND } from '@water/core';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../support/client';
import { newPhone } from '../support/market';
import { commandLine, startProcess } from '../support/process';
import { fullFaults } from '../support/sabotage';
import { describeOnPostgres } from '../support/server';
import { Gateway } from './real-serve';

const FULL_DISK = '/dev/full';

describeOnPostgres('a process', () => {
  const gateway = new Gateway();
  let env: NodeJS.ProcessEnv;
  beforeAll(async () => void (env = await gateway.start()));
  afterAll(() => gateway.stop());

  /** SIGTERM comes while a request on a kept-alive connection waits for the gateway. */
  async function expectCleanStop(url: string, stop: () => Promise<unknown>) {
    const phone = newPhone();
    gateway.mood = 'silent';
    const inHand = new Client(url).attempt(api.requestSmsCode, { phone });
    await vi.waitUntil(() => gateway.codesFor(phone).length, 20 * SECOND);
    let gone = false;
    void stop().then(() => (gone = true));
    await vi.waitUntil(
      () =>
        fetch(`${url}/health/live`).then(
          ({ ok }) => !ok,
          () => true,
        ),
      20 * SECOND,
    );
    gateway.recover();
    expect((await inHand).ok).toBe(true);
    await vi.waitUntil(() => gone, 15 * SECOND);
  }

  test.runIf(existsSync(FULL_DISK))(
    'serves with its log on a full disk, and stops cleanly',
    async () => {
      const [port, disk] = [await getPort(), await open(FULL_DISK, 'w')];
      const child = spawn(process.execPath, [...commandLine, 'serve'], {
        env: { ...process.env, ...env, PORT: String(port) },
        stdio: ['ignore', disk.fd, 'inherit'],
      });
      onTestFinished(() => disk.close().then(() => void child.kill('SIGKILL')));
      const visitor = new Client(`http://127.0.0.1:${port}`);
      const dropped = async () => (await visitor.call(api.getHealth)).droppedLogLines;
      await vi.waitFor(async () => expect(await dropped()).toBeGreaterThan(2), {
        timeout: 90 * SECOND,
        interval: 200,
      });
      await gateway.signIn(visitor.url, newPhone());
      await expectCleanStop(visitor.url, () => (child.kill('SIGTERM'), once(child, 'exit')));
      expect(child.exitCode).toBe(0);
    },
  );

  if (fullFaults)
    test('serves with its log unread, and stops beside a half-sent request', async () => {
      const server = await startProcess(['serve'], { ...env, REQUESTS_PER_MINUTE: '1000000' });
      onTestFinished(() => server.stop('SIGKILL'));
      server.stallLog();
      const visitor = new Client(server.url);
      const dropped = async () => (await visitor.call(api.getHealth)).droppedLogLines;
      for (let round = 0; round < 500 && !(await dropped()); round++)
        await Promise.all(Array.from({ length: 50 }, () => visitor.call(api.getLiveness)));
      expect(await dropped()).toBeGreaterThan(0);
      await gateway.signIn(server.url, newPhone());

      const half = connect(Number(new URL(server.url).port), '127.0.0.1').on(
        'error',
        () => undefined,
      );
      onTestFinished(() => void half.destroy());
      half.write(
        'POST /auth/refresh HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
      );
      await expectCleanStop(server.url, () => server.stop());
    });
});
