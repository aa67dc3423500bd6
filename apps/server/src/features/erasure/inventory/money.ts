import { driverCash, moneyEntries } from '../../money/tables';
import { formerDrivers, invoices } from '../../orders/tables';
import { classify } from './classify';
import { concerning, isTheirOrder, isThem } from './links';
import { depositLots } from '../../deposits/tables';

export const moneyTables = [
  classify(moneyEntries, {
    // prettier-ignore
    plain: [
      'id', 'sequence', 'supplierId', 'orderId', 'kind', 'amountPaise', 'party', 'entryId',
      'happenedAt', 'recordedAt', 'reverses',
    ],
    personal: ['personId', 'reason', 'upiId', 'utr'],
    holdings: [
      {
        kind: 'records',
        whose: isThem(moneyEntries.personId),
        erase: ['personId', 'reason'],
        download: { section: 'moneyHandled', columns: ['kind', 'amountPaise', 'happenedAt'] },
      },
      { kind: 'records', whose: isTheirOrder(moneyEntries.orderId), erase: ['upiId', 'utr'] },
    ],
    freeText: [
      {
        column: 'reason',
        writtenAt: moneyEntries.recordedAt,
        about: concerning(moneyEntries.supplierId, 'supplier'),
      },
    ],
  }),
  classify(driverCash, {
    plain: ['supplierId', 'day', 'netPaise'],
    personal: ['driverId'],
    holdings: [{ kind: 'records', whose: isThem(driverCash.driverId), erase: 'rows' }],
  }),
  classify(depositLots, {
    plain: ['orderId', 'sequence', 'supplierId', 'ratePaise', 'cans'],
    personal: ['customerId'],
    holdings: [
      {
        kind: 'records',
        whose: isThem(depositLots.customerId),
        erase: ['customerId'],
        download: { section: 'canDeposits', columns: ['orderId', 'cans', 'ratePaise'] },
      },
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
