// Installs the package in an empty folder as an operator would, then takes an order to the door with it.
//   npm run check:package            from a tarball
//   npm run check:package -- --git   from this repository's last commit
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Market } from './support/market';
import { startProcess } from './support/process';

const folder = mkdtempSync(join(tmpdir(), 'water-package-'));
const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8' }).trim();
const source = process.argv.includes('--git')
  ? `git+${pathToFileURL(process.cwd()).href}`
  : join(folder, npm('.', 'pack', '--silent', '--pack-destination', folder));
npm(folder, 'install', '--prefix', folder, '--no-audit', '--no-fund', source);

const command = [join(folder, 'node_modules/.bin/water-marketplace')];
const server = await startProcess(
  ['demo', '--port', '0', '--data', join(folder, 'data')],
  {},
  command,
);
try {
  for (const page of ['/app/', '/office/']) {
    const script = /<script[^>]* src="([^"]+)"/.exec(
      await (await fetch(server.url + page)).text(),
    )?.[1];
    assert.match(
      (await fetch(`${server.url}${script}`)).headers.get('content-type') ?? '',
      /javascript/,
    );
  }
  assert.equal((await fetch(`${server.url}/delete-my-data`)).status, 200);
  const market = new Market(server.url);
  const order = await market.order(await market.customer(), await market.shop(), 'delivered');
  assert.equal(order.status, 'delivered');
  console.log(`The installed command served both pages and delivered order ${order.number}.`);
} finally {
  await server.stop();
  rmSync(folder, { recursive: true });
}
