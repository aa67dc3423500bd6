import { z } from 'zod';
import { limits } from '../limits';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const joinRequestInput = z.object({
  businessName: field.name,
  addressLine: field.text(limits.line),
  note: field.optionalText(limits.line),
});

export const joinRequestSchema = z.object({
  id: field.id,
  businessName: z.string(),
  addressLine: z.string(),
  note: z.string().nullable(),
  askedAt: field.instant,
  declinedAt: field.instant.nullable(),
  declineReason: z.string().nullable(),
});
export type JoinRequest = z.output<typeof joinRequestSchema>;

const mine = { path: '/me/join-request', access: 'customer' } as const;

export const joinRequestEndpoints = defineEndpoints({
  getJoinRequest: {
    ...mine,
    method: 'GET',
    summary: 'My request to sell here. It goes once it has become an invitation',
    reply: z.object({ request: joinRequestSchema.nullable() }),
  },
  askToJoin: {
    ...mine,
    method: 'PUT',
    summary: 'Ask to sell here, correct the request, or ask again after a refusal',
    body: joinRequestInput,
    reply: joinRequestSchema,
  },
  withdrawJoinRequest: {
    ...mine,
    method: 'DELETE',
    summary: 'Take back my request to sell here',
    reply: field.done,
  },
});
