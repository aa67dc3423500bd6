import { randomUUID } from 'node:crypto';
import { api } from '@water/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Person } from '../../../test/support/client';
import type { TestCustomer, TestShop } from '../../../test/support/market';
import { wrongCode } from '../../../test/support/orders';
import { useServer } from '../../../test/support/server';

const market = useServer();

const entries = (digits: fc.Arbitrary<string>, byOther: fc.Arbitrary<boolean>, most: number) =>
  fc.record({
    kind: fc.constant('enter' as const),
    digits,
    byOther,
    version: fc.constantFrom('unsaid', 'current', 'current', 'first'),
    times: fc.integer({ min: 1, max: most }),
  });

const step = fc.oneof(
  { weight: 12, arbitrary: entries(fc.constant('wrong'), fc.constant(false), 6) },
  {
    weight: 4,
    arbitrary: entries(fc.constantFrom('right', 'first', 'malformed'), fc.boolean(), 1),
  },
  { weight: 8, arbitrary: fc.record({ kind: fc.constant('reissue' as const) }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('replay' as const), which: fc.nat() }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('change driver' as const) }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('fail' as const) }) },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** The rules, written again without the server's code. */
class Model {
  status = 'out_for_delivery';
  wrongEntries = 0;
  guesses = 0;
  readonly answers = new Map<string, string>();
  constructor(readonly codes: string[]) {}

  get code() {
    return this.codes.at(-1) as string;
  }

  get locked() {
    return this.status === 'out_for_delivery' && this.wrongEntries === 5;
  }

  enter(code: string, version = this.codes.length) {
    if (this.status !== 'out_for_delivery') return 'invalid_state';
    if (version !== this.codes.length) return 'code_replaced';
    if (this.locked) return 'code_locked';
    this.guesses++;
    if (code === this.code) return (this.status = 'delivered');
    return ++this.wrongEntries === 5 ? 'code_locked' : 'code_wrong';
  }
}

async function play(
  steps: Step[],
  customer: TestCustomer,
  shop: TestShop,
  drivers: [Person, Person],
) {
  const { id, deliveryCode = '' } = await market().order(customer, shop, 'out_for_delivery');
  const model = new Model([deliveryCode]);
  const fail = () =>
    shop.owner.attempt(api.failOrder, { id, reason: 'Gave up', goodsReturned: true });
  const send = async (
    driver: Person,
    entry: { code: string; entryId: string; codeVersion?: number },
  ) => {
    const outcome = await driver.attempt(api.enterCode, { id, ...entry });
    return outcome.ok ? outcome.reply.status : outcome.refused.code;
  };

  async function enter({ digits, byOther, version }: Extract<Step, { kind: 'enter' }>) {
    const wrong = wrongCode({ deliveryCode: model.code });
    const code = { right: model.code, first: deliveryCode, malformed: '42' }[digits] ?? wrong;
    const codeVersion = { unsaid: undefined, current: model.codes.length, first: 1 }[version];
    const entryId = randomUUID();
    const answer = await send(drivers[byOther ? 1 : 0], { code, entryId, codeVersion });
    if (digits === 'malformed') return expect(answer).toBe('invalid_input');
    if (byOther) return expect(answer).toBe('not_found');
    expect(answer).toBe(model.enter(code, codeVersion));
    if (answer !== 'invalid_state') model.answers.set(entryId, answer);
  }

  try {
    for (const next of steps) {
      const isOpen = model.status === 'out_for_delivery';
      if (next.kind === 'enter') for (let made = 0; made < next.times; made++) await enter(next);
      if (next.kind === 'replay' && model.answers.size > 0) {
        // An old id with the right digits must still get its first answer.
        const [entryId = '', answer] = [...model.answers][next.which % model.answers.size] ?? [];
        expect(await send(drivers[0], { code: model.code, entryId })).toBe(answer);
      }
      if (next.kind === 'reissue') {
        const outcome = await customer.person.attempt(api.reissueCode, { id });
        expect(outcome.ok).toBe(model.locked && model.codes.length < 3);
        if (outcome.ok) {
          model.codes.push(outcome.reply.deliveryCode as string);
          model.wrongEntries = 0;
        }
      }
      if (next.kind === 'change driver') {
        const outcome = await shop.owner.attempt(api.assignDriver, { id, driverId: drivers[1].id });
        expect(outcome.ok).toBe(isOpen);
        if (isOpen) drivers.reverse();
      }
      if (next.kind === 'fail') {
        expect((await fail()).ok).toBe(isOpen);
        if (isOpen) model.status = 'failed';
      }
      expect(await customer.person.call(api.getOrder, { id })).toMatchObject({
        status: model.status,
        codeAttempts: model.wrongEntries,
        codeLocked: model.locked,
      });
    }
  } finally {
    await fail();
  }

  const { items } = await shop.owner.call(api.listCodeAttempts, { id, limit: 100 });
  const counted = items.filter(({ outcome }) => ['delivered', 'wrong', 'locked'].includes(outcome));
  expect(counted).toHaveLength(model.guesses);
  expect(counted.length).toBeLessThanOrEqual(15);
  return model;
}

it('has no way to Delivered without the current code, and no more than 15 guesses', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const relief = await market().member(shop.owner, 'driver');
  const endings: Model[] = [];
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 24, size: 'max' }), async (steps) => {
      endings.push(await play(steps, customer, shop, [shop.driver, relief]));
    }),
    { numRuns: 60 },
  );
  // The runs must have gone where the rules bite.
  expect(new Set(endings.map(({ status }) => status)).size).toBe(3);
  expect(Math.max(...endings.map(({ guesses }) => guesses))).toBe(15);
});
