import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { dayReasons, scheduleSchema } from '../schedules';

const missedDaySchema = scheduleSchema
  .pick({ supplierName: true, customerId: true, customerName: true })
  .extend({
    id: z.int(),
    scheduleId: field.id,
    day: z.string(),
    reason: z.enum(dayReasons).nullable(),
  });
export type MissedDay = z.output<typeof missedDaySchema>;

export const scheduleAdminEndpoints = defineEndpoints({
  listMissedDays: {
    method: 'GET',
    path: '/admin/missed-days',
    summary: 'Days on which a schedule made no order though nobody skipped them, newest first',
    access: 'admin',
    query: field.pageQuery.extend({
      supplierId: field.id.optional(),
      customerId: field.id.optional(),
    }),
    reply: field.pageOf(missedDaySchema),
  },
});
