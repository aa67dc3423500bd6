import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { api, limits, SECOND } from '@water/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { CONNAUGHT_PLACE, Market, photo } from '../support/market';
import { type ServerProcess, startProcess } from '../support/process';
import { connect, countLockWaits, fullFaults } from '../support/sabotage';
import { describeOnPostgres, emptyDatabase } from '../support/server';

describeOnPostgres("one user's trouble", () => {
  let databaseUrl: string;
  let server: ServerProcess;
  let market: Market;

  beforeAll(async () => {
    databaseUrl = await emptyDatabase();
    server = await startProcess(['standin', '--port', '0', '--database-url', databaseUrl], {
      NODE_OPTIONS: '--max-old-space-size=256 --throw-deprecation',
    });
    market = new Market(server.url);
  });
  afterAll(() => server.stop());

  test('taps on a held order are refused, and take three connections while all else works', async () => {
    const [shop, customer] = [await market.shop(), await market.customer()];
    const { id } = await market.order(customer, shop);
    const holder = await connect(databaseUrl);
    await holder.query(`begin; select from orders where id = '${id}' for update`);
    const taps = Promise.all(
      Array.from({ length: 10 }, () => shop.owner.refusal(api.acceptOrder, { id })),
    );
    await vi.waitUntil(() => countLockWaits(holder), 20 * SECOND);

    expect((await customer.person.call(api.searchSuppliers, CONNAUGHT_PLACE)).items).toHaveLength(
      1,
    );
    expect(await countLockWaits(holder)).toBeLessThanOrEqual(3);
    expect((await market.order(await market.customer(), shop, 'accepted')).status).toBe('accepted');
    expect((await market.visitor.call(api.getHealth)).status).toBe('ready');
    expect((await taps).map(({ code }) => code)).toEqual(Array(10).fill('unavailable'));

    await holder.query('commit');
    expect((await shop.owner.call(api.acceptOrder, { id })).status).toBe('accepted');
  });

  test('stalled uploads past two are refused, and hanging up frees their places', async () => {
    const { owner } = await market.draftShop();
    const statuses: (number | undefined)[] = [];
    const uploads = Array.from({ length: fullFaults ? 150 : 6 }, () => {
      const headers = {
        authorization: `Bearer ${owner.tokens.accessToken}`,
        'content-type': 'image/png',
        'content-length': limits.photoBytes,
      };
      const upload = request(`${server.url}/supplier/documents/licence`, {
        method: 'PUT',
        headers,
        agent: false,
      });
      upload
        .on('response', ({ statusCode }) => statuses.push(statusCode))
        .on('error', () => undefined);
      upload.write(Buffer.alloc(1024));
      return upload;
    });
    const refused = Array(uploads.length - limits.transfers).fill(429);
    await vi.waitFor(() => expect(statuses).toEqual(refused), 30 * SECOND);
    const paper = { kind: 'licence', upload: photo } as const;
    expect(await owner.refusal(api.uploadDocument, paper)).toMatchObject({
      cause: 'transfers',
      limit: 2,
    });
    for (const upload of uploads) upload.destroy();
    await vi.waitFor(() => owner.call(api.uploadDocument, paper), 20 * SECOND);
  });

  test('of 20 downloads at once two are made, whole and in order', async () => {
    const count = fullFaults ? 5000 : 400;
    const customer = await market.customer();
    const { id } = await market.order(customer, await market.shop(), 'delivered');
    const database = await connect(databaseUrl);
    await database.query(`insert into orders select (jsonb_populate_record(o, jsonb_build_object(
      'id', gen_random_uuid(), 'number', 900000 + n, 'invoice_number', 'COPY-' || n,
      'placed_at', placed_at + n * interval '1 ms'))).*
      from orders o, generate_series(1, ${count - 1}) n where id = '${id}'`);

    // Held at the start, so that all twenty arrive before the first is done.
    await database.query('begin; lock addresses');
    let refusals = 0;
    const downloads = Array.from({ length: 20 }, async () => {
      const outcome = await customer.person.attempt(api.downloadMyData);
      if (outcome.ok) return [JSON.parse(outcome.reply as string)];
      expect(outcome.refused).toMatchObject({ status: 429, cause: 'transfers' });
      if (++refusals === 18) await database.query('commit');
      return [];
    });
    const files = (await Promise.all(downloads)).flat();
    expect(files).toHaveLength(2);
    for (const { invoices } of files) {
      const numbers = invoices.map(({ number }: { number: number }) => number);
      expect(numbers.slice(1)).toEqual(Array.from({ length: count - 1 }, (_, n) => 900_001 + n));
    }
    if (!fullFaults || process.platform !== 'linux') return;
    const status = await readFile(`/proc/${server.pid}/status`, 'utf8');
    console.log(`Peak memory: ${/VmHWM:\s*(.*)/.exec(status)?.[1]}`);
  });
});
