import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import { FAKE_SMSC } from './kannel-programs';

export { hasKannel } from './kannel-programs';

export interface Kannel {
  /** The settings that point `serve` at it. */
  env: NodeJS.ProcessEnv;
  /** What the SMSC received. */
  messages: { to: string; text: string }[];
  stop(): Promise<void>;
}

function readMessage(line: string): Kannel['messages'] {
  const [, to, coding, body] = /Got message \d+: <\S+ (\S+) (text|ucs-2) (.*)>$/.exec(line) ?? [];
  if (!to) return [];
  return [
    {
      to,
      text:
        coding === 'text' ? body : new TextDecoder('utf-16be').decode(unescapeBuffer(body, true)),
    },
  ];
}

/** Starts Kannel with its fake SMSC, every port on loopback. */
export async function startKannel(): Promise<Kannel> {
  const [admin, smsbox, smsc, sendsms] = await Promise.all(
    [1, 2, 3, 4].map(() => getPort({ host: '127.0.0.1' })),
  );
  const folder = await mkdtemp(join(tmpdir(), 'water-kannel-'));
  const conf = join(folder, 'kannel.conf');
  const groups = {
    core: {
      'admin-port': admin,
      'admin-interface': '127.0.0.1',
      'admin-password': 'test',
      'smsbox-port': smsbox,
      'smsbox-interface': '127.0.0.1',
    },
    smsc: { smsc: 'fake', port: smsc, 'our-host': '127.0.0.1' },
    smsbox: {
      'bearerbox-host': '127.0.0.1',
      'sendsms-port': sendsms,
      'sendsms-interface': '127.0.0.1',
    },
    'sendsms-user': {
      username: 'water',
      password: 'p&ss word',
      'max-messages': 4,
      concatenation: true,
    },
  };
  const sections = Object.entries(groups).map(([group, settings]) =>
    Object.entries({ group, ...settings })
      .map(([name, value]) => `${name} = "${value}"\n`)
      .join(''),
  );
  await writeFile(conf, sections.join('\n'));

  const messages: Kannel['messages'] = [];
  const children: ChildProcess[] = [];
  const start = (program: string, args: string[], ready: RegExp) =>
    new Promise<void>((resolve, reject) => {
      const child = spawn(program, args, { stdio: ['ignore', 'ignore', 'pipe'] });
      children.push(child.once('exit', () => reject(new Error(`${program} exited`))));
      createInterface({ input: child.stderr }).on('line', (line) => {
        messages.push(...readMessage(line));
        if (ready.test(line)) resolve();
      });
    });
  await start('/usr/sbin/bearerbox', [conf], /Start-up done/);
  await start('/usr/sbin/smsbox', [conf], /Connected to bearerbox/);
  await start(
    FAKE_SMSC,
    ['-H', '127.0.0.1', '-r', String(smsc), '-m', '0', '1 2 text unused'],
    /fakesmsc starting/,
  );

  return {
    env: {
      KANNEL_URL: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`,
      KANNEL_USERNAME: 'water',
      KANNEL_PASSWORD: 'p&ss word',
      SMS_SENDER: 'WATER',
    },
    messages,
    async stop() {
      await Promise.all(
        children.filter((child) => child.kill('SIGKILL')).map((child) => once(child, 'exit')),
      );
      await rm(folder, { recursive: true, force: true });
    },
  };
}
