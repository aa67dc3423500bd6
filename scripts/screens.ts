// Captures the app's screens as contact sheets. An argument picks some, as in "driving code".
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { buildWebApps } from './web-apps';

const SHEETS = 'e2e/screens/sheets';

await buildWebApps();
rmSync(SHEETS, { recursive: true, force: true });
const { status } = spawnSync('playwright test -c e2e/screens', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, SCREENS: process.argv.slice(2).join(' ') },
});
console.log(`The contact sheets are in ${SHEETS}`);
process.exitCode = status ?? 1;
