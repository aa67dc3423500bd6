// Runs every suite that this machine can, and says what it left out. CI may leave nothing out.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findPostgres } from '../apps/server/test/support/postgres';
import { findChromium } from '../e2e/support/chromium';
import { buildWebApps } from './web-apps';

/** Vitest and jest count skipped tests in the first field, Playwright in the second. */
interface Report {
  numPendingTests?: number;
  stats?: { skipped: number };
}

const folder = mkdtempSync(path.join(tmpdir(), 'water-tests-'));
const reportFile = path.join(folder, 'report.json');
const results: string[] = [];
const skipped: string[] = [];

function runSuite(title: string, command: string): void {
  console.log(`\n=== ${title} ===`);
  const startedAt = Date.now();
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  results.push(`${status === 0 ? 'passed ' : 'FAILED '} ${title} (${seconds} s)`);
  if (status !== 0) process.exitCode = 1;
  if (!existsSync(reportFile)) return;
  const report: Report = JSON.parse(readFileSync(reportFile, 'utf8'));
  const count = report.numPendingTests ?? report.stats?.skipped;
  if (count) skipped.push(`${count} of the tests in "${title}"`);
  rmSync(reportFile);
}

if (!process.env.TEST_POSTGRES_URL && !findPostgres()) {
  skipped.push('Race and restart tests: PostgreSQL was not found');
}
runSuite(
  'Rules and server',
  `vitest run --reporter=default --reporter=json --outputFile.json="${reportFile}"`,
);
runSuite(
  'App on the Android and iOS presets',
  `npm test -w apps/mobile -- --json --outputFile="${reportFile}"`,
);
if (findChromium()) {
  await buildWebApps();
  runSuite('Browser', 'playwright test -c e2e --reporter=list,json');
} else {
  skipped.push('Browser: Chromium was not found (install it, or set CHROMIUM_PATH)');
}
rmSync(folder, { recursive: true });

console.log(['', ...results, ...skipped.map((what) => `skipped ${what}`)].join('\n'));
if (skipped.length > 0 && process.env.CI === 'true') {
  console.error('CI allows no skipped test.');
  process.exitCode = 1;
}
