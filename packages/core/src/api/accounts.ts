import { z } from 'zod';
import { limits } from '../limits';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const roles = ['customer', 'supplier_staff', 'driver', 'admin'] as const;
export type Role = (typeof roles)[number];

export const languages = ['en', 'hi'] as const;
export type Language = (typeof languages)[number];

const preferences = z.object({
  language: z.enum(languages),
  /** Off, the notification still reaches the inbox but is not pushed. A code lock is always pushed. */
  notifyOrders: z.boolean(),
  notifyChat: z.boolean(),
  /** Urgent notifications by SMS while the app is closed. */
  notifyBySms: z.boolean(),
});

export const userSchema = preferences.extend({
  id: field.id,
  phone: z.string(),
  /** Empty until a new user gives it. */
  name: z.string(),
  role: z.enum(roles),
  supplierId: field.id.nullable(),
  isOwner: z.boolean(),
  deletionRequestedAt: field.instant.nullable(),
  suspendedAt: field.instant.nullable().default(null),
  suspensionReason: z.string().nullable().default(null),
  createdAt: field.instant,
});
export type User = z.output<typeof userSchema>;

export const addressInput = z.object({
  label: field.name,
  line: field.text(limits.line),
  lat: field.lat,
  lon: field.lon,
  floor: field.floor,
  hasLift: z.boolean(),
  landmark: field.optionalText(limits.line),
  /** Near the border it decides whether the door is in Delhi. */
  pincode: field.pincode.nullish(),
  /** Who opens the door, if not the customer. */
  receiverName: field.optionalText(limits.name),
  /** For every driver who comes, such as "ring twice". */
  note: field.optionalText(limits.line),
});

export const addressSnapshotSchema = addressInput.extend({
  landmark: z.string().nullable(),
  receiverName: z.string().nullish(),
  note: z.string().nullish(),
});
export type AddressSnapshot = z.output<typeof addressSnapshotSchema>;

export const addressSchema = addressSnapshotSchema.extend({
  id: field.id,
  userId: field.id,
  /** One address has it. Copies that phones kept from version 0.1.0 lack it. */
  isDefault: z.boolean().default(false),
});
export type Address = z.output<typeof addressSchema>;

/** True takes the default from the address that had it. False changes nothing. */
const addressBody = addressInput.extend({ isDefault: z.boolean().optional() });

export const accountEndpoints = defineEndpoints({
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'My account',
    access: 'signed_in',
    reply: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my name, language, notification settings or push token',
    access: 'signed_in',
    body: preferences
      .extend({
        name: field.name,
        /** Only the number that I have, so that a user can be sent back whole. */
        phone: field.phone,
        pushToken: field.text(limits.line).nullable(),
      })
      .partial(),
    reply: userSchema,
  },
  listAddresses: {
    method: 'GET',
    path: '/me/addresses',
    summary: 'My addresses, newest first; they fit one page',
    access: 'signed_in',
    query: field.pageQuery.extend({
      limit: field.pageQuery.shape.limit.unwrap().default(limits.addresses),
    }),
    reply: field.pageOf(addressSchema),
  },
  createAddress: {
    method: 'POST',
    path: '/me/addresses',
    summary: 'Save an address; the first becomes the default',
    access: 'signed_in',
    body: addressBody.extend({ draftId: field.draftId }),
    reply: addressSchema,
  },
  updateAddress: {
    method: 'PATCH',
    path: '/me/addresses/:id',
    summary: 'Edit an address; orders keep their own copy',
    access: 'signed_in',
    params: field.idParam,
    body: addressBody.extend({ was: field.was }).partial(),
    reply: addressSchema,
  },
  deleteAddress: {
    method: 'DELETE',
    path: '/me/addresses/:id',
    summary: 'Delete an address; the default passes to the oldest one left',
    access: 'signed_in',
    params: field.idParam,
    reply: addressSchema,
  },
});
