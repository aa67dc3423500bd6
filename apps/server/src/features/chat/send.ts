import { after, chatParties, type Message, type messageInput, MINUTE, SECOND } from '@water/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { topic } from '../../platform/bus';
import { prepared } from '../../platform/database/prepared';
import { type Principal, refuseIfSuspended } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import type { Services, Tx } from '../../platform/services';
import type { Audience } from '../../platform/sockets/hub';
import { users } from '../accounts/tables';
import { dropUnreadChatNotices } from '../notifications/inbox';
import { notify, type Recipient } from '../notifications/notify';
import { audiencesOf, lockOrder } from '../orders/access';
import { type OrderRow, orders } from '../orders/tables';
import { messages } from './tables';
import { isReadOnly, messageColumns } from './thread';
import { countAsUnread } from './unread';

/** For one sender in one chat. Far below the limit on frames, since each message alerts two parties. */
const MOST_A_MINUTE = 30;

const said = topic<{ id: string; to: Audience[] }>('said');

async function refuseFlood({ db, now }: Tx, senderId: string, orderId: string): Promise<void> {
  const recent = await db.$count(
    messages,
    and(
      eq(messages.senderId, senderId),
      eq(messages.orderId, orderId),
      gt(messages.at, after(now, -MINUTE)),
    ),
  );
  if (recent >= MOST_A_MINUTE) {
    throw new Refusal('rate_limited', `At most ${MOST_A_MINUTE} messages a minute`, {
      limit: MOST_A_MINUTE,
      retryAfterSeconds: MINUTE / SECOND,
    });
  }
}

/** A driver who leaves is taken off their open orders, but a closed one still names them. */
async function driverOf(
  { db }: Tx,
  { driverId, supplierId, closedAt }: OrderRow,
): Promise<Recipient | null> {
  if (!driverId) return null;
  const stillDrives = and(
    eq(users.id, driverId),
    eq(users.supplierId, supplierId),
    eq(users.role, 'driver'),
  );
  return !closedAt || (await db.$count(users, stillDrives)) > 0 ? { userId: driverId } : null;
}

async function tellOthers(
  tx: Tx,
  order: OrderRow,
  sender: Message['party'],
  senderId: string,
): Promise<void> {
  const recipients: Record<Message['party'], Recipient | null> = {
    customer: order.customerId ? { userId: order.customerId } : null,
    supplier: { staffOf: order.supplierId },
    driver: await driverOf(tx, order),
  };
  const others = chatParties.flatMap((party) => (party !== sender && recipients[party]) || []);
  await dropUnreadChatNotices(tx, others, order.id);
  const about = { order, fromUserId: senderId, fromSupplierId: order.supplierId };
  for (const recipient of others) await notify(tx, recipient, 'chat_message', about);
}

/** The order's lock keeps its parties fixed, and its messages in one order for every reader. */
export function sendMessage(
  input: z.output<typeof messageInput>,
  user: Principal,
  { transact, config }: Services,
): Promise<void> {
  return transact(async (tx) => {
    const { order, party: admitted } = await lockOrder(tx, user, input.orderId, chatParties);
    const party = admitted as Message['party'];
    refuseIfSuspended(user);
    if (isReadOnly(order, tx.now))
      throw new Refusal('invalid_state', 'This chat is closed', { cause: 'chat_closed' });
    if (config.rateLimits.requestsPerMinute) await refuseFlood(tx, user.id, order.id);
    const [message] = await tx.db
      .insert(messages)
      .values({ ...input, senderId: user.id, party, at: tx.now })
      .onConflictDoNothing()
      .returning({ id: messages.id });
    if (!message) return;
    tx.publish(said, { id: message.id, to: audiencesOf(order) });
    await countAsUnread(tx, order, party);
    await tellOthers(tx, order, party, user.id);
  });
}

const selectMessage = prepared((db) =>
  db
    .select({
      message: messageColumns,
      order: {
        customerId: orders.customerId,
        supplierId: orders.supplierId,
        driverId: orders.driverId,
      },
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .innerJoin(orders, eq(orders.id, messages.orderId))
    .where(eq(messages.id, sql.placeholder('id'))),
);

/** Sends each message to whoever belongs to the order by then, so a driver just replaced gets none. */
export function relayMessages({ bus, db, sockets }: Services): void {
  bus.subscribe(said, async ({ id, to }) => {
    if (!sockets.reaches(to)) return;
    const [row] = await selectMessage(db).execute({ id });
    if (row) sockets.send(audiencesOf(row.order), { event: 'chat:message', data: row.message });
  });
}
