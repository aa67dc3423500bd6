import { z } from 'zod';
import { roles, userSchema } from './accounts';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const invitationSchema = z.object({
  id: field.id,
  phone: z.string(),
  role: z.enum(roles),
  isOwner: z.boolean(),
  supplierId: field.id.nullable(),
  supplierName: z.string().nullable(),
  expiresAt: field.instant,
});
export type Invitation = z.output<typeof invitationSchema>;

export const memberSchema = userSchema
  .pick({ id: true, name: true, phone: true, role: true, isOwner: true })
  .extend({ openOrders: z.int() });
export type Member = z.output<typeof memberSchema>;

const invitations = { query: field.pageQuery, reply: field.pageOf(invitationSchema) };

export const teamEndpoints = defineEndpoints({
  listMyInvitations: {
    method: 'GET',
    path: '/me/invitations',
    summary: 'Open invitations to my number',
    access: 'signed_in',
    ...invitations,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/me/invitations/:id/accept',
    summary: 'Take the role that an invitation offers',
    access: 'signed_in',
    params: field.idParam,
    reply: userSchema,
  },
  declineInvitation: {
    method: 'DELETE',
    path: '/me/invitations/:id',
    summary: 'Decline an invitation',
    access: 'signed_in',
    params: field.idParam,
    reply: field.done,
  },
  listTeam: {
    method: 'GET',
    path: '/supplier/team',
    summary: "My supplier's staff and drivers, with each driver's load",
    access: 'staff',
    query: field.pageQuery.extend({ role: z.enum(['supplier_staff', 'driver']).optional() }),
    reply: field.pageOf(memberSchema),
  },
  removeMember: {
    method: 'DELETE',
    path: '/supplier/team/:id',
    summary: "Make a member a customer again; a driver's open orders go back to the supplier",
    access: 'owner',
    params: field.idParam,
    reply: field.done,
  },
  leaveTeam: {
    method: 'DELETE',
    path: '/me/team',
    summary: 'Leave my supplier and be a customer again, as if removed. An owner cannot',
    access: 'signed_in',
    reply: field.done,
  },
  listTeamInvitations: {
    method: 'GET',
    path: '/supplier/invitations',
    summary: "My supplier's open invitations",
    access: 'owner',
    ...invitations,
  },
  inviteMember: {
    method: 'POST',
    path: '/supplier/invitations',
    summary: 'Invite staff or a driver',
    access: 'owner',
    body: z.object({ phone: field.phone, role: z.enum(['supplier_staff', 'driver']) }),
    reply: invitationSchema,
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/supplier/invitations/:id',
    summary: 'Take an invitation back',
    access: 'owner',
    params: field.idParam,
    reply: field.done,
  },
});
