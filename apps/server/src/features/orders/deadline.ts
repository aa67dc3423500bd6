import { after, awaitsUpi, durations, isUnderWay } from '@water/core';
import type { OrderRow } from './tables';

/** What must happen in time: the UPI payment, the supplier's answer, or the delivery. */
export type DeadlineKind = 'payment' | 'acceptance' | 'delivery';

const allowed: Record<DeadlineKind, number> = {
  payment: durations.payByUpi,
  acceptance: durations.acceptOrder,
  delivery: durations.stalledOrder,
};

type Timed = Pick<OrderRow, 'status' | 'paymentMethod' | 'paymentStatus' | 'placedAt' | 'stalled'> &
  Partial<Pick<OrderRow, 'windowClosesAt'>>;

function awaited(order: Timed): DeadlineKind | null {
  if (order.status === 'placed') return awaitsUpi(order) ? 'payment' : 'acceptance';
  return isUnderWay(order) && !order.stalled ? 'delivery' : null;
}

export function nextDeadline(order: Timed): { kind: DeadlineKind; at: Date } | null {
  const kind = awaited(order);
  const from = (kind === 'delivery' && order.windowClosesAt) || order.placedAt;
  return kind && { kind, at: after(from, allowed[kind]) };
}
