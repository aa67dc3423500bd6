import { z } from 'zod';
import { limits } from '../../limits';
import { trustChecks } from '../browsing';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import {
  documentKinds,
  documentQuery,
  shopSchema,
  supplierEventSchema,
  supplierStatuses,
  vettedFields,
} from '../shop';

export const supplierRowSchema = shopSchema
  .pick({
    id: true,
    name: true,
    status: true,
    fssaiNumber: true,
    licenceLapsed: true,
    ratingAvg: true,
    ratingCount: true,
    serviceRadiusKm: true,
  })
  .extend({
    hasRequestedChanges: z.boolean(),
    /** When it last submitted or asked for a change that still waits. */
    waitingSince: field.instant.nullable(),
    createdAt: field.instant,
  });

/** A row of the list, with its last 90 days. */
export const listedSupplierSchema = supplierRowSchema.extend({
  delivered: z.int(),
  /** Null with no orders to count. */
  completionRate: z.number().nullable(),
  /** Reported, whatever came of them. */
  problems: z.int(),
});

export const performanceSorts = ['orders', 'rating', 'completion', 'problems'] as const;
export type PerformanceSort = (typeof performanceSorts)[number];

export const supplierFileSchema = shopSchema.extend(supplierRowSchema.shape).extend({
  owner: z.object({ name: z.string(), phone: z.string() }).nullable(),
  invitedOwnerPhone: z.string().nullable(),
  /** Other suppliers that give the same licence number. */
  licenceSharedWith: z.array(z.object({ id: field.id, name: z.string() })),
  /** Rises with every edit that needs vetting. */
  revision: z.int(),
});
export type SupplierFile = z.output<typeof supplierFileSchema>;

const decision = {
  method: 'POST',
  access: 'admin',
  params: field.idParam,
  reply: supplierFileSchema,
} as const;
/** The revision that the admin looked at. If the owner has edited since, the decision is refused. */
const revision = field.wholeNumber(0, 1_000_000).optional();
const approval = z.object({
  checks: z.array(z.enum(trustChecks)).max(trustChecks.length),
  revision,
  reason: field.optionalText(limits.line),
});
const site = vettedFields.pick({ name: true, lat: true, lon: true, serviceRadiusKm: true });
const withReason = z.object({ reason: field.reason });

export const vettingEndpoints = defineEndpoints({
  listSuppliers: {
    method: 'GET',
    path: '/admin/suppliers',
    summary: 'Suppliers, newest first or by `sort`; with `waiting`, the review queue, oldest first',
    access: 'admin',
    query: field.pageQuery.extend({
      q: field.textUpTo(limits.name).optional(),
      status: z.enum(supplierStatuses).optional(),
      waiting: field.queryFlag.optional(),
      sort: z.enum(performanceSorts).optional(),
      ascending: field.ascending,
    }),
    reply: field.pageOf(listedSupplierSchema),
  },
  createSupplier: {
    method: 'POST',
    path: '/admin/suppliers',
    summary: 'Create a supplier and invite its owner',
    access: 'admin',
    body: site.extend({
      ownerPhone: field.phone,
      draftId: field.draftId,
      /** The request to sell here that this grants. */
      joinRequestId: field.id.optional(),
    }),
    reply: supplierFileSchema,
  },
  correctDraft: {
    ...decision,
    method: 'PATCH',
    path: '/admin/suppliers/:id',
    summary: "Correct a draft's name, pin or radius",
    body: site.partial().extend({ was: field.was }),
  },
  deleteDraft: {
    ...decision,
    method: 'DELETE',
    path: '/admin/suppliers/:id',
    summary: 'Delete a draft. Anyone who has joined it becomes a customer again',
    reply: field.done,
  },
  getSupplierFile: {
    ...decision,
    method: 'GET',
    path: '/admin/suppliers/:id',
    summary: 'All about a supplier',
  },
  inviteOwner: {
    ...decision,
    path: '/admin/suppliers/:id/owner',
    summary: 'Invite an owner to a supplier that has none',
    body: z.object({ ownerPhone: field.phone }),
  },
  handOverSupplier: {
    ...decision,
    path: '/admin/suppliers/:id/hand-over',
    summary: 'Make its owner a customer at once, and invite a new one',
    body: z.object({ ownerPhone: field.phone, reason: field.reason }),
  },
  getSupplierDocument: {
    method: 'GET',
    path: '/admin/suppliers/:id/documents/:kind',
    summary: "The photo of a supplier's paper",
    access: 'admin',
    params: field.idParam.extend({ kind: z.enum(documentKinds) }),
    query: documentQuery,
  },
  listSupplierHistory: {
    ...decision,
    method: 'GET',
    path: '/admin/suppliers/:id/history',
    summary: 'Each approval step, newest first',
    query: field.pageQuery,
    reply: field.pageOf(supplierEventSchema),
  },
  approveSupplier: {
    ...decision,
    path: '/admin/suppliers/:id/approve',
    summary: 'Approve a pending supplier, or lift a suspension',
    body: approval,
  },
  rejectSupplier: {
    ...decision,
    path: '/admin/suppliers/:id/reject',
    summary: 'Reject a pending supplier',
    body: withReason.extend({ revision }),
  },
  suspendSupplier: {
    ...decision,
    path: '/admin/suppliers/:id/suspend',
    summary: 'Hide a supplier and reject its placed orders',
    body: withReason,
  },
  setUpiLink: {
    ...decision,
    method: 'PUT',
    path: '/admin/suppliers/:id/upi-link',
    summary: "Say whether UPI apps take a payment link to the supplier's id",
    body: approval.pick({ revision: true }).extend({ works: z.boolean() }),
  },
  approveChanges: {
    ...decision,
    path: '/admin/suppliers/:id/changes/approve',
    summary: 'Make the requested changes live',
    body: approval,
  },
  rejectChanges: {
    ...decision,
    path: '/admin/suppliers/:id/changes/reject',
    summary: 'Refuse the requested changes',
    body: withReason.extend({ revision }),
  },
});
