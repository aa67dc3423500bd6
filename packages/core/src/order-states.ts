export const openStatuses = ['placed', 'accepted', 'out_for_delivery'] as const;
export const orderStatuses = [
  ...openStatuses,
  'delivered',
  'rejected',
  'cancelled',
  'expired',
  'failed',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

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
  fail: {
    from: ['accepted', 'out_for_delivery'],
    to: 'failed',
    by: ['supplier', 'admin', 'system'],
  },
} as const satisfies Record<string, Move>;
export type OrderMove = keyof typeof orderMoves;

export function mayMove(move: OrderMove, status: OrderStatus, party: Party): boolean {
  const { from, by }: Move = orderMoves[move];
  return from.includes(status) && by.includes(party);
}

export function isOpenStatus(status: OrderStatus): boolean {
  return (openStatuses as readonly OrderStatus[]).includes(status);
}

/** Why the system closed an order. People give a reason in their own words instead. */
export const closeCauses = [
  'not_accepted',
  'unpaid',
  'supplier_suspended',
  'account_erased',
] as const;

export const deliveryCodeRules = { digits: 4, tries: 5, reissues: 2 } as const;
