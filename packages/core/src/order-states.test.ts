import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  isOpenStatus,
  mayMove,
  type OrderMove,
  orderMoves,
  type OrderStatus,
  orderStatuses,
  parties,
} from './order-states';

const moves = Object.keys(orderMoves) as OrderMove[];
const attempts = fc.array(fc.tuple(fc.constantFrom(...moves), fc.constantFrom(...parties)), {
  minLength: 60,
  maxLength: 200,
});

test('any run of attempts follows one of the allowed life stories', () => {
  const stories =
    /^placed( rejected:(supplier|system)| cancelled:(customer|system)| expired:system| accepted:supplier( out_for_delivery:driver delivered:driver|( out_for_delivery:driver)?( failed:(supplier|admin|system))?))?$/;
  const reached = new Set<OrderStatus>(['placed']);
  fc.assert(
    fc.property(attempts, (tried) => {
      let status: OrderStatus = 'placed';
      let story = 'placed';
      for (const [move, party] of tried) {
        if (!mayMove(move, status, party)) continue;
        status = orderMoves[move].to;
        story += ` ${status}:${party}`;
        reached.add(status);
      }
      expect(story).toMatch(stories);
    }),
    { numRuns: 1000 },
  );
  expect(reached).toEqual(new Set(orderStatuses));
});

test.each(orderStatuses)(
  'the system can close a %s order exactly when it is open, so none is ever stuck',
  (status) => {
    expect(
      moves.some((move) => mayMove(move, status, 'system') && !isOpenStatus(orderMoves[move].to)),
    ).toBe(isOpenStatus(status));
  },
);
