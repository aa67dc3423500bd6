import { deliveryCodeRules } from '@water/core';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import type { OrderRow } from '../orders/tables';
import { reissuesLeft } from '../order-views/view';
import { issueCode, revealCode } from '../orders/code';

export async function lockCode(tx: Tx, order: OrderRow): Promise<void> {
  await changeOrder(tx, order, {
    codeAttempts: deliveryCodeRules.tries,
    codeLocked: true,
    lockAlert: true,
  });
  await addToTimeline(tx, order, 'code_locked', 'driver');
  await tell(tx, order, 'code_locked', ['supplier', 'customer']);
}

/** The only way out of a lock, short of failing the order. */
export async function reissueCode(tx: Tx, order: OrderRow): Promise<void> {
  if (!order.codeLocked)
    throw new Refusal('invalid_state', 'A new code is given only while the order is locked', {
      cause: 'not_locked',
    });
  if (reissuesLeft(order) === 0) {
    const limit = deliveryCodeRules.reissues;
    throw new Refusal('invalid_state', `An order gets at most ${limit} new codes`, {
      cause: 'no_new_codes',
      limit,
    });
  }
  await changeOrder(tx, order, {
    ...issueCode(tx.keys, order.id, revealCode(tx.keys, order)),
    codeVersion: order.codeVersion + 1,
    codeAttempts: 0,
    codeLocked: false,
  });
  await addToTimeline(tx, order, 'code_reissued', 'customer');
  await tell(tx, order, 'code_reissued', ['driver', 'supplier']);
}

export async function acknowledgeLock(tx: Tx, order: OrderRow): Promise<void> {
  if (order.lockAlert) await changeOrder(tx, order, { lockAlert: false });
}
