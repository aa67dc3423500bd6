import { api, type Endpoint, MINUTE, type Order } from '@water/core';
import { adminApi } from '@water/core/admin';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import type { Person } from '../../../test/support/client';
import { findCodeLeaks } from '../../../test/support/code-leaks';
import { enterWrongCodes, entryFor } from '../../../test/support/orders';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';
import { orders } from '../orders/tables';

const market = useServer();

/** Taken from the contract, so that a route added later is read too. */
const reads = (Object.values({ ...api, ...adminApi }) as Endpoint[]).filter(
  ({ method, path }) => method === 'GET' && /^[^:]*$|orders\/:id/.test(path),
);

/** One order through lock, new code and delivery, with all that anyone but its customer could see. */
async function watchOrder() {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { person } = customer;
  const others = [shop.owner, shop.driver, await market().admin(), await market().person()];
  const sockets = await Promise.all([...others, person].map(openSocket));
  const seen = { rows: [] as unknown[], customersOtherReplies: [] as unknown[] };
  const stored: string[] = [];

  async function lookEverywhere({ id }: Order) {
    for (const endpoint of reads) {
      await Promise.all(others.map((party) => party.attempt(endpoint, { id })));
      if (endpoint !== api.getOrder && endpoint !== api.listOrders)
        seen.customersOtherReplies.push(await person.attempt(endpoint, { id }));
    }
    seen.rows.push(await market().dump());
    const [row] = await market().services.db.select().from(orders).where(eq(orders.id, id));
    stored.push(...[row?.codeNonce, row?.deliveryCodeHash].filter((part) => part != null));
  }

  const first = await market().order(customer, shop, 'out_for_delivery', { paymentMethod: 'upi' });
  await enterWrongCodes(shop.driver, first, 5);
  await shop.driver.refusal(api.enterCode, entryFor(first));
  await lookEverywhere(first);
  const second = await person.call(api.reissueCode, { id: first.id });
  await lookEverywhere(second);
  await shop.driver.call(api.enterCode, entryFor(second));
  await lookEverywhere(second);
  await sockets[0]?.next('order:status', ({ status }) => status === 'delivered');
  await Promise.all(sockets.map((socket) => socket.close()));
  await market().advance(MINUTE);

  const received = ({ received }: Person) => [...received];
  return {
    codes: [first.deliveryCode, second.deliveryCode] as [string, string],
    stored,
    customersReplies: received(person),
    seen: { ...seen, replies: others.map(received), events: sockets.map(({ frames }) => frames) },
  };
}

let runs: Awaited<ReturnType<typeof watchOrder>>[];
beforeAll(async () => {
  runs = [await watchOrder(), await watchOrder()];
});

const codesOf = (issue: 0 | 1) => runs.map(({ codes }) => codes[issue]);
const everything = () => ({
  seen: runs.map(({ seen }) => seen),
  logs: market().logs,
  sms: market().sms.sent,
});

it.each([0, 1] as const)(
  'shows code %i in no other reply, event, notification, log or row',
  (issue) => {
    expect(findCodeLeaks(everything(), codesOf(issue))).toEqual([]);
    const theirs = runs.map(({ customersReplies }) => customersReplies);
    expect(findCodeLeaks(theirs, codesOf(issue))).toEqual(['deliveryCode']);
  },
);

it('keeps the hash and the nonce in the database', () => {
  for (const { stored, customersReplies, seen } of runs) {
    const { rows, ...sent } = seen;
    const outside = JSON.stringify([sent, customersReplies, market().logs]);
    expect(stored).toHaveLength(4);
    for (const part of stored) {
      expect(JSON.stringify(rows)).toContain(part);
      expect(outside).not.toContain(part);
    }
  }
});

it('finds a leak planted in the log and in a row', async () => {
  const { log, db } = market().services;
  for (const code of codesOf(0)) log.info(`entered ${code}.`);
  await db.update(orders).set({ cancelReason: `Said ${codesOf(0).join(' or ')}` });
  const haystack = { ...everything(), rows: await market().dump() };
  expect(findCodeLeaks(haystack, codesOf(0))).toEqual(['logs.msg', 'rows.orders.cancel_reason']);
});

it.each([
  42,
  '0042',
  'code 0 0 4 2',
  'कोड ००४२',
  '{"cache":"{\\"a\\":\\"0042\\"}"}',
  { '0042': true },
])('finds 0042 in %j', (leak) => expect(findCodeLeaks({ leak }, ['0042'])).toHaveLength(1));

it('takes no id, date or price for a code', () => {
  const innocent = [
    '0a1b2c3d-2027-4000-8000-0a1b2c3d4e5f',
    '2027-01-06T07:00:00Z',
    '+919202700000',
  ];
  expect(findCodeLeaks(innocent, ['2027'])).toEqual([]);
  expect(findCodeLeaks({ totalPaise: 4500 }, ['4500', '0042'])).toEqual([]);
});
