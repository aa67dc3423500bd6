import { z } from 'zod';
import { userSchema } from '../accounts';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';

const customerSchema = userSchema.pick({
  id: true,
  name: true,
  phone: true,
  suspendedAt: true,
  suspensionReason: true,
});

const decision = {
  method: 'POST',
  access: 'admin',
  params: field.idParam,
  reply: customerSchema,
} as const;

export const customerEndpoints = defineEndpoints({
  listSuspendedCustomers: {
    method: 'GET',
    path: '/admin/suspended-customers',
    summary: 'Suspended customers, latest first',
    access: 'admin',
    query: field.pageQuery,
    reply: field.pageOf(customerSchema),
  },
  suspendCustomer: {
    ...decision,
    path: '/admin/customers/:id/suspend',
    summary: 'Stop a customer from ordering, chatting, rating and reporting',
    body: z.object({ reason: field.reason }),
  },
  reinstateCustomer: {
    ...decision,
    path: '/admin/customers/:id/reinstate',
    summary: "Lift a customer's suspension",
  },
});
