import { moneyEntries } from '../../money/tables';
import { formerDrivers, invoices } from '../../orders/tables';
import { classify } from './classify';
import { isTheirOrder, isThem } from './links';

export const moneyTables = [
  classify(moneyEntries, {
    // prettier-ignore
    plain: [
      'id', 'sequence', 'supplierId', 'orderId', 'kind', 'amountPaise', 'party', 'entryId',
      'happenedAt', 'recordedAt',
    ],
    personal: ['personId', 'upiId', 'utr'],
    holdings: [
      {
        kind: 'records',
        whose: isThem(moneyEntries.personId),
        erase: ['personId'],
        download: { section: 'moneyHandled', columns: ['kind', 'amountPaise', 'happenedAt'] },
      },
      { kind: 'records', whose: isTheirOrder(moneyEntries.orderId), erase: ['upiId', 'utr'] },
    ],
  }),
  classify(formerDrivers, {
    plain: ['orderId', 'wasOut'],
    personal: ['driverId'],
    holdings: [{ kind: 'records', whose: isThem(formerDrivers.driverId), erase: 'rows' }],
  }),
  classify(invoices, {
    plain: ['orderId', 'operatorName'],
    personal: ['customerName'],
    kept: ['supplierAddress'],
    holdings: [{ kind: 'records', whose: isTheirOrder(invoices.orderId), erase: ['customerName'] }],
  }),
];
