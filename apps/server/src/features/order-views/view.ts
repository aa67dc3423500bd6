import { after, deliveryCodeRules, durations, type orderSchema } from '@water/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { packed, packedOrNull } from '../../platform/database/packed';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Principal } from '../../platform/principal';
import type { Scope } from '../../platform/services';
import { users } from '../accounts/tables';
import { revealCode } from '../orders/code';
import { refunds } from '../money/tables';
import { problems } from '../problems/tables';
import { ratings } from '../ratings/tables';
import { suppliers } from '../suppliers/tables';
import { admit, maySeeAddress, partyOf, type Viewer } from '../orders/access';
import { orders } from '../orders/tables';
import { lotsBetween } from '../deposits/tables';

export type OrderReply = z.input<typeof orderSchema>;

const customers = alias(users, 'customers');
const drivers = alias(users, 'drivers');
const { deliveryCodeHash, addressId, reasonBy, ...shownColumns } = getTableColumns(orders);

const selectedOrder = packed({
  ...shownColumns,
  customerName: sql<string | null>`${customers.name}`,
  driverName: sql<string | null>`${drivers.name}`,
  supplierPhone: sql<
    string | null
  >`case when ${orders.closedAt} is null and ${orders.driverId} is not null
    then (select ${suppliers.carePhone} from ${suppliers} where ${suppliers.id} = ${orders.supplierId}) end`,
  depositsHeld: lotsBetween(
    orders.supplierId,
    orders.customerId,
    sql`${orders.depositRatePaise} > 0 and not ${orders.emptiesConfirmed}`,
  ),
  refund: packedOrNull({
    status: refunds.status,
    cause: refunds.cause,
    amountPaise: refunds.amountPaise,
    upiId: refunds.upiId,
    utr: refunds.utr,
    reason: refunds.reason,
  }),
  problem: packedOrNull({
    status: problems.status,
    kind: problems.kind,
    dueAt: problems.dueAt,
    outcome: problems.outcome,
  }),
  rating: packedOrNull({
    stars: ratings.stars,
    text: ratings.text,
    moderation: ratings.moderation,
    createdAt: ratings.createdAt,
  }),
});

/** Orders with all that `presentOrder` needs. The caller adds `where`, order and limit. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
export const selectOrders = (db: Db) =>
  db
    .select({ order: selectedOrder })
    .from(orders)
    .leftJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(drivers, eq(drivers.id, orders.driverId))
    .leftJoin(refunds, eq(refunds.orderId, orders.id))
    .leftJoin(problems, eq(problems.orderId, orders.id))
    .leftJoin(ratings, eq(ratings.orderId, orders.id));

export type SelectedOrder = typeof selectedOrder._.type;

export function reissuesLeft({ codeVersion }: { codeVersion: number }): number {
  return deliveryCodeRules.reissues - (codeVersion - 1);
}

/** The order as one party may see it. The only place that gives out a delivery code. */
export function presentOrder(
  { now, keys }: Pick<Scope, 'now' | 'keys'>,
  order: SelectedOrder,
  party: Viewer,
): OrderReply {
  const isCustomer = party === 'customer';
  const seesAccounts = party !== 'driver';
  const rating = isCustomer ? order.rating : null;
  return {
    id: order.id,
    number: order.number,
    status: order.status,
    customerId: order.customerId,
    customerName: order.customerName,
    supplierId: order.supplierId,
    supplierName: order.supplierName,
    driverId: order.driverId,
    driverName: order.driverName,
    addressSnapshot: maySeeAddress(order, party, now) ? order.addressSnapshot : null,

    items: order.items,
    basePaise: order.basePaise,
    floorChargePaise: order.floorChargePaise,
    platformFeePaise: order.platformFeePaise,
    discountPaise: order.discountPaise,
    totalPaise: order.totalPaise,
    chargedFloors: order.chargedFloors,
    floorRatePaise: order.floorRatePaise,
    couponCode: order.couponCode,

    paymentMethod: order.paymentMethod,
    paymentStatus: order.paymentStatus,
    paymentClaimedAt: order.paymentClaimedAt,
    claimDismissed: order.claimRuling === 'dismissed',
    dismissalReason: seesAccounts ? order.dismissalReason : null,
    payeeUpiId: seesAccounts ? order.payeeUpiId : null,
    upiRef: seesAccounts ? order.upiRef : null,
    refund: seesAccounts ? order.refund : null,
    depositRatePaise: order.depositRatePaise,
    emptiesReturned: order.emptiesReturned,
    depositPaise: order.depositPaise,
    emptiesConfirmed: order.emptiesConfirmed,
    depositsHeld: order.depositsHeld ?? [],
    upiAtDoor: order.upiAtDoor,
    problem: seesAccounts ? order.problem : null,

    deliveryCode: isCustomer ? revealCode(keys, order) : undefined,
    codeVersion: order.codeVersion,
    codeAttempts: order.codeAttempts,
    codeLocked: order.codeLocked,
    codeReissuesLeft: reissuesLeft(order),
    lockAlert: order.lockAlert,

    awaitsStart: order.awaitsStart,
    arrivedAt: order.arrivedAt,
    setbackAt: order.setbackAt,
    setbackReason: order.setbackReason,
    farDelivery: party === 'driver' ? null : order.farDelivery,
    supplierPhone: party === 'driver' ? order.supplierPhone : null,
    unreadMessages: party === 'admin' ? 0 : (order.unreadBy?.[party] ?? 0),

    scheduleId: order.scheduleId,
    windowOpensAt: order.windowOpensAt,
    windowClosesAt: order.windowClosesAt,

    placedAt: order.placedAt,
    deadlineAt: order.status === 'placed' ? order.dueAt : null,
    acceptedAt: order.acceptedAt,
    startedAt: order.startedAt,
    deliveredAt: order.status === 'delivered' ? order.closedAt : null,
    closedAt: order.closedAt,
    stalled: order.stalled,
    closeCause: order.closeCause,
    cancelReason: order.cancelReason,
    goodsReturned: order.goodsReturned,
    invoiceNumber: order.invoiceNumber,
    rating: rating && { ...rating, editableUntil: after(rating.createdAt, durations.editRating) },
  };
}

const selectOne = prepared((db) => selectOrders(db).where(eq(orders.id, sql.placeholder('id'))));

export async function viewOrder(scope: Scope, user: Principal, id: string): Promise<OrderReply> {
  const [row] = await selectOne(scope.db).execute({ id });
  const { order, party } = admit(row?.order, user);
  return presentOrder(scope, order, party);
}

/** For a driver who may have lost the order, and with it all sight of its customer. */
export async function viewAsDriver(scope: Scope, user: Principal, id: string): Promise<OrderReply> {
  const { order } = only(await selectOne(scope.db).execute({ id }));
  const shown = presentOrder(scope, order, 'driver');
  if (partyOf(order, user) === 'driver') return shown;
  const nobody = { customerId: null, customerName: null, driverId: null, driverName: null };
  const noWords = { cancelReason: null, setbackReason: null, unreadMessages: 0 };
  return { ...shown, ...nobody, depositsHeld: [], ...noWords, addressSnapshot: null };
}
