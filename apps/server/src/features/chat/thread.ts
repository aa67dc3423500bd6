import { after, api, chatParties, durations } from '@water/core';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import { route } from '../../platform/http/route';
import { users } from '../accounts/tables';
import { loadOrder } from '../orders/access';
import type { OrderRow } from '../orders/tables';
import { isOpenToAdmins } from './admin-access';
import { messages } from './tables';

const value = sql.placeholder;

export const messageColumns = {
  id: messages.id,
  orderId: messages.orderId,
  clientId: messages.clientId,
  senderId: messages.senderId,
  senderName: users.name,
  party: messages.party,
  text: messages.text,
  at: messages.at,
};

/** From a day after the order closes, or as soon as its customer is erased. */
export function isReadOnly({ customerId, closedAt }: OrderRow, now: Date): boolean {
  return !customerId || (closedAt !== null && now >= after(closedAt, durations.afterClosing));
}

const selectThread = prepared((db) =>
  db
    .select({ ...messageColumns, sequence: messages.sequence })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(messages.orderId, value('id')), lt(messages.sequence, value('below'))))
    .orderBy(desc(messages.sequence))
    .limit(value('limit')),
);

export const threadRoute = route(api.listMessages, async ({ db, now, user, params, query }) => {
  const { order } = await loadOrder({ db }, user, params.id, chatParties);
  const rows = await selectThread(db).execute({
    id: order.id,
    below: sequenceBelow(query.cursor),
    limit: query.limit + 1,
  });
  return {
    ...toPage(rows, query.limit, (row) => row.sequence),
    readOnly: isReadOnly(order, now),
    openToAdmins: await isOpenToAdmins(db, order.id),
  };
});
