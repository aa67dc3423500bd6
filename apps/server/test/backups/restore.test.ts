import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, onTestFinished, test } from 'vitest';
import { FIXED_SMS_CODE } from '../../src/modes/trial-config';
import { dumpDatabase } from '../../src/modes/standin-routes';
import { openPostgres } from '../../src/platform/database/postgres';
import { createLog } from '../../src/platform/log';
import { runCommand } from '../support/process';
import { describeOnPostgres, emptyDatabase, useServer } from '../support/server';
import { fillDatabase, runPostgresTool } from './dumps';

describeOnPostgres('a backup', () => {
  const market = useServer({ engine: 'postgres' });

  test('restores whole, and an erasure made since holds once the log is replayed', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'water-backup-'));
    const [backup, log] = [join(folder, 'water.dump'), join(folder, 'water.log')];
    const { customer, admin } = (await fillDatabase(market().url)).people;
    await market().server.sweep.stop();
    const saved = await market().dump();
    await runPostgresTool('pg_dump', '--format=custom', `--file=${backup}`, market().databaseUrl!);

    await customer.call(api.requestSmsCode, { phone: customer.phone, purpose: 'deletion' });
    const { id } = await customer.call(api.requestDeletion, { code: FIXED_SMS_CODE });
    await admin.call(adminApi.eraseNow, { id });
    await writeFile(log, market().logs.join(''));

    const DATABASE_URL = await emptyDatabase();
    const restored = openPostgres(DATABASE_URL, createLog('silent'));
    onTestFinished(() => restored.close().then(() => rm(folder, { recursive: true })));
    await runPostgresTool(
      'pg_restore',
      '--no-owner',
      '--exit-on-error',
      `--dbname=${DATABASE_URL}`,
      backup,
    );
    expect(await dumpDatabase(restored.db)).toEqual(saved);

    expect((await runCommand(['replay-erasures', log], { DATABASE_URL })).output).toContain(
      'Erased again: 1 of 1',
    );
    const replayed = await dumpDatabase(restored.db);
    expect(JSON.stringify(replayed)).not.toMatch(
      new RegExp(`${customer.id}|${customer.phone.slice(3)}`),
    );
    expect(replayed.orders).toHaveLength(saved.orders.length);
  });
});
