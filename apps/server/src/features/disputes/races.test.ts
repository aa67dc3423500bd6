import { api, DAY, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce, noticesOf } from '../../../test/support/orders';
import { problemAt } from '../../../test/support/problems';
import { describeOnPostgres, useServer } from '../../../test/support/server';

const ENDINGS = /^problem_(accepted|unopposed|upheld|dismissed)$/;

const move = fc.record({
  kind: fc.constantFrom('answer', 'accept', 'escalate', 'uphold', 'dismiss', 'pay', 'deadline'),
  refundPaise: fc.constantFrom(0, 1, 10_00, 30_00, 45_00, 45_01, 90_00),
});
type Move = typeof move extends fc.Arbitrary<infer Value> ? Value : never;
const bursts = fc.array(fc.array(move, { minLength: 2, maxLength: 5 }), {
  minLength: 2,
  maxLength: 4,
});

const inTurn = (...kinds: Move['kind'][]): [Move[][]] => [
  kinds.map((kind) => [{ kind, refundPaise: 10_00 }]),
];
/** Who wins a race is not seeded, so these make sure that every ending is reached. */
const examples = [
  inTurn('answer', 'accept'),
  inTurn('answer', 'pay', 'deadline'),
  inTurn('answer', 'pay', 'escalate'),
  inTurn('deadline', 'dismiss'),
];

describeOnPostgres('problems, with everyone acting at once', () => {
  const market = useServer({ engine: 'postgres' });

  test('never refund more than was paid, and each ends once', async () => {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const [admin, { person }, { owner }] = [await market().admin(), customer, shop];
    const outcomes = new Set<unknown>();

    /** A leap expires everyone's token, so it comes before the burst, which takes the last minute. */
    async function nearDeadline(id: string) {
      const { dueAt } = await person.call(api.getProblem, { id });
      if (!dueAt) return;
      const now = await market().advance(0);
      await market().advance(Math.max(0, Date.parse(dueAt) - now.getTime() - MINUTE));
      await Promise.all([person, owner, admin].map((each) => each.call(api.getMe)));
    }

    async function play(moves: Move[][]) {
      const { id, totalPaise } = await problemAt(market(), customer, shop, 'open');
      const make = ({ kind, refundPaise }: Move) => {
        const decision = { id, refundPaise, reason: 'Decided' };
        return {
          answer: () => owner.attempt(api.answerProblem, { id, refundPaise, text: 'Sorry' }),
          accept: () => person.attempt(api.acceptAnswer, { id }),
          escalate: () => person.attempt(api.escalateProblem, { id }),
          uphold: () => admin.attempt(adminApi.decideProblem, { ...decision, upheld: true }),
          dismiss: () =>
            admin.attempt(adminApi.decideProblem, { ...decision, refundPaise: 0, upheld: false }),
          pay: () =>
            person
              .attempt(api.setRefundUpiId, { id, upiId: 'asha@upi' })
              .then(() => owner.attempt(api.markRefundSent, { id })),
          deadline: () =>
            market()
              .advance(MINUTE)
              .then(() => null),
        }[kind]();
      };
      for (const burst of moves) {
        if (burst.some(({ kind }) => kind === 'deadline')) await nearDeadline(id);
        const attempts = await Promise.all(burst.map(make));
        const refusals = attempts.flatMap((each) => (each && !each.ok ? each.refused.code : []));
        expect(['invalid_state', 'invalid_input']).toEqual(expect.arrayContaining(refusals));
      }
      await market().advance(3 * DAY);
      await make({ kind: 'uphold', refundPaise: totalPaise });

      const problem = await person.call(api.getProblem, { id });
      const { refund } = await person.call(api.getOrder, { id });
      const { items } = await owner.call(api.listOrderMoney, { id });
      const sent = items.filter(({ kind }) => kind === 'refund_sent');
      const refunded = [...sent, ...(refund?.status === 'due' ? [refund] : [])].reduce(
        (sum, { amountPaise }) => sum + amountPaise,
        0,
      );
      expect(refunded).toBe(problem.refundPaise);
      expect(refunded).toBeLessThanOrEqual(totalPaise);
      const endings = (await noticesOf(owner, { id })).filter((kind) => ENDINGS.test(kind));
      expect(endings).toEqual([`problem_${problem.outcome}`]);
      outcomes.add(problem.outcome);
    }

    await fc.assert(fc.asyncProperty(bursts, play), { numRuns: 30, examples, endOnFailure: true });
    expect(outcomes).toEqual(new Set(['accepted', 'unopposed', 'upheld', 'dismissed']));
  });

  test('three reports made at the same moment still form a pattern', async () => {
    const [shop, admin] = [await market().shop(), await market().admin()];
    const reporters = await atOnce(3, async () => {
      const customer = await market().customer();
      return { ...customer, order: await market().order(customer, shop, 'delivered') };
    });
    await Promise.all(
      reporters.map(({ person, order: { id } }) =>
        person.call(api.reportProblem, { id, kind: 'taste', text: 'It smells' }),
      ),
    );
    const { items } = await admin.call(adminApi.listProblems, { supplierId: shop.id });
    expect(items.map(({ escalation }) => escalation)).toEqual(['pattern', 'pattern', 'pattern']);
  });
});
