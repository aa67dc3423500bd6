import { z } from 'zod';
import { limits } from '../limits';
import { parsePhone } from '../phone';
import { compactDigits } from '../text';
import { labReportSchema, supplierPageSchema } from './browsing';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const supplierStatuses = ['draft', 'pending', 'approved', 'rejected', 'suspended'] as const;
export type SupplierStatus = (typeof supplierStatuses)[number];

/** From its first approval on, a supplier's vetted fields change only with an admin's consent. */
export function wasApproved({ status }: { status: SupplierStatus }): boolean {
  return status === 'approved' || status === 'suspended';
}

export const documentKinds = ['licence', 'lab_report'] as const;
export type DocumentKind = (typeof documentKinds)[number];
/** A photo sent after approval is `requested` until an admin makes it `current`. */
export const documentStages = ['current', 'requested'] as const;

export const supplierEventKinds = [
  'created',
  'submitted',
  'approved',
  'rejected',
  'suspended',
  'reinstated',
  'owner_erased',
  'handed_over',
  'licence_checked',
  'changes_requested',
  'changes_approved',
  'changes_rejected',
  'changes_withdrawn',
] as const;

/** Unlike an account's number, a care number may be a landline or toll-free. */
const carePhone = z
  .string()
  .overwrite(
    (value) =>
      parsePhone(value) ??
      compactDigits(value)
        .replace(/[().]/g, '')
        .replace(/^(?:\+|00)?910?(?=[1-9]\d{9}$)/, '+91'),
  )
  .regex(
    /^(?:(?:\+91|0)[1-9]\d{9}|18[06]0\d{6,7})$/,
    'must be a mobile, a landline with its STD code, or a toll-free number',
  );

/** After approval, a change to one of these waits for an admin. */
export const vettedFields = z.object({
  name: field.name,
  lat: field.lat,
  lon: field.lon,
  serviceRadiusKm: z.number().min(limits.minRadiusKm).max(limits.maxRadiusKm),
  fssaiNumber: field.digits(14),
  fssaiExpiresOn: field.calendarDay.nullable(),
  labReport: labReportSchema.nullable(),
  upiId: field.upiId.nullable(),
});
export type VettedChanges = Partial<z.output<typeof vettedFields>>;

export const shopSettings = z.object({
  floorRatePaise: field.wholeNumber(0, limits.floorRatePaise),
  freeFloors: field.floor,
  hours: field.hours,
  deliveryWindows: field.deliveryWindows,
  isOpen: z.boolean(),
  emptiesTerms: field.optionalText(limits.line),
  canDepositPaise: field.wholeNumber(0, limits.canDepositPaise),
  addressLine: field.text(limits.line),
  carePhone,
});

export const supplierEventSchema = z.object({
  id: field.id,
  kind: z.enum(supplierEventKinds),
  actorName: z.string().nullable(),
  reason: z.string().nullable(),
  at: field.instant,
});

/** A supplier as its own people see it. */
export const shopSchema = supplierPageSchema.omit({ products: true, hidden: true }).extend({
  status: z.enum(supplierStatuses),
  approved: z.boolean(),
  cityCode: z.string(),
  /** Why it was rejected or suspended, or its last requested change refused. */
  statusReason: z.string().nullable(),
  /** Its owner's erasure took its papers, and it has not been through approval since. */
  ownerErased: z.boolean().default(false),
  licenceLapsed: z.boolean(),
  upiId: z.string().nullable(),
  requestedChanges: vettedFields.partial().nullable(),
  documents: z.array(
    z.object({
      kind: z.enum(documentKinds),
      stage: z.enum(documentStages),
      uploadedAt: field.instant,
    }),
  ),
  /** What it must still give before it can submit. */
  missing: z.array(
    z.enum(['addressLine', 'carePhone', 'fssaiNumber', 'licencePhoto', 'labReportPhoto']),
  ),
});
export type Shop = z.output<typeof shopSchema>;

const documentParam = z.object({ kind: z.enum(documentKinds) });
export const documentQuery = z.object({ stage: z.enum(documentStages).default('current') });

export const shopEndpoints = defineEndpoints({
  getShop: {
    method: 'GET',
    path: '/supplier',
    summary: 'My supplier',
    access: 'staff',
    reply: shopSchema,
  },
  updateShop: {
    method: 'PATCH',
    path: '/supplier',
    summary:
      "Edit my supplier. Vetted fields are the owner's alone, and after approval wait for an admin",
    access: 'staff',
    body: shopSettings.extend(vettedFields.shape).partial().extend({ was: field.was }),
    reply: shopSchema,
  },
  uploadDocument: {
    method: 'PUT',
    path: '/supplier/documents/:kind',
    summary: 'Send the photo of a paper: JPEG, PNG or WebP',
    access: 'owner',
    params: documentParam,
    upload: true,
    reply: shopSchema,
  },
  getDocument: {
    method: 'GET',
    path: '/supplier/documents/:kind',
    summary: 'The photo of one of my papers',
    access: 'owner',
    params: documentParam,
    query: documentQuery,
  },
  submitShop: {
    method: 'POST',
    path: '/supplier/submit',
    summary: 'Ask for approval',
    access: 'owner',
    reply: shopSchema,
  },
  withdrawChanges: {
    method: 'DELETE',
    path: '/supplier/changes',
    summary: 'Take back the changes that wait for an admin',
    access: 'owner',
    reply: shopSchema,
  },
  listShopHistory: {
    method: 'GET',
    path: '/supplier/history',
    summary: 'Each approval step, newest first',
    access: 'staff',
    query: field.pageQuery,
    reply: field.pageOf(supplierEventSchema),
  },
});
