export const orderStatuses = [
  'placed',
  'accepted',
  'out_for_delivery',
  'delivered',
  'rejected',
  'cancelled',
  'expired',
  'failed',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** A new status must say which of these it is, and all that asks "is it open?" then follows. */
const phases: Record<OrderStatus, 'waiting' | 'under_way' | 'delivered' | 'abandoned'> = {
  placed: 'waiting',
  accepted: 'under_way',
  out_for_delivery: 'under_way',
  delivered: 'delivered',
  rejected: 'abandoned',
  cancelled: 'abandoned',
  expired: 'abandoned',
  failed: 'abandoned',
};

/** Accepted, and not yet closed. */
export function isUnderWay({ status }: { status: OrderStatus }): boolean {
  return phases[status] === 'under_way';
}

/** Closed without being delivered. */
export function isAbandoned({ status }: { status: OrderStatus }): boolean {
  return phases[status] === 'abandoned';
}

export function isOpenStatus(status: OrderStatus): boolean {
  return phases[status] === 'waiting' || isUnderWay({ status });
}

export const openStatuses = orderStatuses.filter(isOpenStatus);
const underWayStatuses = orderStatuses.filter((status) => isUnderWay({ status }));

/** What someone is to an order. `system` stands for deadlines, suspension and erasure. */
export const parties = ['customer', 'supplier', 'driver', 'admin', 'system'] as const;
export type Party = (typeof parties)[number];

interface Move {
  from: readonly OrderStatus[];
  to: OrderStatus;
  by: readonly Party[];
}

/** Every way an order's status can change. */
export const orderMoves = {
  accept: { from: ['placed'], to: 'accepted', by: ['supplier'] },
  reject: { from: ['placed'], to: 'rejected', by: ['supplier', 'system'] },
  cancel: { from: ['placed'], to: 'cancelled', by: ['customer', 'system'] },
  expire: { from: ['placed'], to: 'expired', by: ['system'] },
  start: { from: ['accepted'], to: 'out_for_delivery', by: ['driver'] },
  deliver: { from: ['out_for_delivery'], to: 'delivered', by: ['driver'] },
  fail: { from: underWayStatuses, to: 'failed', by: ['supplier', 'admin', 'system'] },
} as const satisfies Record<string, Move>;
export type OrderMove = keyof typeof orderMoves;

export function mayMove(move: OrderMove, status: OrderStatus, party: Party): boolean {
  const { from, by }: Move = orderMoves[move];
  return from.includes(status) && by.includes(party);
}

/** Why the system closed an order. People give a reason in their own words instead. */
export const closeCauses = [
  'not_accepted',
  'unpaid',
  'supplier_suspended',
  'account_erased',
] as const;

export const deliveryCodeRules = { digits: 4, tries: 5, reissues: 2, nearMetres: 300 } as const;
