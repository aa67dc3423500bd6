import { after, MINUTE, SECOND } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import { eachDueRowUnlocked } from '../../platform/due-rows';
import { scopeOf, type Services, type Tx } from '../../platform/services';
import type { Sms } from '../../platform/sms-gateway';
import { countOne, dailyCounter, sentToday } from './counters';
import { minutesUntil } from './outbox';
import { orderSms, type WaitingSms } from './tables';

const PAUSE = 2 * MINUTE;

type Recipient = typeof orderSms.$inferSelect;

/** Like `queueSms`, for news of the order in `values.order`. A recipient gets one in 2 minutes at most. */
export async function queueOrderSms(tx: Tx, sms: Sms): Promise<void> {
  // An account that has given up its number.
  if (!sms.phone) return;
  const { phone, language, template, values, validMinutes } = sms;
  const expiresAt = after(tx.now, validMinutes * MINUTE).toISOString();
  await tx.db
    .insert(orderSms)
    .values({ phone, language, waiting: [{ template, values, expiresAt }], nextAt: tx.now })
    .onConflictDoUpdate({
      target: orderSms.phone,
      set: { language, waiting: sql`${orderSms.waiting} || excluded.waiting` },
    });
}

/** One order's latest news replaces its earlier news. Several orders share a summary. */
function sumUp(waiting: WaitingSms[]): WaitingSms | undefined {
  const orders = [...new Set(waiting.map(({ values }) => values.order))];
  if (orders.length <= 1) return waiting.at(-1);
  return {
    template: 'orders_summary',
    values: { count: String(orders.length), order: String(orders.at(-1)) },
    expiresAt: new Date(
      Math.max(...waiting.map((each) => Date.parse(each.expiresAt))),
    ).toISOString(),
  };
}

async function send(services: Services, to: Recipient, news: WaitingSms): Promise<void> {
  const { db, config, sms, log } = services;
  const scope = scopeOf(services);
  const allowance = config.rateLimits.orderSmsPerDay;
  if (allowance && (await sentToday(scope, 'orders')) >= allowance)
    return log.warn({ allowance }, 'an order SMS was dropped: the day’s allowance is spent');
  await sms.send({
    phone: to.phone,
    language: to.language,
    template: news.template,
    values: news.values,
    validMinutes: minutesUntil(new Date(news.expiresAt), scope.now),
  });
  // Failing here would send the message again.
  await countOne(db, dailyCounter('orders', scope.now)).catch((err: unknown) =>
    log.warn({ err }, 'an order SMS went uncounted'),
  );
}

async function sendWhatWaits(services: Services, recipient: Recipient): Promise<void> {
  const { db, clock } = services;
  const { id, waiting } = recipient;
  const isThem = eq(orderSms.id, id);
  if (waiting.length === 0) {
    await db.delete(orderSms).where(and(isThem, sql`${orderSms.waiting} = '[]'`));
    return;
  }
  const news = sumUp(waiting.filter(({ expiresAt }) => new Date(expiresAt) > clock.now()));
  if (news) await send(services, recipient, news);
  // More may have joined the end of the list meanwhile.
  const rest = sql`jsonb_path_query_array(${orderSms.waiting}, ${`$[${waiting.length} to last]`}::jsonpath)`;
  await db
    .update(orderSms)
    .set({ waiting: rest, nextAt: after(clock.now(), news ? PAUSE : 0) })
    .where(isThem);
}

export const sendOrderSms = eachDueRowUnlocked({
  name: 'send order SMS',
  every: SECOND,
  table: orderSms,
  id: orderSms.id,
  dueAt: orderSms.nextAt,
  atOnce: 10,
  work: sendWhatWaits,
});
