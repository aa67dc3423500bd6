import {
  awaitsAnswer,
  hasOpenClaim,
  isOpenStatus,
  isUnderWay,
  mayAct,
  type Order,
} from '@water/core';
import { t } from 'i18next';

/** What an order can need from its supplier, most pressing first. */
const NEEDS = [
  'lock',
  'answer',
  'fail',
  'driver',
  'stalled',
  'credit',
  'problem',
  'refund',
] as const;
export type Need = (typeof NEEDS)[number];

export function needOf(order: Order): Need | undefined {
  const underWay = isUnderWay(order);
  const holds: Record<Need, boolean> = {
    lock: order.lockAlert,
    answer: mayAct('supplier', 'reject', order),
    fail: underWay && order.codeLocked && order.codeReissuesLeft === 0,
    driver: underWay && !order.driverId,
    stalled: underWay && order.stalled,
    credit: hasOpenClaim(order),
    problem: order.problem !== null && awaitsAnswer(order.problem),
    refund: order.refund?.status === 'due' && order.refund.upiId !== null,
  };
  return NEEDS.find((need) => holds[need]);
}

/** It needs only a yes and a driver, so it can go in a batch. */
export function mayTake(order: Order): boolean {
  return mayAct('supplier', 'accept', order) || needOf(order) === 'driver';
}

export interface Workload {
  toDo: Order[];
  underWay: Order[];
  /** With a problem that waits on the customer or an admin. */
  disputed: Order[];
  /** Closed, with money that waits on the customer, a driver or an admin. */
  settling: Order[];
}

const isDisputed = ({ problem }: Order): boolean => problem !== null && problem.status !== 'closed';

/** Sorts by need, then by the nearest deadline, then by age. An order on several lists shows once. */
export function arrangeWork(orders: Order[]): Workload {
  const rank = (order: Order): number => {
    const need = needOf(order);
    return need ? NEEDS.indexOf(need) : NEEDS.length;
  };
  const due = (order: Order): number =>
    Date.parse(order.deadlineAt ?? order.problem?.dueAt ?? order.placedAt);
  const sorted = [...new Map(orders.map((order) => [order.id, order])).values()].sort(
    (one, other) => rank(one) - rank(other) || due(one) - due(other) || one.number - other.number,
  );
  const waiting = sorted.filter((order) => !needOf(order));
  return {
    toDo: sorted.filter(needOf),
    underWay: waiting.filter(({ status }) => isOpenStatus(status)),
    disputed: waiting.filter(isDisputed),
    settling: waiting.filter((order) => !isOpenStatus(order.status) && !isDisputed(order)),
  };
}

export function customerOf({ customerId, customerName }: Order): string {
  return customerId ? customerName || t('common.roles.customer') : t('shop.deletedCustomer');
}

export function describeLoad(openOrders: number): string {
  return openOrders ? t('shop.driver.load', { count: openOrders }) : t('shop.driver.free');
}
