// Captures the app's screens as contact sheets. An argument picks some, as in "driving code".
import { spawnSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { buildWebApps } from './web-apps';

const SHEETS = 'e2e/screens/sheets';
const wanted = process.argv.slice(2).join(' ');

await buildWebApps();
rmSync(SHEETS, { recursive: true, force: true });
const { status } = spawnSync('playwright test -c e2e/screens', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, SCREENS: wanted },
});
if (existsSync(SHEETS)) {
  console.log(`The contact sheets are in ${SHEETS}`);
  process.exitCode = status ?? 1;
} else {
  console.error(`No screen was captured for "${wanted}". Their names are in e2e/screens/table.`);
  process.exitCode = 1;
}
