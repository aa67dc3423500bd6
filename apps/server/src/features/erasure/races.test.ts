import { api, DAY, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { Client as Connection } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Person } from '../../../test/support/client';
import { eraseAtOnce, requestDeletion, tracesOf } from '../../../test/support/deletion';
import { CONNAUGHT_PLACE, Market, photo } from '../../../test/support/market';
import { startProcess } from '../../../test/support/process';
import { describeOnPostgres, emptyDatabase, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const PATIENTLY = { timeout: 60_000 };

async function connect(databaseUrl: string | undefined) {
  const connection = new Connection(databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  return connection;
}

/** Stops any erasure just before its last step, with all its other writes made, until released. */
async function holdErasures(databaseUrl: string | undefined) {
  const gate = await connect(databaseUrl);
  await gate.query(`
    create or replace function wait_at_gate() returns trigger language plpgsql set lock_timeout = 0
      as 'begin perform pg_advisory_xact_lock(1); return null; end';
    create or replace trigger gate before delete on users execute function wait_at_gate();
    select pg_advisory_lock(1)`);
  const blocked = async () =>
    (
      await gate.query(`select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`)
    ).rows.length;
  return {
    blocked,
    reached: () => vi.waitFor(async () => expect(await blocked()).toBe(1), PATIENTLY),
    release: () => gate.query('select pg_advisory_unlock(1)'),
  };
}

describeOnPostgres('what arrives during an erasure', () => {
  const market = useServer();

  /** Sends each racer while the erasure is uncommitted, and lets it commit once all wait or end. */
  async function race(person: Person, racers: (() => Promise<unknown>)[]) {
    const { id } = await requestDeletion(person);
    await market().advance(1);
    const gate = await holdErasures(market().databaseUrl);
    const erasing = (await market().admin()).call(adminApi.eraseNow, { id });
    await gate.reached();
    let ended = 0;
    const racing = racers.map((racer) => racer().finally(() => ended++));
    await vi.waitFor(
      async () => expect((await gate.blocked()) + ended).toBeGreaterThan(racers.length),
      PATIENTLY,
    );
    await gate.release();
    expect((await erasing).status).toBe('completed');
    const outcomes = await Promise.all(racing);
    await market().advance(MINUTE);
    expect(await tracesOf(market(), ['late-arrival', person.id, person.phone])).toEqual([]);
    expect(market().logs.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
    return outcomes;
  }

  test('a customer’s writes, and messages, pings and replies about them, leave nothing', async () => {
    const shop = await market().shop();
    const customer = await market().customer();
    const { person, address } = customer;
    const { id } = await market().order(customer, shop, 'delivered');
    const review = await person.call(api.rateOrder, { id, stars: 3 });
    const { id: orderId } = await market().order(customer, shop, 'out_for_delivery');
    const [own, owner, driver] = [
      await openSocket(person),
      await openSocket(shop.owner),
      await openSocket(shop.driver),
    ];
    const text = 'late-arrival';
    const ping = { ...CONNAUGHT_PLACE, orderId, at: (await market().advance(1)).toISOString() };
    await race(person, [
      () => person.refusal(api.createAddress, { ...address, line: text }),
      () => person.refusal(api.rateOrder, { id, stars: 1, text }),
      () => person.refusal(api.withdrawDeletion),
      async () => {
        own.raw.send(JSON.stringify({ event: 'chat:send', data: { orderId, text } }));
      },
      () => owner.send('chat:send', { orderId: id, text }),
      () => driver.send('driver:ping', ping),
      () => shop.owner.refusal(api.replyToReview, { id: review.id, text }),
      () => shop.owner.refusal(api.failOrder, { id: orderId, reason: text, goodsReturned: true }),
    ]);
    expect((await market().dump()).driver_pings).toEqual([]);
  });

  test('an owner’s edits do not put their data back', async () => {
    const shop = await market().shop();
    const customer = await market().customer();
    const basket = await market().orderRequest(customer, shop, { paymentMethod: 'upi' });
    await race(shop.owner, [
      () => shop.owner.refusal(api.updateShop, { carePhone: shop.owner.phone }),
      () => shop.owner.refusal(api.updateShop, { upiId: 'late-arrival@bank' }),
      () => shop.owner.refusal(api.uploadDocument, { kind: 'licence', upload: photo }),
      () => customer.person.refusal(api.placeOrder, basket),
    ]);
  });

  test('a stranger’s order is placed although one of those it notifies is being erased', async () => {
    const shop = await market().shop();
    const staff = await market().member(shop.owner, 'supplier_staff');
    const customer = await market().customer();
    const basket = await market().orderRequest(customer, shop);
    const [order] = await race(staff, [() => customer.person.call(api.placeOrder, basket)]);
    expect(order).toMatchObject({ status: 'placed' });
  });

  test('a second admin’s Erase now erases nothing twice', async () => {
    const person = await market().person();
    const { id, receipt } = await requestDeletion(person);
    const admin = await market().admin();
    await race(person, [() => admin.call(adminApi.eraseNow, { id })]);
    const sent = market().sms.sent.filter(({ values }) => values.receipt === receipt);
    expect(sent.map(({ template }) => template)).toEqual([
      'deletion_requested',
      'deletion_completed',
    ]);
  });
});

describeOnPostgres('an action that holds an order and has yet to notify its people', () => {
  const market = useServer();

  test.each(['customer', 'driver', 'owner', 'removal'] as const)(
    'is not deadlocked by: %s',
    async (which) => {
      const [shop, customer] = [await market().shop(), await market().customer()];
      const order = await market().order(customer, shop, 'accepted');
      const person = { ...shop, customer: customer.person, removal: shop.driver }[which];
      const action = await connect(market().databaseUrl);
      await action.query('begin');
      await action.query('select from orders where id = $1 for no key update', [order.id]);

      const leaving =
        which === 'removal'
          ? shop.owner.call(api.removeMember, { id: person.id })
          : eraseAtOnce(market(), person);
      const waiters =
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
      await vi.waitFor(
        async () => expect((await action.query(waiters)).rows).toHaveLength(1),
        PATIENTLY,
      );
      const notifying = 'select from users where id = $1 for key share nowait';
      expect((await action.query(notifying, [person.id])).rows).toHaveLength(1);
      await action.query('commit');
      await leaving;
    },
  );
});

describeOnPostgres('after trouble', () => {
  const market = useServer();

  test('a server killed mid-erasure has erased nothing, and the next one finishes', async () => {
    const databaseUrl = await emptyDatabase();
    const start = async () => {
      const server = await startProcess(['standin', '--port', '0', '--database-url', databaseUrl]);
      onTestFinished(() => server.stop('SIGKILL'));
      return server;
    };
    const doomed = await start();
    const first = new Market(doomed.url);
    const customer = await first.customer({ line: 'Doomed Lane' });
    await first.order(customer, await first.shop(), 'delivered');
    // The order's retry key then expires before the traces are listed, and not beside the erasure.
    await first.advance(DAY);
    const { receipt } = await requestDeletion(customer.person);
    await first.advance(6 * DAY);
    const personal = ['Doomed Lane', customer.person.id, customer.person.phone];
    const before = await tracesOf(first, personal);

    const gate = await holdErasures(databaseUrl);
    const dying = expect(first.advance(DAY)).rejects.toThrow();
    await gate.reached();
    await doomed.stop('SIGKILL');
    await dying;
    await gate.release();

    const successor = await start();
    const next = new Market(successor.url);
    expect((await tracesOf(next, personal)).sort()).toEqual(before.sort());
    await next.advance(8 * DAY + 2 * MINUTE);
    expect(await tracesOf(next, personal)).toEqual([]);
    expect((await next.visitor.call(api.checkReceipt, { receipt })).status).toBe('completed');
  });

  test('an erasure that fails is shown to admins, holds up no other, and is tried again', async () => {
    const [stuck, other] = [await market().person(), await market().person()];
    const [first, second] = [await requestDeletion(stuck), await requestDeletion(other)];
    const database = await connect(market().databaseUrl);
    await database.query(`create table unlisted as select '${stuck.id}'::uuid as id;
      alter table unlisted add foreign key (id) references users`);
    const quiet = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    await market().advance(7 * DAY);
    quiet.mockRestore();
    const admin = await market().admin();
    const read = ({ id }: { id: string }) => admin.call(adminApi.getDeletionRecord, { id });
    expect(await read(first)).toMatchObject({ status: 'pending', failing: true });
    expect(await read(second)).toMatchObject({ status: 'completed', trigger: 'schedule' });
    await database.query('drop table unlisted');
    await market().advance(5 * MINUTE);
    expect(await read(first)).toMatchObject({ status: 'completed', failing: false });
  });
});
