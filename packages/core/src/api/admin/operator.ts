import { z } from 'zod';
import { limits } from '../../limits';
import { userSchema } from '../accounts';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { DELHI } from '../places';
import { invitationSchema } from '../team';

/** Only a city whose boundary the server holds can be served. */
const city = z
  .string()
  .overwrite((name) => (/^(?:(?:new[\s_-]*)?delhi|del|dl)$/i.test(name.trim()) ? DELHI : name))
  .refine((code) => code === DELHI, `must be ${DELHI} (New Delhi), the only city with a boundary`);

export const settingsSchema = z.object({
  platformFeePaise: field.wholeNumber(0, limits.platformFeePaise),
  servedCities: z.array(city).max(1),
  operatorName: field.textUpTo(limits.name),
  grievanceContact: field.textUpTo(limits.line),
  terms: field.textUpTo(limits.terms),
  termsInHindi: field.textUpTo(limits.terms),
});

const settings = { path: '/admin/settings', access: 'admin', reply: settingsSchema } as const;
const removal = {
  method: 'DELETE',
  access: 'admin',
  params: field.idParam,
  reply: field.done,
} as const;

export const operatorEndpoints = defineEndpoints({
  getSettings: { ...settings, method: 'GET', summary: "The marketplace's settings" },
  updateSettings: {
    ...settings,
    method: 'PATCH',
    summary: 'Change settings; existing orders keep their fee',
    body: settingsSchema.partial().extend({ was: field.was }),
  },
  listAdmins: {
    method: 'GET',
    path: '/admin/admins',
    summary: 'The admins',
    access: 'admin',
    query: field.pageQuery,
    reply: field.pageOf(userSchema.pick({ id: true, name: true, phone: true, createdAt: true })),
  },
  removeAdmin: {
    ...removal,
    path: '/admin/admins/:id',
    summary: 'Make an admin a customer; never the last one',
  },
  listAdminInvitations: {
    method: 'GET',
    path: '/admin/invitations',
    summary: 'Open invitations to become an admin',
    access: 'admin',
    query: field.pageQuery,
    reply: field.pageOf(invitationSchema),
  },
  inviteAdmin: {
    method: 'POST',
    path: '/admin/invitations',
    summary: 'Invite another admin',
    access: 'admin',
    body: z.object({ phone: field.phone }),
    reply: invitationSchema,
  },
  revokeAdminInvitation: {
    ...removal,
    path: '/admin/invitations/:id',
    summary: 'Take an invitation back',
  },
});
