import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

const blockSchema = z.object({
  id: field.id,
  /** The given name. */
  name: z.string(),
  /** The order from which they were blocked. */
  orderNumber: z.int().nullable(),
  at: field.instant,
});

const hiddenSupplierSchema = z.object({ id: field.id, name: z.string(), at: field.instant });

const hiding = {
  path: '/me/hidden-suppliers/:id',
  access: 'customer',
  params: field.idParam,
  reply: field.done,
} as const;

export const blockEndpoints = defineEndpoints({
  blockCustomer: {
    method: 'POST',
    path: '/orders/:id/block-customer',
    summary: "Take no new order from this order's customer",
    access: 'signed_in',
    params: field.idParam,
    reply: blockSchema,
  },
  listBlockedCustomers: {
    method: 'GET',
    path: '/supplier/blocked-customers',
    summary: "My supplier's blocks, newest first",
    access: 'staff',
    query: field.pageQuery,
    reply: field.pageOf(blockSchema),
  },
  unblockCustomer: {
    method: 'DELETE',
    path: '/supplier/blocked-customers/:id',
    summary: 'Lift a block',
    access: 'staff',
    params: field.idParam,
    reply: field.done,
  },
  hideSupplier: { ...hiding, method: 'PUT', summary: 'Leave a supplier out of my searches' },
  unhideSupplier: { ...hiding, method: 'DELETE', summary: 'Show a supplier in my searches again' },
  listHiddenSuppliers: {
    method: 'GET',
    path: '/me/hidden-suppliers',
    summary: 'The suppliers that I have hidden, newest first',
    access: 'customer',
    query: field.pageQuery,
    reply: field.pageOf(hiddenSupplierSchema),
  },
});
