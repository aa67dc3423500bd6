import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import pg from 'pg';

export interface PostgresCluster {
  /** The superuser's connection to the `postgres` database. */
  url: string;
  createDatabase(): Promise<string>;
  /** `immediate` skips the shutdown checkpoint, as a crash does. */
  restart(mode?: 'fast' | 'immediate'): Promise<void>;
  stop(): Promise<void>;
}

const DEBIAN_FOLDER = '/usr/lib/postgresql';

const outputOf = (command: string, ...args: string[]): string =>
  spawnSync(command, args, { encoding: 'utf8' }).stdout?.trim() ?? '';

/** The folder that holds PostgreSQL's server programs, if this machine has one. */
export function findPostgres(): string | undefined {
  const debianVersions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  const initdb = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    outputOf('pg_config', '--bindir'),
    ...debianVersions
      .sort((a, b) => Number(b) - Number(a))
      .map((version) => path.join(DEBIAN_FOLDER, version, 'bin')),
  ]
    .map((folder) => path.join(folder, 'initdb'))
    .find(existsSync);
  return initdb && path.dirname(realpathSync(initdb));
}

/** Makes an empty database in the cluster behind `adminUrl` and returns its URL. */
export async function createDatabase(adminUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, adminUrl).href;
}

/** PostgreSQL refuses to run as root, so root hands it to the `postgres` user. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const uid = Number(outputOf('id', '-u', 'postgres'));
  if (!uid) throw new Error('Running PostgreSQL as root needs a "postgres" user.');
  return { uid, gid: Number(outputOf('id', '-g', 'postgres')) };
}

/** Starts a throw-away cluster on a free loopback port. */
export async function startPostgres({
  fsync = false,
  settings = [] as string[],
} = {}): Promise<PostgresCluster> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL was not found. Install it, or put initdb on PATH.');
  const owner = clusterOwner();
  const folder = await mkdtemp(path.join(tmpdir(), 'water-postgres-'));
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = async (program: string, ...args: string[]): Promise<void> => {
    const options = { ...owner, cwd: folder };
    await promisify(execFile)(path.join(programs, program), ['-D', folder, ...args], options);
  };
  const control = (...args: string[]): Promise<void> =>
    run('pg_ctl', '--wait', '--log', path.join(folder, 'server.log'), ...args);

  const port = await getPort({ host: '127.0.0.1' });
  const allSettings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=200',
    `fsync=${fsync}`,
    ...settings,
  ];
  const locale = process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8';
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale', locale, '-N');
  await control('start', '-o', allSettings.map((setting) => `-c ${setting}`).join(' '));

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    url,
    createDatabase: () => createDatabase(url),
    restart: (mode = 'fast') => control('restart', '--mode', mode),
    stop: async () => {
      await control('stop', '--mode', 'immediate');
      await rm(folder, { recursive: true });
    },
  };
}

/** The cluster that a test run shares: the one in TEST_POSTGRES_URL, a new one, or none. */
export async function sharedPostgres(): Promise<Pick<PostgresCluster, 'url' | 'stop'> | undefined> {
  const url = process.env.TEST_POSTGRES_URL;
  if (url) return { url, stop: () => Promise.resolve() };
  return findPostgres() ? startPostgres() : undefined;
}
