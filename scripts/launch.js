// Installs the libraries when they are missing, then runs one of the TypeScript tasks beside it.
// It is plain JavaScript because it must run on a fresh clone.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const packagesIn = (lockFile) =>
  existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, 'utf8')).packages : {};

/** npm writes its record of node_modules last, so an interrupted install does not match. */
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([folder, wanted]) => folder.includes('node_modules/') && !wanted.optional)
    .filter(([, wanted]) => !wanted.devOptional)
    .every(([folder, { version }]) => folder in installed && installed[folder].version === version);
}

if (!isInstalled()) {
  console.log('Installing the libraries. The first time takes a minute or two.');
  const install = existsSync('node_modules') ? 'install --no-save' : 'ci';
  const { status } = spawnSync(`npm ${install} --include=dev --no-audit --no-fund`, {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

await import('tsx');
const [task] = process.argv.splice(2, 1);
await import(`./${task}.ts`);
