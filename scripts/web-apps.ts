import { exec } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { precompress } from './precompress';

interface WebApp {
  title: string;
  folder: string;
  script: string;
  page: string;
}

const WEB_APPS: WebApp[] = [
  { title: 'the app', folder: 'apps/mobile', script: 'build:web', page: 'dist/web/index.html' },
  { title: 'the back office', folder: 'apps/admin', script: 'build', page: 'dist/index.html' },
];
const STAMPS = 'node_modules/.cache/web-apps';
const NOT_INPUTS = [
  '**/{node_modules,dist,test,__tests__}/**',
  'apps/mobile/{android,ios,generated}/**',
  '**/*.{test.ts,test.tsx,tsbuildinfo}',
];

/** Covers everything that a build reads, and the built page, so a deleted build is noticed too. */
function fingerprint({ folder, page }: WebApp): string {
  const inputs = globSync([`${folder}/**`, `${folder}/.env*`, 'packages/core/**'], {
    ignore: NOT_INPUTS,
  });
  const settings = Object.entries(process.env).filter(([name]) =>
    /^(EXPO_PUBLIC|VITE)_/.test(name),
  );
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of [...inputs.sort(), 'package-lock.json', path.join(folder, page)]) {
    if (existsSync(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function build(app: WebApp): Promise<void> {
  const stamp = path.join(STAMPS, path.basename(app.folder));
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint(app)) return;

  console.log(`Building ${app.title} for the browser…`);
  const startedAt = Date.now();
  const seconds = (): number => Math.round((Date.now() - startedAt) / 1000);
  const progress = setInterval(
    () => console.log(`  still on ${app.title}, ${seconds()} s`),
    10_000,
  );
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await promisify(exec)(`npm run ${app.script}`, { cwd: app.folder, env })
    .catch(({ stdout, stderr }: Record<string, string>) => {
      console.error(`${stdout}${stderr}\nBuilding ${app.title} failed.`);
      process.exit(1);
    })
    .finally(() => clearInterval(progress));
  await precompress(path.dirname(path.join(app.folder, app.page)));

  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, fingerprint(app));
  console.log(`Built ${app.title} in ${seconds()} s.`);
}

/** Builds the pages that the server serves, skipping any whose inputs are unchanged. */
export async function buildWebApps(): Promise<void> {
  await Promise.all(WEB_APPS.map(build));
}
