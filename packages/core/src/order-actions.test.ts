import { expect, test } from 'vitest';
import { mayAct, type OrderAction, stageOf } from './order-actions';
import { orderMoves, type OrderStatus, orderStatuses, parties } from './order-states';

const actions = [...Object.keys(orderMoves), 'pay', 'assign', 'rate'] as OrderAction[];
const driven = { driverId: 'ravi', awaitsStart: false, setbackAt: null, arrivedAt: null };
const cash = { ...driven, paymentMethod: 'cash', paymentStatus: 'pending' } as const;
const upi = { ...driven, paymentMethod: 'upi', paymentStatus: 'pending' } as const;

function offered(order: Parameters<typeof mayAct>[2]) {
  return parties
    .filter((party) => party !== 'system')
    .flatMap((party) =>
      actions
        .filter((action) => mayAct(party, action, order))
        .map((action) => `${party} ${action}`),
    )
    .join(', ');
}

const forCash: Record<OrderStatus, string> = {
  placed: 'customer cancel, supplier accept, supplier reject',
  accepted: 'supplier fail, supplier assign, driver start, admin fail',
  out_for_delivery: 'supplier fail, supplier assign, driver deliver, admin fail',
  delivered: 'customer rate',
  rejected: '',
  cancelled: '',
  expired: '',
  failed: '',
};

test.each(orderStatuses)('what each party may do with a cash order that is %s', (status) => {
  expect(offered({ ...cash, status })).toBe(forCash[status]);
});

test('a UPI order can be paid until it is confirmed, and accepted only then', () => {
  expect(offered({ ...upi, status: 'placed' })).toBe(
    'customer cancel, customer pay, supplier reject',
  );
  expect(offered({ ...upi, status: 'placed', paymentStatus: 'paid' })).toBe(forCash.placed);
  expect(offered({ ...upi, status: 'cancelled', paymentStatus: 'failed' })).toBe('');
});

test('the stage is the status, unless the customer has to pay or to ask for a new code', () => {
  const placed = { ...upi, status: 'placed', codeLocked: false, paymentClaimedAt: null } as const;
  expect(stageOf(placed)).toBe('unpaid');
  expect(stageOf({ ...placed, paymentClaimedAt: '2026-01-01T00:00:00.000Z' })).toBe('placed');
  expect(stageOf({ ...placed, ...cash, status: 'out_for_delivery', codeLocked: true })).toBe(
    'locked',
  );
  for (const status of orderStatuses) expect(stageOf({ ...placed, ...cash, status })).toBe(status);
});

test.each([
  [{}, 'out_for_delivery'],
  [{ driverId: null }, 'needs_driver'],
  [{ awaitsStart: true }, 'new_driver'],
  [{ arrivedAt: 'noon' }, 'arrived'],
  [{ setbackAt: 'noon' }, 'setback'],
  [{ arrivedAt: 'noon', codeLocked: true }, 'locked'],
])('an order that is out, with %j, is told as %s', (fields, stage) => {
  const order = {
    ...cash,
    status: 'out_for_delivery',
    codeLocked: false,
    paymentClaimedAt: null,
  } as const;
  expect(stageOf({ ...order, ...fields })).toBe(stage);
});
