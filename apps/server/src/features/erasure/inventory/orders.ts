import { chargeFields } from '@water/core';
import { couponUses } from '../../coupons/tables';
import { codeEntries } from '../../delivery/tables';
import { orderEvents, orders, retryKeys } from '../../orders/tables';
import { refunds } from '../../money/tables';
import { driverPings, rounds } from '../../tracking/tables';
import { adminReason } from './admin-reasons';
import { classify } from './classify';
import { concerning, isTheirOrder, isTheirSoleSupplier, isThem } from './links';

/** What an invoice shows, with or without its customer. */
// prettier-ignore
const invoice = [
  'id', 'number', 'invoiceNumber', 'status', 'placedAt', 'closedAt', 'items', ...chargeFields,
  'chargedFloors', 'floorRatePaise', 'couponCode', 'totalPaise', 'paymentMethod', 'paymentStatus',
] as const;
const seller = ['supplierName', 'fssaiNumber'] as const;

const dismissal = adminReason('dismissalReason', orders.dismissalReason, orders.id, 'order');
const refusal = adminReason('reason', refunds.reason, refunds.orderId, 'order');

const orderRows = classify(orders, {
  // prettier-ignore
  plain: [
    ...invoice, 'supplierId', 'paymentClaimedAt', 'claimRuling', 'codeNonce', 'codeKeyId',
    'deliveryCodeHash', 'codeVersion', 'codeAttempts', 'codeLocked', 'lockAlert', 'dueAt',
    'acceptedAt', 'startedAt', 'stalled', 'closeCause', 'goodsReturned', 'awaitsStart', 'arrivedAt',
    'setbackAt', 'farDelivery', 'unreadBy', 'windowOpensAt', 'windowClosesAt',
    'depositRatePaise', 'emptiesReturned', 'depositPaise', 'emptiesConfirmed', 'upiAtDoor',
  ],
  // prettier-ignore
  personal: [
    'customerId', 'driverId', 'addressId', 'addressSnapshot', 'payeeUpiId', 'upiRef',
    'cancelReason', 'reasonBy', 'dismissalReason', 'setbackReason', 'scheduleId',
  ],
  kept: [...seller],
  holdings: [
    {
      kind: 'orders',
      whose: isThem(orders.customerId),
      erase: [
        'customerId',
        'addressId',
        'addressSnapshot',
        'scheduleId',
        'upiRef',
        'cancelReason',
        'reasonBy',
        'dismissalReason',
        'setbackReason',
      ],
      last: true,
      download: {
        section: 'invoices',
        columns: [...invoice, ...seller, 'upiRef', 'addressSnapshot'],
      },
    },
    {
      kind: 'deliveries',
      whose: isThem(orders.driverId),
      erase: ['driverId', 'setbackReason'],
      download: { section: 'deliveries', columns: ['number', 'status', 'startedAt', 'closedAt'] },
    },
    {
      kind: 'notes',
      whose: isThem(orders.reasonBy),
      erase: ['cancelReason', 'reasonBy'],
      leavesMark: 'cancelReason',
      download: { section: 'reasons', columns: ['number', 'cancelReason', 'closedAt'] },
    },
    { kind: 'records', whose: isTheirSoleSupplier(orders.supplierId), erase: ['payeeUpiId'] },
    dismissal.holding,
  ],
  freeText: [
    { column: 'cancelReason', writtenAt: orders.closedAt, about: concerning(orders.id, 'order') },
    { column: 'setbackReason', writtenAt: orders.setbackAt, about: concerning(orders.id, 'order') },
    dismissal.freeText,
  ],
});

const refundRows = classify(refunds, {
  plain: ['orderId', 'status', 'cause', 'amountPaise', 'undisputedPaise', 'createdAt'],
  personal: ['upiId', 'utr', 'reason'],
  holdings: [
    {
      kind: 'records',
      whose: isTheirOrder(refunds.orderId),
      erase: ['upiId', 'utr', 'reason'],
      download: {
        section: 'refunds',
        columns: ['orderId', 'status', 'amountPaise', 'upiId', 'utr', 'createdAt'],
      },
    },
    refusal.holding,
  ],
  freeText: [refusal.freeText],
});

const pings = classify(driverPings, {
  plain: ['orderId', 'at'],
  personal: ['driverId', 'lat', 'lon', 'heading'],
  holdings: [
    {
      kind: 'locations',
      whose: isThem(driverPings.driverId),
      erase: 'rows',
      download: { section: 'locations', columns: ['lat', 'lon', 'heading', 'at'] },
    },
    // The trail ends at the customer's door.
    { kind: 'locations', whose: isTheirOrder(driverPings.orderId), erase: 'rows' },
  ],
});

const entries = classify(codeEntries, {
  plain: ['orderId', 'entryId', 'sequence', 'outcome', 'codeVersion', 'attemptsLeft', 'at'],
  personal: ['driverId', 'distanceMetres'],
  holdings: [
    {
      kind: 'records',
      whose: isThem(codeEntries.driverId),
      erase: ['driverId', 'distanceMetres'],
      download: { section: 'codeEntries', columns: ['outcome', 'at'] },
    },
    { kind: 'records', whose: isTheirOrder(codeEntries.orderId), erase: ['distanceMetres'] },
  ],
});

export const orderTables = [
  orderRows,
  refundRows,
  pings,
  classify(rounds, {
    plain: ['stops', 'chosenId'],
    personal: ['driverId'],
    holdings: [{ kind: 'records', whose: isThem(rounds.driverId), erase: 'rows' }],
  }),
  entries,
  classify(orderEvents, { plain: ['orderId', 'sequence', 'kind', 'party', 'at'] }),
  classify(couponUses, {
    plain: ['orderId', 'couponCode'],
    personal: ['userId'],
    holdings: [{ kind: 'records', whose: isThem(couponUses.userId), erase: ['userId'] }],
  }),
  classify(retryKeys, {
    plain: ['orderId', 'createdAt'],
    personal: ['userId', 'key', 'requestHash'],
    holdings: [{ kind: 'records', whose: isThem(retryKeys.userId), erase: 'rows' }],
  }),
];
