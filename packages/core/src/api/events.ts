import { z } from 'zod';
import { orderStatuses } from '../order-states';
import { messageInput, messageSchema } from './chat';
import * as field from './fields';
import { notificationSchema } from './notifications';
import { driverPositionSchema, pingInput } from './tracking';

export const SOCKET_PATH = '/ws';

export const socketCloseCodes = {
  /** Signed out, removed from a supplier or erased: reconnect only after a refresh succeeds. */
  signInEnded: 4401,
  /** The user has too many sockets open. */
  tooMany: 4429,
} as const;

/** What a client may send, as `{event, data, ref?}`. A frame with a `ref` is answered by `ack` or `error`. */
export const clientEvents = {
  /** Echoed, so that a client can tell a dead connection from a quiet one. */
  heartbeat: field.done,
  /** The app has put this notification in front of its user, who then needs no SMS. */
  'notification:shown': field.idParam,
  'chat:send': messageInput,
  'driver:ping': pingInput,
};
export type ClientEvent = keyof typeof clientEvents;
export type ClientEventData<E extends ClientEvent> = z.input<(typeof clientEvents)[E]>;

/** What the server sends, as `{event, data}`. */
export const serverEvents = {
  heartbeat: field.done,
  ack: z.object({ ref: z.string() }),
  error: z.object({
    code: z.string(),
    message: z.string(),
    cause: z.string().optional(),
    field: z.string().optional(),
    ref: z.string().optional(),
  }),
  'order:status': z.object({ orderId: field.id, status: z.enum(orderStatuses) }),
  /** Something other than the status changed: driver, payment, refund or the code's tries. */
  'order:changed': z.object({ orderId: field.id }),
  /** My role, invitations, deletion request or supplier changed, or my supplier's team or catalogue. */
  'account:changed': field.done,
  /** One of my schedules, or my supplier's, changed. */
  'schedule:changed': field.done,
  notification: notificationSchema,
  'chat:message': messageSchema,
  'driver:ping': driverPositionSchema.extend({
    orderId: field.id,
    route: z.array(field.point),
    etaMinutes: z.int(),
    stopsAhead: z.int(),
  }),
};
export type ServerEvent = keyof typeof serverEvents;
export type ServerEventData<E extends ServerEvent> = z.output<(typeof serverEvents)[E]>;
export type ServerFrame = {
  [E in ServerEvent]: { event: E; data: ServerEventData<E> };
}[ServerEvent];
