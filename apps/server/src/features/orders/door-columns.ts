import { type chatParties, farDeliveryStates } from '@water/core';
import { boolean, jsonb, text } from 'drizzle-orm/pg-core';
import { moment } from '../../platform/database/columns';

/** An order's last stretch. Core's `doorFields` says what each means. */
export const doorColumns = {
  awaitsStart: boolean().notNull().default(false),
  arrivedAt: moment(),
  setbackAt: moment(),
  setbackReason: text(),
  farDelivery: text({ enum: farDeliveryStates }),
  /** Kept here, so that a list of orders reads no messages. Null until the first is written. */
  unreadBy: jsonb().$type<Partial<Record<(typeof chatParties)[number], number>>>(),
};

/** What a driver said at the door ends with their part in the order. */
export const noWordFromDoor = { arrivedAt: null, setbackAt: null, setbackReason: null };
