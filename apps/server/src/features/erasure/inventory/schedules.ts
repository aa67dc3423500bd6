import { sql } from 'drizzle-orm';
import {
  daysOff,
  scheduleAlerts,
  scheduleDays,
  scheduleReviews,
  schedules,
} from '../../schedules/tables';
import { classify } from './classify';
import { isThem } from './links';

export const scheduleTables = [
  classify(scheduleDays, {
    plain: ['day', 'sequence', 'outcome', 'reason', 'orderId'],
    personal: ['scheduleId'],
    holdings: [
      {
        kind: 'records',
        whose: ({ id }) =>
          sql`${scheduleDays.scheduleId} in (select ${schedules.id} from ${schedules} where ${schedules.customerId} = ${id})`,
        erase: 'rows',
        download: { section: 'scheduleDays', columns: ['day', 'outcome', 'orderId'] },
      },
    ],
  }),
  classify(schedules, {
    // prettier-ignore
    plain: [
      'id', 'sequence', 'status', 'ending', 'supplierId', 'keyHash', 'requestHash', 'items', 'window',
      'totalPaise', 'agreedTotalPaise', 'obstacle', 'firstDay', 'everyDays', 'weekdays', 'pausedUntil',
      'openDay', 'orderAt', 'remindAt', 'lapsesAt', 'createdAt',
    ],
    personal: ['customerId', 'driverId', 'addressId', 'change'],
    holdings: [
      {
        kind: 'records',
        whose: isThem(schedules.customerId),
        erase: 'rows',
        download: {
          section: 'schedules',
          // prettier-ignore
          columns: [
            'supplierId', 'status', 'items', 'window', 'firstDay', 'everyDays', 'weekdays',
            'agreedTotalPaise', 'createdAt',
          ],
        },
      },
      { kind: 'records', whose: isThem(schedules.driverId), erase: ['driverId'] },
    ],
  }),
  classify(daysOff, { plain: ['supplierId', 'day'] }),
  classify(scheduleAlerts, { plain: ['supplierId', 'kind', 'at'] }),
  classify(scheduleReviews, { plain: ['id', 'scheduleId', 'dueAt'] }),
];
