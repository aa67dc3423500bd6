import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, problemStatuses } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, onTestFinished, test } from 'vitest';
import { Client, signIn } from './support/client';
import { runCommand, startProcess } from './support/process';

test('the demo seeds a market, refuses a second copy, and keeps its orders across a restart', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'water-demo-'));
  const command = ['demo', '--port', '0', '--data', folder];
  let demo = await startProcess(command);
  onTestFinished(() => demo.stop().then(() => rm(folder, { recursive: true })));
  const secondCopy = runCommand(command);
  const busyPort = runCommand(['standin', '--port', new URL(demo.url).port]);

  const { accounts } = (await new Client(demo.url).call(api.getServiceInfo)).demo!;
  const [customer, owner, driver, admin] = await Promise.all(
    accounts.map(({ phone }) => signIn(demo.url, phone)),
  );
  expect([customer, owner, driver, admin].map(({ user }) => user.role)).toEqual([
    'customer',
    'supplier_staff',
    'driver',
    'admin',
  ]);
  const [home] = (await customer.call(api.listAddresses)).items;
  const { items: nearby } = await customer.call(api.searchSuppliers, {
    lat: home.lat,
    lon: home.lon,
  });
  expect(nearby.length).toBeGreaterThan(8);
  expect(nearby.filter(({ name }) => !name.endsWith('(demo)'))).toEqual([]);
  const { id: supplierId, ratingCount } = nearby[0];
  expect((await owner.call(api.listOrders, { limit: 100 })).items).toHaveLength(ratingCount);
  const { items: problems } = await admin.call(adminApi.listProblems);
  expect(new Set(problems.map(({ status }) => status))).toEqual(new Set(problemStatuses));

  const { weeks } = await admin.call(adminApi.getGrowth);
  expect(weeks.filter(({ orders, newCustomers }) => orders && newCustomers).length).toBeGreaterThan(
    8,
  );
  expect((await admin.call(adminApi.getCoverage)).unserved).toHaveLength(3);
  expect((await customer.call(api.listSchedules)).items).toMatchObject([{ status: 'active' }]);

  const [last] = (await customer.call(api.listOrders)).items;
  const { items, skipped } = await customer.call(api.reorder, { id: last.id });
  expect(skipped).toHaveLength(1);
  const basket = { supplierId, addressId: home.id, items, couponCode: 'SEASON10' };
  const { totalPaise } = await customer.call(api.quoteOrder, basket);
  const placed = await customer.call(api.placeOrder, {
    ...basket,
    paymentMethod: 'cash',
    expectedTotalPaise: totalPaise,
    retryKey: randomUUID(),
  });

  expect(await secondCopy).toMatchObject({
    code: 1,
    output: expect.stringContaining('A demo is already running'),
  });
  expect(await busyPort).toMatchObject({ code: 1, output: expect.stringContaining('is in use') });
  await demo.stop();
  demo = await startProcess(command);
  expect(demo.lines.join()).not.toContain('Creating the demo market');
  expect(await customer.at(demo.url).call(api.getOrder, { id: placed.id })).toEqual(placed);
});
