import { randomUUID } from 'node:crypto';
import { api, DAY, type Endpoint, type Order, SECOND } from '@water/core';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { runCleanUps } from '../../apps/mobile/services/account/sign-out';
import { codeAnswers } from '../../apps/mobile/services/outbox/notices';
import {
  heldCodes,
  holds,
  openOutbox,
  outbox,
  post,
  resendHeldCodes,
  sendOutbox,
} from '../../apps/mobile/services/outbox/outbox';
import { keypadOf } from '../../apps/mobile/utils/code-entry';
import type { Person } from '../../apps/server/test/support/client';
import type { TestCustomer, TestShop } from '../../apps/server/test/support/market';
import { wrongCode } from '../../apps/server/test/support/orders';
import { useServer } from '../../apps/server/test/support/server';

// The app's own outbox and keypad rules run against the real server. Only its radio and disk are stood in for.
const phone = vi.hoisted(() => ({
  signal: 'good' as 'good' | 'none' | 'one way',
  disk: new Map<string, string>(),
  carry: (_endpoint: Endpoint, _input: object): Promise<unknown> => Promise.resolve(),
}));
vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock('@/services/network/http', () => ({
  request: (endpoint: Endpoint, input: object) => phone.carry(endpoint, input),
}));
vi.mock('@/services/storage/user-storage', () => ({
  readForUser: async (_user: string, name: string, schema: { parse(it: unknown): unknown }) =>
    schema.parse(JSON.parse(phone.disk.get(name) ?? '[]')),
  writeForUser: async (_user: string, name: string, value: unknown) =>
    void phone.disk.set(name, JSON.stringify(value)),
  tellOfLoss: () => expect.unreachable('The phone could not read what it stored'),
}));

const market = useServer();
afterAll(() => void vi.useRealTimers());

const just = <Kind extends string>(kind: Kind) => fc.constant({ kind });
const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      kind: fc.constant('type wrong' as const),
      times: fc.integer({ min: 1, max: 5 }),
    }),
  },
  { weight: 2, arbitrary: just('type right') },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('signal' as const),
      to: fc.constantFrom('good' as const, 'good' as const, 'none' as const, 'one way' as const),
    }),
  },
  { weight: 2, arbitrary: just('restart') },
  { weight: 3, arbitrary: just('refetch') },
  { weight: 8, arbitrary: just('new code') },
  { weight: 3, arbitrary: just('change driver') },
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant('lie' as const),
      times: fc.integer({ min: 1, max: 6 }),
      claims: fc.record({
        codeVersion: fc.option(fc.integer({ min: 0, max: 4 }), { freq: 2 }),
        ageMs: fc.option(fc.oneof(fc.nat(10 * SECOND), fc.nat(400 * DAY)), { freq: 2 }),
        position: fc.constantFrom(null, { lat: 28.6315, lon: 77.2167 }, { lat: -90, lon: 180 }),
      }),
    }),
  },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const reached = { mostGuesses: 0, unheardCodeDelivered: 0, heldCodeDelivered: 0 };

async function play(steps: Step[], customer: TestCustomer, shop: TestShop, relief: Person) {
  const { owner, driver } = shop;
  let truth = await market().order(customer, shop, 'out_for_delivery');
  const { id } = truth;
  /** The phone's copy, which is renewed only by a refetch with signal. */
  let copy: Order = await driver.call(api.getOrder, { id });
  /** The last code typed, if it was right for the code that was current then. */
  let right: { version: number; unheardOf: boolean; wasHeld?: boolean } | undefined;
  const had = new Set<string>();
  const look = async () => {
    truth = await customer.person.call(api.getOrder, { id });
    had.add(`code ${truth.codeVersion}, ${5 - truth.codeAttempts} tries`);
  };
  const tick = () => vi.setSystemTime(Date.now() + SECOND);
  const answer = () => codeAnswers.get().find(({ orderId }) => orderId === id);
  const keypad = (retyping: boolean) =>
    keypadOf(copy, { answer: answer(), waiting: holds(outbox.get(), 'code', id), retyping });

  phone.signal = 'good';
  phone.carry = async (endpoint, input) => {
    if (phone.signal === 'none') throw { code: 'offline' };
    const outcome = await driver.attempt(endpoint, input);
    await look();
    if (phone.signal === 'one way') throw { code: 'timeout' };
    if (outcome.ok) return outcome.reply;
    throw outcome.refused;
  };
  async function restart() {
    await runCleanUps('forced', driver.id);
    await openOutbox(driver.id);
  }
  async function refetch() {
    if (phone.signal !== 'good' || truth.driverId !== driver.id) return;
    copy = await driver.call(api.getOrder, { id });
    if (right && heldCodes.get().length > 0) right.wasHeld = true;
    await resendHeldCodes([copy]);
  }
  async function type(isRight: boolean) {
    tick();
    const { stage, codeVersion } = keypad(true);
    if (stage !== 'typing' || truth.status !== 'out_for_delivery') return;
    const code = isRight ? (truth.deliveryCode as string) : wrongCode(truth);
    right = isRight
      ? { version: truth.codeVersion, unheardOf: codeVersion < truth.codeVersion }
      : undefined;
    await post(copy, { kind: 'code', code, codeVersion, position: null });
  }
  async function changeDriver() {
    await owner.attempt(api.assignDriver, {
      id,
      driverId: truth.driverId === driver.id ? relief.id : driver.id,
    });
  }

  function checkKeypad() {
    if (answer()?.outcome === 'delivered') expect(truth.status).toBe('delivered');
    if (answer()?.outcome === 'closed')
      expect.unreachable('An order that never failed was called closed');
    for (const { codeVersion, tries, prompt, final } of [keypad(false), keypad(true)]) {
      if (tries === undefined) expect(truth.codeVersion).toBeGreaterThan(codeVersion);
      else expect(had).toContain(`code ${codeVersion}, ${tries} tries`);
      if (prompt === 'newCode') expect(truth.codeVersion).toBeGreaterThan(1);
      if (final) expect(truth).toMatchObject({ codeLocked: true, codeReissuesLeft: 0 });
    }
  }

  async function take(next: Step) {
    if (next.kind === 'type right') await type(true);
    if (next.kind === 'type wrong')
      for (let made = 0; made < next.times; made++) await type(false).then(checkKeypad);
    if (next.kind === 'signal') phone.signal = next.to;
    if (next.kind === 'restart') await restart();
    if (next.kind === 'refetch') await refetch();
    if (next.kind === 'new code') await customer.person.attempt(api.reissueCode, { id });
    if (next.kind === 'change driver') await changeDriver();
    if (next.kind === 'lie') {
      const holder = truth.driverId === driver.id ? driver : relief;
      for (let made = 0; made < next.times; made++) {
        await holder.attempt(api.enterCode, {
          id,
          entryId: randomUUID(),
          code: wrongCode(truth),
          ...next.claims,
        });
        await look();
      }
    }
    await look();
    await sendOutbox();
    checkKeypad();
  }

  phone.disk.clear();
  await restart();
  await look();
  try {
    for (const next of steps) {
      tick();
      if (truth.status === 'out_for_delivery' || outbox.get().length > 0) await take(next);
    }
    // In the end the order is this driver's, with signal.
    if (truth.driverId !== driver.id) await changeDriver().then(look);
    phone.signal = 'good';
    await sendOutbox();
    await refetch();
    checkKeypad();
    expect(outbox.get()).toEqual([]);
    if (right?.version === truth.codeVersion && !truth.codeLocked) {
      expect([truth.status, answer()?.outcome]).toEqual(['delivered', 'delivered']);
      if (right.unheardOf) reached.unheardCodeDelivered++;
      if (right.wasHeld) reached.heldCodeDelivered++;
    }
  } finally {
    await owner.attempt(api.failOrder, { id, reason: 'The run is over', goodsReturned: true });
  }

  const { items } = await owner.call(api.listCodeAttempts, { id, limit: 100 });
  const guesses = items.filter(({ outcome }) => ['delivered', 'wrong', 'locked'].includes(outcome));
  expect(guesses.length).toBeLessThanOrEqual(15);
  reached.mostGuesses = Math.max(reached.mostGuesses, guesses.length);
}

const wrong = (times: number): Step => ({ kind: 'type wrong', times });
const signal = (to: typeof phone.signal): Step => ({ kind: 'signal', to });
const [newCode, typeRight, changeDriver] = [
  { kind: 'new code' },
  { kind: 'type right' },
  { kind: 'change driver' },
] as const;

/** Paths that chance seldom takes. */
const examples: [Step[]][] = [
  [
    [
      wrong(4),
      signal('one way'),
      wrong(1),
      signal('none'),
      newCode,
      typeRight,
      { kind: 'restart' },
    ],
  ],
  [[signal('none'), typeRight, changeDriver, signal('good'), { kind: 'restart' }]],
  [[signal('one way'), typeRight, { kind: 'restart' }]],
  [[wrong(5), newCode, wrong(5), newCode, wrong(5), newCode, typeRight]],
];

it('shows only what the server has had, delivers on the right code, and allows 15 guesses', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const relief = await market().member(shop.owner, 'driver');
  // Time moves only between steps, so a busy machine cannot reorder a typing and a new code.
  vi.useFakeTimers({ toFake: ['Date'] });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 24, size: 'max' }), (steps) =>
      play(steps, customer, shop, relief),
    ),
    { numRuns: 40, examples },
  );
  expect(reached.mostGuesses).toBe(15);
  expect(reached.unheardCodeDelivered).toBeGreaterThan(0);
  expect(reached.heldCodeDelivered).toBeGreaterThan(0);
});
