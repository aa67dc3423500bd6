import { chatParties, type Message } from '@water/core';
import { and, eq, gt, ne } from 'drizzle-orm';
import { found } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { changeOrder } from '../orders/changes';
import type { OrderRow } from '../orders/tables';
import { messages } from './tables';

type Reader = Message['party'];

/** The driver's count rises too while the order has none, so that whoever gets it sees the mark. */
export async function countAsUnread(tx: Tx, order: OrderRow, sender: Reader): Promise<void> {
  const unreadBy = { ...order.unreadBy };
  for (const party of chatParties)
    if (party !== sender) unreadBy[party] = (unreadBy[party] ?? 0) + 1;
  await changeOrder(tx, order, { unreadBy });
}

/** To a new driver, all that others wrote is unread. */
export async function unreadForNewDriver(
  { db }: Tx,
  { id, unreadBy }: OrderRow,
  driverId: string,
): Promise<OrderRow['unreadBy']> {
  const byOthers = and(eq(messages.orderId, id), ne(messages.senderId, driverId));
  return unreadBy && { ...unreadBy, driver: await db.$count(messages, byOthers) };
}

async function countAfter(
  { db }: Tx,
  order: OrderRow,
  reader: Reader,
  id: string,
): Promise<number> {
  const inThread = eq(messages.orderId, order.id);
  const [last] = await db
    .select()
    .from(messages)
    .where(and(inThread, eq(messages.id, id)));
  const later = gt(messages.sequence, found(last, 'message').sequence);
  return db.$count(messages, and(inThread, later, ne(messages.party, reader)));
}

/** A message that came after `upTo` stays unread. One of the staff reads for the whole shop. */
export async function markRead(
  tx: Tx,
  order: OrderRow,
  reader: Reader,
  upTo?: string | null,
): Promise<void> {
  const left = upTo ? await countAfter(tx, order, reader, upTo) : 0;
  if (left < (order.unreadBy?.[reader] ?? 0))
    await changeOrder(tx, order, { unreadBy: { ...order.unreadBy, [reader]: left } });
}
