// Runs every suite that this machine can, and says what it left out. CI may leave nothing out.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { missingPrograms } from './test-programs';
import { buildWebApps } from './web-apps';

/** Vitest and jest count skipped tests in the first field, Playwright in the second. */
interface Report {
  numPendingTests?: number;
  stats?: { skipped: number };
}

const { all } = parseArgs({ options: { all: { type: 'boolean', default: false } } }).values;
const folder = mkdtempSync(path.join(tmpdir(), 'water-tests-'));
const results: string[] = [];
const skipped: string[] = [];

/** A suite that runs `beside` another holds its output until it ends. */
async function runSuite(
  title: string,
  command: (reportFile: string) => string,
  { beside = false } = {},
): Promise<void> {
  const reportFile = path.join(folder, `${title}.json`);
  const env = { ...process.env, TEST_ALL: String(all), PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile };
  const heading = `\n=== ${title} ===`;
  const held = [`${heading}\n`];
  const startedAt = Date.now();
  if (!beside) console.log(heading);
  const suite = spawn(command(reportFile), {
    shell: true,
    env,
    stdio: beside ? 'pipe' : 'inherit',
  });
  for (const output of [suite.stdout, suite.stderr])
    output?.setEncoding('utf8').on('data', (text: string) => held.push(text));
  const [status] = await once(suite, 'close');
  if (beside) console.log(held.join(''));

  const seconds = Math.round((Date.now() - startedAt) / 1000);
  results.push(`${status === 0 ? 'passed ' : 'FAILED '} ${title} (${seconds} s)`);
  if (status !== 0) process.exitCode = 1;
  if (!existsSync(reportFile)) return;
  const report: Report = JSON.parse(readFileSync(reportFile, 'utf8'));
  const count = report.numPendingTests ?? report.stats?.skipped;
  if (count) skipped.push(`${count} of the tests in "${title}"`);
}

const missing = missingPrograms();
const hasBrowser = !missing.has('Chromium');
await Promise.all([
  runSuite(
    'Rules and server',
    (file) => `vitest run --reporter=default --reporter=json --outputFile.json="${file}"`,
  ),
  runSuite(
    'App on the Android and iOS presets',
    (file) => `npm test -w apps/mobile -- --json --outputFile="${file}"`,
    { beside: true },
  ),
  hasBrowser && buildWebApps(),
]);
if (hasBrowser) await runSuite('Browser', () => 'playwright test -c e2e --reporter=list,json');
else skipped.push('every browser test');
rmSync(folder, { recursive: true });

console.log(['', ...results, ...skipped.map((what) => `skipped ${what}`)].join('\n'));
if (skipped.length > 0) {
  console.log([...missing.values()].join('\n'));
  if (process.env.CI === 'true') {
    console.error('CI allows no skipped test.');
    process.exitCode = 1;
  }
}
