import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dumpDatabase } from '../../src/modes/standin-routes';
import { FIXED_SMS_CODE } from '../../src/modes/trial-config';
import { openPostgres } from '../../src/platform/database/postgres';
import { createLog } from '../../src/platform/log';
import { Client, signIn } from '../support/client';
import { requestDeletion, tracesOf } from '../support/deletion';
import { newPhone, type TestCustomer, type TestShop } from '../support/market';
import { startProcess } from '../support/process';
import { describeOnPostgres, emptyDatabase, TestServer } from '../support/server';
import { fillDatabase, runPostgresTool } from './dumps';

const RESTORED = 'the database was restored';

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'water-restore-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A stand-in that keeps a journal, as `serve` does. */
async function start(journalFolder: string, databaseUrl?: string) {
  const server = await TestServer.start({
    engine: 'postgres',
    databaseUrl,
    config: { journalFolder },
  });
  onTestFinished(() => server.close());
  return server;
}

/** Takes a backup, and returns a function that restores it into a new database. */
async function backUp({ databaseUrl }: TestServer) {
  const file = join(await newFolder(), 'water.dump');
  await runPostgresTool('pg_dump', '--format=custom', `--file=${file}`, databaseUrl!);
  return async () => {
    const url = await emptyDatabase();
    await runPostgresTool('pg_restore', '--no-owner', '--exit-on-error', `--dbname=${url}`, file);
    return url;
  };
}

const pulseCount = async (market: TestServer) =>
  Number((await market.dump()).journal_pulses[0].count);

/** Signs everyone in again on `market`, and delivers an order. */
async function sellAgain(market: TestServer, customer: TestCustomer, shop: TestShop) {
  await market.services.db.execute(sql`delete from sms_codes`);
  const [person, owner, driver] = await Promise.all(
    [customer.person, shop.owner, shop.driver].map(({ phone }) => signIn(market.url, phone)),
  );
  return market.order({ ...customer, person }, { ...shop, owner, driver }, 'delivered');
}

describeOnPostgres('a restore', () => {
  test('brings back every row of the backup', async () => {
    const market = await TestServer.start({ engine: 'postgres' });
    onTestFinished(() => market.close());
    await fillDatabase(market.url);
    await market.server.sweep.stop();
    const restored = openPostgres(await (await backUp(market))(), createLog('silent'));
    onTestFinished(() => restored.close());
    expect(await dumpDatabase(restored.db)).toEqual(await market.dump());
  });

  test('undoes no erasure, request, withdrawal, removal or sign-out, and repeats no number', async () => {
    const journal = await newFolder();
    const before = await start(journal);
    const admin = await before.admin();
    const [shop, buyer] = [await before.shop(), await before.customer()];
    const erased = await before.customer({ name: 'Gone Already', line: '9 Vanished Lane' });
    await before.order(erased, shop, 'delivered');
    const [asking, staying, deputy] = [
      await before.person(),
      await before.person(),
      await before.person(),
    ];
    const staff = await before.member(shop.owner, 'supplier_staff');
    await admin.call(adminApi.inviteAdmin, { phone: deputy.phone });
    await before.join(deputy);
    const invited = await before.person();
    await shop.owner.call(api.inviteMember, { phone: invited.phone, role: 'driver' });
    const mover = await before.person();
    const withdrawn = await requestDeletion(staying);
    const restore = await backUp(before);

    const newcomer = await before.person();
    const completed = [await requestDeletion(erased.person), await requestDeletion(newcomer)];
    for (const { id } of completed) await admin.call(adminApi.eraseNow, { id });
    const pending = await requestDeletion(asking);
    await staying.call(api.withdrawDeletion);
    const moving = { phone: newPhone(), purpose: 'change_phone', code: FIXED_SMS_CODE } as const;
    await mover.call(api.requestSmsCode, moving);
    await mover.call(api.changePhone, moving);
    await before.join(invited);
    for (const { id } of [staff, invited]) await shop.owner.call(api.removeMember, { id });
    await admin.call(adminApi.removeAdmin, { id: deputy.id });
    const sold = await before.order(buyer, shop, 'delivered');
    await buyer.person.call(api.signOut);
    await before.close();

    const databaseUrl = await restore();
    const database = openPostgres(databaseUrl, createLog('silent'));
    onTestFinished(() => database.close());
    await database.db.execute(sql`update settings set mode = 'real'`);
    const env = {
      DATABASE_URL: databaseUrl,
      JOURNAL_FOLDER: journal,
      SECRET: '0123456789'.repeat(4),
      PORT: '0',
      // This stand-in is closed, so no SMS goes anywhere.
      KANNEL_URL: before.url,
      KANNEL_USERNAME: 'test',
      KANNEL_PASSWORD: 'test',
      SMS_SENDER: 'TEST',
    };
    const processes = await Promise.all([
      startProcess(['serve'], env),
      startProcess(['serve'], env),
    ]);
    const receipts = await Promise.all(
      [...completed, pending, withdrawn].map(({ receipt }, turn) =>
        new Client(processes[turn % 2].url).call(api.checkReceipt, { receipt }),
      ),
    ).finally(() => Promise.all(processes.map((each) => each.stop())));
    expect(receipts.map(({ status }) => status)).toEqual([
      'completed',
      'completed',
      'pending',
      'withdrawn',
    ]);
    expect(receipts[2].dueAt).toBe(pending.dueAt);
    expect(
      processes.flatMap(({ lines }) => lines).filter((line) => line.includes(RESTORED)),
    ).toHaveLength(1);

    await database.db.execute(sql`update settings set mode = 'standin'; delete from sms_codes`);
    const after = await start(journal, databaseUrl);
    expect(after.logs.join()).not.toContain(RESTORED);
    const personal = [
      erased.person.id,
      erased.person.phone.slice(3),
      'Gone Already',
      'Vanished Lane',
    ];
    expect(await tracesOf(after, personal)).toEqual([]);
    expect((await buyer.person.at(after.url).fetch(api.getMe)).status).toBe(401);
    for (const { phone } of [staff, deputy, invited, staying]) {
      const person = await signIn(after.url, phone);
      expect(person.user).toMatchObject({ role: 'customer', deletionRequestedAt: null });
      expect((await person.call(api.listMyInvitations)).items).toEqual([]);
    }
    expect(await (await signIn(after.url, asking.phone)).call(api.getDeletion)).toEqual(pending);
    await expect(signIn(after.url, mover.phone)).rejects.toThrow('confirm_name');
    const resold = await sellAgain(after, buyer, shop);
    expect([sold.number, resold.number]).toEqual([100_002, 1_000_001]);
    expect(resold.invoiceNumber).toBe(sold.invoiceNumber!.replace('-000002', 'R1-000001'));

    const files = await readdir(journal, { recursive: true });
    const written = await Promise.all(
      files
        .filter((file) => file.endsWith('.json'))
        .map((file) => readFile(join(journal, file), 'utf8')),
    );
    expect(written.join()).toContain(pending.receipt);
    expect(written.join()).not.toMatch(new RegExp([...personal, 'Asha', '\\+91'].join('|')));
  });

  test('is noticed with only a sale lost, once on two machines, and again if it is repeated', async () => {
    const machines = [await newFolder(), await newFolder()];
    const first = await start(machines[0]);
    const other = await start(machines[1], first.databaseUrl);
    const [shop, buyer] = [await first.shop(), await first.customer()];
    const restore = await backUp(first);
    const sales = [await first.order(buyer, shop, 'delivered')];
    await Promise.all([first.close(), other.close()]);

    const again = await start(machines[0], await restore());
    sales.push(await sellAgain(again, buyer, shop));
    const signedIn = await again.person();
    const otherAgain = await start(machines[1], again.databaseUrl);
    expect((await signedIn.at(otherAgain.url).fetch(api.getMe)).status).toBe(200);
    await Promise.all([again.close(), otherAgain.close()]);

    sales.push(await sellAgain(await start(machines[1], await restore()), buyer, shop));
    expect(sales.map(({ number }) => number)).toEqual([100_001, 1_000_001, 2_000_001]);
    expect(sales.map(({ invoiceNumber }) => invoiceNumber!.slice(6))).toEqual([
      '-000001',
      'R1-000001',
      'R2-000001',
    ]);
  });

  test('is not seen in a restart, a move to another database server, or a new database', async () => {
    const journal = await newFolder();
    const first = await start(journal);
    const person = await first.person();
    await requestDeletion(person);
    await first.close();
    const restarted = await start(journal, first.databaseUrl);
    await restarted.close();
    const moved = await start(journal, await (await backUp(restarted))());
    const unrelated = await start(journal);
    expect([restarted, moved, unrelated].flatMap(({ logs }) => logs).join()).not.toContain(
      RESTORED,
    );
    expect((await person.at(moved.url).fetch(api.getMe)).status).toBe(200);
  });

  test('is put right under a running server too, which no trial copy can share a journal with', async () => {
    const journal = await newFolder();
    const market = await start(journal);
    const person = await market.person();
    const restore = await backUp(market);
    const atBackup = await pulseCount(market);
    const { receipt } = await requestDeletion(person);
    const copy = await restore();
    await vi.waitFor(
      async () => expect(await pulseCount(market)).toBeGreaterThan(atBackup + 1),
      20_000,
    );
    await expect(start(journal, copy)).rejects.toThrow('still being served');

    await market.services.db.execute(
      sql`delete from deletion_requests; delete from journal_entries; delete from journal_pulses`,
    );
    await vi.waitFor(() => expect(market.logs.join()).toContain(RESTORED), 20_000);
    expect((await market.visitor.call(api.checkReceipt, { receipt })).status).toBe('pending');
  });

  test('Erase now answers although the journal cannot be written', async () => {
    const journal = await newFolder();
    const market = await start(journal);
    const { id } = await requestDeletion(await market.person());
    const admin = await market.admin();
    const quiet = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    await rm(journal, { recursive: true });
    expect((await admin.call(adminApi.eraseNow, { id })).status).toBe('completed');
    await market.close();
    quiet.mockRestore();
    expect(market.logs.join()).toContain('the journal could not be written');
  });
});
