import { api, DAY, formatPhone } from '@water/core';
import { adminApi } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { Person } from '../../../test/support/client';
import { eraseAtOnce, requestDeletion, tracesOf } from '../../../test/support/deletion';
import type { TestShop } from '../../../test/support/market';
import { planOf, statementsOn } from '../../../test/support/plans';
import { describeOnPostgres, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const market = useServer();

async function say(person: Person, orderId: string, text: string) {
  const socket = await openSocket(person);
  await socket.send('chat:send', { orderId, text });
  await socket.close();
}

async function suspend({ id }: TestShop, reason: string) {
  await (await market().admin()).call(adminApi.suspendSupplier, { id, reason });
  await market().advance(1);
}

const reasonOf = async (shop: TestShop) => (await shop.owner.call(api.getShop)).statusReason;

/** Erases the person, and expects every entry and step that existed before to be as it was. */
async function expectRecordsUntouchedBy(person: Person) {
  const before = await market().dump();
  await eraseAtOnce(market(), person);
  const after = await market().dump();
  for (const table of ['audit_log', 'supplier_events'])
    expect(after[table]).toEqual(expect.arrayContaining(before[table]));
}

test('a name strikes out no word that only sounds like it, and nothing at a supplier they never used', async () => {
  const [sunita, namesake] = [await market().customer({ name: 'सुनीता' }), await market().person()];
  const [hers, other] = [await market().shop(), await market().shop()];
  await market().order(sunita, hers, 'delivered');
  await suspend(hers, 'The notice was sent twice');
  await suspend(other, 'Asha Verma sent a complaint, and so did सुनीता');
  await expectRecordsUntouchedBy(sunita.person);
  await expectRecordsUntouchedBy(namesake);
});

test('taking a reason as one’s name does not wipe that reason', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  await market().order(customer, shop, 'delivered');
  await suspend(shop, 'Sold tap water');
  await customer.person.call(api.updateMe, { name: 'Sold tap water' });
  await expectRecordsUntouchedBy(customer.person);
});

test('a customer named “licence” rewrites no approval’s checks', async () => {
  const customer = await market().customer({ name: 'licence' });
  await market().order(customer, await market().shop(), 'delivered');
  await expectRecordsUntouchedBy(customer.person);
});

test('an earlier name goes from what was written while they bore it', async () => {
  const [shop, customer] = [await market().shop(), await market().customer({ name: 'Tara Sethi' })];
  await market().order(customer, shop, 'delivered');
  await suspend(shop, 'Tara Sethi found a broken seal');
  await customer.person.call(api.updateMe, { name: 'Tara Malhotra' });
  await eraseAtOnce(market(), customer.person);
  expect(await reasonOf(shop)).toBe('[erased] found a broken seal');
  expect(await tracesOf(market(), ['Tara '])).toEqual([]);
});

test('a driver who left before being erased goes from the shop’s chats', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const spare = await market().member(shop.owner, 'driver', 'Imran Qureshi');
  const { id } = await market().order(customer, shop, 'accepted');
  await say(shop.owner, id, 'Imran Qureshi may bring it');
  await say(shop.owner, id, `Ring him on ${formatPhone(spare.phone)}`);
  await say(customer.person, id, 'Imran Qureshi is always late');
  await spare.call(api.leaveTeam);
  await eraseAtOnce(market(), spare);
  const { items } = await customer.person.call(api.listMessages, { id });
  expect(items.map(({ text }) => text)).toEqual([
    'Imran Qureshi is always late',
    'Ring him on [erased]',
    '[erased] may bring it',
  ]);
});

test('a number goes from anywhere, however it was typed', async () => {
  const [stranger, shop] = [await market().person(), await market().shop()];
  const digits = stranger.phone.slice(3);
  const inHindi = digits.replace(/\d/g, (digit) => '०१२३४५६७८९'[Number(digit)]);
  const customer = await market().customer({ landmark: `Gate 2, ring 0${digits}` });
  await suspend(shop, `Flat 12, ${inHindi.slice(0, 5)}-${inHindi.slice(5)} ने बताया`);
  await eraseAtOnce(market(), stranger);
  expect(await reasonOf(shop)).toBe('Flat 12, [erased] ने बताया');
  expect((await customer.person.call(api.listAddresses)).items).toMatchObject([
    { landmark: 'Gate 2, ring [erased]' },
  ]);
});

test('an unanswered payment claim shows in the preview, and holds erasure until it is settled', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { person } = customer;
  const { id, number } = await market().order(customer, shop, 'placed', { paymentMethod: 'upi' });
  await person.call(api.claimPayment, { id, utr: '407712340000' });
  await person.call(api.cancelOrder, { id });
  expect((await person.call(api.previewDeletion)).open).toMatchObject([
    { number, waitsFor: 'claim' },
  ]);

  const request = await requestDeletion(person);
  await market().advance(8 * DAY);
  const admin = await market().admin();
  const read = () => admin.call(adminApi.getDeletionRecord, { id: request.id });
  expect(await read()).toMatchObject({ status: 'pending', openClaims: 1 });
  expect((await admin.call(api.getOrder, { id })).upiRef).toBe('407712340000');
  await admin.call(adminApi.settleClaim, { id, upheld: false, reason: 'No such credit' });
  await market().advance(1);
  expect((await read()).status).toBe('completed');
});

describeOnPostgres('with a long audit log', () => {
  test('erasure reads it through indexes, and only where the person appears', async () => {
    const [shop, customer] = [await market().shop(), await market().customer()];
    await market().order(customer, shop, 'delivered');
    const { db } = market().services;
    await db.execute(sql`insert into audit_log (action, target, note, details, at)
      select 'POST /admin/reviews/:id/hide', gen_random_uuid(), 'Names ' || 6000000000 + n, '{}', now()
      from generate_series(1, 5000) n`);
    await db.execute(sql`analyze audit_log`);
    const statements = await statementsOn('audit_log', async () => {
      await eraseAtOnce(market(), customer.person);
      await eraseAtOnce(market(), shop.owner);
    });
    const plans = await Promise.all(statements.map((each) => planOf(market().databaseUrl!, each)));
    const reads = plans.flat().filter((step) => step['Relation Name'] === 'audit_log');
    expect(reads.length).toBeGreaterThan(4);
    expect(reads.filter((step) => step['Node Type'] === 'Seq Scan')).toEqual([]);
  });
});
