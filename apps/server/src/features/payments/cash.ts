import { type cashInput, isAbandoned, type Party } from '@water/core';
import type { z } from 'zod';
import type { Principal } from '../../platform/principal';
import { invalidInput } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { addEntry, entriesOf, type Handler, idReused } from '../money/entries';
import { addRefund } from '../money/refunds';
import { applyDeadline } from '../order-moves/deadlines';
import { wrongState } from '../order-moves/moves';
import { type OrderReply, viewAsDriver, viewOrder } from '../order-views/view';
import { admit, lockAnyOrder, partyOf } from '../orders/access';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import { stintOf } from '../orders/former-drivers';
import type { OrderRow } from '../orders/tables';
import { markPaid, requireMethod } from './payments';
import { confirmEmpties } from '../deposits/lots';

type Cash = z.output<typeof cashInput>;

/** A phone's clock is believed only between the order's acceptance and now. */
function timeOf({ takenAt }: Cash, { acceptedAt, placedAt }: OrderRow, now: Date): Date {
  const stated = new Date(takenAt ?? now).getTime();
  return new Date(Math.min(now.getTime(), Math.max(stated, (acceptedAt ?? placedAt).getTime())));
}

function enter(tx: Tx, order: OrderRow, taker: Handler, cash: Cash): Promise<boolean> {
  return addEntry(tx, {
    kind: 'cash_taken',
    orderId: order.id,
    supplierId: order.supplierId,
    amountPaise: order.totalPaise,
    entryId: cash.entryId,
    happenedAt: timeOf(cash, order, tx.now),
    ...taker,
  });
}

/** Not cash in anyone's hand, and no payment until staff confirm it. */
async function claimUpi(tx: Tx, order: OrderRow, by: Party): Promise<void> {
  if (order.paymentStatus === 'paid' || order.upiAtDoor) return;
  await changeOrder(tx, order, {
    upiAtDoor: true,
    paymentClaimedAt: tx.now,
    ...(isAbandoned(order) && { paymentStatus: 'failed' }),
  });
  await addToTimeline(tx, order, 'payment_claimed', by);
  await tell(tx, order, 'payment_claimed', ['supplier']);
}

/** Books the empties and their deposit, however the order is paid, then has `take` book a total in cash. */
async function settle(
  tx: Tx,
  found: OrderRow,
  taker: Handler,
  cash: Cash,
  take: (order: OrderRow) => Promise<void>,
): Promise<void> {
  const isCounted = typeof cash.emptiesReturned === 'number';
  const hasDeposit = found.depositRatePaise > 0;
  if (!isCounted && !hasDeposit && !cash.byUpi && !cash.emptiesOnly) requireMethod(found, 'cash');
  // No cans changed hands on an order that was given up, unless someone counted them.
  const order =
    isCounted || (hasDeposit && !isAbandoned(found))
      ? await confirmEmpties(tx, found, cash.emptiesReturned, {
          ...taker,
          happenedAt: timeOf(cash, found, tx.now),
        })
      : found;
  if (order.paymentMethod !== 'cash' || cash.emptiesOnly) return;
  await (cash.byUpi ? claimUpi(tx, order, taker.party) : take(order));
}

/** Staff record only what nobody has, since a driver's cash comes to them in the end. */
async function takeAsStaff(tx: Tx, order: OrderRow, taker: Handler, cash: Cash): Promise<void> {
  if (order.paymentStatus === 'paid') return;
  if (!(await enter(tx, order, taker, cash))) throw idReused();
  await markPaid(tx, order, 'supplier');
}

async function takeAsDriver(tx: Tx, order: OrderRow, user: Principal, cash: Cash): Promise<void> {
  const isPaid = order.paymentStatus === 'paid';
  if (isPaid) {
    const takings = (await entriesOf(tx.db, order.id)).filter(({ kind }) => kind === 'cash_taken');
    // What staff recorded for the shop is this same cash, handed in before the phone had signal.
    const drivers = takings.filter(({ party }) => party === 'driver');
    if (drivers.length === 0 || drivers.some(({ personId }) => personId === user.id)) return;
  }
  if (!(await enter(tx, order, { party: 'driver', personId: user.id }, cash))) throw idReused();
  if (isPaid) {
    const twice = { status: 'review', cause: 'paid_twice', amountPaise: order.totalPaise } as const;
    await addToTimeline(tx, order, 'cash_collected', 'driver');
    await addRefund(tx, order, twice, 'system');
    await tell(tx, order, 'cash_taken_twice', ['supplier', 'customer']);
    return;
  }
  await markPaid(tx, order, 'driver');
  if (partyOf(order, user) !== 'driver')
    await tell(tx, order, 'cash_with_former_driver', ['supplier']);
}

/** The one action open to a driver who has lost the order, or left the supplier. */
export async function collectCash(
  tx: Tx,
  user: Principal,
  id: string,
  cash: Cash,
): Promise<OrderReply> {
  const order = await applyDeadline(tx, await lockAnyOrder(tx, id));
  const stint = await stintOf(tx, order, user.id);
  const isTheirs = order.driverId === user.id && !order.closedAt;
  // A phone that saved the cash had saved a Start too, which came too late to be taken.
  const setOutUnseen = Boolean(cash.takenAt) && !isTheirs;
  if (stint && (stint.wasOut || setOutUnseen)) {
    await settle(tx, order, { party: 'driver', personId: user.id }, cash, (counted) =>
      takeAsDriver(tx, counted, user, cash),
    );
    return viewAsDriver(tx, user, id);
  }
  const { party } = admit(order, user, ['supplier', 'driver']);
  if (party === 'driver' || !order.startedAt) throw wrongState(order, 'collect cash for');
  if (cash.driverId && !(await stintOf(tx, order, cash.driverId)))
    throw invalidInput('driverId', 'must be a driver who had this order');
  const taker: Handler = cash.driverId
    ? { party: 'driver', personId: cash.driverId }
    : { party: 'supplier', personId: user.id };
  await settle(tx, order, taker, cash, (counted) => takeAsStaff(tx, counted, taker, cash));
  return viewOrder(tx, user, id);
}
